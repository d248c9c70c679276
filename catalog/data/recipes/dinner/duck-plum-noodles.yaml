name:
  da: Nudler med and og blommer
  en: Duck and plum noodles
description:
  da: Strimler af and i en blank sovs af friske blommer, soja og ingefær.
  en: Strips of duck in a glossy sauce of fresh plums, soy and ginger.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: duck-breast, qty: 400, unit: g }
  - { ingredientId: plum, qty: 300, unit: g }
  - { ingredientId: savoy-cabbage, qty: 500, unit: g }
  - { ingredientId: spring-onion, qty: 4, unit: pcs }
  - { ingredientId: ginger, qty: 20, unit: g }
  - { ingredientId: noodles, qty: 400, unit: g }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: water, qty: 75, unit: ml }
  - { ingredientId: cinnamon, qty: 0.25, unit: tsp }
steps:
  - id: slice-ingredients
    text:
      da: Udsten blommerne, og skær dem i både. Snit kål og forårsløg, og riv ingefæren. Skær til sidst anden i tynde strimler med skind.
      en: Stone the plums and cut into wedges. Shred the cabbage and spring onions and grate the ginger. Last, thinly slice the duck, skin on.
    activeMin: 10
    ingredientIds: [plum, savoy-cabbage, spring-onion, ginger, duck-breast]
  - id: boil-noodles
    text:
      da: Bring vand i kog, og kog nudlerne i ca. 4 minutter. Skyl dem i koldt vand, og lad dem dryppe af.
      en: Bring a pan of water to the boil and cook the noodles for about 4 minutes. Rinse in cold water and drain.
    activeMin: 12
    equipment: pot
    ingredientIds: [noodles]
  - id: fry-duck
    text:
      da: Steg anden på en tør pande, til skindet er sprødt, og kødet ikke længere er rosa. Tag den op, og lad fedtet blive på panden.
      en: Fry the duck in a dry pan until the skin is crisp and no pink is left. Lift it out, leaving the fat in the pan.
    activeMin: 6
    equipment: pan
    dependsOn: [slice-ingredients]
  - id: cook-plums
    text:
      da: Steg blommer og ingefær i fedtet i 2 minutter. Tilsæt soja, kanel og vand, og kog, til blommerne falder sammen.
      en: Fry the plums and ginger in the fat for 2 minutes. Add the soy sauce, cinnamon and water and cook until the plums collapse.
    activeMin: 5
    equipment: pan
    dependsOn: [fry-duck]
    ingredientIds: [soy-sauce, cinnamon, water]
  - id: toss-noodles
    text:
      da: Steg kålen med i sovsen i 4 minutter. Vend nudler, and og forårsløg i, og varm det hele igennem.
      en: Cook the cabbage in the sauce for 4 minutes. Toss in the noodles, duck and spring onions and heat through.
    activeMin: 6
    equipment: pan
    dependsOn: [boil-noodles, cook-plums]
reheating:
  da: Varm retten på en pande med et par skefulde vand, til den er rygende varm.
  en: Reheat in a frying pan with a few spoonfuls of water until piping hot.
