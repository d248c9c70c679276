name:
  da: Quinoaboks med laks og ærter
  en: Salmon, pea and quinoa box
description:
  da: Flager af bagt laks med citronquinoa, ærter og dild.
  en: Flakes of baked salmon with lemony quinoa, peas and dill.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
ingredients:
  - { ingredientId: quinoa, qty: 260, unit: g }
  - { ingredientId: water, qty: 550, unit: ml }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: salmon, qty: 400, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: peas, qty: 400, unit: g }
  - { ingredientId: lemon, qty: 1, unit: pcs }
  - { ingredientId: dill, qty: 15, unit: g }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
steps:
  - id: cook-quinoa
    text:
      da: Skyl quinoaen grundigt, og kog den i vandet med salt under låg ved svag varme.
      en: Rinse the quinoa well and simmer it gently in the water with salt, covered.
    activeMin: 2
    passiveMin: 16
    equipment: pot
    ingredientIds: [quinoa, water, salt]
    ingredientShares: { salt: 0.5 }
  - id: bake-salmon
    text:
      da: Krydr laksen med salt og peber, og bag den i ca. 14 minutter, til den er mat og deler sig i flager.
      en: Season the salmon with salt and pepper and bake for about 14 minutes, until opaque and flaking.
    activeMin: 2
    passiveMin: 14
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [salmon, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: steam-peas
    text:
      da: Rør ærterne i quinoaen, og damp videre under låg, til de er gennemvarme og vandet er væk.
      en: Stir the peas into the quinoa, cover and steam until they are hot through and the water has gone.
    activeMin: 1
    passiveMin: 6
    equipment: pot
    dependsOn: [cook-quinoa]
    ingredientIds: [peas]
  - id: fill-boxes
    text:
      da: Vend quinoaen med olie, hakket dild og citronskal og -saft. Fordel den i bokse med laksen i flager, og køl hurtigt ned.
      en: Toss the quinoa with the oil, chopped dill and lemon zest and juice. Box up with the flaked salmon and chill promptly.
    activeMin: 5
    dependsOn: [bake-salmon, steam-peas]
    ingredientIds: [lemon, dill, olive-oil]
reheating:
  da: Tø op i køleskabet. Spis retten kold, eller varm den i mikroovnen, til den er rygende varm.
  en: Thaw in the fridge. Eat cold, or microwave until piping hot.
