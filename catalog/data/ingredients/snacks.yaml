- id: cashews
  name: { da: Cashewnødder, en: Cashews }
  foodDbCode: '815' # Cashew nuts, dry roasted
  per100g: { kcal: 603.15, protein: 15.312, carb: 29.688, fibre: 3, addedSugar: 0, fat: 46.35 }
  allergens: [nuts]
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 150, unit: g, priceOre: 2203 }

- id: peanuts
  name: { da: Peanuts, en: Peanuts }
  foodDbCode: '864' # Nut, pea, oilroasted and salted
  per100g: { kcal: 631.68, protein: 24.561, carb: 9.509, fibre: 7.7, addedSugar: 0, fat: 53.333 }
  allergens: [peanuts]
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 250, unit: g, priceOre: 925 }

- id: popcorn-kernels
  name: { da: Popcornmajs, en: Popcorn kernels }
  foodDbCode: '1297' # Corn flour
  isApproximation: true
  per100g: { kcal: 360.8, protein: 8, carb: 74.3, fibre: 3.2, addedSugar: 0, fat: 2.8 }
  isShelfStable: true
  gramsPerMilliliter: 0.85
  regularPack: { packSize: 400, unit: g, priceOre: 1695 }

- id: chocolate
  name: { da: Chokolade, en: Chocolate }
  foodDbCode: '675' # Chocolate, milk
  per100g: { kcal: 545.367, protein: 7.1, carb: 57.777, fibre: 0.4, addedSugar: 52.1, fat: 31.673 }
  processed: true
  allergens: [milk, soy, nuts]
  origin: animal
  isShelfStable: true
  regularPack: { packSize: 100, unit: g, priceOre: 1495 } # Estimated

- id: sweets
  name: { da: Slik, en: Sweets }
  foodDbCode: '1118' # Fruit gums
  per100g: { kcal: 348.9, protein: 5.48, carb: 79.72, fibre: 0, addedSugar: 53, fat: 0.9 }
  processed: true
  origin: meat
  isShelfStable: true
  regularPack: { packSize: 120, unit: g, priceOre: 1295 } # Estimated

- id: biscuits
  name: { da: Kiks og småkager, en: Biscuits }
  foodDbCode: '1173' # Biscuit, sweet
  per100g: { kcal: 502.194, protein: 5.301, carb: 59.98, fibre: 3, addedSugar: 27.1, fat: 26.119 }
  processed: true
  allergens: [gluten, milk, eggs, soy, nuts]
  origin: animal
  isShelfStable: true
  regularPack: { packSize: 225, unit: g, priceOre: 1543 }

- id: crisps
  name: { da: Chips, en: Crisps }
  foodDbCode: '839' # Potato crisps
  per100g: { kcal: 532.32, protein: 5.4, carb: 54.28, fibre: 3.4, addedSugar: 0, fat: 31.867 }
  processed: true
  isShelfStable: true
  regularPack: { packSize: 250, unit: g, priceOre: 1171 }
