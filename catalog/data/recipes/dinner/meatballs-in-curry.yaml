name:
  da: Boller i karry
  en: Meatballs in curry sauce
description:
  da: Bløde kødboller i mild karrysovs med æble, gulerod og ris til.
  en: Tender poached meatballs in a mild curry sauce with apple and carrot, served with rice.
dishFamily: curry-sauce
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-pork, qty: 400, unit: g }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: milk, qty: 250, unit: ml }
  - { ingredientId: rice, qty: 350, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 5, unit: tbsp }
  - { ingredientId: water, qty: 700, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: curry-powder, qty: 3, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: mix-mince
    text:
      da: Rør kødet sejt med saltet. Rør æg, peber, to femtedele af melet og en femtedel af mælken i.
      en: Beat the mince with the salt until sticky. Mix in the egg, pepper, two fifths of the flour and a fifth of the milk.
    activeMin: 5
    ingredientIds: [minced-pork, salt, egg, wheat-flour, milk, black-pepper]
    ingredientShares: { wheat-flour: 0.4, milk: 0.2 }
  - id: poach-meatballs
    text:
      da: Kog vandet op med bouillonterningen. Sæt små boller i med en teske, og lad dem simre i 8 minutter, til de er 75 °C i midten.
      en: Bring the water to the boil with the stock cube. Drop in teaspoonfuls of the mince and simmer for 8 minutes, until 75 °C in the centre.
    activeMin: 8
    passiveMin: 8
    equipment: pot
    dependsOn: [mix-mince]
    ingredientIds: [water, vegetable-stock-cube]
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: soften-vegetables
    text:
      da: Fjern kernehuset, hak æble og løg, og skær de skrællede gulerødder i tynde skiver. Svits det hele med karryen i olien i 4 minutter.
      en: Chop the onions and cored apple and thinly slice the peeled carrots. Soften them in the oil with the curry powder for 4 minutes.
    activeMin: 11
    equipment: pot
    ingredientIds: [onion, apple, carrot, rapeseed-oil, curry-powder]
  - id: make-sauce
    text:
      da: Tag bollerne op, og gem kogevandet. Rør resten af melet i grøntsagerne, og spæd med resten af mælken og ca. to tredjedele af kogevandet. Lad sovsen simre i 8 minutter.
      en: Lift out the meatballs and keep the stock. Stir the remaining flour into the vegetables, then the rest of the milk and about two thirds of the poaching stock. Simmer for 8 minutes.
    activeMin: 3
    passiveMin: 8
    equipment: pot
    dependsOn: [poach-meatballs, soften-vegetables]
    ingredientIds: [wheat-flour, milk]
    ingredientShares: { wheat-flour: 0.6, milk: 0.8 }
  - id: finish-curry
    text:
      da: Varm bollerne igennem i karrysovsen, og anret dem med risene. Køl det, der skal gemmes, hurtigt ned.
      en: Heat the meatballs through in the curry sauce and portion out with the rice. Cool leftovers quickly.
    activeMin: 3
    equipment: pot
    dependsOn: [cook-rice, make-sauce]
reheating:
  da: Køl risene hurtigt ned, og genopvarm kun én gang. Varm det hele med en sjat vand under låg eller i mikroovnen, til det er rygende varmt.
  en: Cool the rice quickly and reheat it only once. Heat everything with a splash of water, covered, on the hob or in the microwave until piping hot.
