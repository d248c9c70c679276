name:
  da: Stegte ris med gris og hvidkål
  en: Pork and cabbage fried rice
description:
  da: Lidt kød rækker langt, når det steges sprødt med kål, gulerod og karry.
  en: A little mince goes a long way, fried crisp with cabbage, carrot and curry powder.
dishFamily: fried-rice
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-pork, qty: 300, unit: g }
  - { ingredientId: rice, qty: 360, unit: g }
  - { ingredientId: white-cabbage, qty: 600, unit: g }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: ground-coriander, qty: 1, unit: tsp }
  - { ingredientId: curry-powder, qty: 3, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: shred-vegetables
    text:
      da: Snit kålen fint, riv de skrællede gulerødder groft, og skær løgene i tynde både.
      en: Finely shred the cabbage, coarsely grate the peeled carrots and cut the onions into thin wedges.
    activeMin: 8
    ingredientIds: [white-cabbage, carrot, onion]
  - id: crisp-pork
    text:
      da: Steg kødet i olien på en stor pande, til det er sprødt og ikke længere rosa. Rør karry og koriander i.
      en: Fry the pork in the oil in a large frying pan until crisp, with no pink left. Stir in the curry powder and coriander.
    activeMin: 6
    equipment: pan
    ingredientIds: [minced-pork, rapeseed-oil, curry-powder, ground-coriander]
  - id: fry-vegetables
    text:
      da: Kom kål, gulerod, løg og salt på panden lidt ad gangen, og steg ved høj varme, til kålen er blød og har brune kanter.
      en: Add the cabbage, carrot, onion and salt a handful at a time and fry over a high heat until the cabbage is soft and browned at the edges.
    activeMin: 7
    equipment: pan
    dependsOn: [shred-vegetables, crisp-pork]
    ingredientIds: [salt]
  - id: toss-rice
    text:
      da: Vend risene i, steg dem med i 2 minutter, og smag til med eddike og peber. Køl det, der skal gemmes, hurtigt ned.
      en: Toss in the rice, fry for 2 minutes and season with the vinegar and pepper. Cool leftovers quickly.
    activeMin: 3
    equipment: pan
    dependsOn: [cook-rice, fry-vegetables]
    ingredientIds: [vinegar, black-pepper]
reheating:
  da: Køl risene hurtigt ned, og genopvarm kun én gang. Varm det hele med en sjat vand under låg eller i mikroovnen, til det er rygende varmt.
  en: Cool the rice quickly and reheat it only once. Heat everything with a splash of water, covered, on the hob or in the microwave until piping hot.
