name:
  da: Enchiladas med sorte bønner
  en: Black bean enchiladas
description:
  da: Tortillaruller med bønner og majs, bagt under tomatsovs og ost.
  en: Tortillas rolled around beans and sweetcorn and baked under tomato sauce and cheese.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: bell-pepper, qty: 2, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 1, unit: tbsp }
  - { ingredientId: black-beans, qty: 800, unit: g }
  - { ingredientId: sweetcorn, qty: 200, unit: g }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: dried-oregano, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: tortilla, qty: 6, unit: pcs }
  - { ingredientId: grated-cheese, qty: 150, unit: g }
steps:
  - id: fry-vegetables
    text:
      da: Skær løg og peberfrugter i små tern, og steg dem bløde i olien med spidskommen.
      en: Finely dice the onion and peppers and soften them in the oil with the cumin.
    activeMin: 9
    equipment: pan
    ingredientIds: [onion, bell-pepper, rapeseed-oil, cumin]
  - id: make-filling
    text:
      da: Tilsæt skyllede bønner, drænede majs og salt. Varm igennem, og mos cirka halvdelen af bønnerne.
      en: Add the rinsed beans, drained sweetcorn and salt. Heat through and crush about half of the beans.
    activeMin: 4
    equipment: pan
    dependsOn: [fry-vegetables]
    ingredientIds: [black-beans, sweetcorn, salt]
    ingredientShares: { salt: 0.5 }
  - id: mix-sauce
    text:
      da: Rør tomaterne med røget paprika, oregano, salt og peber.
      en: Mix the tomatoes with the smoked paprika, oregano, salt and pepper.
    activeMin: 2
    ingredientIds: [canned-tomatoes, smoked-paprika, dried-oregano, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: bake-enchiladas
    text:
      da: Rul fyldet ind i tortillaerne, og læg dem tæt i et fad. Dæk med sovs og ost, og bag i 22 minutter, til osten bobler.
      en: Roll the filling in the tortillas and pack them into a dish. Cover with the sauce and cheese and bake for 22 minutes, until bubbling.
    activeMin: 6
    passiveMin: 22
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [make-filling, mix-sauce]
    ingredientIds: [tortilla, grated-cheese]
  - id: portion-enchiladas
    text:
      da: Skær rullerne over, og løft dem op i portioner med en palet.
      en: Cut the rolls in half and lift them out in portions with a spatula.
    activeMin: 2
    dependsOn: [bake-enchiladas]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
