name:
  da: Andebryst med rosenkål
  en: Duck breast with sprouts
description:
  da: Sprødt andebryst på ristet rosenkål og pastinak med appelsin og valnødder.
  en: Crisp duck breast on roasted sprouts and parsnips with orange and walnuts.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: duck-breast, qty: 650, unit: g }
  - { ingredientId: brussels-sprouts, qty: 700, unit: g }
  - { ingredientId: parsnip, qty: 400, unit: g }
  - { ingredientId: orange, qty: 2, unit: pcs }
  - { ingredientId: walnuts, qty: 40, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: roast-vegetables
    text:
      da: Rens og halvér rosenkålen, og skær de skrællede pastinakker i stave. Vend dem med olien og en tredjedel af saltet, og bag dem i 28 minutter.
      en: Trim and halve the sprouts and cut the peeled parsnips into batons. Toss with the oil and a third of the salt and roast for 28 minutes.
    activeMin: 11
    passiveMin: 28
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [brussels-sprouts, parsnip, rapeseed-oil, salt]
    ingredientShares: { salt: 0.33 }
  - id: sear-duck
    text:
      da: Rids skindet på andebrysterne, og krydr med peber og resten af saltet. Læg dem på en kold pande, og steg 8 minutter på skindsiden og 1 minut på kødsiden.
      en: Score the duck skin and season with the pepper and remaining salt. Starting in a cold pan, fry for 8 minutes skin down and 1 minute on the other side.
    activeMin: 11
    equipment: pan
    ingredientIds: [duck-breast, salt, black-pepper]
    ingredientShares: { salt: 0.67 }
  - id: roast-duck
    text:
      da: Læg andebrysterne i et fad med skindet opad, og steg dem i ovnen i ca. 15 minutter, til de er 75 °C i midten.
      en: Move the duck to a baking dish, skin up, and roast for about 15 minutes, until 75 °C in the centre.
    activeMin: 1
    passiveMin: 15
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [sear-duck]
  - id: rest-duck
    text:
      da: Tag anden ud. Skræl appelsinerne, skær dem i stykker, og hak valnødderne. Lad kødet hvile 5 minutter mere.
      en: Take out the duck. Peel and cut up the oranges and chop the walnuts. Let the meat rest for 5 minutes more.
    activeMin: 4
    passiveMin: 5
    dependsOn: [roast-duck]
    ingredientIds: [orange, walnuts]
  - id: slice-duck
    text:
      da: Vend de bagte grøntsager med appelsin, valnødder og balsamico. Skær anden i tynde skiver, og læg dem ovenpå.
      en: Toss the roasted vegetables with the orange, walnuts and balsamic. Thinly slice the duck and lay it on top.
    activeMin: 3
    dependsOn: [roast-vegetables, rest-duck]
    ingredientIds: [balsamic-vinegar]
reheating:
  da: Varm andeskiver og grøntsager hurtigt på en pande, til de er rygende varme, eller spis det hele koldt som salat.
  en: Quickly reheat the duck and vegetables in a frying pan until piping hot, or eat it all cold as a salad.
