name:
  da: Piroger med linser
  en: Lentil hand pies
description:
  da: Grove piroger til at spise med fingrene, med et mildt fyld af linser, gulerod og tomat.
  en: Wholemeal pasties to eat with your fingers, with a mild lentil, carrot and tomato filling.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: yeast, qty: 20, unit: g }
  - { ingredientId: water, qty: 370, unit: ml }
  - { ingredientId: wheat-flour, qty: 220, unit: g }
  - { ingredientId: wholemeal-flour, qty: 130, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: carrot, qty: 200, unit: g }
  - { ingredientId: lentils, qty: 130, unit: g, note: { da: røde, en: red } }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: dried-oregano, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: knead-dough
    text:
      da: Lun tre femtedele af vandet, og rør gæren ud i det. Ælt begge slags mel, to tredjedele af olien og tre femtedele af saltet i, men gem lidt hvedemel. Lad dejen hæve tildækket i 40 minutter.
      en: Dissolve the yeast in three fifths of the water, lukewarm. Knead in both flours, saving a little for rolling, two thirds of the oil and three fifths of the salt. Cover and let rise for 40 minutes.
    activeMin: 8
    passiveMin: 40
    ingredientIds: [yeast, water, wheat-flour, wholemeal-flour, rapeseed-oil, salt]
    ingredientShares: { water: 0.6, wheat-flour: 0.95, rapeseed-oil: 0.67, salt: 0.6 }
  - id: fry-vegetables
    text:
      da: Pil løget, skræl gulerødderne, og riv begge dele groft. Steg dem bløde i en gryde i en tredjedel af olien.
      en: Peel and coarsely grate the onion and carrots. Soften them in a pan in a third of the oil.
    activeMin: 7
    equipment: pot
    ingredientIds: [onion, carrot, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.33 }
  - id: simmer-filling
    text:
      da: Skyl linserne, og tilsæt dem med tomater, oregano, peber og to femtedele af både vand og salt. Bring det i kog, og lad det simre under låg ved svag varme i 22 minutter, til linserne er møre.
      en: Rinse the lentils and add with the tomatoes, oregano, pepper and two fifths of both the water and salt. Bring to the boil, cover and simmer gently for 22 minutes, until the lentils are tender.
    activeMin: 3
    passiveMin: 22
    equipment: pot
    dependsOn: [fry-vegetables]
    ingredientIds: [lentils, canned-tomatoes, water, dried-oregano, salt, black-pepper]
    ingredientShares: { water: 0.4, salt: 0.4 }
  - id: cool-filling
    text:
      da: Bred fyldet tyndt ud på et fad, og lad det køle af i 12 minutter.
      en: Spread the filling thinly on a tray and leave to cool for 12 minutes.
    activeMin: 1
    passiveMin: 12
    dependsOn: [simmer-filling]
  - id: shape-pies
    text:
      da: Del dejen i to stykker pr. portion, og rul dem ud i resten af melet til cirkler på 18 cm. Læg fyld på den ene halvdel, fold over, og luk kanten med en gaffel.
      en: Divide the dough into two pieces per portion and roll them out in the remaining flour into 18 cm rounds. Put filling on one half, fold over and seal the edge with a fork.
    activeMin: 12
    dependsOn: [knead-dough, cool-filling]
    ingredientIds: [wheat-flour]
    ingredientShares: { wheat-flour: 0.05 }
  - id: bake-pies
    text:
      da: Læg pirogerne på en plade med bagepapir, prik dem, og pensl dem med vand. Bag i ca. 20 minutter, til de er gyldne.
      en: Put the pies on a lined tray, prick them and brush with water. Bake for about 20 minutes, until golden.
    activeMin: 2
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [shape-pies]
  - id: cool-pies
    text:
      da: Flyt pirogerne over på en rist, og lad dem dampe af i 10 minutter, før du pakker dem.
      en: Move the pies to a rack and let them cool for 10 minutes before packing.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-pies]
reheating:
  da: Tø pirogerne op i køleskabet. Spis dem kolde, eller varm dem ved 180 °C i ca. 10 minutter, til de er rygende varme.
  en: Thaw the pies in the fridge. Eat cold, or reheat at 180 °C for about 10 minutes until piping hot.
