name:
  da: Tomatpasta med hvide bønner
  en: Tomato and white bean pasta
description:
  da: Nem pasta fra én gryde, hvor bønnerne gør tomatsovsen cremet.
  en: An easy one-pot pasta in which the beans make the tomato sauce creamy.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: dried-rosemary, qty: 1, unit: tsp }
  - { ingredientId: white-beans, qty: 800, unit: g }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: water, qty: 650, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: pasta, qty: 320, unit: g, note: { da: små former, en: small shapes } }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: soften-onions
    text:
      da: Pil og hak løgene, og steg dem bløde i olien med rosmarin i en stor gryde.
      en: Peel and chop the onions and soften them in the oil with the rosemary in a large pot.
    activeMin: 7
    equipment: pot
    ingredientIds: [onion, olive-oil, dried-rosemary]
  - id: simmer-beans
    text:
      da: Skyl bønnerne, og tilsæt dem med tomater, vand og bouillon. Mos nogle af bønnerne, læg låg på, og bring det i kog; det tager ca. 10 minutter.
      en: Rinse the beans and add them with the tomatoes, water and stock cube. Crush some of the beans, cover and bring to the boil, which takes about 10 minutes.
    activeMin: 3
    passiveMin: 10
    equipment: pot
    dependsOn: [soften-onions]
    ingredientIds: [white-beans, canned-tomatoes, water, vegetable-stock-cube]
  - id: cook-pasta
    text:
      da: Kom pastaen i, og lad den småkoge i ca. 11 minutter, til den er mør, men stadig har bid. Rør jævnligt, og spæd med vand, hvis den hænger i.
      en: Add the pasta and simmer for about 11 minutes, until tender but still with some bite. Stir often, adding water if it starts to stick.
    activeMin: 11
    equipment: pot
    dependsOn: [simmer-beans]
    ingredientIds: [pasta]
  - id: season-pasta
    text:
      da: Tag gryden af varmen, og smag til med balsamico, salt og peber. Fordel pastaen i bokse, og køl hurtigt ned.
      en: Take the pot off the heat and season with the balsamic vinegar, salt and pepper. Divide between boxes and chill promptly.
    activeMin: 2
    dependsOn: [cook-pasta]
    ingredientIds: [balsamic-vinegar, salt, black-pepper]
reheating:
  da: Tø frosne portioner op i køleskabet. Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Thaw frozen portions in the fridge. Reheat in a pan with a splash of water, or in the microwave, until piping hot.
