name:
  da: Æggekage med sød kartoffel
  en: Sweet potato egg bake
description:
  da: Ovnbagt æggekage med revet sød kartoffel, ærter og røget paprika.
  en: A baked omelette with grated sweet potato, peas and smoked paprika.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: sweet-potato, qty: 700, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: peas, qty: 250, unit: g }
  - { ingredientId: egg, qty: 12, unit: pcs }
  - { ingredientId: olive-oil, qty: 2.5, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: grate-vegetables
    text:
      da: Skræl de søde kartofler, og riv dem groft. Pil og hak løget.
      en: Peel and coarsely grate the sweet potatoes. Peel and chop the onion.
    activeMin: 8
    ingredientIds: [sweet-potato, onion]
  - id: fry-vegetables
    text:
      da: Steg søde kartofler og løg i olien med røget paprika i 5 minutter. Tilsæt ærterne, og steg 2 minutter mere.
      en: Fry the sweet potato and onion in the oil with the smoked paprika for 5 minutes. Add the peas and fry for 2 minutes more.
    activeMin: 8
    equipment: pan
    dependsOn: [grate-vegetables]
    ingredientIds: [olive-oil, smoked-paprika, peas]
  - id: whisk-eggs
    text:
      da: Pisk æggene med salt og peber, og vend grøntsagerne i. Hæld massen i et ovnfast fad med bagepapir, så den står ca. 3 cm højt.
      en: Whisk the eggs with the salt and pepper and fold in the vegetables. Pour into a lined baking dish, about 3 cm deep.
    activeMin: 3
    dependsOn: [fry-vegetables]
    ingredientIds: [egg, salt, black-pepper]
  - id: bake-eggs
    text:
      da: Bag æggekagen i ca. 30 minutter, til den er helt fast i midten.
      en: Bake for about 30 minutes, until fully set in the centre.
    activeMin: 1
    passiveMin: 30
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [whisk-eggs]
  - id: cut-wedges
    text:
      da: Løft æggekagen op i papiret, og skær den i trekanter.
      en: Lift it out on the paper and cut into wedges.
    activeMin: 2
    dependsOn: [bake-eggs]
reheating:
  da: Tø stykkerne op i køleskabet, og varm dem på en pande under låg eller i mikroovnen, til de er rygende varme.
  en: Thaw the pieces in the fridge and reheat in a covered pan or the microwave until piping hot.
