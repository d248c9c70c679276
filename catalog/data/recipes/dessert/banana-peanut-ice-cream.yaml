name: { da: Bananis med peanuts, en: Banana and peanut ice cream }
description:
  da: Ispinde af modne bananer med kakao og salte peanuts, helt uden ismaskine.
  en: Ice lollies of ripe bananas with cocoa and salted peanuts, and no machine needed.
servingsBase: 4
preparation: batch
freezable: true
servedFrozen: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: banana, qty: 6, unit: pcs, note: { da: godt modne, en: very ripe } }
  - { ingredientId: cocoa-powder, qty: 2, unit: tbsp }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
  - { ingredientId: peanuts, qty: 60, unit: g, note: { da: saltede, en: salted } }
steps:
  - id: chop-peanuts
    text:
      da: Hak halvdelen af jordnødderne fint, og blend resten til mel.
      en: Finely chop half of the peanuts and blend the rest to a powder.
    activeMin: 2
    ingredientIds: [peanuts]
  - id: blend-bananas
    text:
      da: Skræl bananerne, og blend dem glatte og luftige med de blendede jordnødder, kakao og vanilje.
      en: Peel the bananas and blend them with the ground peanuts, cocoa and vanilla until smooth and airy.
    activeMin: 4
    dependsOn: [chop-peanuts]
    ingredientIds: [banana, cocoa-powder, vanilla-powder]
  - id: fill-moulds
    text:
      da: Fordel massen i isforme eller små bægre, drys de hakkede jordnødder over, og sæt en pind i hver.
      en: Divide the mixture between lolly moulds or small cups, scatter with the chopped peanuts and push a stick into each.
    activeMin: 3
    dependsOn: [blend-bananas]
  - id: freeze
    text:
      da: Sæt isene i fryseren i mindst 4 timer, gerne natten over.
      en: Put them in the freezer for at least 4 hours, or overnight.
    activeMin: 1
    dependsOn: [fill-moulds]
reheating:
  da: Opbevares i fryseren og skal ikke tøs op. Dyp formen kort i lunkent vand, så slipper isen.
  en: Keep in the freezer and do not thaw. Dip the mould briefly in lukewarm water to release the ice cream.
