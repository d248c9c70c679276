name:
  da: Pastafad med tun og majs
  en: Tuna and sweetcorn pasta bake
description:
  da: Et cremet fad fra køkkenskabet med tun, majs og ærter under smeltet ost.
  en: A creamy store-cupboard bake with tuna, sweetcorn and peas under melted cheese.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: pasta, qty: 380, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: milk, qty: 550, unit: ml }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: canned-tuna, qty: 280, unit: g, note: { da: i vand, en: in water } }
  - { ingredientId: sweetcorn, qty: 200, unit: g }
  - { ingredientId: peas, qty: 250, unit: g }
  - { ingredientId: grated-cheese, qty: 80, unit: g }
steps:
  - id: boil-pasta
    text:
      da: Bring en stor gryde saltet vand i kog, og kog pastaen 3 minutter kortere, end der står på pakken.
      en: Bring a large pan of salted water to the boil and cook the pasta for 3 minutes less than the packet says.
    activeMin: 2
    passiveMin: 14
    equipment: pot
    ingredientIds: [pasta]
  - id: make-sauce
    text:
      da: Hak løget, og steg det blødt i olien. Rør melet i, pisk mælken i, og kog i 4 minutter. Krydr med paprika, salt og peber.
      en: Chop the onion and soften it in the oil. Stir in the flour, whisk in the milk and simmer for 4 minutes. Season with paprika, salt and pepper.
    activeMin: 10
    equipment: pan
    ingredientIds: [onion, rapeseed-oil, wheat-flour, milk, paprika, salt, black-pepper]
  - id: fill-dish
    text:
      da: Dræn pasta, tun og majs, og vend dem med ærterne og sovsen i et ovnfast fad.
      en: Drain the pasta, tuna and sweetcorn and mix with the peas and sauce in an ovenproof dish.
    activeMin: 4
    dependsOn: [boil-pasta, make-sauce]
    ingredientIds: [canned-tuna, sweetcorn, peas]
  - id: bake-pasta
    text:
      da: Drys osten over, og bag i ca. 22 minutter, til fadet bobler og er gyldent.
      en: Scatter over the cheese and bake for about 22 minutes, until bubbling and golden.
    activeMin: 1
    passiveMin: 22
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [fill-dish]
    ingredientIds: [grated-cheese]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
