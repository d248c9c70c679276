name:
  da: Yoghurt med hindbær og valnødder
  en: Raspberry and walnut yoghurt
description:
  da: Tyk yoghurt med striber af moste hindbær og rigeligt med nødder på toppen.
  en: Crushed raspberries rippled through thick yoghurt, with plenty of nuts on top.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: raspberries, qty: 275, unit: g, note: { da: friske, en: fresh } }
  - { ingredientId: plain-yoghurt, qty: 500, unit: g, note: { da: græsk, en: Greek } }
  - { ingredientId: walnuts, qty: 70, unit: g }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: crush-raspberries
    text:
      da: Skyl hindbærrene, og mos halvdelen med vaniljen.
      en: Rinse the raspberries and crush half of them with the vanilla.
    activeMin: 2
    ingredientIds: [raspberries, vanilla-powder]
  - id: ripple-yoghurt
    text:
      da: Fordel yoghurten i skåle, og vend bærmosen let i, så den danner striber.
      en: Divide the yoghurt between bowls and ripple the crushed berries through it.
    activeMin: 1
    dependsOn: [crush-raspberries]
    ingredientIds: [plain-yoghurt]
  - id: chop-walnuts
    text:
      da: Hak valnødderne groft. Til små børn skal de hakkes helt fint.
      en: Roughly chop the walnuts, or very finely for small children.
    activeMin: 1
    ingredientIds: [walnuts]
  - id: top-bowls
    text:
      da: Drys nødder og de hele hindbær over yoghurten.
      en: Scatter the nuts and whole raspberries over the yoghurt.
    activeMin: 1
    dependsOn: [ripple-yoghurt, chop-walnuts]
reheating:
  da: Spises kold. Yoghurt og bær kan stå tildækket i køleskabet natten over; kom nødderne på til sidst.
  en: Eat cold. The yoghurt and berries keep overnight, covered, in the fridge; add the nuts last.
