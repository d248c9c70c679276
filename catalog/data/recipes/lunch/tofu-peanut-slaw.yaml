name:
  da: Sprød kålsalat med tofu
  en: Crunchy tofu and peanut slaw
description:
  da: Limemarineret tofu med spidskål, gulerod, chili og peanuts.
  en: Lime-marinated tofu with pointed cabbage, carrot, chilli and peanuts.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: lime, qty: 1, unit: pcs }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
  - { ingredientId: chili-flakes, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.75, unit: tsp }
  - {
      ingredientId: tofu,
      qty: 400,
      unit: g,
      note: { da: fast og spiseklar, en: firm and ready to eat },
    }
  - { ingredientId: pointed-cabbage, qty: 250, unit: g }
  - { ingredientId: carrot, qty: 150, unit: g }
  - { ingredientId: peanuts, qty: 60, unit: g }
steps:
  - id: mix-marinade
    text:
      da: Pres limen, og rør saften med sesamolie, chiliflager og salt.
      en: Squeeze the lime and mix the juice with the sesame oil, chilli flakes and salt.
    activeMin: 2
    ingredientIds: [lime, sesame-oil, chili-flakes, salt]
  - id: marinate-tofu
    text:
      da: Dup tofuen tør, skær den i små tern, og vend dem i marinaden.
      en: Pat the tofu dry, cut it into small cubes and turn them in the marinade.
    activeMin: 2
    dependsOn: [mix-marinade]
    ingredientIds: [tofu]
  - id: shred-vegetables
    text:
      da: Skyl spidskålen, og snit den fint. Skræl og riv gulerødderne.
      en: Rinse and finely shred the cabbage. Peel and grate the carrots.
    activeMin: 4
    ingredientIds: [pointed-cabbage, carrot]
  - id: toss-salad
    text:
      da: Vend grøntsagerne med tofu og marinade, og drys med peanuts.
      en: Toss the vegetables with the tofu and marinade and scatter with the peanuts.
    activeMin: 1
    dependsOn: [marinate-tofu, shred-vegetables]
    ingredientIds: [peanuts]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
