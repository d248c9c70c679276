name:
  da: Fiskekarry med kokos
  en: Coconut fish curry
description:
  da: Mild, gylden karry med hvid fisk, grønne bønner og ris til at suge sovsen op.
  en: A mild golden curry of white fish and green beans, with rice to soak up the sauce.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: rice, qty: 350, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: ginger, qty: 25, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: curry-powder, qty: 1, unit: tbsp }
  - { ingredientId: turmeric, qty: 0.5, unit: tsp }
  - { ingredientId: coconut-milk, qty: 200, unit: ml }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: green-beans, qty: 350, unit: g }
  - { ingredientId: white-fish, qty: 450, unit: g }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: lime, qty: 1, unit: pcs }
steps:
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: fry-spices
    text:
      da: Hak løget, og riv ingefæren. Steg dem bløde i olien på en dyb pande, og rør karry og gurkemeje i.
      en: Chop the onion and grate the ginger. Soften in the oil in a deep frying pan and stir in the curry powder and turmeric.
    activeMin: 8
    equipment: pan
    ingredientIds: [onion, ginger, rapeseed-oil, curry-powder, turmeric]
  - id: simmer-sauce
    text:
      da: Nip bønnerne, hvis de er friske, og halvér dem. Tilsæt dem med kokosmælk og tomater, og lad det simre under låg i ca. 12 minutter, til de er møre.
      en: Trim the beans if they are fresh and halve them. Add with the coconut milk and tomatoes, cover and simmer for about 12 minutes, until tender.
    activeMin: 3
    passiveMin: 12
    equipment: pan
    dependsOn: [fry-spices]
    ingredientIds: [coconut-milk, canned-tomatoes, green-beans]
  - id: poach-fish
    text:
      da: Skær fisken i store tern, og krydr med salt og peber. Lad den simre i sovsen under låg i ca. 6 minutter, til den er hvid og deler sig i flager.
      en: Cut the fish into large cubes and season with salt and pepper. Simmer in the sauce, covered, for about 6 minutes, until opaque and flaking.
    activeMin: 3
    passiveMin: 6
    equipment: pan
    dependsOn: [simmer-sauce]
    ingredientIds: [white-fish, salt, black-pepper]
  - id: finish-curry
    text:
      da: Smag karryen til med limesaft, og anret den med risene. Køl det, der skal gemmes, hurtigt ned.
      en: Sharpen the curry with lime juice and portion it out with the rice. Cool leftovers quickly.
    activeMin: 2
    dependsOn: [cook-rice, poach-fish]
    ingredientIds: [lime]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm. Køl ris hurtigt ned, og varm dem kun op én gang.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot. Cool rice quickly and reheat it only once.
