name: { da: Rugbrød med bønnesmør, en: Smoky bean spread on rye }
description:
  da: Hvide bønner most med røget paprika til et billigt og mættende pålæg.
  en: White beans mashed with smoked paprika into a cheap, filling spread.
servingsBase: 4
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: white-beans, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 1.5, unit: tbsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tsp }
  - { ingredientId: dried-thyme, qty: 0.5, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: rye-bread, qty: 6, unit: slice }
steps:
  - id: drain-beans
    text:
      da: Skyl bønnerne i en sigte, og lad dem dryppe af.
      en: Rinse the beans in a sieve and let them drain.
    activeMin: 1
    ingredientIds: [white-beans]
  - id: mash-beans
    text:
      da: Mos bønnerne med olien, til de kan smøres, men stadig har lidt bid.
      en: Mash the beans with the oil until spreadable but still a little chunky.
    activeMin: 3
    dependsOn: [drain-beans]
    ingredientIds: [olive-oil]
  - id: season
    text:
      da: Rør eddike, røget paprika, timian og salt i bønnemosen.
      en: Stir the vinegar, smoked paprika, thyme and salt into the beans.
    activeMin: 1
    dependsOn: [mash-beans]
    ingredientIds: [vinegar, smoked-paprika, dried-thyme, salt]
  - id: spread-bread
    text:
      da: Smør et tykt lag på rugbrødet, og skær skiverne i trekanter.
      en: Spread it thickly on the rye bread and cut the slices into triangles.
    activeMin: 2
    dependsOn: [season]
    ingredientIds: [rye-bread]
reheating:
  da: Spises koldt. Gem bønnesmørret i køleskabet, og smør brødet samme dag.
  en: Eat cold. Keep the spread in the fridge and put it on the bread on the day.
