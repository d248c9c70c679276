name:
  da: Gulerodssuppe med linser
  en: Carrot and lentil soup
description:
  da: Silkeblød, orange suppe med spidskommen, der holder varmen i en termobøtte.
  en: A silky orange soup with cumin that travels well in a flask.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: carrot, qty: 700, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: potato, qty: 600, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tbsp }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: lentils, qty: 320, unit: g, note: { da: røde, en: red } }
  - { ingredientId: water, qty: 1800, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: prepare-vegetables
    text:
      da: Skræl gulerødder, løg og kartofler, og skær det hele i grove stykker.
      en: Peel the carrots, onions and potatoes and chop them roughly.
    activeMin: 9
    ingredientIds: [carrot, onion, potato]
  - id: fry-vegetables
    text:
      da: Steg grøntsagerne i olien i et par minutter, og rør spidskommen og paprika i.
      en: Fry the vegetables in the oil for a few minutes, then stir in the cumin and paprika.
    activeMin: 5
    equipment: pot
    dependsOn: [prepare-vegetables]
    ingredientIds: [rapeseed-oil, cumin, paprika]
  - id: boil-soup
    text:
      da: Skyl linserne, og kom dem i gryden med vand og bouillon. Bring suppen i kog under låg.
      en: Rinse the lentils and add them to the pot with the water and stock cubes. Cover and bring to the boil.
    activeMin: 2
    passiveMin: 10
    equipment: pot
    dependsOn: [fry-vegetables]
    ingredientIds: [lentils, water, vegetable-stock-cube]
  - id: simmer-soup
    text:
      da: Rør i suppen, skru ned, og lad den simre under låg i 20 minutter, til gulerødderne er helt møre.
      en: Stir the soup, turn down the heat and simmer, covered, for 20 minutes, until the carrots are very tender.
    activeMin: 1
    passiveMin: 20
    equipment: pot
    dependsOn: [boil-soup]
  - id: blend-soup
    text:
      da: Blend suppen glat, smag til med eddike, salt og peber, og fordel den i portioner.
      en: Blend until smooth, season with the vinegar, salt and pepper and divide into portions.
    activeMin: 4
    dependsOn: [simmer-soup]
    ingredientIds: [vinegar, salt, black-pepper]
reheating:
  da: Tø frosne portioner op i køleskabet. Varm suppen i en gryde under omrøring, til den er rygende varm, og spæd med vand, hvis den er blevet for tyk.
  en: Thaw frozen portions in the fridge. Reheat the soup in a pan, stirring, until piping hot, adding water if it has thickened.
