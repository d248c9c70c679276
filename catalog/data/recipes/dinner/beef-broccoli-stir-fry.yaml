name:
  da: Oksewok med broccoli og cashew
  en: Beef, broccoli and cashew wok
description:
  da: Lynstegte bøfstrimler, sprød broccoli og ristede nødder i hvidløgssovs.
  en: Seared strips of steak, crisp broccoli and toasted nuts in a garlic sauce.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
ingredients:
  - { ingredientId: beef-steak, qty: 600, unit: g }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: broccoli, qty: 800, unit: g }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 4, unit: clove }
  - { ingredientId: cashews, qty: 100, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: chili-flakes, qty: 0.5, unit: tsp }
  - { ingredientId: cornflour, qty: 1.5, unit: tbsp }
  - { ingredientId: sesame-oil, qty: 1, unit: tbsp }
steps:
  - id: marinate-beef
    text:
      da: Skær kødet i tynde strimler på tværs af fibrene. Vend det med majsstivelsen og halvdelen af sojaen, og lad det trække i 10 minutter.
      en: Thinly slice the steak across the grain. Toss with the cornflour and half of the soy sauce and leave for 10 minutes.
    activeMin: 5
    passiveMin: 10
    ingredientIds: [beef-steak, soy-sauce, cornflour]
    ingredientShares: { soy-sauce: 0.5 }
  - id: cut-vegetables
    text:
      da: Del broccolien i små buketter, og skær stokken i skiver. Skær peberfrugterne i strimler, og hak hvidløget.
      en: Cut the broccoli into small florets and slice the stalk. Cut the peppers into strips and chop the garlic.
    activeMin: 7
    ingredientIds: [broccoli, bell-pepper, garlic]
  - id: toast-cashews
    text:
      da: Rist cashewnødderne gyldne på en tør pande, og hæld dem i en skål.
      en: Toast the cashews in a dry pan until golden and tip them into a bowl.
    activeMin: 3
    equipment: pan
    ingredientIds: [cashews]
  - id: sear-beef
    text:
      da: Brun kødet i rapsolien på en meget varm pande ad to omgange, ca. 2 minutter pr. gang. Tag det op.
      en: Sear the beef in the rapeseed oil in a very hot pan, in two batches of about 2 minutes each. Lift it out.
    activeMin: 5
    equipment: pan
    dependsOn: [marinate-beef, toast-cashews]
    ingredientIds: [rapeseed-oil]
  - id: steam-vegetables
    text:
      da: Kom broccoli, peberfrugt og hvidløg på panden med vandet og resten af sojaen. Damp under låg i 4 minutter.
      en: Add the broccoli, peppers and garlic to the pan with the water and remaining soy sauce. Cover and steam for 4 minutes.
    activeMin: 2
    passiveMin: 4
    equipment: pan
    dependsOn: [cut-vegetables, sear-beef]
    ingredientIds: [water, soy-sauce]
    ingredientShares: { soy-sauce: 0.5 }
  - id: toss-wok
    text:
      da: Vend kødet i, og kog i 1 minut, til sovsen jævner. Slut af med sesamolie, chiliflager og nødder.
      en: Return the beef and boil for 1 minute, until the sauce thickens. Finish with the sesame oil, chilli flakes and nuts.
    activeMin: 2
    equipment: pan
    dependsOn: [steam-vegetables]
    ingredientIds: [sesame-oil, chili-flakes]
reheating:
  da: Varm retten på en pande med et par skefulde vand, til den er rygende varm.
  en: Reheat in a frying pan with a few spoonfuls of water until piping hot.
