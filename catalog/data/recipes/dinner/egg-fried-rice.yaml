name:
  da: Stegte ris med æg og ærter
  en: Egg-fried rice
description:
  da: Løse, stegte ris med æg, ærter og gulerod, krydret med soja og sesamolie.
  en: Fluffy fried rice with egg, peas and carrot, seasoned with soy and sesame oil.
dishFamily: fried-rice
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: rice, qty: 360, unit: g }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: egg, qty: 6, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: peas, qty: 300, unit: g }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
steps:
  - id: cook-rice
    text:
      da: Skyl risene grundigt, og bring dem i kog med halvanden gang så meget vand, målt i rumfang. Kog dem under låg ved svag varme, til de lige er møre.
      en: Rinse the rice well and bring it to the boil in one and a half times its volume of water. Cover and cook on a low heat until only just tender.
    activeMin: 2
    passiveMin: 17
    equipment: pot
    ingredientIds: [rice]
  - id: dry-rice
    text:
      da: Bred risene ud på et fad, og lad dem dampe af i 10 minutter.
      en: Spread the rice out on a tray and let it steam dry for 10 minutes.
    activeMin: 1
    passiveMin: 10
    dependsOn: [cook-rice]
  - id: dice-vegetables
    text:
      da: Skræl gulerødderne, og skær dem i meget små tern. Hak løgene.
      en: Peel the carrots and dice them very finely. Chop the onions.
    activeMin: 7
    ingredientIds: [carrot, onion]
  - id: scramble-eggs
    text:
      da: Pisk æggene, steg dem til fast røræg i olie på en stor pande, og tag dem op.
      en: Beat the eggs, scramble them in oil in a large frying pan until set and lift them out.
    activeMin: 3
    equipment: pan
    ingredientIds: [egg, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: fry-vegetables
    text:
      da: Steg gulerod og løg i olie ved høj varme, og lad ærterne stege med de sidste 3 minutter.
      en: Fry the carrot and onion in oil over a high heat, adding the peas for the last 3 minutes.
    activeMin: 7
    equipment: pan
    dependsOn: [dice-vegetables, scramble-eggs]
    ingredientIds: [rapeseed-oil, peas]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: fry-rice
    text:
      da: Tilsæt risene, og steg, til de er rygende varme. Vend æg, soja og sesamolie i. Køl det, der skal gemmes, hurtigt ned.
      en: Add the rice and fry until piping hot. Toss in the egg, soy sauce and sesame oil. Cool leftovers quickly.
    activeMin: 4
    equipment: pan
    dependsOn: [dry-rice, fry-vegetables]
    ingredientIds: [soy-sauce, sesame-oil]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm. Køl ris hurtigt ned, og varm dem kun op én gang.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot. Cool rice quickly and reheat it only once.
