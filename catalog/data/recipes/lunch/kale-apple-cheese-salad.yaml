name:
  da: Grønkålssalat med ost og æble
  en: Kale, apple and cheese salad
description:
  da: Robust vintersalat med ostetern, æble og valnødder i en syrlig skyrdressing.
  en: A sturdy winter salad with cubes of cheese, apple and walnuts in a tangy skyr dressing.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: kale, qty: 250, unit: g, note: { da: frisk, en: fresh } }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: skyr, qty: 150, unit: g }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: firm-cheese, qty: 150, unit: g }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: walnuts, qty: 40, unit: g }
steps:
  - id: massage-kale
    text:
      da: Skyl og rib grønkålen, ryst den tør, og hak den fint. Kram den blød med olie og salt.
      en: Rinse and strip the kale, shake it dry and chop it finely. Scrunch it with the oil and salt until soft.
    activeMin: 4
    ingredientIds: [kale, rapeseed-oil, salt]
  - id: mix-dressing
    text:
      da: Rør skyren med eddike og peber.
      en: Mix the skyr with the vinegar and pepper.
    activeMin: 1
    ingredientIds: [skyr, vinegar, black-pepper]
  - id: dice-cheese
    text:
      da: Skyl æblet, fjern kernehuset, og skær æble og ost i små tern.
      en: Rinse and core the apple and cut it and the cheese into small cubes.
    activeMin: 3
    ingredientIds: [firm-cheese, apple]
  - id: toss-salad
    text:
      da: Vend kål, ost og æble med dressingen, og bræk valnødderne ud over.
      en: Toss the kale, cheese and apple with the dressing and break the walnuts over the top.
    activeMin: 1
    dependsOn: [massage-kale, mix-dressing, dice-cheese]
    ingredientIds: [walnuts]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
