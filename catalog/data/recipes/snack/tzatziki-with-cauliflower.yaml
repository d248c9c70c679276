name: { da: Tzatziki med rå blomkål, en: Tzatziki with raw cauliflower }
description:
  da: Tyk skyrtzatziki med hvidløg og olivenolie og sprøde blomkålsbuketter til.
  en: Thick skyr tzatziki with garlic and olive oil, and crunchy cauliflower florets to dip.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: cucumber, qty: 0.5, unit: pcs }
  - { ingredientId: skyr, qty: 250, unit: g }
  - { ingredientId: garlic, qty: 1, unit: clove }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: olive-oil, qty: 1.5, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 0.5, unit: tsp }
  - { ingredientId: cauliflower, qty: 300, unit: g }
steps:
  - id: grate-cucumber
    text:
      da: Skyl agurken, riv den groft, og klem væden ud med hænderne.
      en: Rinse and coarsely grate the cucumber, then squeeze out the liquid with your hands.
    activeMin: 3
    ingredientIds: [cucumber]
  - id: mix-tzatziki
    text:
      da: Pil og pres hvidløget, og rør det sammen med skyr, agurk og salt.
      en: Peel and crush the garlic and stir it together with the skyr, cucumber and salt.
    activeMin: 2
    dependsOn: [grate-cucumber]
    ingredientIds: [skyr, garlic, salt]
  - id: cut-cauliflower
    text:
      da: Del blomkålen i små buketter, skyl dem, og ryst dem tørre.
      en: Break the cauliflower into small florets, rinse them and shake them dry.
    activeMin: 3
    ingredientIds: [cauliflower]
  - id: finish
    text:
      da: Fordel tzatzikien i skåle eller bøtter, og top med olie og oregano. Server eller pak blomkålen ved siden af.
      en: Divide the tzatziki between bowls or tubs and top with the oil and oregano. Serve or pack the cauliflower on the side.
    activeMin: 1
    dependsOn: [mix-tzatziki, cut-cauliflower]
    ingredientIds: [olive-oil, dried-oregano]
reheating:
  da: Spises kold. Rør tzatzikien igennem, hvis den har trukket væde.
  en: Eat cold. Stir the tzatziki if it has become watery.
