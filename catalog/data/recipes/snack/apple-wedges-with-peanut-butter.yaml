name: { da: Æblebåde med peanutbutter, en: Apple wedges with peanut butter }
description:
  da: Sprøde æblebåde og en blød peanutdip med kanel.
  en: Crisp apple wedges and a soft peanut dip with cinnamon.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: peanut-butter, qty: 4, unit: tbsp }
  - { ingredientId: water, qty: 2, unit: tbsp }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
steps:
  - id: core-apples
    text:
      da: Skyl æblerne, del dem i kvarte, og skær kernehuset fra.
      en: Rinse the apples, quarter them and cut out the cores.
    activeMin: 1
    ingredientIds: [apple]
  - id: cut-wedges
    text:
      da: Skær æblerne i både på cirka 1 cm. Lad skrællen blive på.
      en: Cut the apples into wedges about 1 cm thick. Leave the skin on.
    activeMin: 1
    dependsOn: [core-apples]
  - id: mix-dip
    text:
      da: Rør peanutbutter med vandet, lidt ad gangen, til det er en glat og blød dip.
      en: Stir the water into the peanut butter, a little at a time, until you have a smooth, soft dip.
    activeMin: 2
    ingredientIds: [peanut-butter, water]
  - id: finish
    text:
      da: Drys kanel over æblebådene, og server eller pak dem med dippen ved siden af.
      en: Dust the wedges with the cinnamon and serve or pack them with the dip on the side.
    activeMin: 1
    dependsOn: [cut-wedges, mix-dip]
    ingredientIds: [cinnamon]
reheating:
  da: Spises kolde. Skær æblerne samme dag, så de ikke bliver brune.
  en: Eat cold. Cut the apples on the day so that they do not brown.
