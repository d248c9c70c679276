name:
  da: Minestrone med hvide bønner
  en: Minestrone
description:
  da: Italiensk hverdagssuppe, tyk af kål, bønner og småpasta.
  en: An everyday Italian soup, thick with cabbage, beans and small pasta.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: white-cabbage, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 2, unit: tsp }
  - { ingredientId: dried-rosemary, qty: 1, unit: tsp }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: water, qty: 1500, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: white-beans, qty: 800, unit: g }
  - { ingredientId: pasta, qty: 240, unit: g, note: { da: små former, en: small shapes } }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: chop-vegetables
    text:
      da: Hak løgene, skræl gulerødderne, og skær dem i små tern. Snit kålen i korte strimler.
      en: Chop the onions, then peel and finely dice the carrots. Cut the cabbage into short shreds.
    activeMin: 10
    ingredientIds: [onion, carrot, white-cabbage]
  - id: soften-vegetables
    text:
      da: Steg grøntsagerne i olien med oregano og rosmarin, til kålen er faldet sammen.
      en: Fry the vegetables in the oil with the oregano and rosemary until the cabbage has wilted.
    activeMin: 7
    equipment: pot
    dependsOn: [chop-vegetables]
    ingredientIds: [olive-oil, dried-oregano, dried-rosemary]
  - id: simmer-soup
    text:
      da: Tilsæt tomater, vand og bouillon. Bring i kog, og lad suppen simre under låg, ca. 18 minutter i alt.
      en: Add the tomatoes, water and stock cubes. Bring to the boil, cover and simmer, about 18 minutes in all.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    dependsOn: [soften-vegetables]
    ingredientIds: [canned-tomatoes, water, vegetable-stock-cube]
  - id: cook-pasta
    text:
      da: Rør skyllede bønner og pasta i, og kog videre, til pastaen næsten er mør.
      en: Stir in the rinsed beans and pasta and cook until the pasta is almost tender.
    activeMin: 2
    passiveMin: 9
    equipment: pot
    dependsOn: [simmer-soup]
    ingredientIds: [white-beans, pasta]
  - id: season-soup
    text:
      da: Smag suppen til med balsamico, salt og peber, og fordel den i portioner.
      en: Season with the balsamic vinegar, salt and pepper and divide into portions.
    activeMin: 2
    dependsOn: [cook-pasta]
    ingredientIds: [balsamic-vinegar, salt, black-pepper]
reheating:
  da: Varm suppen i en gryde under omrøring, til den er rygende varm, og spæd med vand, hvis den er blevet for tyk.
  en: Stir the soup over a medium heat until piping hot, adding water if it has thickened.
