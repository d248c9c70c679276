name:
  da: Spansk kartoffeltortilla
  en: Spanish potato omelette
description:
  da: Kartofler og løg stegt bløde i olivenolie og samlet med æg, med syrlig kålsalat til.
  en: Potatoes and onions softened in olive oil and set with egg, with a sharp slaw.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 1200, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: olive-oil, qty: 5, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: white-cabbage, qty: 400, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tsp }
  - { ingredientId: egg, qty: 9, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: slice-vegetables
    text:
      da: Skræl kartoflerne, og skær dem i 3 mm tynde skiver. Snit løgene.
      en: Peel the potatoes and slice them 3 mm thick. Slice the onions.
    activeMin: 10
    ingredientIds: [potato, onion]
  - id: soften-potatoes
    text:
      da: Vend kartofler og løg med olie og salt på en stor pande. Læg låg på, og lad dem blive møre ved svag varme i ca. 25 minutter.
      en: Turn the potatoes and onions in oil and salt in a large frying pan. Cover and cook over a low heat for about 25 minutes, until tender.
    activeMin: 4
    passiveMin: 25
    equipment: pan
    dependsOn: [slice-vegetables]
    ingredientIds: [olive-oil, salt]
    ingredientShares: { olive-oil: 0.8, salt: 0.5 }
  - id: make-slaw
    text:
      da: Snit kålen fint, og kram den med olie, eddike og røget paprika.
      en: Finely shred the cabbage and scrunch it with oil, the vinegar and the smoked paprika.
    activeMin: 6
    ingredientIds: [white-cabbage, olive-oil, vinegar, smoked-paprika]
    ingredientShares: { olive-oil: 0.2 }
  - id: set-omelette
    text:
      da: Pisk æggene med salt og peber, hæld dem på panden, og ryst, så de løber ned. Steg under låg ved svag varme, til toppen næsten er fast.
      en: Beat the eggs with salt and pepper, pour into the pan and shake to settle. Cover and cook gently until the top is almost set.
    activeMin: 3
    passiveMin: 12
    equipment: pan
    dependsOn: [soften-potatoes]
    ingredientIds: [egg, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: turn-omelette
    text:
      da: Vend tortillaen ved hjælp af en tallerken, og steg den i 4 minutter, til den er fast. Skær den i stykker, og anret med salaten.
      en: Turn the omelette with the help of a plate and fry for 4 minutes, until firm. Cut into wedges and portion out with the slaw.
    activeMin: 6
    equipment: pan
    dependsOn: [make-slaw, set-omelette]
reheating:
  da: Tortillaen er god kold. Ellers varmes den under låg på en pande, til den er rygende varm. Salaten spises kold.
  en: The omelette is good cold. Otherwise reheat it in a covered frying pan until piping hot. Eat the slaw cold.
