name:
  da: Hummusmadder med gulerod
  en: Hummus and carrot on rye
description:
  da: Grov hummus most med en gaffel, toppet med syrlig revet gulerod.
  en: Chunky fork-mashed hummus topped with tangy grated carrot.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chickpeas, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 1.5, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: carrot, qty: 200, unit: g }
  - { ingredientId: rye-bread, qty: 6, unit: slice }
steps:
  - id: mash-chickpeas
    text:
      da: Hæld lagen fra kikærterne, men gem lidt af den. Skyl kikærterne, og mos dem med en gaffel eller stavblender.
      en: Drain the chickpeas, saving a little of the liquid. Rinse them and mash with a fork or stick blender.
    activeMin: 3
    ingredientIds: [chickpeas]
  - id: season-hummus
    text:
      da: Rør olie, spidskommen, salt, peber og halvdelen af eddiken i, og spæd med lage, til hummussen kan smøres.
      en: Stir in the oil, cumin, salt, pepper and half of the vinegar, and loosen with the liquid until spreadable.
    activeMin: 1
    dependsOn: [mash-chickpeas]
    ingredientIds: [olive-oil, cumin, vinegar, salt, black-pepper]
    ingredientShares: { vinegar: 0.5 }
  - id: grate-carrots
    text:
      da: Skræl og riv gulerødderne, og vend dem med halvdelen af eddiken.
      en: Peel and grate the carrots and toss with half of the vinegar.
    activeMin: 3
    ingredientIds: [carrot, vinegar]
    ingredientShares: { vinegar: 0.5 }
  - id: top-bread
    text:
      da: Smør et tykt lag hummus på rugbrødet, læg gulerod på halvdelen af skiverne, og klap madderne sammen.
      en: Spread the hummus thickly on the rye bread, top half of the slices with the carrot and sandwich them together.
    activeMin: 2
    dependsOn: [season-hummus, grate-carrots]
    ingredientIds: [rye-bread]
reheating:
  da: Spises kolde. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
