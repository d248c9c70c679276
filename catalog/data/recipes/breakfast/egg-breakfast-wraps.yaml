name:
  da: Morgenwraps med røræg
  en: Scrambled egg breakfast wraps
description:
  da: Lune ruller med røræg, kidneybønner og ost, klar til at hente i fryseren.
  en: Warm wraps of scrambled egg, kidney beans and cheese, ready and waiting in the freezer.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: bell-pepper, qty: 1, unit: pcs }
  - { ingredientId: kidney-beans, qty: 400, unit: g }
  - { ingredientId: egg, qty: 8, unit: pcs }
  - { ingredientId: tortilla, qty: 6, unit: pcs }
  - { ingredientId: grated-cheese, qty: 80, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tsp }
  - { ingredientId: cumin, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: fry-pepper
    text:
      da: Skyl peberfrugten, fjern kernerne, og skær den i små tern. Steg ternene bløde i halvdelen af olien.
      en: Rinse, deseed and finely dice the pepper and soften it in half of the oil.
    activeMin: 7
    equipment: pan
    ingredientIds: [bell-pepper, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: crush-beans
    text:
      da: Skyl bønnerne, og lad dem dryppe af. Steg dem med på panden sammen med spidskommen, og mos dem groft. Kom fyldet i en skål, og tør panden af.
      en: Rinse and drain the beans, fry them in the same pan with the cumin and crush them roughly. Tip into a bowl and wipe out the pan.
    activeMin: 4
    equipment: pan
    dependsOn: [fry-pepper]
    ingredientIds: [kidney-beans, cumin]
  - id: scramble-eggs
    text:
      da: Pisk æggene med salt og peber. Rør dem på panden i resten af olien ved svag varme, til de netop er stivnet.
      en: Whisk the eggs with the salt and pepper. Scramble in the remaining oil over a low heat until just set.
    activeMin: 5
    equipment: pan
    dependsOn: [crush-beans]
    ingredientIds: [egg, rapeseed-oil, salt, black-pepper]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: roll-wraps
    text:
      da: Fordel bønner, røræg og ost på tortillaerne. Fold enderne ind, og rul stramt. Lad ruller, der skal gemmes, dampe af, og pak dem enkeltvis.
      en: Divide the beans, egg and cheese between the tortillas. Fold in the ends and roll tightly. Let any that you are storing cool, then wrap them individually.
    activeMin: 5
    dependsOn: [scramble-eggs]
    ingredientIds: [tortilla, grated-cheese]
reheating:
  da: Tø rullerne op i køleskabet, og varm dem 2 minutter i mikroovnen eller på en pande under låg, til de er rygende varme i midten.
  en: Thaw in the fridge and reheat for 2 minutes in the microwave, or in a covered pan, until piping hot in the centre.
