name:
  da: Sommersalat på rugbrød
  en: Danish summer salad on rye
description:
  da: Hytteost rørt med radiser, agurk og purløg og solsikkekerner på toppen.
  en: Cottage cheese with radishes, cucumber and chives, topped with sunflower seeds.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: radish, qty: 125, unit: g }
  - { ingredientId: cucumber, qty: 150, unit: g }
  - { ingredientId: cottage-cheese, qty: 400, unit: g }
  - { ingredientId: chives, qty: 10, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: rye-bread, qty: 5, unit: slice }
  - { ingredientId: sunflower-seeds, qty: 25, unit: g }
steps:
  - id: slice-radishes
    text:
      da: Skyl radiserne, nip top og rod af, og skær dem i tynde skiver.
      en: Rinse, top and tail the radishes and slice them thinly.
    activeMin: 2
    ingredientIds: [radish]
  - id: dice-cucumber
    text:
      da: Skyl og flæk agurken, skrab kernerne ud, og skær den i små tern.
      en: Rinse the cucumber, halve it lengthways, scrape out the seeds and dice it finely.
    activeMin: 2
    ingredientIds: [cucumber]
  - id: mix-salad
    text:
      da: Vend hytteosten med radiser, agurk, klippet purløg og peber.
      en: Fold the radishes, cucumber, snipped chives and pepper into the cottage cheese.
    activeMin: 2
    dependsOn: [slice-radishes, dice-cucumber]
    ingredientIds: [cottage-cheese, chives, black-pepper]
  - id: pack-lunch
    text:
      da: Drys solsikkekerner på salaten, og pak rugbrødet for sig. Læg salaten på brødet ved frokost.
      en: Scatter the seeds over the salad and pack the rye bread separately. Pile the salad on the bread at lunchtime.
    activeMin: 2
    dependsOn: [mix-salad]
    ingredientIds: [rye-bread, sunflower-seeds]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
