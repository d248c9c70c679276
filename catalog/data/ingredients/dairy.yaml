- id: egg
  name: { da: Æg, en: Eggs }
  foodDbCode: '1664' # Eggs, chicken, free-range hens (indoor), raw
  per100g: { kcal: 138.489, protein: 12.254, carb: 1.045, fibre: 0, addedSugar: 0, fat: 9.477 }
  edibleFraction: 0.88
  allergens: [eggs]
  origin: animal
  proteinGroup: egg
  gramsPerPiece: 60
  regularPack: { packSize: 10, unit: pcs, priceOre: 3195 }

- id: milk
  name: { da: Mælk, en: Milk }
  foodDbCode: '33' # Milk, partly skimmed, konventional (not organic), 1.5 % fat
  per100g: { kcal: 47.505, protein: 3.509, carb: 4.634, fibre: 0, addedSugar: 0, fat: 1.593 }
  allergens: [milk]
  origin: animal
  gramsPerMilliliter: 1.03
  regularPack: { packSize: 1000, unit: ml, priceOre: 1095 }

- id: buttermilk
  name: { da: Kærnemælk, en: Buttermilk }
  foodDbCode: '32' # Milk, buttermilk
  per100g: { kcal: 36.08, protein: 3.4, carb: 3.787, fibre: 0, addedSugar: 0, fat: 0.502 }
  allergens: [milk]
  origin: animal
  gramsPerMilliliter: 1.03
  regularPack: { packSize: 1000, unit: ml, priceOre: 1395 }

- id: cream
  name: { da: Fløde, en: Cream }
  foodDbCode: '1174' # Cream, whipping, 38 % fat
  per100g: { kcal: 360.352, protein: 2.123, carb: 2.315, fibre: 0, addedSugar: 0, fat: 38.018 }
  allergens: [milk]
  origin: animal
  gramsPerMilliliter: 1
  regularPack: { packSize: 250, unit: ml, priceOre: 1295 }

- id: creme-fraiche
  name: { da: Creme fraiche, en: Crème fraîche }
  foodDbCode: '671' # Cream, cultured, 18 % fat
  per100g: { kcal: 191.999, protein: 2.825, carb: 2.876, fibre: 0, addedSugar: 0, fat: 18.566 }
  allergens: [milk]
  origin: animal
  gramsPerMilliliter: 1
  regularPack: { packSize: 250, unit: g, priceOre: 1295 }

- id: skyr
  name: { da: Skyr, en: Skyr }
  foodDbCode: '1693' # Skyr, 0.2 % fat
  per100g: { kcal: 69.98, protein: 10.999, carb: 6.046, fibre: 0, addedSugar: 0, fat: 0.2 }
  allergens: [milk]
  origin: animal
  gramsPerMilliliter: 1.05
  regularPack: { packSize: 1000, unit: g, priceOre: 1995 }

- id: plain-yoghurt
  name: { da: Yoghurt naturel, en: Plain yoghurt }
  foodDbCode: '12' # Yogurt plain, whole milk
  per100g: { kcal: 62.183, protein: 3.789, carb: 2.782, fibre: 0, addedSugar: 0, fat: 3.572 }
  allergens: [milk]
  origin: animal
  gramsPerMilliliter: 1.03
  regularPack: { packSize: 1000, unit: g, priceOre: 995 }

- id: cottage-cheese
  name: { da: Hytteost, en: Cottage cheese }
  foodDbCode: '517' # Cheese, cottage, 20 % fidm.
  per100g: { kcal: 98.865, protein: 13.27, carb: 1.617, fibre: 0, addedSugar: 0, fat: 4.245 }
  allergens: [milk]
  origin: animal
  proteinGroup: cheese
  gramsPerMilliliter: 1
  regularPack: { packSize: 450, unit: g, priceOre: 1695 }

- id: cream-cheese
  name: { da: Flødeost, en: Cream cheese }
  foodDbCode: '1773' # Cheese, Cream, 45-55 % fidm.
  per100g: { kcal: 259.56, protein: 5.614, carb: 3.476, fibre: 0, addedSugar: 0, fat: 24.8 }
  allergens: [milk]
  origin: animal
  gramsPerMilliliter: 1
  regularPack: { packSize: 200, unit: g, priceOre: 995 }

- id: grated-cheese
  name: { da: Revet ost, en: Grated cheese }
  foodDbCode: '1768' # Pizza topping (Grated cheese, Mozzarella)
  per100g: { kcal: 315.39, protein: 19.746, carb: 8.139, fibre: 0, addedSugar: 0, fat: 22.65 }
  allergens: [milk]
  origin: animal
  proteinGroup: cheese
  gramsPerMilliliter: 0.4
  regularPack: { packSize: 200, unit: g, priceOre: 1436 }

- id: firm-cheese
  name: { da: Skæreost, en: Firm cheese }
  foodDbCode: '109' # Cheese, firm, Danbo, 45 % fidm.
  per100g: { kcal: 325.394, protein: 23.686, carb: 0.287, fibre: 0, addedSugar: 0, fat: 25.07 }
  allergens: [milk]
  origin: animal
  proteinGroup: cheese
  gramsPerSlice: 20
  regularPack: { packSize: 300, unit: g, priceOre: 2295 }

- id: mozzarella
  name: { da: Frisk mozzarella, en: Fresh mozzarella }
  foodDbCode: '73' # Cheese, semihard, Feta, 40 % fidm
  isApproximation: true # The mozzarella records (97, 1299) are drier than fresh mozzarella.
  per100g: { kcal: 257.989, protein: 17.417, carb: 0, fibre: 0, addedSugar: 0, fat: 20.398 }
  allergens: [milk]
  origin: animal
  proteinGroup: cheese
  gramsPerPiece: 125
  regularPack: { packSize: 125, unit: g, priceOre: 695 }

- id: parmesan
  name: { da: Parmesan, en: Parmesan }
  foodDbCode: '309' # Cheese, hard, Parmesan, 32 % fidm.
  per100g: { kcal: 359.703, protein: 33.597, carb: 1.479, fibre: 0, addedSugar: 0, fat: 24.378 }
  allergens: [milk, eggs]
  origin: animal
  proteinGroup: cheese
  gramsPerMilliliter: 0.4
  regularPack: { packSize: 200, unit: g, priceOre: 3795 }

- id: feta
  name: { da: Feta, en: Feta }
  foodDbCode: '73' # Cheese, semihard, Feta, 40 % fidm
  per100g: { kcal: 257.989, protein: 17.417, carb: 0, fibre: 0, addedSugar: 0, fat: 20.398 }
  allergens: [milk]
  origin: animal
  proteinGroup: cheese
  gramsPerPiece: 200
  regularPack: { packSize: 200, unit: g, priceOre: 1595 }

- id: halloumi
  name: { da: Halloumi, en: Halloumi }
  foodDbCode: '148' # Cheese, firm, 45 % fidm., all varieties
  isApproximation: true
  per100g: { kcal: 335.445, protein: 24.718, carb: 1.369, fibre: 0, addedSugar: 0, fat: 25.678 }
  allergens: [milk]
  origin: animal
  proteinGroup: cheese
  gramsPerPiece: 250
  regularPack: { packSize: 250, unit: g, priceOre: 2295 }

- id: ricotta
  name: { da: Ricotta, en: Ricotta }
  foodDbCode: '874' # Cheese, Quarg, 45 % fidm.
  isApproximation: true
  per100g: { kcal: 196.74, protein: 11.197, carb: 2.843, fibre: 0, addedSugar: 0, fat: 15.4 }
  allergens: [milk]
  origin: animal
  proteinGroup: cheese
  gramsPerMilliliter: 1
  regularPack: { packSize: 250, unit: g, priceOre: 1295 }

- id: butter
  name: { da: Smør, en: Butter }
  foodDbCode: '1052' # Butter, salt added
  per100g: { kcal: 740.902, protein: 0.651, carb: 1.182, fibre: 0, addedSugar: 0, fat: 81.508 }
  allergens: [milk]
  origin: animal
  isShelfStable: true
  gramsPerMilliliter: 0.95
  regularPack: { packSize: 200, unit: g, priceOre: 1495 }

- id: oat-drink
  name: { da: Havredrik, en: Oat drink }
  foodDbCode: '1701' # Oat drink, with added calcium
  per100g: { kcal: 39.313, protein: 0.175, carb: 6.428, fibre: 0, addedSugar: 0, fat: 1.433 }
  allergens: [gluten]
  gramsPerMilliliter: 1.03
  regularPack: { packSize: 1000, unit: ml, priceOre: 1195 }

- id: yeast
  name: { da: Gær, en: Fresh yeast }
  foodDbCode: '319' # Yeast, baker`s, compressed
  per100g: { kcal: 113.9, protein: 7.661, carb: 13.439, fibre: 6.2, addedSugar: 0, fat: 1.9 }
  gramsPerPiece: 50
  regularPack: { packSize: 50, unit: g, priceOre: 150 }
