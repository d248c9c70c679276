name:
  da: Hønsekødssuppe med melboller
  en: Chicken soup with dumplings
description:
  da: Klar suppe kogt på en hel kylling, med urter og hjemmelavede melboller.
  en: A clear broth from a whole chicken, with root vegetables and homemade dumplings.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: whole-chicken, qty: 1200, unit: g }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: parsnip, qty: 300, unit: g }
  - { ingredientId: leek, qty: 2, unit: pcs }
  - { ingredientId: butter, qty: 50, unit: g }
  - { ingredientId: wheat-flour, qty: 110, unit: g }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: water, qty: 2000, unit: ml }
  - { ingredientId: dried-thyme, qty: 1, unit: tsp }
  - { ingredientId: bay-leaf, qty: 2, unit: pcs }
  - { ingredientId: salt, qty: 2.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: simmer-chicken
    text:
      da: Læg kyllingen med brystet nedad i en gryde, og hæld ni tiendedele af vandet ved. Bring i kog, og skum af. Tilsæt laurbær, timian og salt, og lad den simre under låg i 55 minutter.
      en: Put the chicken in a pan, breast down, with nine tenths of the water. Bring to the boil and skim. Add the bay, thyme and salt, cover and simmer for 55 minutes.
    activeMin: 15
    passiveMin: 55
    equipment: pot
    ingredientIds: [whole-chicken, water, bay-leaf, dried-thyme, salt]
    ingredientShares: { water: 0.9 }
  - id: cut-vegetables
    text:
      da: Skræl gulerødder og pastinakker, og skær dem i små tern. Skær porrerne i ringe, og skyl dem.
      en: Peel and finely dice the carrots and parsnips. Slice and rinse the leeks.
    activeMin: 9
    ingredientIds: [carrot, parsnip, leek]
  - id: make-dough
    text:
      da: Kog smørret op med resten af vandet. Rør alt melet i på én gang, til dejen slipper gryden. Lad den køle af i 10 minutter.
      en: Boil the butter with the remaining water. Beat in all the flour at once until the dough leaves the pan. Cool for 10 minutes.
    activeMin: 5
    passiveMin: 10
    equipment: pot
    ingredientIds: [butter, water, wheat-flour]
    ingredientShares: { water: 0.1 }
  - id: poach-dumplings
    text:
      da: Varm en gryde letsaltet vand op til lige under kogepunktet. Rør imens æggene i dejen ét ad gangen. Sæt små boller i vandet med en teske, og lad dem trække i 6 minutter uden at koge.
      en: Heat a pan of lightly salted water to just below the boil. Meanwhile beat the eggs into the dough one at a time. Drop in teaspoonfuls and poach for 6 minutes without boiling.
    activeMin: 9
    passiveMin: 6
    equipment: pot
    dependsOn: [make-dough]
    ingredientIds: [egg]
  - id: drain-dumplings
    text:
      da: Tag melbollerne op med en hulske, når de er faste, og lad dem dryppe af.
      en: Once the dumplings are firm, lift them out with a slotted spoon and drain.
    activeMin: 1
    dependsOn: [poach-dumplings]
  - id: boil-vegetables
    text:
      da: Tag kyllingen op, og tjek, at den er 75 °C inderst i låret. Fjern laurbærbladene, og kog grøntsagerne i suppen i 10 minutter.
      en: Lift out the chicken and check that the thigh is 75 °C at the bone. Remove the bay and simmer the vegetables in the broth for 10 minutes.
    activeMin: 2
    passiveMin: 10
    equipment: pot
    dependsOn: [simmer-chicken, cut-vegetables]
  - id: finish-soup
    text:
      da: Pil kødet fra skind og ben, og skær det i mundrette stykker. Varm det i suppen med melbollerne, og smag til med peber.
      en: Pick the meat from the skin and bones and cut it into bite-sized pieces. Warm it in the soup with the dumplings and season with pepper.
    activeMin: 7
    equipment: pot
    dependsOn: [drain-dumplings, boil-vegetables]
    ingredientIds: [black-pepper]
reheating:
  da: Bring suppen i kog, skru ned, og varm melbollerne med uden at koge, til alt er rygende varmt. Frys melbollerne for sig.
  en: Bring the soup to the boil, lower the heat and warm the dumplings in it without boiling, until piping hot. Freeze the dumplings separately.
