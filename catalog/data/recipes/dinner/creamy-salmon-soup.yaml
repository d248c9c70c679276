name:
  da: Cremet laksesuppe
  en: Creamy salmon soup
description:
  da: Nordisk suppe med store laksestykker, rodfrugter, porre og masser af dild.
  en: A Nordic soup with big pieces of salmon, root vegetables, leek and plenty of dill.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: leek, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: celeriac, qty: 500, unit: g }
  - { ingredientId: butter, qty: 15, unit: g }
  - { ingredientId: water, qty: 1000, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: salmon, qty: 500, unit: g }
  - { ingredientId: cream, qty: 250, unit: ml }
  - { ingredientId: dill, qty: 20, unit: g }
  - { ingredientId: lemon, qty: 0.5, unit: pcs }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: cut-vegetables
    text:
      da: Snit og skyl porrerne. Skræl gulerødder og selleri, og skær dem i små tern.
      en: Slice and rinse the leeks. Peel the carrots and celeriac and cut into small dice.
    activeMin: 10
    ingredientIds: [leek, carrot, celeriac]
  - id: simmer-vegetables
    text:
      da: Vend grøntsagerne i smørret i et par minutter. Tilsæt vand, bouillon og laurbær, og kog under låg, til de er møre.
      en: Turn the vegetables in the butter for a couple of minutes. Add the water, stock cubes and bay, cover and simmer until tender.
    activeMin: 5
    passiveMin: 17
    equipment: pot
    dependsOn: [cut-vegetables]
    ingredientIds: [butter, water, vegetable-stock-cube, bay-leaf]
  - id: cube-salmon
    text:
      da: Skær skindet af laksen, fjern eventuelle ben, og skær den i tern på 3 cm.
      en: Skin the salmon, remove any bones and cut it into 3 cm cubes.
    activeMin: 3
    ingredientIds: [salmon]
  - id: poach-salmon
    text:
      da: Tilsæt fløden, og bring suppen i kog. Læg laksen i, og lad den trække ved svageste varme i 5 minutter, til den er mat og deler sig i flager.
      en: Add the cream and bring to the boil. Add the salmon and poach on the lowest heat for 5 minutes, until opaque and flaking.
    activeMin: 3
    passiveMin: 5
    equipment: pot
    dependsOn: [simmer-vegetables, cube-salmon]
    ingredientIds: [cream]
  - id: season-soup
    text:
      da: Fjern laurbærbladene, rør hakket dild i, og smag til med citronsaft, salt og peber.
      en: Remove the bay, stir in the chopped dill and season with lemon juice, salt and pepper.
    activeMin: 3
    dependsOn: [poach-salmon]
    ingredientIds: [dill, lemon, salt, black-pepper]
reheating:
  da: Varm suppen langsomt, til den er rygende varm, og rør forsigtigt, så laksen ikke går i stykker.
  en: Reheat slowly until piping hot, stirring gently so that the salmon stays in pieces.
