name:
  da: Piroger med linser
  en: Lentil hand pies
description:
  da: Grove, håndvenlige piroger med et mildt fyld af linser, gulerod og tomat.
  en: Wholemeal pasties that fit in the hand, with a mild lentil, carrot and tomato filling.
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
      da: Rør gæren ud i lunkent vand. Ælt begge slags mel, olie og salt i, og lad dejen hæve tildækket i 40 minutter.
      en: Dissolve the yeast in lukewarm water. Knead in both flours, oil and salt, cover and leave to rise for 40 minutes.
    activeMin: 8
    passiveMin: 40
    ingredientIds: [yeast, water, wheat-flour, wholemeal-flour, rapeseed-oil, salt]
    ingredientShares: { water: 0.59, rapeseed-oil: 0.67, salt: 0.6 }
  - id: simmer-filling
    text:
      da: Riv løg og skrællede gulerødder, og steg dem i olie. Tilsæt skyllede linser, tomater, vand, oregano, salt og peber, og lad det simre tykt ved svag varme under låg.
      en: Grate the onion and peeled carrots and fry in oil. Add the rinsed lentils, tomatoes, water, oregano, salt and pepper, cover and simmer gently until thick.
    activeMin: 8
    passiveMin: 20
    equipment: pot
    ingredientIds:
      [
        onion,
        carrot,
        rapeseed-oil,
        lentils,
        canned-tomatoes,
        water,
        dried-oregano,
        salt,
        black-pepper,
      ]
    ingredientShares: { rapeseed-oil: 0.33, water: 0.41, salt: 0.4 }
  - id: cool-filling
    text:
      da: Bred fyldet ud på en tallerken, og lad det køle af.
      en: Spread the filling on a plate and leave to cool.
    activeMin: 1
    passiveMin: 12
    dependsOn: [simmer-filling]
  - id: shape-pies
    text:
      da: Rul dejen ud til cirkler på 15 cm. Læg fyld på den ene halvdel, fold over, og luk kanten med en gaffel.
      en: Roll the dough into 15 cm rounds. Put filling on one half, fold over and seal the edge with a fork.
    activeMin: 12
    dependsOn: [knead-dough, cool-filling]
  - id: bake-pies
    text:
      da: Prik pirogerne, pensl dem med vand, og bag dem på bagepapir i ca. 20 minutter, til de er gyldne. Lad dem køle af på en rist.
      en: Prick the pies, brush with water and bake on baking paper for about 20 minutes, until golden. Cool on a rack.
    activeMin: 2
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [shape-pies]
reheating:
  da: Tø pirogerne op i køleskabet. Spis dem kolde, eller varm dem ved 180 °C i ca. 10 minutter, til de er rygende varme.
  en: Thaw the pies in the fridge. Eat cold, or reheat at 180 °C for about 10 minutes until piping hot.
