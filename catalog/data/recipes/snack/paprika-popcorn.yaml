name: { da: Popcorn med røget paprika, en: Smoked paprika popcorn }
description:
  da: En stor skål grydepopcorn med salt og mild røgsmag for få kroner.
  en: A big bowl of stovetop popcorn with salt and a mild smokiness, for a few kroner.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: popcorn-kernels, qty: 150, unit: g }
  - { ingredientId: rapeseed-oil, qty: 2.5, unit: tbsp }
  - { ingredientId: smoked-paprika, qty: 1, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
steps:
  - id: mix-seasoning
    text:
      da: Stød saltet helt fint, og bland det med paprikaen, så det kan hænge fast på popcornene.
      en: Grind the salt to a powder and mix it with the paprika so that it will cling to the popcorn.
    activeMin: 1
    ingredientIds: [smoked-paprika, salt]
  - id: heat-oil
    text:
      da: Varm olien ved middelhøj varme i en stor gryde med låg; majsen skal kunne ligge i ét lag. Læg et par korn i. Når de popper, er olien klar.
      en: Heat the oil over a medium-high heat in a lidded pot large enough to hold the kernels in one layer. Drop in a few; when they pop, the oil is ready.
    activeMin: 3
    equipment: pot
    ingredientIds: [rapeseed-oil]
  - id: pop-corn
    text:
      da: Hæld majsen i, og læg låget på klem. Ryst gryden jævnligt, og tag den af varmen, når der går et par sekunder mellem poppene.
      en: Add the kernels and set the lid slightly ajar. Shake the pot often and take it off the heat when the pops are a couple of seconds apart.
    activeMin: 4
    equipment: pot
    dependsOn: [heat-oil]
    ingredientIds: [popcorn-kernels]
  - id: season
    text:
      da: Hæld straks popcornene i en skål, vend dem med paprikasaltet, og sorter de upoppede korn fra.
      en: Tip the popcorn straight into a bowl, toss it with the paprika salt and pick out any unpopped kernels.
    activeMin: 1
    dependsOn: [mix-seasoning, pop-corn]
reheating:
  da: Opbevares lufttæt på køkkenbordet, når de er kolde. Popcorn egner sig ikke til små børn, som kan få dem galt i halsen.
  en: Once cold, store airtight at room temperature. Popcorn is not suitable for small children, who can choke on it.
