name:
  da: Porretærte med grov bund
  en: Leek tart
description:
  da: Hjemmelavet tærte med smørmøre porrer og ost og friske tomater til.
  en: A home-made tart of buttery leeks and cheese, with fresh tomatoes on the side.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: wheat-flour, qty: 120, unit: g }
  - { ingredientId: wholemeal-flour, qty: 80, unit: g }
  - { ingredientId: butter, qty: 90, unit: g }
  - { ingredientId: water, qty: 60, unit: ml }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: leek, qty: 4, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: egg, qty: 4, unit: pcs }
  - { ingredientId: milk, qty: 200, unit: ml }
  - { ingredientId: grated-cheese, qty: 100, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: tomato, qty: 400, unit: g }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
steps:
  - id: make-pastry
    text:
      da: Smuldr koldt smør i begge slags mel og salt, og saml hurtigt dejen med vandet. Læg den på køl i 20 minutter.
      en: Rub the cold butter into both flours and the salt and quickly bring together with the water. Chill for 20 minutes.
    activeMin: 7
    passiveMin: 20
    ingredientIds: [wheat-flour, wholemeal-flour, butter, water, salt]
    ingredientShares: { salt: 0.5 }
  - id: soften-leeks
    text:
      da: Snit porrerne, skyl dem godt, og steg dem bløde i olie med timian, til væden er væk.
      en: Slice the leeks, rinse well and soften in the oil with the thyme until dry.
    activeMin: 10
    equipment: pan
    ingredientIds: [leek, rapeseed-oil, dried-thyme]
  - id: bake-case
    text:
      da: Rul dejen ud, læg den i en tærteform, og prik bunden. Forbag den i 12 minutter.
      en: Roll out the pastry, line a tart tin and prick the base. Bake for 12 minutes.
    activeMin: 6
    passiveMin: 12
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [make-pastry]
  - id: bake-tart
    text:
      da: Pisk æg, mælk, salt og peber. Fordel porrer og ost i bunden, hæld æggemassen over, og bag i ca. 30 minutter, til fyldet er fast.
      en: Whisk the eggs, milk, salt and pepper. Spread the leeks and cheese in the case, pour over the egg and bake for about 30 minutes, until set.
    activeMin: 4
    passiveMin: 30
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [soften-leeks, bake-case]
    ingredientIds: [egg, milk, grated-cheese, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: slice-tart
    text:
      da: Skær tomaterne i både, og dryp dem med balsamico. Skær tærten ud, og anret den med tomaterne ved siden af.
      en: Cut the tomatoes into wedges and sprinkle with the balsamic vinegar. Slice the tart and portion it out with the tomatoes on the side.
    activeMin: 3
    dependsOn: [bake-tart]
    ingredientIds: [tomato, balsamic-vinegar]
reheating:
  da: Varm tærten utildækket ved 180 °C i ca. 15 minutter, til den er rygende varm, eller spis den kold. Frys den uden tomater.
  en: Reheat the tart uncovered at 180 °C for about 15 minutes until piping hot, or eat it cold. Freeze it without the tomatoes.
