name:
  da: Souvlaki med bulgur og tzatziki
  en: Souvlaki with bulgur and tzatziki
description:
  da: Citronmarineret gris med oregano, tomatbulgur og kølig tzatziki.
  en: Lemon and oregano pork with tomato bulgur and cool tzatziki.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: diced-pork, qty: 400, unit: g }
  - { ingredientId: lemon, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: bulgur, qty: 400, unit: g }
  - { ingredientId: cucumber, qty: 1, unit: pcs }
  - { ingredientId: plain-yoghurt, qty: 250, unit: g, note: { da: græsk, en: Greek } }
  - { ingredientId: tomato, qty: 4, unit: pcs }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: water, qty: 800, unit: ml }
  - { ingredientId: dried-oregano, qty: 3, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: marinate-pork
    text:
      da: Riv hvidløget fint. Vend kødet med to tredjedele af det, citronsaft, oregano, olie og halvdelen af saltet. Lad det trække på køl i 15 minutter.
      en: Finely grate the garlic. Toss the pork with two thirds of it, the lemon juice, oregano, oil and half of the salt. Chill for 15 minutes.
    activeMin: 4
    passiveMin: 15
    ingredientIds: [diced-pork, lemon, garlic, dried-oregano, olive-oil, salt]
    ingredientShares: { garlic: 0.67, salt: 0.5 }
  - id: cook-bulgur
    text:
      da: Kog vandet op med en tredjedel af saltet. Rør bulguren i, og lad den simre under låg i 12 minutter, til vandet er suget op.
      en: Boil the water with a third of the salt. Stir in the bulgur, cover and simmer for 12 minutes, until the water is absorbed.
    activeMin: 4
    passiveMin: 12
    equipment: pot
    ingredientIds: [bulgur, water, salt]
    ingredientShares: { salt: 0.33 }
  - id: make-tzatziki
    text:
      da: Riv agurken groft, og pres væden fra. Rør den i yoghurten med resten af det revne hvidløg og resten af saltet.
      en: Coarsely grate the cucumber and squeeze it dry. Stir it into the yoghurt with the remaining grated garlic and the remaining salt.
    activeMin: 6
    dependsOn: [marinate-pork]
    ingredientIds: [cucumber, plain-yoghurt, garlic, salt]
    ingredientShares: { garlic: 0.33, salt: 0.17 }
  - id: fry-pork
    text:
      da: Løft kødet op af marinaden, og steg det ad to omgange på en meget varm pande, til det er brunt og gennemstegt.
      en: Lift the pork from the marinade and fry it in two batches in a very hot pan, until browned and cooked through.
    activeMin: 9
    equipment: pan
    dependsOn: [marinate-pork]
  - id: finish-bulgur
    text:
      da: Skær tomaterne i tern, og vend dem i bulguren med peber. Anret med kødet, og server tzatzikien til.
      en: Dice the tomatoes and fold them into the bulgur with the pepper. Portion out with the pork and serve with the tzatziki.
    activeMin: 4
    dependsOn: [cook-bulgur, make-tzatziki, fry-pork]
    ingredientIds: [tomato, black-pepper]
reheating:
  da: Varm kød og bulgur på en pande med en sjat vand, til det er rygende varmt. Gem tzatzikien for sig, og spis den kold.
  en: Reheat the pork and bulgur in a frying pan with a splash of water until piping hot. Keep the tzatziki separate and eat it cold.
