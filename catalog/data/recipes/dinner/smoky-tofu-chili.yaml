name:
  da: Røget tofuchili med avocado
  en: Smoky tofu chilli
description:
  da: Sprødstegt tofusmulder og sorte bønner i en mørk, røget tomatsovs.
  en: Crisp-fried tofu crumbs and black beans in a dark, smoky tomato sauce.
dishFamily: chili
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: tofu, qty: 600, unit: g, note: { da: fast, en: firm } }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tbsp }
  - { ingredientId: chili-flakes, qty: 0.5, unit: tsp }
  - { ingredientId: black-beans, qty: 400, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: water, qty: 200, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: lime, qty: 1, unit: pcs }
  - { ingredientId: avocado, qty: 1, unit: pcs }
  - { ingredientId: pumpkin-seeds, qty: 60, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: prepare-ingredients
    text:
      da: Pres tofuen tør, og smuldr den groft. Hak løget, og skær peberfrugterne i tern.
      en: Press the tofu dry and crumble it coarsely. Chop the onion and dice the peppers.
    activeMin: 7
    ingredientIds: [tofu, onion, bell-pepper]
  - id: brown-tofu
    text:
      da: Steg tofuen i olien ved høj varme i en bred gryde, til væden er væk og kanterne er brune.
      en: Fry the tofu in the oil over a high heat in a wide pan until it is dry and brown at the edges.
    activeMin: 10
    equipment: pot
    dependsOn: [prepare-ingredients]
    ingredientIds: [rapeseed-oil]
  - id: fry-vegetables
    text:
      da: Tilsæt løg, peberfrugt, røget paprika, spidskommen og chiliflager, og steg, til løget er blødt.
      en: Add the onion, peppers, smoked paprika, cumin and chilli flakes and fry until the onion is soft.
    activeMin: 4
    equipment: pot
    dependsOn: [brown-tofu]
    ingredientIds: [smoked-paprika, cumin, chili-flakes]
  - id: simmer-chili
    text:
      da: Tilsæt skyllede bønner, tomater, vand og bouillon, og lad chilien simre under låg i 20 minutter.
      en: Add the rinsed beans, tomatoes, water and stock cube, cover and simmer for 20 minutes.
    activeMin: 2
    passiveMin: 20
    equipment: pot
    dependsOn: [fry-vegetables]
    ingredientIds: [black-beans, canned-tomatoes, water, vegetable-stock-cube]
  - id: finish-chili
    text:
      da: Smag til med limesaft, salt og peber. Top med græskarkerner, og skær først avocadoen i tern ved servering.
      en: Season with lime juice, salt and pepper. Top with the pumpkin seeds, and dice the avocado only when serving.
    activeMin: 4
    dependsOn: [simmer-chili]
    ingredientIds: [lime, avocado, pumpkin-seeds, salt, black-pepper]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm. Frys chilien uden avocado.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot. Freeze the chilli without the avocado.
