name:
  da: Paella med fisk og rejer
  en: Fish and prawn paella
description:
  da: Solgule ris med fisk, rejer, peberfrugt og ærter, lavet på én pande.
  en: Sunny yellow rice with fish, prawns, peppers and peas, made in one pan.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: rice, qty: 360, unit: g }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: turmeric, qty: 1, unit: tsp }
  - { ingredientId: water, qty: 900, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: white-fish, qty: 300, unit: g }
  - { ingredientId: peas, qty: 300, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: prawns, qty: 200, unit: g }
  - { ingredientId: lemon, qty: 1, unit: pcs }
steps:
  - id: fry-vegetables
    text:
      da: Hak løg og hvidløg, og skær peberfrugterne i strimler. Steg det hele blødt i olien på en stor, dyb pande.
      en: Chop the onion and garlic and slice the peppers. Soften in the oil in a large, deep frying pan.
    activeMin: 10
    equipment: pan
    ingredientIds: [onion, bell-pepper, garlic, olive-oil]
  - id: simmer-rice
    text:
      da: Rør ris, røget paprika og gurkemeje i. Tilsæt vand og bouillon, og lad det simre under låg i 13 minutter uden at røre.
      en: Stir in the rice, smoked paprika and turmeric. Add the water and stock cubes, cover and simmer for 13 minutes without stirring.
    activeMin: 3
    passiveMin: 13
    equipment: pan
    dependsOn: [fry-vegetables]
    ingredientIds: [rice, smoked-paprika, turmeric, water, vegetable-stock-cube]
  - id: add-fish
    text:
      da: Skær fisken i tern, og krydr med salt og peber. Læg fisk og ærter på risene, og damp videre under låg i 7 minutter.
      en: Cube the fish and season with salt and pepper. Lay the fish and peas on the rice, cover and steam for 7 minutes more.
    activeMin: 3
    passiveMin: 7
    equipment: pan
    dependsOn: [simmer-rice]
    ingredientIds: [white-fish, peas, salt, black-pepper]
  - id: add-prawns
    text:
      da: Læg de drænede rejer på, og varm under låg, til de er lyserøde og faste, fisken er hvid og risene er møre.
      en: Add the drained prawns, cover and heat until they are pink and firm, the fish is opaque and the rice is tender.
    activeMin: 1
    passiveMin: 4
    equipment: pan
    dependsOn: [add-fish]
    ingredientIds: [prawns]
  - id: finish-paella
    text:
      da: Pres citronen over, og fordel paellaen i portioner. Køl det, der skal gemmes, hurtigt ned.
      en: Squeeze over the lemon and divide the paella into portions. Cool leftovers quickly.
    activeMin: 2
    dependsOn: [add-prawns]
    ingredientIds: [lemon]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm. Køl ris hurtigt ned, og varm dem kun op én gang.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot. Cool rice quickly and reheat it only once.
