name:
  da: Klapsammen med ost og kål
  en: Cheese and slaw rye sandwich
description:
  da: Rugbrød med skæreost og en sprød, syrlig salat af kål og æble.
  en: Rye bread with Danish cheese and a crunchy, tangy cabbage and apple slaw.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: white-cabbage, qty: 150, unit: g }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 0.5, unit: tbsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: rye-bread, qty: 6, unit: slice }
  - { ingredientId: firm-cheese, qty: 6, unit: slice }
steps:
  - id: shred-vegetables
    text:
      da: Skyl kål og æble. Snit kålen meget fint. Riv æblet groft ind til kernehuset, og pres lidt af saften fra.
      en: Rinse the cabbage and apple. Shred the cabbage very finely. Coarsely grate the apple down to the core and squeeze out some of the juice.
    activeMin: 4
    ingredientIds: [white-cabbage, apple]
  - id: dress-slaw
    text:
      da: Kram kål og æble med olie, eddike og peber.
      en: Scrunch the cabbage and apple with the oil, vinegar and pepper.
    activeMin: 1
    dependsOn: [shred-vegetables]
    ingredientIds: [rapeseed-oil, vinegar, black-pepper]
  - id: add-cheese
    text:
      da: Læg ost på alle rugbrødsskiverne, så brødet holder sig tørt.
      en: Lay cheese on every slice of rye bread so that the bread stays dry.
    activeMin: 1
    ingredientIds: [rye-bread, firm-cheese]
  - id: close-sandwiches
    text:
      da: Fordel salaten på halvdelen af skiverne, klap dem sammen, og pak dem stramt i madpapir.
      en: Pile the slaw on half of the slices, close with the rest and wrap tightly in greaseproof paper.
    activeMin: 2
    dependsOn: [dress-slaw, add-cheese]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
