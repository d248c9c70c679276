name:
  da: Grøntsagstagine med couscous
  en: Vegetable tagine with couscous
description:
  da: Aubergine, gulerod og kikærter simret med kanel, spidskommen og søde rosiner.
  en: Aubergine, carrot and chickpeas simmered with cinnamon, cumin and sweet raisins.
dishFamily: tagine
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: aubergine, qty: 1, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tbsp }
  - { ingredientId: cinnamon, qty: 1, unit: tsp }
  - { ingredientId: turmeric, qty: 1, unit: tsp }
  - { ingredientId: chickpeas, qty: 800, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: raisins, qty: 50, unit: g }
  - { ingredientId: water, qty: 600, unit: ml }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: couscous, qty: 240, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
steps:
  - id: cut-vegetables
    text:
      da: Skær auberginen i store tern, de skrællede gulerødder i skrå skiver og løgene i både.
      en: Cut the aubergine into large cubes, the peeled carrots into slanting slices and the onions into wedges.
    activeMin: 8
    ingredientIds: [aubergine, carrot, onion]
  - id: brown-vegetables
    text:
      da: Brun grøntsagerne i olien, og rør spidskommen, kanel og gurkemeje i til sidst.
      en: Brown the vegetables in the oil, stirring in the cumin, cinnamon and turmeric at the end.
    activeMin: 8
    equipment: pot
    dependsOn: [cut-vegetables]
    ingredientIds: [olive-oil, cumin, cinnamon, turmeric]
  - id: simmer-tagine
    text:
      da: Tilsæt skyllede kikærter, tomater, rosiner, vand, salt og peber. Lad det simre under låg, til gulerødderne er møre.
      en: Add the rinsed chickpeas, tomatoes, raisins, water, salt and pepper. Cover and simmer until the carrots are tender.
    activeMin: 2
    passiveMin: 25
    equipment: pot
    dependsOn: [brown-vegetables]
    ingredientIds: [chickpeas, canned-tomatoes, raisins, water, salt, black-pepper]
    ingredientShares: { water: 0.5, salt: 0.8 }
  - id: soak-couscous
    text:
      da: Kom couscous og salt i en skål, hæld kogende vand over, og lad den trække tildækket i 6 minutter.
      en: Put the couscous and salt in a bowl, pour over boiling water, cover and leave for 6 minutes.
    activeMin: 3
    passiveMin: 6
    ingredientIds: [couscous, water, salt]
    ingredientShares: { water: 0.5, salt: 0.2 }
  - id: finish-tagine
    text:
      da: Løsn couscousen med en gaffel. Smag taginen til med eddike, og øs den over couscousen.
      en: Fluff the couscous with a fork. Sharpen the tagine with the vinegar and spoon it on top.
    activeMin: 2
    dependsOn: [simmer-tagine, soak-couscous]
    ingredientIds: [vinegar]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
