name: { da: Kokoschiabudding med mango, en: Coconut chia pudding with mango }
description:
  da: Kølig kokosbudding under et lag solgul mango med lime.
  en: Cool coconut pudding under a layer of golden mango with lime.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: coconut-milk, qty: 400, unit: ml }
  - { ingredientId: chia-seeds, qty: 60, unit: g }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
  - { ingredientId: mango, qty: 2, unit: pcs }
  - { ingredientId: lime, qty: 0.5, unit: pcs }
steps:
  - id: mix-pudding
    text:
      da: Pisk kokosmælken glat med vaniljen. Rør chiafrøene i, og lad dem trække i 10 minutter.
      en: Whisk the coconut milk with the vanilla until smooth. Stir in the chia seeds and leave for 10 minutes.
    activeMin: 2
    passiveMin: 10
    ingredientIds: [coconut-milk, chia-seeds, vanilla-powder]
  - id: fill-glasses
    text:
      da: Rør buddingen godt igennem, så frøene ikke klumper, og fordel den i glas.
      en: Stir the pudding well to break up any clumps and divide it between glasses.
    activeMin: 2
    dependsOn: [mix-pudding]
  - id: prepare-mango
    text:
      da: Skræl mangoerne, skær kødet fra stenene, og del det i små tern. Mos halvdelen med limesaften, og vend resten i.
      en: Peel the mangoes, cut the flesh from the stones and dice it small. Mash half with the lime juice and fold in the rest.
    activeMin: 6
    ingredientIds: [mango, lime]
  - id: finish
    text:
      da: Læg mangoen oven på buddingen. Dæk glassene til, og sæt dem i køleskabet i mindst 2 timer, gerne natten over.
      en: Spoon the mango over the pudding. Cover the glasses and refrigerate for at least 2 hours, or overnight.
    activeMin: 2
    dependsOn: [fill-glasses, prepare-mango]
reheating:
  da: Spises kold, direkte fra køleskabet.
  en: Eat cold, straight from the fridge.
