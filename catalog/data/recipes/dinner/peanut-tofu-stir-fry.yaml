name:
  da: Tofuwok med peanutsovs
  en: Tofu stir-fry with peanut sauce
description:
  da: Sprød tofu og broccoli vendt i en cremet sovs med lime og ingefær.
  en: Crisp tofu and broccoli tossed in a creamy sauce with lime and ginger.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: tofu, qty: 600, unit: g, note: { da: fast, en: firm } }
  - { ingredientId: cornflour, qty: 2, unit: tbsp }
  - { ingredientId: broccoli, qty: 600, unit: g }
  - { ingredientId: bell-pepper, qty: 1, unit: pcs }
  - { ingredientId: peanut-butter, qty: 110, unit: g }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: lime, qty: 1, unit: pcs }
  - { ingredientId: ginger, qty: 20, unit: g }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
steps:
  - id: prepare-ingredients
    text:
      da: Pres tofuen tør, skær den i tern, og vend den i majsstivelse. Del broccolien i små buketter, og skær peberfrugten i strimler.
      en: Press the tofu dry, cube it and toss in the cornflour. Cut the broccoli into small florets and slice the pepper.
    activeMin: 8
    ingredientIds: [tofu, cornflour, broccoli, bell-pepper]
  - id: whisk-sauce
    text:
      da: Pisk peanutbutter med soja, limesaft, revet ingefær og lunkent vand til en glat sovs.
      en: Whisk the peanut butter with the soy sauce, lime juice, grated ginger and lukewarm water until smooth.
    activeMin: 4
    ingredientIds: [peanut-butter, soy-sauce, lime, ginger, water]
  - id: fry-tofu
    text:
      da: Steg tofuen sprød i olie ved høj varme, og tag den af panden.
      en: Fry the tofu in oil over a high heat until crisp, then lift it out.
    activeMin: 9
    equipment: pan
    dependsOn: [prepare-ingredients]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.67 }
  - id: fry-vegetables
    text:
      da: Lynsteg broccoli og peberfrugt i olie. Tilsæt en sjat vand, og steg videre, til broccolien er mør, men stadig har bid.
      en: Stir-fry the broccoli and pepper in oil. Add a splash of water and keep frying until the broccoli is tender but still has bite.
    activeMin: 6
    equipment: pan
    dependsOn: [fry-tofu]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.33 }
  - id: toss-stir-fry
    text:
      da: Skru ned, kom tofu og sovs på panden, og vend rundt, til sovsen tykner.
      en: Lower the heat, add the tofu and sauce and toss until the sauce thickens.
    activeMin: 2
    equipment: pan
    dependsOn: [whisk-sauce, fry-vegetables]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot.
