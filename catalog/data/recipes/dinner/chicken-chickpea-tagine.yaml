name:
  da: Kyllingetagine med kikærter
  en: Chicken and chickpea tagine
description:
  da: Møre kyllingelår med græskar, kikærter og abrikoser i en duftende marokkansk sovs.
  en: Tender chicken legs with squash, chickpeas and apricots in a fragrant Moroccan sauce.
dishFamily: tagine
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: chicken-thigh, qty: 750, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: pumpkin, qty: 800, unit: g, note: { da: hokkaido, en: red kuri } }
  - { ingredientId: dried-apricots, qty: 60, unit: g }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: chickpeas, qty: 800, unit: g }
  - { ingredientId: olive-oil, qty: 2, unit: tbsp }
  - { ingredientId: water, qty: 350, unit: ml }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: ground-coriander, qty: 2, unit: tsp }
  - { ingredientId: cinnamon, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: cut-vegetables
    text:
      da: Skær løgene i både, og halvér abrikoserne. Skrub græskarret, fjern kernerne, og skær det i tern på 3 cm med skræl.
      en: Cut the onions into wedges and halve the apricots. Scrub and deseed the squash and cut it into 3 cm chunks, skin on.
    activeMin: 8
    ingredientIds: [onion, pumpkin, dried-apricots]
  - id: brown-chicken
    text:
      da: Del hele lår i leddet, drys dem med saltet, og brun dem godt i olien i en stor gryde.
      en: Split whole legs at the joint, sprinkle with the salt and brown them well in the oil in a large pan.
    activeMin: 8
    equipment: pot
    ingredientIds: [chicken-thigh, olive-oil, salt]
  - id: simmer-chicken
    text:
      da: Steg løg, spidskommen, koriander og kanel med i 2 minutter. Tilsæt tomater, vand og abrikoser, og lad det simre under låg i 20 minutter.
      en: Add the onion, cumin, coriander and cinnamon and fry for 2 minutes. Add the tomatoes, water and apricots, cover and simmer for 20 minutes.
    activeMin: 4
    passiveMin: 20
    equipment: pot
    dependsOn: [cut-vegetables, brown-chicken]
    ingredientIds: [cumin, ground-coriander, cinnamon, canned-tomatoes, water]
  - id: add-squash
    text:
      da: Skyl kikærterne, og kom dem i gryden med græskarret. Lad retten simre under låg i 20 minutter mere.
      en: Rinse the chickpeas and add them with the squash. Cover and simmer for 20 minutes more.
    activeMin: 2
    passiveMin: 20
    equipment: pot
    dependsOn: [simmer-chicken]
    ingredientIds: [chickpeas]
  - id: finish-tagine
    text:
      da: Tjek, at kyllingen er 75 °C ved benet, og at græskarret er mørt. Smag til med eddike og peber.
      en: Check that the chicken is 75 °C at the bone and the squash is tender. Season with the vinegar and pepper.
    activeMin: 2
    dependsOn: [add-squash]
    ingredientIds: [vinegar, black-pepper]
reheating:
  da: Varm retten i en gryde ved middel varme med en sjat vand, til den er rygende varm. Rør undervejs.
  en: Reheat in a pan over a medium heat with a splash of water, stirring, until piping hot.
