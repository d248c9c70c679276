name:
  da: Ærtedeller med gulerod
  en: Split pea and carrot patties
description:
  da: Gyldne karrydeller af gule ærter, der smager lige så godt kolde.
  en: Golden curried patties of yellow split peas that taste just as good cold.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: yellow-split-peas, qty: 380, unit: g }
  - { ingredientId: carrot, qty: 600, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: egg, qty: 4, unit: pcs }
  - { ingredientId: cornflour, qty: 3, unit: tbsp }
  - { ingredientId: curry-powder, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
steps:
  - id: boil-peas
    text:
      da: Skyl flækærterne, og kog dem i rigeligt vand i ca. 35 minutter, til de er møre, men ikke kogt ud.
      en: Rinse the split peas and boil in plenty of water for about 35 minutes, until tender but not falling apart.
    activeMin: 2
    passiveMin: 42
    equipment: pot
    ingredientIds: [yellow-split-peas]
  - id: grate-vegetables
    text:
      da: Skræl gulerødder og løg, riv dem groft, og pres væden fra.
      en: Peel and coarsely grate the carrots and onion and squeeze out the liquid.
    activeMin: 6
    ingredientIds: [carrot, onion]
    ingredientShares: { carrot: 0.5 }
  - id: mix-patties
    text:
      da: Dræn ærterne grundigt, lad dem dampe af, og mos dem groft. Rør grøntsager, æg, majsstivelse, karry, spidskommen og salt i.
      en: Drain the peas thoroughly, let them steam dry and mash roughly. Mix in the vegetables, eggs, cornflour, curry powder, cumin and salt.
    activeMin: 5
    dependsOn: [boil-peas, grate-vegetables]
    ingredientIds: [egg, cornflour, curry-powder, cumin, salt]
  - id: bake-patties
    text:
      da: Sæt flade deller på bagepapir, pensl med olien, og bag dem i ca. 25 minutter, til de er faste og gyldne.
      en: Shape flat patties on baking paper, brush with the oil and bake for about 25 minutes, until firm and golden.
    activeMin: 6
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [mix-patties]
    ingredientIds: [rapeseed-oil]
  - id: pack-patties
    text:
      da: Lad dellerne køle af. Skræl resten af gulerødderne, og pak dem som stave ved siden af.
      en: Let the patties cool. Peel the remaining carrots and pack them as sticks on the side.
    activeMin: 4
    dependsOn: [bake-patties]
    ingredientIds: [carrot]
    ingredientShares: { carrot: 0.5 }
reheating:
  da: Tø dellerne op i køleskabet, og spis dem kolde, eller varm dem, til de er rygende varme. Gulerodsstavene skal ikke fryses.
  en: Thaw the patties in the fridge and eat cold, or reheat until piping hot. Do not freeze the carrot sticks.
