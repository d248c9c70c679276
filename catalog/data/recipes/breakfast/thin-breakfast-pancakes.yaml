name:
  da: Pandekager med banan
  en: Thin pancakes with banana
description:
  da: Tynde, halvgrove pandekager med kardemomme, rullet om skiver af banan.
  en: Thin, part-wholemeal pancakes with cardamom, rolled around sliced banana.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: wheat-flour, qty: 150, unit: g }
  - { ingredientId: wholemeal-flour, qty: 100, unit: g }
  - { ingredientId: milk, qty: 600, unit: ml }
  - { ingredientId: egg, qty: 4, unit: pcs }
  - { ingredientId: banana, qty: 4, unit: pcs }
  - { ingredientId: rapeseed-oil, qty: 1.5, unit: tbsp }
  - { ingredientId: cardamom, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.25, unit: tsp }
steps:
  - id: whisk-flour
    text:
      da: Pisk begge slags mel, kardemomme og salt med halvdelen af mælken til en tyk dej uden klumper.
      en: Whisk both flours, the cardamom and salt with half of the milk to a thick, smooth batter.
    activeMin: 3
    ingredientIds: [wheat-flour, wholemeal-flour, cardamom, salt, milk]
    ingredientShares: { milk: 0.5 }
  - id: rest-batter
    text:
      da: Pisk æggene og resten af mælken i, og lad dejen hvile i 15 minutter.
      en: Whisk in the eggs and remaining milk and rest the batter for 15 minutes.
    activeMin: 2
    passiveMin: 15
    dependsOn: [whisk-flour]
    ingredientIds: [egg, milk]
    ingredientShares: { milk: 0.5 }
  - id: fry-pancakes
    text:
      da: Smør en varm pande med lidt af olien, og bag tre tynde pandekager pr. portion, ca. 1 minut på hver side. Rør i dejen, og smør panden igen undervejs.
      en: Wipe a hot pan with a little of the oil and fry three thin pancakes per portion, about 1 minute a side. Stir the batter and oil the pan again as you go.
    activeMin: 26
    equipment: pan
    dependsOn: [rest-batter]
    ingredientIds: [rapeseed-oil]
  - id: fill-pancakes
    text:
      da: Stabl pandekagerne. Skær bananerne i skiver, og rul dem ind i pandekagerne, lige før de skal spises.
      en: Stack the pancakes. Slice the bananas and roll them up in the pancakes just before eating.
    activeMin: 2
    dependsOn: [fry-pancakes]
    ingredientIds: [banana]
reheating:
  da: Frys pandekagerne uden banan og med bagepapir imellem. Tø dem op i køleskabet, og varm dem på en tør pande, til de er rygende varme.
  en: Freeze the pancakes without the banana, with baking paper between them. Thaw in the fridge and reheat in a dry pan until piping hot.
