name:
  da: Kartoffel-porresuppe
  en: Potato and leek soup
description:
  da: Mild, cremet suppe med sprøde rugbrødstern på toppen.
  en: A mild, creamy soup topped with crisp rye croutons.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 1400, unit: g }
  - { ingredientId: leek, qty: 3, unit: pcs }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 4, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: water, qty: 900, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: rye-bread, qty: 5, unit: slice }
  - { ingredientId: milk, qty: 500, unit: ml }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: prepare-vegetables
    text:
      da: Skræl kartoflerne, og skær dem i tern. Snit porrerne, skyl dem grundigt, og hak løget.
      en: Peel and dice the potatoes. Slice the leeks, rinse them well and chop the onion.
    activeMin: 10
    ingredientIds: [potato, leek, onion]
  - id: soften-leeks
    text:
      da: Steg porrer og løg bløde i olie med timian, uden at de tager farve.
      en: Soften the leeks and onion in oil with the thyme, without letting them colour.
    activeMin: 5
    equipment: pot
    dependsOn: [prepare-vegetables]
    ingredientIds: [rapeseed-oil, dried-thyme]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: simmer-soup
    text:
      da: Tilsæt kartofler, vand og bouillon. Bring i kog, og lad suppen simre under låg, til kartoflerne er helt møre.
      en: Add the potatoes, water and stock cubes. Bring to the boil, cover and simmer until the potatoes are very tender.
    activeMin: 2
    passiveMin: 25
    equipment: pot
    dependsOn: [soften-leeks]
    ingredientIds: [water, vegetable-stock-cube]
  - id: fry-croutons
    text:
      da: Skær rugbrødet i små tern, og rist dem sprøde i olie på en pande.
      en: Cut the rye bread into small cubes and fry them in oil until crisp.
    activeMin: 7
    equipment: pan
    ingredientIds: [rye-bread, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: blend-soup
    text:
      da: Tilsæt mælken, og blend kun kort, så suppen ikke bliver klistret. Varm den igennem, og smag til med muskat, salt og peber. Hold brødet for sig til servering.
      en: Add the milk and blend only briefly, or the soup turns gluey. Heat through and season with nutmeg, salt and pepper. Keep the croutons apart until serving.
    activeMin: 5
    equipment: pot
    dependsOn: [simmer-soup, fry-croutons]
    ingredientIds: [milk, nutmeg, salt, black-pepper]
reheating:
  da: Varm suppen i en gryde under omrøring, til den er rygende varm, og spæd med vand, hvis den er blevet for tyk. Pisk den glat efter optøning, og gem brødet tørt.
  en: Stir the soup over a medium heat until piping hot, adding water if it has thickened. Whisk it smooth after thawing, and keep the croutons dry.
