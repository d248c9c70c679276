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
      da: Kør mandlerne til groft mel i en foodprocessor, og hæld dem i en skål. Hak derefter blomkålen, til den ligner ris.
      en: Grind the almonds coarsely in a food processor and tip into a bowl. Then pulse the cauliflower until it resembles rice.
    activeMin: 7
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
      da: Sæt små, faste toppe på bagepapir, og bag dem i ca. 25 minutter, til de er gyldne og faste.
      en: Spoon small, compact mounds onto baking paper and bake for about 25 minutes, until golden and firm.
    activeMin: 6
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [mix-bites]
  - id: simmer-dip
    text:
      da: Kog tomaterne med olie og oregano uden låg til en tyk dip.
      en: Simmer the tomatoes with the oil and oregano, uncovered, to a thick dip.
    activeMin: 2
    passiveMin: 12
    equipment: pot
    ingredientIds: [canned-tomatoes, olive-oil, dried-oregano]
  - id: pack-bites
    text:
      da: Lad hapserne køle af på pladen, og pak dem med dippen i en lille bøtte.
      en: Let the bites cool on the tray and pack them with the dip in a small pot.
    activeMin: 2
    dependsOn: [bake-bites, simmer-dip]
reheating:
  da: Tø op i køleskabet. Spis dem kolde, eller varm dem ved 200 °C i ca. 8 minutter, til de er rygende varme.
  en: Thaw in the fridge. Eat cold, or reheat at 200 °C for about 8 minutes until piping hot.
