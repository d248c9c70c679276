name:
  da: Kyllingelår til madkassen
  en: Lunchbox drumsticks
description:
  da: Paprikakrydrede underlår til at spise med fingrene, med bagte kartofler og gulerødder.
  en: Paprika drumsticks to eat with your fingers, with roast potatoes and carrots.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 1000, unit: g }
  - { ingredientId: carrot, qty: 500, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: chicken-thigh, qty: 1000, unit: g, note: { da: underlår, en: drumsticks } }
  - { ingredientId: paprika, qty: 1, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
steps:
  - id: cut-vegetables
    text:
      da: Skrub kartoflerne, skræl gulerødderne, og skær begge dele i stykker på 3 cm. Vend dem i en bradepande med timian, halvdelen af olien og en tredjedel af saltet.
      en: Scrub the potatoes, peel the carrots and cut both into 3 cm chunks. Toss in a roasting tin with the thyme, half of the oil and a third of the salt.
    activeMin: 7
    ingredientIds: [potato, carrot, rapeseed-oil, dried-thyme, salt]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.33 }
  - id: season-chicken
    text:
      da: Dup lårene tørre, og gnid dem med paprika, peber og resten af olien og saltet. Læg dem oven på grøntsagerne, og vask hænderne.
      en: Pat the drumsticks dry and rub with the paprika, pepper and the remaining oil and salt. Lay them on the vegetables and wash your hands.
    activeMin: 3
    dependsOn: [cut-vegetables]
    ingredientIds: [chicken-thigh, rapeseed-oil, paprika, salt, black-pepper]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.67 }
  - id: roast-chicken
    text:
      da: Steg kylling og grønt i ovnen i ca. 45 minutter, til kartoflerne er møre, og lårene er sprøde og mindst 75 °C inde ved benet.
      en: Roast for about 45 minutes, until the potatoes are tender and the drumsticks are crisp and at least 75 °C at the bone.
    activeMin: 1
    passiveMin: 45
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [season-chicken]
  - id: fill-boxes
    text:
      da: Vend grøntsagerne med eddiken og stegeskyen. Fordel dem i bokse med lårene, og køl hurtigt ned.
      en: Toss the vegetables with the vinegar and roasting juices. Box up with the drumsticks and chill promptly.
    activeMin: 3
    dependsOn: [roast-chicken]
    ingredientIds: [vinegar]
reheating:
  da: Spis retten kold, eller varm den ca. 20 minutter ved 180 °C, til den er rygende varm helt inde ved benet. Frosne portioner tøs op i køleskabet og skal varmes, da kartoflerne ellers er melede.
  en: Eat cold, or reheat at 180 °C for about 20 minutes, until piping hot right to the bone. Thaw frozen portions in the fridge and always reheat them, or the potatoes will be grainy.
