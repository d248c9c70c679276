name:
  da: Koteletter med æble og spidskål
  en: Pork chops with apple and cabbage
description:
  da: Pandestegte koteletter på smørdampet kål med gyldne æbler og hasselnødder.
  en: Pan-fried chops on buttered cabbage with golden apples and hazelnuts.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: pork-chop, qty: 650, unit: g }
  - { ingredientId: pointed-cabbage, qty: 900, unit: g }
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: hazelnuts, qty: 50, unit: g }
  - { ingredientId: butter, qty: 40, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-vegetables
    text:
      da: Snit spidskålen groft. Fjern kernehusene, og skær æbler og løg i tynde både.
      en: Coarsely shred the cabbage. Core the apples and cut them and the onion into thin wedges.
    activeMin: 7
    ingredientIds: [pointed-cabbage, apple, onion]
  - id: toast-hazelnuts
    text:
      da: Rist hasselnødderne på en tør pande, til de dufter, og hak dem groft.
      en: Toast the hazelnuts in a dry pan until fragrant, then chop them roughly.
    activeMin: 4
    equipment: pan
    ingredientIds: [hazelnuts]
  - id: fry-chops
    text:
      da: Krydr koteletterne med peber og halvdelen af saltet. Steg dem i olien i 3-4 minutter pr. side, til de er 65-70 °C i midten. Tag dem af panden, og lad dem hvile.
      en: Season the chops with the pepper and half of the salt. Fry in the oil for 3–4 minutes a side, to 65–70 °C in the centre. Set aside to rest.
    activeMin: 9
    equipment: pan
    dependsOn: [toast-hazelnuts]
    ingredientIds: [pork-chop, rapeseed-oil, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: fry-apples
    text:
      da: Smelt smørret på panden, og steg æbler og løg gyldne med timianen.
      en: Melt the butter in the pan and fry the apples and onion with the thyme until golden.
    activeMin: 4
    equipment: pan
    dependsOn: [cut-vegetables, fry-chops]
    ingredientIds: [butter, dried-thyme]
  - id: wilt-cabbage
    text:
      da: Vend kålen i med eddike og resten af saltet, og steg, til den lige falder sammen. Anret med koteletterne, og drys nødderne over.
      en: Add the cabbage, vinegar and remaining salt and toss until just wilted. Portion out with the chops and scatter over the nuts.
    activeMin: 7
    equipment: pan
    dependsOn: [fry-apples]
    ingredientIds: [vinegar, salt]
    ingredientShares: { salt: 0.5 }
reheating:
  da: Skær koteletten i skiver, og varm den med kålen på en pande under låg, til det hele er rygende varmt.
  en: Slice the chop and reheat it with the cabbage in a covered frying pan until piping hot.
