- id: potato
  name: { da: Kartofler, en: Potatoes }
  foodDbCode: '4' # Potato, raw
  per100g: { kcal: 77.04, protein: 2.027, carb: 15.859, fibre: 1.439, addedSugar: 0, fat: 0.291 }
  edibleFraction: 0.75
  starchGroup: potato
  gramsPerPiece: 100
  regularPack: { packSize: 2000, unit: g, priceOre: 1800 }

- id: sweet-potato
  name: { da: Søde kartofler, en: Sweet potatoes }
  foodDbCode: '714' # Sweet potato, raw
  per100g: { kcal: 71.562, protein: 1.303, carb: 14.514, fibre: 2.717, addedSugar: 0, fat: 0.318 }
  edibleFraction: 0.72
  starchGroup: potato
  gramsPerPiece: 300
  regularPack: { packSize: 1, unit: pcs, priceOre: 700 }

- id: carrot
  name: { da: Gulerødder, en: Carrots }
  foodDbCode: '24' # Carrot, raw
  per100g: { kcal: 36.126, protein: 0.687, carb: 6.011, fibre: 2.867, addedSugar: 0, fat: 0.4 }
  edibleFraction: 0.84
  gramsPerPiece: 80
  regularPack: { packSize: 1000, unit: g, priceOre: 1200 }

- id: onion
  name: { da: Løg, en: Onions }
  foodDbCode: '716' # Onion, raw
  per100g: { kcal: 43.193, protein: 1.246, carb: 8.428, fibre: 1.864, addedSugar: 0, fat: 0.086 }
  edibleFraction: 0.88
  isShelfStable: true
  gramsPerPiece: 100
  regularPack: { packSize: 1000, unit: g, priceOre: 1200 }

- id: spring-onion
  name: { da: Forårsløg, en: Spring onions }
  foodDbCode: '740' # Onions, spring, raw
  per100g: { kcal: 33.19, protein: 1.831, carb: 4.739, fibre: 2.6, addedSugar: 0, fat: 0.19 }
  edibleFraction: 0.96
  gramsPerPiece: 20
  regularPack: { packSize: 120, unit: g, priceOre: 850 }

- id: garlic
  name: { da: Hvidløg, en: Garlic }
  foodDbCode: '205' # Garlic, raw
  per100g: { kcal: 157.9, protein: 6.4, carb: 30.9, fibre: 2.1, addedSugar: 0, fat: 0.5 }
  edibleFraction: 0.81
  isShelfStable: true
  gramsPerPiece: 45
  regularPack: { packSize: 90, unit: g, priceOre: 600 }

- id: leek
  name: { da: Porrer, en: Leeks }
  foodDbCode: '824' # Leek, raw
  per100g: { kcal: 34.858, protein: 1.951, carb: 4.668, fibre: 3.163, addedSugar: 0, fat: 0.229 }
  edibleFraction: 0.64
  gramsPerPiece: 200
  regularPack: { packSize: 1, unit: pcs, priceOre: 600 }

- id: tomato
  name: { da: Tomater, en: Tomatoes }
  foodDbCode: '52' # Tomato, ripe, raw, origin unknown
  per100g: { kcal: 20.661, protein: 0.783, carb: 3.324, fibre: 1.442, addedSugar: 0, fat: 0.15 }
  edibleFraction: 0.99
  gramsPerPiece: 100
  regularPack: { packSize: 500, unit: g, priceOre: 1438 }

- id: cucumber
  name: { da: Agurk, en: Cucumber }
  foodDbCode: '388' # Cucumber, raw
  per100g: { kcal: 11.853, protein: 0.721, carb: 1.8, fibre: 0.772, addedSugar: 0, fat: 0.025 }
  edibleFraction: 0.97
  gramsPerPiece: 350
  regularPack: { packSize: 1, unit: pcs, priceOre: 1000 }

- id: bell-pepper
  name: { da: Peberfrugt, en: Peppers }
  foodDbCode: '38' # Pepper, sweet, red, raw
  per100g: { kcal: 31.455, protein: 0.922, carb: 5.861, fibre: 1.712, addedSugar: 0, fat: 0.1 }
  edibleFraction: 0.85
  gramsPerPiece: 170
  regularPack: { packSize: 1, unit: pcs, priceOre: 900 }

- id: broccoli
  name: { da: Broccoli, en: Broccoli }
  foodDbCode: '17' # Broccoli, raw
  per100g: { kcal: 35.191, protein: 3.555, carb: 3.083, fibre: 3.24, addedSugar: 0, fat: 0.24 }
  edibleFraction: 0.83
  gramsPerPiece: 400
  regularPack: { packSize: 1, unit: pcs, priceOre: 1500 }

- id: cauliflower
  name: { da: Blomkål, en: Cauliflower }
  foodDbCode: '14' # Cauliflower, all varieties, raw
  per100g: { kcal: 27.77, protein: 2.43, carb: 2.518, fibre: 2.189, addedSugar: 0, fat: 0.4 }
  edibleFraction: 0.67
  gramsPerPiece: 800
  regularPack: { packSize: 1, unit: pcs, priceOre: 1800 }

- id: pointed-cabbage
  name: { da: Spidskål, en: Pointed cabbage }
  foodDbCode: '49' # Cabbage, pointed, raw
  per100g: { kcal: 26.642, protein: 2.05, carb: 3.042, fibre: 1.9, addedSugar: 0, fat: 0.275 }
  edibleFraction: 0.8
  gramsPerPiece: 700
  regularPack: { packSize: 1, unit: pcs, priceOre: 1500 }

- id: white-cabbage
  name: { da: Hvidkål, en: White cabbage }
  foodDbCode: '26' # Cabbage, white, raw
  per100g: { kcal: 31.567, protein: 1.225, carb: 5.088, fibre: 2.257, addedSugar: 0, fat: 0.2 }
  edibleFraction: 0.92
  gramsPerPiece: 1500
  regularPack: { packSize: 1500, unit: g, priceOre: 1050 }

- id: red-cabbage
  name: { da: Rødkål, en: Red cabbage }
  foodDbCode: '44' # Cabbage, red, raw
  per100g: { kcal: 31.578, protein: 1.511, carb: 4.933, fibre: 2, addedSugar: 0, fat: 0.2 }
  edibleFraction: 0.92
  gramsPerPiece: 1200
  regularPack: { packSize: 1200, unit: g, priceOre: 840 }

- id: savoy-cabbage
  name: { da: Savoykål, en: Savoy cabbage }
  foodDbCode: '752' # Cabbage, savoy, raw
  per100g: { kcal: 27.1, protein: 2, carb: 3, fibre: 3.1, addedSugar: 0, fat: 0.1 }
  edibleFraction: 0.8
  gramsPerPiece: 800
  regularPack: { packSize: 1, unit: pcs, priceOre: 2000 } # Estimated

- id: kale
  name: { da: Grønkål, en: Kale }
  foodDbCode: '23' # Kale, raw
  per100g: { kcal: 60.319, protein: 4.656, carb: 4.737, fibre: 6.2, addedSugar: 0, fat: 1.15 }
  edibleFraction: 0.54
  gramsPerPiece: 400
  regularPack: { packSize: 400, unit: g, priceOre: 2000 }

- id: brussels-sprouts
  name: { da: Rosenkål, en: Brussels sprouts }
  foodDbCode: '41' # Brussels sprouts, raw
  per100g: { kcal: 53.086, protein: 4.537, carb: 5.521, fibre: 4.1, addedSugar: 0, fat: 0.517 }
  edibleFraction: 0.75
  regularPack: { packSize: 400, unit: g, priceOre: 1200 }

- id: mushroom
  name: { da: Champignon, en: Mushrooms }
  foodDbCode: '961' # Mushroom, raw
  per100g: { kcal: 22.968, protein: 1.637, carb: 3.423, fibre: 0.801, addedSugar: 0, fat: 0.125 }
  edibleFraction: 0.82
  gramsPerPiece: 20
  regularPack: { packSize: 250, unit: g, priceOre: 1500 }

- id: lettuce
  name: { da: Salat, en: Lettuce }
  foodDbCode: '479' # Lettuce, iceberg (incl. crisphead types), raw
  per100g: { kcal: 15.834, protein: 0.8, carb: 2.393, fibre: 1.081, addedSugar: 0, fat: 0.1 }
  edibleFraction: 0.91
  gramsPerPiece: 400
  regularPack: { packSize: 1, unit: pcs, priceOre: 1300 }

- id: celery
  name: { da: Bladselleri, en: Celery }
  foodDbCode: '13' # Celery, raw
  per100g: { kcal: 23.34, protein: 0.747, carb: 3.913, fibre: 1.6, addedSugar: 0, fat: 0.167 }
  edibleFraction: 0.68
  allergens: [celery]
  gramsPerPiece: 350
  regularPack: { packSize: 1, unit: pcs, priceOre: 1500 }

- id: celeriac
  name: { da: Knoldselleri, en: Celeriac }
  foodDbCode: '46' # Celeriac, celery root, raw
  per100g: { kcal: 34.312, protein: 1.76, carb: 4.148, fibre: 3.9, addedSugar: 0, fat: 0.32 }
  edibleFraction: 0.7
  allergens: [celery]
  gramsPerPiece: 800
  regularPack: { packSize: 1, unit: pcs, priceOre: 1500 }

- id: parsnip
  name: { da: Pastinak, en: Parsnips }
  foodDbCode: '937' # Parsnip, raw
  per100g: { kcal: 62.7, protein: 1.975, carb: 10.325, fibre: 4.5, addedSugar: 0, fat: 0.5 }
  edibleFraction: 0.8
  gramsPerPiece: 130
  regularPack: { packSize: 130, unit: g, priceOre: 188 }

- id: beetroot
  name: { da: Rødbeder, en: Beetroot }
  foodDbCode: '43' # Beet, red, raw
  per100g: { kcal: 52.044, protein: 1.689, carb: 9.61, fibre: 2.3, addedSugar: 0, fat: 0.25 }
  edibleFraction: 0.77
  gramsPerPiece: 150
  regularPack: { packSize: 1000, unit: g, priceOre: 1300 }

- id: courgette
  name: { da: Squash, en: Courgette }
  foodDbCode: '56' # Squash, raw
  per100g: { kcal: 14.805, protein: 1.266, carb: 1.611, fibre: 1.2, addedSugar: 0, fat: 0.1 }
  edibleFraction: 0.93
  gramsPerPiece: 300
  regularPack: { packSize: 1, unit: pcs, priceOre: 600 }

- id: aubergine
  name: { da: Aubergine, en: Aubergine }
  foodDbCode: '69' # Aubergine, raw
  per100g: { kcal: 17.255, protein: 0.883, carb: 2.318, fibre: 2.225, addedSugar: 0, fat: 0 }
  edibleFraction: 0.89
  gramsPerPiece: 300
  regularPack: { packSize: 1, unit: pcs, priceOre: 1000 }

- id: pumpkin
  name: { da: Græskar, en: Pumpkin }
  foodDbCode: '1744' # Squash, red kuri, Danish, raw
  per100g: { kcal: 33.575, protein: 1.195, carb: 5.161, fibre: 3.062, addedSugar: 0, fat: 0.225 }
  edibleFraction: 0.8
  gramsPerPiece: 1000
  regularPack: { packSize: 1, unit: pcs, priceOre: 1800 }

- id: avocado
  name: { da: Avocado, en: Avocado }
  foodDbCode: '616' # Avocado, raw
  per100g: { kcal: 155.007, protein: 1.617, carb: 0.5, fibre: 5.487, addedSugar: 0, fat: 15.062 }
  edibleFraction: 0.71
  gramsPerPiece: 170
  regularPack: { packSize: 1, unit: pcs, priceOre: 900 }

- id: ginger
  name: { da: Ingefær, en: Ginger }
  foodDbCode: '62' # Ginger root, raw
  per100g: { kcal: 83.05, protein: 1.819, carb: 16.741, fibre: 1.03, addedSugar: 0, fat: 0.75 }
  edibleFraction: 0.93
  gramsPerPiece: 100
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 200, unit: g, priceOre: 1400 }

- id: chili
  name: { da: Frisk chili, en: Fresh chilli }
  foodDbCode: '808' # Pepper, hot chili, raw
  per100g: { kcal: 44.2, protein: 2, carb: 7.7, fibre: 1.8, addedSugar: 0, fat: 0.2 }
  edibleFraction: 0.88
  gramsPerPiece: 15
  regularPack: { packSize: 70, unit: g, priceOre: 1400 }

- id: fennel
  name: { da: Fennikel, en: Fennel }
  foodDbCode: '65' # Fennel, bulb, raw
  per100g: { kcal: 22.642, protein: 1.358, carb: 2.899, fibre: 1.962, addedSugar: 0, fat: 0.188 }
  edibleFraction: 0.54
  gramsPerPiece: 250
  regularPack: { packSize: 1, unit: pcs, priceOre: 1100 }

- id: radish
  name: { da: Radiser, en: Radishes }
  foodDbCode: '39' # Radish, raw
  per100g: { kcal: 11.5, protein: 0.8, carb: 1.2, fibre: 1.3, addedSugar: 0, fat: 0.1 }
  edibleFraction: 0.77
  gramsPerPiece: 12
  regularPack: { packSize: 150, unit: g, priceOre: 900 }

- id: bean-sprouts
  name: { da: Bønnespirer, en: Bean sprouts }
  foodDbCode: '970' # Bean sprouts, mung, raw
  per100g: { kcal: 33.94, protein: 3.038, carb: 4.143, fibre: 1.8, addedSugar: 0, fat: 0.18 }
  regularPack: { packSize: 200, unit: g, priceOre: 1200 } # Estimated

- id: parsley
  name: { da: Persille, en: Parsley }
  foodDbCode: '8' # Parsley, raw
  per100g: { kcal: 48.067, protein: 3.712, carb: 3.667, fibre: 4.1, addedSugar: 0, fat: 1.15 }
  edibleFraction: 0.67
  gramsPerPiece: 50
  gramsPerMilliliter: 0.27
  regularPack: { packSize: 1, unit: pcs, priceOre: 1000 }

- id: dill
  name: { da: Dild, en: Dill }
  foodDbCode: '22' # Dill, raw
  per100g: { kcal: 47.8, protein: 3.462, carb: 4.918, fibre: 2.1, addedSugar: 0, fat: 1.12 }
  edibleFraction: 0.5
  gramsPerPiece: 30
  gramsPerMilliliter: 0.2
  regularPack: { packSize: 1, unit: pcs, priceOre: 1000 }

- id: chives
  name: { da: Purløg, en: Chives }
  foodDbCode: '930' # Chives, raw
  per100g: { kcal: 25.6, protein: 2.4, carb: 1.45, fibre: 2.4, addedSugar: 0, fat: 0.6 }
  gramsPerPiece: 25
  gramsPerMilliliter: 0.2
  regularPack: { packSize: 1, unit: pcs, priceOre: 1000 }

- id: basil
  name: { da: Frisk basilikum, en: Fresh basil }
  foodDbCode: '867' # Coriander, leaf, raw
  isApproximation: true
  per100g: { kcal: 22.28, protein: 2.131, carb: 0.869, fibre: 2.8, addedSugar: 0, fat: 0.52 }
  edibleFraction: 0.8
  gramsPerPiece: 25
  gramsPerMilliliter: 0.17
  regularPack: { packSize: 1, unit: pcs, priceOre: 1500 }

- id: fresh-coriander
  name: { da: Frisk koriander, en: Fresh coriander }
  foodDbCode: '867' # Coriander, leaf, raw
  per100g: { kcal: 22.28, protein: 2.131, carb: 0.869, fibre: 2.8, addedSugar: 0, fat: 0.52 }
  edibleFraction: 0.8
  gramsPerPiece: 25
  gramsPerMilliliter: 0.17
  regularPack: { packSize: 1, unit: pcs, priceOre: 1500 }

- id: mint
  name: { da: Mynte, en: Mint }
  foodDbCode: '867' # Coriander, leaf, raw
  isApproximation: true
  per100g: { kcal: 22.28, protein: 2.131, carb: 0.869, fibre: 2.8, addedSugar: 0, fat: 0.52 }
  edibleFraction: 0.8
  gramsPerPiece: 25
  gramsPerMilliliter: 0.17
  regularPack: { packSize: 1, unit: pcs, priceOre: 1500 }

- id: lemon
  name: { da: Citron, en: Lemon }
  foodDbCode: '21' # Lemon, raw
  per100g: { kcal: 44.2, protein: 0.5, carb: 3.875, fibre: 1.2, addedSugar: 0, fat: 1.1 }
  edibleFraction: 0.65
  gramsPerPiece: 110
  regularPack: { packSize: 1, unit: pcs, priceOre: 500 }

- id: lime
  name: { da: Lime, en: Lime }
  foodDbCode: '464' # Lime, raw
  per100g: { kcal: 36.58, protein: 0.7, carb: 3.16, fibre: 2.8, addedSugar: 0, fat: 0.2 }
  edibleFraction: 0.84
  gramsPerPiece: 65
  regularPack: { packSize: 1, unit: pcs, priceOre: 300 }

- id: apple
  name: { da: Æbler, en: Apples }
  foodDbCode: '2' # Apple, raw, all varieties
  per100g: { kcal: 55.065, protein: 0.269, carb: 12.052, fibre: 2.209, addedSugar: 0, fat: 0.229 }
  edibleFraction: 0.9
  gramsPerPiece: 150
  regularPack: { packSize: 1500, unit: g, priceOre: 1800 }

- id: pear
  name: { da: Pærer, en: Pears }
  foodDbCode: '9' # Pear, raw
  per100g: { kcal: 49.216, protein: 0.307, carb: 11.131, fibre: 3.221, addedSugar: 0, fat: 0.067 }
  edibleFraction: 0.91
  gramsPerPiece: 160
  regularPack: { packSize: 1, unit: pcs, priceOre: 300 }

- id: banana
  name: { da: Bananer, en: Bananas }
  foodDbCode: '3' # Banana, raw
  per100g: { kcal: 93.475, protein: 1.141, carb: 20.955, fibre: 1.633, addedSugar: 0, fat: 0.206 }
  edibleFraction: 0.59
  gramsPerPiece: 175
  regularPack: { packSize: 1, unit: pcs, priceOre: 250 }

- id: orange
  name: { da: Appelsiner, en: Oranges }
  foodDbCode: '70' # Orange, raw
  per100g: { kcal: 48.56, protein: 0.886, carb: 9.322, fibre: 1.974, addedSugar: 0, fat: 0.117 }
  edibleFraction: 0.72
  gramsPerPiece: 220
  regularPack: { packSize: 2000, unit: g, priceOre: 2800 }

- id: clementine
  name: { da: Clementiner, en: Clementines }
  foodDbCode: '560' # Mandarin orange, raw
  per100g: { kcal: 47.384, protein: 0.798, carb: 10.337, fibre: 1.422, addedSugar: 0, fat: 0 }
  edibleFraction: 0.79
  gramsPerPiece: 80
  regularPack: { packSize: 1000, unit: g, priceOre: 1800 }

- id: grapes
  name: { da: Vindruer, en: Grapes }
  foodDbCode: '54' # Grape, raw
  per100g: { kcal: 67.222, protein: 0.622, carb: 15.736, fibre: 0.895, addedSugar: 0, fat: 0 }
  edibleFraction: 0.97
  regularPack: { packSize: 500, unit: g, priceOre: 2600 }

- id: mango
  name: { da: Mango, en: Mango }
  foodDbCode: '1859' # Mango, raw
  per100g: { kcal: 51.54, protein: 0.195, carb: 11.671, fibre: 2.038, addedSugar: 0, fat: 0 }
  edibleFraction: 0.58
  gramsPerPiece: 350
  regularPack: { packSize: 1, unit: pcs, priceOre: 1400 }

- id: pineapple
  name: { da: Ananas, en: Pineapple }
  foodDbCode: '1855' # Pineapple, raw
  per100g: { kcal: 46.37, protein: 0.078, carb: 10.733, fibre: 1.337, addedSugar: 0, fat: 0.05 }
  edibleFraction: 0.49
  gramsPerPiece: 1200
  regularPack: { packSize: 1, unit: pcs, priceOre: 2000 }

- id: kiwi
  name: { da: Kiwi, en: Kiwi fruit }
  foodDbCode: '1858' # Kiwi fruit, raw
  per100g: { kcal: 51.917, protein: 0.914, carb: 8.806, fibre: 3.312, addedSugar: 0, fat: 0.713 }
  edibleFraction: 0.67
  gramsPerPiece: 85
  regularPack: { packSize: 1, unit: pcs, priceOre: 300 }

- id: rhubarb
  name: { da: Rabarber, en: Rhubarb }
  foodDbCode: '10' # Rhubarb, raw
  per100g: { kcal: 25.9, protein: 0.9, carb: 3, fibre: 3.8, addedSugar: 0, fat: 0.3 }
  edibleFraction: 0.62
  gramsPerPiece: 80
  regularPack: { packSize: 500, unit: g, priceOre: 2500 } # Estimated

- id: melon
  name: { da: Melon, en: Melon }
  foodDbCode: '1857' # Melon, honeydew, raw
  per100g: { kcal: 33.735, protein: 0.164, carb: 7.945, fibre: 0.65, addedSugar: 0, fat: 0 }
  edibleFraction: 0.53
  gramsPerPiece: 1200
  regularPack: { packSize: 1, unit: pcs, priceOre: 2500 }

- id: plum
  name: { da: Blommer, en: Plums }
  foodDbCode: '1852' # Plum, raw
  per100g: { kcal: 46.135, protein: 0.273, carb: 10.248, fibre: 2.025, addedSugar: 0, fat: 0 }
  edibleFraction: 0.93
  gramsPerPiece: 70
  regularPack: { packSize: 1, unit: pcs, priceOre: 250 }

- id: pomegranate
  name: { da: Granatæble, en: Pomegranate }
  foodDbCode: '632' # Pomegranate, raw
  per100g: { kcal: 67.18, protein: 0.95, carb: 13.17, fibre: 4, addedSugar: 0, fat: 0.3 }
  edibleFraction: 0.56
  gramsPerPiece: 280
  regularPack: { packSize: 1, unit: pcs, priceOre: 1000 }

- id: spinach
  name: { da: Spinat, en: Spinach }
  foodDbCode: '50' # Spinach, raw
  per100g: { kcal: 24.444, protein: 2.625, carb: 1.261, fibre: 1.9, addedSugar: 0, fat: 0.567 }
  regularPack: { packSize: 250, unit: g, priceOre: 1900 }
