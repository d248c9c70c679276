name:
  da: Bagte rodfrugter med quinoa
  en: Roasted roots with quinoa
description:
  da: Karamelliserede rodfrugter og rosenkål med quinoa, feta og hasselnødder.
  en: Caramelised roots and Brussels sprouts with quinoa, feta and hazelnuts.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: beetroot, qty: 400, unit: g }
  - { ingredientId: parsnip, qty: 400, unit: g }
  - { ingredientId: celeriac, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: brussels-sprouts, qty: 400, unit: g }
  - { ingredientId: hazelnuts, qty: 40, unit: g }
  - { ingredientId: quinoa, qty: 220, unit: g }
  - { ingredientId: water, qty: 450, unit: ml }
  - { ingredientId: balsamic-vinegar, qty: 2, unit: tbsp }
  - { ingredientId: feta, qty: 150, unit: g }
steps:
  - id: roast-roots
    text:
      da: Skræl rodfrugterne, skær dem i tern på 2 cm, og vend dem med olie, timian, salt og peber. Bag dem på en plade i 20 minutter.
      en: Peel the roots, cut into 2 cm cubes and toss with oil, thyme, salt and pepper. Roast on a tray for 20 minutes.
    activeMin: 11
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [beetroot, parsnip, celeriac, olive-oil, dried-thyme, salt, black-pepper]
    ingredientShares: { olive-oil: 0.67 }
  - id: roast-sprouts
    text:
      da: Rens og halvér rosenkålen, og vend den rundt mellem rodfrugterne. Bag videre i 20 minutter, til alt er mørt.
      en: Trim and halve the sprouts and toss them on the tray with the roots. Roast for 20 minutes more, until everything is tender.
    activeMin: 6
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-roots]
    ingredientIds: [brussels-sprouts]
  - id: cook-quinoa
    text:
      da: Skyl quinoaen grundigt, og kog den i vandet under låg ved svag varme, til væden er suget op.
      en: Rinse the quinoa well and simmer it in the water, covered, until the liquid is absorbed.
    activeMin: 2
    passiveMin: 20
    equipment: pot
    ingredientIds: [quinoa, water]
  - id: toast-hazelnuts
    text:
      da: Rist hasselnødderne på en tør pande, til de dufter, og hak dem groft.
      en: Toast the hazelnuts in a dry pan until fragrant, then chop them roughly.
    activeMin: 4
    equipment: pan
    ingredientIds: [hazelnuts]
  - id: toss-dish
    text:
      da: Vend quinoaen med olie, balsamico og de bagte grøntsager, og drys med smuldret feta og nødder.
      en: Toss the quinoa with oil, the balsamic vinegar and the roasted vegetables and scatter with the crumbled feta and nuts.
    activeMin: 3
    dependsOn: [roast-sprouts, cook-quinoa, toast-hazelnuts]
    ingredientIds: [olive-oil, balsamic-vinegar, feta]
    ingredientShares: { olive-oil: 0.33 }
reheating:
  da: Spis retten kold som salat, eller varm den på en pande eller i mikroovnen, til den er rygende varm.
  en: Eat it cold as a salad, or reheat in a frying pan or microwave until piping hot.
