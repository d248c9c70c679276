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
      da: Skyl squashene, riv dem groft, og vend dem med saltet. Lad dem dryppe af i en sigte i 10 minutter.
      en: Rinse and coarsely grate the courgettes, toss with the salt and leave to drain in a sieve for 10 minutes.
    activeMin: 5
    passiveMin: 10
    ingredientIds: [courgette, salt]
  - id: mix-batter
    text:
      da: Vrid squashen helt tør i et viskestykke. Rør den med æg, smuldret feta, havregryn, hakket mynte og peber, og lad grynene suge i 10 minutter.
      en: Wring the courgette completely dry in a tea towel. Mix with the eggs, crumbled feta, oats, chopped mint and pepper and let the oats soak for 10 minutes.
    activeMin: 6
    passiveMin: 10
    dependsOn: [salt-courgettes]
    ingredientIds: [egg, feta, oats, mint, black-pepper]
  - id: fry-fritters
    text:
      da: Steg små, flade deller i olien ad flere omgange ved middel varme, 4 minutter på hver side, til de er gyldne og faste. Læg dem på en rist.
      en: Fry small, flat fritters in the oil in batches over a medium heat for 4 minutes a side, until golden and firm. Transfer to a rack.
    activeMin: 24
    equipment: pan
    dependsOn: [mix-batter]
    ingredientIds: [olive-oil]
  - id: mix-dip
    text:
      da: Pil hvidløget, riv det fint, og rør det i skyren. Rør kun dip til de næste to dage, for den kan ikke fryses.
      en: Peel and finely grate the garlic and stir it into the skyr. Make only enough dip for the next two days, as it does not freeze.
    activeMin: 2
    ingredientIds: [skyr, garlic]
  - id: pack-fritters
    text:
      da: Pak dellerne, når de er dampet af, og kom dippen i en bøtte for sig.
      en: Pack the fritters once they have stopped steaming, with the dip in a separate tub.
    activeMin: 2
    dependsOn: [fry-fritters, mix-dip]
reheating:
  da: Tø dellerne op i køleskabet, og spis dem kolde, eller varm dem på en pande, til de er rygende varme. Rør en frisk dip til portioner fra fryseren.
  en: Thaw the fritters in the fridge and eat cold, or reheat in a frying pan until piping hot. Make a fresh dip for portions from the freezer.
