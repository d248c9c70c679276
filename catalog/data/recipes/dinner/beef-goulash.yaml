name:
  da: Gullasch med kartoffelmos
  en: Goulash with mashed potato
description:
  da: Oksekød simret mørt med masser af løg og paprika, og mos til at samle sovsen op.
  en: Beef simmered with plenty of onion and paprika, and mash to catch the sauce.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: diced-beef, qty: 550, unit: g }
  - { ingredientId: onion, qty: 3, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: potato, qty: 1100, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 600, unit: ml }
  - { ingredientId: paprika, qty: 4, unit: tsp }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: cornflour, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: brown-beef
    text:
      da: Skær store kødtern ned til 2 cm, og dup dem tørre. Brun dem i rapsolien ad to omgange, og drys med halvdelen af saltet.
      en: Cut any large pieces of beef down to 2 cm and pat dry. Brown in the rapeseed oil in two batches and sprinkle with half of the salt.
    activeMin: 8
    equipment: pot
    ingredientIds: [diced-beef, rapeseed-oil, salt]
    ingredientShares: { salt: 0.5 }
  - id: cut-vegetables
    text:
      da: Skær løgene i både. Skræl gulerødderne, og skær dem i tykke skiver.
      en: Cut the onions into wedges. Peel and thickly slice the carrots.
    activeMin: 6
    ingredientIds: [onion, carrot]
  - id: simmer-goulash
    text:
      da: Steg løg, paprika og tomatpuré med kødet i 2 minutter. Tilsæt gulerødder, vand og laurbær, og lad det simre under låg i ca. 80 minutter, til kødet er mørt.
      en: Fry the onion, paprika and tomato purée with the beef for 2 minutes. Add the carrots, water and bay, cover and simmer for about 80 minutes until tender.
    activeMin: 4
    passiveMin: 80
    equipment: pot
    dependsOn: [brown-beef, cut-vegetables]
    ingredientIds: [paprika, tomato-paste, water, bay-leaf]
  - id: boil-potatoes
    text:
      da: Skræl kartoflerne, skær dem i kvarte, dæk dem med vand, og kog dem helt møre, ca. 25 minutter i alt.
      en: Peel and quarter the potatoes, cover with water and boil until very tender, about 25 minutes in all.
    activeMin: 7
    passiveMin: 25
    equipment: pot
    ingredientIds: [potato]
  - id: mash-potatoes
    text:
      da: Hæld vandet fra kartoflerne, men gem lidt. Mos dem med olivenolie, muskat, resten af saltet og så meget kogevand, at mosen bliver luftig.
      en: Drain the potatoes, saving some water. Mash with the olive oil, nutmeg, remaining salt and enough cooking water to make it fluffy.
    activeMin: 3
    dependsOn: [boil-potatoes]
    ingredientIds: [olive-oil, salt, nutmeg]
    ingredientShares: { salt: 0.5 }
  - id: thicken-goulash
    text:
      da: Fjern laurbærbladene. Rør majsstivelsen ud i lidt koldt vand, kog den med i 1 minut, og krydr med peber. Fordel gullaschen over mosen.
      en: Remove the bay. Mix the cornflour with a little cold water, boil it in the goulash for 1 minute and add the pepper. Spoon over the mash.
    activeMin: 3
    equipment: pot
    dependsOn: [simmer-goulash, mash-potatoes]
    ingredientIds: [cornflour, black-pepper]
reheating:
  da: Varm kød og sovs i en gryde og mosen for sig med en sjat vand, til begge dele er rygende varme. Pisk mosen glat, hvis den har været frosset.
  en: Reheat the meat and gravy in one pan and the mash in another with a splash of water, until both are piping hot. Whisk the mash smooth if it has been frozen.
