name:
  da: Linsebolognese
  en: Lentil bolognese
description:
  da: Fyldig tomatsovs med linser og revet gulerod, der hænger godt fast i spaghettien.
  en: A rich tomato sauce with lentils and grated carrot that clings to the spaghetti.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 1, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tsp }
  - { ingredientId: lentils, qty: 180, unit: g, note: { da: røde, en: red } }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: water, qty: 450, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: pasta, qty: 340, unit: g, note: { da: spaghetti, en: spaghetti } }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: prepare-vegetables
    text:
      da: Hak løgene fint. Skræl gulerødderne, og riv dem groft.
      en: Finely chop the onions. Peel and coarsely grate the carrots.
    activeMin: 7
    ingredientIds: [onion, carrot]
  - id: fry-vegetables
    text:
      da: Steg løg og gulerod i olien, til de er bløde og let gyldne. Rør oregano og røget paprika i.
      en: Fry the onion and carrot in the oil until soft and lightly golden. Stir in the oregano and smoked paprika.
    activeMin: 7
    equipment: pot
    dependsOn: [prepare-vegetables]
    ingredientIds: [olive-oil, dried-oregano, smoked-paprika]
  - id: simmer-sauce
    text:
      da: Skyl linserne, og tilsæt dem med tomater, vand og bouillon. Lad sovsen simre under låg ved svag varme, til linserne er møre.
      en: Rinse the lentils and add them with the tomatoes, water and stock cube. Cover and simmer gently until the lentils are tender.
    activeMin: 3
    passiveMin: 25
    equipment: pot
    dependsOn: [fry-vegetables]
    ingredientIds: [lentils, canned-tomatoes, water, vegetable-stock-cube]
  - id: boil-pasta
    text:
      da: Bring en stor gryde saltet vand i kog, og kog pastaen, til den stadig har lidt bid.
      en: Bring a large pan of salted water to the boil and cook the pasta until it still has a little bite.
    activeMin: 2
    passiveMin: 16
    equipment: pot
    ingredientIds: [pasta]
  - id: finish-sauce
    text:
      da: Hæld vandet fra pastaen. Smag sovsen til med balsamico, salt og peber, og fordel den over pastaen.
      en: Drain the pasta. Season the sauce with the balsamic vinegar, salt and pepper and spoon it over the pasta.
    activeMin: 3
    dependsOn: [simmer-sauce, boil-pasta]
    ingredientIds: [balsamic-vinegar, salt, black-pepper]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
