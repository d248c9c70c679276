name: { da: Æggemuffins med spinat og feta, en: Spinach and feta egg muffins }
description:
  da: Små, bagte omeletter, der smager godt både lune og kolde.
  en: Small baked omelettes that are good warm or cold.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: spinach, qty: 125, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: egg, qty: 6, unit: pcs }
  - { ingredientId: feta, qty: 100, unit: g }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: chop-vegetables
    text:
      da: Pil løget, og hak det fint. Skyl spinaten, og hak den groft.
      en: Peel and finely chop the onion. Rinse and roughly chop the spinach.
    activeMin: 3
    ingredientIds: [spinach, onion]
  - id: fry-vegetables
    text:
      da: Steg løget blødt i halvdelen af olien. Tilsæt spinaten, og steg, til væden er fordampet.
      en: Soften the onion in half of the oil. Add the spinach and fry until its liquid has evaporated.
    activeMin: 6
    equipment: pan
    dependsOn: [chop-vegetables]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: mix-eggs
    text:
      da: Pisk æggene med muskatnød og peber. Smuldr fetaen i, og vend spinat og løg i.
      en: Whisk the eggs with the nutmeg and pepper. Crumble in the feta and fold in the spinach and onion.
    activeMin: 3
    dependsOn: [fry-vegetables]
    ingredientIds: [egg, feta, nutmeg, black-pepper]
  - id: bake-muffins
    text:
      da: Smør to muffinforme pr. portion med resten af olien, og fordel massen i dem. Bag ved 180 °C i 18 minutter, til midten er fast.
      en: Grease two muffin moulds per portion with the rest of the oil and fill them. Bake at 180 °C for 18 minutes, until set in the centre.
    activeMin: 3
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [mix-eggs]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: release-muffins
    text:
      da: Løsn kanterne med en kniv, og lad muffinsene sætte sig i 5 minutter, før du tager dem ud.
      en: Loosen the edges with a knife and let the muffins settle for 5 minutes before turning them out.
    activeMin: 1
    passiveMin: 5
    dependsOn: [bake-muffins]
reheating:
  da: Tøs op i køleskabet. Spis dem kolde, eller varm dem cirka 1 minut i mikroovnen, til de er rygende varme.
  en: Thaw in the fridge. Eat cold, or microwave for about 1 minute until piping hot.
