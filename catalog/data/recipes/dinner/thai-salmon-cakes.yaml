name:
  da: Thailaksedeller med spidskål
  en: Thai salmon cakes
description:
  da: Saftige laksedeller med rød karry og lime på en sprød salat med cashewnødder.
  en: Juicy salmon cakes with red curry and lime on a crunchy cashew salad.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
ingredients:
  - { ingredientId: salmon, qty: 600, unit: g }
  - { ingredientId: curry-paste, qty: 2, unit: tbsp }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: cornflour, qty: 2, unit: tbsp }
  - { ingredientId: lime, qty: 2, unit: pcs }
  - { ingredientId: salt, qty: 0.75, unit: tsp }
  - { ingredientId: green-beans, qty: 150, unit: g }
  - { ingredientId: pointed-cabbage, qty: 500, unit: g }
  - { ingredientId: carrot, qty: 250, unit: g }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
  - { ingredientId: cashews, qty: 40, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
steps:
  - id: blend-salmon
    text:
      da: Fjern skind og ben, og hak laksen groft i en foodprocessor med karrypasta, æg, majsstivelse, salt, revet limeskal og lidt limesaft.
      en: Skin and bone the salmon and pulse it coarsely in a food processor with the curry paste, egg, cornflour, salt, lime zest and a little juice.
    activeMin: 8
    ingredientIds: [salmon, curry-paste, egg, cornflour, lime, salt]
    ingredientShares: { lime: 0.5, salt: 0.67 }
  - id: add-beans
    text:
      da: Kog bønnerne i lidt vand i 5 minutter, for de må ikke spises rå. Skyl dem kolde, snit dem i tynde skiver, og rør dem i farsen.
      en: Boil the beans in a little water for 5 minutes, as they must not be eaten raw. Cool under the tap, slice thinly and stir into the salmon mixture.
    activeMin: 10
    equipment: pot
    dependsOn: [blend-salmon]
    ingredientIds: [green-beans]
  - id: make-salad
    text:
      da: Snit kålen fint, og riv de skrællede gulerødder. Vend med limesaft, sesamolie, salt og hakkede cashewnødder.
      en: Finely shred the cabbage and grate the peeled carrots. Toss with lime juice, the sesame oil, salt and the chopped cashews.
    activeMin: 8
    ingredientIds: [pointed-cabbage, carrot, lime, sesame-oil, cashews, salt]
    ingredientShares: { lime: 0.5, salt: 0.33 }
  - id: fry-cakes
    text:
      da: Form små, flade deller, og steg dem i olien ved middel varme i 4 minutter på hver side, til de er faste og matte i midten.
      en: Shape small, flat cakes and fry in the oil over a medium heat for 4 minutes a side, until firm and opaque in the centre.
    activeMin: 16
    equipment: pan
    dependsOn: [add-beans]
    ingredientIds: [rapeseed-oil]
  - id: portion-cakes
    text:
      da: Anret dellerne med salaten ved siden af.
      en: Portion out the cakes with the salad on the side.
    activeMin: 1
    dependsOn: [make-salad, fry-cakes]
reheating:
  da: Varm dellerne ved 180 °C i ca. 12 minutter, til de er rygende varme. Salaten spises kold og skal ikke fryses.
  en: Reheat the cakes at 180 °C for about 12 minutes, until piping hot. Eat the salad cold and do not freeze it.
