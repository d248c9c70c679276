name:
  da: Quinoagrød med pære
  en: Quinoa porridge with pear
description:
  da: Mild grød med pærer og kardemomme, sødet med dadler og toppet med hasselnødder.
  en: A mild porridge with pears and cardamom, sweetened with dates and topped with hazelnuts.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: quinoa, qty: 280, unit: g }
  - { ingredientId: dates, qty: 80, unit: g }
  - { ingredientId: pear, qty: 4, unit: pcs }
  - { ingredientId: hazelnuts, qty: 60, unit: g }
  - { ingredientId: water, qty: 1000, unit: ml }
  - { ingredientId: cardamom, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
steps:
  - id: rinse-quinoa
    text:
      da: Skyl quinoaen grundigt i en finmasket si, så den ikke smager bittert.
      en: Rinse the quinoa thoroughly in a fine sieve to remove any bitterness.
    activeMin: 2
    ingredientIds: [quinoa]
  - id: simmer-quinoa
    text:
      da: Udsten og hak dadlerne. Kog dem op med quinoa, vand, kardemomme og salt, og lad det simre under låg i 15 minutter.
      en: Stone and chop the dates. Bring to the boil with the quinoa, water, cardamom and salt, cover and simmer for 15 minutes.
    activeMin: 9
    passiveMin: 15
    equipment: pot
    dependsOn: [rinse-quinoa]
    ingredientIds: [dates, water, cardamom, salt]
  - id: dice-pears
    text:
      da: Skyl pærerne, og fjern kernehusene. Riv halvdelen af pærerne groft, og skær resten i tern.
      en: Rinse and core the pears. Coarsely grate half of them and dice the rest.
    activeMin: 4
    ingredientIds: [pear]
  - id: add-pears
    text:
      da: Rør både revne pærer og pæretern i, og lad grøden simre uden låg ved svag varme i 8 minutter, til den er blød og tyk.
      en: Stir in the grated and diced pear and simmer gently, uncovered, for 8 minutes, until soft and thick.
    activeMin: 1
    passiveMin: 8
    equipment: pot
    dependsOn: [simmer-quinoa, dice-pears]
  - id: add-hazelnuts
    text:
      da: Hak nødderne. Rør grøden kraftigt igennem, så den bliver cremet, og fordel den i skåle eller bøtter. Drys nødderne over ved servering.
      en: Chop the hazelnuts. Beat the porridge until creamy and divide it between bowls or tubs. Scatter with the nuts when serving.
    activeMin: 3
    dependsOn: [add-pears]
    ingredientIds: [hazelnuts]
reheating:
  da: Varm grøden med en sjat vand i en gryde eller i mikroovnen, til den er rygende varm, og rør den glat. Frosne portioner tøs op i køleskabet natten over.
  en: Reheat with a splash of water on the hob or in the microwave until piping hot, and stir smooth. Thaw frozen portions in the fridge overnight.
