name:
  da: Dal med røde linser
  en: Red lentil dal
description:
  da: Bløde linser simret med tomat, gulerod og varme krydderier, serveret med ris.
  en: Soft lentils simmered with tomato, carrot and warm spices, served with rice.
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
  - { ingredientId: curry-powder, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: lentils, qty: 300, unit: g, note: { da: røde, en: red } }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: water, qty: 800, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: rice, qty: 220, unit: g }
  - { ingredientId: garam-masala, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: prepare-vegetables
    text:
      da: Hak løgene fint. Skræl gulerødderne, og riv dem groft.
      en: Finely chop the onions. Peel and coarsely grate the carrots.
    activeMin: 7
    ingredientIds: [onion, carrot]
  - id: fry-spices
    text:
      da: Steg løg og gulerod bløde i olien ved middel varme. Rør karry og spidskommen i det sidste minut.
      en: Soften the onion and carrot in the oil over a medium heat. Stir in the curry powder and cumin for the last minute.
    activeMin: 6
    equipment: pot
    dependsOn: [prepare-vegetables]
    ingredientIds: [rapeseed-oil, curry-powder, cumin]
  - id: simmer-lentils
    text:
      da: Skyl linserne, og kom dem i gryden med tomater, vand og bouillon. Lad det simre under låg ved svag varme i ca. 22 minutter, til linserne er kogt ud.
      en: Rinse the lentils and add them with the tomatoes, water and stock cube. Cover and simmer over a low heat for about 22 minutes, until the lentils collapse.
    activeMin: 3
    passiveMin: 22
    equipment: pot
    dependsOn: [fry-spices]
    ingredientIds: [lentils, canned-tomatoes, water, vegetable-stock-cube]
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: finish-dal
    text:
      da: Pisk dalen cremet, og smag til med garam masala, eddike, salt og peber. Anret den med risene. Køl det, der skal gemmes, hurtigt ned.
      en: Whisk the dal until creamy and season with the garam masala, vinegar, salt and pepper. Portion it out with the rice. Cool leftovers quickly.
    activeMin: 2
    dependsOn: [simmer-lentils, cook-rice]
    ingredientIds: [garam-masala, vinegar, salt, black-pepper]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm. Køl ris hurtigt ned, og varm dem kun op én gang.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot. Cool rice quickly and reheat it only once.
