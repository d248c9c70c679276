name:
  da: Pastafad med kylling og broccoli
  en: Chicken and broccoli pasta bake
description:
  da: Cremet pasta med møre kyllingestykker og den osteskorpe, alle slås om.
  en: Creamy pasta with tender chicken and a cheese crust that everyone fights over.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: chicken-breast, qty: 400, unit: g }
  - {
      ingredientId: pasta,
      qty: 320,
      unit: g,
      note: { da: penne eller skruer, en: penne or fusilli },
    }
  - { ingredientId: broccoli, qty: 500, unit: g }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: milk, qty: 600, unit: ml }
  - { ingredientId: grated-cheese, qty: 125, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 1.25, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: boil-pasta
    text:
      da: Bring en stor gryde letsaltet vand i kog. Del imens broccolien i små buketter, og skær stokken i tern. Kog så pastaen alene i 5 minutter.
      en: Bring a large pan of lightly salted water to the boil. Meanwhile cut the broccoli into small florets and dice the stalk. Then boil the pasta on its own for 5 minutes.
    activeMin: 9
    passiveMin: 5
    equipment: pot
    ingredientIds: [pasta, broccoli]
  - id: blanch-broccoli
    text:
      da: Kog broccolien med pastaen i 2 minutter, og hæld vandet fra. Begge dele bliver færdige i ovnen.
      en: Boil the broccoli with the pasta for 2 minutes, then drain. Both will finish cooking in the oven.
    activeMin: 3
    equipment: pot
    dependsOn: [boil-pasta]
  - id: brown-chicken
    text:
      da: Hak hvidløget, og skær kyllingen i tern. Brun kyllingen i olien, og steg hvidløget med det sidste minut.
      en: Chop the garlic and dice the chicken. Brown the chicken in the oil, adding the garlic for the last minute.
    activeMin: 8
    equipment: pan
    ingredientIds: [chicken-breast, garlic, rapeseed-oil]
  - id: make-sauce
    text:
      da: Drys melet over kyllingen, og rør mælken i lidt ad gangen. Kog i 3 minutter, og krydr med salt, muskat og peber.
      en: Sprinkle the flour over the chicken and gradually stir in the milk. Simmer for 3 minutes and season with the salt, nutmeg and pepper.
    activeMin: 5
    equipment: pan
    dependsOn: [brown-chicken]
    ingredientIds: [wheat-flour, milk, salt, nutmeg, black-pepper]
  - id: bake-pasta
    text:
      da: Bland pasta, broccoli og kyllingesovs i et fad, og drys osten over. Bag i 20 minutter, til osten er gylden, og kyllingen er 75 °C i midten.
      en: Mix the pasta, broccoli and chicken sauce in a baking dish and top with the cheese. Bake for 20 minutes, until golden and the chicken is 75 °C in the centre.
    activeMin: 3
    passiveMin: 20
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [blanch-broccoli, make-sauce]
    ingredientIds: [grated-cheese]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes or in the microwave, until piping hot in the centre.
