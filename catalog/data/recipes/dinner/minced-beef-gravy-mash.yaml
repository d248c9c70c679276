name:
  da: Millionbøf med mos
  en: Mince and gravy with mash
description:
  da: Hakket oksekød og ærter i brun sovs, øst over en blød kartoffelmos.
  en: Savoury mince and peas in brown gravy, ladled over soft mashed potato.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-beef, qty: 400, unit: g }
  - { ingredientId: potato, qty: 1200, unit: g }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: milk, qty: 200, unit: ml }
  - { ingredientId: peas, qty: 300, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 450, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: boil-potatoes
    text:
      da: Skræl kartofler og gulerødder, og skær dem i mindre stykker. Dæk med vand, bring i kog, og kog dem helt møre, ca. 25 minutter i alt.
      en: Peel the potatoes and carrots and cut into small chunks. Cover with water, bring to the boil and cook until very tender, about 25 minutes in all.
    activeMin: 8
    passiveMin: 25
    equipment: pot
    ingredientIds: [potato, carrot]
  - id: brown-beef
    text:
      da: Hak løgene. Brun oksekødet hårdt i halvdelen af olien, til intet er rødt, og steg løgene med, til de er bløde.
      en: Chop the onions. Brown the beef well in half of the oil until no pink is left, then add the onions and fry until soft.
    activeMin: 9
    equipment: pan
    ingredientIds: [minced-beef, onion, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: simmer-gravy
    text:
      da: Rør mel og paprika i kødet. Tilsæt vand, bouillonterning og peber, og lad det simre i 15 minutter.
      en: Stir the flour and paprika into the meat. Add the water, stock cube and pepper and simmer for 15 minutes.
    activeMin: 2
    passiveMin: 15
    equipment: pan
    dependsOn: [brown-beef]
    ingredientIds: [wheat-flour, paprika, water, vegetable-stock-cube, black-pepper]
  - id: mash-potatoes
    text:
      da: Hæld vandet fra kartofler og gulerødder, og mos dem med mælken, saltet og resten af olien.
      en: Drain the potatoes and carrots and mash with the milk, salt and remaining oil.
    activeMin: 4
    equipment: pot
    dependsOn: [boil-potatoes]
    ingredientIds: [milk, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: add-peas
    text:
      da: Kog ærterne med i sovsen i 2 minutter, og fordel millionbøffen over mosen.
      en: Simmer the peas in the gravy for 2 minutes, then spoon the mince over the mash.
    activeMin: 3
    equipment: pan
    dependsOn: [simmer-gravy, mash-potatoes]
    ingredientIds: [peas]
reheating:
  da: Varm kød og sovs i en gryde og mosen for sig med en sjat vand, til begge dele er rygende varme. Pisk mosen glat, hvis den har været frosset.
  en: Reheat the meat and gravy in one pan and the mash in another with a splash of water, until both are piping hot. Whisk the mash smooth if it has been frozen.
