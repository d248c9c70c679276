name:
  da: Små hytteostpandekager
  en: Cottage cheese pancakes
description:
  da: Tykke, bløde klatkager af hytteost og havre med lun jordbærkompot.
  en: Thick, soft little pancakes of cottage cheese and oats, with warm strawberry compote.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: cottage-cheese, qty: 450, unit: g }
  - { ingredientId: egg, qty: 5, unit: pcs }
  - { ingredientId: oats, qty: 200, unit: g }
  - { ingredientId: banana, qty: 1, unit: pcs }
  - { ingredientId: strawberries, qty: 400, unit: g }
  - { ingredientId: rapeseed-oil, qty: 1.5, unit: tbsp }
  - { ingredientId: water, qty: 30, unit: ml }
  - { ingredientId: vanilla-powder, qty: 0.5, unit: tsp }
  - { ingredientId: baking-powder, qty: 2, unit: tsp }
steps:
  - id: blend-batter
    text:
      da: Blend hytteost, æg, havregryn, banan og bagepulver til en tyk dej, og lad den hvile i 10 minutter.
      en: Blend the cottage cheese, eggs, oats, banana and baking powder to a thick batter and rest it for 10 minutes.
    activeMin: 4
    passiveMin: 10
    ingredientIds: [cottage-cheese, egg, oats, banana, baking-powder]
  - id: simmer-strawberries
    text:
      da: Skyl og nip jordbærrene, hvis de er friske. Bring dem i kog med vand og vanilje, og lad dem småkoge i 6 minutter.
      en: Rinse and hull the strawberries if fresh. Bring them to the boil with the water and vanilla and simmer for 6 minutes.
    activeMin: 7
    passiveMin: 6
    equipment: pot
    ingredientIds: [strawberries, water, vanilla-powder]
  - id: fry-pancakes
    text:
      da: Varm lidt af olien på en pande, og sæt dejen på i klatter på 8 cm. Steg dem ad flere omgange ved middel varme i 2-3 minutter på hver side, til de er gyldne og faste.
      en: Heat a little of the oil in a pan and spoon in 8 cm rounds of batter. Fry in batches over a medium heat for 2–3 minutes a side, until golden and set.
    activeMin: 20
    equipment: pan
    dependsOn: [blend-batter]
    ingredientIds: [rapeseed-oil]
  - id: portion-pancakes
    text:
      da: Mos jordbærrene let, og server eller pak pandekagerne med kompotten for sig.
      en: Lightly crush the strawberries and serve or pack the pancakes with the compote kept separate.
    activeMin: 2
    dependsOn: [simmer-strawberries, fry-pancakes]
reheating:
  da: Frys pandekager og kompot hver for sig, og tø dem op i køleskabet. Varm pandekagerne på brødristeren eller en tør pande, til de er rygende varme.
  en: Freeze the pancakes and compote separately and thaw in the fridge. Reheat the pancakes in the toaster or a dry pan until piping hot.
