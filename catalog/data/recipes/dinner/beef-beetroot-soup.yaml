name:
  da: Borsjtj med oksekød
  en: Borscht with beef
description:
  da: Dybrød suppe med mørt oksekød, rødbeder og kål, og rugbrød til at dyppe.
  en: A deep red soup of tender beef, beetroot and cabbage, with rye bread for dipping.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: diced-beef, qty: 400, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: beetroot, qty: 700, unit: g }
  - { ingredientId: white-cabbage, qty: 500, unit: g }
  - { ingredientId: carrot, qty: 200, unit: g }
  - { ingredientId: creme-fraiche, qty: 120, unit: g }
  - { ingredientId: rye-bread, qty: 8, unit: slice }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: water, qty: 1600, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: brown-beef
    text:
      da: Hak løgene, og skær kødet i tern på 2 cm. Brun kødet i olien, og steg løgene med til sidst.
      en: Chop the onions and cut the beef into 2 cm dice. Brown the beef in the oil, adding the onions towards the end.
    activeMin: 8
    equipment: pot
    ingredientIds: [diced-beef, onion, rapeseed-oil]
  - id: simmer-beef
    text:
      da: Tilsæt vand, bouillonterninger, laurbær og tomatpuré. Bring det i kog, og lad det simre under låg i 45 minutter.
      en: Add the water, stock cubes, bay and tomato purée. Bring to the boil, cover and simmer for 45 minutes.
    activeMin: 8
    passiveMin: 45
    equipment: pot
    dependsOn: [brown-beef]
    ingredientIds: [water, vegetable-stock-cube, bay-leaf, tomato-paste]
  - id: cut-vegetables
    text:
      da: Skræl rødbeder og gulerødder, og skær dem i tynde stave. Snit kålen fint.
      en: Peel the beetroot and carrots and cut them into thin sticks. Finely shred the cabbage.
    activeMin: 11
    ingredientIds: [beetroot, white-cabbage, carrot]
  - id: simmer-vegetables
    text:
      da: Kom grøntsager og eddike i suppen, og lad den simre under låg i 35 minutter, til kød og rødbeder er møre.
      en: Add the vegetables and vinegar, cover and simmer for 35 minutes, until the beef and beetroot are tender.
    activeMin: 2
    passiveMin: 35
    equipment: pot
    dependsOn: [simmer-beef, cut-vegetables]
    ingredientIds: [vinegar]
  - id: finish-soup
    text:
      da: Fjern laurbærbladene, og smag til med salt og peber. Server med cremefraiche og rugbrød ved siden af.
      en: Remove the bay and season with the salt and pepper. Serve with the crème fraîche and rye bread on the side.
    activeMin: 2
    dependsOn: [simmer-vegetables]
    ingredientIds: [salt, black-pepper, creme-fraiche, rye-bread]
reheating:
  da: Varm suppen, til den koger og er rygende varm. Frys den uden cremefraiche, og gem rugbrødet for sig.
  en: Bring the soup to the boil and heat until piping hot. Freeze it without the crème fraîche and store the bread separately.
