name:
  da: Indisk spinatgryde med tofu
  en: Palak tofu
description:
  da: Gyldne tofutern i en dybgrøn, krydret spinatsovs med ristede cashewnødder.
  en: Golden cubes of tofu in a deep green, spiced spinach sauce with toasted cashews.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
ingredients:
  - { ingredientId: tofu, qty: 600, unit: g, note: { da: fast, en: firm } }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: ginger, qty: 25, unit: g }
  - { ingredientId: rapeseed-oil, qty: 3, unit: tbsp }
  - { ingredientId: cashews, qty: 70, unit: g }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: garam-masala, qty: 1, unit: tbsp }
  - { ingredientId: cumin, qty: 2, unit: tsp }
  - { ingredientId: turmeric, qty: 1, unit: tsp }
  - { ingredientId: spinach, qty: 600, unit: g, note: { da: frossen, en: frozen } }
  - { ingredientId: coconut-milk, qty: 200, unit: ml }
  - { ingredientId: water, qty: 150, unit: ml }
  - { ingredientId: vinegar, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: prepare-ingredients
    text:
      da: Pres tofuen tør i et viskestykke, og skær den i tern. Hak løg, hvidløg og ingefær.
      en: Press the tofu dry in a tea towel and cube it. Chop the onions, garlic and ginger.
    activeMin: 7
    ingredientIds: [tofu, onion, garlic, ginger]
  - id: fry-tofu
    text:
      da: Steg tofuen gylden i olie ved god varme, og drys med salt. Rist cashewnødderne med de sidste par minutter.
      en: Fry the tofu golden in oil over a fairly high heat and sprinkle with salt. Toast the cashews alongside for the last couple of minutes.
    activeMin: 10
    equipment: pan
    dependsOn: [prepare-ingredients]
    ingredientIds: [rapeseed-oil, cashews, salt]
    ingredientShares: { rapeseed-oil: 0.67, salt: 0.5 }
  - id: fry-spices
    text:
      da: Steg løg, hvidløg og ingefær bløde i olie. Rør garam masala, spidskommen og gurkemeje i.
      en: Soften the onion, garlic and ginger in oil. Stir in the garam masala, cumin and turmeric.
    activeMin: 5
    equipment: pot
    dependsOn: [prepare-ingredients]
    ingredientIds: [rapeseed-oil, garam-masala, cumin, turmeric]
    ingredientShares: { rapeseed-oil: 0.33 }
  - id: simmer-spinach
    text:
      da: Tilsæt spinat, kokosmælk og vand, og lad det simre under låg, til spinaten er tøet op og gennemvarm.
      en: Add the spinach, coconut milk and water, cover and simmer until the spinach has thawed and is hot through.
    activeMin: 2
    passiveMin: 16
    equipment: pot
    dependsOn: [fry-spices]
    ingredientIds: [spinach, coconut-milk, water]
  - id: blend-sauce
    text:
      da: Blend sovsen groft, og smag til med eddike, salt og peber. Vend tofu og nødder i.
      en: Blend the sauce coarsely and season with the vinegar, salt and pepper. Fold in the tofu and nuts.
    activeMin: 4
    equipment: pot
    dependsOn: [fry-tofu, simmer-spinach]
    ingredientIds: [vinegar, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
reheating:
  da: Varm retten i en gryde med en sjat vand eller i mikroovnen, til den er rygende varm.
  en: Reheat in a pan with a splash of water, or in the microwave, until piping hot.
