name: { da: Hytteostcreme med appelsin, en: Whipped cottage cheese with orange }
description:
  da: Hytteost blendet silkeblød og toppet med appelsin og valnødder.
  en: Cottage cheese blended until silky and topped with orange and walnuts.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: cottage-cheese, qty: 225, unit: g }
  - { ingredientId: dates, qty: 3, unit: pcs }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
  - { ingredientId: orange, qty: 1, unit: pcs }
  - { ingredientId: walnuts, qty: 30, unit: g }
  - { ingredientId: cinnamon, qty: 0.25, unit: tsp }
steps:
  - id: chop-dates
    text:
      da: Udsten dadlerne, og hak dem fint.
      en: Stone the dates and chop them finely.
    activeMin: 1
    ingredientIds: [dates]
  - id: blend-cream
    text:
      da: Blend hytteost, dadler og vanilje i et par minutter, til cremen er helt glat.
      en: Blend the cottage cheese, dates and vanilla for a couple of minutes, until completely smooth.
    activeMin: 3
    dependsOn: [chop-dates]
    ingredientIds: [cottage-cheese, vanilla-powder]
  - id: cut-orange
    text:
      da: Skær skrællen og det hvide af appelsinen, og skær kødet i små stykker.
      en: Cut the peel and pith from the orange and chop the flesh into small pieces.
    activeMin: 2
    ingredientIds: [orange]
  - id: finish
    text:
      da: Fordel cremen i glas. Top med appelsin, bræk valnødderne ud over, og drys med kanel.
      en: Spoon the cream into glasses. Top with the orange, break the walnuts over it and dust with the cinnamon.
    activeMin: 2
    dependsOn: [blend-cream, cut-orange]
    ingredientIds: [walnuts, cinnamon]
reheating:
  da: Spises kold. Kom først appelsin og nødder på ved servering.
  en: Eat cold. Add the orange and nuts only when serving.
