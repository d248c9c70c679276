name:
  da: Blomkålsris med edamame
  en: Cauliflower rice with edamame
description:
  da: Lynstegt blomkål med edamame, omeletstrimler og masser af ristet sesam.
  en: Stir-fried cauliflower with edamame, omelette ribbons and plenty of toasted sesame.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: cauliflower, qty: 800, unit: g }
  - { ingredientId: spring-onion, qty: 4, unit: pcs }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: edamame, qty: 600, unit: g }
  - { ingredientId: sesame-seeds, qty: 40, unit: g }
  - { ingredientId: egg, qty: 5, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: chili-flakes, qty: 0.5, unit: tsp }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
steps:
  - id: prepare-vegetables
    text:
      da: Riv blomkålen groft, så den ligner ris. Snit forårsløgene, og hak hvidløget.
      en: Coarsely grate the cauliflower so that it resembles rice. Slice the spring onions and chop the garlic.
    activeMin: 8
    ingredientIds: [cauliflower, spring-onion, garlic]
  - id: heat-water
    text:
      da: Sæt en gryde vand over til edamamebønnerne, og bring det i kog under låg.
      en: Bring a pan of water to the boil for the edamame, with the lid on.
    activeMin: 1
    passiveMin: 6
    equipment: pot
  - id: boil-edamame
    text:
      da: Kom edamamebønnerne i gryden, lad vandet koge op igen, og kog dem i 4 minutter.
      en: Add the edamame to the pan, return to the boil and cook for 4 minutes.
    activeMin: 3
    passiveMin: 4
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [edamame]
  - id: drain-edamame
    text:
      da: Hæld vandet fra edamamebønnerne, og lad dem dryppe af.
      en: Drain the edamame well.
    activeMin: 1
    dependsOn: [boil-edamame]
  - id: fry-omelettes
    text:
      da: Rist sesamfrøene på en tør pande, og hæld dem i en skål. Pisk æggene, steg dem som tynde omeletter i olie, og skær dem i strimler.
      en: Toast the sesame seeds in a dry pan and tip them into a bowl. Beat the eggs, fry as thin omelettes in oil and cut into ribbons.
    activeMin: 9
    equipment: pan
    ingredientIds: [sesame-seeds, egg, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.33 }
  - id: fry-cauliflower
    text:
      da: Steg blomkål, hvidløg og chiliflager i olie ved høj varme, til blomkålen er tør og let brunet.
      en: Fry the cauliflower, garlic and chilli flakes in oil over a high heat until dry and lightly browned.
    activeMin: 6
    equipment: pan
    dependsOn: [prepare-vegetables, fry-omelettes]
    ingredientIds: [rapeseed-oil, chili-flakes]
    ingredientShares: { rapeseed-oil: 0.67 }
  - id: toss-bowl
    text:
      da: Vend edamame, forårsløg, soja, sesamolie og eddike i. Fordel retten i portioner, og top med omelet og sesam.
      en: Toss in the edamame, spring onions, soy sauce, sesame oil and vinegar. Portion out and top with the omelette and sesame.
    activeMin: 3
    equipment: pan
    dependsOn: [drain-edamame, fry-cauliflower]
    ingredientIds: [soy-sauce, sesame-oil, vinegar]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot.
