name:
  da: Mexicansk kyllingesuppe
  en: Mexican chicken soup
description:
  da: Fyldig tomatsuppe med trevlet kylling, sorte bønner, majs og lime.
  en: A hearty tomato soup with shredded chicken, black beans, sweetcorn and lime.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: chicken-breast, qty: 450, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: black-beans, qty: 1200, unit: g }
  - { ingredientId: sweetcorn, qty: 300, unit: g }
  - { ingredientId: lime, qty: 1, unit: pcs }
  - { ingredientId: fresh-coriander, qty: 15, unit: g }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: water, qty: 700, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.5, unit: tsp }
steps:
  - id: soften-vegetables
    text:
      da: Hak løg, hvidløg og peberfrugter, og steg dem bløde i olien med spidskommen og røget paprika.
      en: Chop the onions, garlic and peppers and soften them in the oil with the cumin and smoked paprika.
    activeMin: 10
    equipment: pot
    ingredientIds: [onion, garlic, bell-pepper, olive-oil, cumin, smoked-paprika]
  - id: poach-chicken
    text:
      da: Tilsæt tomater, vand og bouillonterninger, og bring det i kog. Læg de hele fileter i, og lad dem simre under låg i 20 minutter.
      en: Add the tomatoes, water and stock cubes and bring to the boil. Add the whole chicken breasts, cover and simmer for 20 minutes.
    activeMin: 8
    passiveMin: 20
    equipment: pot
    dependsOn: [soften-vegetables]
    ingredientIds: [chicken-breast, canned-tomatoes, water, vegetable-stock-cube]
  - id: shred-chicken
    text:
      da: Tag kyllingen op, tjek, at den er 75 °C i midten, og træk den i trevler med to gafler.
      en: Lift out the chicken, check that it is 75 °C in the centre and shred it with two forks.
    activeMin: 4
    dependsOn: [poach-chicken]
  - id: add-beans
    text:
      da: Skyl bønnerne, og dræn majsen. Kom dem i suppen sammen med kyllingen, og lad den simre i 5 minutter.
      en: Rinse the beans and drain the sweetcorn. Add them to the soup with the chicken and simmer for 5 minutes.
    activeMin: 2
    passiveMin: 5
    equipment: pot
    dependsOn: [shred-chicken]
    ingredientIds: [black-beans, sweetcorn]
  - id: season-soup
    text:
      da: Smag suppen til med limesaft og chiliflager. Hak korianderen, og rør den i.
      en: Season the soup with the lime juice and chilli flakes. Chop the coriander and stir it in.
    activeMin: 2
    dependsOn: [add-beans]
    ingredientIds: [lime, fresh-coriander, chili-flakes]
reheating:
  da: Varm suppen i en gryde, til den koger og er rygende varm. Spæd med vand, hvis den er blevet for tyk.
  en: Bring the soup back to the boil and heat until piping hot. Thin it with water if it has thickened.
