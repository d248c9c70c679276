name:
  da: Grov sandwich med tunmousse
  en: Wholemeal tuna sandwich
description:
  da: Cremet tunmousse med majs mellem groft brød og sprøde salatblade.
  en: Creamy tuna and sweetcorn between wholemeal bread and crisp lettuce.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: canned-tuna, qty: 140, unit: g, note: { da: i vand, en: in water } }
  - { ingredientId: skyr, qty: 100, unit: g }
  - { ingredientId: mayonnaise, qty: 2, unit: tbsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: sweetcorn, qty: 150, unit: g, note: { da: på dåse, en: tinned } }
  - { ingredientId: lettuce, qty: 80, unit: g }
  - { ingredientId: wholemeal-bread, qty: 6, unit: slice }
steps:
  - id: mix-tuna
    text:
      da: Pres vandet fra tunen, og rør den smidig med skyr, mayonnaise og peber.
      en: Drain the tuna well and beat it smooth with the skyr, mayonnaise and pepper.
    activeMin: 3
    ingredientIds: [canned-tuna, skyr, mayonnaise, black-pepper]
  - id: add-sweetcorn
    text:
      da: Hæld lagen fra majsen, og vend kornene i tunen.
      en: Drain the sweetcorn and fold it into the tuna.
    activeMin: 1
    dependsOn: [mix-tuna]
    ingredientIds: [sweetcorn]
  - id: line-bread
    text:
      da: Skyl salaten, dup den helt tør, og læg den på brødet, så det ikke bliver blødt.
      en: Wash the lettuce, dry it well and lay it on the bread to keep it from going soggy.
    activeMin: 2
    ingredientIds: [lettuce, wholemeal-bread]
  - id: close-sandwiches
    text:
      da: Fordel tunen på halvdelen af skiverne, læg resten på som låg, og skær sandwichene over.
      en: Spread the tuna on half of the slices, close with the rest and cut the sandwiches in half.
    activeMin: 2
    dependsOn: [add-sweetcorn, line-bread]
reheating:
  da: Spises kold. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
