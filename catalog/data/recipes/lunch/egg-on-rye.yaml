name:
  da: Æggemadder med tomat
  en: Egg and tomato on rye
description:
  da: Hårdkogt æg, tomat, mayonnaise og purløg på rugbrød.
  en: Hard-boiled egg, tomato, mayonnaise and chives on rye bread.
servingsBase: 2
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: egg, qty: 6, unit: pcs }
  - { ingredientId: tomato, qty: 200, unit: g }
  - { ingredientId: chives, qty: 10, unit: g }
  - { ingredientId: rye-bread, qty: 5, unit: slice }
  - { ingredientId: mayonnaise, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
steps:
  - id: heat-water
    text:
      da: Bring en gryde vand i kog under låg. Der skal være nok til at dække æggene.
      en: Bring a pan of water to the boil with the lid on. It should be deep enough to cover the eggs.
    activeMin: 1
    passiveMin: 5
    equipment: pot
  - id: boil-eggs
    text:
      da: Sænk æggene ned i det kogende vand, og kog dem i 9 minutter.
      en: Lower the eggs into the boiling water and cook for 9 minutes.
    activeMin: 1
    passiveMin: 9
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [egg]
  - id: cool-eggs
    text:
      da: Hæld straks vandet fra, og læg æggene i koldt vand i 5 minutter.
      en: Drain the eggs straight away and leave them in cold water for 5 minutes.
    activeMin: 1
    passiveMin: 5
    dependsOn: [boil-eggs]
  - id: prepare-toppings
    text:
      da: Skyl tomater og purløg. Skær tomaterne i skiver, og klip purløget fint, men vent med det, der skal bruges en anden dag.
      en: Rinse the tomatoes and chives. Slice the tomatoes and finely snip the chives, leaving whole any that are for another day.
    activeMin: 3
    ingredientIds: [tomato, chives]
  - id: top-bread
    text:
      da: Pil æggene samme dag, som de skal spises, og skær dem i skiver. Læg dem på rugbrødet med tomat, mayonnaise, purløg og salt.
      en: Peel and slice the eggs on the day they are to be eaten. Put them on the rye bread with the tomato, mayonnaise, chives and salt.
    activeMin: 4
    dependsOn: [cool-eggs, prepare-toppings]
    ingredientIds: [rye-bread, mayonnaise, salt]
reheating:
  da: Spises kolde. Opbevar æggene med skal på køl og brødet for sig, til madderne smøres.
  en: Eat cold. Keep the eggs chilled in their shells and the bread separate until you assemble the slices.
