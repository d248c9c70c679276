name:
  da: Kyllingeboller med couscous
  en: Chicken meatballs and couscous
description:
  da: Lette kødboller med revet squash, simret i tomatsovs med et strejf af kanel.
  en: Light meatballs with grated courgette, simmered in tomato sauce with a hint of cinnamon.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-chicken, qty: 400, unit: g }
  - { ingredientId: courgette, qty: 2, unit: pcs }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: couscous, qty: 380, unit: g }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 475, unit: ml }
  - { ingredientId: cumin, qty: 1, unit: tsp }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
steps:
  - id: grate-vegetables
    text:
      da: Hak løg og hvidløg. Riv en fjerdedel af squashen, og pres væden fra. Skær resten i små tern.
      en: Chop the onion and garlic. Grate a quarter of the courgette and squeeze it dry. Finely dice the rest.
    activeMin: 6
    ingredientIds: [courgette, onion, garlic]
  - id: simmer-sauce
    text:
      da: Svits løg, hvidløg og squashtern i olien. Tilsæt tomater, kanel og en tredjedel af saltet, og lad sovsen simre i 10 minutter.
      en: Soften the onion, garlic and diced courgette in the oil. Add the tomatoes, cinnamon and a third of the salt and simmer for 10 minutes.
    activeMin: 5
    passiveMin: 10
    equipment: pot
    dependsOn: [grate-vegetables]
    ingredientIds: [olive-oil, canned-tomatoes, cinnamon, salt]
    ingredientShares: { salt: 0.33 }
  - id: shape-meatballs
    text:
      da: Rør kyllingen med revet squash, æg, mel, spidskommen og halvdelen af saltet. Form boller på størrelse med valnødder med våde hænder.
      en: Mix the chicken with the grated courgette, egg, flour, cumin and half of the salt. With wet hands, shape into walnut-sized balls.
    activeMin: 7
    dependsOn: [grate-vegetables]
    ingredientIds: [minced-chicken, egg, wheat-flour, cumin, salt]
    ingredientShares: { salt: 0.5 }
  - id: poach-meatballs
    text:
      da: Læg bollerne i sovsen, og lad dem simre under låg i 15 minutter uden at røre, til de er 75 °C i midten.
      en: Lower the meatballs into the sauce, cover and simmer without stirring for 15 minutes, until 75 °C in the centre.
    activeMin: 2
    passiveMin: 15
    equipment: pot
    dependsOn: [simmer-sauce, shape-meatballs]
  - id: soak-couscous
    text:
      da: Kog vandet op med resten af saltet, hæld det over couscousen, og lad den trække tildækket i 5 minutter.
      en: Boil the water with the remaining salt, pour it over the couscous, cover and leave for 5 minutes.
    activeMin: 3
    passiveMin: 5
    ingredientIds: [couscous, water, salt]
    ingredientShares: { salt: 0.17 }
  - id: portion-meal
    text:
      da: Løsn couscousen med en gaffel, og anret den med kødboller og sovs.
      en: Fluff the couscous with a fork and portion it out with the meatballs and sauce.
    activeMin: 2
    dependsOn: [poach-meatballs, soak-couscous]
reheating:
  da: Varm kødbollerne i sovsen og couscousen med et stænk vand i mikroovnen, til begge dele er rygende varme.
  en: Warm the meatballs in their sauce and microwave the couscous with a sprinkle of water, until both are piping hot.
