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
  - id: heat-water
    text:
      da: Sæt en stor gryde letsaltet vand over til pastaen, og bring det i kog under låg.
      en: Bring a large pan of lightly salted water to the boil for the pasta, with the lid on.
    activeMin: 1
    passiveMin: 8
    equipment: pot
  - id: boil-pasta
    text:
      da: Kom pastaen i det kogende vand, rør rundt, og kog den i ca. 6 minutter. Den bliver færdig i ovnen.
      en: Add the pasta to the boiling water, stir and cook for about 6 minutes. It will finish in the oven.
    activeMin: 1
    passiveMin: 6
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [pasta]
  - id: drain-pasta
    text:
      da: Hæld vandet fra pastaen, og lad den dryppe af i et dørslag.
      en: Drain the pasta in a colander.
    activeMin: 1
    dependsOn: [boil-pasta]
  - id: make-sauce
    text:
      da: Hak løget, og steg det blødt i olien. Rør melet i, pisk mælken i, og kog i 4 minutter. Krydr med paprika, salt og peber.
      en: Chop the onion and soften it in the oil. Stir in the flour, whisk in the milk and simmer for 4 minutes. Season with paprika, salt and pepper.
    activeMin: 10
    equipment: pan
    ingredientIds: [onion, rapeseed-oil, wheat-flour, milk, paprika, salt, black-pepper]
  - id: fill-dish
    text:
      da: Dræn tun og majs, og vend dem med pasta, ærter og sovs i et ovnfast fad.
      en: Drain the tuna and sweetcorn and mix with the pasta, peas and sauce in an ovenproof dish.
    activeMin: 3
    dependsOn: [drain-pasta, make-sauce]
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
