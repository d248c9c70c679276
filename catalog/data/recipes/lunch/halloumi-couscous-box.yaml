name:
  da: Couscous med halloumi og grønt
  en: Halloumi and pepper couscous
description:
  da: Stegt halloumi, squash og peberfrugt på couscous med grøn pesto.
  en: Fried halloumi, courgette and pepper on couscous with green pesto.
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
      da: Kog det afmålte vand, og hæld det over couscoussen i en skål. Dæk den til, og lad den trække i 6 minutter.
      en: Boil the measured water and pour it over the couscous in a bowl. Cover and leave for 6 minutes.
    activeMin: 3
    passiveMin: 6
    ingredientIds: [couscous, water]
  - id: dice-ingredients
    text:
      da: Skyl squash og peberfrugter, og fjern kernerne fra peberfrugterne. Dup halloumien tør, og skær det hele i mundrette tern.
      en: Rinse the courgette and peppers and deseed the peppers. Pat the halloumi dry and cut everything into bite-sized cubes.
    activeMin: 6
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
