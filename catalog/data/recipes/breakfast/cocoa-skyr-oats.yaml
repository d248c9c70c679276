name:
  da: Kakaogrød med skyr
  en: Cocoa and skyr oats
description:
  da: Kold, tyk grød, der smager af chokolade og kun er sødet med moden banan.
  en: Thick, cold oats that taste of chocolate and are sweetened only with ripe banana.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: banana, qty: 2, unit: pcs, note: { da: meget modne, en: very ripe } }
  - { ingredientId: cocoa-powder, qty: 2, unit: tbsp }
  - { ingredientId: skyr, qty: 300, unit: g }
  - { ingredientId: milk, qty: 250, unit: ml }
  - { ingredientId: oats, qty: 120, unit: g }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: mash-bananas
    text:
      da: Mos bananerne helt glatte med en gaffel.
      en: Mash the bananas with a fork until completely smooth.
    activeMin: 2
    ingredientIds: [banana]
  - id: add-cocoa
    text:
      da: Rør kakao og vanilje i bananmosen, til der ikke er klumper.
      en: Stir the cocoa and vanilla into the banana until no lumps remain.
    activeMin: 1
    dependsOn: [mash-bananas]
    ingredientIds: [cocoa-powder, vanilla-powder]
  - id: add-oats
    text:
      da: Rør først skyr og mælk i og derefter havregrynene.
      en: Stir in the skyr and milk, followed by the oats.
    activeMin: 2
    dependsOn: [add-cocoa]
    ingredientIds: [skyr, milk, oats]
  - id: fill-jars
    text:
      da: Fordel grøden i glas med låg. Spis den straks, eller stil den i køleskabet natten over, så den bliver blødere.
      en: Divide between lidded jars. Eat at once, or refrigerate overnight for a softer texture.
    activeMin: 1
    dependsOn: [add-oats]
reheating:
  da: Spises kold inden for to dage. Rør lidt mælk i, hvis den er for tyk.
  en: Eat cold within two days. Stir in a little milk if it is too thick.
