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
  - id: heat-peas
    text:
      da: Skyl flækærterne, dæk dem med rigeligt vand, og bring dem i kog.
      en: Rinse the split peas, cover them with plenty of water and bring to the boil.
    activeMin: 2
    passiveMin: 8
    equipment: pot
    ingredientIds: [yellow-split-peas]
  - id: boil-peas
    text:
      da: Skum af, skru ned, og lad ærterne småkoge i ca. 35 minutter, til de er møre, men ikke kogt ud.
      en: Skim off the foam, turn down the heat and simmer the peas for about 35 minutes, until tender but not falling apart.
    activeMin: 1
    passiveMin: 35
    equipment: pot
    dependsOn: [heat-peas]
  - id: grate-vegetables
    text:
      da: Pil løget, og skræl halvdelen af gulerødderne. Riv begge dele groft, og pres væden fra.
      en: Peel the onion and half of the carrots. Coarsely grate both and squeeze out the liquid.
    activeMin: 6
    ingredientIds: [carrot, onion]
    ingredientShares: { carrot: 0.5 }
  - id: drain-peas
    text:
      da: Hæld ærterne i en sigte, og lad dem dryppe og dampe af i 5 minutter.
      en: Tip the peas into a sieve and let them drain and steam dry for 5 minutes.
    activeMin: 1
    passiveMin: 5
    dependsOn: [boil-peas]
  - id: mix-patties
    text:
      da: Mos ærterne groft. Rør først de revne grøntsager i og derefter æg, majsstivelse, karry, spidskommen og salt.
      en: Roughly mash the peas. Mix in the grated vegetables first, then the eggs, cornflour, curry powder, cumin and salt.
    activeMin: 4
    dependsOn: [grate-vegetables, drain-peas]
    ingredientIds: [egg, cornflour, curry-powder, cumin, salt]
  - id: bake-patties
    text:
      da: Form 2 cm tykke deller på en plade med bagepapir, pensl med olien, og bag dem i ca. 25 minutter, til de er faste og gyldne.
      en: Shape patties 2 cm thick on a lined tray, brush with the oil and bake for about 25 minutes, until firm and golden.
    activeMin: 6
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [mix-patties]
    ingredientIds: [rapeseed-oil]
  - id: pack-patties
    text:
      da: Tag dellerne ud, og lad dem dampe af, før du pakker dem. Skræl resten af gulerødderne, skær dem i stave, og pak dem for sig.
      en: Take the patties out and let them cool before packing. Peel the remaining carrots, cut them into sticks and pack them separately.
    activeMin: 4
    dependsOn: [bake-patties]
    ingredientIds: [carrot]
    ingredientShares: { carrot: 0.5 }
reheating:
  da: Tø dellerne op i køleskabet, og spis dem kolde, eller varm dem, til de er rygende varme. Gulerodsstavene skal ikke fryses.
  en: Thaw the patties in the fridge and eat cold, or reheat until piping hot. Do not freeze the carrot sticks.
