name:
  da: Chili sin carne
  en: Chilli sin carne
description:
  da: Mild, fyldig bønnegryde med kanel og spidskommen, som mætter for små penge.
  en: A mild, hearty pot of beans with cinnamon and cumin that costs very little.
dishFamily: chili
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: rapeseed-oil, qty: 4, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.25, unit: tsp }
  - { ingredientId: kidney-beans, qty: 1200, unit: g }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: rice, qty: 260, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: chop-vegetables
    text:
      da: Hak løgene. Skræl gulerødderne, og skær dem i små tern.
      en: Chop the onions. Peel the carrots and cut them into small dice.
    activeMin: 7
    ingredientIds: [onion, carrot]
  - id: fry-vegetables
    text:
      da: Steg løg og gulerod i olien, til løget er gyldent. Rør spidskommen, røget paprika, kanel og chiliflager i.
      en: Fry the onion and carrot in the oil until the onion is golden. Stir in the cumin, smoked paprika, cinnamon and chilli flakes.
    activeMin: 6
    equipment: pot
    dependsOn: [chop-vegetables]
    ingredientIds: [rapeseed-oil, cumin, smoked-paprika, cinnamon, chili-flakes]
  - id: simmer-chili
    text:
      da: Skyl bønnerne, og tilsæt dem med tomater, vand og bouillon. Lad chilien simre med låget på klem i 25 minutter.
      en: Rinse the beans and add them with the tomatoes, water and stock cube. Simmer with the lid ajar for 25 minutes.
    activeMin: 3
    passiveMin: 25
    equipment: pot
    dependsOn: [fry-vegetables]
    ingredientIds: [kidney-beans, canned-tomatoes, water, vegetable-stock-cube]
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: finish-chili
    text:
      da: Mos nogle af bønnerne mod grydens side, så sovsen tykner. Smag til med eddike, salt og peber, og anret chilien med risene. Køl det, der skal gemmes, hurtigt ned.
      en: Crush some of the beans against the pan to thicken the sauce. Season with the vinegar, salt and pepper and portion out with the rice. Cool leftovers quickly.
    activeMin: 3
    dependsOn: [simmer-chili, cook-rice]
    ingredientIds: [vinegar, salt, black-pepper]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm. Køl ris hurtigt ned, og varm dem kun op én gang.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot. Cool rice quickly and reheat it only once.
