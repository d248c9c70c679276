name:
  da: Æbleflæsk på rugbrød
  en: Apple pork on rye
description:
  da: Sprødt flæsk på bløde æbler og løg med timian, og rå grønkålssalat til.
  en: Crisp pork belly on soft apples and onions with thyme, and a raw kale salad.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: pork-belly-sliced, qty: 400, unit: g }
  - { ingredientId: apple, qty: 5, unit: pcs }
  - { ingredientId: onion, qty: 3, unit: pcs }
  - { ingredientId: kale, qty: 200, unit: g, note: { da: frisk, en: fresh } }
  - { ingredientId: rye-bread, qty: 8, unit: slice }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: slice-apples
    text:
      da: Fjern kernehusene, og skær æblerne i både med skræl. Skær løgene i skiver.
      en: Core the apples and cut them into wedges, skin on. Slice the onions.
    activeMin: 6
    ingredientIds: [apple, onion]
  - id: fry-pork
    text:
      da: Drys flæsket med tre fjerdedele af saltet, og steg det sprødt på en tør pande ved middel varme. Læg det på køkkenrulle.
      en: Sprinkle the pork with three quarters of the salt and fry in a dry pan over a medium heat until crisp. Drain on kitchen paper.
    activeMin: 14
    equipment: pan
    ingredientIds: [pork-belly-sliced, salt]
    ingredientShares: { salt: 0.75 }
  - id: soften-apples
    text:
      da: Hæld halvdelen af fedtet fra, og steg løgene i resten i 4 minutter. Tilsæt æbler, timian og peber, og damp under låg ved svag varme i 12 minutter.
      en: Pour off half of the fat and fry the onions in the rest for 4 minutes. Add the apples, thyme and pepper, cover and cook gently for 12 minutes.
    activeMin: 5
    passiveMin: 12
    equipment: pan
    dependsOn: [slice-apples, fry-pork]
    ingredientIds: [dried-thyme, black-pepper]
  - id: massage-kale
    text:
      da: Skyl og rib grønkålen, snit den fint, og kram den blød med eddiken og resten af saltet.
      en: Rinse, strip and finely shred the kale, then scrunch it with the vinegar and remaining salt until soft.
    activeMin: 4
    ingredientIds: [kale, vinegar, salt]
    ingredientShares: { salt: 0.25 }
  - id: portion-meal
    text:
      da: Rør æblerne til en grov kompot. Server den på rugbrødet med flæsket øverst og grønkålen ved siden af.
      en: Stir the apples to a rough compote. Serve it on the rye bread with the pork on top and the kale alongside.
    activeMin: 2
    dependsOn: [soften-apples, massage-kale]
    ingredientIds: [rye-bread]
reheating:
  da: Varm æblerne i en gryde og flæsket på en tør pande, til begge dele er rygende varme. Gem rugbrød og salat for sig.
  en: Reheat the apples in a saucepan and the pork in a dry frying pan until piping hot. Keep the bread and salad separate.
