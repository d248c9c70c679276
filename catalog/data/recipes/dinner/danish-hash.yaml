name:
  da: Biksemad med spejlæg
  en: Danish hash with fried eggs
description:
  da: Sprøde kartoffeltern, kød og løg med spejlæg på toppen og rødbeder til.
  en: Crisp diced potatoes, pork and onions with a fried egg on top and beetroot on the side.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: diced-pork, qty: 400, unit: g }
  - { ingredientId: potato, qty: 1200, unit: g }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: onion, qty: 3, unit: pcs }
  - { ingredientId: egg, qty: 4, unit: pcs }
  - { ingredientId: pickled-beetroot, qty: 160, unit: g }
  - { ingredientId: rapeseed-oil, qty: 4, unit: tbsp }
  - { ingredientId: paprika, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: roast-potatoes
    text:
      da: Skrub kartofler og gulerødder, og skær dem i tern på 1,5 cm. Vend dem med halvdelen af olien og halvdelen af saltet på en bageplade, og bag dem sprøde i 35 minutter.
      en: Scrub the potatoes and carrots and cut into 1.5 cm dice. Toss with half of the oil and half of the salt on a baking tray and roast for 35 minutes until crisp.
    activeMin: 10
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 220
    ingredientIds: [potato, carrot, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.5 }
  - id: dice-pork
    text:
      da: Hak løgene groft, og skær kødet i tern på 1,5 cm.
      en: Roughly chop the onions and cut the pork into 1.5 cm dice.
    activeMin: 5
    ingredientIds: [diced-pork, onion]
  - id: fry-pork
    text:
      da: Brun kødet i halvdelen af den resterende olie. Tilsæt løg, paprika, peber og resten af saltet, og steg, til løgene er gyldne og kødet gennemstegt.
      en: Brown the pork in half of the remaining oil. Add the onion, paprika, pepper and remaining salt and fry until the onion is golden and the pork cooked through.
    activeMin: 10
    equipment: pan
    dependsOn: [dice-pork]
    ingredientIds: [rapeseed-oil, paprika, salt, black-pepper]
    ingredientShares: { rapeseed-oil: 0.25, salt: 0.5 }
  - id: fry-eggs
    text:
      da: Vend kød og løg i kartoflerne på pladen. Spejl æggene på panden i resten af olien, til hviden er fast.
      en: Toss the pork and onion with the potatoes on the tray. Fry the eggs in the remaining oil until the whites are set.
    activeMin: 5
    equipment: pan
    dependsOn: [roast-potatoes, fry-pork]
    ingredientIds: [egg, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.25 }
  - id: portion-meal
    text:
      da: Anret biksemaden, læg spejlæggene ovenpå, og server rødbederne ved siden af.
      en: Portion out the hash, top with the eggs and serve the beetroot on the side.
    activeMin: 1
    dependsOn: [fry-eggs]
    ingredientIds: [pickled-beetroot]
reheating:
  da: Steg biksemad og æg på en pande, til de er rygende varme. Ægget er bedst nystegt, så vent gerne med det, til du skal spise.
  en: Refry the hash and egg until piping hot. The egg is best freshly fried, so leave it until you eat if you can.
