name:
  da: Grove morgenboller med ost
  en: Oat breakfast rolls with cheese
description:
  da: Sprøde havreboller, der røres med en ske og sættes direkte på pladen.
  en: Crusty oat rolls, stirred with a spoon and dropped straight onto the tray.
servingsBase: 6
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: yeast, qty: 25, unit: g }
  - { ingredientId: oats, qty: 125, unit: g }
  - { ingredientId: wholemeal-flour, qty: 200, unit: g }
  - { ingredientId: wheat-flour, qty: 300, unit: g }
  - { ingredientId: firm-cheese, qty: 240, unit: g }
  - { ingredientId: water, qty: 500, unit: ml }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
steps:
  - id: soak-oats
    text:
      da: Rør gæren ud i det håndlune vand. Tilsæt fire femtedele af havregrynene, og lad dem suge i 5 minutter.
      en: Dissolve the yeast in the lukewarm water. Add four fifths of the oats and leave to soak for 5 minutes.
    activeMin: 2
    passiveMin: 5
    ingredientIds: [yeast, water, oats]
    ingredientShares: { oats: 0.8 }
  - id: stir-dough
    text:
      da: Rør begge slags mel og saltet i, og rør kraftigt, til dejen er sej og klistret. Lad den hæve tildækket et lunt sted i 40 minutter.
      en: Add both flours and the salt and beat hard to a sticky, elastic dough. Cover and leave to rise somewhere warm for 40 minutes.
    activeMin: 6
    passiveMin: 40
    dependsOn: [soak-oats]
    ingredientIds: [wholemeal-flour, wheat-flour, salt]
  - id: shape-rolls
    text:
      da: Sæt to klatter dej pr. portion på en plade med bagepapir; brug en våd ske. Drys med resten af grynene, og lad bollerne efterhæve i 15 minutter.
      en: With a wet spoon, drop two mounds of dough per portion onto a lined tray. Sprinkle with the remaining oats and leave to rise for 15 minutes.
    activeMin: 4
    passiveMin: 15
    dependsOn: [stir-dough]
    ingredientIds: [oats]
    ingredientShares: { oats: 0.2 }
  - id: bake-rolls
    text:
      da: Bag bollerne i ca. 18 minutter, til de er gyldne og lyder hule, når du banker på bunden.
      en: Bake for about 18 minutes, until golden and hollow-sounding when tapped underneath.
    activeMin: 1
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [shape-rolls]
  - id: cool-rolls
    text:
      da: Lad bollerne køle af på en rist i mindst 10 minutter. Flæk dem, og læg osten på, når de skal spises.
      en: Cool the rolls on a rack for at least 10 minutes. Split them and add the cheese when you are ready to eat.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-rolls]
    ingredientIds: [firm-cheese]
reheating:
  da: Frys bollerne uden ost. Lun dem fra frost i ca. 15 minutter ved 180 °C, eller tø dem op, og flæk og rist dem.
  en: Freeze the rolls without the cheese. Warm from frozen for about 15 minutes at 180 °C, or thaw, split and toast them.
