name:
  da: Lasagne med oksekød
  en: Beef lasagne
description:
  da: Lag på lag af kødsovs, grøntsager og bechamel under et gyldent ostelåg.
  en: Layers of meat sauce, vegetables and béchamel under a golden cheese crust.
dishFamily: lasagne
servingsBase: 6
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-beef, qty: 500, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: courgette, qty: 1, unit: pcs }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: milk, qty: 750, unit: ml }
  - { ingredientId: lasagne-sheets, qty: 300, unit: g }
  - { ingredientId: grated-cheese, qty: 150, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 5, unit: tbsp }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: dried-oregano, qty: 3, unit: tsp }
  - { ingredientId: salt, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: grate-vegetables
    text:
      da: Hak løgene fint. Skræl gulerødderne, og riv dem groft sammen med squashen.
      en: Finely chop the onions. Peel the carrots and grate them coarsely with the courgette.
    activeMin: 9
    ingredientIds: [onion, carrot, courgette]
  - id: brown-beef
    text:
      da: Brun oksekødet i en tredjedel af olien, til det ikke længere er rødt. Steg grøntsagerne med de sidste 3 minutter.
      en: Brown the beef in a third of the oil until no pink is left, adding the vegetables for the last 3 minutes.
    activeMin: 8
    equipment: pot
    dependsOn: [grate-vegetables]
    ingredientIds: [minced-beef, olive-oil]
    ingredientShares: { olive-oil: 0.33 }
  - id: simmer-sauce
    text:
      da: Rør tomater, oregano, peber og tre fjerdedele af saltet i, og lad kødsovsen simre i 15 minutter.
      en: Stir in the tomatoes, oregano, pepper and three quarters of the salt and simmer for 15 minutes.
    activeMin: 1
    passiveMin: 15
    equipment: pot
    dependsOn: [brown-beef]
    ingredientIds: [canned-tomatoes, dried-oregano, salt, black-pepper]
    ingredientShares: { salt: 0.75 }
  - id: make-bechamel
    text:
      da: Varm resten af olien, og rør melet i. Pisk mælken i lidt ad gangen, kog sovsen i 3 minutter, og krydr med muskat og resten af saltet.
      en: Heat the remaining oil and stir in the flour. Gradually whisk in the milk, simmer for 3 minutes and season with the nutmeg and remaining salt.
    activeMin: 8
    equipment: pot
    ingredientIds: [olive-oil, wheat-flour, milk, nutmeg, salt]
    ingredientShares: { olive-oil: 0.67, salt: 0.25 }
  - id: layer-lasagne
    text:
      da: Læg kødsovs, plader og bechamel i lag i et fad. Begynd med kødsovs, slut med bechamel, og drys osten over.
      en: Layer meat sauce, pasta sheets and béchamel in a baking dish, starting with meat sauce and ending with béchamel. Scatter over the cheese.
    activeMin: 5
    dependsOn: [simmer-sauce, make-bechamel]
    ingredientIds: [lasagne-sheets, grated-cheese]
  - id: bake-lasagne
    text:
      da: Bag lasagnen i 35 minutter, til den er gylden, og en kniv glider let gennem pladerne.
      en: Bake for 35 minutes, until golden and a knife slides easily through the pasta.
    activeMin: 1
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [layer-lasagne]
  - id: rest-lasagne
    text:
      da: Tag lasagnen ud, og lad den sætte sig i 10 minutter, før du skærer den i portioner.
      en: Take the lasagne out and let it settle for 10 minutes before cutting it into portions.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-lasagne]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes or in the microwave, until piping hot in the centre.
