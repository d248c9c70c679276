name:
  da: Andegryde med linser
  en: Braised duck with lentils
description:
  da: Fransk simremad, hvor lidt and giver smag til en hel gryde linser og rodfrugter.
  en: French country cooking, where a little duck flavours a whole pot of lentils and roots.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: duck-leg, qty: 3, unit: pcs }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: celeriac, qty: 500, unit: g }
  - { ingredientId: lentils, qty: 350, unit: g, note: { da: grønne, en: green } }
  - { ingredientId: water, qty: 1200, unit: ml }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: balsamic-vinegar, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: brown-duck
    text:
      da: Gnid lårene med saltet, og læg dem i en kold gryde med skindet nedad. Steg ved middel varme, til fedtet er smeltet ud, og skindet er brunt.
      en: Rub the duck with the salt and lay it skin down in a cold pan. Fry over a medium heat until the fat has run and the skin is brown.
    activeMin: 10
    equipment: pot
    ingredientIds: [duck-leg, salt]
  - id: braise-duck
    text:
      da: Hak løgene, og svits dem i andefedtet. Tilsæt vand, laurbær og timian, og lad lårene simre under låg i 40 minutter.
      en: Chop the onions and soften them in the duck fat. Add the water, bay and thyme, cover and simmer the duck for 40 minutes.
    activeMin: 8
    passiveMin: 40
    equipment: pot
    dependsOn: [brown-duck]
    ingredientIds: [onion, water, bay-leaf, dried-thyme]
  - id: dice-roots
    text:
      da: Skræl gulerødder og selleri, og skær dem i tern på 1,5 cm.
      en: Peel the carrots and celeriac and cut them into 1.5 cm dice.
    activeMin: 7
    ingredientIds: [carrot, celeriac]
  - id: simmer-lentils
    text:
      da: Skyl linserne, og kom dem i gryden med rodfrugterne. Lad det simre under låg i 35 minutter, til linser og and er møre.
      en: Rinse the lentils and add them with the roots. Cover and simmer for 35 minutes, until the lentils and duck are tender.
    activeMin: 2
    passiveMin: 35
    equipment: pot
    dependsOn: [braise-duck, dice-roots]
    ingredientIds: [lentils]
  - id: shred-duck
    text:
      da: Tjek, at anden er mindst 75 °C. Pluk kødet fra skind og ben, og vend det i linserne. Fjern laurbærbladene, og smag til med balsamico og peber.
      en: Check that the duck is at least 75 °C. Pull the meat from the skin and bones and stir it back in. Remove the bay and season with the balsamic and pepper.
    activeMin: 5
    dependsOn: [simmer-lentils]
    ingredientIds: [balsamic-vinegar, black-pepper]
reheating:
  da: Varm retten i en gryde ved middel varme med en sjat vand, til den er rygende varm. Rør undervejs.
  en: Reheat in a pan over a medium heat with a splash of water, stirring, until piping hot.
