name:
  da: Kofta med bagt aubergine
  en: Kofta with roast aubergine
description:
  da: Krydrede kødruller bagt på aubergine og peberfrugt, med tahinsovs til.
  en: Spiced beef kofta baked over aubergine and peppers, with a tahini sauce.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: minced-beef, qty: 600, unit: g }
  - { ingredientId: aubergine, qty: 3, unit: pcs }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: tahini, qty: 4, unit: tbsp }
  - { ingredientId: lemon, qty: 1, unit: pcs }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: water, qty: 75, unit: ml }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: allspice, qty: 0.5, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
steps:
  - id: roast-vegetables
    text:
      da: Skær auberginer og peberfrugter i stykker på 3 cm. Vend dem med olien og en tredjedel af saltet på en bageplade, og bag i 20 minutter.
      en: Cut the aubergines and peppers into 3 cm pieces. Toss with the oil and a third of the salt on a baking tray and roast for 20 minutes.
    activeMin: 7
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 220
    ingredientIds: [aubergine, bell-pepper, olive-oil, salt]
    ingredientShares: { salt: 0.33 }
  - id: shape-kofta
    text:
      da: Riv løg og hvidløg, og ælt det i kødet med spidskommen, allehånde og resten af saltet. Form 3 cm tykke ruller.
      en: Grate the onion and garlic and knead into the beef with the cumin, allspice and remaining salt. Shape into rolls 3 cm thick.
    activeMin: 8
    ingredientIds: [minced-beef, onion, garlic, cumin, allspice, salt]
    ingredientShares: { salt: 0.67 }
  - id: bake-kofta
    text:
      da: Vend grøntsagerne, læg kødrullerne ovenpå, og bag videre i 15 minutter.
      en: Turn the vegetables, lay the kofta on top and bake for 15 minutes more.
    activeMin: 2
    passiveMin: 15
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [roast-vegetables, shape-kofta]
  - id: stir-sauce
    text:
      da: Rør tahinen med citronsaften, og spæd med vandet lidt ad gangen, til sovsen er lys og glat.
      en: Stir the lemon juice into the tahini, then add the water little by little until pale and smooth.
    activeMin: 3
    ingredientIds: [tahini, lemon, water]
  - id: portion-meal
    text:
      da: Tjek, at kødet er 75 °C i midten, og anret det med grøntsagerne. Server tahinsovsen ved siden af.
      en: Check that the kofta are 75 °C in the centre and portion them out with the vegetables and the sauce on the side.
    activeMin: 2
    dependsOn: [bake-kofta, stir-sauce]
reheating:
  da: Varm kofta og grøntsager ved 180 °C i ca. 15 minutter, til de er rygende varme. Gem sovsen for sig, og rør den glat med lidt vand.
  en: Reheat the kofta and vegetables at 180 °C for about 15 minutes until piping hot. Store the sauce separately and stir it smooth with a little water.
