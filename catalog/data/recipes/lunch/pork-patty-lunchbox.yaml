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
      da: Rør kødet sejt med saltet. Rør revet løg, æg, havregryn, vand, allehånde og peber i, og lad farsen hvile på køl.
      en: Beat the mince with the salt until sticky. Mix in the grated onion, egg, oats, water, allspice and pepper and rest in the fridge.
    activeMin: 6
    passiveMin: 10
    ingredientIds: [minced-pork, salt, black-pepper, onion, egg, oats, water, allspice]
  - id: bake-patties
    text:
      da: Sæt små frikadeller på bagepapir, og pensl dem med olie. Bag i ca. 20 minutter, til de er 75 °C i midten og ikke længere rosa.
      en: Spoon small patties onto baking paper and brush with oil. Bake for about 20 minutes, to 75 °C in the centre with no pink left.
    activeMin: 6
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [mix-mince]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: make-slaw
    text:
      da: Snit rødkålen fint, og kram den med olie og eddike.
      en: Finely shred the cabbage and scrunch it with oil and the vinegar.
    activeMin: 6
    ingredientIds: [red-cabbage, rapeseed-oil, vinegar]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: pack-lunch
    text:
      da: Lad dellerne dampe af, og pak deller, salat og rugbrød hver for sig.
      en: Let the patties cool, then pack the patties, slaw and rye bread separately.
    activeMin: 3
    dependsOn: [bake-patties, make-slaw]
    ingredientIds: [rye-bread]
reheating:
  da: Tø deller og brød op i køleskabet, og spis dem kolde. Frys ikke salaten; snit den frisk til de sidste dage.
  en: Thaw the patties and bread in the fridge and eat cold. Do not freeze the slaw; shred it fresh for the later days.
