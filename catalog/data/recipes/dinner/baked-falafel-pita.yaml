name:
  da: Ovnfalafler i pitabrød
  en: Baked falafel in pitta
description:
  da: Grønne falafler fra ovnen i lune pitabrød med spidskål og citronyoghurt.
  en: Herby oven-baked falafel in warm pitta with cabbage and lemon yoghurt.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chickpeas, qty: 800, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: parsley, qty: 30, unit: g }
  - { ingredientId: wheat-flour, qty: 4, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tbsp }
  - { ingredientId: baking-powder, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: pointed-cabbage, qty: 300, unit: g }
  - { ingredientId: cucumber, qty: 1, unit: pcs }
  - { ingredientId: plain-yoghurt, qty: 250, unit: g }
  - { ingredientId: lemon, qty: 1, unit: pcs }
  - { ingredientId: pita, qty: 6, unit: pcs }
steps:
  - id: blend-mixture
    text:
      da: Skyl kikærterne, og dup dem tørre. Hak dem groft i en foodprocessor med løg i kvarte, hvidløg, persille, mel, spidskommen, bagepulver, salt og peber.
      en: Rinse and dry the chickpeas. Pulse coarsely in a food processor with the quartered onion, garlic, parsley, flour, cumin, baking powder, salt and pepper.
    activeMin: 8
    ingredientIds:
      [chickpeas, onion, garlic, parsley, wheat-flour, cumin, baking-powder, salt, black-pepper]
  - id: bake-falafel
    text:
      da: Form små, flade falafler, og vend dem i olien på en plade med bagepapir. Bag dem i 15 minutter.
      en: Shape small, flat falafel and turn them in the oil on a lined tray. Bake for 15 minutes.
    activeMin: 7
    passiveMin: 15
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [blend-mixture]
    ingredientIds: [olive-oil]
  - id: turn-falafel
    text:
      da: Vend falaflerne, og bag dem i 10 minutter mere, til de er gyldne.
      en: Turn the falafel and bake for 10 minutes more, until golden.
    activeMin: 2
    passiveMin: 10
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [bake-falafel]
  - id: make-sides
    text:
      da: Snit spidskålen fint, og skær agurken i tern. Smag yoghurten til med revet citronskal og saft.
      en: Finely shred the cabbage and dice the cucumber. Flavour the yoghurt with lemon zest and juice.
    activeMin: 7
    ingredientIds: [pointed-cabbage, cucumber, plain-yoghurt, lemon]
  - id: fill-pitas
    text:
      da: Lun de pitabrød, der skal spises nu, på en brødrister, og fyld dem med grønt, falafler og dressing. Gem resten hver for sig.
      en: Toast the pittas that will be eaten now and fill with the vegetables, falafel and dressing. Store the rest separately.
    activeMin: 4
    dependsOn: [turn-falafel, make-sides]
    ingredientIds: [pita]
reheating:
  da: Varm falaflerne ved 200 °C i ca. 10 minutter, til de er rygende varme, og lun brødet med til sidst. Frys kun falafler og brød.
  en: Reheat the falafel at 200 °C for about 10 minutes until piping hot, warming the bread at the end. Freeze only the falafel and bread.
