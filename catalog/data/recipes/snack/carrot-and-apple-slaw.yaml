name: { da: Råkost med æble og rosiner, en: Carrot and apple slaw }
description:
  da: Saftig gulerodsråkost med appelsin, rosiner og solsikkekerner.
  en: Juicy grated carrot with orange, raisins and sunflower seeds.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: carrot, qty: 4, unit: pcs }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: orange, qty: 1, unit: pcs }
  - { ingredientId: raisins, qty: 30, unit: g }
  - { ingredientId: sunflower-seeds, qty: 25, unit: g }
steps:
  - id: soak-raisins
    text:
      da: Pres appelsinen ud i en skål, og læg rosinerne i saften.
      en: Squeeze the orange into a bowl and put the raisins in the juice.
    activeMin: 2
    ingredientIds: [orange, raisins]
  - id: grate-carrots
    text:
      da: Skræl gulerødderne, og riv dem groft.
      en: Peel and coarsely grate the carrots.
    activeMin: 4
    ingredientIds: [carrot]
  - id: grate-apple
    text:
      da: Skyl æblet, riv det groft ind til kernehuset, og vend det straks i appelsinsaften.
      en: Rinse the apple, coarsely grate it down to the core and toss it in the orange juice straight away.
    activeMin: 2
    dependsOn: [soak-raisins]
    ingredientIds: [apple]
  - id: finish
    text:
      da: Vend gulerødderne i, fordel råkosten i skåle eller bøtter, og drys med solsikkekerner.
      en: Toss in the carrots, divide the slaw between bowls or tubs and scatter with the sunflower seeds.
    activeMin: 1
    dependsOn: [grate-carrots, grate-apple]
    ingredientIds: [sunflower-seeds]
reheating:
  da: Spises kold. Vend råkosten rundt, så saften fordeler sig igen.
  en: Eat cold. Toss the slaw to spread the juice again.
