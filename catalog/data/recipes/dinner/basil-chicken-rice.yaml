name:
  da: Thaikylling med basilikum
  en: Thai basil chicken
description:
  da: Lynstegt hakket kylling med hvidløg, chili og grønne bønner på en bund af ris.
  en: Flash-fried chicken mince with garlic, chilli and green beans over rice.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: false
fish: false
ingredients:
  - { ingredientId: minced-chicken, qty: 450, unit: g }
  - { ingredientId: rice, qty: 360, unit: g, note: { da: jasminris, en: jasmine } }
  - { ingredientId: green-beans, qty: 400, unit: g }
  - { ingredientId: onion, qty: 2, unit: pcs }
  - { ingredientId: garlic, qty: 4, unit: clove }
  - { ingredientId: chili, qty: 1, unit: pcs }
  - { ingredientId: soy-sauce, qty: 4, unit: tbsp }
  - { ingredientId: basil, qty: 20, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1.5, unit: tbsp }
  - { ingredientId: water, qty: 100, unit: ml }
steps:
  - id: cook-rice
    text:
      da: Skyl risene, bring dem i kog med halvanden gang så meget vand, målt i rumfang, og lad dem koge færdige under låg ved svag varme.
      en: Rinse the rice, bring it to the boil in one and a half times its volume of water, then cover and cook on a low heat until tender.
    activeMin: 2
    passiveMin: 18
    equipment: pot
    ingredientIds: [rice]
  - id: cut-vegetables
    text:
      da: Skær bønnerne i stykker på 2 cm og løgene i tynde både. Hak hvidløg og chili.
      en: Cut the beans into 2 cm lengths and the onions into thin wedges. Chop the garlic and chilli.
    activeMin: 7
    ingredientIds: [green-beans, onion, garlic, chili]
  - id: fry-chicken
    text:
      da: Steg kyllingen i olien ved høj varme, til den er gylden og ikke længere rosa. Rør hvidløg og chili i.
      en: Fry the chicken in the oil over a high heat until golden, with no pink left. Stir in the garlic and chilli.
    activeMin: 6
    equipment: pan
    dependsOn: [cut-vegetables]
    ingredientIds: [minced-chicken, rapeseed-oil]
  - id: steam-beans
    text:
      da: Tilsæt bønner, løg, soja og vand, og lad det dampe under låg i 6 minutter, til bønnerne er møre.
      en: Add the beans, onion, soy sauce and water, cover and steam for 6 minutes, until the beans are tender.
    activeMin: 2
    passiveMin: 6
    equipment: pan
    dependsOn: [fry-chicken]
    ingredientIds: [soy-sauce, water]
  - id: add-basil
    text:
      da: Tag panden af varmen, og vend basilikumbladene i, så de lige falder sammen. Fordel kyllingen over risene. Køl det, der skal gemmes, hurtigt ned.
      en: Off the heat, fold in the basil leaves until they just wilt. Spoon the chicken over the rice. Cool leftovers quickly.
    activeMin: 2
    dependsOn: [cook-rice, steam-beans]
    ingredientIds: [basil]
reheating:
  da: Køl risene hurtigt ned, og genopvarm kun én gang. Varm det hele med en sjat vand under låg eller i mikroovnen, til det er rygende varmt.
  en: Cool the rice quickly and reheat it only once. Heat everything with a splash of water, covered, on the hob or in the microwave until piping hot.
