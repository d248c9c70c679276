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
  - id: heat-water
    text:
      da: Sæt en stor gryde letsaltet vand over til pastaen, og bring det i kog under låg.
      en: Bring a large pan of lightly salted water to the boil for the pasta, with the lid on.
    activeMin: 1
    passiveMin: 8
    equipment: pot
  - id: boil-pasta
    text:
      da: Kom pastaen i det kogende vand, rør rundt, og kog den i ca. 9 minutter, så den stadig har lidt bid.
      en: Add the pasta to the boiling water, stir and cook for about 9 minutes, so that it still has a little bite.
    activeMin: 1
    passiveMin: 9
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [pasta]
  - id: drain-pasta
    text:
      da: Hæld vandet fra pastaen, og lad den dryppe af i et dørslag.
      en: Drain the pasta in a colander.
    activeMin: 1
    dependsOn: [boil-pasta]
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
      da: Vend pastaen forsigtigt i sovsen, og fordel retten i portioner.
      en: Fold the pasta gently through the sauce and divide into portions.
    activeMin: 2
    dependsOn: [drain-pasta, add-mackerel]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
