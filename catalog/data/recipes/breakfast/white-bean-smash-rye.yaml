name:
  da: Rugbrød med bønnemos og tomat
  en: Smashed white beans on rye
description:
  da: Grov mos af hvide bønner og olivenolie med tomatskiver og oregano.
  en: White beans roughly mashed with olive oil, under sliced tomato and oregano.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: white-beans, qty: 400, unit: g }
  - { ingredientId: tomato, qty: 2, unit: pcs }
  - { ingredientId: rye-bread, qty: 4, unit: slice }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 0.5, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: rinse-beans
    text:
      da: Skyl bønnerne i en si, og lad dem dryppe af.
      en: Rinse the beans in a sieve and drain.
    activeMin: 1
    ingredientIds: [white-beans]
  - id: mash-beans
    text:
      da: Mos bønnerne groft med olie, eddike og salt.
      en: Roughly mash the beans with the oil, vinegar and salt.
    activeMin: 3
    dependsOn: [rinse-beans]
    ingredientIds: [olive-oil, vinegar, salt]
  - id: slice-tomatoes
    text:
      da: Skyl tomaterne, og skær dem i skiver.
      en: Rinse and slice the tomatoes.
    activeMin: 1
    ingredientIds: [tomato]
  - id: top-bread
    text:
      da: Smør et tykt lag bønnemos på rugbrødet, læg tomat på, og drys med oregano og peber.
      en: Spread the beans thickly on the rye bread, top with tomato and sprinkle with the oregano and pepper.
    activeMin: 2
    dependsOn: [mash-beans, slice-tomatoes]
    ingredientIds: [rye-bread, dried-oregano, black-pepper]
reheating:
  da: Spises koldt. Bønnemosen holder to dage i køleskabet; smør først brødet, når du skal spise.
  en: Eat cold. The bean mash keeps for two days in the fridge; spread the bread when you are ready to eat.
