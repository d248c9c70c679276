name:
  da: Stegt flæsk med persillesovs
  en: Crispy pork with parsley sauce
description:
  da: Nationalretten med knasende flæsk fra ovnen, kartofler, gulerødder og grøn sovs.
  en: "Denmark's national dish: oven-crisped pork belly, potatoes, carrots and a sauce green with parsley."
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pork-belly-sliced, qty: 500, unit: g }
  - { ingredientId: potato, qty: 800, unit: g }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: milk, qty: 500, unit: ml }
  - { ingredientId: parsley, qty: 40, unit: g }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
steps:
  - id: roast-pork
    text:
      da: Dup flæsket tørt, drys med to tredjedele af saltet, og læg det på en rist over en bradepande. Steg i 20 minutter.
      en: Pat the pork dry, sprinkle with two thirds of the salt and lay it on a rack over a roasting tin. Roast for 20 minutes.
    activeMin: 4
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [pork-belly-sliced, salt]
    ingredientShares: { salt: 0.67 }
  - id: turn-pork
    text:
      da: Vend skiverne, og steg dem i 15-20 minutter mere, til de er gyldne og sprøde.
      en: Turn the slices and roast for 15–20 minutes more, until golden and crisp.
    activeMin: 2
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-pork]
  - id: boil-vegetables
    text:
      da: Skrub kartoflerne, og skær de skrællede gulerødder i store stykker. Dæk dem med letsaltet vand, bring i kog, og kog dem møre, ca. 25 minutter i alt.
      en: Scrub the potatoes and cut the peeled carrots into large pieces. Cover with lightly salted water, bring to the boil and cook until tender, about 25 minutes in all.
    activeMin: 7
    passiveMin: 25
    equipment: pot
    ingredientIds: [potato, carrot]
  - id: make-sauce
    text:
      da: Pisk melet ud i den kolde mælk, og kog sovsen i 5 minutter under piskning. Hak persillen, og rør den i med muskat og resten af saltet.
      en: Whisk the flour into the cold milk and simmer for 5 minutes, whisking. Chop the parsley and stir it in with the nutmeg and remaining salt.
    activeMin: 9
    equipment: pot
    ingredientIds: [milk, wheat-flour, parsley, nutmeg, salt]
    ingredientShares: { salt: 0.33 }
  - id: drain-potatoes
    text:
      da: Hæld vandet fra kartofler og gulerødder, og lad dem dampe af.
      en: Drain the potatoes and carrots and let them steam dry.
    activeMin: 1
    dependsOn: [boil-vegetables]
  - id: portion-meal
    text:
      da: Lad flæsket dryppe af på køkkenrulle. Anret det med grøntsagerne, og server sovsen ved siden af.
      en: Drain the pork on kitchen paper. Portion it out with the vegetables, with the sauce on the side.
    activeMin: 2
    dependsOn: [turn-pork, make-sauce, drain-potatoes]
reheating:
  da: Giv flæsket 6-8 minutter ved 200 °C, så det bliver sprødt igen. Varm kartofler og gulerødder i sovsen, til de er rygende varme.
  en: Crisp the pork for 6–8 minutes at 200 °C. Warm the potatoes and carrots in the sauce until piping hot.
