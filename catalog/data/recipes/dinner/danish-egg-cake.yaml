name:
  da: Æggekage med tomat og purløg
  en: Danish egg cake with tomato
description:
  da: Tyk, blød æggekage fra panden med gyldne løg, tomat og rugbrød til.
  en: A thick, soft omelette with golden onions and tomato, and rye bread on the side.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 2, unit: tbsp }
  - { ingredientId: milk, qty: 250, unit: ml }
  - { ingredientId: egg, qty: 12, unit: pcs }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: tomato, qty: 500, unit: g }
  - { ingredientId: chives, qty: 15, unit: g }
  - { ingredientId: rye-bread, qty: 8, unit: slice }
steps:
  - id: fry-onions
    text:
      da: Skær løgene i tynde både, og steg dem gyldne i olien på en stor pande.
      en: Cut the onions into thin wedges and fry them golden in the oil in a large frying pan.
    activeMin: 9
    equipment: pan
    ingredientIds: [onion, rapeseed-oil]
  - id: whisk-eggs
    text:
      da: Pisk melet glat med mælken, og pisk så æg, salt og peber i.
      en: Whisk the flour and milk until smooth, then whisk in the eggs, salt and pepper.
    activeMin: 4
    ingredientIds: [wheat-flour, milk, egg, salt, black-pepper]
  - id: start-egg-cake
    text:
      da: Hæld æggemassen over løgene. Træk den ind mod midten med en palet, til den begynder at tykne.
      en: Pour the egg mixture over the onions. Draw it towards the centre with a spatula until it starts to thicken.
    activeMin: 4
    equipment: pan
    dependsOn: [fry-onions, whisk-eggs]
  - id: set-egg-cake
    text:
      da: Læg låg på, og lad æggekagen stå ved svag varme, til den er stivnet i midten.
      en: Cover and leave the egg cake over a low heat until set in the centre.
    activeMin: 1
    passiveMin: 12
    equipment: pan
    dependsOn: [start-egg-cake]
  - id: add-topping
    text:
      da: Skær tomaterne i både, og klip purløget. Del æggekagen, og anret den med tomat, purløg og rugbrød.
      en: Cut the tomatoes into wedges and snip the chives. Slice the egg cake and portion it out with the tomato, chives and rye bread.
    activeMin: 4
    dependsOn: [set-egg-cake]
    ingredientIds: [tomato, chives, rye-bread]
reheating:
  da: Spis den kold på rugbrød, eller varm den uden tomat under låg på en pande, til den er rygende varm.
  en: Eat it cold on rye bread, or reheat it without the tomato in a covered frying pan until piping hot.
