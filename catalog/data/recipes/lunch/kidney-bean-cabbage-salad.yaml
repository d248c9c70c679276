name:
  da: Bønnesalat med kål og æble
  en: Bean, cabbage and apple salad
description:
  da: Mættende, sprød salat med karrydressing, der holder sig frisk hele dagen.
  en: A filling, crunchy salad with a curry dressing that stays fresh all day.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: kidney-beans, qty: 800, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: curry-powder, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: white-cabbage, qty: 250, unit: g }
  - { ingredientId: apple, qty: 2, unit: pcs }
steps:
  - id: rinse-beans
    text:
      da: Skyl bønnerne, og lad dem dryppe af.
      en: Rinse and drain the beans.
    activeMin: 1
    ingredientIds: [kidney-beans]
  - id: whisk-dressing
    text:
      da: Pisk olie, eddike, karry, salt og peber sammen i en stor skål.
      en: Whisk the oil, vinegar, curry powder, salt and pepper in a large bowl.
    activeMin: 1
    ingredientIds: [rapeseed-oil, vinegar, curry-powder, salt, black-pepper]
  - id: shred-cabbage
    text:
      da: Skyl kålen, snit den fint, og kram den med dressingen, til den bliver smidig.
      en: Rinse and finely shred the cabbage and scrunch it with the dressing until supple.
    activeMin: 4
    dependsOn: [whisk-dressing]
    ingredientIds: [white-cabbage]
  - id: toss-salad
    text:
      da: Skyl æblerne, skær dem i tern uden kernehus, og vend dem i kålen sammen med bønnerne.
      en: Rinse, core and dice the apples and toss them through the cabbage with the beans.
    activeMin: 3
    dependsOn: [rinse-beans, shred-cabbage]
    ingredientIds: [apple]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
