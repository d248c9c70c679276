name: { da: Studenterhavre, en: Trail mix }
description:
  da: Mandler, cashewnødder, kerner og rosiner til lommen eller skrivebordet.
  en: Almonds, cashews, seeds and raisins for a pocket or a desk.
servingsBase: 4
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: almonds, qty: 60, unit: g }
  - { ingredientId: cashews, qty: 40, unit: g }
  - { ingredientId: pumpkin-seeds, qty: 40, unit: g }
  - { ingredientId: raisins, qty: 50, unit: g }
  - { ingredientId: cinnamon, qty: 0.25, unit: tsp }
steps:
  - id: chop-nuts
    text:
      da: Hak mandler og cashewnødder helt groft.
      en: Chop the almonds and cashews very roughly.
    activeMin: 2
    ingredientIds: [almonds, cashews]
  - id: separate-raisins
    text:
      da: Skil rosinerne ad i en skål, og vend dem med kanelen, så de ikke klistrer sammen.
      en: Separate the raisins in a bowl and toss them with the cinnamon so that they do not stick together.
    activeMin: 1
    ingredientIds: [raisins, cinnamon]
  - id: mix
    text:
      da: Bland nødder og græskarkerner med rosinerne.
      en: Mix the nuts and pumpkin seeds with the raisins.
    activeMin: 1
    dependsOn: [chop-nuts, separate-raisins]
    ingredientIds: [pumpkin-seeds]
  - id: portion
    text:
      da: Fordel blandingen i små bøtter med tæt låg.
      en: Divide the mix between small tubs with tight lids.
    activeMin: 1
    dependsOn: [mix]
reheating:
  da: Opbevares tørt. Nødder kan sætte sig fast i halsen på små børn, så hak dem helt fint til dem.
  en: Store somewhere dry. Small children can choke on nuts, so chop them very finely for them.
