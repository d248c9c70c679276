name:
  da: Edamamedeller med rødkål
  en: Edamame patties with red slaw
description:
  da: Knaldgrønne deller med ingefær og sesam og en sprød rødkålssalat til.
  en: Bright green ginger and sesame patties with a crunchy red cabbage slaw.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: edamame, qty: 700, unit: g }
  - { ingredientId: red-cabbage, qty: 500, unit: g }
  - { ingredientId: lime, qty: 1, unit: pcs }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: ginger, qty: 20, unit: g }
  - { ingredientId: spring-onion, qty: 4, unit: pcs }
  - { ingredientId: egg, qty: 4, unit: pcs }
  - { ingredientId: cornflour, qty: 3, unit: tbsp }
  - { ingredientId: sesame-seeds, qty: 40, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
steps:
  - id: heat-water
    text:
      da: Sæt en gryde vand over til edamamebønnerne, og bring det i kog under låg.
      en: Bring a pan of water to the boil for the edamame, with the lid on.
    activeMin: 1
    passiveMin: 6
    equipment: pot
  - id: boil-edamame
    text:
      da: Kom edamamebønnerne i gryden, lad vandet koge op igen, og kog dem i 5 minutter.
      en: Add the edamame to the pan, return to the boil and cook for 5 minutes.
    activeMin: 3
    passiveMin: 5
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [edamame]
  - id: make-slaw
    text:
      da: Snit rødkålen meget fint, og kram den med limesaft, sesamolie og salt, til den bliver blank.
      en: Shred the cabbage very finely and scrunch it with the lime juice, sesame oil and salt until glossy.
    activeMin: 7
    ingredientIds: [red-cabbage, lime, sesame-oil, salt]
    ingredientShares: { salt: 0.33 }
  - id: blend-mixture
    text:
      da: Skyl bønnerne kolde, dræn dem godt, og hak dem fint i en foodprocessor med ingefær og forårsløg. Rør æg, majsstivelse, sesam, salt og peber i, og lad farsen hvile i 10 minutter.
      en: Cool the beans under the tap, drain well and chop finely in a food processor with the ginger and spring onions. Mix in the eggs, cornflour, sesame, salt and pepper, and rest for 10 minutes.
    activeMin: 7
    passiveMin: 10
    dependsOn: [boil-edamame]
    ingredientIds: [ginger, spring-onion, egg, cornflour, sesame-seeds, salt, black-pepper]
    ingredientShares: { salt: 0.67 }
  - id: fry-patties
    text:
      da: Varm olien på en pande, sæt farsen på med en ske, og tryk dellerne flade. Steg dem ved middel varme i 4 minutter på hver side, til de er faste.
      en: Spoon the mixture into the oil in a frying pan and flatten into patties. Fry over a medium heat for 4 minutes a side, until firm.
    activeMin: 18
    equipment: pan
    dependsOn: [blend-mixture]
    ingredientIds: [rapeseed-oil]
  - id: portion-patties
    text:
      da: Anret dellerne med rødkålssalaten ved siden af.
      en: Portion out the patties with the slaw on the side.
    activeMin: 1
    dependsOn: [make-slaw, fry-patties]
reheating:
  da: Varm dellerne på en pande eller ved 180 °C i ca. 12 minutter, til de er rygende varme. Salaten spises kold og skal ikke fryses.
  en: Reheat the patties in a frying pan, or at 180 °C for about 12 minutes, until piping hot. Eat the slaw cold and do not freeze it.
