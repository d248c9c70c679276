name:
  da: Italiensk jægerkylling
  en: Hunter's chicken with beans
description:
  da: Kyllingelår braiseret med champignon, rosmarin og hvide bønner.
  en: Chicken legs braised with mushrooms, rosemary and white beans.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: chicken-thigh, qty: 1100, unit: g }
  - { ingredientId: mushroom, qty: 400, unit: g }
  - { ingredientId: celery, qty: 200, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: white-beans, qty: 800, unit: g }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: dried-rosemary, qty: 2, unit: tsp }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-vegetables
    text:
      da: Skær champignonerne i kvarte og bladsellerien i skiver. Hak løg og hvidløg.
      en: Quarter the mushrooms and slice the celery. Chop the onion and garlic.
    activeMin: 7
    ingredientIds: [mushroom, celery, onion, garlic]
  - id: brown-chicken
    text:
      da: Krydr lårene med salt og peber, og brun dem i olien i en bred gryde, til skindet er dybt gyldent. Tag dem op.
      en: Season the chicken with the salt and pepper and brown in the oil in a wide pan until the skin is deep golden. Lift it out.
    activeMin: 8
    equipment: pot
    ingredientIds: [chicken-thigh, olive-oil, salt, black-pepper]
  - id: fry-vegetables
    text:
      da: Steg champignonerne i kyllingefedtet, til væden er væk. Steg løg, hvidløg, selleri og rosmarin med i 2 minutter.
      en: Fry the mushrooms in the chicken fat until their liquid has gone. Add the onion, garlic, celery and rosemary for 2 minutes.
    activeMin: 6
    equipment: pot
    dependsOn: [cut-vegetables, brown-chicken]
    ingredientIds: [dried-rosemary]
  - id: braise-chicken
    text:
      da: Rør tomater og vand i, og læg lårene tilbage med skindet opad. Lad dem simre med låget på klem i 35 minutter.
      en: Stir in the tomatoes and water and return the chicken, skin side up. Simmer, half covered, for 35 minutes.
    activeMin: 2
    passiveMin: 35
    equipment: pot
    dependsOn: [fry-vegetables]
    ingredientIds: [canned-tomatoes, water]
  - id: add-beans
    text:
      da: Tjek, at kyllingen er 75 °C ved benet. Skyl bønnerne, rør dem i sovsen med balsamicoen, og varm igennem i 5 minutter.
      en: Check that the chicken is 75 °C at the bone. Rinse the beans, stir them into the sauce with the balsamic and heat for 5 minutes.
    activeMin: 2
    passiveMin: 5
    equipment: pot
    dependsOn: [braise-chicken]
    ingredientIds: [white-beans, balsamic-vinegar]
reheating:
  da: Varm retten under låg med en sjat vand i ca. 15 minutter, til kyllingen er rygende varm helt ind til benet.
  en: Reheat, covered, with a splash of water for about 15 minutes, until the chicken is piping hot right to the bone.
