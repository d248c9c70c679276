name: { da: Pizzasnegle, en: Pizza swirls }
description:
  da: Bløde snegle med tomat, oregano og smeltet ost til madkassen.
  en: Soft swirls with tomato, oregano and melted cheese for the lunch box.
servingsBase: 8
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: yeast, qty: 25, unit: g }
  - { ingredientId: water, qty: 250, unit: ml, note: { da: lunkent, en: lukewarm } }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: wholemeal-flour, qty: 150, unit: g }
  - { ingredientId: wheat-flour, qty: 250, unit: g }
  - { ingredientId: tomato-paste, qty: 140, unit: g }
  - { ingredientId: dried-oregano, qty: 1, unit: tbsp }
  - { ingredientId: grated-cheese, qty: 150, unit: g }
steps:
  - id: knead-dough
    text:
      da: Rør gæren ud i det lunkne vand. Ælt olie, salt og begge slags mel i, men gem lidt hvedemel til udrulning. Lad dejen hæve tildækket i 30 minutter.
      en: Dissolve the yeast in the lukewarm water. Knead in the oil, salt and both flours, keeping back a little plain flour for rolling. Cover and leave to rise for 30 minutes.
    activeMin: 8
    passiveMin: 30
    ingredientIds: [yeast, water, olive-oil, salt, wholemeal-flour, wheat-flour]
    ingredientShares: { wheat-flour: 0.9 }
  - id: roll-dough
    text:
      da: Drys bordet med resten af melet, og rul dejen ud til et rektangel, der er 5 mm tykt.
      en: Dust the worktop with the rest of the flour and roll the dough into a rectangle 5 mm thick.
    activeMin: 4
    dependsOn: [knead-dough]
    ingredientIds: [wheat-flour]
    ingredientShares: { wheat-flour: 0.1 }
  - id: fill-dough
    text:
      da: Smør tomatpuré på dejen, drys med oregano og ost, og rul den stramt sammen fra den lange side.
      en: Spread the dough with the tomato purée, scatter with the oregano and cheese and roll it up tightly from a long side.
    activeMin: 3
    dependsOn: [roll-dough]
    ingredientIds: [tomato-paste, dried-oregano, grated-cheese]
  - id: cut-swirls
    text:
      da: Skær rullen i to snegle pr. portion. Læg dem på en plade med bagepapir, og lad dem efterhæve i 15 minutter.
      en: Cut the roll into two swirls per portion. Lay them on a lined baking tray and leave to prove for 15 minutes.
    activeMin: 3
    passiveMin: 15
    dependsOn: [fill-dough]
  - id: bake-swirls
    text:
      da: Bag sneglene ved 200 °C i 16 minutter, til de er gyldne, og osten bobler.
      en: Bake the swirls at 200 °C for 16 minutes, until golden and the cheese is bubbling.
    activeMin: 1
    passiveMin: 16
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [cut-swirls]
  - id: cool-swirls
    text:
      da: Flyt sneglene over på en rist, og lad dem dampe af i 5 minutter.
      en: Move the swirls to a rack and let them cool for 5 minutes.
    activeMin: 1
    passiveMin: 5
    dependsOn: [bake-swirls]
reheating:
  da: Tø sneglene op i køleskabet. Spis dem kolde, eller varm dem 6–8 minutter ved 180 °C, til de er rygende varme.
  en: Thaw the swirls in the fridge. Eat cold, or heat for 6–8 minutes at 180 °C until piping hot.
