name: { da: Hummus med gulerodsstave, en: Hummus with carrot sticks }
description:
  da: Cremet hummus med citron og spidskommen og masser af gulerod at dyppe.
  en: Creamy hummus with lemon and cumin, and plenty of carrot to dip.
servingsBase: 4
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chickpeas, qty: 400, unit: g }
  - { ingredientId: tahini, qty: 3, unit: tbsp }
  - { ingredientId: lemon, qty: 0.5, unit: pcs }
  - { ingredientId: garlic, qty: 1, unit: clove }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 4, unit: tbsp }
  - { ingredientId: cumin, qty: 0.5, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: carrot, qty: 6, unit: pcs }
steps:
  - id: drain-chickpeas
    text:
      da: Hæld kikærterne i en sigte, og skyl dem med koldt vand.
      en: Tip the chickpeas into a sieve and rinse them in cold water.
    activeMin: 1
    ingredientIds: [chickpeas]
  - id: blend-hummus
    text:
      da: Pres citronen, og pil hvidløget. Blend saft og hvidløg med kikærter, tahin, vand, spidskommen, salt og halvdelen af olien, til hummussen er helt glat.
      en: Juice the lemon and peel the garlic. Blend the juice and garlic with the chickpeas, tahini, water, cumin, salt and half of the oil until completely smooth.
    activeMin: 4
    dependsOn: [drain-chickpeas]
    ingredientIds: [tahini, lemon, garlic, water, cumin, salt, olive-oil]
    ingredientShares: { olive-oil: 0.5 }
  - id: cut-carrots
    text:
      da: Skræl gulerødderne, og skær dem i stave.
      en: Peel the carrots and cut them into sticks.
    activeMin: 4
    ingredientIds: [carrot]
  - id: finish
    text:
      da: Fordel hummussen i skåle eller bøtter, og dryp resten af olien over. Server eller pak gulerodsstavene ved siden af.
      en: Divide the hummus between bowls or tubs and drizzle with the rest of the oil. Serve or pack the carrot sticks on the side.
    activeMin: 1
    dependsOn: [blend-hummus, cut-carrots]
    ingredientIds: [olive-oil]
    ingredientShares: { olive-oil: 0.5 }
reheating:
  da: Spises kold. Rør lidt vand i hummussen, hvis den er blevet fast i køleskabet.
  en: Eat cold. Stir in a little water if the hummus has firmed up in the fridge.
