name:
  da: Jordnøddegryde med kalkun
  en: Turkey and peanut stew
description:
  da: Vestafrikansk inspireret gryde med søde kartofler og spinat i fyldig jordnøddesovs.
  en: A West African-style stew of sweet potato and spinach in a rich peanut sauce.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: turkey-breast, qty: 450, unit: g }
  - { ingredientId: sweet-potato, qty: 1100, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: ginger, qty: 25, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: peanut-butter, qty: 120, unit: g }
  - { ingredientId: spinach, qty: 250, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: water, qty: 500, unit: ml }
  - { ingredientId: cumin, qty: 1, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.5, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
steps:
  - id: cut-ingredients
    text:
      da: Skræl de søde kartofler, og skær dem i tern på 3 cm. Hak løg og ingefær. Skær til sidst kalkunen i store tern.
      en: Peel the sweet potatoes and cut into 3 cm chunks. Chop the onions and ginger. Last, cut the turkey into large pieces.
    activeMin: 10
    ingredientIds: [sweet-potato, onion, ginger, turkey-breast]
  - id: brown-turkey
    text:
      da: Brun kalkunen i olien. Tilsæt løg, ingefær, spidskommen og chiliflager, og steg i 2 minutter.
      en: Brown the turkey in the oil. Add the onion, ginger, cumin and chilli flakes and fry for 2 minutes.
    activeMin: 7
    equipment: pot
    dependsOn: [cut-ingredients]
    ingredientIds: [rapeseed-oil, cumin, chili-flakes]
  - id: simmer-stew
    text:
      da: Tilsæt søde kartofler, tomater, vand og salt, og lad gryden simre under låg i 20 minutter.
      en: Add the sweet potato, tomatoes, water and salt, cover and simmer for 20 minutes.
    activeMin: 3
    passiveMin: 20
    equipment: pot
    dependsOn: [brown-turkey]
    ingredientIds: [canned-tomatoes, water, salt]
  - id: add-peanut-butter
    text:
      da: Rør peanutbutter og spinat i, og kog under omrøring i 4 minutter. Tjek, at kalkunen er gennemstegt, og smag til med eddiken.
      en: Add the peanut butter and spinach and simmer for 4 minutes, stirring. Check that the turkey has no pink left and sharpen with the vinegar.
    activeMin: 5
    equipment: pot
    dependsOn: [simmer-stew]
    ingredientIds: [peanut-butter, spinach, vinegar]
reheating:
  da: Varm retten i en gryde ved middel varme med en sjat vand, til den er rygende varm. Rør undervejs.
  en: Reheat in a pan over a medium heat with a splash of water, stirring, until piping hot.
