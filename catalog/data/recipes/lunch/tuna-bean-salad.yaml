name:
  da: Tunsalat med hvide bønner
  en: Tuna and white bean salad
description:
  da: Toscansk salat med tun, bønner, tomat og rødløg, der kun bliver bedre af at trække.
  en: A Tuscan salad of tuna, beans, tomato and red onion that improves as it stands.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: false
fish: true
ingredients:
  - { ingredientId: onion, qty: 0.5, unit: pcs, note: { da: rødt, en: red } }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: white-beans, qty: 800, unit: g }
  - { ingredientId: canned-tuna, qty: 140, unit: g, note: { da: i vand, en: in water } }
  - { ingredientId: tomato, qty: 250, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 1, unit: tsp }
steps:
  - id: marinate-onion
    text:
      da: Pil løget, snit det papirtyndt, og vend det med eddike, salt og peber.
      en: Peel the onion, slice it paper-thin and toss with the vinegar, salt and pepper.
    activeMin: 2
    ingredientIds: [onion, vinegar, salt, black-pepper]
  - id: drain-tins
    text:
      da: Skyl bønnerne, og lad både bønner og tun dryppe godt af.
      en: Rinse the beans and drain both beans and tuna well.
    activeMin: 2
    ingredientIds: [white-beans, canned-tuna]
  - id: cut-tomatoes
    text:
      da: Skyl tomaterne, og skær dem i mundrette stykker.
      en: Rinse the tomatoes and cut them into bite-sized pieces.
    activeMin: 2
    ingredientIds: [tomato]
  - id: toss-salad
    text:
      da: Vend bønner, tun, løg og tomat forsigtigt med olie og oregano, så tunen bliver i store flager.
      en: Toss the beans, tuna, onion and tomato gently with the oil and oregano, keeping the tuna in large flakes.
    activeMin: 2
    dependsOn: [marinate-onion, drain-tins, cut-tomatoes]
    ingredientIds: [olive-oil, dried-oregano]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
