name: { da: Blommeclafoutis, en: Plum clafoutis }
description:
  da: Saftige blommer bagt i en blød, fransk æggedej.
  en: Juicy plums baked in a soft French batter.
servingsBase: 4
preparation: batch
freezable: false
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: plum, qty: 7, unit: pcs }
  - { ingredientId: butter, qty: 10, unit: g }
  - { ingredientId: egg, qty: 3, unit: pcs }
  - { ingredientId: sugar, qty: 45, unit: g }
  - { ingredientId: wheat-flour, qty: 60, unit: g }
  - { ingredientId: milk, qty: 250, unit: ml }
  - { ingredientId: vanilla-powder, qty: 0.25, unit: tsp }
steps:
  - id: arrange-plums
    text:
      da: Skyl, halvér og udsten blommerne. Smør et ovnfast fad, der lige kan rumme dem i ét lag, og læg dem i med snitfladen opad.
      en: Rinse, halve and stone the plums. Butter an ovenproof dish that just holds them in one layer and lay them in it, cut side up.
    activeMin: 5
    ingredientIds: [plum, butter]
  - id: whisk-eggs
    text:
      da: Pisk æg, sukker og vanilje skummende.
      en: Whisk the eggs, sugar and vanilla until frothy.
    activeMin: 2
    ingredientIds: [egg, sugar, vanilla-powder]
  - id: mix-batter
    text:
      da: Pisk melet i, og tilsæt mælken lidt ad gangen, til dejen er glat.
      en: Whisk in the flour, then add the milk gradually until the batter is smooth.
    activeMin: 2
    dependsOn: [whisk-eggs]
    ingredientIds: [wheat-flour, milk]
  - id: bake-clafoutis
    text:
      da: Hæld dejen over blommerne. Bag ved 180 °C i 35 minutter, til den er gylden og fast i midten.
      en: Pour the batter over the plums. Bake at 180 °C for 35 minutes, until golden and set in the centre.
    activeMin: 1
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [arrange-plums, mix-batter]
  - id: rest-clafoutis
    text:
      da: Tag clafoutisen ud, og lad den hvile i 10 minutter, før du skærer den ud. Den falder lidt sammen, og det skal den.
      en: Take the clafoutis out and let it rest for 10 minutes before cutting it. It is meant to sink a little.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-clafoutis]
reheating:
  da: Opbevares i køleskabet. Spis den kold, eller varm den 10 minutter ved 180 °C, til den er rygende varm.
  en: Keep in the fridge. Eat cold, or heat for 10 minutes at 180 °C until piping hot.
