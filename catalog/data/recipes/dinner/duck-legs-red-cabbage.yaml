name:
  da: Andelår med rødkål
  en: Duck legs with red cabbage
description:
  da: Sprøde andelår, kartofler stegt i andefedt og rødkål sødet med æble, svesker og appelsin.
  en: Crisp duck legs, potatoes roasted in duck fat and red cabbage sweetened with apple, prunes and orange.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: duck-leg, qty: 4, unit: pcs }
  - { ingredientId: red-cabbage, qty: 800, unit: g }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: orange, qty: 2, unit: pcs }
  - { ingredientId: prunes, qty: 80, unit: g }
  - { ingredientId: potato, qty: 1100, unit: g }
  - { ingredientId: water, qty: 100, unit: ml }
  - { ingredientId: allspice, qty: 0.5, unit: tsp }
  - { ingredientId: vinegar, qty: 3, unit: tbsp }
  - { ingredientId: salt, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: roast-duck
    text:
      da: Prik skindet på lårene, og gnid dem med peber og halvdelen af saltet. Steg dem i en bradepande med skindet opad i 45 minutter.
      en: Prick the duck skin and rub with the pepper and half of the salt. Roast skin side up in a tin for 45 minutes.
    activeMin: 4
    passiveMin: 45
    equipment: oven
    ovenTemperatureC: 180
    ingredientIds: [duck-leg, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: shred-cabbage
    text:
      da: Snit rødkålen fint, riv æblet groft, halvér sveskerne, og pres appelsinerne.
      en: Finely shred the cabbage, coarsely grate the apple, halve the prunes and juice the oranges.
    activeMin: 8
    ingredientIds: [red-cabbage, apple, orange, prunes]
  - id: braise-cabbage
    text:
      da: Kog kål, æble, svesker og appelsinsaft op med eddike, vand, allehånde og en fjerdedel af saltet. Lad det simre under låg i 50 minutter.
      en: Bring the cabbage, apple, prunes and orange juice to the boil with the vinegar, water, allspice and a quarter of the salt. Cover and simmer for 50 minutes.
    activeMin: 3
    passiveMin: 50
    equipment: pot
    dependsOn: [shred-cabbage]
    ingredientIds: [vinegar, water, allspice, salt]
    ingredientShares: { salt: 0.25 }
  - id: cut-potatoes
    text:
      da: Skrub kartoflerne, og skær dem i stykker på 2-3 cm.
      en: Scrub the potatoes and cut them into 2–3 cm pieces.
    activeMin: 4
    ingredientIds: [potato]
  - id: roast-potatoes
    text:
      da: Hæld det meste af fedtet fra bradepanden, og vend kartoflerne i det, der er tilbage, med resten af saltet. Steg dem med lårene i 45 minutter.
      en: Pour most of the fat out of the tin and turn the potatoes in what is left, with the remaining salt. Roast with the duck for 45 minutes.
    activeMin: 3
    passiveMin: 45
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [roast-duck, cut-potatoes]
    ingredientIds: [salt]
    ingredientShares: { salt: 0.25 }
  - id: portion-meal
    text:
      da: Tjek, at lårene er mindst 75 °C, og at kødet løsner sig fra benet. Anret dem med kartofler og rødkål.
      en: Check that the duck is at least 75 °C and pulls from the bone. Portion it out with the potatoes and cabbage.
    activeMin: 2
    dependsOn: [braise-cabbage, roast-potatoes]
reheating:
  da: Varm lår og kartofler utildækket ved 200 °C i ca. 20 minutter og rødkålen i en gryde, til alt er rygende varmt.
  en: Reheat the duck and potatoes uncovered at 200 °C for about 20 minutes and the cabbage in a pan, until piping hot.
