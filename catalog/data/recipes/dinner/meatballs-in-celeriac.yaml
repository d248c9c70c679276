name:
  da: Boller i selleri
  en: Meatballs with celeriac
description:
  da: En gammel kending med kødboller, mør selleri og porrer i lys sovs, og rugbrød til.
  en: An old Danish standby of meatballs, tender celeriac and leeks in a pale sauce, with rye bread.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: minced-pork-veal, qty: 400, unit: g }
  - { ingredientId: celeriac, qty: 900, unit: g }
  - { ingredientId: leek, qty: 2, unit: pcs }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: milk, qty: 250, unit: ml }
  - { ingredientId: rye-bread, qty: 8, unit: slice }
  - { ingredientId: wheat-flour, qty: 6, unit: tbsp }
  - { ingredientId: water, qty: 800, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-vegetables
    text:
      da: Skræl sellerien, og skær den i tern på 2 cm. Skær porrerne i ringe, og skyl dem godt.
      en: Peel the celeriac and cut it into 2 cm dice. Slice the leeks and rinse them well.
    activeMin: 8
    ingredientIds: [celeriac, leek]
  - id: boil-vegetables
    text:
      da: Kom selleri, porrer, vand og bouillonterning i en bred gryde. Bring det i kog, og lad det simre under låg, ca. 12 minutter i alt.
      en: Put the celeriac, leeks, water and stock cube in a wide pan. Bring to the boil, cover and simmer, about 12 minutes in all.
    activeMin: 3
    passiveMin: 12
    equipment: pot
    dependsOn: [cut-vegetables]
    ingredientIds: [water, vegetable-stock-cube]
  - id: mix-mince
    text:
      da: Rør kødet sejt med saltet. Rør ægget, en tredjedel af melet og en femtedel af mælken i.
      en: Beat the mince with the salt until sticky. Mix in the egg, a third of the flour and a fifth of the milk.
    activeMin: 4
    ingredientIds: [minced-pork-veal, salt, egg, wheat-flour, milk]
    ingredientShares: { wheat-flour: 0.33, milk: 0.2 }
  - id: poach-meatballs
    text:
      da: Sæt små boller ned til grøntsagerne med en teske. Lad dem simre under låg i 8 minutter, til de er 75 °C i midten.
      en: Drop teaspoonfuls of the mince in among the vegetables. Cover and simmer for 8 minutes, until 75 °C in the centre.
    activeMin: 5
    passiveMin: 8
    equipment: pot
    dependsOn: [boil-vegetables, mix-mince]
  - id: thicken-sauce
    text:
      da: Pisk resten af melet ud i resten af mælken, rør det forsigtigt i, og kog i 5 minutter. Krydr med muskat og peber, og server med rugbrødet.
      en: Whisk the remaining flour into the remaining milk, stir it in gently and simmer for 5 minutes. Season with nutmeg and pepper and serve with the rye bread.
    activeMin: 6
    equipment: pot
    dependsOn: [poach-meatballs]
    ingredientIds: [wheat-flour, milk, nutmeg, black-pepper, rye-bread]
    ingredientShares: { wheat-flour: 0.67, milk: 0.8 }
reheating:
  da: Varm boller og sovs nænsomt i en gryde, til de er rygende varme. Gem rugbrødet for sig; det kan fryses i skiver.
  en: Gently reheat the meatballs and sauce until piping hot. Store the rye bread separately; it freezes well in slices.
