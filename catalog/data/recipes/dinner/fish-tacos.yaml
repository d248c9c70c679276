name:
  da: Fisketacos med mango
  en: Fish tacos with mango
description:
  da: Krydret, stegt fisk i bløde tortillaer med rødkål, mango og limecreme.
  en: Spiced fried fish in soft tortillas with red cabbage, mango and lime cream.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: red-cabbage, qty: 400, unit: g }
  - { ingredientId: lime, qty: 2, unit: pcs }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: mango, qty: 1, unit: pcs }
  - { ingredientId: creme-fraiche, qty: 150, unit: g }
  - { ingredientId: white-fish, qty: 500, unit: g }
  - { ingredientId: cornflour, qty: 3, unit: tbsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: tortilla, qty: 6, unit: pcs }
steps:
  - id: make-slaw
    text:
      da: Snit rødkålen meget fint, og kram den med limesaft og salt.
      en: Shred the cabbage very finely and scrunch it with lime juice and salt.
    activeMin: 6
    ingredientIds: [red-cabbage, lime, salt]
    ingredientShares: { lime: 0.5, salt: 0.5 }
  - id: prepare-toppings
    text:
      da: Skræl mangoen, og skær den i tern. Smag cremefraichen til med revet limeskal og lidt saft.
      en: Peel and dice the mango. Flavour the crème fraîche with grated lime zest and a little juice.
    activeMin: 5
    ingredientIds: [mango, creme-fraiche, lime]
    ingredientShares: { lime: 0.5 }
  - id: coat-fish
    text:
      da: Dup fisken tør, og skær den i tykke strimler. Vend dem i majsstivelse blandet med spidskommen, røget paprika og salt.
      en: Pat the fish dry and cut into thick strips. Toss in the cornflour mixed with the cumin, smoked paprika and salt.
    activeMin: 4
    ingredientIds: [white-fish, cornflour, cumin, smoked-paprika, salt]
    ingredientShares: { salt: 0.5 }
  - id: fry-fish
    text:
      da: Steg fisken i olien i 2-3 minutter på hver side, til den er sprød udenpå og hvid helt igennem.
      en: Fry the fish in the oil for 2–3 minutes a side, until crisp outside and opaque throughout.
    activeMin: 7
    equipment: pan
    dependsOn: [coat-fish]
    ingredientIds: [rapeseed-oil]
  - id: fill-tacos
    text:
      da: Lun de tortillaer, der skal spises nu, på en tør pande, og fyld dem med kål, fisk, mango og creme. Gem resten hver for sig.
      en: Warm the tortillas that will be eaten now in a dry pan and fill with cabbage, fish, mango and cream. Store the rest separately.
    activeMin: 4
    equipment: pan
    dependsOn: [make-slaw, prepare-toppings, fry-fish]
    ingredientIds: [tortilla]
reheating:
  da: Varm fisken på en pande, til den er rygende varm, og saml tacoerne med det kolde fyld lige før servering.
  en: Reheat the fish in a frying pan until piping hot and fill the tacos with the cold toppings just before eating.
