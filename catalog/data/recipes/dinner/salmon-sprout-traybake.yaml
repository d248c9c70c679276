name:
  da: Laks med rosenkål og æble
  en: Salmon with sprouts and apple
description:
  da: Vinterlaks med ristet rosenkål, pastinak, æblebåde og valnødder.
  en: Winter salmon with roasted Brussels sprouts, parsnip, apple wedges and walnuts.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: true
ingredients:
  - { ingredientId: brussels-sprouts, qty: 600, unit: g }
  - { ingredientId: parsnip, qty: 400, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: salmon, qty: 600, unit: g }
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: walnuts, qty: 40, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
steps:
  - id: prepare-vegetables
    text:
      da: Rens og halvér rosenkålen. Skræl pastinakkerne, og skær dem i fingertykke stave.
      en: Trim and halve the sprouts. Peel the parsnips and cut into finger-thick batons.
    activeMin: 10
    ingredientIds: [brussels-sprouts, parsnip]
  - id: roast-vegetables
    text:
      da: Vend grøntsagerne med olie, timian og salt på en bageplade, og bag dem i 18 minutter.
      en: Toss the vegetables with the oil, thyme and salt on a baking tray and roast for 18 minutes.
    activeMin: 2
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [prepare-vegetables]
    ingredientIds: [rapeseed-oil, dried-thyme, salt]
    ingredientShares: { salt: 0.5 }
  - id: prepare-salmon
    text:
      da: Del laksen i portioner, og krydr med salt og peber. Fjern kernehusene, og skær æblerne i både.
      en: Cut the salmon into portions and season with salt and pepper. Core the apples and cut them into wedges.
    activeMin: 5
    ingredientIds: [salmon, apple, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: bake-salmon
    text:
      da: Læg laks og æbler på pladen, og bag i ca. 13 minutter, til laksen er mat og deler sig i flager.
      en: Add the salmon and apples to the tray and bake for about 13 minutes, until the salmon is opaque and flakes.
    activeMin: 2
    passiveMin: 13
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-vegetables, prepare-salmon]
  - id: finish-traybake
    text:
      da: Dryp eddiken over grøntsagerne, og anret dem med laksen. Bræk valnødderne i stykker, og drys dem over.
      en: Sprinkle the vinegar over the vegetables and portion them out with the salmon. Break up the walnuts and scatter them over.
    activeMin: 2
    dependsOn: [bake-salmon]
    ingredientIds: [vinegar, walnuts]
reheating:
  da: Spis retten kold, eller varm den tildækket ved 180 °C i ca. 15 minutter, til den er rygende varm.
  en: Eat it cold, or reheat, covered, at 180 °C for about 15 minutes until piping hot.
