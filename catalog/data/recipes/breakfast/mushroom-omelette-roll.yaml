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
  - id: whisk-eggs
    text:
      da: Pisk æg, mælk, salt og peber sammen. Beklæd en bradepande med bagepapir op ad siderne, smør det med halvdelen af olien, og hæld æggene i.
      en: Whisk the eggs, milk, salt and pepper. Line the base and sides of a roasting tin with baking paper, brush with half of the oil and pour in the eggs.
    activeMin: 4
    ingredientIds: [egg, milk, salt, black-pepper, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: bake-omelette
    text:
      da: Bag omeletten i ca. 12 minutter, til overfladen netop er stivnet.
      en: Bake the omelette for about 12 minutes, until the surface has just set.
    activeMin: 1
    passiveMin: 12
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [whisk-eggs]
  - id: fry-mushrooms
    text:
      da: Skær champignoner og porre i tynde skiver, og skyl porren. Steg dem med timianen i resten af olien, til al væde er væk.
      en: Thinly slice the mushrooms and leek and rinse the leek. Fry with the thyme in the remaining oil until all the liquid has gone.
    activeMin: 11
    equipment: pan
    ingredientIds: [mushroom, leek, rapeseed-oil, dried-thyme]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: melt-cheese
    text:
      da: Fordel champignonfyldet og osten på omeletten, og bag i 4 minutter mere, til osten er smeltet.
      en: Spread the mushrooms and cheese over the omelette and bake for 4 minutes more, until the cheese has melted.
    activeMin: 2
    passiveMin: 4
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [bake-omelette, fry-mushrooms]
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
