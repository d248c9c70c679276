name:
  da: Fisk med sennepssovs
  en: Fish with mustard sauce
description:
  da: Hvid fisk serveret som til nytår, med kartofler, hakket æg og bagte rødbeder.
  en: White fish served the Danish New Year's way, with potatoes, chopped egg and roast beetroot.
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
  - { ingredientId: white-fish, qty: 600, unit: g, note: { da: gerne torsk, en: ideally cod } }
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
  - id: drain-potatoes
    text:
      da: Hæld vandet fra kartoflerne, og lad dem dampe af.
      en: Drain the potatoes and let them steam dry.
    activeMin: 1
    dependsOn: [boil-potatoes]
  - id: heat-water
    text:
      da: Sæt en gryde vand over til æggene, og bring det i kog under låg.
      en: Bring a pan of water to the boil for the eggs, with the lid on.
    activeMin: 1
    passiveMin: 5
    equipment: pot
  - id: boil-eggs
    text:
      da: Sænk æggene ned i det kogende vand, og kog dem i 9 minutter.
      en: Lower the eggs into the boiling water and cook for 9 minutes.
    activeMin: 1
    passiveMin: 9
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [egg]
  - id: peel-eggs
    text:
      da: Køl æggene i koldt vand, pil dem, og hak dem groft.
      en: Cool the eggs in cold water, then peel and roughly chop them.
    activeMin: 4
    dependsOn: [boil-eggs]
  - id: bake-cod
    text:
      da: Læg fisken i et lille fad, rul tynde fileter sammen, og krydr med salt og peber. Lad rødbederne blive i ovnen, og bag fisken ved siden af i ca. 13 minutter, til den er hvid og deler sig i flager.
      en: Put the fish in a small dish, roll up thin fillets and season with salt and pepper. Leave the beetroot in the oven and bake the fish beside it for about 13 minutes, until opaque and flaking.
    activeMin: 2
    passiveMin: 13
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-beetroot]
    ingredientIds: [white-fish, salt, black-pepper]
  - id: make-sauce
    text:
      da: Smelt smørret, rør melet i, og pisk mælken i lidt ad gangen. Kog i 4 minutter, tag gryden af varmen, og rør sennep i.
      en: Melt the butter, stir in the flour and gradually whisk in the milk. Simmer for 4 minutes, then stir in the mustard off the heat.
    activeMin: 7
    equipment: pot
    ingredientIds: [butter, wheat-flour, milk, mustard]
  - id: portion-meal
    text:
      da: Anret fisken med kartofler, sennepssovs, hakket æg og rødbeder.
      en: Portion out the fish with the potatoes, mustard sauce, chopped egg and beetroot.
    activeMin: 2
    dependsOn: [drain-potatoes, peel-eggs, bake-cod, make-sauce]
reheating:
  da: Varm fisk og kartofler nænsomt i sovsen under låg, til alt er rygende varmt. Rødbeder og æg kan spises kolde.
  en: Reheat the fish and potatoes gently in the sauce, covered, until piping hot. The beetroot and egg can be eaten cold.
