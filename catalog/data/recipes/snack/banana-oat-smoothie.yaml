name: { da: Banansmoothie med havre, en: Banana and oat smoothie }
description:
  da: En tyk og mild smoothie, der redder de brune bananer.
  en: A thick, mild smoothie that rescues brown bananas.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: oats, qty: 40, unit: g }
  - { ingredientId: banana, qty: 2, unit: pcs, note: { da: godt modne, en: very ripe } }
  - { ingredientId: milk, qty: 400, unit: ml }
  - { ingredientId: cardamom, qty: 0.25, unit: tsp }
steps:
  - id: grind-oats
    text:
      da: Blend havregrynene til fint mel.
      en: Blend the oats to a fine flour.
    activeMin: 1
    ingredientIds: [oats]
  - id: add-bananas
    text:
      da: Skræl bananerne, bræk dem i stykker, og kom dem i blenderen med kardemommen.
      en: Peel the bananas, break them up and add them to the blender with the cardamom.
    activeMin: 1
    dependsOn: [grind-oats]
    ingredientIds: [banana, cardamom]
  - id: blend
    text:
      da: Hæld den kolde mælk i, og blend, til smoothien er glat og skummende.
      en: Pour in the cold milk and blend until smooth and frothy.
    activeMin: 2
    dependsOn: [add-bananas]
    ingredientIds: [milk]
  - id: pour
    text:
      da: Hæld smoothien i glas eller flasker, og lad den tykne i 2 minutter.
      en: Pour the smoothie into glasses or bottles and let it thicken for 2 minutes.
    activeMin: 1
    passiveMin: 2
    dependsOn: [blend]
reheating:
  da: Drikkes kold samme dag. Ryst eller rør den først.
  en: Drink cold on the day. Shake or stir it first.
