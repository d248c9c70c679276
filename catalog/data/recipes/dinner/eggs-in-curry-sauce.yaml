name:
  da: Æg i karry med ris
  en: Eggs in curry sauce
description:
  da: Kogte æg i den milde, gule karrysovs med æble, som børn kender fra boller i karry.
  en: Boiled eggs in the mild, yellow Danish curry sauce with apple that children love.
dishFamily: curry-sauce
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: egg, qty: 8, unit: pcs }
  - { ingredientId: rice, qty: 260, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: curry-powder, qty: 1, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: milk, qty: 400, unit: ml }
  - { ingredientId: water, qty: 200, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: peas, qty: 300, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: heat-water
    text:
      da: Sæt en gryde vand over til æggene, og bring det i kog under låg.
      en: Bring a pan of water to the boil for the eggs, with the lid on.
    activeMin: 1
    passiveMin: 5
    equipment: pot
  - id: boil-eggs
    text:
      da: Sænk æggene ned i det kogende vand, og kog dem i 9 minutter.
      en: Lower the eggs into the boiling water and cook for 9 minutes.
    activeMin: 1
    passiveMin: 9
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [egg]
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: peel-eggs
    text:
      da: Køl æggene i koldt vand, pil dem, og halvér dem.
      en: Cool the eggs in cold water, then peel and halve them.
    activeMin: 5
    dependsOn: [boil-eggs]
  - id: fry-onion
    text:
      da: Hak løget, og riv æblet groft. Steg begge dele bløde i olien med karryen på en dyb pande.
      en: Chop the onion and coarsely grate the apple. Soften both in the oil with the curry powder in a deep frying pan.
    activeMin: 7
    equipment: pan
    ingredientIds: [onion, apple, rapeseed-oil, curry-powder]
  - id: simmer-sauce
    text:
      da: Rør melet i, og pisk mælk og vand i lidt ad gangen. Tilsæt bouillon og ærter, og lad sovsen småkoge i 5 minutter.
      en: Stir in the flour and gradually whisk in the milk and water. Add the stock cube and peas and simmer for 5 minutes.
    activeMin: 4
    passiveMin: 5
    equipment: pan
    dependsOn: [fry-onion]
    ingredientIds: [wheat-flour, milk, water, vegetable-stock-cube, peas]
  - id: finish-dish
    text:
      da: Smag sovsen til med salt og peber, læg æggene i, og anret med risene. Køl det, der skal gemmes, hurtigt ned.
      en: Season the sauce with salt and pepper, add the eggs and portion out with the rice. Cool leftovers quickly.
    activeMin: 2
    dependsOn: [cook-rice, peel-eggs, simmer-sauce]
    ingredientIds: [salt, black-pepper]
reheating:
  da: Varm sovs og æg nænsomt i en gryde og risene med en sjat vand, til alt er rygende varmt. Ris må kun genopvarmes én gang.
  en: Reheat the sauce and eggs gently in a pan, and the rice with a splash of water, until piping hot. Reheat rice only once.
