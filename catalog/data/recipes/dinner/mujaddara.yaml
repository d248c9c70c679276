name:
  da: Mujaddara med bløde løg
  en: Mujaddara
description:
  da: Mellemøstlige linser og ris under et bjerg af søde, brune løg og krydrede gulerødder.
  en: Middle Eastern lentils and rice under a heap of sweet brown onions and spiced carrots.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: lentils, qty: 260, unit: g, note: { da: grønne, en: green } }
  - { ingredientId: water, qty: 1000, unit: ml }
  - { ingredientId: carrot, qty: 600, unit: g }
  - { ingredientId: olive-oil, qty: 5, unit: tbsp }
  - { ingredientId: ground-coriander, qty: 2, unit: tsp }
  - { ingredientId: rice, qty: 200, unit: g }
  - { ingredientId: cumin, qty: 1, unit: tbsp }
  - { ingredientId: allspice, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: onion, qty: 5, unit: pcs }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
steps:
  - id: start-lentils
    text:
      da: Skyl linserne, bring dem i kog i vandet, og lad dem simre under låg, til de er halvmøre, ca. 17 minutter i alt.
      en: Rinse the lentils, bring to the boil in the water, cover and simmer until half cooked, about 17 minutes in all.
    activeMin: 2
    passiveMin: 17
    equipment: pot
    ingredientIds: [lentils, water]
  - id: roast-carrots
    text:
      da: Skræl gulerødderne, skær dem i stave, og vend dem med olie og stødt koriander. Bag dem møre i 25 minutter.
      en: Peel the carrots, cut into batons and toss with oil and the ground coriander. Roast for 25 minutes, until tender.
    activeMin: 6
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [carrot, olive-oil, ground-coriander]
    ingredientShares: { olive-oil: 0.2 }
  - id: add-rice
    text:
      da: Rør skyllede ris, spidskommen, allehånde, salt og peber i linserne. Kog under låg ved svag varme, til vandet er suget op, og linserne er møre.
      en: Stir the rinsed rice, cumin, allspice, salt and pepper into the lentils. Cover and cook gently until the water is absorbed and the lentils are tender.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    dependsOn: [start-lentils]
    ingredientIds: [rice, cumin, allspice, salt, black-pepper]
  - id: brown-onions
    text:
      da: Skær løgene i tynde skiver, og steg dem i olie ved middel til høj varme, til de er dybt brune og søde.
      en: Thinly slice the onions and fry in oil over a medium-high heat until deep brown and sweet.
    activeMin: 25
    equipment: pan
    ingredientIds: [onion, olive-oil]
    ingredientShares: { olive-oil: 0.8 }
  - id: finish-dish
    text:
      da: Vend eddiken og halvdelen af løgene i gryden. Fordel retten i portioner, og top med gulerødder og resten af løgene. Køl det, der skal gemmes, hurtigt ned.
      en: Fold the vinegar and half of the onions into the pan. Portion out and top with the carrots and remaining onions. Cool leftovers quickly.
    activeMin: 2
    dependsOn: [roast-carrots, add-rice, brown-onions]
    ingredientIds: [vinegar]
reheating:
  da: Varm retten på en pande med en sjat vand eller i mikroovnen, til den er rygende varm. Køl ris hurtigt ned, og varm dem kun op én gang.
  en: Reheat in a frying pan with a splash of water, or in the microwave, until piping hot. Cool rice quickly and reheat it only once.
