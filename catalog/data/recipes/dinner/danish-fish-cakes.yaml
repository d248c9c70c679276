name:
  da: Fiskefrikadeller med råkost
  en: Danish fish cakes
description:
  da: Gyldne fiskefrikadeller med ovnkartofler, revet gulerod og en hurtig karrydressing.
  en: Golden fish cakes with roast potatoes, grated carrot and a quick curry dressing.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 1100, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: salt, qty: 1.5, unit: tsp }
  - {
      ingredientId: white-fish,
      qty: 600,
      unit: g,
      note: { da: gerne torsk eller sej, en: ideally cod or saithe },
    }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: wheat-flour, qty: 4, unit: tbsp }
  - { ingredientId: milk, qty: 100, unit: ml }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: vinegar, qty: 1, unit: tbsp }
  - { ingredientId: plain-yoghurt, qty: 150, unit: g }
  - { ingredientId: mayonnaise, qty: 2, unit: tbsp }
  - { ingredientId: curry-powder, qty: 1, unit: tsp }
steps:
  - id: roast-potatoes
    text:
      da: Skrub kartoflerne, del dem i kvarte, og vend dem med olie og salt. Bag dem møre og gyldne i ca. 35 minutter.
      en: Scrub and quarter the potatoes and toss with oil and salt. Roast for about 35 minutes, until tender and golden.
    activeMin: 5
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [potato, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.33, salt: 0.33 }
  - id: blend-fish
    text:
      da: Dup fisken tør, fjern ben, og hak den groft med salt i en foodprocessor. Riv løget, pres væden fra, og rør det i med æg, mel, mælk og peber. Stil farsen på køl i 10 minutter.
      en: Pat the fish dry, remove any bones and pulse it coarsely with salt in a food processor. Grate and squeeze the onion and mix it in with the eggs, flour, milk and pepper. Chill for 10 minutes.
    activeMin: 7
    passiveMin: 10
    ingredientIds: [white-fish, salt, black-pepper, onion, egg, wheat-flour, milk]
    ingredientShares: { salt: 0.67 }
  - id: make-sides
    text:
      da: Skræl og riv gulerødderne, og vend dem med eddiken. Rør en dressing af yoghurt, mayonnaise og karry.
      en: Peel and grate the carrots and toss with the vinegar. Mix the yoghurt, mayonnaise and curry powder for a dressing.
    activeMin: 6
    ingredientIds: [carrot, vinegar, plain-yoghurt, mayonnaise, curry-powder]
  - id: fry-fish-cakes
    text:
      da: Form frikadeller med en ske, og steg dem i olie ved middel varme i 4-5 minutter på hver side, til de er faste og hvide helt igennem.
      en: Shape the fish cakes with a spoon and fry in oil over a medium heat for 4–5 minutes a side, until firm and opaque throughout.
    activeMin: 18
    equipment: pan
    dependsOn: [blend-fish]
    ingredientIds: [rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.67 }
  - id: portion-meal
    text:
      da: Anret frikadeller og kartofler, og hold råkost og dressing for sig.
      en: Portion out the fish cakes and potatoes, keeping the carrots and dressing separate.
    activeMin: 2
    dependsOn: [roast-potatoes, make-sides, fry-fish-cakes]
reheating:
  da: Varm frikadeller og kartofler ved 180 °C i ca. 15 minutter, til de er rygende varme. Råkost og dressing skal ikke fryses.
  en: Reheat the fish cakes and potatoes at 180 °C for about 15 minutes, until piping hot. Do not freeze the carrots or dressing.
