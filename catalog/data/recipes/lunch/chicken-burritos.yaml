name:
  da: Burritos med kylling
  en: Chicken burritos
description:
  da: Fryseklare ruller med krydret kylling, bønner og ost.
  en: Freezer-ready wraps of spiced chicken, beans and cheese.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: bell-pepper, qty: 1, unit: pcs }
  - { ingredientId: minced-chicken, qty: 400, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: kidney-beans, qty: 400, unit: g }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: water, qty: 100, unit: ml }
  - { ingredientId: tortilla, qty: 6, unit: pcs }
  - { ingredientId: grated-cheese, qty: 80, unit: g }
steps:
  - id: chop-vegetables
    text:
      da: Pil og hak løget. Skyl peberfrugten, fjern kernerne, og skær den i små tern.
      en: Peel and chop the onion. Rinse, deseed and finely dice the pepper.
    activeMin: 4
    ingredientIds: [onion, bell-pepper]
  - id: brown-chicken
    text:
      da: Brun kyllingen i olien, til kødet ikke længere er rosa. Tilsæt løg, peberfrugt, spidskommen, røget paprika, salt og peber, og steg, til løget er blødt.
      en: Brown the chicken in the oil until no pink remains. Add the onion, pepper, cumin, smoked paprika, salt and black pepper and fry until the onion is soft.
    activeMin: 10
    equipment: pan
    dependsOn: [chop-vegetables]
    ingredientIds: [minced-chicken, rapeseed-oil, cumin, smoked-paprika, salt, black-pepper]
  - id: simmer-filling
    text:
      da: Skyl bønnerne, og kom dem på panden med tomatpuré og vand. Lad det simre ved svag varme i 8 minutter, til fyldet er tykt.
      en: Rinse the beans and add them to the pan with the tomato purée and water. Simmer gently for 8 minutes, until thick.
    activeMin: 2
    passiveMin: 8
    equipment: pan
    dependsOn: [brown-chicken]
    ingredientIds: [kidney-beans, tomato-paste, water]
  - id: cool-filling
    text:
      da: Bred fyldet ud på et fad, og lad det dampe af i 10 minutter.
      en: Spread the filling on a tray and let it cool for 10 minutes.
    activeMin: 1
    passiveMin: 10
    dependsOn: [simmer-filling]
  - id: roll-burritos
    text:
      da: Fordel fyld og ost på tortillaerne, fold siderne ind, og rul stramt. Pak dem enkeltvis, og læg dem på køl eller frost.
      en: Divide the filling and cheese between the tortillas, fold in the sides and roll tightly. Wrap one by one and chill or freeze.
    activeMin: 6
    dependsOn: [cool-filling]
    ingredientIds: [tortilla, grated-cheese]
reheating:
  da: Tø op i køleskabet, og varm rullerne i mikroovn eller toaster, til de er rygende varme i midten.
  en: Thaw in the fridge and heat in a microwave or sandwich press until piping hot in the centre.
