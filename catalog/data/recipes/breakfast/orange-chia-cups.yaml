name:
  da: Chiagrød med appelsin og kiwi
  en: Orange and kiwi chia cups
description:
  da: Chiafrø sat i friskpresset appelsinsaft, med kiwi og cashewnødder på toppen.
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
      da: Pisk chiafrø og vanilje i saften, og lad det stå i 3 minutter.
      en: Whisk the chia seeds and vanilla into the juice and leave for 3 minutes.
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
      da: Rør grøden igennem, fordel den i glas, og læg kiwi på. Stil glassene tildækket i køleskabet natten over, og server med nødderne.
      en: Stir, divide between jars and top with the kiwi. Cover and refrigerate overnight, then serve with the nuts.
    activeMin: 1
    dependsOn: [add-chia, cut-toppings]
reheating:
  da: Spises kold inden for to dage. Drys nødderne over lige inden, så de er sprøde.
  en: Eat cold within two days. Add the nuts just before eating so they stay crunchy.
