name:
  da: Chili con carne
  en: Chilli con carne
description:
  da: En røget gryde med masser af bønner, som kun bliver bedre af at stå til i morgen.
  en: A smoky pot, generous with beans, that tastes even better tomorrow.
dishFamily: chili
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: minced-beef, qty: 500, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 200, unit: g }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: kidney-beans, qty: 1200, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.5, unit: tsp }
  - { ingredientId: cinnamon, qty: 0.25, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
steps:
  - id: chop-vegetables
    text:
      da: Hak løg og hvidløg. Skræl gulerødderne, og skær dem og peberfrugterne i små tern.
      en: Chop the onions and garlic. Peel the carrots and finely dice them and the peppers.
    activeMin: 9
    ingredientIds: [onion, garlic, bell-pepper, carrot]
  - id: brown-beef
    text:
      da: Brun oksekødet i olien i en stor gryde, til det smuldrer og ikke længere er rødt.
      en: Brown the beef in the oil in a large pan until crumbly, with no pink left.
    activeMin: 6
    equipment: pot
    ingredientIds: [minced-beef, rapeseed-oil]
  - id: fry-spices
    text:
      da: Kom grøntsagerne i gryden med spidskommen, røget paprika, chiliflager og kanel, og steg i 4 minutter.
      en: Add the vegetables with the cumin, smoked paprika, chilli flakes and cinnamon and fry for 4 minutes.
    activeMin: 4
    equipment: pot
    dependsOn: [chop-vegetables, brown-beef]
    ingredientIds: [cumin, smoked-paprika, chili-flakes, cinnamon]
  - id: simmer-chili
    text:
      da: Skyl bønnerne, og rør dem i med tomater og salt. Lad chilien simre under låg ved svag varme i 30 minutter.
      en: Rinse the beans and stir them in with the tomatoes and salt. Cover and simmer gently for 30 minutes.
    activeMin: 3
    passiveMin: 30
    equipment: pot
    dependsOn: [fry-spices]
    ingredientIds: [canned-tomatoes, kidney-beans, salt]
  - id: finish-chili
    text:
      da: Mos nogle af bønnerne mod grydens side, så chilien jævner, og smag til med eddiken.
      en: Crush some of the beans against the side of the pan to thicken the chilli, and sharpen it with the vinegar.
    activeMin: 2
    dependsOn: [simmer-chili]
    ingredientIds: [vinegar]
reheating:
  da: Varm retten i en gryde ved middel varme med en sjat vand, til den er rygende varm. Rør undervejs.
  en: Reheat in a pan over a medium heat with a splash of water, stirring, until piping hot.
