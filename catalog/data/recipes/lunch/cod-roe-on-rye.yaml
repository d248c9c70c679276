name:
  da: Rugbrød med torskerogn
  en: Cod roe on rye
description:
  da: Tykke skiver torskerogn med en hurtig, hjemmerørt remoulade og citron.
  en: Thick slices of cod roe with a quick home-made remoulade and lemon.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: false
fish: true
childFriendly: true
ingredients:
  - { ingredientId: carrot, qty: 100, unit: g }
  - { ingredientId: white-cabbage, qty: 100, unit: g }
  - { ingredientId: mayonnaise, qty: 3, unit: tbsp }
  - { ingredientId: curry-powder, qty: 1, unit: tsp }
  - { ingredientId: vinegar, qty: 1, unit: tsp }
  - { ingredientId: cod-roe, qty: 200, unit: g, note: { da: kogt på dåse, en: cooked and tinned } }
  - { ingredientId: rye-bread, qty: 5, unit: slice }
  - { ingredientId: lemon, qty: 0.5, unit: pcs }
steps:
  - id: chop-vegetables
    text:
      da: Skræl guleroden, og riv den fint. Skyl kålen, og hak den meget fint.
      en: Peel and finely grate the carrot. Rinse the cabbage and chop it very finely.
    activeMin: 4
    ingredientIds: [carrot, white-cabbage]
  - id: mix-remoulade
    text:
      da: Rør grøntsagerne med mayonnaise, karry og eddike.
      en: Mix the vegetables with the mayonnaise, curry powder and vinegar.
    activeMin: 1
    dependsOn: [chop-vegetables]
    ingredientIds: [mayonnaise, curry-powder, vinegar]
  - id: top-bread
    text:
      da: Tag torskerognen ud af dåsen, dup den tør, og læg den på rugbrødet i tykke skiver.
      en: Turn the cod roe out of its tin, pat it dry and lay it on the rye bread in thick slices.
    activeMin: 2
    ingredientIds: [cod-roe, rye-bread]
  - id: pack-lunch
    text:
      da: Top med remouladen, og pak madderne med en citronbåd til at presse over.
      en: Top with the remoulade and pack with a wedge of lemon to squeeze over.
    activeMin: 1
    dependsOn: [mix-remoulade, top-bread]
    ingredientIds: [lemon]
reheating:
  da: Spises koldt. Opbevares på køl indtil frokost.
  en: Eat cold. Keep chilled until lunch.
