name:
  da: Japanske kålpandekager
  en: Japanese cabbage pancakes
description:
  da: Tykke, saftige pandekager af kål og æg med striber af sojamayonnaise.
  en: Thick, juicy cabbage and egg pancakes with stripes of soy mayonnaise.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: white-cabbage, qty: 700, unit: g }
  - { ingredientId: carrot, qty: 200, unit: g }
  - { ingredientId: egg, qty: 12, unit: pcs }
  - { ingredientId: wheat-flour, qty: 130, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: mayonnaise, qty: 3, unit: tbsp }
  - { ingredientId: soy-sauce, qty: 2, unit: tbsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
steps:
  - id: shred-vegetables
    text:
      da: Snit kålen så fint som muligt. Skræl gulerødderne, og riv dem groft.
      en: Shred the cabbage as finely as you can. Peel and coarsely grate the carrots.
    activeMin: 8
    ingredientIds: [white-cabbage, carrot]
  - id: mix-batter
    text:
      da: Pisk melet klumpfrit med nogle af æggene, og pisk så resten i. Krydr med salt og peber, og vend kål og gulerod i.
      en: Whisk some of the eggs with the flour until smooth, then whisk in the rest. Season with salt and pepper and fold in the cabbage and carrot.
    activeMin: 4
    dependsOn: [shred-vegetables]
    ingredientIds: [egg, wheat-flour, salt, black-pepper]
  - id: fry-pancakes
    text:
      da: Steg 2 cm tykke pandekager i olien under låg ved middel varme, ca. 5 minutter på hver side, til de er faste i midten, og kålen er mør.
      en: Fry pancakes 2 cm thick in the oil, covered, over a medium heat for about 5 minutes a side, until firm in the centre and the cabbage is tender.
    activeMin: 25
    equipment: pan
    dependsOn: [mix-batter]
    ingredientIds: [rapeseed-oil]
  - id: mix-sauce
    text:
      da: Rør mayonnaisen glat med soja og eddike.
      en: Stir the mayonnaise with the soy sauce and vinegar until smooth.
    activeMin: 2
    ingredientIds: [mayonnaise, soy-sauce, vinegar]
  - id: portion-pancakes
    text:
      da: Anret pandekagerne, og dryp først sovsen over ved servering.
      en: Portion out the pancakes and drizzle over the sauce only when serving.
    activeMin: 1
    dependsOn: [fry-pancakes, mix-sauce]
reheating:
  da: Varm pandekagerne på en tør pande ved middel varme, til de er rygende varme, og kom den kolde sovs på bagefter.
  en: Reheat the pancakes in a dry frying pan over a medium heat until piping hot, then add the cold sauce.
