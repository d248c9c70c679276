name:
  da: Flæskesteg med rødkålssalat
  en: Roast pork with red cabbage salad
description:
  da: Den store klassiker med kartofler, skysovs og frisk rødkålssalat.
  en: The great Danish classic, with potatoes, gravy and a fresh red cabbage salad.
servingsBase: 6
preparation: batch
freezable: false
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - {
      ingredientId: pork-roast,
      qty: 1100,
      unit: g,
      note: { da: gerne med svær, en: ideally with rind },
    }
  - { ingredientId: red-cabbage, qty: 700, unit: g }
  - { ingredientId: apple, qty: 2, unit: pcs }
  - { ingredientId: potato, qty: 1300, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1, unit: tbsp }
  - { ingredientId: water, qty: 800, unit: ml }
  - { ingredientId: bay-leaf, qty: 4, unit: pcs }
  - { ingredientId: cornflour, qty: 2, unit: tbsp }
  - { ingredientId: vinegar, qty: 2, unit: tbsp }
  - { ingredientId: salt, qty: 2, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: score-rind
    text:
      da: Har stegen svær, så rids den ned til fedtet, men ikke i kødet. Dup stegen tør, gnid den med saltet, og stik laurbærbladene i ridserne eller under stegen.
      en: If the joint has rind, score it down to the fat but not into the meat. Pat dry, rub with the salt and tuck the bay leaves into the cuts or underneath.
    activeMin: 5
    ingredientIds: [pork-roast, salt, bay-leaf]
  - id: roast-pork
    text:
      da: Læg stegen vandret på en rist over et fad med tre fjerdedele af vandet, og steg den i ca. 60 minutter, til den er 58-60 °C i midten.
      en: Set the joint level on a rack over a dish holding three quarters of the water and roast for about 60 minutes, until 58–60 °C in the centre.
    activeMin: 2
    passiveMin: 60
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [score-rind]
    ingredientIds: [water]
    ingredientShares: { water: 0.75 }
  - id: make-salad
    text:
      da: Snit rødkålen meget fint, og kram den blød med eddike, olie og peber. Fjern kernehusene, skær æblerne i tynde både, og vend dem i.
      en: Shred the cabbage very finely and scrunch it with the vinegar, oil and pepper until soft. Core and thinly slice the apples and toss them in.
    activeMin: 9
    ingredientIds: [red-cabbage, apple, vinegar, rapeseed-oil, black-pepper]
  - id: boil-potatoes
    text:
      da: Skrub kartoflerne, dæk dem med letsaltet vand, bring dem i kog, og kog dem møre. Det tager ca. 25 minutter i alt.
      en: Scrub the potatoes, cover with lightly salted water, bring to the boil and cook until tender, about 25 minutes in all.
    activeMin: 6
    passiveMin: 25
    equipment: pot
    ingredientIds: [potato]
  - id: drain-potatoes
    text:
      da: Hæld vandet fra kartoflerne, og lad dem dampe af.
      en: Drain the potatoes and let them steam dry.
    activeMin: 1
    dependsOn: [boil-potatoes]
  - id: crisp-rind
    text:
      da: Hæld skyen fra fadet i en gryde. Giv stegen ca. 12 minutter ved 250 °C, til den er brun, en eventuel svær bobler, og kødet er mindst 65 °C. Se til den undervejs.
      en: Pour the juices into a saucepan. Roast the pork at 250 °C for about 12 minutes, until it is brown, any rind blisters and the meat is at least 65 °C. Check it as it goes.
    activeMin: 2
    passiveMin: 12
    equipment: oven
    ovenTemperatureC: 250
    dependsOn: [roast-pork]
  - id: make-gravy
    text:
      da: Lad stegen hvile utildækket. Skum fedtet af skyen, rør majsstivelsen ud i resten af vandet, pisk det i, og lad sovsen simre svagt i 10 minutter.
      en: Rest the pork uncovered. Skim the juices, mix the cornflour with the remaining water, whisk it in and simmer gently for 10 minutes.
    activeMin: 5
    passiveMin: 10
    equipment: pot
    dependsOn: [crisp-rind]
    ingredientIds: [cornflour, water]
    ingredientShares: { water: 0.25 }
  - id: carve-pork
    text:
      da: Fjern laurbærbladene, og skær stegen i skiver. Anret med kartofler, sovs og rødkålssalat.
      en: Remove the bay and carve into slices. Portion out with the potatoes, gravy and cabbage salad.
    activeMin: 4
    dependsOn: [make-salad, drain-potatoes, make-gravy]
reheating:
  da: Varm kødskiver og kartofler i sovsen, til de er rygende varme. Gem en eventuel svær for sig, og giv den 5 minutter ved 200 °C. Salaten spises kold.
  en: Warm the sliced pork and potatoes in the gravy until piping hot. Keep any crackling apart and crisp it for 5 minutes at 200 °C. Eat the salad cold.
