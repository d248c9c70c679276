name: { da: Bagt cheesecake med hindbær, en: Baked raspberry cheesecake }
description:
  da: Cremet cheesecake uden bund, med skyr og syrlige hindbær.
  en: A creamy, crustless cheesecake with skyr and tart raspberries.
servingsBase: 6
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: cream-cheese, qty: 200, unit: g }
  - { ingredientId: skyr, qty: 450, unit: g }
  - { ingredientId: sugar, qty: 45, unit: g }
  - { ingredientId: cornflour, qty: 1.5, unit: tbsp }
  - { ingredientId: vanilla-powder, qty: 0.5, unit: tsp }
  - { ingredientId: egg, qty: 3, unit: pcs }
  - { ingredientId: raspberries, qty: 125, unit: g }
steps:
  - id: boil-raspberries
    text:
      da: Varm hindbærrene op ved middel varme, til de falder sammen, og lad dem koge i 1 minut under omrøring.
      en: Warm the raspberries over a medium heat until they collapse, then boil for 1 minute, stirring.
    activeMin: 5
    equipment: pot
    ingredientIds: [raspberries]
  - id: mix-cheese
    text:
      da: Rør flødeosten blød med sukker, majsstivelse og vanilje. Rør skyren i.
      en: Beat the cream cheese with the sugar, cornflour and vanilla until soft. Stir in the skyr.
    activeMin: 3
    ingredientIds: [cream-cheese, skyr, sugar, cornflour, vanilla-powder]
  - id: add-eggs
    text:
      da: Rør æggene i et ad gangen uden at piske luft i massen.
      en: Stir in the eggs one at a time, without beating in air.
    activeMin: 2
    dependsOn: [mix-cheese]
    ingredientIds: [egg]
  - id: fill-tin
    text:
      da: Hæld massen i en form med bagepapir, så den står cirka 3 cm højt. Læg hindbærrene på i klatter, og træk en kniv igennem.
      en: Pour the mixture into a lined tin to a depth of about 3 cm. Dot with the raspberries and draw a knife through them.
    activeMin: 3
    dependsOn: [boil-raspberries, add-eggs]
  - id: bake-cheesecake
    text:
      da: Bag ved 160 °C i 40 minutter, til kanten er fast, og midten kun dirrer let.
      en: Bake at 160 °C for 40 minutes, until the edge is set and the centre has only a slight wobble.
    activeMin: 1
    passiveMin: 40
    equipment: oven
    ovenTemperatureC: 160
    dependsOn: [fill-tin]
  - id: cool-cheesecake
    text:
      da: Lad kagen køle af i formen i 30 minutter. Sæt den derefter i køleskabet i mindst 3 timer, før du skærer den ud.
      en: Cool the cheesecake in its tin for 30 minutes. Then refrigerate it for at least 3 hours before slicing.
    activeMin: 1
    passiveMin: 30
    dependsOn: [bake-cheesecake]
reheating:
  da: Spises kold. Frosne stykker tøs op natten over i køleskabet.
  en: Eat cold. Thaw frozen slices overnight in the fridge.
