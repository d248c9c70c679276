name:
  da: Laksetærte med broccoli
  en: Salmon and broccoli tart
description:
  da: Tærte med laks og broccoli på en havrebund, der blot trykkes ud i formen.
  en: A salmon and broccoli tart on an oat crust that is simply pressed into the tin.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: wheat-flour, qty: 130, unit: g }
  - { ingredientId: oats, qty: 70, unit: g }
  - { ingredientId: rapeseed-oil, qty: 4, unit: tbsp }
  - { ingredientId: water, qty: 70, unit: ml }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: broccoli, qty: 400, unit: g }
  - { ingredientId: salmon, qty: 250, unit: g }
  - { ingredientId: egg, qty: 4, unit: pcs }
  - { ingredientId: cottage-cheese, qty: 250, unit: g }
  - { ingredientId: milk, qty: 100, unit: ml }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: press-crust
    text:
      da: Rør mel, havregryn, olie, vand og salt til en dej. Tryk den tyndt ud i en tærteform og op ad kanten, og prik bunden.
      en: Mix the flour, oats, oil, water and salt to a dough. Press it thinly over the base and sides of a tart tin and prick the base.
    activeMin: 8
    ingredientIds: [wheat-flour, oats, rapeseed-oil, water, salt]
    ingredientShares: { salt: 0.5 }
  - id: bake-crust
    text:
      da: Forbag bunden i 12 minutter, til den ser tør ud.
      en: Bake the crust for 12 minutes, until it looks dry.
    activeMin: 1
    passiveMin: 12
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [press-crust]
  - id: heat-water
    text:
      da: Sæt en gryde vand over til broccolien, og bring det i kog under låg.
      en: Bring a pan of water to the boil for the broccoli, with the lid on.
    activeMin: 1
    passiveMin: 5
    equipment: pot
  - id: blanch-broccoli
    text:
      da: Del broccolien i små buketter, og kog dem i 2 minutter.
      en: Cut the broccoli into small florets and boil them for 2 minutes.
    activeMin: 4
    passiveMin: 2
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [broccoli]
  - id: mix-filling
    text:
      da: Dræn broccolien godt, og skær laksen i tern uden skind. Pisk æggene med hytteost, mælk, salt og peber.
      en: Drain the broccoli well and cube the skinned salmon. Whisk the eggs with the cottage cheese, milk, salt and pepper.
    activeMin: 5
    dependsOn: [blanch-broccoli]
    ingredientIds: [salmon, egg, cottage-cheese, milk, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: bake-tart
    text:
      da: Læg laks og broccoli i bunden, og hæld æggemassen over. Bag i ca. 32 minutter, til fyldet er fast og laksen er mat.
      en: Arrange the salmon and broccoli in the crust and pour over the egg. Bake for about 32 minutes, until set and the salmon is opaque.
    activeMin: 2
    passiveMin: 32
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [bake-crust, mix-filling]
  - id: rest-tart
    text:
      da: Tag tærten ud, og lad den sætte sig i 5 minutter, før du skærer den ud.
      en: Take out the tart and let it settle for 5 minutes before slicing.
    activeMin: 1
    passiveMin: 5
    dependsOn: [bake-tart]
reheating:
  da: Varm tærten ved 180 °C i ca. 15 minutter, til den er rygende varm, eller spis den kold.
  en: Reheat the tart at 180 °C for about 15 minutes until piping hot, or eat it cold.
