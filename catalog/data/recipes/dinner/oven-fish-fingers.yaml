name:
  da: Fiskepinde med ærtemos
  en: Fish fingers with crushed peas
description:
  da: Hjemmelavede fiskepinde fra ovnen med kartoffelbåde og grøn ærtemos.
  en: Home-made oven fish fingers with potato wedges and bright crushed peas.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: potato, qty: 1100, unit: g }
  - { ingredientId: rapeseed-oil, qty: 4, unit: tbsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: white-fish, qty: 500, unit: g }
  - { ingredientId: wheat-flour, qty: 3, unit: tbsp }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: breadcrumbs, qty: 90, unit: g }
  - { ingredientId: paprika, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: peas, qty: 500, unit: g }
  - { ingredientId: lemon, qty: 1, unit: pcs }
steps:
  - id: roast-wedges
    text:
      da: Skrub kartoflerne, skær dem i både, og vend dem med olie og salt. Bag dem sprøde i ca. 35 minutter.
      en: Scrub the potatoes, cut into wedges and toss with oil and salt. Roast for about 35 minutes, until crisp.
    activeMin: 6
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 220
    ingredientIds: [potato, rapeseed-oil, salt]
    ingredientShares: { rapeseed-oil: 0.25, salt: 0.5 }
  - id: crumb-fish
    text:
      da: Dup fisken tør, skær den i stave, og krydr med salt og peber. Vend dem i mel, så i pisket æg og til sidst i rasp rørt med olie og paprika.
      en: Pat the fish dry, cut into fingers and season with salt and pepper. Dip in flour, then beaten egg, then the breadcrumbs mixed with oil and paprika.
    activeMin: 10
    ingredientIds:
      [white-fish, wheat-flour, egg, breadcrumbs, rapeseed-oil, paprika, salt, black-pepper]
    ingredientShares: { rapeseed-oil: 0.5, salt: 0.5 }
  - id: bake-fish
    text:
      da: Bag fiskepindene på bagepapir i ca. 14 minutter, til de er gyldne og hvide helt igennem.
      en: Bake the fish fingers on baking paper for about 14 minutes, until golden and opaque throughout.
    activeMin: 1
    passiveMin: 14
    equipment: oven
    ovenTemperatureC: 220
    dependsOn: [crumb-fish]
  - id: boil-peas
    text:
      da: Bring lidt vand i kog, kog ærterne i 3 minutter, og hæld vandet fra.
      en: Bring a little water to the boil, cook the peas for 3 minutes and drain.
    activeMin: 7
    equipment: pot
    ingredientIds: [peas]
  - id: crush-peas
    text:
      da: Mos ærterne groft med olie og lidt citronsaft. Anret mosen med fiskepinde, kartofler og citronbåde.
      en: Crush the peas with oil and a little lemon juice. Portion out with the fish fingers, wedges and pieces of lemon.
    activeMin: 3
    dependsOn: [roast-wedges, bake-fish, boil-peas]
    ingredientIds: [rapeseed-oil, lemon]
    ingredientShares: { rapeseed-oil: 0.25 }
reheating:
  da: Varm fisk og kartofler ved 200 °C i ca. 12 minutter og ærtemosen i en gryde, til alt er rygende varmt.
  en: Reheat the fish and wedges at 200 °C for about 12 minutes and the peas in a pan, until everything is piping hot.
