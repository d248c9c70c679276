name:
  da: Kalkun i sennepssovs med porrer
  en: Turkey with mustard and leeks
description:
  da: Gyldne kalkunstrimler og bløde porrer i flødesovs, med dampet broccoli.
  en: Golden turkey strips and soft leeks in a cream sauce, with steamed broccoli.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: turkey-breast, qty: 600, unit: g }
  - { ingredientId: leek, qty: 3, unit: pcs }
  - { ingredientId: broccoli, qty: 700, unit: g }
  - { ingredientId: cream, qty: 250, unit: ml }
  - { ingredientId: mustard, qty: 2, unit: tbsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 100, unit: ml }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-ingredients
    text:
      da: Skær porrerne i ringe, og skyl dem. Del broccolien i buketter. Skær til sidst kalkunen i fingertykke strimler.
      en: Slice and rinse the leeks. Cut the broccoli into florets. Last, cut the turkey into finger-thick strips.
    activeMin: 9
    ingredientIds: [leek, broccoli, turkey-breast]
  - id: brown-turkey
    text:
      da: Krydr kalkunen med salt og peber, og brun den i olien ad to omgange. Tag den af panden.
      en: Season the turkey with the salt and pepper and brown it in the oil in two batches. Lift it out.
    activeMin: 6
    equipment: pan
    dependsOn: [cut-ingredients]
    ingredientIds: [rapeseed-oil, salt, black-pepper]
  - id: simmer-sauce
    text:
      da: Steg porrerne på panden i 4 minutter. Rør fløde, vand, sennep og timian i, læg kalkunen tilbage, og lad det simre i 7 minutter.
      en: Soften the leeks in the pan for 4 minutes. Stir in the cream, water, mustard and thyme, return the turkey and simmer for 7 minutes.
    activeMin: 5
    passiveMin: 7
    equipment: pan
    dependsOn: [brown-turkey]
    ingredientIds: [cream, water, mustard, dried-thyme]
  - id: steam-broccoli
    text:
      da: Bring et par centimeter vand i kog i en gryde, og damp broccolien under låg i 4 minutter.
      en: Bring a shallow layer of water to the boil and steam the broccoli, covered, for 4 minutes.
    activeMin: 3
    passiveMin: 4
    equipment: pot
    dependsOn: [cut-ingredients]
  - id: drain-broccoli
    text:
      da: Hæld vandet fra broccolien, og lad den dampe af uden låg.
      en: Drain the broccoli and let it steam dry, uncovered.
    activeMin: 1
    dependsOn: [steam-broccoli]
  - id: portion-meal
    text:
      da: Tjek, at kalkunen er gennemstegt, og anret den med sovs og broccoli.
      en: Check that the turkey has no pink left and portion it out with the sauce and broccoli.
    activeMin: 2
    dependsOn: [simmer-sauce, drain-broccoli]
reheating:
  da: Varm kalkun og sovs ved jævn varme med en sjat vand, og læg broccolien i til sidst, til alt er rygende varmt.
  en: Gently reheat the turkey and sauce with a splash of water, adding the broccoli last, until piping hot.
