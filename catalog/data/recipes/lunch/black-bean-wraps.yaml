name:
  da: Wraps med bønner og majs
  en: Black bean and sweetcorn wraps
description:
  da: Krydret bønnemos, majs og sprød salat rullet stramt i en tortilla.
  en: Spiced bean mash, sweetcorn and crisp lettuce rolled tightly in a tortilla.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: black-beans, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: sweetcorn, qty: 150, unit: g, note: { da: på dåse, en: tinned } }
  - { ingredientId: lettuce, qty: 100, unit: g }
  - { ingredientId: tortilla, qty: 4, unit: pcs }
steps:
  - id: mash-beans
    text:
      da: Skyl bønnerne, lad dem dryppe af, og mos dem med olie, spidskommen, røget paprika, eddike og salt.
      en: Rinse and drain the beans and mash with the oil, cumin, smoked paprika, vinegar and salt.
    activeMin: 3
    ingredientIds: [black-beans, olive-oil, cumin, smoked-paprika, vinegar, salt]
  - id: prepare-vegetables
    text:
      da: Hæld lagen fra majsen. Skyl salaten, dup den tør, og snit den.
      en: Drain the sweetcorn. Wash, dry and shred the lettuce.
    activeMin: 3
    ingredientIds: [sweetcorn, lettuce]
  - id: fill-tortillas
    text:
      da: Smør bønnemosen på tortillaerne, og læg majs og salat i en stribe på midten.
      en: Spread the beans over the tortillas and lay the sweetcorn and lettuce in a line down the middle.
    activeMin: 2
    dependsOn: [mash-beans, prepare-vegetables]
    ingredientIds: [tortilla]
  - id: roll-wraps
    text:
      da: Fold siderne ind, rul stramt, og pak rullerne i madpapir.
      en: Fold in the sides, roll up tightly and wrap in greaseproof paper.
    activeMin: 2
    dependsOn: [fill-tortillas]
reheating:
  da: Spises kolde. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
