name:
  da: Thaikarry med tofu og bønner
  en: Thai tofu curry
description:
  da: En duftende kokoskarry så fuld af tofu og grønt, at den spises med ske og uden ris.
  en: A fragrant coconut curry so full of tofu and greens that it needs no rice.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: tofu, qty: 600, unit: g, note: { da: fast, en: firm } }
  - { ingredientId: green-beans, qty: 300, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - {
      ingredientId: curry-paste,
      qty: 3,
      unit: tbsp,
      note: { da: uden fisk og rejer, en: without fish or shrimp },
    }
  - { ingredientId: coconut-milk, qty: 400, unit: ml }
  - { ingredientId: water, qty: 250, unit: ml }
  - { ingredientId: edamame, qty: 300, unit: g }
  - { ingredientId: lime, qty: 1, unit: pcs }
  - { ingredientId: salt, qty: 0.75, unit: tsp }
steps:
  - id: prepare-ingredients
    text:
      da: Pres tofuen tør, og skær den i tern. Nip bønnerne, hvis de er friske, halvér dem, og skær peberfrugterne i strimler.
      en: Press the tofu dry and cube it. Trim the beans if they are fresh, halve them and slice the peppers.
    activeMin: 9
    ingredientIds: [tofu, green-beans, bell-pepper]
  - id: fry-tofu
    text:
      da: Steg tofuen i olie ved god varme, til den er gylden på flere sider.
      en: Fry the tofu in oil over a fairly high heat until golden on several sides.
    activeMin: 9
    equipment: pan
    dependsOn: [prepare-ingredients]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: start-sauce
    text:
      da: Steg karrypastaen i olie i et minut. Rør kokosmælk og vand i, og bring det i kog.
      en: Fry the curry paste in oil for a minute. Stir in the coconut milk and water and bring to the boil.
    activeMin: 4
    equipment: pot
    ingredientIds: [rapeseed-oil, curry-paste, coconut-milk, water]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: simmer-vegetables
    text:
      da: Kom bønner, peberfrugt og edamame i gryden, og lad det simre, til bønnerne er møre.
      en: Add the beans, peppers and edamame and simmer until the beans are tender.
    activeMin: 1
    passiveMin: 9
    equipment: pot
    dependsOn: [prepare-ingredients, start-sauce]
    ingredientIds: [edamame]
  - id: finish-curry
    text:
      da: Vend tofuen i, og smag karryen til med limesaft og salt.
      en: Fold in the tofu and season the curry with lime juice and salt.
    activeMin: 2
    equipment: pot
    dependsOn: [fry-tofu, simmer-vegetables]
    ingredientIds: [lime, salt]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
