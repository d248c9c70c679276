name:
  da: Couscous med halloumi og grønt
  en: Halloumi and pepper couscous
description:
  da: Stegt halloumi, squash og peberfrugt på couscous rørt grøn med pesto.
  en: Fried halloumi, courgette and pepper on couscous stirred green with pesto.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: couscous, qty: 260, unit: g }
  - { ingredientId: water, qty: 325, unit: ml }
  - { ingredientId: courgette, qty: 300, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: halloumi, qty: 250, unit: g }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: pesto, qty: 45, unit: g }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
steps:
  - id: soak-couscous
    text:
      da: Kom couscoussen i en skål, hæld kogende vand over, og dæk den til.
      en: Put the couscous in a bowl, pour over boiling water and cover.
    activeMin: 3
    passiveMin: 6
    ingredientIds: [couscous, water]
  - id: dice-ingredients
    text:
      da: Skær squash, peberfrugter og halloumi i mundrette tern.
      en: Cut the courgette, peppers and halloumi into bite-sized cubes.
    activeMin: 5
    ingredientIds: [courgette, bell-pepper, halloumi]
  - id: fry-halloumi
    text:
      da: Steg grøntsagerne i olien ved høj varme, til de tager farve. Tilsæt halloumi og peber, og steg, til osten er gylden.
      en: Fry the vegetables in the oil over a high heat until they colour. Add the halloumi and black pepper and fry until the cheese is golden.
    activeMin: 10
    equipment: pan
    dependsOn: [dice-ingredients]
    ingredientIds: [olive-oil, black-pepper]
  - id: fill-boxes
    text:
      da: Løsn couscoussen med en gaffel, og rør pesto og eddike i. Fordel den i bokse med halloumi og grønt ovenpå.
      en: Fluff the couscous with a fork and stir in the pesto and vinegar. Box up with the halloumi and vegetables on top.
    activeMin: 3
    dependsOn: [soak-couscous, fry-halloumi]
    ingredientIds: [pesto, vinegar]
reheating:
  da: Tø op i køleskabet. Spis retten kold, eller varm den i mikroovnen, til den er rygende varm og osten blød.
  en: Thaw in the fridge. Eat cold, or microwave until piping hot and the cheese is soft.
