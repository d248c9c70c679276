name:
  da: Keema med kartofler og ærter
  en: Keema with potatoes and peas
description:
  da: Indisk hverdagsgryde med hakket oksekød, varme krydderier og rigeligt med ærter.
  en: An everyday Indian mince curry with warm spices and plenty of peas.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: minced-beef, qty: 400, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: potato, qty: 1100, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: peas, qty: 500, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 350, unit: ml }
  - { ingredientId: garam-masala, qty: 3, unit: tsp }
  - { ingredientId: turmeric, qty: 1, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.5, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
steps:
  - id: chop-vegetables
    text:
      da: Hak løg og hvidløg. Skrub kartoflerne, og skær dem i tern på 2 cm.
      en: Chop the onions and garlic. Scrub the potatoes and cut them into 2 cm dice.
    activeMin: 9
    ingredientIds: [onion, garlic, potato]
  - id: brown-beef
    text:
      da: Brun kødet i olien, til intet er rødt. Tilsæt løg, hvidløg, garam masala, gurkemeje og chiliflager, og steg i 3 minutter.
      en: Brown the beef in the oil until no pink is left. Add the onion, garlic, garam masala, turmeric and chilli flakes and fry for 3 minutes.
    activeMin: 8
    equipment: pot
    dependsOn: [chop-vegetables]
    ingredientIds: [minced-beef, rapeseed-oil, garam-masala, turmeric, chili-flakes]
  - id: simmer-keema
    text:
      da: Rør kartofler, tomater, vand og salt i. Lad retten simre under låg i ca. 28 minutter, til kartoflerne er møre.
      en: Stir in the potatoes, tomatoes, water and salt. Cover and simmer for about 28 minutes, until the potatoes are tender.
    activeMin: 2
    passiveMin: 28
    equipment: pot
    dependsOn: [brown-beef]
    ingredientIds: [canned-tomatoes, water, salt]
  - id: add-peas
    text:
      da: Tilsæt ærterne, og kog uden låg i 4 minutter, til sovsen hænger ved. Smag til med eddiken.
      en: Add the peas and cook uncovered for 4 minutes, until the sauce clings. Sharpen with the vinegar.
    activeMin: 4
    equipment: pot
    dependsOn: [simmer-keema]
    ingredientIds: [peas, vinegar]
reheating:
  da: Varm retten i en gryde ved middel varme med en sjat vand, til den er rygende varm. Rør undervejs.
  en: Reheat in a pan over a medium heat with a splash of water, stirring, until piping hot.
