name:
  da: Bulgurpilaf med halloumi
  en: Pumpkin and halloumi pilaf
description:
  da: Krydret bulgur med bagt hokkaido, grønkål og sprødstegte tern af halloumi.
  en: Spiced bulgur with roast pumpkin, kale and crisp-fried cubes of halloumi.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: pumpkin, qty: 800, unit: g, note: { da: hokkaido, en: red kuri } }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: cinnamon, qty: 0.5, unit: tsp }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: bulgur, qty: 260, unit: g }
  - { ingredientId: water, qty: 550, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: kale, qty: 200, unit: g }
  - { ingredientId: halloumi, qty: 250, unit: g }
  - { ingredientId: lemon, qty: 1, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: roast-pumpkin
    text:
      da: Skrub græskarret, fjern kernerne, og skær det i tern med skræl. Vend med olie og kanel, og bag det mørt i ca. 25 minutter.
      en: Scrub and deseed the pumpkin and cube it with the skin on. Toss with oil and the cinnamon and roast for about 25 minutes, until tender.
    activeMin: 8
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [pumpkin, olive-oil, cinnamon]
    ingredientShares: { olive-oil: 0.5 }
  - id: simmer-bulgur
    text:
      da: Hak løgene, og steg dem gyldne i olie med spidskommen. Tilsæt bulgur, vand og bouillon, og lad det simre under låg ved svag varme i 12 minutter.
      en: Chop the onions and fry golden in oil with the cumin. Add the bulgur, water and stock cube, cover and simmer gently for 12 minutes.
    activeMin: 7
    passiveMin: 12
    equipment: pot
    ingredientIds: [onion, olive-oil, cumin, bulgur, water, vegetable-stock-cube]
    ingredientShares: { olive-oil: 0.5 }
  - id: steam-kale
    text:
      da: Skyl, rib og hak grønkålen, rør den i bulguren, og lad den dampe med under låg i 5 minutter.
      en: Rinse, strip and chop the kale, stir it into the bulgur, cover and steam for 5 minutes.
    activeMin: 3
    passiveMin: 5
    equipment: pot
    dependsOn: [simmer-bulgur]
    ingredientIds: [kale]
  - id: fry-halloumi
    text:
      da: Skær halloumien i tern, og steg dem gyldne på en tør slip-let-pande.
      en: Cube the halloumi and fry it golden in a dry non-stick frying pan.
    activeMin: 6
    equipment: pan
    ingredientIds: [halloumi]
  - id: toss-pilaf
    text:
      da: Vend græskar og halloumi i bulguren, og smag til med citronsaft og peber.
      en: Fold the pumpkin and halloumi into the bulgur and season with lemon juice and pepper.
    activeMin: 2
    dependsOn: [roast-pumpkin, steam-kale, fry-halloumi]
    ingredientIds: [lemon, black-pepper]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot.
