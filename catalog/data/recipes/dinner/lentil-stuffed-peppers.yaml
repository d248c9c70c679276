name:
  da: Fyldte peberfrugter med linser
  en: Lentil-stuffed peppers
description:
  da: Søde, bagte peberfrugter med linser, valnødder og et låg af smeltet ost.
  en: Sweet roasted peppers with lentils, walnuts and a lid of melted cheese.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: lentils, qty: 150, unit: g, note: { da: grønne, en: green } }
  - { ingredientId: bell-pepper, qty: 4, unit: pcs }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: mushroom, qty: 250, unit: g }
  - { ingredientId: walnuts, qty: 50, unit: g }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: cottage-cheese, qty: 250, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: grated-cheese, qty: 175, unit: g }
steps:
  - id: boil-lentils
    text:
      da: Skyl linserne, bring dem i kog i rigeligt vand, og kog dem møre. Det tager ca. 28 minutter i alt.
      en: Rinse the lentils, bring to the boil in plenty of water and cook until tender, about 28 minutes in all.
    activeMin: 2
    passiveMin: 28
    equipment: pot
    ingredientIds: [lentils]
  - id: drain-lentils
    text:
      da: Hæld linserne i en sigte, og lad dem dryppe godt af.
      en: Tip the lentils into a sieve and let them drain well.
    activeMin: 1
    dependsOn: [boil-lentils]
  - id: roast-peppers
    text:
      da: Halvér peberfrugterne på langs, og fjern kernerne. Pensl med olie, og bag dem med åbningen opad i 15 minutter.
      en: Halve the peppers lengthways and remove the seeds. Brush with oil and roast cut side up for 15 minutes.
    activeMin: 5
    passiveMin: 15
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [bell-pepper, olive-oil]
    ingredientShares: { olive-oil: 0.5 }
  - id: fry-filling
    text:
      da: Hak løg, champignoner og valnødder, og steg dem i olie, til væden er væk. Rør tomatpuré og timian i.
      en: Chop the onion, mushrooms and walnuts and fry in oil until dry. Stir in the tomato purée and thyme.
    activeMin: 9
    equipment: pan
    ingredientIds: [onion, mushroom, walnuts, olive-oil, tomato-paste, dried-thyme]
    ingredientShares: { olive-oil: 0.5 }
  - id: mix-filling
    text:
      da: Rør linserne sammen med svampeblandingen, hytteost, salt og peber.
      en: Mix the lentils with the mushrooms, cottage cheese, salt and pepper.
    activeMin: 2
    dependsOn: [drain-lentils, fry-filling]
    ingredientIds: [cottage-cheese, salt, black-pepper]
  - id: bake-peppers
    text:
      da: Hæld væden ud af peberfrugterne, fyld dem, og drys med ost. Bag i 20 minutter, til osten er gylden.
      en: Tip any liquid out of the peppers, fill them and top with the cheese. Bake for 20 minutes, until golden.
    activeMin: 4
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-peppers, mix-filling]
    ingredientIds: [grated-cheese]
  - id: portion-peppers
    text:
      da: Tag peberfrugterne ud, og løft dem op i portioner med en stor ske.
      en: Take out the peppers and lift them into portions with a large spoon.
    activeMin: 1
    dependsOn: [bake-peppers]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
