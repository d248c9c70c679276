name:
  da: Hokkaidosuppe med kikærter
  en: Pumpkin soup with chickpeas
description:
  da: Fløjlsblød græskarsuppe med appelsin og sprøde, krydrede kikærter.
  en: Velvety pumpkin soup with orange and crisp, spiced chickpeas.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chickpeas, qty: 800, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: pumpkin, qty: 1100, unit: g, note: { da: hokkaido, en: red kuri } }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: lentils, qty: 130, unit: g, note: { da: røde, en: red } }
  - { ingredientId: water, qty: 1200, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: coconut-milk, qty: 200, unit: ml }
  - { ingredientId: orange, qty: 1, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: roast-chickpeas
    text:
      da: Skyl kikærterne, dup dem helt tørre, og vend dem med olie, røget paprika og salt. Bag dem sprøde i ca. 28 minutter.
      en: Rinse the chickpeas, pat them very dry and toss with oil, the smoked paprika and salt. Roast for about 28 minutes, until crisp.
    activeMin: 4
    passiveMin: 28
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [chickpeas, olive-oil, smoked-paprika, salt]
    ingredientShares: { olive-oil: 0.67 }
  - id: cut-vegetables
    text:
      da: Skrub græskarret, fjern kernerne, og skær det i tern med skræl. Hak løgene.
      en: Scrub the pumpkin, remove the seeds and cube it with the skin on. Chop the onions.
    activeMin: 9
    ingredientIds: [pumpkin, onion]
  - id: simmer-soup
    text:
      da: Steg løg og spidskommen i olie. Tilsæt græskar, skyllede linser, vand og bouillon, og kog under låg, til alt er mørt.
      en: Fry the onion and cumin in oil. Add the pumpkin, rinsed lentils, water and stock cubes, cover and simmer until everything is tender.
    activeMin: 6
    passiveMin: 22
    equipment: pot
    dependsOn: [cut-vegetables]
    ingredientIds: [olive-oil, cumin, lentils, water, vegetable-stock-cube]
    ingredientShares: { olive-oil: 0.33 }
  - id: blend-soup
    text:
      da: Blend suppen glat med kokosmælk, appelsinsaft og peber, og varm den igennem. Drys først kikærterne på ved servering.
      en: Blend the soup smooth with the coconut milk, orange juice and pepper and heat through. Add the chickpeas only when serving.
    activeMin: 5
    equipment: pot
    dependsOn: [roast-chickpeas, simmer-soup]
    ingredientIds: [coconut-milk, orange, black-pepper]
reheating:
  da: Varm suppen i en gryde under omrøring, til den er rygende varm, og spæd med vand, hvis den er blevet for tyk. Rist kikærterne sprøde igen på en tør pande.
  en: Stir the soup over a medium heat until piping hot, adding water if it has thickened. Crisp the chickpeas again in a dry frying pan.
