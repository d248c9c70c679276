name:
  da: Makaroni med ost og broccoli
  en: Broccoli macaroni cheese
description:
  da: Cremet ostepasta med broccoli og en boblende, gylden top.
  en: Creamy, cheesy pasta with broccoli and a bubbling golden top.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: pasta, qty: 320, unit: g, note: { da: makaroni, en: macaroni } }
  - { ingredientId: broccoli, qty: 500, unit: g }
  - { ingredientId: butter, qty: 25, unit: g }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: milk, qty: 650, unit: ml }
  - { ingredientId: grated-cheese, qty: 200, unit: g }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: cut-broccoli
    text:
      da: Del broccolien i små buketter, og skær den skrællede stok i tern.
      en: Cut the broccoli into small florets and dice the peeled stalk.
    activeMin: 4
    ingredientIds: [broccoli]
  - id: heat-water
    text:
      da: Sæt en stor gryde letsaltet vand over til pastaen, og bring det i kog under låg.
      en: Bring a large pan of lightly salted water to the boil for the pasta, with the lid on.
    activeMin: 1
    passiveMin: 8
    equipment: pot
  - id: start-pasta
    text:
      da: Kom pastaen i det kogende vand, rør rundt, og kog den i 4 minutter.
      en: Add the pasta to the boiling water, stir and cook for 4 minutes.
    activeMin: 1
    passiveMin: 4
    equipment: pot
    dependsOn: [heat-water, cut-broccoli]
    ingredientIds: [pasta]
  - id: add-broccoli
    text:
      da: Kog broccolien med pastaen i 2 minutter, og hæld så vandet fra.
      en: Boil the broccoli with the pasta for 2 minutes, then drain.
    activeMin: 4
    equipment: pot
    dependsOn: [start-pasta]
  - id: make-sauce
    text:
      da: Smelt smørret, rør melet i, og pisk mælken i lidt ad gangen. Kog i 4 minutter, og rør det meste af osten i sammen med muskat, salt og peber.
      en: Melt the butter, stir in the flour and gradually whisk in the milk. Simmer for 4 minutes, then stir in most of the cheese with the nutmeg, salt and pepper.
    activeMin: 8
    equipment: pot
    ingredientIds: [butter, wheat-flour, milk, grated-cheese, nutmeg, salt, black-pepper]
    ingredientShares: { grated-cheese: 0.65 }
  - id: bake-pasta
    text:
      da: Vend pasta og broccoli med sovsen i et fad. Drys med resten af osten, og bag i 18 minutter, til toppen er gylden.
      en: Mix the pasta and broccoli with the sauce in a dish. Scatter over the remaining cheese and bake for 18 minutes, until golden.
    activeMin: 2
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [add-broccoli, make-sauce]
    ingredientIds: [grated-cheese]
    ingredientShares: { grated-cheese: 0.35 }
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten. Rør gerne en sjat mælk i først.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre. A splash of milk stirred in first keeps it creamy.
