name:
  da: Morgenbønner med røræg
  en: Smoky beans with scrambled egg
description:
  da: Hjemmelavede baked beans uden sukker, med røget paprika og røræg til.
  en: Homemade baked beans with smoked paprika and no sugar, served with scrambled egg.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: white-beans, qty: 1200, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: egg, qty: 8, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 100, unit: ml }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: soften-onion
    text:
      da: Pil løgene, hak dem fint, og steg dem bløde i to tredjedele af olien. Rør røget paprika i til sidst.
      en: Peel and finely chop the onions and soften in two thirds of the oil. Stir in the smoked paprika at the end.
    activeMin: 8
    equipment: pot
    ingredientIds: [onion, rapeseed-oil, smoked-paprika]
    ingredientShares: { rapeseed-oil: 0.67 }
  - id: simmer-beans
    text:
      da: Skyl bønnerne, og kom dem i gryden med tomater, vand og tre fjerdedele af saltet. Bring det i kog, og lad det simre uden låg ved svag varme i 15 minutter, til sovsen er tyk.
      en: Rinse the beans and add them with the tomatoes, water and three quarters of the salt. Bring to the boil and simmer gently, uncovered, for 15 minutes, until thick.
    activeMin: 6
    passiveMin: 15
    equipment: pot
    dependsOn: [soften-onion]
    ingredientIds: [white-beans, canned-tomatoes, water, salt]
    ingredientShares: { salt: 0.75 }
  - id: scramble-eggs
    text:
      da: Pisk æggene med en fjerdedel af saltet, og rør dem på en pande i en tredjedel af olien ved svag varme, til de netop er stivnet.
      en: Whisk the eggs with a quarter of the salt and scramble in a frying pan in a third of the oil over a low heat until just set.
    activeMin: 5
    equipment: pan
    ingredientIds: [egg, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.33, salt: 0.25 }
  - id: portion-beans
    text:
      da: Smag bønnerne til med eddike og peber, og anret dem med rørægget på tallerkener eller i bøtter.
      en: Season the beans with the vinegar and pepper and divide them between plates or tubs with the egg.
    activeMin: 2
    dependsOn: [simmer-beans, scramble-eggs]
    ingredientIds: [vinegar, black-pepper]
reheating:
  da: Varm bønner og æg i en gryde eller i mikroovnen, til de er rygende varme. Frosne portioner tøs op i køleskabet natten over.
  en: Reheat the beans and egg on the hob or in the microwave until piping hot. Thaw frozen portions in the fridge overnight.
