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
  - { ingredientId: lemon, qty: 1, unit: pcs, note: { da: økologisk, en: unwaxed } }
  - { ingredientId: dill, qty: 15, unit: g }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
steps:
  - id: cook-quinoa
    text:
      da: Skyl quinoaen grundigt, og bring den i kog med vandet og halvdelen af saltet. Lad den simre under låg ved svag varme i 12 minutter.
      en: Rinse the quinoa well and bring it to the boil with the water and half of the salt. Cover and simmer gently for 12 minutes.
    activeMin: 5
    passiveMin: 12
    equipment: pot
    ingredientIds: [quinoa, water, salt]
    ingredientShares: { salt: 0.5 }
  - id: bake-salmon
    text:
      da: Læg laksen i et ovnfast fad, og krydr med peber og halvdelen af saltet. Bag den i ca. 14 minutter, til den er uigennemsigtig og deler sig i flager.
      en: Put the salmon in an ovenproof dish and season with the pepper and half of the salt. Bake for about 14 minutes, until it is opaque and flakes.
    activeMin: 2
    passiveMin: 14
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [salmon, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: steam-peas
    text:
      da: Rør ærterne i quinoaen, og damp videre under låg i 6 minutter, til de er gennemvarme, og vandet er suget op.
      en: Stir the peas into the quinoa, cover and steam for 6 minutes, until they are hot through and the water is absorbed.
    activeMin: 1
    passiveMin: 6
    equipment: pot
    dependsOn: [cook-quinoa]
    ingredientIds: [peas]
  - id: flake-salmon
    text:
      da: Tag laksen ud af ovnen, fjern skind og eventuelle ben, og del den i store flager.
      en: Take the salmon out of the oven, remove the skin and any bones and break it into large flakes.
    activeMin: 2
    dependsOn: [bake-salmon]
  - id: fill-boxes
    text:
      da: Vask citronen, riv skallen fint, og pres saften. Vend begge dele i quinoaen med olie og hakket dild. Fordel den i bokse med laksen, og køl hurtigt ned.
      en: Wash, zest and juice the lemon. Toss the zest and juice through the quinoa with the oil and chopped dill. Box up with the salmon and chill promptly.
    activeMin: 4
    dependsOn: [steam-peas, flake-salmon]
    ingredientIds: [lemon, dill, olive-oil]
reheating:
  da: Frys det, der ikke spises senest dagen efter, og tø det op i køleskabet. Spis retten kold, eller varm den i mikroovnen, til den er rygende varm.
  en: Freeze what you will not eat by the next day and thaw it in the fridge. Eat cold, or microwave until piping hot.
