name:
  da: Stegte nudler med spidskål
  en: Fried noodles with cabbage
description:
  da: Hurtige nudler med svedet spidskål, hvidløg og knasende peanuts.
  en: Quick noodles with charred pointed cabbage, garlic and crunchy peanuts.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pointed-cabbage, qty: 600, unit: g }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: noodles, qty: 375, unit: g }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: chili-flakes, qty: 0.25, unit: tsp }
  - { ingredientId: soy-sauce, qty: 5, unit: tbsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: peanuts, qty: 60, unit: g }
steps:
  - id: slice-vegetables
    text:
      da: Snit spidskålen, skær de skrællede gulerødder i tynde stave, og hak hvidløget.
      en: Shred the cabbage, cut the peeled carrots into matchsticks and chop the garlic.
    activeMin: 9
    ingredientIds: [pointed-cabbage, carrot, garlic]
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
  - id: drain-noodles
    text:
      da: Skyl nudlerne i koldt vand, lad dem dryppe af, og vend dem med sesamolien.
      en: Rinse the noodles in cold water, drain and toss with the sesame oil.
    activeMin: 2
    dependsOn: [boil-noodles]
    ingredientIds: [sesame-oil]
  - id: char-cabbage
    text:
      da: Steg kål og gulerod i olien ved høj varme, til kålen får brune kanter. Steg hvidløg og chiliflager med det sidste minut.
      en: Fry the cabbage and carrot in the oil over a high heat until browned at the edges. Add the garlic and chilli flakes for the last minute.
    activeMin: 7
    equipment: pan
    dependsOn: [slice-vegetables]
    ingredientIds: [rapeseed-oil, chili-flakes]
  - id: toss-noodles
    text:
      da: Vend nudler, soja og eddike i, og steg, til alt er varmt. Drys med hakkede peanuts.
      en: Toss in the noodles, soy sauce and vinegar and fry until hot. Chop the peanuts and scatter them over.
    activeMin: 4
    equipment: pan
    dependsOn: [drain-noodles, char-cabbage]
    ingredientIds: [soy-sauce, vinegar, peanuts]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot.
