name:
  da: Ostemad med rårørte hindbær
  en: Cheese on rye with raspberry jam
description:
  da: Morgenbordets ostemad med syltetøj, her af friske bær, som røres på et øjeblik.
  en: The Danish breakfast of cheese and jam on rye, with a fresh berry jam made in moments.
servingsBase: 2
preparation: assemble
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: raspberries, qty: 125, unit: g, note: { da: friske, en: fresh } }
  - { ingredientId: honey, qty: 2, unit: tsp }
  - { ingredientId: rye-bread, qty: 5, unit: slice }
  - { ingredientId: firm-cheese, qty: 6, unit: slice }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: rinse-raspberries
    text:
      da: Skyl hindbærrene, og dup dem tørre.
      en: Rinse the raspberries and pat them dry.
    activeMin: 1
    ingredientIds: [raspberries]
  - id: crush-raspberries
    text:
      da: Mos bærrene groft med honning og vanilje.
      en: Roughly crush the berries with the honey and vanilla.
    activeMin: 2
    dependsOn: [rinse-raspberries]
    ingredientIds: [honey, vanilla-powder]
  - id: lay-cheese
    text:
      da: Læg osten på rugbrødet, og skær skiverne over.
      en: Lay the cheese on the rye bread and cut the slices in half.
    activeMin: 2
    ingredientIds: [rye-bread, firm-cheese]
  - id: top-bread
    text:
      da: Læg en god skefuld rårørte hindbær på hver mad, lige før du spiser.
      en: Top each piece with a generous spoonful of the raspberries just before eating.
    activeMin: 1
    dependsOn: [crush-raspberries, lay-cheese]
reheating:
  da: Spises kold. De rårørte bær holder to dage i et lukket glas i køleskabet.
  en: Eat cold. The fresh jam keeps for two days in a closed jar in the fridge.
