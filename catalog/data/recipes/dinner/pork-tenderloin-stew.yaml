name:
  da: Mørbradgryde
  en: Pork tenderloin stew
description:
  da: Møre medaljoner, champignon og peberfrugt i paprikaflødesovs med ris.
  en: Tender pork medallions, mushrooms and peppers in a paprika cream sauce, with rice.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pork-tenderloin, qty: 550, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: mushroom, qty: 250, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: rice, qty: 260, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: cream, qty: 200, unit: ml }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: paprika, qty: 3, unit: tsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-ingredients
    text:
      da: Hak løgene, og skær champignoner og peberfrugter i mundrette stykker. Puds mørbraden, og skær den i 2 cm tykke skiver.
      en: Chop the onions and cut the mushrooms and peppers into bite-sized pieces. Trim the pork and cut it into 2 cm slices.
    activeMin: 10
    ingredientIds: [onion, mushroom, bell-pepper, pork-tenderloin]
  - id: cook-rice
    text:
      da: Skyl risene, og bring dem i kog med knap dobbelt så meget letsaltet vand, målt i rumfang. Kog dem under låg ved svag varme, til vandet er suget op.
      en: Rinse the rice and bring it to the boil in just under twice its volume of lightly salted water. Cover and cook on a low heat until the water is absorbed.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: brown-pork
    text:
      da: Krydr kødet med salt og peber, og brun det i olien i 2 minutter på hver side. Tag det op.
      en: Season the pork with the salt and pepper and brown it in the oil for 2 minutes a side. Lift it out.
    activeMin: 5
    equipment: pot
    dependsOn: [cut-ingredients]
    ingredientIds: [rapeseed-oil, salt, black-pepper]
  - id: simmer-sauce
    text:
      da: Steg løg, champignoner og peberfrugt i gryden i 5 minutter. Rør paprika, tomater og fløde i, og lad sovsen simre i 10 minutter.
      en: Fry the onion, mushrooms and peppers in the pan for 5 minutes. Stir in the paprika, tomatoes and cream and simmer for 10 minutes.
    activeMin: 6
    passiveMin: 10
    equipment: pot
    dependsOn: [brown-pork]
    ingredientIds: [paprika, canned-tomatoes, cream]
  - id: finish-pork
    text:
      da: Læg kødet og saften tilbage i gryden, og lad det simre i 5 minutter, til det lige er gennemstegt.
      en: Return the pork and its juices and simmer for 5 minutes, until just cooked through.
    activeMin: 1
    passiveMin: 5
    equipment: pot
    dependsOn: [simmer-sauce]
  - id: portion-meal
    text:
      da: Løsn risene med en gaffel, og anret dem med mørbradgryden. Køl det, der skal gemmes, hurtigt ned.
      en: Fluff the rice with a fork and portion it out with the stew. Cool leftovers quickly.
    activeMin: 2
    dependsOn: [cook-rice, finish-pork]
reheating:
  da: Køl risene hurtigt ned, og genopvarm kun én gang. Varm det hele med en sjat vand under låg eller i mikroovnen, til det er rygende varmt.
  en: Cool the rice quickly and reheat it only once. Heat everything with a splash of water, covered, on the hob or in the microwave until piping hot.
