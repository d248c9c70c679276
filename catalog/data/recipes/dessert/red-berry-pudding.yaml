name: { da: Rødgrød med fløde, en: Red berry pudding with cream }
description:
  da: 'Blank, syrlig bærgrød med kold fløde: den danskeste dessert af alle.'
  en: 'Glossy, tart berry pudding with cold cream: the most Danish dessert of all.'
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: strawberries, qty: 400, unit: g }
  - { ingredientId: mixed-berries, qty: 300, unit: g }
  - { ingredientId: water, qty: 200, unit: ml }
  - { ingredientId: sugar, qty: 55, unit: g }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
  - { ingredientId: cornflour, qty: 4, unit: tbsp }
  - { ingredientId: cream, qty: 150, unit: ml }
steps:
  - id: boil-berries
    text:
      da: Skyl og nip jordbærrene, hvis de er friske. Bring alle bærrene i kog med vaniljen og tre fjerdedele af vandet, og lad dem småkoge i 4 minutter.
      en: Rinse and hull the strawberries if fresh. Bring all the berries to the boil with the vanilla and three quarters of the water, then simmer for 4 minutes.
    activeMin: 9
    passiveMin: 4
    equipment: pot
    ingredientIds: [strawberries, mixed-berries, water, vanilla-powder]
    ingredientShares: { water: 0.75 }
  - id: mix-cornflour
    text:
      da: Rør majsstivelsen ud i en fjerdedel af det kolde vand.
      en: Stir the cornflour into a quarter of the cold water.
    activeMin: 1
    ingredientIds: [cornflour, water]
    ingredientShares: { water: 0.25 }
  - id: thicken
    text:
      da: Rør næsten alt sukkeret i bærrene. Hæld jævningen i under omrøring, og kog grøden i 1 minut, til den er blank.
      en: Stir nearly all the sugar into the berries. Pour in the cornflour mixture, stirring, and boil for 1 minute until glossy.
    activeMin: 3
    equipment: pot
    dependsOn: [boil-berries, mix-cornflour]
    ingredientIds: [sugar]
    ingredientShares: { sugar: 0.9 }
  - id: cool
    text:
      da: Fordel grøden i skåle, og drys resten af sukkeret over, så den ikke trækker skind. Lad den køle af i 30 minutter.
      en: Divide the pudding between bowls and sprinkle with the rest of the sugar to stop a skin forming. Leave to cool for 30 minutes.
    activeMin: 2
    passiveMin: 30
    dependsOn: [thicken]
    ingredientIds: [sugar]
    ingredientShares: { sugar: 0.1 }
  - id: finish
    text:
      da: Sæt grøden i køleskabet i mindst 2 timer, til den er helt kold. Hæld først fløden over ved bordet.
      en: Refrigerate the pudding for at least 2 hours, until completely cold. Pour the cream over only at the table.
    activeMin: 1
    dependsOn: [cool]
    ingredientIds: [cream]
reheating:
  da: Spises kold. Opbevar grød og fløde hver for sig i køleskabet.
  en: Eat cold. Keep the pudding and the cream separately in the fridge.
