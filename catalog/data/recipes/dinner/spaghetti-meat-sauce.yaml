name:
  da: Spaghetti med kødsovs
  en: Spaghetti with meat sauce
description:
  da: Hverdagens sikre vinder, hvor revne gulerødder gør sovsen sød og drøj.
  en: The weeknight favourite, with grated carrot to sweeten the sauce and make it go further.
dishFamily: bolognese
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-beef, qty: 400, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: pasta, qty: 400, unit: g, note: { da: spaghetti, en: spaghetti } }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: chop-vegetables
    text:
      da: Hak løg og hvidløg fint. Skræl gulerødderne, og riv dem groft.
      en: Finely chop the onions and garlic. Peel and coarsely grate the carrots.
    activeMin: 6
    ingredientIds: [onion, garlic, carrot]
  - id: brown-beef
    text:
      da: Brun oksekødet i olien ved høj varme, til det smuldrer og ikke længere er rødt. Steg løg, hvidløg og gulerødder med de sidste 3 minutter.
      en: Brown the beef in the oil over a high heat until crumbly, with no pink left. Add the onion, garlic and carrot for the last 3 minutes.
    activeMin: 8
    equipment: pot
    dependsOn: [chop-vegetables]
    ingredientIds: [minced-beef, olive-oil]
  - id: simmer-sauce
    text:
      da: Rør tomater, oregano og salt i kødet, og lad sovsen simre med låget på klem i 25 minutter.
      en: Stir the tomatoes, oregano and salt into the meat and simmer, half covered, for 25 minutes.
    activeMin: 2
    passiveMin: 25
    equipment: pot
    dependsOn: [brown-beef]
    ingredientIds: [canned-tomatoes, dried-oregano, salt]
  - id: heat-water
    text:
      da: Sæt en stor gryde letsaltet vand over til pastaen, og bring det i kog under låg.
      en: Bring a large pan of lightly salted water to the boil for the pasta, with the lid on.
    activeMin: 1
    passiveMin: 8
    equipment: pot
  - id: boil-pasta
    text:
      da: Kom pastaen i det kogende vand, rør rundt, og kog den i ca. 9 minutter, så den stadig har bid.
      en: Add the pasta to the boiling water, stir and cook for about 9 minutes, so that it still has some bite.
    activeMin: 1
    passiveMin: 9
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [pasta]
  - id: drain-pasta
    text:
      da: Hæld vandet fra spaghettien, men gem lidt af kogevandet.
      en: Drain the spaghetti, saving a little of the cooking water.
    activeMin: 1
    dependsOn: [boil-pasta]
  - id: finish-sauce
    text:
      da: Spæd kødsovsen med lidt pastavand, smag til med peber, og fordel den over spaghettien.
      en: Loosen the sauce with a little pasta water, season with pepper and spoon it over the spaghetti.
    activeMin: 2
    dependsOn: [simmer-sauce, drain-pasta]
    ingredientIds: [black-pepper]
reheating:
  da: Varm sovsen i en gryde, vend pastaen i med en sjat vand, og varm videre, til det hele er rygende varmt.
  en: Warm the sauce in a pan, stir in the pasta with a splash of water and heat until piping hot.
