name: { da: Pandekager med kanelæbler, en: Pancakes with cinnamon apples }
description:
  da: Tynde pandekager rullet om bløde, smørstegte æbler.
  en: Thin pancakes rolled around soft, buttery apples.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: wheat-flour, qty: 125, unit: g }
  - { ingredientId: milk, qty: 300, unit: ml }
  - { ingredientId: egg, qty: 2, unit: pcs }
  - { ingredientId: cardamom, qty: 0.5, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
  - { ingredientId: apple, qty: 3, unit: pcs }
  - { ingredientId: butter, qty: 30, unit: g }
  - { ingredientId: cinnamon, qty: 1, unit: tsp }
steps:
  - id: whisk-batter
    text:
      da: Pisk mel, kardemomme og salt glat med halvdelen af mælken. Pisk æggene og resten af mælken i, og lad dejen hvile i 15 minutter.
      en: Whisk the flour, cardamom and salt with half of the milk until smooth. Whisk in the eggs and the remaining milk and rest for 15 minutes.
    activeMin: 4
    passiveMin: 15
    ingredientIds: [wheat-flour, milk, egg, cardamom, salt]
  - id: cut-apples
    text:
      da: Skyl æblerne, fjern kernehusene, og skær æblerne i tynde både.
      en: Rinse and core the apples and cut them into thin wedges.
    activeMin: 4
    ingredientIds: [apple]
  - id: fry-apples
    text:
      da: Steg æblerne bløde og gyldne i halvdelen af smørret. Vend dem med kanel, læg dem i en skål, og tør panden af.
      en: Fry the apples in half of the butter until soft and golden. Toss with the cinnamon, transfer to a bowl and wipe out the pan.
    activeMin: 6
    equipment: pan
    dependsOn: [cut-apples]
    ingredientIds: [butter, cinnamon]
    ingredientShares: { butter: 0.5 }
  - id: fry-pancakes
    text:
      da: Bag to tynde pandekager pr. portion i resten af smørret ved middelhøj varme, cirka 1 minut på hver side.
      en: Cook two thin pancakes per portion in the rest of the butter over a medium-high heat, about 1 minute on each side.
    activeMin: 16
    equipment: pan
    dependsOn: [whisk-batter, fry-apples]
    ingredientIds: [butter]
    ingredientShares: { butter: 0.5 }
  - id: fill-pancakes
    text:
      da: Fordel æblerne på pandekagerne, og rul dem sammen.
      en: Divide the apples between the pancakes and roll them up.
    activeMin: 2
    dependsOn: [fry-pancakes]
reheating:
  da: Tø frosne pandekager op i køleskabet. Varm dem på en pande under låg eller 8 minutter ved 180 °C, til de er rygende varme.
  en: Thaw frozen pancakes in the fridge. Heat in a covered pan, or for 8 minutes at 180 °C, until piping hot.
