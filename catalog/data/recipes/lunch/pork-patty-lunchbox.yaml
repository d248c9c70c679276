name:
  da: Madpakkedeller med rødkål
  en: Lunchbox frikadeller
description:
  da: Små ovnbagte frikadeller med rugbrød og frisk rødkålssalat.
  en: Small oven-baked pork patties with rye bread and fresh red cabbage slaw.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-pork, qty: 500, unit: g }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: oats, qty: 50, unit: g }
  - { ingredientId: water, qty: 75, unit: ml }
  - { ingredientId: allspice, qty: 0.25, unit: tsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: red-cabbage, qty: 400, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: rye-bread, qty: 8, unit: slice }
steps:
  - id: mix-mince
    text:
      da: Rør kødet sejt med saltet. Pil og riv løget, og rør det i med æg, havregryn, vand, allehånde og peber. Lad farsen hvile på køl i 10 minutter.
      en: Beat the mince with the salt until sticky. Peel and grate the onion and mix it in with the egg, oats, water, allspice and pepper. Rest in the fridge for 10 minutes.
    activeMin: 6
    passiveMin: 10
    ingredientIds: [minced-pork, salt, black-pepper, onion, egg, oats, water, allspice]
  - id: bake-patties
    text:
      da: Sæt små frikadeller på en plade med bagepapir, og pensl dem med halvdelen af olien. Bag i ca. 20 minutter, til de er 75 °C i midten og ikke længere rosa.
      en: Spoon small patties onto a lined tray and brush with half of the oil. Bake for about 20 minutes, to 75 °C in the centre with no pink left.
    activeMin: 6
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [mix-mince]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: make-slaw
    text:
      da: Skyl rødkålen, snit den fint, og kram den med eddiken og halvdelen af olien. Lav kun salat til de næste to dage, for den kan ikke fryses.
      en: Rinse and finely shred the cabbage and scrunch it with the vinegar and half of the oil. Make only enough slaw for the next two days, as it does not freeze.
    activeMin: 6
    ingredientIds: [red-cabbage, rapeseed-oil, vinegar]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: cool-patties
    text:
      da: Tag dellerne ud af ovnen, og lad dem dampe af på et fad i 10 minutter.
      en: Take the patties out of the oven and let them cool on a plate for 10 minutes.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-patties]
  - id: pack-lunch
    text:
      da: Pak deller, salat og rugbrød hver for sig, og sæt straks deller og salat på køl.
      en: Pack the patties, slaw and rye bread separately and chill the patties and slaw straight away.
    activeMin: 2
    dependsOn: [make-slaw, cool-patties]
    ingredientIds: [rye-bread]
reheating:
  da: Tø deller og brød op i køleskabet, og spis dem kolde. Snit frisk salat til portioner fra fryseren.
  en: Thaw the patties and bread in the fridge and eat cold. Shred fresh slaw for portions from the freezer.
