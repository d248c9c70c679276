name:
  da: Gratineret fisk på spinat
  en: Fish Florentine
description:
  da: Hvid fisk på en bund af flødespinat og blomkål under gylden ost.
  en: White fish on a bed of creamed spinach and cauliflower under golden cheese.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
ingredients:
  - { ingredientId: cauliflower, qty: 800, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2, unit: tbsp }
  - { ingredientId: garlic, qty: 2, unit: clove }
  - { ingredientId: spinach, qty: 450, unit: g }
  - { ingredientId: cream, qty: 250, unit: ml }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: salt, qty: 0.75, unit: tsp }
  - { ingredientId: white-fish, qty: 600, unit: g }
  - { ingredientId: grated-cheese, qty: 100, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
steps:
  - id: roast-cauliflower
    text:
      da: Del blomkålen i små buketter, vend dem med olie i et stort fad, og bag dem i 18 minutter.
      en: Cut the cauliflower into small florets, toss with oil in a large dish and roast for 18 minutes.
    activeMin: 5
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 200
    ingredientIds: [cauliflower, rapeseed-oil]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: cook-spinach
    text:
      da: Hak hvidløget, og steg det kort i olie. Tilsæt spinaten, og steg, til al væde er fordampet.
      en: Chop the garlic and fry it briefly in oil. Add the spinach and cook until all the liquid has evaporated.
    activeMin: 8
    equipment: pan
    ingredientIds: [garlic, rapeseed-oil, spinach]
    ingredientShares: { rapeseed-oil: 0.5 }
  - id: add-cream
    text:
      da: Rør fløde, muskat og salt i spinaten, og lad det boble, til sovsen tykner.
      en: Stir the cream, nutmeg and salt into the spinach and let it bubble until thickened.
    activeMin: 4
    equipment: pan
    dependsOn: [cook-spinach]
    ingredientIds: [cream, nutmeg, salt]
    ingredientShares: { salt: 0.33 }
  - id: bake-fish
    text:
      da: Hæld spinaten over blomkålen. Dup fisken tør, læg den ovenpå, krydr med salt og peber, og drys med ost. Bag i ca. 18 minutter.
      en: Pour the spinach over the cauliflower. Pat the fish dry, lay it on top, season with salt and pepper and scatter with cheese. Bake for about 18 minutes.
    activeMin: 4
    passiveMin: 18
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [roast-cauliflower, add-cream]
    ingredientIds: [white-fish, grated-cheese, salt, black-pepper]
    ingredientShares: { salt: 0.67 }
  - id: check-fish
    text:
      da: Tjek, at fisken er hvid og deler sig i flager på det tykkeste sted, og fordel retten i portioner.
      en: Check that the fish is opaque and flakes at its thickest point, then portion out.
    activeMin: 2
    dependsOn: [bake-fish]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes, or in the microwave, until piping hot in the centre.
