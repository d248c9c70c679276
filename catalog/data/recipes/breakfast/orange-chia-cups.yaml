name:
  da: Chiagrød med appelsin og kiwi
  en: Orange and kiwi chia cups
description:
  da: Kold chiagrød på friskpresset appelsinsaft med kiwi og cashewnødder på toppen.
  en: Chia seeds set in freshly squeezed orange juice, topped with kiwi and cashews.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: orange, qty: 2, unit: pcs }
  - { ingredientId: chia-seeds, qty: 70, unit: g }
  - { ingredientId: kiwi, qty: 2, unit: pcs }
  - { ingredientId: cashews, qty: 70, unit: g }
  - { ingredientId: water, qty: 200, unit: ml }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: juice-oranges
    text:
      da: Pres appelsinerne, og bland saft og frugtkød med vandet.
      en: Squeeze the oranges and mix the juice and pulp with the water.
    activeMin: 2
    ingredientIds: [orange, water]
  - id: add-chia
    text:
      da: Blend chiafrø og vanilje med saften i et halvt minut, så frøene knuses, og grøden hurtigt tykner. Lad den stå i 3 minutter.
      en: Blend the chia seeds and vanilla with the juice for half a minute, so that the seeds break up and thicken quickly. Leave for 3 minutes.
    activeMin: 1
    passiveMin: 3
    dependsOn: [juice-oranges]
    ingredientIds: [chia-seeds, vanilla-powder]
  - id: cut-toppings
    text:
      da: Skræl kiwierne, og skær dem i tern. Hak nødderne, og gem dem for sig.
      en: Peel and dice the kiwis. Chop the nuts and keep them separate.
    activeMin: 3
    ingredientIds: [kiwi, cashews]
  - id: fill-jars
    text:
      da: Rør grøden igennem, og fordel den i glas, når den er tyk. Top med kiwi og nødder. Den kan spises straks eller stå tildækket i køleskabet til næste morgen.
      en: Stir and, once thick, divide between jars. Top with the kiwi and nuts. Eat straight away, or cover and refrigerate until the next morning.
    activeMin: 1
    dependsOn: [add-chia, cut-toppings]
reheating:
  da: Spises kold inden for to dage. Drys først nødderne over ved servering, så de er sprøde.
  en: Eat cold within two days. Add the nuts just before eating so they stay crunchy.
