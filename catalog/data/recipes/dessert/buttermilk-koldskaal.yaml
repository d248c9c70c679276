name: { da: Koldskål med mandler, en: Cold buttermilk soup }
description:
  da: Frisk koldskål uden æg, med citron, vanilje og hakkede mandler.
  en: Refreshing egg-free koldskål with lemon, vanilla and chopped almonds.
servingsBase: 4
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: skyr, qty: 300, unit: g }
  - { ingredientId: sugar, qty: 45, unit: g }
  - { ingredientId: vanilla-powder, qty: 0.5, unit: tsp }
  - { ingredientId: lemon, qty: 0.5, unit: pcs, note: { da: økologisk, en: unwaxed } }
  - { ingredientId: buttermilk, qty: 750, unit: ml }
  - { ingredientId: almonds, qty: 50, unit: g }
steps:
  - id: whisk-skyr
    text:
      da: Pisk skyr, sukker og vanilje, til sukkeret er opløst.
      en: Whisk the skyr, sugar and vanilla until the sugar has dissolved.
    activeMin: 2
    ingredientIds: [skyr, sugar, vanilla-powder]
  - id: add-lemon
    text:
      da: Vask citronen, riv det gule af skallen fint ned i skålen, og pres saften i.
      en: Wash the lemon, finely grate the zest into the bowl and squeeze in the juice.
    activeMin: 2
    dependsOn: [whisk-skyr]
    ingredientIds: [lemon]
  - id: add-buttermilk
    text:
      da: Pisk den kolde kærnemælk i lidt ad gangen, til koldskålen er glat.
      en: Gradually whisk in the cold buttermilk until smooth.
    activeMin: 2
    dependsOn: [add-lemon]
    ingredientIds: [buttermilk]
  - id: finish
    text:
      da: Hak mandlerne, helt fint til små børn. Hæld koldskålen i skåle, og drys mandlerne over lige før servering.
      en: Chop the almonds, very finely for small children. Pour the soup into bowls and scatter with the almonds just before serving.
    activeMin: 2
    dependsOn: [add-buttermilk]
    ingredientIds: [almonds]
reheating:
  da: Serveres iskold. Pisk den kort igennem, hvis den har stået.
  en: Serve ice cold. Whisk briefly if it has been standing.
