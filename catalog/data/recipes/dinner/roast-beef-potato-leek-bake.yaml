name:
  da: Oksesteg med flødekartofler
  en: Roast beef with creamy potatoes
description:
  da: Rosa steg med sprød skorpe, flødekartofler med porrer og tomatsalat.
  en: Pink roast beef with a crisp edge, potatoes and leeks baked in cream, and a tomato salad.
servingsBase: 6
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - {
      ingredientId: beef-roast,
      qty: 900,
      unit: g,
      note: { da: gerne culotte, en: ideally rump cap },
    }
  - { ingredientId: potato, qty: 1300, unit: g }
  - { ingredientId: leek, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 3, unit: clove }
  - { ingredientId: cream, qty: 250, unit: ml }
  - { ingredientId: milk, qty: 300, unit: ml }
  - { ingredientId: tomato, qty: 6, unit: pcs }
  - { ingredientId: nutmeg, qty: 0.25, unit: tsp }
  - { ingredientId: balsamic-vinegar, qty: 1, unit: tbsp }
  - { ingredientId: salt, qty: 3, unit: tsp }
  - { ingredientId: black-pepper, qty: 1, unit: tsp }
steps:
  - id: slice-potatoes
    text:
      da: Skræl kartoflerne, og skær dem i 3 mm tynde skiver. Snit og skyl porrerne, og hak hvidløget.
      en: Peel the potatoes and slice them 3 mm thick. Slice and rinse the leeks and chop the garlic.
    activeMin: 12
    ingredientIds: [potato, leek, garlic]
  - id: bake-potatoes
    text:
      da: Bland kartofler, porrer og hvidløg i et fad med fløde, mælk, muskat og halvdelen af saltet. Bag i ca. 75 minutter, til kartoflerne er møre.
      en: Mix the potatoes, leeks and garlic in a baking dish with the cream, milk, nutmeg and half of the salt. Bake for about 75 minutes until tender.
    activeMin: 3
    passiveMin: 75
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [slice-potatoes]
    ingredientIds: [cream, milk, salt, nutmeg]
    ingredientShares: { salt: 0.5 }
  - id: sear-beef
    text:
      da: Rids en eventuel fedtkant i tern, og gnid stegen med peber og resten af saltet. Brun den på en tør pande, først 5 minutter på den fedeste side og så hele vejen rundt.
      en: Score any fat cap and rub the joint with the pepper and remaining salt. Brown in a dry pan, fattiest side down for 5 minutes and then on every side.
    activeMin: 8
    equipment: pan
    ingredientIds: [beef-roast, salt, black-pepper]
    ingredientShares: { salt: 0.5 }
  - id: roast-beef
    text:
      da: Læg stegen i et fad med den fedeste side opad, og steg den i ca. 35 minutter, til den er 56-58 °C i midten.
      en: Put the beef in a dish, fattiest side up, and roast for about 35 minutes, until 56–58 °C in the centre.
    activeMin: 1
    passiveMin: 35
    equipment: oven
    ovenTemperatureC: 180
    dependsOn: [sear-beef]
  - id: rest-beef
    text:
      da: Tag stegen ud, og lad den hvile utildækket i 15 minutter.
      en: Take the beef out and rest it uncovered for 15 minutes.
    activeMin: 1
    passiveMin: 15
    dependsOn: [roast-beef]
  - id: make-salad
    text:
      da: Skær tomaterne i skiver, og dryp dem med balsamicoen.
      en: Slice the tomatoes and sprinkle them with the balsamic.
    activeMin: 4
    ingredientIds: [tomato, balsamic-vinegar]
  - id: carve-beef
    text:
      da: Skær stegen i tynde skiver på tværs af fibrene, og anret den med flødekartofler og tomatsalat.
      en: Carve the beef thinly across the grain and portion it out with the potatoes and tomato salad.
    activeMin: 4
    dependsOn: [bake-potatoes, rest-beef, make-salad]
reheating:
  da: Varm flødekartoflerne tildækket ved 180 °C i ca. 20 minutter, til de er rygende varme. Kødet er bedst koldt i tynde skiver.
  en: Reheat the potatoes, covered, at 180 °C for about 20 minutes until piping hot. The beef is best cold, thinly sliced.
