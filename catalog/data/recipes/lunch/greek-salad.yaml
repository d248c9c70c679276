name:
  da: Græsk salat med kikærter
  en: Greek salad with chickpeas
description:
  da: Tomat, agurk, oliven og feta, gjort til et helt måltid med kikærter.
  en: Tomato, cucumber, olives and feta, made into a full meal with chickpeas.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: chickpeas, qty: 400, unit: g }
  - { ingredientId: tomato, qty: 300, unit: g }
  - { ingredientId: cucumber, qty: 200, unit: g }
  - { ingredientId: onion, qty: 0.5, unit: pcs, note: { da: rødt, en: red } }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: feta, qty: 150, unit: g }
  - { ingredientId: olives, qty: 50, unit: g }
steps:
  - id: rinse-chickpeas
    text:
      da: Skyl kikærterne, og lad dem dryppe af.
      en: Rinse and drain the chickpeas.
    activeMin: 1
    ingredientIds: [chickpeas]
  - id: cut-vegetables
    text:
      da: Skyl tomater og agurk, og skær dem i grove stykker. Pil løget, og skær det i tynde ringe.
      en: Rinse the tomatoes and cucumber and cut them into chunks. Peel the onion and slice it into thin rings.
    activeMin: 4
    ingredientIds: [tomato, cucumber, onion]
  - id: dress-chickpeas
    text:
      da: Vend kikærterne med olie, eddike, oregano og peber, og læg dem i bunden af madboksene.
      en: Toss the chickpeas with the oil, vinegar, oregano and pepper and put them in the bottom of the lunchboxes.
    activeMin: 2
    dependsOn: [rinse-chickpeas]
    ingredientIds: [olive-oil, vinegar, dried-oregano, black-pepper]
  - id: add-feta
    text:
      da: Læg grøntsager, afdryppede oliven og store stykker feta øverst. Vend først salaten, når den skal spises.
      en: Add the vegetables, drained olives and large pieces of feta on top. Toss only when it is time to eat.
    activeMin: 2
    dependsOn: [cut-vegetables, dress-chickpeas]
    ingredientIds: [feta, olives]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
