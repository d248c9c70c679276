name:
  da: Gris i sursød sovs
  en: Sweet and sour pork
description:
  da: Grillbarens klassiker lavet på mørbrad, hvor sødmen kommer fra frisk ananas.
  en: The takeaway classic, made with tenderloin and sweetened with fresh pineapple.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pork-tenderloin, qty: 450, unit: g }
  - { ingredientId: rice, qty: 320, unit: g }
  - { ingredientId: pineapple, qty: 700, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 200, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 250, unit: ml }
  - { ingredientId: cornflour, qty: 2, unit: tbsp }
  - { ingredientId: vinegar, qty: 3, unit: tbsp }
steps:
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: cut-ingredients
    text:
      da: Skræl ananassen, og fjern stokken. Skær ananas, peberfrugter og løg i tern og de skrællede gulerødder i tynde skiver. Skær til sidst kødet i strimler.
      en: Peel and core the pineapple. Dice the pineapple, peppers and onion and thinly slice the peeled carrots. Last, cut the pork into strips.
    activeMin: 11
    ingredientIds: [pineapple, bell-pepper, carrot, onion, pork-tenderloin]
  - id: fry-pork
    text:
      da: Vend kødet i majsstivelsen, og steg det gyldent i olien ved høj varme. Tag det af panden.
      en: Toss the pork in the cornflour and fry it in the oil over a high heat until golden. Lift it out.
    activeMin: 6
    equipment: pan
    dependsOn: [cut-ingredients]
    ingredientIds: [cornflour, rapeseed-oil]
  - id: simmer-sauce
    text:
      da: Steg grøntsager og ananas i 4 minutter. Rør tomatpuré, soja, eddike og vand i, og lad det koge i 5 minutter.
      en: Stir-fry the vegetables and pineapple for 4 minutes. Stir in the tomato purée, soy sauce, vinegar and water and boil for 5 minutes.
    activeMin: 5
    passiveMin: 5
    equipment: pan
    dependsOn: [fry-pork]
    ingredientIds: [tomato-paste, soy-sauce, vinegar, water]
  - id: finish-pork
    text:
      da: Vend kødet i sovsen, og kog i 2 minutter, til den er blank, og kødet er gennemstegt. Anret med risene. Køl det, der skal gemmes, hurtigt ned.
      en: Return the pork and simmer for 2 minutes, until the sauce is glossy and the meat is cooked through. Portion out with the rice. Cool leftovers quickly.
    activeMin: 3
    equipment: pan
    dependsOn: [cook-rice, simmer-sauce]
reheating:
  da: Køl risene hurtigt ned, og genopvarm kun én gang. Varm det hele med en sjat vand under låg eller i mikroovnen, til det er rygende varmt.
  en: Cool the rice quickly and reheat it only once. Heat everything with a splash of water, covered, on the hob or in the microwave until piping hot.
