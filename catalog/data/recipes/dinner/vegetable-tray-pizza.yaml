name:
  da: Bradepandepizza med grønt
  en: Vegetable tray pizza
description:
  da: Fredagspizza med luftig, grov bund, mozzarella, peberfrugt og champignon.
  en: Friday pizza with a light wholemeal base, mozzarella, pepper and mushrooms.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: yeast, qty: 20, unit: g }
  - { ingredientId: water, qty: 300, unit: ml }
  - { ingredientId: wheat-flour, qty: 310, unit: g }
  - { ingredientId: wholemeal-flour, qty: 140, unit: g }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: dried-oregano, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: mushroom, qty: 200, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: mozzarella, qty: 250, unit: g }
steps:
  - id: knead-dough
    text:
      da: Rør gæren ud i lunkent vand. Ælt begge slags mel, olie og salt i, til dejen er smidig, og lad den hæve tildækket i 45 minutter.
      en: Dissolve the yeast in lukewarm water. Knead in both flours, the oil and salt until supple, cover and leave to rise for 45 minutes.
    activeMin: 10
    passiveMin: 45
    ingredientIds: [yeast, water, wheat-flour, wholemeal-flour, olive-oil, salt]
    ingredientShares: { salt: 0.67 }
  - id: reduce-sauce
    text:
      da: Kog tomaterne med oregano, salt og peber uden låg, til sovsen er tyk.
      en: Simmer the tomatoes with the oregano, salt and pepper, uncovered, until thick.
    activeMin: 2
    passiveMin: 12
    equipment: pot
    ingredientIds: [canned-tomatoes, dried-oregano, salt, black-pepper]
    ingredientShares: { salt: 0.33 }
  - id: slice-toppings
    text:
      da: Skær peberfrugter, champignoner og løg i tynde skiver. Dup mozzarellaen tør, og riv den i stykker.
      en: Thinly slice the peppers, mushrooms and onion. Pat the mozzarella dry and tear it into pieces.
    activeMin: 7
    ingredientIds: [bell-pepper, mushroom, onion, mozzarella]
  - id: bake-pizza
    text:
      da: Tryk dejen ud i en bradepande med bagepapir, og fordel sovs, grønt og ost på den. Bag nederst i ovnen i ca. 20 minutter, til bunden er gylden.
      en: Press the dough into a lined roasting tin and add the sauce, vegetables and cheese. Bake low in the oven for about 20 minutes, until the base is golden.
    activeMin: 7
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [knead-dough, reduce-sauce, slice-toppings]
  - id: slice-pizza
    text:
      da: Træk pizzaen over på en rist, så bunden holder sig sprød, og klip den i firkanter.
      en: Slide the pizza onto a rack to keep the base crisp and cut it into squares.
    activeMin: 2
    dependsOn: [bake-pizza]
reheating:
  da: Varm pizzaen ved 200 °C i ca. 8 minutter, til den er rygende varm. Den er også god kold i madpakken.
  en: Reheat the pizza at 200 °C for about 8 minutes, until piping hot. It is also good cold in a lunchbox.
