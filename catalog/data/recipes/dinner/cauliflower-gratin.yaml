name:
  da: Blomkålsgratin
  en: Danish cauliflower gratin
description:
  da: Mormors luftige gratin med ost og sprød rasp, serveret med gulerodsråkost.
  en: An airy, old-fashioned gratin with cheese and a crisp top, served with grated carrot.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: cauliflower, qty: 1000, unit: g }
  - { ingredientId: butter, qty: 35, unit: g }
  - { ingredientId: wheat-flour, qty: 50, unit: g }
  - { ingredientId: milk, qty: 400, unit: ml }
  - { ingredientId: grated-cheese, qty: 200, unit: g }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: egg, qty: 8, unit: pcs }
  - { ingredientId: breadcrumbs, qty: 20, unit: g }
  - { ingredientId: carrot, qty: 300, unit: g }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
steps:
  - id: heat-water
    text:
      da: Sæt en gryde letsaltet vand over til blomkålen, og bring det i kog under låg.
      en: Bring a pan of lightly salted water to the boil for the cauliflower, with the lid on.
    activeMin: 1
    passiveMin: 7
    equipment: pot
  - id: boil-cauliflower
    text:
      da: Del blomkålen i små buketter, og kog dem i 3 minutter.
      en: Cut the cauliflower into small florets and boil them for 3 minutes.
    activeMin: 5
    passiveMin: 3
    equipment: pot
    dependsOn: [heat-water]
    ingredientIds: [cauliflower]
  - id: drain-cauliflower
    text:
      da: Hæld blomkålen i et dørslag, og lad den dampe helt tør.
      en: Drain the cauliflower in a colander and let it steam completely dry.
    activeMin: 1
    dependsOn: [boil-cauliflower]
  - id: make-sauce
    text:
      da: Smelt smørret, rør melet i, og pisk mælken i lidt ad gangen. Kog sovsen tyk, tag den af varmen, og rør ost, muskat, salt og peber i. Lad den køle lidt af.
      en: Melt the butter, stir in the flour and gradually whisk in the milk. Cook until thick, then stir in the cheese, nutmeg, salt and pepper off the heat. Cool a little.
    activeMin: 7
    passiveMin: 5
    equipment: pot
    ingredientIds: [butter, wheat-flour, milk, grated-cheese, nutmeg, salt, black-pepper]
  - id: fold-eggs
    text:
      da: Del æggene. Rør blommerne i sovsen, pisk hviderne stive, og vend dem forsigtigt i.
      en: Separate the eggs. Stir the yolks into the sauce, whisk the whites until stiff and fold them in gently.
    activeMin: 6
    dependsOn: [make-sauce]
    ingredientIds: [egg]
  - id: bake-gratin
    text:
      da: Læg blomkålen i et højt fad med bagepapir. Hæld dejen over, drys med rasp, og bag i 45 minutter uden at åbne ovnen.
      en: Put the cauliflower in a deep, lined dish. Pour over the mixture, scatter with breadcrumbs and bake for 45 minutes without opening the oven.
    activeMin: 3
    passiveMin: 45
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [drain-cauliflower, fold-eggs]
    ingredientIds: [breadcrumbs]
  - id: make-salad
    text:
      da: Skræl og riv gulerødderne, og vend dem med eddiken.
      en: Peel and grate the carrots and toss with the vinegar.
    activeMin: 5
    ingredientIds: [carrot, vinegar]
  - id: portion-gratin
    text:
      da: Tjek, at gratinen er fast i midten, og anret den med råkosten ved siden af.
      en: Check that the gratin is set in the centre and portion it out with the carrots on the side.
    activeMin: 2
    dependsOn: [bake-gratin, make-salad]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten. Hold det kolde tilbehør for sig, og frys det ikke.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre. Keep the cold sides separate and do not freeze them.
