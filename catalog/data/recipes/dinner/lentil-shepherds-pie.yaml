name:
  da: Linsefad med kartoffelmos
  en: Lentil shepherd's pie
description:
  da: Linser, gulerødder og ærter i timiansovs under et gyldent låg af mos.
  en: Lentils, carrots and peas in thyme gravy under a golden lid of mash.
dishFamily: cottage-pie
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: lentils, qty: 250, unit: g, note: { da: grønne, en: green } }
  - { ingredientId: water, qty: 750, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tsp }
  - { ingredientId: potato, qty: 1300, unit: g }
  - { ingredientId: milk, qty: 250, unit: ml }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: peas, qty: 200, unit: g }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: fry-vegetables
    text:
      da: Hak løgene, og skær de skrællede gulerødder i små tern. Steg det hele gyldent i olie.
      en: Chop the onions and finely dice the peeled carrots. Fry in oil until golden.
    activeMin: 10
    equipment: pot
    ingredientIds: [onion, carrot, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.67 }
  - id: simmer-lentils
    text:
      da: Tilsæt skyllede linser, vand, bouillon, timian og røget paprika. Lad det simre under låg, til linserne er møre.
      en: Add the rinsed lentils, water, stock cube, thyme and smoked paprika. Cover and simmer until the lentils are tender.
    activeMin: 2
    passiveMin: 35
    equipment: pot
    dependsOn: [fry-vegetables]
    ingredientIds: [lentils, water, vegetable-stock-cube, dried-thyme, smoked-paprika]
  - id: boil-potatoes
    text:
      da: Skræl kartoflerne, skær dem i stykker, og kog dem helt møre i usaltet vand.
      en: Peel the potatoes, cut into chunks and boil in unsalted water until very tender.
    activeMin: 8
    passiveMin: 23
    equipment: pot
    ingredientIds: [potato]
  - id: mash-potatoes
    text:
      da: Hæld vandet fra, og mos kartoflerne med mælk, olie, muskat og salt.
      en: Drain the potatoes and mash with the milk, oil, nutmeg and salt.
    activeMin: 4
    dependsOn: [boil-potatoes]
    ingredientIds: [milk, rapeseed-oil, nutmeg, salt]
    ingredientShares: { rapeseed-oil: 0.33, salt: 0.6 }
  - id: bake-pie
    text:
      da: Rør ærter, balsamico, salt og peber i linserne, og hæld dem i et fad. Dæk med mosen, rids den med en gaffel, og bag den gylden i 25 minutter.
      en: Stir the peas, balsamic, salt and pepper into the lentils and tip into a dish. Cover with the mash, rough it up with a fork and bake for 25 minutes, until golden.
    activeMin: 4
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [simmer-lentils, mash-potatoes]
    ingredientIds: [peas, balsamic-vinegar, salt, black-pepper]
    ingredientShares: { salt: 0.4 }
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
