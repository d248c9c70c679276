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
      da: Skrub kartoflerne, skræl gulerødderne, og skær dem i grove stykker. Vend dem med olie, timian og salt i en bradepande.
      en: Scrub the potatoes, peel the carrots and cut both into chunks. Toss with oil, the thyme and salt in a roasting tin.
    activeMin: 7
    ingredientIds: [potato, carrot, rapeseed-oil, dried-thyme, salt]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.33 }
  - id: season-chicken
    text:
      da: Gnid kyllingelårene med olie, paprika, salt og peber, og læg dem oven på grøntsagerne.
      en: Rub the drumsticks with oil, the paprika, salt and pepper and lay them on the vegetables.
    activeMin: 3
    dependsOn: [cut-vegetables]
    ingredientIds: [chicken-thigh, rapeseed-oil, paprika, salt, black-pepper]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.67 }
  - id: roast-chicken
    text:
      da: Steg kylling og grønt i ovnen i ca. 42 minutter, til lårene er sprøde og mindst 75 °C inde ved benet.
      en: Roast the chicken and vegetables for about 42 minutes, until the drumsticks are crisp and at least 75 °C at the bone.
    activeMin: 1
    passiveMin: 42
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
  da: Tø op i køleskabet. Spis retten kold, eller varm den ved 180 °C i ca. 20 minutter, til den er rygende varm helt inde ved benet.
  en: Thaw in the fridge. Eat cold, or reheat at 180 °C for about 20 minutes, until piping hot right to the bone.
