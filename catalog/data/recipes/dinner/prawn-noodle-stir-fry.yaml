name:
  da: Woknudler med rejer
  en: Prawn noodle stir-fry
description:
  da: Nudler, rejer og sprødt grønt i en blank sovs med appelsin og ingefær.
  en: Noodles, prawns and crisp vegetables in a glossy orange and ginger sauce.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: noodles, qty: 380, unit: g }
  - { ingredientId: orange, qty: 2, unit: pcs }
  - { ingredientId: ginger, qty: 20, unit: g }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: cornflour, qty: 2, unit: tsp }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
  - { ingredientId: wok-vegetables, qty: 600, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: chili-flakes, qty: 0.25, unit: tsp }
  - { ingredientId: prawns, qty: 350, unit: g }
steps:
  - id: heat-water
    text:
      da: Sæt en stor gryde vand over til nudlerne, og bring det i kog under låg.
      en: Bring a large pan of water to the boil for the noodles, with the lid on.
    activeMin: 1
    passiveMin: 8
    equipment: pot
  - id: boil-noodles
    text:
      da: Kom nudlerne i det kogende vand, og kog dem i ca. 3 minutter, så de stadig har bid.
      en: Add the noodles to the boiling water and cook for about 3 minutes, so that they still have some bite.
    activeMin: 1
    passiveMin: 3
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [noodles]
  - id: mix-sauce
    text:
      da: Pres appelsinerne, og rør saften med revet ingefær, soja, majsstivelse og sesamolie.
      en: Squeeze the oranges and mix the juice with the grated ginger, soy sauce, cornflour and sesame oil.
    activeMin: 5
    ingredientIds: [orange, ginger, soy-sauce, cornflour, sesame-oil]
  - id: drain-noodles
    text:
      da: Skyl nudlerne i koldt vand, og lad dem dryppe af.
      en: Rinse the noodles in cold water and leave to drain.
    activeMin: 2
    dependsOn: [boil-noodles]
  - id: fry-vegetables
    text:
      da: Lynsteg grøntsager og chiliflager i olien ved høj varme, til grøntsagerne er gennemvarme, men stadig sprøde.
      en: Stir-fry the vegetables and chilli flakes in the oil over a high heat until hot through but still crisp.
    activeMin: 6
    equipment: pan
    ingredientIds: [wok-vegetables, rapeseed-oil, chili-flakes]
  - id: toss-noodles
    text:
      da: Vend nudler, sovs og drænede rejer i. Steg, til sovsen er blank og rejerne er varme, lyserøde og faste.
      en: Toss in the noodles, sauce and drained prawns. Fry until the sauce is glossy and the prawns are hot, pink and firm.
    activeMin: 5
    equipment: pan
    dependsOn: [mix-sauce, drain-noodles, fry-vegetables]
    ingredientIds: [prawns]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm. Gør det hurtigt, så rejerne ikke bliver seje.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot. Do it quickly so that the prawns stay tender.
