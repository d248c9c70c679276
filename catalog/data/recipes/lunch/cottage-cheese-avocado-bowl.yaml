name:
  da: Hytteostskål med avocado
  en: Cottage cheese and avocado bowl
description:
  da: Kølig hytteost med avocado, tomat og knasende græskarkerner.
  en: Cool cottage cheese with avocado, tomato and crunchy pumpkin seeds.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: cottage-cheese, qty: 500, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: tomato, qty: 250, unit: g }
  - { ingredientId: cucumber, qty: 150, unit: g }
  - { ingredientId: avocado, qty: 1, unit: pcs }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: pumpkin-seeds, qty: 50, unit: g }
steps:
  - id: season-cheese
    text:
      da: Rør hytteosten med peberen, og fordel den i skåle eller madbokse.
      en: Stir the pepper into the cottage cheese and divide it between bowls or lunchboxes.
    activeMin: 1
    ingredientIds: [cottage-cheese, black-pepper]
  - id: cut-vegetables
    text:
      da: Skyl tomater og agurk, og skær dem i mundrette stykker.
      en: Rinse the tomatoes and cucumber and cut them into bite-sized pieces.
    activeMin: 3
    ingredientIds: [tomato, cucumber]
  - id: dress-avocado
    text:
      da: Fjern sten og skal fra avocadoen, og skær den i tern. Vend ternene med olie, eddike og salt, så de holder farven.
      en: Stone, peel and dice the avocado and toss it with the oil, vinegar and salt so that it keeps its colour.
    activeMin: 3
    ingredientIds: [avocado, olive-oil, vinegar, salt]
  - id: fill-bowls
    text:
      da: Læg grøntsager og avocado på hytteosten, og drys med græskarkerner.
      en: Arrange the vegetables and avocado on the cottage cheese and scatter with the pumpkin seeds.
    activeMin: 1
    dependsOn: [season-cheese, cut-vegetables, dress-avocado]
    ingredientIds: [pumpkin-seeds]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
