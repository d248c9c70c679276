name:
  da: Pasta med makrel og tomat
  en: Mackerel and tomato pasta
description:
  da: Madpakkens makrel bliver til en fyldig pastasovs med ærter og et strejf af chili.
  en: Tinned mackerel turns into a rich pasta sauce with peas and a hint of chilli.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: pasta, qty: 340, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 2, unit: tsp }
  - { ingredientId: chili-flakes, qty: 0.25, unit: tsp }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: peas, qty: 300, unit: g }
  - { ingredientId: canned-mackerel, qty: 250, unit: g }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: boil-pasta
    text:
      da: Bring en stor gryde saltet vand i kog, og kog pastaen, til den stadig har lidt bid.
      en: Bring a large pan of salted water to the boil and cook the pasta until it still has a little bite.
    activeMin: 2
    passiveMin: 16
    equipment: pot
    ingredientIds: [pasta]
  - id: fry-onions
    text:
      da: Hak løgene, og steg dem bløde i olien med oregano og chiliflager.
      en: Chop the onions and soften them in the oil with the oregano and chilli flakes.
    activeMin: 8
    equipment: pan
    ingredientIds: [onion, olive-oil, dried-oregano, chili-flakes]
  - id: simmer-sauce
    text:
      da: Tilsæt tomaterne, og lad sovsen koge lidt ind uden låg.
      en: Add the tomatoes and let the sauce reduce a little, uncovered.
    activeMin: 1
    passiveMin: 10
    equipment: pan
    dependsOn: [fry-onions]
    ingredientIds: [canned-tomatoes]
  - id: add-mackerel
    text:
      da: Kog ærterne med i 3 minutter. Vend makrellen og dens sovs i, så fisken bliver varm uden at smuldre, og smag til med eddike, salt og peber.
      en: Simmer the peas in the sauce for 3 minutes. Gently fold in the mackerel with its sauce to heat through, and season with the vinegar, salt and pepper.
    activeMin: 5
    equipment: pan
    dependsOn: [simmer-sauce]
    ingredientIds: [peas, canned-mackerel, vinegar, salt, black-pepper]
  - id: toss-pasta
    text:
      da: Hæld vandet fra pastaen, og vend den forsigtigt i sovsen.
      en: Drain the pasta and fold it gently through the sauce.
    activeMin: 2
    dependsOn: [boil-pasta, add-mackerel]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
