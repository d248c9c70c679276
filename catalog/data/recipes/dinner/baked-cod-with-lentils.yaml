name:
  da: Bagt fisk på linser
  en: Baked fish on lentils
description:
  da: Citronbagt hvid fisk på lune, franske linser med bladselleri og gulerod.
  en: Lemon-baked white fish on warm French-style lentils with celery and carrot.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
ingredients:
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: celery, qty: 200, unit: g }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: lentils, qty: 300, unit: g, note: { da: grønne, en: green } }
  - { ingredientId: water, qty: 800, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: white-fish, qty: 500, unit: g, note: { da: gerne torsk, en: ideally cod } }
  - { ingredientId: lemon, qty: 1, unit: pcs }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
steps:
  - id: dice-vegetables
    text:
      da: Skær løg, skrællede gulerødder og bladselleri i små tern.
      en: Finely dice the onion, peeled carrots and celery.
    activeMin: 8
    ingredientIds: [onion, carrot, celery]
  - id: simmer-lentils
    text:
      da: Steg grøntsagerne i olie i et par minutter. Tilsæt skyllede linser, vand, bouillon og timian, og lad det simre under låg, til linserne er møre.
      en: Fry the vegetables in oil for a few minutes. Add the rinsed lentils, water, stock cube and thyme, cover and simmer until the lentils are tender.
    activeMin: 6
    passiveMin: 28
    equipment: pot
    dependsOn: [dice-vegetables]
    ingredientIds: [olive-oil, lentils, water, vegetable-stock-cube, dried-thyme]
    ingredientShares: { olive-oil: 0.5 }
  - id: bake-cod
    text:
      da: Læg fisken i et fad med olie, revet citronskal, salt og peber. Rul tynde fileter sammen. Bag i ca. 13 minutter, til den er hvid og deler sig i flager.
      en: Put the fish in a dish with oil, grated lemon zest, salt and pepper. Roll up thin fillets. Bake for about 13 minutes, until opaque and flaking.
    activeMin: 4
    passiveMin: 13
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [white-fish, lemon, olive-oil, salt, black-pepper]
    ingredientShares: { olive-oil: 0.25 }
  - id: dress-lentils
    text:
      da: Rør olie, balsamico og lidt citronsaft i linserne, og anret dem med fisken ovenpå.
      en: Stir oil, the balsamic vinegar and a little lemon juice into the lentils and portion out with the fish on top.
    activeMin: 3
    dependsOn: [simmer-lentils, bake-cod]
    ingredientIds: [olive-oil, balsamic-vinegar]
    ingredientShares: { olive-oil: 0.25 }
reheating:
  da: Varm linserne med en sjat vand under låg med fisken ovenpå, til det hele er rygende varmt.
  en: Reheat the lentils with a splash of water in a covered pan, with the fish on top, until piping hot.
