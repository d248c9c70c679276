name:
  da: Svampestroganoff med bønner
  en: Mushroom and bean stroganoff
description:
  da: Brunede svampe og hvide bønner i paprikaflødesovs på en blød blomkålsmos.
  en: Browned mushrooms and white beans in a creamy paprika sauce on soft cauliflower mash.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: cauliflower, qty: 900, unit: g }
  - { ingredientId: mushroom, qty: 600, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: paprika, qty: 1, unit: tbsp }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: white-beans, qty: 800, unit: g }
  - { ingredientId: cream, qty: 250, unit: ml }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: heat-water
    text:
      da: Sæt en gryde letsaltet vand over til blomkålen, og bring det i kog under låg.
      en: Bring a pan of lightly salted water to the boil for the cauliflower, with the lid on.
    activeMin: 1
    passiveMin: 7
    equipment: pot
  - id: boil-cauliflower
    text:
      da: Del blomkålen i buketter, og kog dem helt møre i ca. 12 minutter.
      en: Cut the cauliflower into florets and boil for about 12 minutes, until very tender.
    activeMin: 4
    passiveMin: 12
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [cauliflower]
  - id: brown-mushrooms
    text:
      da: Del champignonerne i kvarte, og snit løgene. Brun svampene i olien ved høj varme, og steg løgene med til sidst.
      en: Quarter the mushrooms and slice the onions. Brown the mushrooms in the oil over a high heat, adding the onions towards the end.
    activeMin: 12
    equipment: pan
    ingredientIds: [mushroom, onion, rapeseed-oil]
  - id: simmer-sauce
    text:
      da: Rør paprika og tomatpuré i. Tilsæt skyllede bønner, fløde og vand, og lad sovsen simre, til den er cremet.
      en: Stir in the paprika and tomato purée. Add the rinsed beans, cream and water and simmer until creamy.
    activeMin: 3
    passiveMin: 10
    equipment: pan
    dependsOn: [brown-mushrooms]
    ingredientIds: [paprika, tomato-paste, white-beans, cream, water]
  - id: mash-cauliflower
    text:
      da: Dræn blomkålen, lad den dampe tør, og blend den til mos med olivenolie, muskat og salt.
      en: Drain the cauliflower, let it steam dry and blend to a mash with the olive oil, nutmeg and salt.
    activeMin: 4
    dependsOn: [boil-cauliflower]
    ingredientIds: [olive-oil, nutmeg, salt]
    ingredientShares: { salt: 0.5 }
  - id: season-stroganoff
    text:
      da: Smag sovsen til med eddike, salt og peber, og fordel den over mosen.
      en: Season the sauce with the vinegar, salt and pepper and spoon it over the mash.
    activeMin: 2
    dependsOn: [simmer-sauce, mash-cauliflower]
    ingredientIds: [vinegar, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
