name:
  da: Frikadeller med stuvet hvidkål
  en: Frikadeller with creamed cabbage
description:
  da: Sprødstegte deller, kogte kartofler og blød hvidkål med muskat, som hos mormor.
  en: Crisp Danish meatballs with boiled potatoes and soft, nutmeg-scented cabbage.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-pork-veal, qty: 500, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: oats, qty: 50, unit: g }
  - { ingredientId: milk, qty: 500, unit: ml }
  - { ingredientId: potato, qty: 900, unit: g }
  - { ingredientId: white-cabbage, qty: 700, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: mix-mince
    text:
      da: Rør kødet sejt med to tredjedele af saltet. Riv løget, og rør det i med æg, havregryn, peber og en femtedel af mælken. Lad farsen hvile på køl i 15 minutter.
      en: Beat the mince with two thirds of the salt until sticky. Grate in the onion and mix in the egg, oats, pepper and a fifth of the milk. Chill for 15 minutes.
    activeMin: 6
    passiveMin: 15
    ingredientIds: [minced-pork-veal, salt, onion, egg, oats, milk, black-pepper]
    ingredientShares: { salt: 0.67, milk: 0.2 }
  - id: boil-potatoes
    text:
      da: Skrub kartoflerne, dæk dem med letsaltet vand, bring dem i kog, og kog dem møre. Det tager ca. 25 minutter i alt.
      en: Scrub the potatoes, cover with lightly salted water, bring to the boil and cook until tender, about 25 minutes in all.
    activeMin: 5
    passiveMin: 25
    equipment: pot
    ingredientIds: [potato]
  - id: boil-cabbage
    text:
      da: Skær kålen i grove tern, og kog den under låg i lidt vand i 15 minutter, til den er mør.
      en: Cut the cabbage into rough squares and cook it, covered, in a little water for 15 minutes until tender.
    activeMin: 4
    passiveMin: 15
    equipment: pot
    ingredientIds: [white-cabbage]
  - id: cream-cabbage
    text:
      da: Hæld vandet fra kålen. Pisk melet ud i resten af mælken, hæld det over, og kog igennem i 5 minutter under omrøring. Krydr med muskat og resten af saltet.
      en: Drain the cabbage. Whisk the flour into the remaining milk, pour it over and simmer for 5 minutes, stirring. Season with nutmeg and the remaining salt.
    activeMin: 6
    equipment: pot
    dependsOn: [boil-cabbage]
    ingredientIds: [milk, wheat-flour, nutmeg, salt]
    ingredientShares: { milk: 0.8, salt: 0.33 }
  - id: fry-meatballs
    text:
      da: Form frikadeller med en ske, og steg dem i olien ved middel varme i 5-6 minutter på hver side, til de er 75 °C i midten.
      en: Shape the meatballs with a spoon and fry in the oil over a medium heat for 5–6 minutes a side, until 75 °C in the centre.
    activeMin: 13
    equipment: pan
    dependsOn: [mix-mince]
    ingredientIds: [rapeseed-oil]
  - id: drain-potatoes
    text:
      da: Hæld vandet fra kartoflerne, og lad dem dampe af.
      en: Drain the potatoes and let them steam dry.
    activeMin: 1
    dependsOn: [boil-potatoes]
  - id: portion-meal
    text:
      da: Anret kartoflerne med frikadeller og stuvet kål. Skal en portion fryses, så mos kartoflerne groft ind i kålen, for hele kartofler bliver melede i fryseren.
      en: Portion out the potatoes with the meatballs and creamed cabbage. In portions for the freezer, crush the potatoes into the cabbage, as whole ones turn grainy.
    activeMin: 2
    dependsOn: [cream-cabbage, fry-meatballs, drain-potatoes]
reheating:
  da: Varm frikadeller og kartofler på panden under låg og kålen i en gryde med en sjat vand, til alt er rygende varmt.
  en: Reheat the meatballs and potatoes in a covered frying pan, and the cabbage in a saucepan with a splash of water, until piping hot.
