name: { da: Rabarbercrumble, en: Rhubarb crumble }
description:
  da: Syrlige rabarber og søde æbler under et sprødt låg af havre.
  en: Tart rhubarb and sweet apples under a crisp oat topping.
servingsBase: 6
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: rhubarb, qty: 500, unit: g }
  - { ingredientId: apple, qty: 3, unit: pcs }
  - { ingredientId: cornflour, qty: 1, unit: tbsp }
  - { ingredientId: sugar, qty: 85, unit: g }
  - { ingredientId: oats, qty: 100, unit: g }
  - { ingredientId: wheat-flour, qty: 70, unit: g }
  - { ingredientId: butter, qty: 70, unit: g, note: { da: koldt, en: cold } }
  - { ingredientId: cardamom, qty: 0.5, unit: tsp }
steps:
  - id: cut-fruit
    text:
      da: Skyl rabarber og æbler. Skær top og bund af rabarberne, og del dem i stykker på 2 cm. Skær æblerne i tern uden kernehus.
      en: Rinse the rhubarb and apples. Trim the rhubarb and cut it into 2 cm pieces. Core and dice the apples.
    activeMin: 6
    ingredientIds: [rhubarb, apple]
  - id: fill-dish
    text:
      da: Vend frugten med majsstivelse og halvdelen af sukkeret i et ovnfast fad.
      en: Toss the fruit with the cornflour and half of the sugar in an ovenproof dish.
    activeMin: 2
    dependsOn: [cut-fruit]
    ingredientIds: [cornflour, sugar]
    ingredientShares: { sugar: 0.5 }
  - id: rub-crumble
    text:
      da: Smuldr smørret sammen med havregryn, mel, kardemomme og halvdelen af sukkeret til grove krummer.
      en: Rub the butter into the oats, flour, cardamom and half of the sugar to make coarse crumbs.
    activeMin: 4
    ingredientIds: [oats, wheat-flour, butter, cardamom, sugar]
    ingredientShares: { sugar: 0.5 }
  - id: bake-crumble
    text:
      da: Drys krummerne over frugten, og bag ved 180 °C i 35 minutter, til toppen er gylden, og saften bobler.
      en: Scatter the crumbs over the fruit and bake at 180 °C for 35 minutes, until the top is golden and the juices bubble.
    activeMin: 1
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [fill-dish, rub-crumble]
  - id: rest-crumble
    text:
      da: Tag fadet ud, og lad det stå i 10 minutter, så saften tykner.
      en: Take the dish out and leave it for 10 minutes so that the juices thicken.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-crumble]
reheating:
  da: Tø frossen crumble op i køleskabet. Varm den utildækket i 15 minutter ved 180 °C, til den er rygende varm og sprød igen.
  en: Thaw frozen crumble in the fridge. Heat, uncovered, for 15 minutes at 180 °C, until piping hot and crisp again.
