name:
  da: Hønsesuppe med urter
  en: Chicken and vegetable soup
description:
  da: Klar, fyldig suppe kogt på kyllingelår med suppeurter og kartofler.
  en: A clear, hearty soup made from chicken legs, with soup vegetables and potatoes.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chicken-thigh, qty: 1100, unit: g }
  - { ingredientId: water, qty: 1600, unit: ml }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: potato, qty: 1200, unit: g }
  - { ingredientId: soup-vegetables, qty: 600, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: simmer-chicken
    text:
      da: Bring kyllingelårene i kog i vandet, og skum af. Tilsæt laurbær, timian og salt, og lad det simre, til kødet er gennemkogt og slipper benet.
      en: Bring the chicken to the boil in the water and skim. Add the bay, thyme and salt and simmer until cooked through and coming away from the bone.
    activeMin: 5
    passiveMin: 38
    equipment: pot
    ingredientIds: [chicken-thigh, water, bay-leaf, dried-thyme, salt]
  - id: dice-potatoes
    text:
      da: Skræl kartoflerne, og skær dem i små tern.
      en: Peel the potatoes and cut them into small dice.
    activeMin: 6
    ingredientIds: [potato]
  - id: simmer-vegetables
    text:
      da: Tag kylling og laurbær op. Kom kartofler og suppeurter i gryden, og kog dem møre.
      en: Lift out the chicken and bay. Add the potatoes and soup vegetables and simmer until tender.
    activeMin: 3
    passiveMin: 14
    equipment: pot
    dependsOn: [simmer-chicken, dice-potatoes]
    ingredientIds: [soup-vegetables]
  - id: shred-chicken
    text:
      da: Pil kødet fra skind og ben, og varm det igennem i suppen. Smag til med eddike og peber.
      en: Pull the meat from the skin and bones and heat it through in the soup. Season with the vinegar and pepper.
    activeMin: 7
    equipment: pot
    dependsOn: [simmer-vegetables]
    ingredientIds: [vinegar, black-pepper]
reheating:
  da: Varm suppen i en gryde under omrøring, til den er rygende varm, og spæd med vand, hvis den er blevet for tyk.
  en: Stir the soup over a medium heat until piping hot, adding water if it has thickened.
