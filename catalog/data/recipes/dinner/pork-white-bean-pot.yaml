name:
  da: Cowboygryde med hvide bønner
  en: Cowboy pork and beans
description:
  da: Bønner, gris og kartofler i røget tomatsovs, som smager af lejrbål.
  en: Beans, pork and potatoes in a smoky tomato sauce that tastes of the campfire.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-pork, qty: 300, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: potato, qty: 700, unit: g }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: white-beans, qty: 1200, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 350, unit: ml }
  - { ingredientId: smoked-paprika, qty: 3, unit: tsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: dice-vegetables
    text:
      da: Hak løgene. Skræl gulerødder og kartofler, og skær dem i tern på 1,5 cm.
      en: Chop the onions. Peel the carrots and potatoes and cut them into 1.5 cm dice.
    activeMin: 9
    ingredientIds: [onion, carrot, potato]
  - id: brown-pork
    text:
      da: Brun kødet i olien, til intet er rosa. Tilsæt løg og røget paprika, og steg i 2 minutter.
      en: Brown the pork in the oil until no pink is left. Add the onion and smoked paprika and fry for 2 minutes.
    activeMin: 8
    equipment: pot
    dependsOn: [dice-vegetables]
    ingredientIds: [minced-pork, rapeseed-oil, smoked-paprika]
  - id: simmer-vegetables
    text:
      da: Rør gulerødder, kartofler, vand, timian og salt i. Lad det simre under låg i ca. 18 minutter, til kartoflerne er møre.
      en: Stir in the carrots, potatoes, water, thyme and salt. Cover and simmer for about 18 minutes, until the potatoes are tender.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    dependsOn: [brown-pork]
    ingredientIds: [water, dried-thyme, salt]
  - id: add-beans
    text:
      da: Skyl bønnerne, og vend dem i med tomater, eddike og peber. Lad retten småkoge uden låg i 15 minutter, til sovsen er tyk.
      en: Rinse the beans and fold them in with the tomatoes, vinegar and pepper. Simmer uncovered for 15 minutes, until the sauce is thick.
    activeMin: 3
    passiveMin: 15
    equipment: pot
    dependsOn: [simmer-vegetables]
    ingredientIds: [white-beans, vinegar, black-pepper, canned-tomatoes]
reheating:
  da: Varm retten i en gryde ved middel varme med en sjat vand, til den er rygende varm. Rør undervejs.
  en: Reheat in a pan over a medium heat with a splash of water, stirring, until piping hot.
