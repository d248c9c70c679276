name: { da: Knækbrød med hytteost, en: Crispbread with cottage cheese }
description:
  da: Rugknækbrød med pebret hytteost og sprøde radiser.
  en: Rye crispbread with peppery cottage cheese and crisp radishes.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: crispbread, qty: 6, unit: pcs }
  - { ingredientId: cottage-cheese, qty: 200, unit: g }
  - { ingredientId: radish, qty: 6, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.125, unit: tsp }
steps:
  - id: slice-radishes
    text:
      da: Skyl radiserne, nip top og rod af, og skær dem i tynde skiver.
      en: Rinse, top and tail the radishes and slice them thinly.
    activeMin: 2
    ingredientIds: [radish]
  - id: season-cheese
    text:
      da: Hæld eventuel væde fra hytteosten, og rør den med peberet.
      en: Pour any liquid off the cottage cheese and stir in the pepper.
    activeMin: 1
    ingredientIds: [cottage-cheese, black-pepper]
  - id: spread-crispbread
    text:
      da: Fordel hytteosten på knækbrødene, lige før de skal spises.
      en: Spoon the cottage cheese onto the crispbreads just before eating.
    activeMin: 1
    dependsOn: [season-cheese]
    ingredientIds: [crispbread]
  - id: finish
    text:
      da: Læg radiserne ovenpå, og drys med salt.
      en: Arrange the radishes on top and sprinkle with the salt.
    activeMin: 1
    dependsOn: [slice-radishes, spread-crispbread]
    ingredientIds: [salt]
reheating:
  da: Spises koldt. Pak knækbrødet for sig, hvis det skal med ud af huset.
  en: Eat cold. Pack the crispbread separately if you are taking it out.
