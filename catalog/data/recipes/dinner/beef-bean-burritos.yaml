name:
  da: Burritos med oksekød og bønner
  en: Beef and bean burritos
description:
  da: Ovnbagte ruller med mildt krydret kød, sorte bønner, majs og smeltet ost.
  en: Baked wraps filled with mildly spiced beef, black beans, sweetcorn and melted cheese.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-beef, qty: 300, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: black-beans, qty: 800, unit: g }
  - { ingredientId: sweetcorn, qty: 150, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: tortilla, qty: 6, unit: pcs }
  - { ingredientId: grated-cheese, qty: 80, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
steps:
  - id: chop-vegetables
    text:
      da: Hak løget, og skær peberfrugterne i små tern.
      en: Chop the onion and finely dice the peppers.
    activeMin: 5
    ingredientIds: [onion, bell-pepper]
  - id: brown-beef
    text:
      da: Brun kødet i olien, til intet er rødt. Tilsæt løg, peberfrugt, spidskommen og røget paprika, og steg i 3 minutter.
      en: Brown the beef in the oil until no pink is left. Add the onion, peppers, cumin and smoked paprika and fry for 3 minutes.
    activeMin: 8
    equipment: pan
    dependsOn: [chop-vegetables]
    ingredientIds: [minced-beef, rapeseed-oil, cumin, smoked-paprika]
  - id: simmer-filling
    text:
      da: Dræn majsen, og skyl bønnerne. Rør dem i med tomater og salt, og lad fyldet koge tykt uden låg i 10 minutter.
      en: Drain the sweetcorn and rinse the beans. Stir them in with the tomatoes and salt and simmer uncovered for 10 minutes until thick.
    activeMin: 3
    passiveMin: 10
    equipment: pan
    dependsOn: [brown-beef]
    ingredientIds: [black-beans, sweetcorn, canned-tomatoes, salt]
  - id: roll-burritos
    text:
      da: Fordel fyldet på tortillaerne, fold enderne ind, og rul stramt. Læg dem i et fad med samlingen nedad, fordel overskydende fyld omkring dem, og drys osten over.
      en: Divide the filling between the tortillas, fold in the ends and roll tightly. Lay them seam down in a baking dish, spoon any spare filling around them and scatter over the cheese.
    activeMin: 5
    dependsOn: [simmer-filling]
    ingredientIds: [tortilla, grated-cheese]
  - id: bake-burritos
    text:
      da: Bag rullerne i 12 minutter, til osten bobler, og kanterne er sprøde. Skær dem over på skrå.
      en: Bake for 12 minutes, until the cheese bubbles and the edges are crisp. Cut them in half on the slant.
    activeMin: 1
    passiveMin: 12
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roll-burritos]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes or in the microwave, until piping hot in the centre.
