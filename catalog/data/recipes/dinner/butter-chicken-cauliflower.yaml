name:
  da: Butter chicken med blomkål
  en: Butter chicken with cauliflower
description:
  da: Cremet, krydret tomatsovs med ovnristet blomkål til at suge den op.
  en: A creamy, spiced tomato sauce with roasted cauliflower to soak it up.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: chicken-breast, qty: 600, unit: g }
  - { ingredientId: cauliflower, qty: 900, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: ginger, qty: 25, unit: g }
  - { ingredientId: butter, qty: 40, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: cream, qty: 200, unit: ml }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: garam-masala, qty: 3, unit: tsp }
  - { ingredientId: turmeric, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
steps:
  - id: roast-cauliflower
    text:
      da: Del blomkålen i buketter, vend dem med olie, gurkemeje og en tredjedel af saltet, og bag dem i 25 minutter.
      en: Break the cauliflower into florets, toss with the oil, turmeric and a third of the salt and roast for 25 minutes.
    activeMin: 5
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [cauliflower, rapeseed-oil, turmeric, salt]
    ingredientShares: { salt: 0.33 }
  - id: cut-ingredients
    text:
      da: Hak løgene fint, og riv hvidløg og ingefær. Skær til sidst kyllingen i store tern.
      en: Finely chop the onions and grate the garlic and ginger. Last, cut the chicken into large chunks.
    activeMin: 7
    ingredientIds: [onion, garlic, ginger, chicken-breast]
  - id: brown-chicken
    text:
      da: Brun kyllingen i smørret. Tilsæt løg, hvidløg, ingefær, garam masala og paprika, og steg i 3 minutter.
      en: Brown the chicken in the butter. Add the onion, garlic, ginger, garam masala and paprika and fry for 3 minutes.
    activeMin: 8
    equipment: pot
    dependsOn: [cut-ingredients]
    ingredientIds: [butter, garam-masala, paprika]
  - id: simmer-sauce
    text:
      da: Rør tomater, fløde og resten af saltet i, og lad retten simre uden låg i 15 minutter.
      en: Stir in the tomatoes, cream and remaining salt and simmer uncovered for 15 minutes.
    activeMin: 2
    passiveMin: 15
    equipment: pot
    dependsOn: [brown-chicken]
    ingredientIds: [canned-tomatoes, cream, salt]
    ingredientShares: { salt: 0.67 }
  - id: portion-meal
    text:
      da: Tjek, at kyllingen er gennemstegt, og fordel den med sovsen over den ristede blomkål.
      en: Check that the chicken has no pink left, then spoon it with its sauce over the roasted cauliflower.
    activeMin: 2
    dependsOn: [roast-cauliflower, simmer-sauce]
reheating:
  da: Varm retten i en gryde ved middel varme med en sjat vand, til den er rygende varm. Rør undervejs.
  en: Reheat in a pan over a medium heat with a splash of water, stirring, until piping hot.
