name:
  da: Provencalsk fiskegryde
  en: Provençal fish stew
description:
  da: Fisk og muslinger i tomat med fennikel og oliven og en klat hvidløgsmayonnaise.
  en: Fish and mussels in tomato with fennel and olives, and a spoonful of garlic mayonnaise.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
ingredients:
  - { ingredientId: fennel, qty: 400, unit: g }
  - { ingredientId: courgette, qty: 300, unit: g }
  - { ingredientId: onion, qty: 1, unit: pcs }
  - { ingredientId: olive-oil, qty: 4, unit: tbsp }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: canned-tomatoes, qty: 800, unit: g }
  - { ingredientId: water, qty: 250, unit: ml }
  - { ingredientId: olives, qty: 100, unit: g }
  - { ingredientId: mayonnaise, qty: 6, unit: tbsp }
  - { ingredientId: garlic, qty: 1, unit: clove }
  - { ingredientId: mussels, qty: 1000, unit: g }
  - { ingredientId: white-fish, qty: 500, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: slice-vegetables
    text:
      da: Snit fennikel og løg tyndt, og skær squashen i halve skiver.
      en: Thinly slice the fennel and onion and cut the courgette into half-moons.
    activeMin: 7
    ingredientIds: [fennel, courgette, onion]
  - id: simmer-base
    text:
      da: Steg grøntsagerne bløde i olien med timian. Tilsæt tomater, vand og oliven, og lad det simre under låg i 15 minutter.
      en: Soften the vegetables in the oil with the thyme. Add the tomatoes, water and olives, cover and simmer for 15 minutes.
    activeMin: 7
    passiveMin: 15
    equipment: pot
    dependsOn: [slice-vegetables]
    ingredientIds: [olive-oil, dried-thyme, canned-tomatoes, water, olives]
  - id: mix-aioli
    text:
      da: Riv hvidløget fint, og rør det i mayonnaisen.
      en: Finely grate the garlic and stir it into the mayonnaise.
    activeMin: 2
    ingredientIds: [mayonnaise, garlic]
  - id: clean-mussels
    text:
      da: Skrub muslingerne, og træk skægget af. Kassér dem, der er knækkede eller ikke lukker sig, når du banker på dem.
      en: Scrub the mussels and pull off the beards. Discard any that are cracked or do not close when tapped.
    activeMin: 7
    ingredientIds: [mussels]
  - id: poach-fish
    text:
      da: Skær fisken i store tern, og krydr med salt og peber. Kom fisk og muslinger i gryden, og kog under låg ved god varme i ca. 7 minutter, til fisken er hvid, og muslingerne har åbnet sig.
      en: Cut the fish into large cubes and season with salt and pepper. Add with the mussels, cover and cook briskly for about 7 minutes, until the fish is opaque and the mussels have opened.
    activeMin: 3
    passiveMin: 7
    equipment: pot
    dependsOn: [simmer-base, clean-mussels]
    ingredientIds: [white-fish, salt, black-pepper]
  - id: portion-stew
    text:
      da: Kassér lukkede muslinger, og pil dem, der skal gemmes, ud af skallen. Øs retten op, og hold hvidløgsmayonnaisen for sig til servering.
      en: Discard any closed mussels and shell those that will be stored. Ladle out the stew and keep the garlic mayonnaise apart until serving.
    activeMin: 5
    dependsOn: [mix-aioli, poach-fish]
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm. Mayonnaisen skal hverken varmes eller fryses.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot. Do not heat or freeze the mayonnaise.
