name:
  da: Linsebolognese
  en: Lentil bolognese
description:
  da: Fyldig tomatsovs med linser og revet gulerod, der hænger godt fast i spaghettien.
  en: A rich tomato sauce with lentils and grated carrot that clings to the spaghetti.
dishFamily: bolognese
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
  - id: heat-water
    text:
      da: Sæt en stor gryde letsaltet vand over til pastaen, og bring det i kog under låg.
      en: Bring a large pan of lightly salted water to the boil for the pasta, with the lid on.
    activeMin: 1
    passiveMin: 8
    equipment: pot
  - id: boil-pasta
    text:
      da: Kom pastaen i det kogende vand, rør rundt, og kog den i ca. 9 minutter, så den stadig har lidt bid.
      en: Add the pasta to the boiling water, stir and cook for about 9 minutes, so that it still has a little bite.
    activeMin: 1
    passiveMin: 9
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [pasta]
  - id: drain-pasta
    text:
      da: Hæld vandet fra pastaen, og lad den dryppe af i et dørslag.
      en: Drain the pasta in a colander.
    activeMin: 1
    dependsOn: [boil-pasta]
  - id: finish-sauce
    text:
      da: Smag sovsen til med balsamico, salt og peber, og fordel den over pastaen.
      en: Season the sauce with the balsamic vinegar, salt and pepper and spoon it over the pasta.
    activeMin: 2
    dependsOn: [simmer-sauce, drain-pasta]
    ingredientIds: [balsamic-vinegar, salt, black-pepper]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
