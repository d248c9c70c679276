name:
  da: Blomkålshapsere med ost
  en: Cauliflower cheese bites
description:
  da: Gyldne små hapsere af blomkål, ost og mandler med tomatdip til.
  en: Golden little bites of cauliflower, cheese and almonds with a tomato dip.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: cauliflower, qty: 800, unit: g }
  - { ingredientId: almonds, qty: 90, unit: g }
  - { ingredientId: egg, qty: 5, unit: pcs }
  - { ingredientId: grated-cheese, qty: 250, unit: g }
  - { ingredientId: paprika, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.25, unit: tsp }
  - { ingredientId: canned-tomatoes, qty: 400, unit: g }
  - { ingredientId: olive-oil, qty: 1, unit: tbsp }
  - { ingredientId: dried-oregano, qty: 1, unit: tsp }
steps:
  - id: chop-cauliflower
    text:
      da: Kør mandlerne til groft mel i en foodprocessor, og hæld dem i en skål. Skyl blomkålen, del den i buketter, og hak dem i maskinen, til de ligner ris.
      en: Grind the almonds coarsely in a food processor and tip into a bowl. Rinse the cauliflower, break it into florets and pulse until it resembles rice.
    activeMin: 8
    ingredientIds: [cauliflower, almonds]
  - id: mix-bites
    text:
      da: Vrid væden ud af blomkålen i et viskestykke. Rør den med mandler, æg, ost, paprika, salt og peber.
      en: Wring the cauliflower dry in a tea towel. Mix with the almonds, eggs, cheese, paprika, salt and pepper.
    activeMin: 5
    dependsOn: [chop-cauliflower]
    ingredientIds: [egg, grated-cheese, paprika, salt, black-pepper]
  - id: bake-bites
    text:
      da: Sæt massen i små toppe på en plade med bagepapir, og tryk dem godt sammen. Bag i ca. 25 minutter, til de er gyldne og faste.
      en: Spoon small mounds onto a lined tray and press them together firmly. Bake for about 25 minutes, until golden and firm.
    activeMin: 6
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [mix-bites]
  - id: simmer-dip
    text:
      da: Bring tomaterne i kog med olie og oregano, og lad dem småkoge uden låg i 12 minutter til en tyk dip.
      en: Bring the tomatoes to the boil with the oil and oregano and simmer, uncovered, for 12 minutes, to a thick dip.
    activeMin: 3
    passiveMin: 12
    equipment: pot
    ingredientIds: [canned-tomatoes, olive-oil, dried-oregano]
  - id: cool-bites
    text:
      da: Tag hapserne ud, og lad dem sætte sig på pladen i 10 minutter.
      en: Take the bites out and let them firm up on the tray for 10 minutes.
    activeMin: 1
    passiveMin: 10
    dependsOn: [bake-bites]
  - id: pack-bites
    text:
      da: Løsn hapserne fra papiret, og pak dem. Kom dippen i en lille bøtte for sig.
      en: Ease the bites off the paper and pack them, with the dip in a small pot of its own.
    activeMin: 2
    dependsOn: [simmer-dip, cool-bites]
reheating:
  da: Tø op i køleskabet. Spis dem kolde, eller varm dem ved 200 °C i ca. 8 minutter, til de er rygende varme.
  en: Thaw in the fridge. Eat cold, or reheat at 200 °C for about 8 minutes until piping hot.
