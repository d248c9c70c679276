name:
  da: Halloumi og grønt i ovn
  en: Halloumi traybake
description:
  da: Gylden halloumi på en plade fuld af sommergrønt, kikærter og citron.
  en: Golden halloumi on a tray full of summer vegetables, chickpeas and lemon.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: courgette, qty: 500, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: onion, qty: 2, unit: pcs, note: { da: røde, en: red } }
  - { ingredientId: chickpeas, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: halloumi, qty: 450, unit: g }
  - { ingredientId: tomato, qty: 250, unit: g, note: { da: cherrytomater, en: cherry } }
  - { ingredientId: lemon, qty: 1, unit: pcs }
steps:
  - id: cut-vegetables
    text:
      da: Skær squash, peberfrugter og løg i grove stykker. Skyl kikærterne, og dup dem tørre.
      en: Cut the courgettes, peppers and onions into chunks. Rinse the chickpeas and pat them dry.
    activeMin: 8
    ingredientIds: [courgette, bell-pepper, onion, chickpeas]
  - id: roast-vegetables
    text:
      da: Vend grøntsager og kikærter med olie, oregano og peber på en bageplade, og bag dem i 18 minutter.
      en: Toss the vegetables and chickpeas with the oil, oregano and pepper on a baking tray and roast for 18 minutes.
    activeMin: 2
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [cut-vegetables]
    ingredientIds: [olive-oil, dried-oregano, black-pepper]
  - id: roast-halloumi
    text:
      da: Skær halloumien i skiver, og læg den på pladen med tomaterne. Bag videre i 12 minutter, til osten er gylden i kanten.
      en: Slice the halloumi and add it to the tray with the tomatoes. Roast for 12 minutes more, until the cheese is golden at the edges.
    activeMin: 4
    passiveMin: 12
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [roast-vegetables]
    ingredientIds: [halloumi, tomato]
  - id: finish-traybake
    text:
      da: Riv lidt citronskal over, pres saften ud over pladen, og vend det hele sammen.
      en: Grate over a little lemon zest, squeeze over the juice and toss everything together.
    activeMin: 2
    dependsOn: [roast-halloumi]
    ingredientIds: [lemon]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm. Halloumien bliver blød igen, når den er varm.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot. The halloumi softens again once hot.
