name:
  da: Skyrskål med blåbær og mandler
  en: Skyr bowl with blueberries
description:
  da: Tyk vaniljeskyr med bær, banan og knas, der holder dig mæt til frokost.
  en: Thick vanilla skyr with berries, banana and crunch to last you until lunch.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: banana, qty: 2, unit: pcs }
  - { ingredientId: skyr, qty: 500, unit: g }
  - { ingredientId: almonds, qty: 60, unit: g }
  - { ingredientId: blueberries, qty: 150, unit: g, note: { da: friske, en: fresh } }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: mash-banana
    text:
      da: Mos halvdelen af bananerne med en gaffel, og skær resten i skiver.
      en: Mash half of the bananas with a fork and slice the rest.
    activeMin: 2
    ingredientIds: [banana]
  - id: stir-skyr
    text:
      da: Rør skyren med bananmos og vanilje, og fordel den i skåle.
      en: Stir the mashed banana and vanilla into the skyr and divide between bowls.
    activeMin: 1
    dependsOn: [mash-banana]
    ingredientIds: [skyr, vanilla-powder]
  - id: chop-almonds
    text:
      da: Hak mandlerne groft. Til små børn skal de hakkes helt fint.
      en: Roughly chop the almonds, or very finely for small children.
    activeMin: 2
    ingredientIds: [almonds]
  - id: top-bowls
    text:
      da: Skyl blåbærrene, og fordel dem over skyren med bananskiver og mandler.
      en: Rinse the blueberries and scatter them over the skyr with the banana slices and almonds.
    activeMin: 1
    dependsOn: [stir-skyr, chop-almonds]
    ingredientIds: [blueberries]
reheating:
  da: Spises kold. Skyr og bær kan stå tildækket i køleskabet natten over; kom mandlerne på til sidst.
  en: Eat cold. The skyr and berries keep overnight, covered, in the fridge; add the almonds last.
