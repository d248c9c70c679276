name:
  da: Køleskabsgrød med æble
  en: Apple overnight oats
description:
  da: Rør den sammen om aftenen, og vågn op til kold grød med revet æble og kerner.
  en: Stir it together in the evening and wake up to cool oats with grated apple and seeds.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: oats, qty: 150, unit: g }
  - { ingredientId: sunflower-seeds, qty: 20, unit: g }
  - { ingredientId: milk, qty: 350, unit: ml }
  - { ingredientId: cardamom, qty: 0.5, unit: tsp }
  - { ingredientId: salt, qty: 0.125, unit: tsp }
steps:
  - id: grate-apples
    text:
      da: Skyl æblerne, og riv dem groft med skræl, helt ind til kernehuset.
      en: Rinse the apples and coarsely grate them, skin on, down to the core.
    activeMin: 3
    ingredientIds: [apple]
  - id: mix-oats
    text:
      da: Bland havregryn, solsikkekerner, kardemomme og salt i en skål.
      en: Mix the oats, sunflower seeds, cardamom and salt in a bowl.
    activeMin: 1
    ingredientIds: [oats, sunflower-seeds, cardamom, salt]
  - id: add-milk
    text:
      da: Rør mælken og det revne æble i grynene.
      en: Stir the milk and grated apple into the oats.
    activeMin: 1
    dependsOn: [grate-apples, mix-oats]
    ingredientIds: [milk]
  - id: fill-jars
    text:
      da: Fordel grøden i glas med låg, og stil dem i køleskabet natten over. Den kan også spises straks som mysli.
      en: Divide between lidded jars and refrigerate overnight, or eat it straight away as muesli.
    activeMin: 1
    dependsOn: [add-milk]
reheating:
  da: Spises kold inden for to dage. Rør en sjat mælk i, hvis grøden er blevet for fast.
  en: Eat cold within two days. Stir in a splash of milk if it has set too firm.
