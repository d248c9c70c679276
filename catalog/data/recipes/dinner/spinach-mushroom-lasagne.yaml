name:
  da: Grøntsagslasagne med svampe
  en: Spinach and mushroom lasagne
description:
  da: Lag på lag af svamperagout, spinat og hytteost, uden bechamel at piske.
  en: Layer upon layer of mushroom ragù, spinach and cottage cheese, with no white sauce to whisk.
dishFamily: lasagne
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: mushroom, qty: 400, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: dried-oregano, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: spinach, qty: 400, unit: g }
  - { ingredientId: cottage-cheese, qty: 450, unit: g }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: lasagne-sheets, qty: 250, unit: g }
  - { ingredientId: grated-cheese, qty: 150, unit: g }
steps:
  - id: brown-mushrooms
    text:
      da: Hak champignoner, løg og hvidløg, og steg dem i olien ved god varme, til svampene er brune.
      en: Chop the mushrooms, onion and garlic and fry in the oil over a fairly high heat until the mushrooms are brown.
    activeMin: 12
    equipment: pot
    ingredientIds: [mushroom, onion, garlic, olive-oil]
  - id: simmer-sauce
    text:
      da: Tilsæt tomater, vand, oregano, salt og peber, og lad sovsen simre under låg i 10 minutter.
      en: Add the tomatoes, water, oregano, salt and pepper, cover and simmer for 10 minutes.
    activeMin: 1
    passiveMin: 10
    equipment: pot
    dependsOn: [brown-mushrooms]
    ingredientIds: [canned-tomatoes, water, dried-oregano, salt, black-pepper]
  - id: mix-filling
    text:
      da: Varm spinaten på en pande, til den falder sammen. Pres væden fra, og rør den med hytteost og muskat.
      en: Heat the spinach in a frying pan until wilted. Squeeze out the liquid and mix with the cottage cheese and nutmeg.
    activeMin: 7
    equipment: pan
    ingredientIds: [spinach, cottage-cheese, nutmeg]
  - id: bake-lasagne
    text:
      da: Læg sovs, plader og spinatfyld i lag i et fad. Slut med sovs og revet ost, og bag i ca. 35 minutter, til pladerne er møre.
      en: Layer the sauce, sheets and spinach filling in a dish. Finish with sauce and the grated cheese and bake for about 35 minutes, until the pasta is tender.
    activeMin: 6
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [simmer-sauce, mix-filling]
    ingredientIds: [lasagne-sheets, grated-cheese]
  - id: rest-lasagne
    text:
      da: Lad lasagnen hvile i 10 minutter, så den er nem at skære ud.
      en: Rest the lasagne for 10 minutes so that it slices neatly.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-lasagne]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
