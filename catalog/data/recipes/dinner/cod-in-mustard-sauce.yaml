name:
  da: Torsk med sennepssovs
  en: Cod with mustard sauce
description:
  da: Nytårstorsken i hverdagsudgave med kartofler, hakket æg og bagte rødbeder.
  en: A weekday take on Danish New Year's cod, with potatoes, chopped egg and roast beetroot.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: true
ingredients:
  - { ingredientId: beetroot, qty: 500, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: potato, qty: 1000, unit: g }
  - { ingredientId: egg, qty: 3, unit: pcs }
  - { ingredientId: white-fish, qty: 600, unit: g, note: { da: torsk, en: cod } }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: butter, qty: 40, unit: g }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: milk, qty: 500, unit: ml }
  - { ingredientId: mustard, qty: 3, unit: tbsp, note: { da: grov, en: coarse } }
steps:
  - id: roast-beetroot
    text:
      da: Skræl rødbederne, skær dem i små tern, og vend dem med olie og eddike. Bag dem i 25 minutter.
      en: Peel and finely dice the beetroot and toss with the oil and vinegar. Roast for 25 minutes.
    activeMin: 6
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [beetroot, rapeseed-oil, vinegar]
  - id: boil-potatoes
    text:
      da: Skrub kartoflerne, og kog dem møre i saltet vand.
      en: Scrub the potatoes and boil them in salted water until tender.
    activeMin: 5
    passiveMin: 24
    equipment: pot
    ingredientIds: [potato]
  - id: boil-eggs
    text:
      da: Bring vand i kog, og kog æggene i 9 minutter.
      en: Bring water to the boil and cook the eggs for 9 minutes.
    activeMin: 1
    passiveMin: 14
    equipment: pot
    ingredientIds: [egg]
  - id: bake-cod
    text:
      da: Læg torsken i et lille fad, og krydr med salt og peber. Bag den ved siden af rødbederne i ca. 13 minutter, til den er hvid og deler sig i flager.
      en: Put the cod in a small dish and season with salt and pepper. Bake beside the beetroot for about 13 minutes, until opaque and flaking.
    activeMin: 2
    passiveMin: 13
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-beetroot]
    ingredientIds: [white-fish, salt, black-pepper]
  - id: make-sauce
    text:
      da: Smelt smørret, rør melet i, og pisk mælken i lidt ad gangen. Kog i 4 minutter, og rør sennep i uden for varmen.
      en: Melt the butter, stir in the flour and gradually whisk in the milk. Simmer for 4 minutes, then stir in the mustard off the heat.
    activeMin: 7
    equipment: pot
    ingredientIds: [butter, wheat-flour, milk, mustard]
  - id: portion-meal
    text:
      da: Køl, pil og hak æggene. Hæld vandet fra kartoflerne, og fordel dem med torsk, sovs, æg og rødbeder.
      en: Cool, peel and chop the eggs. Drain the potatoes and portion them out with the cod, sauce, egg and beetroot.
    activeMin: 5
    dependsOn: [boil-potatoes, boil-eggs, bake-cod, make-sauce]
reheating:
  da: Varm fisk og kartofler nænsomt i sovsen under låg, til alt er rygende varmt. Rødbeder og æg kan spises kolde.
  en: Reheat the fish and potatoes gently in the sauce, covered, until piping hot. The beetroot and egg can be eaten cold.
