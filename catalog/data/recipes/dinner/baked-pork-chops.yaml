name:
  da: Koteletter i fad
  en: Pork chops baked in tomato cream
description:
  da: Koteletter bagt møre i tomatflødesovs med champignon, og grønne bønner til.
  en: Chops baked until tender in a creamy tomato and mushroom sauce, with green beans.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pork-chop, qty: 600, unit: g }
  - { ingredientId: mushroom, qty: 400, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: cream, qty: 200, unit: ml }
  - { ingredientId: green-beans, qty: 600, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: curry-powder, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: slice-vegetables
    text:
      da: Skær champignoner og løg i skiver.
      en: Slice the mushrooms and onions.
    activeMin: 6
    ingredientIds: [mushroom, onion]
  - id: brown-chops
    text:
      da: Krydr koteletterne med salt og peber, og brun dem i olien i 2 minutter på hver side. Læg dem i et ovnfast fad.
      en: Season the chops with the salt and pepper and brown in the oil for 2 minutes a side. Lay them in a baking dish.
    activeMin: 6
    equipment: pan
    ingredientIds: [pork-chop, rapeseed-oil, salt, black-pepper]
  - id: make-sauce
    text:
      da: Steg champignoner og løg på panden, til væden er væk. Rør paprika, karry, tomater og fløde i, og giv det et opkog.
      en: Fry the mushrooms and onions in the pan until dry. Stir in the paprika, curry powder, tomatoes and cream and bring to the boil.
    activeMin: 8
    equipment: pan
    dependsOn: [slice-vegetables, brown-chops]
    ingredientIds: [paprika, curry-powder, canned-tomatoes, cream]
  - id: bake-chops
    text:
      da: Hæld sovsen over koteletterne, og bag dem i 20 minutter, til de er gennemstegte, og sovsen bobler.
      en: Pour the sauce over the chops and bake for 20 minutes, until they are cooked through and the sauce bubbles.
    activeMin: 1
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [make-sauce]
  - id: heat-water
    text:
      da: Sæt en gryde letsaltet vand over til bønnerne, og bring det i kog under låg.
      en: Bring a pan of lightly salted water to the boil for the beans, with the lid on.
    activeMin: 1
    passiveMin: 5
    equipment: pot
  - id: boil-beans
    text:
      da: Nip bønnerne, hvis de er friske, og kog dem møre i ca. 6 minutter.
      en: Trim the beans if they are fresh, then boil for about 6 minutes, until tender.
    activeMin: 3
    passiveMin: 6
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [green-beans]
  - id: drain-beans
    text:
      da: Hæld vandet fra bønnerne, og skyl dem kort i koldt vand, så de holder farven.
      en: Drain the beans and rinse them briefly in cold water to keep their colour.
    activeMin: 1
    dependsOn: [boil-beans]
  - id: portion-meal
    text:
      da: Vend bønnerne i den varme sovs i fadet, og anret dem med koteletterne.
      en: Turn the beans in the hot sauce and portion them out with the chops.
    activeMin: 2
    dependsOn: [bake-chops, drain-beans]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes or in the microwave, until piping hot in the centre.
