name:
  da: Auberginefad med mozzarella
  en: Aubergine parmigiana
description:
  da: Møre aubergineskiver lagt i lag med tomatsovs, mozzarella og parmesan.
  en: Tender slices of aubergine layered with tomato sauce, mozzarella and Parmesan.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: aubergine, qty: 900, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: dried-basil, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: mozzarella, qty: 375, unit: g }
  - { ingredientId: parmesan, qty: 120, unit: g }
steps:
  - id: roast-aubergines
    text:
      da: Skær auberginerne i 1 cm tykke skiver, pensl med olie, og drys med salt. Bag dem i ét lag på bagepapir i 25 minutter, til de er bløde.
      en: Cut the aubergines into 1 cm slices, brush with oil and sprinkle with salt. Roast in one layer on baking paper for 25 minutes, until soft.
    activeMin: 8
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [aubergine, olive-oil, salt]
    ingredientShares: { olive-oil: 0.67, salt: 0.5 }
  - id: simmer-sauce
    text:
      da: Hak løg og hvidløg, og steg dem bløde i olie. Tilsæt tomater, basilikum, salt og peber, og lad sovsen koge tyk uden låg.
      en: Chop the onion and garlic and soften them in oil. Add the tomatoes, basil, salt and pepper and simmer uncovered until thick.
    activeMin: 6
    passiveMin: 15
    equipment: pot
    ingredientIds: [onion, garlic, olive-oil, canned-tomatoes, dried-basil, salt, black-pepper]
    ingredientShares: { olive-oil: 0.33, salt: 0.5 }
  - id: prepare-cheese
    text:
      da: Dup mozzarellaen tør, og skær den i tynde skiver. Riv parmesanen.
      en: Pat the mozzarella dry and slice it thinly. Grate the Parmesan.
    activeMin: 4
    ingredientIds: [mozzarella, parmesan]
  - id: bake-layers
    text:
      da: Læg sovs, aubergine og ost i lag i et fad, og slut med ost. Bag i 25 minutter, til det bobler og er gyldent.
      en: Layer the sauce, aubergine and cheese in a dish, finishing with cheese. Bake for 25 minutes, until bubbling and golden.
    activeMin: 5
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-aubergines, simmer-sauce, prepare-cheese]
  - id: rest-bake
    text:
      da: Tag fadet ud, og lad det hvile i 10 minutter, før det skæres i portioner.
      en: Take the dish out and let it rest for 10 minutes before cutting it into portions.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-layers]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
