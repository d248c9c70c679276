name:
  da: Stegt kylling med agurkesalat
  en: Roast chicken, cucumber salad
description:
  da: Søndagskylling med kartofler stegt i saften og syrlig agurkesalat.
  en: Sunday chicken with potatoes roasted in its juices and a sweet-sharp cucumber salad.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: whole-chicken, qty: 1300, unit: g }
  - { ingredientId: potato, qty: 900, unit: g }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: cucumber, qty: 1, unit: pcs }
  - { ingredientId: sugar, qty: 1.5, unit: tbsp }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: water, qty: 50, unit: ml }
  - { ingredientId: paprika, qty: 1, unit: tsp }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: vinegar, qty: 75, unit: ml }
  - { ingredientId: salt, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: season-chicken
    text:
      da: Dup kyllingen tør, og gnid den med olie, paprika, timian og halvdelen af saltet. Læg den i en bradepande med brystet opad.
      en: Pat the chicken dry and rub with the oil, paprika, thyme and half of the salt. Set it breast up in a roasting tin.
    activeMin: 5
    ingredientIds: [whole-chicken, rapeseed-oil, paprika, dried-thyme, salt]
    ingredientShares: { salt: 0.5 }
  - id: start-roast
    text:
      da: Sæt kyllingen i ovnen, og steg den i 20 minutter.
      en: Put the chicken in the oven and roast for 20 minutes.
    activeMin: 1
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [season-chicken]
  - id: cut-vegetables
    text:
      da: Skrub kartofler og gulerødder, og skær dem i stykker på 3 cm.
      en: Scrub the potatoes and carrots and cut them into 3 cm pieces.
    activeMin: 6
    ingredientIds: [potato, carrot]
  - id: roast-vegetables
    text:
      da: Vend kartofler og gulerødder i fedtet omkring kyllingen, drys dem med en fjerdedel af saltet, og steg videre i ca. 50 minutter.
      en: Turn the potatoes and carrots in the fat around the chicken, sprinkle with a quarter of the salt and roast for about 50 minutes more.
    activeMin: 2
    passiveMin: 50
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [start-roast, cut-vegetables]
    ingredientIds: [salt]
    ingredientShares: { salt: 0.25 }
  - id: pickle-cucumber
    text:
      da: Rør eddike, vand, sukker, peber og en fjerdedel af saltet sammen. Skær agurken i tynde skiver, og lad dem trække i lagen i 30 minutter.
      en: Stir together the vinegar, water, sugar, pepper and a quarter of the salt. Thinly slice the cucumber and steep it in the brine for 30 minutes.
    activeMin: 5
    passiveMin: 30
    ingredientIds: [cucumber, vinegar, water, sugar, salt, black-pepper]
    ingredientShares: { salt: 0.25 }
  - id: rest-chicken
    text:
      da: Tjek, at kyllingen er 75 °C inderst i låret, og at saften er klar. Lad den hvile i 10 minutter.
      en: Check that the thickest part of the thigh is 75 °C and the juices run clear. Rest the chicken for 10 minutes.
    activeMin: 1
    passiveMin: 10
    dependsOn: [roast-vegetables]
  - id: carve-chicken
    text:
      da: Del kyllingen, og anret den med grøntsager og sky. Løft agurkerne op af lagen, og server dem ved siden af.
      en: Carve the chicken and portion it out with the vegetables and juices. Drain the cucumber and serve it on the side.
    activeMin: 5
    dependsOn: [pickle-cucumber, rest-chicken]
reheating:
  da: Varm kylling og kartofler tildækket med lidt sky ved 180 °C i ca. 20 minutter, til de er rygende varme. Agurkesalaten gemmes for sig og spises kold.
  en: Reheat the chicken and potatoes with a little of the juices, covered, at 180 °C for about 20 minutes until piping hot. Keep the salad separate and eat it cold.
