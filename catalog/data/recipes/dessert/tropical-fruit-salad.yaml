name: { da: Tropisk frugtsalat, en: Tropical fruit salad }
description:
  da: Ananas, kiwi, banan og clementin med et drys kokos.
  en: Pineapple, kiwi, banana and clementine with a sprinkling of coconut.
servingsBase: 4
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pineapple, qty: 0.5, unit: pcs }
  - { ingredientId: kiwi, qty: 4, unit: pcs }
  - { ingredientId: banana, qty: 3, unit: pcs }
  - { ingredientId: clementine, qty: 4, unit: pcs }
  - { ingredientId: desiccated-coconut, qty: 35, unit: g }
steps:
  - id: cut-pineapple
    text:
      da: Skær skræl og stok fra ananassen, og skær kødet i tern.
      en: Cut the skin and core from the pineapple and dice the flesh.
    activeMin: 3
    ingredientIds: [pineapple]
  - id: slice-fruit
    text:
      da: Skræl kiwier og bananer, og skær dem i skiver.
      en: Peel and slice the kiwi fruit and bananas.
    activeMin: 3
    ingredientIds: [kiwi, banana]
  - id: prepare-clementines
    text:
      da: Pres halvdelen af clementinerne ud i en stor skål. Pil resten, og del dem i både.
      en: Squeeze half of the clementines into a large bowl. Peel the rest and divide them into segments.
    activeMin: 2
    ingredientIds: [clementine]
  - id: finish
    text:
      da: Vend al frugten i saften, og drys med kokosmel.
      en: Toss all the fruit in the juice and sprinkle with the coconut.
    activeMin: 1
    dependsOn: [cut-pineapple, slice-fruit, prepare-clementines]
    ingredientIds: [desiccated-coconut]
reheating:
  da: Spises kold. Vent med banan og kokos til de portioner, der skal gemmes.
  en: Eat cold. For portions that you keep, add the banana and coconut when serving.
