name:
  da: Mild kyllingekarry
  en: Mild chicken curry
description:
  da: Kylling, gulerødder og ærter i en blød kokossovs, som også de mindste spiser.
  en: Chicken, carrots and peas in a gentle coconut sauce that small children like too.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chicken-breast, qty: 450, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: rice, qty: 280, unit: g }
  - { ingredientId: coconut-milk, qty: 400, unit: ml }
  - { ingredientId: peas, qty: 200, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: water, qty: 100, unit: ml }
  - { ingredientId: curry-powder, qty: 3, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
steps:
  - id: cut-ingredients
    text:
      da: Hak løgene, og skær de skrællede gulerødder i tynde skiver. Skær til sidst kyllingen i mundrette tern.
      en: Chop the onions and thinly slice the peeled carrots. Last, cut the chicken into bite-sized pieces.
    activeMin: 8
    ingredientIds: [onion, carrot, chicken-breast]
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: brown-chicken
    text:
      da: Brun kyllingen let i olien. Tilsæt løg, gulerødder og karry, og steg videre i 2 minutter.
      en: Lightly brown the chicken in the oil. Add the onion, carrot and curry powder and fry for 2 minutes more.
    activeMin: 6
    equipment: pot
    dependsOn: [cut-ingredients]
    ingredientIds: [rapeseed-oil, curry-powder]
  - id: simmer-curry
    text:
      da: Hæld kokosmælk og vand ved, tilsæt saltet, og lad karryen simre i 12 minutter.
      en: Pour in the coconut milk and water, add the salt and simmer for 12 minutes.
    activeMin: 2
    passiveMin: 12
    equipment: pot
    dependsOn: [brown-chicken]
    ingredientIds: [coconut-milk, water, salt]
  - id: add-peas
    text:
      da: Kog ærterne med i 3 minutter, og tjek, at kyllingen er gennemstegt. Smag til med eddiken, og anret karryen med risene. Køl det, der skal gemmes, hurtigt ned.
      en: Add the peas, simmer for 3 minutes and check that the chicken has no pink left. Sharpen with the vinegar and portion out with the rice. Cool leftovers quickly.
    activeMin: 4
    equipment: pot
    dependsOn: [cook-rice, simmer-curry]
    ingredientIds: [peas, vinegar]
reheating:
  da: Køl risene hurtigt ned, og genopvarm kun én gang. Varm det hele med en sjat vand under låg eller i mikroovnen, til det er rygende varmt.
  en: Cool the rice quickly and reheat it only once. Heat everything with a splash of water, covered, on the hob or in the microwave until piping hot.
