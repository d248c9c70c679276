name:
  da: Kyllingelår i gule ris
  en: Chicken legs in yellow rice
description:
  da: Alt i én gryde, hvor risene koger i saften fra kyllingen.
  en: A one-pot supper in which the rice cooks in the juices from the chicken.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chicken-thigh, qty: 700, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: rice, qty: 400, unit: g }
  - { ingredientId: peas, qty: 250, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: water, qty: 850, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: turmeric, qty: 1.5, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
steps:
  - id: dice-vegetables
    text:
      da: Hak løgene, og skær de skrællede gulerødder i små tern.
      en: Chop the onions and finely dice the peeled carrots.
    activeMin: 6
    ingredientIds: [onion, carrot]
  - id: brown-chicken
    text:
      da: Del hele lår i leddet, og gnid dem med paprika og salt. Brun dem på begge sider i olien i en bred gryde.
      en: Split whole legs at the joint and rub with the paprika and salt. Brown on both sides in the oil in a wide pan.
    activeMin: 9
    equipment: pot
    ingredientIds: [chicken-thigh, rapeseed-oil, paprika, salt]
  - id: simmer-chicken
    text:
      da: Steg løg, gulerødder og gurkemeje med i 2 minutter. Tilsæt vand og bouillonterning, og lad det simre under låg i 15 minutter.
      en: Add the onion, carrot and turmeric and fry for 2 minutes. Add the water and stock cube, cover and simmer for 15 minutes.
    activeMin: 4
    passiveMin: 15
    equipment: pot
    dependsOn: [dice-vegetables, brown-chicken]
    ingredientIds: [turmeric, water, vegetable-stock-cube]
  - id: cook-rice
    text:
      da: Skyl risene, og fordel dem mellem lårene, så de er dækket af væden. Kog under låg ved svag varme i 20 minutter.
      en: Rinse the rice and tuck it between the chicken pieces, under the liquid. Cover and cook on a low heat for 20 minutes.
    activeMin: 2
    passiveMin: 20
    equipment: pot
    dependsOn: [simmer-chicken]
    ingredientIds: [rice]
  - id: steam-peas
    text:
      da: Tjek, at kyllingen er 75 °C ved benet. Vend ærterne i risene, og lad dem dampe under låg ved svageste varme i 5 minutter. Køl det, der skal gemmes, hurtigt ned.
      en: Check that the chicken is 75 °C at the bone. Fork the peas through the rice, cover and steam on the lowest heat for 5 minutes. Cool leftovers quickly.
    activeMin: 2
    passiveMin: 5
    equipment: pot
    dependsOn: [cook-rice]
    ingredientIds: [peas]
reheating:
  da: Køl retten hurtigt ned, og genopvarm kun én gang. Varm den under låg med en sjat vand, til ris og kylling er rygende varme helt ind til benet.
  en: Cool quickly and reheat only once, covered, with a splash of water, until the rice is piping hot and the chicken is hot right to the bone.
