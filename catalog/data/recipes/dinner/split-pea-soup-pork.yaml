name:
  da: Gule ærter med grisekød
  en: Split pea soup with pork
description:
  da: Tyk, gammeldags ærtesuppe med mørt kød, urter og masser af timian.
  en: A thick, old-fashioned pea soup with tender pork, vegetables and plenty of thyme.
dishFamily: split-pea-soup
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - {
      ingredientId: pork-roast,
      qty: 450,
      unit: g,
      note: { da: gerne nakkefilet, en: ideally neck fillet },
    }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - {
      ingredientId: yellow-split-peas,
      qty: 350,
      unit: g,
      note: { da: flækærter uden iblødsætning, en: no-soak },
    }
  - { ingredientId: carrot, qty: 500, unit: g }
  - { ingredientId: leek, qty: 2, unit: pcs }
  - { ingredientId: potato, qty: 300, unit: g }
  - { ingredientId: water, qty: 1800, unit: ml }
  - { ingredientId: dried-thyme, qty: 3, unit: tsp }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-pork
    text:
      da: Hak løgene, skær en eventuel svær af, og skær kødet i stykker på 4 cm.
      en: Chop the onions, trim off any rind and cut the pork into 4 cm pieces.
    activeMin: 5
    ingredientIds: [pork-roast, onion]
  - id: simmer-peas
    text:
      da: Skyl ærterne, og bring dem i kog med kødet og vandet. Skum af, tilsæt løg, timian og laurbær, og lad det simre under låg i 55 minutter.
      en: Rinse the peas and bring to the boil with the pork and water. Skim, add the onion, thyme and bay, cover and simmer for 55 minutes.
    activeMin: 12
    passiveMin: 55
    equipment: pot
    dependsOn: [cut-pork]
    ingredientIds: [yellow-split-peas, water, dried-thyme, bay-leaf]
  - id: dice-vegetables
    text:
      da: Skræl gulerødder og kartofler, og skær dem i små tern. Skær porrerne i ringe, og skyl dem.
      en: Peel and finely dice the carrots and potatoes. Slice and rinse the leeks.
    activeMin: 11
    ingredientIds: [carrot, leek, potato]
  - id: simmer-vegetables
    text:
      da: Rør grøntsager og salt i, helt ned til bunden. Kog ved svag varme i 25 minutter, til ærterne er kogt ud, og kødet er mørt.
      en: Stir in the vegetables and salt, right to the bottom. Cook gently for 25 minutes, until the peas have collapsed and the pork is tender.
    activeMin: 2
    passiveMin: 25
    equipment: pot
    dependsOn: [simmer-peas, dice-vegetables]
    ingredientIds: [salt]
  - id: finish-soup
    text:
      da: Fjern laurbærbladene, og træk kødet i mindre stykker. Rør suppen jævn, og smag til med eddike og peber.
      en: Remove the bay and pull the pork into smaller pieces. Stir the soup until creamy and season with the vinegar and pepper.
    activeMin: 3
    dependsOn: [simmer-vegetables]
    ingredientIds: [vinegar, black-pepper]
reheating:
  da: Varm suppen i en gryde, til den koger og er rygende varm. Spæd med vand, hvis den er blevet for tyk.
  en: Bring the soup back to the boil and heat until piping hot. Thin it with water if it has thickened.
