name:
  da: Bulgurboks med kylling
  en: Chicken and bulgur box
description:
  da: Krydret ovnkylling og bagte grøntsager på tomatrød bulgur.
  en: Spiced roast chicken and vegetables on tomato-red bulgur.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: courgette, qty: 300, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: chicken-breast, qty: 450, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: ground-coriander, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: bulgur, qty: 300, unit: g }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: water, qty: 650, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: lemon, qty: 1, unit: pcs }
steps:
  - id: cut-ingredients
    text:
      da: Skyl squash og peberfrugter, fjern kernerne fra peberfrugterne, og skær det hele i tern. Skær til sidst kyllingen i tern på 3 cm.
      en: Rinse the courgette and peppers, deseed the peppers and dice both. Last of all, cut the chicken into 3 cm cubes.
    activeMin: 8
    ingredientIds: [courgette, bell-pepper, chicken-breast]
  - id: roast-chicken
    text:
      da: Vend kylling og grønt med olie, paprika, koriander, salt og peber på en plade. Bag i ca. 22 minutter, til kyllingen er 75 °C i midten.
      en: Toss the chicken and vegetables on a tray with the oil, paprika, coriander, salt and pepper. Roast for about 22 minutes, until the chicken is 75 °C in the centre.
    activeMin: 2
    passiveMin: 22
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [cut-ingredients]
    ingredientIds: [olive-oil, paprika, ground-coriander, salt, black-pepper]
  - id: cook-bulgur
    text:
      da: Bring vand, tomatpuré og bouillon i kog. Rør bulguren i, og lad den simre under låg ved svag varme i 12 minutter, til væden er suget op.
      en: Bring the water, tomato purée and stock cube to the boil. Stir in the bulgur, cover and simmer gently for 12 minutes, until the liquid is absorbed.
    activeMin: 5
    passiveMin: 12
    equipment: pot
    ingredientIds: [bulgur, tomato-paste, water, vegetable-stock-cube]
  - id: fill-boxes
    text:
      da: Vend bulguren med citronsaft og skyen fra pladen. Fordel den i bokse med kylling og grønt, og køl hurtigt ned.
      en: Toss the bulgur with the lemon juice and the juices from the tray. Box up with the chicken and vegetables and chill promptly.
    activeMin: 3
    dependsOn: [roast-chicken, cook-bulgur]
    ingredientIds: [lemon]
reheating:
  da: Tø op i køleskabet. Spis retten kold, eller varm den med en sjat vand, til den er rygende varm.
  en: Thaw in the fridge. Eat cold, or reheat with a splash of water until piping hot.
