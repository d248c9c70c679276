name:
  da: Gule ærter med rodfrugter
  en: Yellow split pea soup
description:
  da: Den tykke, danske vintersuppe med timian og røget paprika i stedet for flæsk.
  en: The thick Danish winter soup, with thyme and smoked paprika in place of pork.
dishFamily: split-pea-soup
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - {
      ingredientId: yellow-split-peas,
      qty: 500,
      unit: g,
      note: { da: flækærter uden iblødsætning, en: no-soak },
    }
  - { ingredientId: water, qty: 2000, unit: ml }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: potato, qty: 300, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: simmer-peas
    text:
      da: Skyl flækærterne, bring dem i kog i vandet, og skum af. Tilsæt timian og laurbær, og lad dem simre under låg, til de falder fra hinanden.
      en: Rinse the split peas, bring to the boil in the water and skim. Add the thyme and bay, cover and simmer until they fall apart.
    activeMin: 12
    passiveMin: 55
    equipment: pot
    ingredientIds: [yellow-split-peas, water, dried-thyme, bay-leaf]
  - id: dice-vegetables
    text:
      da: Skræl gulerødder og kartofler, og skær dem i små tern. Skær løgene i tynde ringe.
      en: Peel the carrots and potatoes and cut them into small dice. Slice the onions into thin rings.
    activeMin: 9
    ingredientIds: [carrot, potato, onion]
  - id: simmer-vegetables
    text:
      da: Fjern laurbærbladene, og pisk ærterne glatte. Tilsæt gulerod, kartoffel og bouillon, og lad det simre ved svag varme, til ternene er møre.
      en: Remove the bay and whisk the peas smooth. Add the carrot, potato and stock cubes and simmer gently until the vegetables are tender.
    activeMin: 3
    passiveMin: 18
    equipment: pot
    dependsOn: [simmer-peas, dice-vegetables]
    ingredientIds: [vegetable-stock-cube]
  - id: fry-onions
    text:
      da: Steg løgene mørkt gyldne i olien, og rør røget paprika i til sidst.
      en: Fry the onions in the oil until deep golden, stirring in the smoked paprika at the end.
    activeMin: 9
    equipment: pan
    dependsOn: [dice-vegetables]
    ingredientIds: [rapeseed-oil, smoked-paprika]
  - id: finish-soup
    text:
      da: Smag suppen til med eddike, salt og peber, og top med løgene.
      en: Season the soup with the vinegar, salt and pepper and top with the onions.
    activeMin: 2
    dependsOn: [simmer-vegetables, fry-onions]
    ingredientIds: [vinegar, salt, black-pepper]
reheating:
  da: Varm suppen i en gryde under omrøring, til den er rygende varm, og spæd med vand, hvis den er blevet for tyk.
  en: Stir the soup over a medium heat until piping hot, adding water if it has thickened.
