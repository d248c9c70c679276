name: { da: Havrebarer med banan, en: Banana oat bars }
description:
  da: Bløde barer af havregryn og modne bananer, helt uden tilsat sukker.
  en: Chewy bars of oats and ripe bananas, with no added sugar.
servingsBase: 6
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: banana, qty: 3, unit: pcs, note: { da: godt modne, en: very ripe } }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: oats, qty: 200, unit: g }
  - { ingredientId: raisins, qty: 50, unit: g }
  - { ingredientId: cinnamon, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
steps:
  - id: mash-bananas
    text:
      da: Skræl bananerne, mos dem glatte, og rør olien i.
      en: Peel the bananas, mash them until smooth and stir in the oil.
    activeMin: 3
    ingredientIds: [banana, rapeseed-oil]
  - id: mix-dough
    text:
      da: Rør havregryn, rosiner, kanel og salt i. Lad grynene suge i 10 minutter.
      en: Stir in the oats, raisins, cinnamon and salt. Leave the oats to soak for 10 minutes.
    activeMin: 2
    passiveMin: 10
    dependsOn: [mash-bananas]
    ingredientIds: [oats, raisins, cinnamon, salt]
  - id: bake-bars
    text:
      da: Pres massen fast i et lag på 2 cm i en form med bagepapir. Bag ved 180 °C i 25 minutter, til kanterne er gyldne.
      en: Press the mixture firmly into a lined tin in a 2 cm layer. Bake at 180 °C for 25 minutes, until golden at the edges.
    activeMin: 3
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [mix-dough]
  - id: cool-bars
    text:
      da: Tag formen ud, og lad kagen sætte sig i 15 minutter.
      en: Take the tin out and let the slab firm up for 15 minutes.
    activeMin: 1
    passiveMin: 15
    dependsOn: [bake-bars]
  - id: cut-bars
    text:
      da: Løft kagen op i papiret, og skær den i to barer pr. portion.
      en: Lift the slab out on the paper and cut it into two bars per portion.
    activeMin: 2
    dependsOn: [cool-bars]
reheating:
  da: Spises kolde. Læg dem frosne i madkassen om morgenen, så er de tøet op til eftermiddag.
  en: Eat cold. Put them in a lunch box frozen in the morning and they will have thawed by the afternoon.
