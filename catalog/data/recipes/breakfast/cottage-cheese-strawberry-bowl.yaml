name:
  da: Hytteost med jordbær og kerner
  en: Cottage cheese with strawberries
description:
  da: Mild hytteost med saftige jordbær, vanilje og et tykt lag knasende kerner.
  en: Mild cottage cheese with juicy strawberries, vanilla and a thick layer of crunchy seeds.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: strawberries, qty: 400, unit: g, note: { da: friske, en: fresh } }
  - { ingredientId: cottage-cheese, qty: 450, unit: g }
  - { ingredientId: pumpkin-seeds, qty: 60, unit: g }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: cut-strawberries
    text:
      da: Skyl og nip jordbærrene, og skær dem i kvarte.
      en: Rinse, hull and quarter the strawberries.
    activeMin: 3
    ingredientIds: [strawberries]
  - id: crush-strawberries
    text:
      da: Vend bærrene med vaniljen, og tryk dem let med en gaffel, så de safter.
      en: Toss the berries with the vanilla and press lightly with a fork to release their juice.
    activeMin: 1
    dependsOn: [cut-strawberries]
    ingredientIds: [vanilla-powder]
  - id: fill-bowls
    text:
      da: Fordel hytteosten i skåle, og hæld bær og saft over.
      en: Divide the cottage cheese between bowls and spoon over the berries and juice.
    activeMin: 1
    dependsOn: [crush-strawberries]
    ingredientIds: [cottage-cheese]
  - id: add-seeds
    text:
      da: Hak græskarkernerne groft, og drys dem på toppen.
      en: Roughly chop the pumpkin seeds and scatter them on top.
    activeMin: 1
    dependsOn: [fill-bowls]
    ingredientIds: [pumpkin-seeds]
reheating:
  da: Spises kold. Bærrene kan skæres aftenen før og stå tildækket i køleskabet.
  en: Eat cold. The berries can be cut the night before and kept covered in the fridge.
