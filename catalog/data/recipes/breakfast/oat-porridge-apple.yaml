name:
  da: Havregrød med kanelæbler
  en: Porridge with cinnamon apples
description:
  da: Cremet grød med lune æbler, der er søde nok i sig selv.
  en: Creamy porridge with warm apples that are sweet enough on their own.
servingsBase: 4
preparation: batch
freezable: true
vegetarian: true
fish: false
childFriendly: true
ingredients:
  - { ingredientId: apple, qty: 4, unit: pcs }
  - { ingredientId: oats, qty: 320, unit: g }
  - { ingredientId: milk, qty: 800, unit: ml }
  - { ingredientId: water, qty: 700, unit: ml }
  - { ingredientId: cinnamon, qty: 2, unit: tsp }
  - { ingredientId: salt, qty: 0.5, unit: tsp }
steps:
  - id: dice-apples
    text:
      da: Skyl æblerne, fjern kernehusene, og skær æblerne i små tern med skræl.
      en: Rinse and core the apples and dice them small, skin on.
    activeMin: 4
    ingredientIds: [apple]
  - id: stew-apples
    text:
      da: Bring æblerne i kog med kanelen og en god sjat af vandet, og damp dem under låg ved svag varme i 8 minutter, til de er bløde.
      en: Bring the apples to the boil with the cinnamon and a good splash of the water. Cover and cook gently for 8 minutes, until soft.
    activeMin: 3
    passiveMin: 8
    equipment: pot
    dependsOn: [dice-apples]
    ingredientIds: [cinnamon, water]
    ingredientShares: { water: 0.14 }
  - id: cook-porridge
    text:
      da: Bring havregryn, mælk, salt og resten af vandet i kog under omrøring, og lad grøden småkoge i 3 minutter.
      en: Bring the oats, milk, salt and remaining water to the boil, stirring, and simmer for 3 minutes.
    activeMin: 11
    equipment: pot
    ingredientIds: [oats, milk, water, salt]
    ingredientShares: { water: 0.86 }
  - id: portion-porridge
    text:
      da: Fordel grøden i skåle eller bøtter, og læg kanelæblerne på toppen.
      en: Divide the porridge between bowls or tubs and spoon the cinnamon apples on top.
    activeMin: 2
    dependsOn: [stew-apples, cook-porridge]
reheating:
  da: Varm grøden med en sjat vand i en gryde eller i mikroovnen, til den er rygende varm, og rør den glat. Frosne portioner tøs op i køleskabet natten over.
  en: Reheat with a splash of water on the hob or in the microwave until piping hot, and stir smooth. Thaw frozen portions in the fridge overnight.
