name: { da: Daddelkugler med kakao, en: Date and cocoa balls }
description:
  da: Bløde kugler med dyb kakaosmag, kun sødet med dadler.
  en: Soft balls with a deep cocoa flavour, sweetened only with dates.
servingsBase: 6
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: dates, qty: 220, unit: g }
  - { ingredientId: oats, qty: 80, unit: g }
  - { ingredientId: cocoa-powder, qty: 3, unit: tbsp }
  - { ingredientId: desiccated-coconut, qty: 60, unit: g }
  - { ingredientId: water, qty: 3, unit: tbsp }
  - { ingredientId: salt, qty: 0.125, unit: tsp }
steps:
  - id: soak-dates
    text:
      da: Fjern stenene fra dadlerne. Dæk dem med kogende vand, og lad dem trække i 10 minutter.
      en: Stone the dates. Cover them with boiling water and leave to soak for 10 minutes.
    activeMin: 4
    passiveMin: 10
    ingredientIds: [dates]
  - id: grind-oats
    text:
      da: Blend havregryn, kakao, salt og halvdelen af kokosmelet til et groft mel.
      en: Blend the oats, cocoa, salt and half of the coconut to a coarse flour.
    activeMin: 2
    ingredientIds: [oats, cocoa-powder, salt, desiccated-coconut]
    ingredientShares: { desiccated-coconut: 0.5 }
  - id: blend-dough
    text:
      da: Hæld vandet fra dadlerne, og blend dem sammen med kakaoblandingen. Tilsæt det afmålte vand lidt ad gangen, men kun indtil massen kan formes.
      en: Drain the dates and blend them into the cocoa mixture. Add the measured water a little at a time, only until the mixture can be shaped.
    activeMin: 3
    dependsOn: [soak-dates, grind-oats]
    ingredientIds: [water]
  - id: roll-balls
    text:
      da: Tril tre kugler pr. portion, og rul dem i resten af kokosmelet. Sæt dem i køleskabet i 20 minutter.
      en: Roll three balls per portion and coat them in the rest of the coconut. Chill for 20 minutes.
    activeMin: 7
    passiveMin: 20
    dependsOn: [blend-dough]
    ingredientIds: [desiccated-coconut]
    ingredientShares: { desiccated-coconut: 0.5 }
reheating:
  da: Spises kolde. Fra fryseren er de klar efter et kvarter på køkkenbordet.
  en: Eat cold. From the freezer they are ready after a quarter of an hour at room temperature.
