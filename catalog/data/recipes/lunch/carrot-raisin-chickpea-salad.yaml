name:
  da: Råkost med kikærter og rosiner
  en: Carrot, chickpea and raisin salad
description:
  da: Den klassiske gulerodsråkost med appelsin og rosiner, gjort mættende med kikærter.
  en: Classic grated carrot with orange and raisins, made filling with chickpeas.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chickpeas, qty: 600, unit: g }
  - { ingredientId: carrot, qty: 350, unit: g }
  - { ingredientId: orange, qty: 2, unit: pcs }
  - { ingredientId: raisins, qty: 90, unit: g }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
steps:
  - id: rinse-chickpeas
    text:
      da: Skyl kikærterne, og lad dem dryppe af.
      en: Rinse and drain the chickpeas.
    activeMin: 1
    ingredientIds: [chickpeas]
  - id: grate-carrots
    text:
      da: Skræl gulerødderne, og riv dem groft.
      en: Peel and coarsely grate the carrots.
    activeMin: 4
    ingredientIds: [carrot]
  - id: cut-oranges
    text:
      da: Skræl appelsinerne, og skær dem i tern over en skål, så saften kommer med.
      en: Peel the oranges and dice them over a bowl to catch the juice.
    activeMin: 3
    ingredientIds: [orange]
  - id: toss-salad
    text:
      da: Vend kikærter, gulerod og appelsin med rosiner, olie, eddike, spidskommen og salt.
      en: Toss the chickpeas, carrot and orange with the raisins, oil, vinegar, cumin and salt.
    activeMin: 2
    dependsOn: [rinse-chickpeas, grate-carrots, cut-oranges]
    ingredientIds: [raisins, olive-oil, vinegar, cumin, salt]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
