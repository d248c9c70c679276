name:
  da: Havregryn med mælk og banan
  en: Oats with milk and banana
description:
  da: Danmarks hurtigste morgenmad med banan, rosiner og iskold mælk.
  en: Denmark's quickest breakfast, with banana, raisins and ice-cold milk.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: oats, qty: 140, unit: g }
  - { ingredientId: raisins, qty: 30, unit: g }
  - { ingredientId: banana, qty: 2, unit: pcs }
  - { ingredientId: milk, qty: 400, unit: ml }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
steps:
  - id: measure-oats
    text:
      da: Fordel havregrynene i dybe tallerkener.
      en: Divide the oats between bowls.
    activeMin: 1
    ingredientIds: [oats]
  - id: add-raisins
    text:
      da: Bland rosiner og kanel i grynene.
      en: Mix the raisins and cinnamon into the oats.
    activeMin: 1
    dependsOn: [measure-oats]
    ingredientIds: [raisins, cinnamon]
  - id: slice-bananas
    text:
      da: Skær bananerne i skiver, og læg dem ovenpå.
      en: Slice the bananas over the top.
    activeMin: 1
    dependsOn: [add-raisins]
    ingredientIds: [banana]
  - id: pour-milk
    text:
      da: Hæld den kolde mælk over, lige før du spiser.
      en: Pour on the cold milk just before eating.
    activeMin: 1
    dependsOn: [slice-bananas]
    ingredientIds: [milk]
reheating:
  da: Spises kold. Skal den med på farten, så tag mælken med for sig, og hold den kold.
  en: Eat cold. To take it with you, carry the milk separately and keep it chilled.
