name:
  da: Bygotto med svampe og grønkål
  en: Mushroom and kale barley risotto
description:
  da: Cremet perlebyg, der passer sig selv, med brunede svampe og parmesan.
  en: Creamy pearl barley that looks after itself, with browned mushrooms and Parmesan.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: pearl-barley, qty: 340, unit: g }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: water, qty: 1100, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 2, unit: pcs }
  - { ingredientId: mushroom, qty: 500, unit: g }
  - { ingredientId: kale, qty: 250, unit: g }
  - { ingredientId: parmesan, qty: 80, unit: g }
  - { ingredientId: butter, qty: 20, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: toast-barley
    text:
      da: Hak løgene, og steg dem bløde i olie. Rør perlebyg og timian i, og steg et minut mere.
      en: Chop the onions and soften them in oil. Stir in the pearl barley and thyme and fry for another minute.
    activeMin: 7
    equipment: pot
    ingredientIds: [onion, olive-oil, pearl-barley, dried-thyme]
    ingredientShares: { olive-oil: 0.33 }
  - id: simmer-barley
    text:
      da: Tilsæt vand og bouillon, og lad det simre under låg ved svag varme, til byggen er mør med lidt bid.
      en: Add the water and stock cubes, cover and simmer gently until the barley is tender with a little bite.
    activeMin: 1
    passiveMin: 28
    equipment: pot
    dependsOn: [toast-barley]
    ingredientIds: [water, vegetable-stock-cube]
  - id: brown-mushrooms
    text:
      da: Skær champignonerne i tykke skiver, og brun dem i olie ved høj varme.
      en: Thickly slice the mushrooms and brown them in oil over a high heat.
    activeMin: 10
    equipment: pan
    ingredientIds: [mushroom, olive-oil]
    ingredientShares: { olive-oil: 0.67 }
  - id: add-kale
    text:
      da: Skyl og rib grønkålen, hak den fint, og lad den koge med i byggen i 3 minutter.
      en: Rinse, strip and finely chop the kale and cook it in the barley for 3 minutes.
    activeMin: 6
    equipment: pot
    dependsOn: [simmer-barley]
    ingredientIds: [kale]
  - id: finish-risotto
    text:
      da: Rør revet parmesan og smør i, til retten er cremet. Smag til med eddike og peber, og vend svampene i.
      en: Beat in the grated Parmesan and butter until creamy. Season with the vinegar and pepper and fold in the mushrooms.
    activeMin: 3
    dependsOn: [brown-mushrooms, add-kale]
    ingredientIds: [parmesan, butter, vinegar, black-pepper]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
