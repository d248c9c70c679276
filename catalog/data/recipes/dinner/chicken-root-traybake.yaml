name:
  da: Kyllingelår med rodfrugter
  en: Chicken and root traybake
description:
  da: Sprødt skind og søde rodfrugter fra én bradepande, mens du laver noget andet.
  en: Crisp skin and sweet roots from a single tray, while you get on with something else.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chicken-thigh, qty: 1000, unit: g }
  - { ingredientId: potato, qty: 1000, unit: g }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: parsnip, qty: 300, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-roots
    text:
      da: Skrub kartoflerne, og skræl gulerødder, pastinakker og løg. Skær det hele i stykker på 3 cm.
      en: Scrub the potatoes and peel the carrots, parsnips and onions. Cut everything into 3 cm pieces.
    activeMin: 10
    ingredientIds: [potato, carrot, parsnip, onion]
  - id: season-roots
    text:
      da: Vend grøntsagerne med olie, timian og halvdelen af saltet i en bradepande.
      en: Toss the vegetables with the oil, thyme and half of the salt in a roasting tin.
    activeMin: 2
    dependsOn: [cut-roots]
    ingredientIds: [rapeseed-oil, dried-thyme, salt]
    ingredientShares: { salt: 0.5 }
  - id: season-chicken
    text:
      da: Dup lårene tørre, gnid dem med paprika, peber og resten af saltet, og læg dem på grøntsagerne med skindet opad.
      en: Pat the chicken dry, rub with the paprika, pepper and remaining salt and lay it skin side up on the vegetables.
    activeMin: 3
    dependsOn: [season-roots]
    ingredientIds: [chicken-thigh, paprika, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: roast-chicken
    text:
      da: Steg kylling og rodfrugter midt i ovnen i 45 minutter, til skindet er gyldent og sprødt.
      en: Roast in the middle of the oven for 45 minutes, until the skin is golden and crisp.
    activeMin: 1
    passiveMin: 45
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [season-chicken]
  - id: dress-roots
    text:
      da: Tjek, at lårene er mindst 75 °C ved benet. Vend rodfrugterne i stegeskyen med eddiken, og anret det hele.
      en: Check that the chicken is at least 75 °C at the bone. Toss the roots in the pan juices with the vinegar and portion out.
    activeMin: 2
    dependsOn: [roast-chicken]
    ingredientIds: [vinegar]
reheating:
  da: Varm kylling og rodfrugter utildækket ved 200 °C i ca. 20 minutter, til kødet er rygende varmt helt ind til benet.
  en: Reheat uncovered at 200 °C for about 20 minutes, until the chicken is piping hot right to the bone.
