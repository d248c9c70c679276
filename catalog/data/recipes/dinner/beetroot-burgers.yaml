name:
  da: Rødbedeburgere
  en: Beetroot burgers
description:
  da: Saftige, rubinrøde bøffer af rødbede og bønner med salat og sennepscreme.
  en: Juicy ruby-red beetroot and bean burgers with lettuce and mustard cream.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: beetroot, qty: 450, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: kidney-beans, qty: 400, unit: g }
  - { ingredientId: oats, qty: 120, unit: g }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: creme-fraiche, qty: 150, unit: g }
  - { ingredientId: mustard, qty: 1, unit: tbsp }
  - { ingredientId: lettuce, qty: 150, unit: g }
  - { ingredientId: burger-bun, qty: 4, unit: pcs }
steps:
  - id: prepare-vegetables
    text:
      da: Skræl rødbeder og løg, riv dem groft, og pres væden fra. Skyl bønnerne, og mos dem.
      en: Peel and coarsely grate the beetroot and onion and squeeze out the liquid. Rinse and mash the beans.
    activeMin: 9
    ingredientIds: [beetroot, onion, kidney-beans]
  - id: mix-patties
    text:
      da: Ælt grøntsager og bønner med havregryn, æg, røget paprika, timian, salt og peber. Lad farsen hvile på køl i 15 minutter.
      en: Knead the vegetables and beans with the oats, eggs, smoked paprika, thyme, salt and pepper. Rest the mixture in the fridge for 15 minutes.
    activeMin: 3
    passiveMin: 15
    dependsOn: [prepare-vegetables]
    ingredientIds: [oats, egg, smoked-paprika, dried-thyme, salt, black-pepper]
  - id: bake-patties
    text:
      da: Form 2 cm tykke bøffer, og pensl dem med olie på begge sider. Bag dem på bagepapir i ca. 28 minutter, til de er faste.
      en: Shape patties 2 cm thick and brush both sides with oil. Bake on baking paper for about 28 minutes, until firm.
    activeMin: 5
    passiveMin: 28
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [mix-patties]
    ingredientIds: [rapeseed-oil]
  - id: make-toppings
    text:
      da: Rør cremefraichen med sennep. Skyl salaten, og slyng den tør.
      en: Mix the crème fraîche with the mustard. Wash and dry the lettuce.
    activeMin: 4
    ingredientIds: [creme-fraiche, mustard, lettuce]
  - id: build-burgers
    text:
      da: Rist de boller, der skal spises nu, og saml dem med creme, salat og bøffer. Gem resten hver for sig.
      en: Toast the buns that will be eaten now and fill with the cream, lettuce and patties. Store the rest separately.
    activeMin: 4
    dependsOn: [bake-patties, make-toppings]
    ingredientIds: [burger-bun]
reheating:
  da: Varm bøfferne på en pande, til de er rygende varme, og saml burgeren lige før servering. Frys kun bøffer og boller.
  en: Reheat the patties in a frying pan until piping hot and build the burger just before eating. Freeze only the patties and buns.
