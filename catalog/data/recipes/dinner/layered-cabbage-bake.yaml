name:
  da: Hvidkålsfad med fars
  en: Layered cabbage and pork bake
description:
  da: 'Smagen af kåldolmere uden at skulle rulle: mør kål og allehåndefars i lag.'
  en: 'All the flavour of cabbage rolls with no rolling: tender cabbage layered with allspice-seasoned pork.'
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: minced-pork, qty: 700, unit: g }
  - { ingredientId: white-cabbage, qty: 1200, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 100, unit: ml }
  - { ingredientId: allspice, qty: 1, unit: tsp }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-cabbage
    text:
      da: Fjern stokken, og skær kålen i brede strimler.
      en: Core the cabbage and cut it into wide ribbons.
    activeMin: 5
    ingredientIds: [white-cabbage]
  - id: wilt-cabbage
    text:
      da: Svits kålen i olien i en stor gryde. Tilsæt vandet og halvdelen af saltet, og damp den under låg i 10 minutter.
      en: Turn the cabbage in the hot oil in a large pan. Add the water and half of the salt, cover and steam for 10 minutes.
    activeMin: 4
    passiveMin: 10
    equipment: pot
    dependsOn: [cut-cabbage]
    ingredientIds: [rapeseed-oil, water, salt]
    ingredientShares: { salt: 0.5 }
  - id: mix-mince
    text:
      da: Riv løgene, og rør dem sammen med kød, æg, allehånde, peber og resten af saltet.
      en: Grate the onions and mix with the pork, eggs, allspice, pepper and remaining salt.
    activeMin: 5
    ingredientIds: [minced-pork, onion, egg, allspice, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: layer-dish
    text:
      da: Læg halvdelen af kålen i et fad, bred farsen ud over, og dæk med resten. Fordel tomaterne på toppen, og drys med timian.
      en: Put half of the cabbage in a baking dish, spread the mince over it and cover with the rest. Spoon the tomatoes on top and sprinkle with thyme.
    activeMin: 4
    dependsOn: [wilt-cabbage, mix-mince]
    ingredientIds: [canned-tomatoes, dried-thyme]
  - id: bake-dish
    text:
      da: Bag retten i 45 minutter, til kålen har brune spidser, og farsen er 75 °C i midten.
      en: Bake for 45 minutes, until the cabbage tips are brown and the mince is 75 °C in the centre.
    activeMin: 1
    passiveMin: 45
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [layer-dish]
  - id: portion-bake
    text:
      da: Tag fadet ud, skær retten i firkanter, og øs skyen over.
      en: Take out the dish, cut the bake into squares and spoon over the juices.
    activeMin: 2
    dependsOn: [bake-dish]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes or in the microwave, until piping hot in the centre.
