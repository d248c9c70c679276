name:
  da: Ovnbagt laks med dildcreme
  en: Baked salmon with dill sauce
description:
  da: Laks, sprøde kartofler og broccoli fra samme plade med en kold dildcreme til.
  en: Salmon, crisp potatoes and broccoli from one tray, with a cool dill sauce.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 900, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: salmon, qty: 500, unit: g }
  - { ingredientId: broccoli, qty: 500, unit: g }
  - { ingredientId: lemon, qty: 1, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: creme-fraiche, qty: 200, unit: g }
  - { ingredientId: dill, qty: 15, unit: g }
steps:
  - id: roast-potatoes
    text:
      da: Skrub kartoflerne, skær dem i både, og vend dem med olie og salt på en bageplade. Bag dem i 22 minutter.
      en: Scrub the potatoes, cut them into wedges and toss with oil and salt on a baking tray. Roast for 22 minutes.
    activeMin: 6
    passiveMin: 22
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [potato, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.5 }
  - id: prepare-salmon
    text:
      da: Skær laksen i portionsstykker, og krydr med salt, peber og revet citronskal. Del broccolien i buketter, og vend dem med olie.
      en: Cut the salmon into portions and season with salt, pepper and grated lemon zest. Cut the broccoli into florets and toss with oil.
    activeMin: 6
    ingredientIds: [salmon, broccoli, lemon, rapeseed-oil, salt, black-pepper]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.5 }
  - id: bake-salmon
    text:
      da: Vend kartoflerne, og læg laks og broccoli på pladen. Bag i ca. 15 minutter, til laksen er mat og deler sig i flager.
      en: Turn the potatoes and add the salmon and broccoli to the tray. Bake for about 15 minutes, until the salmon is opaque and flakes.
    activeMin: 2
    passiveMin: 15
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-potatoes, prepare-salmon]
  - id: mix-sauce
    text:
      da: Hak dilden, rør den i cremefraichen, og smag til med lidt af citronsaften.
      en: Chop the dill, stir it into the crème fraîche and sharpen with a little of the lemon juice.
    activeMin: 4
    dependsOn: [prepare-salmon]
    ingredientIds: [creme-fraiche, dill]
  - id: portion-salmon
    text:
      da: Pres resten af citronen over laksen, og anret fisk og grøntsager med dildcremen for sig.
      en: Squeeze the rest of the lemon over the salmon and portion out the fish and vegetables, with the sauce on the side.
    activeMin: 2
    dependsOn: [bake-salmon, mix-sauce]
reheating:
  da: Laksen er god kold. Ellers varmes fisk og grøntsager tildækket ved 180 °C i ca. 15 minutter, til de er rygende varme. Cremen spises kold.
  en: The salmon is good cold. Otherwise reheat the fish and vegetables, covered, at 180 °C for about 15 minutes until piping hot. Serve the sauce cold.
