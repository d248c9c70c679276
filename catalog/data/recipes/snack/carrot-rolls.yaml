name: { da: Grove gulerodsboller, en: Wholemeal carrot rolls }
description:
  da: Saftige boller med gulerod og havregryn, lige til at tage op af fryseren.
  en: Moist rolls with carrot and oats, ready to take from the freezer.
servingsBase: 10
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: carrot, qty: 3, unit: pcs }
  - { ingredientId: yeast, qty: 25, unit: g }
  - { ingredientId: water, qty: 350, unit: ml, note: { da: lunkent, en: lukewarm } }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: oats, qty: 80, unit: g }
  - { ingredientId: wholemeal-flour, qty: 200, unit: g }
  - { ingredientId: wheat-flour, qty: 320, unit: g }
steps:
  - id: grate-carrots
    text:
      da: Skræl gulerødderne, og riv dem fint.
      en: Peel and finely grate the carrots.
    activeMin: 4
    ingredientIds: [carrot]
  - id: mix-dough
    text:
      da: Rør gæren ud i det lunkne vand. Rør gulerod, olie, salt, havregryn og fuldkornsmel i.
      en: Dissolve the yeast in the lukewarm water. Stir in the carrot, oil, salt, oats and wholemeal flour.
    activeMin: 3
    dependsOn: [grate-carrots]
    ingredientIds: [yeast, water, rapeseed-oil, salt, oats, wholemeal-flour]
  - id: knead-dough
    text:
      da: Ælt hvedemelet i, til dejen er smidig og lidt klistret. Dæk den til, og lad den hæve lunt i 35 minutter.
      en: Knead in the plain flour until the dough is supple and slightly sticky. Cover and leave to rise somewhere warm for 35 minutes.
    activeMin: 7
    passiveMin: 35
    dependsOn: [mix-dough]
    ingredientIds: [wheat-flour]
  - id: shape-rolls
    text:
      da: Form en bolle pr. portion med våde hænder, og sæt dem på en plade med bagepapir. Lad dem efterhæve i 15 minutter.
      en: With wet hands, shape one roll per portion and put them on a lined baking tray. Leave to prove for 15 minutes.
    activeMin: 5
    passiveMin: 15
    dependsOn: [knead-dough]
  - id: bake-rolls
    text:
      da: Bag bollerne ved 200 °C i ca. 24 minutter, til de er gyldne og lyder hule, når du banker på bunden.
      en: Bake the rolls at 200 °C for about 24 minutes, until they are golden and sound hollow when tapped underneath.
    activeMin: 1
    passiveMin: 24
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [shape-rolls]
  - id: cool-rolls
    text:
      da: Lad bollerne køle af på en rist i mindst 10 minutter. De skal være helt kolde, før de kommer i pose.
      en: Cool the rolls on a rack for at least 10 minutes. They must be completely cold before you bag them.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-rolls]
reheating:
  da: Tø bollerne op på køkkenbordet. Flæk og rist dem, eller lun dem 5 minutter ved 180 °C.
  en: Thaw the rolls at room temperature. Split and toast them, or warm them for 5 minutes at 180 °C.
