name:
  da: Shakshuka med feta
  en: Shakshuka with feta
description:
  da: Æg, der simrer i en krydret sovs af tomat og peberfrugt, med salt feta på toppen.
  en: Eggs simmered in a spiced tomato and pepper sauce, with salty feta on top.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: bell-pepper, qty: 3, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.25, unit: tsp }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: egg, qty: 10, unit: pcs }
  - { ingredientId: feta, qty: 200, unit: g }
steps:
  - id: slice-vegetables
    text:
      da: Skær løg og peberfrugter i strimler, og hak hvidløget.
      en: Slice the onions and peppers and chop the garlic.
    activeMin: 6
    ingredientIds: [onion, bell-pepper, garlic]
  - id: fry-vegetables
    text:
      da: Steg grøntsagerne bløde i olien på en stor, dyb pande. Rør spidskommen, paprika og chiliflager i.
      en: Soften the vegetables in the oil in a large, deep frying pan. Stir in the cumin, paprika and chilli flakes.
    activeMin: 8
    equipment: pan
    dependsOn: [slice-vegetables]
    ingredientIds: [olive-oil, cumin, paprika, chili-flakes]
  - id: simmer-sauce
    text:
      da: Tilsæt tomater, salt og peber, og lad sovsen koge tyk uden låg.
      en: Add the tomatoes, salt and pepper and simmer uncovered until thick.
    activeMin: 1
    passiveMin: 12
    equipment: pan
    dependsOn: [fry-vegetables]
    ingredientIds: [canned-tomatoes, salt, black-pepper]
  - id: poach-eggs
    text:
      da: Lav fordybninger i sovsen, og slå æggene ud i dem. Læg låg på, og lad dem simre, til både hvider og blommer har sat sig.
      en: Make hollows in the sauce and crack in the eggs. Cover and simmer until both whites and yolks have set.
    activeMin: 3
    passiveMin: 10
    equipment: pan
    dependsOn: [simmer-sauce]
    ingredientIds: [egg]
  - id: add-feta
    text:
      da: Smuldr fetaen over, og løft æggene op i portioner med rigelig sovs.
      en: Crumble over the feta and lift out the eggs in portions with plenty of sauce.
    activeMin: 2
    dependsOn: [poach-eggs]
    ingredientIds: [feta]
reheating:
  da: Varm retten nænsomt under låg på en pande, til den er rygende varm. Skær æggene over først, hvis du bruger mikroovn.
  en: Reheat gently in a covered frying pan until piping hot. Cut the eggs in half first if using a microwave.
