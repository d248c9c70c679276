name: { da: Risalamande med bærsauce, en: Almond rice pudding with berries }
description:
  da: Julens risdessert med vanilje, mandler og lun bærsauce.
  en: The Danish Christmas rice dessert, with vanilla, almonds and warm berry sauce.
servingsBase: 6
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pudding-rice, qty: 130, unit: g }
  - { ingredientId: water, qty: 200, unit: ml }
  - { ingredientId: milk, qty: 700, unit: ml }
  - { ingredientId: vanilla-powder, qty: 0.5, unit: tsp }
  - { ingredientId: sugar, qty: 60, unit: g }
  - { ingredientId: almonds, qty: 50, unit: g }
  - { ingredientId: cream, qty: 200, unit: ml, note: { da: piskefløde, en: whipping } }
  - { ingredientId: mixed-berries, qty: 300, unit: g }
  - { ingredientId: cornflour, qty: 2, unit: tsp }
steps:
  - id: start-rice
    text:
      da: Kog risene i tre fjerdedele af vandet i 2 minutter. Tilsæt mælk og vanilje, og bring det i kog under omrøring.
      en: Boil the rice in three quarters of the water for 2 minutes. Add the milk and vanilla and bring to the boil, stirring.
    activeMin: 9
    equipment: pot
    ingredientIds: [pudding-rice, water, milk, vanilla-powder]
    ingredientShares: { water: 0.75 }
  - id: simmer-rice
    text:
      da: Læg låg på, og lad grøden simre ved svageste varme i 15 minutter.
      en: Cover and simmer over the lowest heat for 15 minutes.
    activeMin: 1
    passiveMin: 15
    equipment: pot
    dependsOn: [start-rice]
  - id: stir-rice
    text:
      da: Rør grøden godt igennem helt til bunden, og lad den simre videre under låg i 20 minutter, til risene er møre.
      en: Stir the rice well, right to the bottom, then cover and simmer for 20 minutes more, until tender.
    activeMin: 1
    passiveMin: 20
    equipment: pot
    dependsOn: [simmer-rice]
  - id: chill-rice
    text:
      da: Rør halvdelen af sukkeret i. Bred grøden tyndt ud i et fad, og sæt den i køleskabet i 40 minutter, til den er helt kold.
      en: Stir in half of the sugar. Spread the rice thinly in a dish and refrigerate for 40 minutes, until completely cold.
    activeMin: 2
    passiveMin: 40
    dependsOn: [stir-rice]
    ingredientIds: [sugar]
    ingredientShares: { sugar: 0.5 }
  - id: boil-sauce
    text:
      da: Rør majsstivelsen ud i en fjerdedel af vandet. Bring det i kog med bærrene og halvdelen af sukkeret, og kog i 2 minutter under omrøring.
      en: Stir the cornflour into a quarter of the water. Bring to the boil with the berries and half of the sugar and cook for 2 minutes, stirring.
    activeMin: 7
    equipment: pot
    ingredientIds: [mixed-berries, sugar, cornflour, water]
    ingredientShares: { sugar: 0.5, water: 0.25 }
  - id: whip-cream
    text:
      da: Hak mandlerne groft, men helt fint til små børn. Pisk fløden til et let skum.
      en: Roughly chop the almonds, or very finely for small children. Whip the cream to soft peaks.
    activeMin: 5
    dependsOn: [chill-rice]
    ingredientIds: [almonds, cream]
  - id: fold
    text:
      da: Vend mandler og flødeskum i den kolde grød. Server eller gem den med saucen ved siden af.
      en: Fold the almonds and cream into the cold rice. Serve or store it with the sauce on the side.
    activeMin: 2
    dependsOn: [boil-sauce, whip-cream]
reheating:
  da: Spises kold, senest dagen efter. Varm kun saucen, til den er rygende varm.
  en: Eat cold, by the next day at the latest. Heat only the sauce, until piping hot.
