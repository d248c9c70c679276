name: { da: Lille waldorfsalat, en: Little Waldorf salad }
description:
  da: Druer, æble og sprød bladselleri i en let yoghurtdressing.
  en: Grapes, apple and crisp celery in a light yoghurt dressing.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: plain-yoghurt, qty: 150, unit: g }
  - { ingredientId: salt, qty: 0.125, unit: tsp }
  - { ingredientId: apple, qty: 1, unit: pcs }
  - { ingredientId: celery, qty: 100, unit: g }
  - { ingredientId: grapes, qty: 200, unit: g }
  - { ingredientId: walnuts, qty: 30, unit: g }
steps:
  - id: cut-apple
    text:
      da: Rør yoghurten med saltet. Skyl æblet, skær det i små tern uden kernehus, og vend dem straks i.
      en: Stir the salt into the yoghurt. Rinse and core the apple, dice it small and fold it in straight away.
    activeMin: 3
    ingredientIds: [plain-yoghurt, salt, apple]
  - id: slice-celery
    text:
      da: Skyl bladsellerien, og skær den i tynde skiver.
      en: Rinse the celery and slice it thinly.
    activeMin: 2
    ingredientIds: [celery]
  - id: halve-grapes
    text:
      da: Skyl druerne, og halvér dem på langs.
      en: Rinse the grapes and halve them lengthways.
    activeMin: 2
    ingredientIds: [grapes]
  - id: finish
    text:
      da: Vend selleri og druer i yoghurten. Fordel salaten i skåle eller bøtter, og bræk valnødderne ud over.
      en: Fold the celery and grapes into the yoghurt. Divide between bowls or tubs and break the walnuts over the top.
    activeMin: 2
    dependsOn: [cut-apple, slice-celery, halve-grapes]
    ingredientIds: [walnuts]
reheating:
  da: Spises kold. Vend salaten rundt, før du spiser den.
  en: Eat cold. Give the salad a stir first.
