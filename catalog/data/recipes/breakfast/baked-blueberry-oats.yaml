name:
  da: Bagt havregrød med blåbær
  en: Baked blueberry oats
description:
  da: Grød i firkanter med sprød top og bløde bær, der smager lidt af kage.
  en: Porridge in squares, with a crisp top and soft berries, and more than a hint of cake.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: banana, qty: 3, unit: pcs }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: milk, qty: 500, unit: ml }
  - { ingredientId: oats, qty: 280, unit: g }
  - { ingredientId: blueberries, qty: 250, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: cinnamon, qty: 1, unit: tsp }
  - { ingredientId: baking-powder, qty: 1.5, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
steps:
  - id: whisk-base
    text:
      da: Mos bananerne, og pisk dem sammen med æg og mælk.
      en: Mash the bananas and whisk in the eggs and milk.
    activeMin: 4
    ingredientIds: [banana, egg, milk]
  - id: add-oats
    text:
      da: Rør havregryn, bagepulver, kanel og salt i, og lad grynene suge i 5 minutter.
      en: Stir in the oats, baking powder, cinnamon and salt and leave to soak for 5 minutes.
    activeMin: 2
    passiveMin: 5
    dependsOn: [whisk-base]
    ingredientIds: [oats, baking-powder, cinnamon, salt]
  - id: fill-dish
    text:
      da: Smør et ovnfast fad med olien, og hæld grøden i, så den står ca. 3 cm højt. Skyl blåbærrene, hvis de er friske, og tryk dem let ned i overfladen.
      en: Grease a baking dish with the oil and pour in the oats about 3 cm deep. Rinse the blueberries if fresh and press them lightly into the top.
    activeMin: 2
    dependsOn: [add-oats]
    ingredientIds: [blueberries, rapeseed-oil]
  - id: bake-oats
    text:
      da: Bag grøden i 35 minutter, til den er gylden og fast i midten.
      en: Bake for 35 minutes, until golden and set in the centre.
    activeMin: 1
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [fill-dish]
  - id: cool-oats
    text:
      da: Tag fadet ud, og lad grøden sætte sig i 10 minutter, før du skærer den i firkanter.
      en: Take the dish out and leave for 10 minutes before cutting into squares.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-oats]
reheating:
  da: Spis grøden kold, eller varm stykkerne i mikroovnen, til de er rygende varme. Frys dem enkeltvis, og tø dem op i køleskabet.
  en: Eat cold, or microwave the squares until piping hot. Freeze them individually and thaw in the fridge.
