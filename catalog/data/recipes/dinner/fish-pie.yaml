name:
  da: Fiskefad med kartoffellåg
  en: Fish pie
description:
  da: Hvid fisk, porrer og ærter i mild sovs under gylden kartoffelmos.
  en: White fish, leeks and peas in a mild sauce under golden mashed potato.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 1200, unit: g }
  - { ingredientId: leek, qty: 2, unit: pcs }
  - { ingredientId: butter, qty: 70, unit: g }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: milk, qty: 550, unit: ml }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: white-fish, qty: 500, unit: g }
  - { ingredientId: peas, qty: 300, unit: g }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
steps:
  - id: boil-potatoes
    text:
      da: Skræl kartoflerne, skær dem i stykker, og kog dem helt møre i usaltet vand.
      en: Peel the potatoes, cut into chunks and boil in unsalted water until very tender.
    activeMin: 8
    passiveMin: 23
    equipment: pot
    ingredientIds: [potato]
  - id: make-sauce
    text:
      da: Snit og skyl porrerne, og steg dem bløde i smør. Rør melet i, spæd med mælk, og kog sovsen tyk. Krydr med salt og peber.
      en: Slice and rinse the leeks and soften them in butter. Stir in the flour, add milk and simmer until thick. Season with salt and pepper.
    activeMin: 10
    equipment: pan
    ingredientIds: [leek, butter, wheat-flour, milk, salt, black-pepper]
    ingredientShares: { butter: 0.43, milk: 0.73, salt: 0.5 }
  - id: fill-dish
    text:
      da: Dup fisken tør, og skær den i store tern. Læg den i et fad med ærterne, og hæld sovsen over.
      en: Pat the fish dry and cut it into large cubes. Put it in a dish with the peas and pour over the sauce.
    activeMin: 3
    dependsOn: [make-sauce]
    ingredientIds: [white-fish, peas]
  - id: mash-potatoes
    text:
      da: Hæld vandet fra kartoflerne, og mos dem med smør, mælk, muskat og salt.
      en: Drain the potatoes and mash with butter, milk, nutmeg and salt.
    activeMin: 4
    dependsOn: [boil-potatoes]
    ingredientIds: [butter, milk, nutmeg, salt]
    ingredientShares: { butter: 0.57, milk: 0.27, salt: 0.5 }
  - id: bake-pie
    text:
      da: Dæk fyldet med mosen, og bag i ca. 30 minutter, til toppen er gylden og fisken i midten er hvid og deler sig i flager.
      en: Cover the filling with the mash and bake for about 30 minutes, until golden and the fish in the centre is opaque and flakes.
    activeMin: 3
    passiveMin: 30
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [fill-dish, mash-potatoes]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
