name:
  da: Kikærtekarry med sød kartoffel
  en: Chickpea and sweet potato curry
description:
  da: Alt i én gryde, med søde kartofler, der smelter ud i kokossovsen.
  en: All in one pot, with sweet potatoes that melt into the coconut sauce.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: sweet-potato, qty: 1100, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: ginger, qty: 25, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: curry-powder, qty: 1, unit: tbsp }
  - { ingredientId: ground-coriander, qty: 2, unit: tsp }
  - { ingredientId: chickpeas, qty: 800, unit: g }
  - { ingredientId: coconut-milk, qty: 400, unit: ml }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: spinach, qty: 200, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: prepare-vegetables
    text:
      da: Skræl de søde kartofler, og skær dem i tern på 2 cm. Hak løget, og riv ingefæren.
      en: Peel the sweet potatoes and cut into 2 cm cubes. Chop the onion and grate the ginger.
    activeMin: 9
    ingredientIds: [sweet-potato, onion, ginger]
  - id: fry-spices
    text:
      da: Steg løg og ingefær bløde i olien, og rør karry og stødt koriander i.
      en: Soften the onion and ginger in the oil, then stir in the curry powder and ground coriander.
    activeMin: 4
    equipment: pot
    dependsOn: [prepare-vegetables]
    ingredientIds: [rapeseed-oil, curry-powder, ground-coriander]
  - id: simmer-curry
    text:
      da: Tilsæt søde kartofler, skyllede kikærter, kokosmælk, tomater og vand. Lad det simre under låg, til ternene er møre.
      en: Add the sweet potatoes, rinsed chickpeas, coconut milk, tomatoes and water. Cover and simmer until the cubes are tender.
    activeMin: 3
    passiveMin: 20
    equipment: pot
    dependsOn: [fry-spices]
    ingredientIds: [chickpeas, coconut-milk, canned-tomatoes, water]
  - id: add-spinach
    text:
      da: Rør spinaten i, og lad den koge med, til den er faldet sammen og gennemvarm. Smag til med eddike, salt og peber.
      en: Stir in the spinach and cook until wilted and hot through. Season with the vinegar, salt and pepper.
    activeMin: 4
    equipment: pot
    dependsOn: [simmer-curry]
    ingredientIds: [spinach, vinegar, salt, black-pepper]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
