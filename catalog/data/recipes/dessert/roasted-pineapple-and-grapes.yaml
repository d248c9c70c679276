name: { da: Ovnbagt ananas med druer, en: Roasted pineapple with grapes }
description:
  da: Ovnen gør ananas og druer dybt søde, og kold vaniljeskyr giver modspil.
  en: The oven makes pineapple and grapes deeply sweet, and cold vanilla skyr balances them.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pineapple, qty: 1, unit: pcs }
  - { ingredientId: grapes, qty: 300, unit: g }
  - { ingredientId: butter, qty: 25, unit: g }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
  - { ingredientId: skyr, qty: 300, unit: g }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: cut-fruit
    text:
      da: Skær top, skræl og stok fra ananassen, og del den i både på 2 cm. Skyl druerne, og halvér dem på langs.
      en: Top, peel and core the pineapple and cut it into 2 cm wedges. Rinse the grapes and halve them lengthways.
    activeMin: 7
    ingredientIds: [pineapple, grapes]
  - id: roast-fruit
    text:
      da: Bred frugten ud i et stort fad, og fordel smørklatter og kanel over. Bag ved 200 °C i 25 minutter, til ananassen har gyldne kanter.
      en: Spread the fruit in a large dish, dot with the butter and dust with the cinnamon. Roast at 200 °C for 25 minutes, until the pineapple is golden at the edges.
    activeMin: 2
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [cut-fruit]
    ingredientIds: [butter, cinnamon]
  - id: mix-skyr
    text:
      da: Rør skyren glat med vaniljen.
      en: Stir the vanilla into the skyr until smooth.
    activeMin: 1
    ingredientIds: [skyr, vanilla-powder]
  - id: finish
    text:
      da: Tag fadet ud, og vend frugten i saften. Server eller gem den med skyren ved siden af.
      en: Take the dish out and turn the fruit in its juices. Serve or store it with the skyr on the side.
    activeMin: 2
    dependsOn: [roast-fruit, mix-skyr]
reheating:
  da: Spis frugten kold, eller varm den 10 minutter ved 200 °C, til den er rygende varm. Skyren serveres kold.
  en: Eat the fruit cold, or heat it for 10 minutes at 200 °C until piping hot. Serve the skyr cold.
