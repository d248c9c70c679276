name:
  da: Caprese med hvide bønner
  en: White bean caprese
description:
  da: Modne tomater, mozzarella og hvide bønner med frisk basilikum.
  en: Ripe tomatoes, mozzarella and white beans with fresh basil.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: white-beans, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: tomato, qty: 400, unit: g }
  - { ingredientId: mozzarella, qty: 250, unit: g }
  - { ingredientId: basil, qty: 10, unit: g }
steps:
  - id: dress-beans
    text:
      da: Skyl bønnerne, lad dem dryppe af, og vend dem med olie, balsamico, salt og peber.
      en: Rinse and drain the beans and toss with the oil, balsamic vinegar, salt and pepper.
    activeMin: 2
    ingredientIds: [white-beans, olive-oil, balsamic-vinegar, salt, black-pepper]
  - id: slice-tomatoes
    text:
      da: Skyl tomaterne, og skær dem i tykke både.
      en: Rinse the tomatoes and cut them into thick wedges.
    activeMin: 2
    ingredientIds: [tomato]
  - id: tear-mozzarella
    text:
      da: Hæld lagen fra mozzarellaen, dup den tør, og riv den i stykker med fingrene.
      en: Drain the mozzarella, pat it dry and tear it into pieces.
    activeMin: 2
    ingredientIds: [mozzarella]
  - id: layer-salad
    text:
      da: Læg bønnerne nederst, så tomat og mozzarella, og slut med hele basilikumblade.
      en: Put the beans at the bottom, then the tomato and mozzarella, and finish with whole basil leaves.
    activeMin: 2
    dependsOn: [dress-beans, slice-tomatoes, tear-mozzarella]
    ingredientIds: [basil]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
