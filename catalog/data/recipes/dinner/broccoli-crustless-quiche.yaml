name:
  da: Broccolitærte uden bund
  en: Crustless broccoli quiche
description:
  da: Saftig æggetærte fuld af broccoli og ost, helt uden dej at rulle ud.
  en: A moist quiche full of broccoli and cheese, with no pastry to roll.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: broccoli, qty: 600, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: egg, qty: 8, unit: pcs }
  - { ingredientId: cottage-cheese, qty: 250, unit: g }
  - { ingredientId: grated-cheese, qty: 150, unit: g }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: sunflower-seeds, qty: 30, unit: g }
steps:
  - id: prepare-vegetables
    text:
      da: Del broccolien i små buketter, skræl stokken, og skær den i tern. Hak løget.
      en: Cut the broccoli into small florets, then peel and dice the stalk. Chop the onion.
    activeMin: 6
    ingredientIds: [broccoli, onion]
  - id: fry-vegetables
    text:
      da: Steg broccoli og løg i olie, til broccolien er klart grøn og næsten mør.
      en: Fry the broccoli and onion in oil until the broccoli is bright green and almost tender.
    activeMin: 6
    equipment: pan
    dependsOn: [prepare-vegetables]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.33 }
  - id: whisk-eggs
    text:
      da: Pisk æggene med hytteost, revet ost, muskat, salt og peber.
      en: Whisk the eggs with the cottage cheese, grated cheese, nutmeg, salt and pepper.
    activeMin: 3
    ingredientIds: [egg, cottage-cheese, grated-cheese, nutmeg, salt, black-pepper]
  - id: bake-quiche
    text:
      da: Kom grøntsagerne i et fad med bagepapir, og hæld æggemassen over. Bag i ca. 35 minutter, til midten er fast.
      en: Put the vegetables in a lined dish and pour over the egg mixture. Bake for about 35 minutes, until firm in the centre.
    activeMin: 3
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [fry-vegetables, whisk-eggs]
  - id: make-salad
    text:
      da: Skræl og riv gulerødderne, og vend dem med olie, eddike og solsikkekerner.
      en: Peel and grate the carrots and toss them with oil, the vinegar and the sunflower seeds.
    activeMin: 6
    ingredientIds: [carrot, rapeseed-oil, vinegar, sunflower-seeds]
    ingredientShares: { rapeseed-oil: 0.67 }
  - id: slice-quiche
    text:
      da: Lad tærten sætte sig et øjeblik, skær den ud, og anret den med råkosten ved siden af.
      en: Let the quiche settle for a moment, then slice it and portion it out with the salad on the side.
    activeMin: 2
    dependsOn: [bake-quiche, make-salad]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten. Hold det kolde tilbehør for sig, og frys det ikke.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre. Keep the cold sides separate and do not freeze them.
