name: { da: Tomat og mozzarella, en: Tomato and mozzarella salad }
description:
  da: En lille italiensk salat med oregano og balsamico.
  en: A small Italian salad with oregano and balsamic vinegar.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: tomato, qty: 3, unit: pcs }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: mozzarella, qty: 125, unit: g }
  - { ingredientId: olive-oil, qty: 2, unit: tsp }
  - { ingredientId: balsamic-vinegar, qty: 2, unit: tsp }
  - { ingredientId: dried-oregano, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: slice-tomatoes
    text:
      da: Skyl tomaterne, skær dem i skiver, og drys dem med salt.
      en: Rinse and slice the tomatoes and sprinkle them with the salt.
    activeMin: 2
    ingredientIds: [tomato, salt]
  - id: tear-mozzarella
    text:
      da: Hæld lagen fra mozzarellaen, dup den tør, og riv den i mundrette stykker.
      en: Drain the mozzarella, pat it dry and tear it into bite-sized pieces.
    activeMin: 1
    ingredientIds: [mozzarella]
  - id: mix-dressing
    text:
      da: Rør olie, balsamico, oregano og peber sammen.
      en: Stir together the oil, balsamic vinegar, oregano and pepper.
    activeMin: 1
    ingredientIds: [olive-oil, balsamic-vinegar, dried-oregano, black-pepper]
  - id: finish
    text:
      da: Læg tomat og mozzarella på tallerkener eller i bøtter, og dryp dressingen over.
      en: Arrange the tomatoes and mozzarella on plates or in tubs and drizzle with the dressing.
    activeMin: 1
    dependsOn: [slice-tomatoes, tear-mozzarella, mix-dressing]
reheating:
  da: Spises samme dag. Smager bedst, når den har stået et kvarter uden for køleskabet.
  en: Eat on the day. It tastes best after a quarter of an hour out of the fridge.
