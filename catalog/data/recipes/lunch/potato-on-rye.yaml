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
  - id: boil-potatoes
    text:
      da: Skrub kartoflerne, og kog dem møre i saltet vand.
      en: Scrub the potatoes and boil them in salted water until tender.
    activeMin: 3
    passiveMin: 22
    equipment: pot
    ingredientIds: [potato]
  - id: fry-onions
    text:
      da: Skær løgene i tynde ringe, og steg dem mørkt gyldne i olien.
      en: Slice the onions into thin rings and fry in the oil until deep golden.
    activeMin: 10
    equipment: pan
    ingredientIds: [onion, rapeseed-oil]
  - id: cool-potatoes
    text:
      da: Hæld vandet fra, og lad kartoflerne køle af i koldt vand.
      en: Drain the potatoes and cool them in cold water.
    activeMin: 1
    passiveMin: 10
    dependsOn: [boil-potatoes]
  - id: top-bread
    text:
      da: Skær kartoflerne i skiver. Læg dem på rugbrødet med mayonnaise, løg, salt og peber samme dag, som de skal spises.
      en: Slice the potatoes. Put them on the rye bread with the mayonnaise, onions, salt and pepper on the day they are to be eaten.
    activeMin: 4
    dependsOn: [fry-onions, cool-potatoes]
    ingredientIds: [rye-bread, mayonnaise, salt, black-pepper]
reheating:
  da: Spises kold. Opbevar kartofler og løg på køl og brødet for sig, til madderne smøres.
  en: Eat cold. Keep the potatoes and onions chilled and the bread separate until you assemble the slices.
