name:
  da: Peanutwraps med gulerod
  en: Peanut and carrot wraps
description:
  da: Knasende gulerod og kål rullet ind med en mild, krydret peanutcreme.
  en: Crunchy carrot and cabbage rolled up with a mild, spiced peanut spread.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: white-cabbage, qty: 150, unit: g }
  - { ingredientId: peanut-butter, qty: 55, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: water, qty: 30, unit: ml }
  - { ingredientId: curry-powder, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: tortilla, qty: 4, unit: pcs }
steps:
  - id: shred-vegetables
    text:
      da: Skræl gulerødderne, og riv dem groft. Skyl kålen, og snit den fint.
      en: Peel and coarsely grate the carrots. Rinse and finely shred the cabbage.
    activeMin: 5
    ingredientIds: [carrot, white-cabbage]
  - id: mix-spread
    text:
      da: Rør peanutbutter, eddike, vand, karry og salt til en glat creme.
      en: Beat the peanut butter with the vinegar, water, curry powder and salt until smooth.
    activeMin: 2
    ingredientIds: [peanut-butter, vinegar, water, curry-powder, salt]
  - id: fill-tortillas
    text:
      da: Smør peanutcremen på tortillaerne, og læg grøntsagerne på midten.
      en: Cover the tortillas with the peanut spread and lay the vegetables down the middle.
    activeMin: 1
    dependsOn: [shred-vegetables, mix-spread]
    ingredientIds: [tortilla]
  - id: roll-wraps
    text:
      da: Fold bunden op, rul stramt fra siden, og pak rullerne i madpapir.
      en: Fold up the bottom, roll tightly from the side and wrap in greaseproof paper.
    activeMin: 2
    dependsOn: [fill-tortillas]
reheating:
  da: Spises kolde. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
