name:
  da: Makrelmadder med agurk
  en: Mackerel on rye
description:
  da: Madpakkens klassiker med en klat mayonnaise, agurk og gulerodsstave.
  en: The lunchbox classic, with a dab of mayonnaise, cucumber and carrot sticks.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: cucumber, qty: 150, unit: g }
  - { ingredientId: carrot, qty: 200, unit: g }
  - { ingredientId: canned-mackerel, qty: 250, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: rye-bread, qty: 6, unit: slice }
  - { ingredientId: mayonnaise, qty: 1, unit: tbsp }
steps:
  - id: cut-vegetables
    text:
      da: Skyl agurken, og skær den i skiver. Skræl gulerødderne, og skær dem i stave.
      en: Rinse and slice the cucumber. Peel the carrots and cut them into sticks.
    activeMin: 3
    ingredientIds: [cucumber, carrot]
  - id: mash-mackerel
    text:
      da: Mos makrellen let med peber og tomatsovsen fra dåsen.
      en: Lightly mash the mackerel with the pepper and the tomato sauce from the tin.
    activeMin: 1
    ingredientIds: [canned-mackerel, black-pepper]
  - id: top-bread
    text:
      da: Fordel makrellen på rugbrødet, og kom en klat mayonnaise på hver mad.
      en: Spread the mackerel on the rye bread and add a dab of mayonnaise to each slice.
    activeMin: 2
    dependsOn: [mash-mackerel]
    ingredientIds: [rye-bread, mayonnaise]
  - id: pack-lunch
    text:
      da: Læg agurk på madderne, og pak dem i en tæt boks med gulerødderne ved siden af.
      en: Top with the cucumber and pack in an airtight box with the carrots on the side.
    activeMin: 1
    dependsOn: [cut-vegetables, top-bread]
reheating:
  da: Spises kolde. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
