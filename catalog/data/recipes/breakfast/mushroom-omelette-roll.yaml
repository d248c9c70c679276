name:
  da: Omeletrulle med champignon
  en: Mushroom omelette roll
description:
  da: En tynd ovnomelet rullet om stegte champignoner, porre og smeltet ost.
  en: A thin baked omelette rolled around fried mushrooms, leek and melted cheese.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: egg, qty: 12, unit: pcs }
  - { ingredientId: milk, qty: 150, unit: ml }
  - { ingredientId: mushroom, qty: 300, unit: g }
  - { ingredientId: leek, qty: 1, unit: pcs }
  - { ingredientId: grated-cheese, qty: 150, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: fry-mushrooms
    text:
      da: Rens champignoner og porre, skær dem i tynde skiver, og skyl porreringene. Steg det hele med timianen i halvdelen af olien, til væden er fordampet.
      en: Clean and thinly slice the mushrooms and leek and rinse the leek rings. Fry with the thyme in half of the oil until the liquid has evaporated.
    activeMin: 12
    equipment: pan
    ingredientIds: [mushroom, leek, rapeseed-oil, dried-thyme]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: whisk-eggs
    text:
      da: Pisk æg, mælk, salt og peber. Beklæd en bradepande med bagepapir op ad siderne, smør det med halvdelen af olien, og hæld æggene ud i et lag på højst 1 cm.
      en: Whisk the eggs, milk, salt and pepper. Line the base and sides of a roasting tin with baking paper, brush with half of the oil and pour in the eggs, at most 1 cm deep.
    activeMin: 4
    ingredientIds: [egg, milk, salt, black-pepper, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: bake-omelette
    text:
      da: Bag omeletten i ca. 15 minutter, til overfladen netop er stivnet.
      en: Bake the omelette for about 15 minutes, until the surface has just set.
    activeMin: 1
    passiveMin: 15
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [fry-mushrooms, whisk-eggs]
  - id: melt-cheese
    text:
      da: Fordel champignonfyldet og osten på omeletten, og bag i 4 minutter mere, til osten er smeltet.
      en: Spread the mushrooms and cheese over the omelette and bake for 4 minutes more, until the cheese has melted.
    activeMin: 2
    passiveMin: 4
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [bake-omelette]
    ingredientIds: [grated-cheese]
  - id: roll-omelette
    text:
      da: Rul omeletten stramt sammen ved hjælp af papiret, mens den er varm, og skær den i tykke skiver.
      en: Use the paper to roll the omelette up tightly while warm, then cut it into thick slices.
    activeMin: 3
    dependsOn: [melt-cheese]
reheating:
  da: Tø skiverne op i køleskabet, og varm dem på en pande under låg eller i mikroovnen, til de er rygende varme.
  en: Thaw the slices in the fridge and reheat in a covered pan or the microwave until piping hot.
