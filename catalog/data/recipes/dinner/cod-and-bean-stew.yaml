name:
  da: Spansk fiskegryde med bønner
  en: Spanish fish and bean stew
description:
  da: Hvid fisk dampet oven på hvide bønner, peberfrugt og røget tomatsovs.
  en: White fish steamed on top of white beans, peppers and smoky tomato sauce.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: potato, qty: 300, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: olive-oil, qty: 6, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tbsp }
  - { ingredientId: white-beans, qty: 1200, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: water, qty: 200, unit: ml }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - {
      ingredientId: white-fish,
      qty: 500,
      unit: g,
      note: { da: gerne torsk eller sej, en: ideally cod or saithe },
    }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
steps:
  - id: slice-vegetables
    text:
      da: Skær løg og peberfrugter i strimler og de skrællede kartofler i små tern. Hak hvidløget.
      en: Slice the onions and peppers, peel and finely dice the potatoes and chop the garlic.
    activeMin: 9
    ingredientIds: [onion, potato, bell-pepper, garlic]
  - id: soften-vegetables
    text:
      da: Steg grøntsagerne bløde i olie i en bred gryde, og rør røget paprika i.
      en: Soften the vegetables in oil in a wide pan and stir in the smoked paprika.
    activeMin: 7
    equipment: pot
    dependsOn: [slice-vegetables]
    ingredientIds: [olive-oil, smoked-paprika]
    ingredientShares: { olive-oil: 0.67 }
  - id: simmer-beans
    text:
      da: Tilsæt skyllede bønner, tomater, vand, laurbær og halvdelen af saltet, og lad det simre under låg, til kartoflerne er møre.
      en: Add the rinsed beans, tomatoes, water, bay and half of the salt, cover and simmer until the potatoes are tender.
    activeMin: 2
    passiveMin: 25
    equipment: pot
    dependsOn: [soften-vegetables]
    ingredientIds: [white-beans, canned-tomatoes, water, bay-leaf, salt]
    ingredientShares: { salt: 0.5 }
  - id: steam-cod
    text:
      da: Del fisken i store stykker, krydr med peber og resten af saltet, og læg den ovenpå. Rul tynde fileter sammen. Damp under låg i ca. 8 minutter, til den er hvid og deler sig i flager.
      en: Cut the fish into large pieces, season with the pepper and remaining salt and lay on top. Roll up thin fillets. Cover and steam for about 8 minutes, until opaque and flaking.
    activeMin: 3
    passiveMin: 8
    equipment: pot
    dependsOn: [simmer-beans]
    ingredientIds: [white-fish, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: finish-stew
    text:
      da: Fjern laurbærbladene, dryp med eddike og resten af olien, og øs forsigtigt retten op.
      en: Remove the bay, sprinkle with the vinegar and remaining oil and ladle out carefully.
    activeMin: 2
    dependsOn: [steam-cod]
    ingredientIds: [olive-oil, vinegar]
    ingredientShares: { olive-oil: 0.33 }
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
