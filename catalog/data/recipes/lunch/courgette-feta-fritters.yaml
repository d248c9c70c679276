name:
  da: Squashdeller med feta
  en: Courgette and feta fritters
description:
  da: Græske grøntsagsdeller med feta og mynte og en kold hvidløgsskyr til at dyppe i.
  en: Greek fritters with feta and mint, and a cool garlic skyr for dipping.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: courgette, qty: 900, unit: g }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: egg, qty: 6, unit: pcs }
  - { ingredientId: feta, qty: 200, unit: g }
  - { ingredientId: oats, qty: 140, unit: g }
  - { ingredientId: mint, qty: 10, unit: g }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: skyr, qty: 250, unit: g }
  - { ingredientId: garlic, qty: 1, unit: clove }
steps:
  - id: salt-courgettes
    text:
      da: Riv squashene groft, vend dem med saltet, og lad dem dryppe af i en sigte.
      en: Coarsely grate the courgettes, toss with the salt and leave to drain in a sieve.
    activeMin: 5
    passiveMin: 10
    ingredientIds: [courgette, salt]
  - id: mix-batter
    text:
      da: Vrid squashen helt tør i et viskestykke. Rør den med æg, smuldret feta, havregryn, hakket mynte og peber.
      en: Wring the courgette completely dry in a tea towel. Mix with the eggs, crumbled feta, oats, chopped mint and pepper.
    activeMin: 6
    dependsOn: [salt-courgettes]
    ingredientIds: [egg, feta, oats, mint, black-pepper]
  - id: fry-fritters
    text:
      da: Steg små, flade deller i olien ved middel varme i 4 minutter på hver side, til de er gyldne og faste.
      en: Fry small, flat fritters in the oil over a medium heat for 4 minutes a side, until golden and firm.
    activeMin: 15
    equipment: pan
    dependsOn: [mix-batter]
    ingredientIds: [olive-oil]
  - id: mix-dip
    text:
      da: Riv hvidløget fint, og rør det i skyren.
      en: Finely grate the garlic and stir it into the skyr.
    activeMin: 2
    ingredientIds: [skyr, garlic]
  - id: pack-fritters
    text:
      da: Lad dellerne dampe af på en rist, og pak dippen for sig.
      en: Let the fritters cool on a rack and pack the dip separately.
    activeMin: 2
    dependsOn: [fry-fritters, mix-dip]
reheating:
  da: Tø dellerne op i køleskabet, og spis dem kolde, eller varm dem på en pande, til de er rygende varme. Dippen skal ikke fryses.
  en: Thaw the fritters in the fridge and eat cold, or reheat in a frying pan until piping hot. Do not freeze the dip.
