name:
  da: Forloren hare
  en: Danish meatloaf
description:
  da: Saftigt farsbrød med røget paprikaskorpe, ovnkartofler, rosenkål og mild sovs.
  en: A juicy meatloaf with a smoked paprika crust, roast potatoes, sprouts and a mild gravy.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-pork-veal, qty: 500, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: oats, qty: 40, unit: g }
  - { ingredientId: milk, qty: 400, unit: ml }
  - { ingredientId: potato, qty: 800, unit: g }
  - { ingredientId: brussels-sprouts, qty: 500, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 0.5, unit: pcs }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: balsamic-vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: mix-mince
    text:
      da: Rør kødet sejt med to tredjedele af saltet. Riv løget, og rør det i med æg, havregryn, peber og en fjerdedel af mælken.
      en: Beat the mince with two thirds of the salt until sticky. Grate in the onion and mix in the egg, oats, pepper and a quarter of the milk.
    activeMin: 6
    ingredientIds: [minced-pork-veal, salt, onion, egg, oats, milk, black-pepper]
    ingredientShares: { salt: 0.67, milk: 0.25 }
  - id: shape-loaf
    text:
      da: Form farsen til et 6 cm højt brød i et lille fad. Rør røget paprika med halvdelen af olien, og pensl brødet med det.
      en: Shape into a loaf 6 cm high in a small baking dish. Mix the smoked paprika with half of the oil and brush it over.
    activeMin: 3
    dependsOn: [mix-mince]
    ingredientIds: [smoked-paprika, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: cut-vegetables
    text:
      da: Skrub kartoflerne, skær dem i både, og rens rosenkålen. Vend dem hver for sig med resten af olien og saltet. Bred kartoflerne ud på en bageplade, og vent med rosenkålen.
      en: Scrub the potatoes, cut into wedges and trim the sprouts. Toss them separately in the remaining oil and salt. Spread the potatoes on a baking tray and set the sprouts aside.
    activeMin: 8
    ingredientIds: [potato, brussels-sprouts, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.33 }
  - id: bake-loaf
    text:
      da: Sæt farsbrød og kartofler i ovnen, og bag i 25 minutter.
      en: Put the meatloaf and potatoes in the oven and bake for 25 minutes.
    activeMin: 1
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [shape-loaf, cut-vegetables]
  - id: add-sprouts
    text:
      da: Læg rosenkålen ved kartoflerne, og hæld vandet i fadet med kødet. Bag i ca. 22 minutter mere, til farsbrødet er 75 °C i midten.
      en: Add the sprouts to the potatoes and pour the water around the loaf. Bake for about 22 minutes more, until the loaf is 75 °C in the centre.
    activeMin: 2
    passiveMin: 22
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [bake-loaf]
    ingredientIds: [water]
  - id: make-gravy
    text:
      da: Pisk melet ud i resten af mælken, og kog det i 5 minutter med skyen fra fadet, bouillon og balsamico. Skær kødet i skiver, og anret det hele.
      en: Whisk the flour into the remaining milk and simmer for 5 minutes with the meat juices, stock cube and balsamic. Slice the loaf and portion everything out.
    activeMin: 7
    equipment: pot
    dependsOn: [add-sprouts]
    ingredientIds: [milk, wheat-flour, vegetable-stock-cube, balsamic-vinegar]
    ingredientShares: { milk: 0.75 }
reheating:
  da: Skær farsbrødet i skiver, og varm dem i sovsen under låg. Varm grøntsagerne i ovnen eller mikroovnen. Alt skal være rygende varmt.
  en: Slice the loaf and warm it in the gravy, covered. Reheat the vegetables in the oven or microwave. Everything must be piping hot.
