name:
  da: Kødfad med kartoffellåg
  en: Cottage pie with lentils
description:
  da: Oksekød og linser i timiansky under et låg af mos med sprøde riller.
  en: Beef and lentils in thyme gravy under a crisp, ridged lid of mash.
dishFamily: cottage-pie
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
childFriendly: true
ingredients:
  - { ingredientId: minced-beef, qty: 300, unit: g }
  - { ingredientId: potato, qty: 1000, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: carrot, qty: 400, unit: g }
  - { ingredientId: lentils, qty: 120, unit: g, note: { da: røde, en: red } }
  - { ingredientId: tomato-paste, qty: 70, unit: g }
  - { ingredientId: peas, qty: 250, unit: g }
  - { ingredientId: olive-oil, qty: 3, unit: tbsp }
  - { ingredientId: water, qty: 600, unit: ml }
  - { ingredientId: vegetable-stock-cube, qty: 1, unit: pcs }
  - { ingredientId: dried-thyme, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 1, unit: tsp }
  - { ingredientId: black-pepper, qty: 0.5, unit: tsp }
steps:
  - id: boil-potatoes
    text:
      da: Skræl kartoflerne, skær dem i kvarte, dæk dem med vand, og kog dem helt møre, ca. 22 minutter i alt.
      en: Peel and quarter the potatoes, cover with water and boil until very tender, about 22 minutes in all.
    activeMin: 7
    passiveMin: 22
    equipment: pot
    ingredientIds: [potato]
  - id: brown-beef
    text:
      da: Skær løg og skrællede gulerødder i små tern. Brun kødet i en tredjedel af olien, til intet er rødt, og steg grøntsagerne med i 3 minutter.
      en: Finely dice the onions and peeled carrots. Brown the beef in a third of the oil until no pink is left, then fry the vegetables with it for 3 minutes.
    activeMin: 11
    equipment: pot
    ingredientIds: [minced-beef, onion, carrot, olive-oil]
    ingredientShares: { olive-oil: 0.33 }
  - id: simmer-filling
    text:
      da: Skyl linserne, og rør dem i med tomatpuré, vand, bouillonterning og timian. Lad fyldet simre under låg i 18 minutter.
      en: Rinse the lentils and stir them in with the tomato purée, water, stock cube and thyme. Cover and simmer for 18 minutes.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    dependsOn: [brown-beef]
    ingredientIds: [lentils, tomato-paste, water, vegetable-stock-cube, dried-thyme]
  - id: mash-potatoes
    text:
      da: Hæld vandet fra kartoflerne, men gem lidt. Mos dem med salt, peber, resten af olien og så meget kogevand, at mosen bliver blød.
      en: Drain the potatoes, saving some water. Mash with the salt, pepper, remaining oil and enough cooking water to make a soft mash.
    activeMin: 3
    dependsOn: [boil-potatoes]
    ingredientIds: [olive-oil, salt, black-pepper]
    ingredientShares: { olive-oil: 0.67 }
  - id: bake-pie
    text:
      da: Rør ærterne i fyldet, og hæld det i et fad. Bred mosen ud over, træk riller med en gaffel, og bag i 25 minutter.
      en: Stir the peas into the filling and tip it into a baking dish. Spread the mash on top, ridge it with a fork and bake for 25 minutes.
    activeMin: 4
    passiveMin: 25
    equipment: oven
    ovenTemperatureC: 200
    dependsOn: [simmer-filling, mash-potatoes]
    ingredientIds: [peas]
  - id: rest-pie
    text:
      da: Tag fadet ud, når toppen er gylden, og lad det hvile i 5 minutter, før du deler det i portioner.
      en: Take the pie out once golden and let it stand for 5 minutes before portioning.
    activeMin: 1
    passiveMin: 5
    dependsOn: [bake-pie]
reheating:
  da: Varm retten tildækket ved 180 °C i ca. 20 minutter eller i mikroovnen, til den er rygende varm i midten.
  en: Reheat, covered, at 180 °C for about 20 minutes or in the microwave, until piping hot in the centre.
