name:
  da: Kartoffelmadder med bløde løg
  en: Potato and onion on rye
description:
  da: Kolde kartofler på rugbrød med mayonnaise og gyldne løg.
  en: Cold potatoes on rye bread with mayonnaise and golden onions.
servingsBase: 2
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 500, unit: g, note: { da: små, en: small } }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: rye-bread, qty: 5, unit: slice }
  - { ingredientId: mayonnaise, qty: 1.5, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: heat-potatoes
    text:
      da: Skrub kartoflerne, dæk dem med koldt, letsaltet vand, og bring dem i kog under låg.
      en: Scrub the potatoes, cover them with cold, lightly salted water and bring to the boil with the lid on.
    activeMin: 3
    passiveMin: 7
    equipment: pot
    ingredientIds: [potato]
  - id: boil-potatoes
    text:
      da: Skru ned, og lad kartoflerne småkoge i ca. 15 minutter, til en spids kniv glider let igennem.
      en: Turn down the heat and simmer the potatoes for about 15 minutes, until a sharp knife slides in easily.
    activeMin: 1
    passiveMin: 15
    equipment: pot
    dependsOn: [heat-potatoes]
  - id: fry-onions
    text:
      da: Pil løgene, skær dem i tynde ringe, og steg dem i olien ved middel varme, til de er bløde og gyldenbrune.
      en: Peel the onions, slice them into thin rings and fry in the oil over a medium heat until soft and deep golden.
    activeMin: 13
    equipment: pan
    ingredientIds: [onion, rapeseed-oil]
  - id: cool-potatoes
    text:
      da: Hæld vandet fra, og lad kartoflerne køle af i koldt vand i 10 minutter.
      en: Drain the potatoes and cool them in cold water for 10 minutes.
    activeMin: 1
    passiveMin: 10
    dependsOn: [boil-potatoes]
  - id: top-bread
    text:
      da: Dup kartoflerne tørre, og skær dem i skiver. Læg dem på rugbrødet med mayonnaise, løg, salt og peber samme dag, som de skal spises.
      en: Pat the potatoes dry and slice them. Put them on the rye bread with the mayonnaise, onions, salt and pepper on the day they are to be eaten.
    activeMin: 4
    dependsOn: [fry-onions, cool-potatoes]
    ingredientIds: [rye-bread, mayonnaise, salt, black-pepper]
reheating:
  da: Spises kolde. Opbevar kartofler og løg på køl og brødet for sig, til madderne smøres.
  en: Eat cold. Keep the potatoes and onions chilled and the bread separate until you assemble the slices.
