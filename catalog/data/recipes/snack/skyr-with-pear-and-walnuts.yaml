name: { da: Skyr med pære og valnødder, en: Skyr with pear and walnuts }
description:
  da: Kold skyr med kardemomme, saftig pære og knasende valnødder.
  en: Cold skyr with cardamom, juicy pear and crunchy walnuts.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: skyr, qty: 300, unit: g }
  - { ingredientId: cardamom, qty: 0.25, unit: tsp }
  - { ingredientId: pear, qty: 2, unit: pcs }
  - { ingredientId: walnuts, qty: 25, unit: g }
steps:
  - id: season-skyr
    text:
      da: Rør skyren glat med kardemommen.
      en: Stir the cardamom into the skyr until smooth.
    activeMin: 1
    ingredientIds: [skyr, cardamom]
  - id: cut-pears
    text:
      da: Skyl pærerne, og fjern kernehusene. Riv halvdelen af pærerne groft, og skær resten i tern.
      en: Rinse and core the pears. Coarsely grate half and dice the rest.
    activeMin: 3
    ingredientIds: [pear]
  - id: fold-pear
    text:
      da: Vend den revne pære og dens saft i skyren, og fordel den i skåle eller bøtter.
      en: Fold the grated pear and its juice into the skyr and divide it between bowls or tubs.
    activeMin: 1
    dependsOn: [season-skyr, cut-pears]
  - id: finish
    text:
      da: Bræk valnødderne i stykker, og drys dem over sammen med pæreternene. Til små børn skal nødderne hakkes helt fint.
      en: Break up the walnuts and scatter them on top with the diced pear. Chop the nuts very finely for small children.
    activeMin: 1
    dependsOn: [fold-pear]
    ingredientIds: [walnuts]
reheating:
  da: Spises kold. Pak nødderne for sig, så de holder sig sprøde.
  en: Eat cold. Pack the nuts separately to keep them crunchy.
