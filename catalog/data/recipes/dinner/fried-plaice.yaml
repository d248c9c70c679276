name:
  da: Stegt fisk med persillesovs
  en: Fried fish with parsley sauce
description:
  da: Sprødt panerede fileter med kartofler, gulerødder og rigtig persillesovs.
  en: Crisply crumbed fillets with potatoes, carrots and proper parsley sauce.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 900, unit: g }
  - { ingredientId: carrot, qty: 400, unit: g }
  - {
      ingredientId: white-fish,
      qty: 550,
      unit: g,
      note: { da: gerne rødspætte, en: ideally plaice },
    }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: breadcrumbs, qty: 80, unit: g }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: butter, qty: 40, unit: g }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: milk, qty: 450, unit: ml }
  - { ingredientId: parsley, qty: 30, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: lemon, qty: 1, unit: pcs }
steps:
  - id: boil-vegetables
    text:
      da: Skræl kartofler og gulerødder, skær gulerødderne i store stykker, og kog det hele mørt i saltet vand.
      en: Peel the potatoes and carrots, cut the carrots into large pieces and boil together in salted water until tender.
    activeMin: 9
    passiveMin: 24
    equipment: pot
    ingredientIds: [potato, carrot]
  - id: drain-potatoes
    text:
      da: Hæld vandet fra kartofler og gulerødder, og lad dem dampe af.
      en: Drain the potatoes and carrots and let them steam dry.
    activeMin: 1
    dependsOn: [boil-vegetables]
  - id: crumb-fish
    text:
      da: Dup fileterne tørre, og krydr med salt og peber. Vend dem først i sammenpisket æg og så i rasp.
      en: Pat the fillets dry and season with salt and pepper. Dip them in beaten egg and then in the breadcrumbs.
    activeMin: 6
    ingredientIds: [white-fish, egg, breadcrumbs, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: make-sauce
    text:
      da: Smelt smør, rør melet i, og pisk mælken i lidt ad gangen. Kog sovsen i 4 minutter, og rør hakket persille og salt i.
      en: Melt butter, stir in the flour and gradually whisk in the milk. Simmer for 4 minutes, then stir in the chopped parsley and salt.
    activeMin: 7
    equipment: pot
    ingredientIds: [butter, wheat-flour, milk, parsley, salt]
    ingredientShares: { butter: 0.63, salt: 0.5 }
  - id: fry-fish
    text:
      da: Steg fileterne i olie og smør i ca. 2 minutter på hver side, tykke stykker i ca. 4, til de er gyldne og kødet er hvidt og deler sig i flager.
      en: Fry the fillets in the oil and butter for about 2 minutes a side, or 4 for thick pieces, until golden, with opaque flesh that flakes.
    activeMin: 12
    equipment: pan
    dependsOn: [crumb-fish]
    ingredientIds: [rapeseed-oil, butter]
    ingredientShares: { butter: 0.37 }
  - id: portion-meal
    text:
      da: Anret grøntsagerne med fisk og citronbåde. Hold sovsen for sig.
      en: Portion out the vegetables with the fish and lemon wedges. Keep the sauce separate.
    activeMin: 2
    dependsOn: [drain-potatoes, make-sauce, fry-fish]
    ingredientIds: [lemon]
reheating:
  da: Varm fisken ved 200 °C i ca. 8 minutter og grøntsagerne i sovsen i en gryde, til alt er rygende varmt.
  en: Reheat the fish at 200 °C for about 8 minutes and the vegetables in the sauce in a pan, until everything is piping hot.
