name:
  da: Peberbøf med sellerifritter
  en: Pepper steak with celeriac chips
description:
  da: Fredagsbøf med cremet pebersovs, ovnbagte sellerifritter og grønne bønner.
  en: A Friday steak with creamy pepper sauce, baked celeriac chips and green beans.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: beef-steak, qty: 600, unit: g }
  - { ingredientId: celeriac, qty: 1100, unit: g }
  - { ingredientId: green-beans, qty: 400, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: cream, qty: 175, unit: ml }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 100, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 0.5, unit: pcs }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 2, unit: tsp }
steps:
  - id: bake-celeriac
    text:
      da: Skræl sellerien, og skær den i 1,5 cm tykke stave. Vend dem med to tredjedele af olien og halvdelen af saltet, og bag dem i 22 minutter.
      en: Peel the celeriac and cut it into 1.5 cm chips. Toss with two thirds of the oil and half of the salt and bake for 22 minutes.
    activeMin: 8
    passiveMin: 22
    equipment: oven
    ovenTemperatureC: 220
    ingredientIds: [celeriac, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.67, salt: 0.5 }
  - id: add-beans
    text:
      da: Nip bønnerne, hvis de er friske, vend dem med fritterne på pladen, og bag videre i 14 minutter, til bønnerne er møre.
      en: Trim the beans if they are fresh, toss them with the chips on the tray and bake for 14 minutes more, until tender.
    activeMin: 3
    passiveMin: 14
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [bake-celeriac]
    ingredientIds: [green-beans]
  - id: fry-steaks
    text:
      da: Dup bøfferne tørre, og drys med resten af saltet. Steg dem i resten af olien ved høj varme i 2-3 minutter pr. side, til de er rosa og ca. 55 °C i midten. Lad dem hvile.
      en: Pat the steaks dry and season with the remaining salt. Fry in the remaining oil over a high heat for 2–3 minutes a side, until pink and about 55 °C in the centre. Leave to rest.
    activeMin: 8
    equipment: pan
    ingredientIds: [beef-steak, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.33, salt: 0.5 }
  - id: make-sauce
    text:
      da: Hak løget fint, og steg det blødt på panden med groftkværnet peber. Tilsæt fløde, vand og bouillon, og kog sovsen ind i 3 minutter.
      en: Finely chop the onion and soften it in the pan with the coarsely ground pepper. Add the cream, water and stock cube and reduce for 3 minutes.
    activeMin: 7
    equipment: pan
    dependsOn: [fry-steaks]
    ingredientIds: [onion, black-pepper, cream, water, vegetable-stock-cube]
  - id: portion-meal
    text:
      da: Rør saften fra bøfferne i sovsen, og anret kød, fritter og bønner med sovsen ved siden af.
      en: Stir the resting juices into the sauce and portion out the steaks, chips and beans with the sauce on the side.
    activeMin: 2
    dependsOn: [add-beans, make-sauce]
reheating:
  da: Varm fritter og bønner ved 200 °C i 10 minutter. Skær bøffen i skiver, og varm dem kort i sovsen, til de er rygende varme.
  en: Reheat the chips and beans at 200 °C for 10 minutes. Slice the steak and warm it briefly in the sauce until piping hot.
