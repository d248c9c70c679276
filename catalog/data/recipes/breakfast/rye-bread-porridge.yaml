name:
  da: Øllebrød med appelsin
  en: Rye bread porridge with orange
description:
  da: Rugbrødsrester kogt til mørk, blød grød uden øl, med rosiner, appelsin og kold mælk.
  en: Leftover rye bread simmered to a dark, soft porridge with raisins and orange, served with cold milk.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: rye-bread, qty: 560, unit: g }
  - { ingredientId: orange, qty: 1, unit: pcs, note: { da: økologisk, en: organic } }
  - { ingredientId: raisins, qty: 80, unit: g }
  - { ingredientId: milk, qty: 600, unit: ml }
  - { ingredientId: water, qty: 1200, unit: ml }
  - { ingredientId: cinnamon, qty: 1, unit: tsp }
steps:
  - id: soak-bread
    text:
      da: Bræk rugbrødet i små stykker i en gryde, hæld vandet over, og lad det bløde op i 20 minutter.
      en: Break the rye bread into small pieces in a saucepan, pour on the water and soak for 20 minutes.
    activeMin: 4
    passiveMin: 20
    ingredientIds: [rye-bread, water]
  - id: prepare-orange
    text:
      da: Vask appelsinen, riv det yderste af skallen fint, og pres saften.
      en: Wash the orange, finely grate the zest and squeeze the juice.
    activeMin: 3
    ingredientIds: [orange]
  - id: simmer-bread
    text:
      da: Kom rosiner og kanel i det udblødte brød, og bring det i kog under omrøring. Lad grøden simre under låg ved svageste varme i 12 minutter.
      en: Add the raisins and cinnamon to the soaked bread and bring to the boil, stirring. Cover and simmer on the lowest heat for 12 minutes.
    activeMin: 9
    passiveMin: 12
    equipment: pot
    dependsOn: [soak-bread]
    ingredientIds: [raisins, cinnamon]
  - id: blend-porridge
    text:
      da: Blend eller pisk grøden glat med appelsinsaft og -skal. Fordel den i skåle eller bøtter, og server den kolde mælk til.
      en: Blend or whisk the porridge smooth with the orange juice and zest. Divide between bowls or tubs and serve with the cold milk.
    activeMin: 3
    dependsOn: [prepare-orange, simmer-bread]
    ingredientIds: [milk]
reheating:
  da: Frys øllebrøden uden mælk, og tø den op i køleskabet. Varm den med en sjat vand under omrøring, til den er rygende varm, og hæld mælken på ved bordet.
  en: Freeze the porridge without the milk and thaw it in the fridge. Reheat with a splash of water, stirring, until piping hot, and pour on the milk at the table.
