name:
  da: Lakselasagne med spinat
  en: Salmon and spinach lasagne
description:
  da: Lys lasagne med laks, spinat og en nem sovs af flødeost og citron.
  en: A white lasagne of salmon and spinach, with an easy cream cheese and lemon sauce.
dishFamily: lasagne
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: spinach, qty: 450, unit: g }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: milk, qty: 700, unit: ml }
  - { ingredientId: cornflour, qty: 2, unit: tbsp }
  - { ingredientId: cream-cheese, qty: 125, unit: g }
  - { ingredientId: lemon, qty: 0.5, unit: pcs }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: salmon, qty: 400, unit: g }
  - { ingredientId: lasagne-sheets, qty: 220, unit: g }
  - { ingredientId: grated-cheese, qty: 75, unit: g }
steps:
  - id: cook-spinach
    text:
      da: Hak løget, og steg det blødt i olien. Tilsæt spinat og salt, og steg, til væden er fordampet.
      en: Chop the onion and soften it in the oil. Add the spinach and salt and cook until the liquid has evaporated.
    activeMin: 9
    equipment: pan
    ingredientIds: [onion, rapeseed-oil, spinach, salt]
    ingredientShares: { salt: 0.5 }
  - id: make-sauce
    text:
      da: Pisk majsstivelsen ud i den kolde mælk, og bring den i kog under omrøring. Pisk flødeost, revet citronskal, salt og peber i.
      en: Whisk the cornflour into the cold milk and bring to the boil, stirring. Whisk in the cream cheese, grated lemon zest, salt and pepper.
    activeMin: 8
    equipment: pot
    ingredientIds: [milk, cornflour, cream-cheese, lemon, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: slice-salmon
    text:
      da: Fjern skind og ben fra laksen, og skær den i tynde skiver.
      en: Remove the skin and bones from the salmon and slice it thinly.
    activeMin: 3
    ingredientIds: [salmon]
  - id: bake-lasagne
    text:
      da: Læg sovs, plader, spinat og laks i lag i et fad. Slut med sovs og ost, og bag i ca. 40 minutter, til pladerne er møre og laksen er mat.
      en: Layer the sauce, sheets, spinach and salmon in a dish. Finish with sauce and cheese and bake for about 40 minutes, until the pasta is tender and the salmon opaque.
    activeMin: 6
    passiveMin: 40
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [cook-spinach, make-sauce, slice-salmon]
    ingredientIds: [lasagne-sheets, grated-cheese]
  - id: rest-lasagne
    text:
      da: Lad lasagnen hvile i 10 minutter, før den skæres ud.
      en: Rest the lasagne for 10 minutes before slicing.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-lasagne]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
