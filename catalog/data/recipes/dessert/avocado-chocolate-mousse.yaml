name: { da: Chokolademousse med avocado, en: Avocado chocolate mousse }
description:
  da: Mørk og silkeblød mousse, der får sin sødme fra moden banan.
  en: A dark, silky mousse that takes its sweetness from ripe banana.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
ingredients:
  - { ingredientId: avocado, qty: 1.5, unit: pcs, note: { da: modne, en: ripe } }
  - { ingredientId: banana, qty: 1, unit: pcs, note: { da: godt moden, en: very ripe } }
  - { ingredientId: cocoa-powder, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 3, unit: tbsp }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
  - { ingredientId: hazelnuts, qty: 15, unit: g }
steps:
  - id: prepare-fruit
    text:
      da: Halvér avocadoerne, fjern stenene, og skrab kødet ud. Skræl bananen, og bræk den i stykker.
      en: Halve and stone the avocados and scoop out the flesh. Peel the banana and break it into pieces.
    activeMin: 2
    ingredientIds: [avocado, banana]
  - id: blend-mousse
    text:
      da: Blend avocado og banan med kakao, vand og vanilje. Skrab siderne ned, og blend igen, til moussen er helt glat.
      en: Blend the avocado and banana with the cocoa, water and vanilla. Scrape down the sides and blend again until completely smooth.
    activeMin: 3
    dependsOn: [prepare-fruit]
    ingredientIds: [cocoa-powder, water, vanilla-powder]
  - id: chop-nuts
    text:
      da: Hak hasselnødderne groft.
      en: Roughly chop the hazelnuts.
    activeMin: 1
    ingredientIds: [hazelnuts]
  - id: finish
    text:
      da: Fordel moussen i små glas, og drys nødderne over.
      en: Spoon the mousse into small glasses and scatter with the nuts.
    activeMin: 1
    dependsOn: [blend-mousse, chop-nuts]
reheating:
  da: Spises kold, senest dagen efter. Dæk glassene tæt til i køleskabet, så moussen ikke mørkner.
  en: Eat cold, by the next day at the latest. Cover the glasses tightly in the fridge to stop the mousse darkening.
