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
  - id: boil-eggs
    text:
      da: Bring vand i kog, sænk æggene ned, og kog dem i 9 minutter.
      en: Bring water to the boil, lower in the eggs and cook for 9 minutes.
    activeMin: 1
    passiveMin: 14
    equipment: pot
    ingredientIds: [egg]
  - id: cool-eggs
    text:
      da: Læg æggene i koldt vand, til de er kølet af.
      en: Leave the eggs in cold water until cool.
    activeMin: 1
    passiveMin: 5
    dependsOn: [boil-eggs]
  - id: prepare-toppings
    text:
      da: Skær tomaterne i skiver, og klip purløget fint.
      en: Slice the tomatoes and finely snip the chives.
    activeMin: 3
    ingredientIds: [tomato, chives]
  - id: top-bread
    text:
      da: Pil æggene, og skær dem i skiver. Læg æg, tomat, mayonnaise, purløg og salt på rugbrødet samme dag, som det skal spises.
      en: Peel and slice the eggs. Put the egg, tomato, mayonnaise, chives and salt on the rye bread on the day it is to be eaten.
    activeMin: 4
    dependsOn: [cool-eggs, prepare-toppings]
    ingredientIds: [rye-bread, mayonnaise, salt]
reheating:
  da: Spises kold. Opbevar æggene på køl og brødet for sig, til madderne smøres.
  en: Eat cold. Keep the eggs chilled and the bread separate until you assemble the slices.
