name: { da: Kerneknækbrød, en: Seed crackers }
description:
  da: Tynde, sprøde knækbrød fyldt med kerner og frø.
  en: Thin, brittle crackers packed with seeds.
servingsBase: 8
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: sunflower-seeds, qty: 120, unit: g }
  - { ingredientId: pumpkin-seeds, qty: 60, unit: g }
  - { ingredientId: sesame-seeds, qty: 50, unit: g }
  - { ingredientId: chia-seeds, qty: 40, unit: g }
  - { ingredientId: cornflour, qty: 50, unit: g }
  - { ingredientId: salt, qty: 0.75, unit: tsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 200, unit: ml }
steps:
  - id: mix-seeds
    text:
      da: Bland alle kerner og frø med majsstivelse og salt.
      en: Mix all the seeds with the cornflour and salt.
    activeMin: 2
    ingredientIds: [sunflower-seeds, pumpkin-seeds, sesame-seeds, chia-seeds, cornflour, salt]
  - id: soak-seeds
    text:
      da: Kog vandet, og rør det i sammen med olien. Lad massen stå i 10 minutter, til den er tyk og klæbrig.
      en: Boil the water and stir it in with the oil. Leave for 10 minutes, until thick and sticky.
    activeMin: 3
    passiveMin: 10
    dependsOn: [mix-seeds]
    ingredientIds: [water, rapeseed-oil]
  - id: roll-dough
    text:
      da: Rul massen ud til 2–3 mm mellem to ark bagepapir, om nødvendigt ad flere omgange. Træk den over på en plade, fjern det øverste ark, og rids firkanter.
      en: Roll the mixture 2–3 mm thick between two sheets of baking paper, in batches if needed. Slide it onto a tray, peel off the top sheet and score into squares.
    activeMin: 5
    dependsOn: [soak-seeds]
  - id: bake-crackers
    text:
      da: Bag ved 150 °C i 50 minutter, til knækbrødet er gyldent og tørt helt ind til midten.
      en: Bake at 150 °C for 50 minutes, until golden and dry right to the middle.
    activeMin: 1
    passiveMin: 50
    equipment: oven
    ovenTemperatureC: 150
    dependsOn: [roll-dough]
  - id: cool-crackers
    text:
      da: Lad knækbrødet køle af på en rist i 15 minutter, og knæk det langs ridserne.
      en: Cool on a rack for 15 minutes, then snap along the scored lines.
    activeMin: 1
    passiveMin: 15
    dependsOn: [bake-crackers]
reheating:
  da: Opbevares tørt og lufttæt. Fra fryseren tør de op på få minutter.
  en: Store dry and airtight. From the freezer they thaw in a few minutes.
