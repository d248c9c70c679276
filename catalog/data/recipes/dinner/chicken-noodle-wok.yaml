name:
  da: Wok med kylling og nudler
  en: Chicken noodle stir-fry
description:
  da: Sprød spidskål, gulerod og kylling vendt med nudler, ingefær og soja.
  en: Crisp pointed cabbage, carrot and chicken tossed with noodles, ginger and soy.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chicken-breast, qty: 350, unit: g }
  - { ingredientId: pointed-cabbage, qty: 600, unit: g }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: ginger, qty: 25, unit: g }
  - { ingredientId: noodles, qty: 400, unit: g }
  - { ingredientId: soy-sauce, qty: 5, unit: tbsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: sesame-oil, qty: 2, unit: tsp }
steps:
  - id: slice-ingredients
    text:
      da: Snit kålen, skær de skrællede gulerødder i tynde stave, og riv ingefæren. Skær til sidst kyllingen i strimler.
      en: Shred the cabbage, cut the peeled carrots into matchsticks and grate the ginger. Last, slice the chicken into strips.
    activeMin: 10
    ingredientIds: [pointed-cabbage, carrot, ginger, chicken-breast]
  - id: boil-noodles
    text:
      da: Bring vand i kog, og kog nudlerne i ca. 4 minutter. Skyl dem i koldt vand, og vend dem med sesamolien.
      en: Bring a pan of water to the boil and cook the noodles for about 4 minutes. Rinse in cold water and toss with the sesame oil.
    activeMin: 12
    equipment: pot
    ingredientIds: [noodles, sesame-oil]
  - id: fry-chicken
    text:
      da: Steg kyllingen i halvdelen af rapsolien ved høj varme, til den er gylden og gennemstegt. Tag den op.
      en: Fry the chicken in half of the rapeseed oil over a high heat until golden, with no pink inside. Lift it out.
    activeMin: 6
    equipment: pan
    dependsOn: [slice-ingredients]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: fry-vegetables
    text:
      da: Lynsteg gulerod, kål og ingefær i resten af rapsolien i 4 minutter, så de stadig har bid.
      en: Stir-fry the carrot, cabbage and ginger in the remaining rapeseed oil for 4 minutes, keeping some crunch.
    activeMin: 4
    equipment: pan
    dependsOn: [fry-chicken]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: toss-noodles
    text:
      da: Vend nudler og kylling i grøntsagerne med soja og eddike, og varm det hele igennem.
      en: Toss the noodles and chicken through the vegetables with the soy sauce and vinegar until hot.
    activeMin: 3
    equipment: pan
    dependsOn: [boil-noodles, fry-vegetables]
    ingredientIds: [soy-sauce, vinegar]
reheating:
  da: Varm retten på en pande med et par skefulde vand, til den er rygende varm.
  en: Reheat in a frying pan with a few spoonfuls of water until piping hot.
