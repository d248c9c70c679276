name:
  da: Karbonader med grønærter
  en: Pork patties with creamed peas
description:
  da: Sprødt panerede karbonader med stuvede ærter og gulerødder og kogte kartofler.
  en: Crisp breaded pork patties with creamed peas and carrots and boiled potatoes.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-pork, qty: 500, unit: g }
  - { ingredientId: potato, qty: 700, unit: g }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: milk, qty: 300, unit: ml }
  - { ingredientId: peas, qty: 300, unit: g }
  - { ingredientId: egg, qty: 1, unit: pcs }
  - { ingredientId: breadcrumbs, qty: 60, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 200, unit: ml }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: boil-potatoes
    text:
      da: Skrub kartoflerne, dæk dem med letsaltet vand, bring dem i kog, og kog dem møre. Det tager ca. 25 minutter i alt.
      en: Scrub the potatoes, cover with lightly salted water, bring to the boil and cook until tender, about 25 minutes in all.
    activeMin: 4
    passiveMin: 25
    equipment: pot
    ingredientIds: [potato]
  - id: simmer-carrots
    text:
      da: Skræl gulerødderne, skær dem i små tern, og kog dem under låg i vandet med en tredjedel af saltet i 8 minutter.
      en: Peel and finely dice the carrots and simmer them, covered, in the water with a third of the salt for 8 minutes.
    activeMin: 7
    passiveMin: 8
    equipment: pot
    ingredientIds: [carrot, water, salt]
    ingredientShares: { salt: 0.33 }
  - id: cream-peas
    text:
      da: Pisk melet ud i mælken, og rør det i gryden med gulerødder. Kog i 3 minutter under omrøring, tilsæt ærterne, og kog 2 minutter mere.
      en: Whisk the flour into the milk and stir it into the carrots and their water. Simmer for 3 minutes, stirring, then add the peas for 2 minutes more.
    activeMin: 6
    equipment: pot
    dependsOn: [simmer-carrots]
    ingredientIds: [milk, wheat-flour, peas]
  - id: bread-patties
    text:
      da: Form kødet til 2 cm tykke bøffer, og krydr med peber og resten af saltet. Vend dem i sammenpisket æg og derefter i rasp.
      en: Shape the pork into patties 2 cm thick and season with the pepper and remaining salt. Dip in beaten egg, then in the breadcrumbs.
    activeMin: 5
    ingredientIds: [minced-pork, salt, black-pepper, egg, breadcrumbs]
    ingredientShares: { salt: 0.67 }
  - id: fry-patties
    text:
      da: Steg karbonaderne i olien ved middel varme i 5-6 minutter på hver side, til de er gyldne og 75 °C i midten.
      en: Fry the patties in the oil over a medium heat for 5–6 minutes a side, until golden and 75 °C in the centre.
    activeMin: 12
    equipment: pan
    dependsOn: [bread-patties]
    ingredientIds: [rapeseed-oil]
  - id: drain-potatoes
    text:
      da: Hæld vandet fra kartoflerne, og lad dem dampe af.
      en: Drain the potatoes and let them steam dry.
    activeMin: 1
    dependsOn: [boil-potatoes]
  - id: portion-meal
    text:
      da: Anret kartoflerne med karbonader og grønærter.
      en: Portion out the potatoes with the patties and creamed peas.
    activeMin: 2
    dependsOn: [cream-peas, fry-patties, drain-potatoes]
reheating:
  da: Varm karbonaderne ved 200 °C i ca. 12 minutter, så de bliver sprøde igen, og stuvning og kartofler i en gryde, til alt er rygende varmt.
  en: Crisp the patties at 200 °C for about 12 minutes and warm the vegetables in a pan, until everything is piping hot.
