name:
  da: Tofuboller i tomatsovs
  en: Tofu balls in tomato sauce
description:
  da: Ovnbagte boller med mandler og oregano i tomatsovs med grønne bønner til.
  en: Baked almond and oregano tofu balls in tomato sauce, with green beans.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: almonds, qty: 90, unit: g }
  - { ingredientId: oats, qty: 40, unit: g }
  - { ingredientId: tofu, qty: 600, unit: g, note: { da: fast, en: firm } }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: dried-oregano, qty: 1, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: green-beans, qty: 450, unit: g }
steps:
  - id: blend-mixture
    text:
      da: Hak mandler og havregryn fint i en foodprocessor. Pres tofuen helt tør, og blend den i sammen med æg, oregano, røget paprika, salt og peber.
      en: Grind the almonds and oats in a food processor. Press the tofu very dry and blend it in with the eggs, oregano, smoked paprika, salt and pepper.
    activeMin: 8
    ingredientIds: [almonds, oats, tofu, egg, dried-oregano, smoked-paprika, salt, black-pepper]
    ingredientShares: { salt: 0.67 }
  - id: bake-balls
    text:
      da: Tryk farsen til boller på størrelse med valnødder, og pensl dem med olie. Bag dem på bagepapir i 25 minutter, til de er faste og gyldne.
      en: Press the mixture into walnut-sized balls and brush with oil. Bake on baking paper for 25 minutes, until firm and golden.
    activeMin: 8
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [blend-mixture]
    ingredientIds: [olive-oil]
    ingredientShares: { olive-oil: 0.33 }
  - id: simmer-sauce
    text:
      da: Hak løg og hvidløg, og steg dem bløde i olie. Tilsæt tomater og salt, og lad sovsen simre uden låg i 15 minutter.
      en: Chop the onion and garlic and soften them in oil. Add the tomatoes and salt and simmer uncovered for 15 minutes.
    activeMin: 6
    passiveMin: 15
    equipment: pan
    ingredientIds: [onion, garlic, olive-oil, canned-tomatoes, salt]
    ingredientShares: { olive-oil: 0.67, salt: 0.33 }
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
  - id: finish-dish
    text:
      da: Vend forsigtigt bollerne i sovsen, og anret dem med bønnerne.
      en: Turn the balls gently in the sauce and portion them out with the beans.
    activeMin: 2
    dependsOn: [bake-balls, simmer-sauce, drain-beans]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
