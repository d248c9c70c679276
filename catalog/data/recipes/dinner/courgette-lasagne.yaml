name:
  da: Squashlasagne med hytteost
  en: Courgette lasagne
description:
  da: Bagte squashskiver træder i stedet for pasta mellem linsesovs og cremet ost.
  en: Roasted courgette stands in for pasta between lentil sauce and creamy cheese.
dishFamily: lasagne
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: courgette, qty: 900, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: lentils, qty: 100, unit: g, note: { da: røde, en: red } }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: water, qty: 250, unit: ml }
  - { ingredientId: dried-oregano, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: cottage-cheese, qty: 450, unit: g }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: grated-cheese, qty: 200, unit: g }
steps:
  - id: roast-courgettes
    text:
      da: Skær squashene på langs i ½ cm tykke skiver. Vend dem med olie og salt, og bag dem på bagepapir i 18 minutter, så de slipper væden.
      en: Slice the courgettes lengthways, 5 mm thick. Toss with oil and salt and roast on baking paper for 18 minutes to dry them out.
    activeMin: 7
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [courgette, olive-oil, salt]
    ingredientShares: { olive-oil: 0.33, salt: 0.5 }
  - id: simmer-sauce
    text:
      da: Hak løget, og steg det blødt i olie. Tilsæt skyllede linser, tomater, vand, oregano, salt og peber, og lad det simre tykt under låg.
      en: Chop the onion and soften it in oil. Add the rinsed lentils, tomatoes, water, oregano, salt and pepper, cover and simmer until thick.
    activeMin: 6
    passiveMin: 20
    equipment: pot
    ingredientIds:
      [onion, olive-oil, lentils, canned-tomatoes, water, dried-oregano, salt, black-pepper]
    ingredientShares: { olive-oil: 0.67, salt: 0.5 }
  - id: mix-filling
    text:
      da: Rør hytteosten sammen med æg og muskat.
      en: Mix the cottage cheese with the eggs and nutmeg.
    activeMin: 2
    ingredientIds: [cottage-cheese, egg, nutmeg]
  - id: bake-lasagne
    text:
      da: Dup squashen tør, og læg den i lag med sovs og hytteost i et fad. Drys med revet ost, og bag i 30 minutter.
      en: Pat the courgette dry and layer it in a dish with the sauce and cottage cheese. Top with the grated cheese and bake for 30 minutes.
    activeMin: 6
    passiveMin: 30
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-courgettes, simmer-sauce, mix-filling]
    ingredientIds: [grated-cheese]
  - id: rest-lasagne
    text:
      da: Lad lasagnen sætte sig i 10 minutter, før den skæres ud.
      en: Let the lasagne settle for 10 minutes before slicing.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-lasagne]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
