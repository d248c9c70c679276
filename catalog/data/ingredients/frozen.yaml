- id: green-beans
  name: { da: Grønne bønner, en: Green beans }
  foodDbCode: '1822' # Green beans (haricots verts), frozen
  per100g: { kcal: 30.61, protein: 1.89, carb: 3.075, fibre: 3.8, addedSugar: 0, fat: 0.35 }
  isShelfStable: true
  regularPack: { packSize: 600, unit: g, priceOre: 897 }

- id: peas
  name: { da: Ærter, en: Peas }
  foodDbCode: '1821' # Peas, green, frozen
  per100g: { kcal: 68.5, protein: 4.904, carb: 5.796, fibre: 8.8, addedSugar: 0, fat: 0.9 }
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 400, unit: g, priceOre: 1395 }

- id: soup-vegetables
  name: { da: Suppeurter, en: Soup vegetables }
  foodDbCode: '1826' # Soup vegetables, frozen
  per100g: { kcal: 24.74, protein: 1, carb: 3.585, fibre: 3.2, addedSugar: 0, fat: 0 }
  allergens: [celery]
  isShelfStable: true
  regularPack: { packSize: 600, unit: g, priceOre: 1495 }

- id: wok-vegetables
  name: { da: Wokgrøntsager, en: Stir-fry vegetables }
  foodDbCode: '1836' # Wok mix, frozen
  per100g: { kcal: 25.72, protein: 1.219, carb: 3.861, fibre: 2.7, addedSugar: 0, fat: 0 }
  isShelfStable: true
  regularPack: { packSize: 400, unit: g, priceOre: 1295 }

- id: edamame
  name: { da: Edamamebønner, en: Edamame beans }
  foodDbCode: '1806' # Edamame beans (Soy beans), shelled, frozen
  per100g: { kcal: 131.8, protein: 10.706, carb: 3.809, fibre: 5.145, addedSugar: 0, fat: 7.05 }
  allergens: [soy]
  isShelfStable: true
  proteinGroup: legume
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 300, unit: g, priceOre: 1495 }

- id: blueberries
  name: { da: Blåbær, en: Blueberries }
  foodDbCode: '1848' # Blueberries, raw
  per100g: { kcal: 54.193, protein: 0.492, carb: 11.19, fibre: 2.663, addedSugar: 0, fat: 0.237 }
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 250, unit: g, priceOre: 1695 }

- id: raspberries
  name: { da: Hindbær, en: Raspberries }
  foodDbCode: '1850' # Raspberry, raw
  per100g: { kcal: 40.722, protein: 1.039, carb: 6.538, fibre: 4.025, addedSugar: 0, fat: 0.263 }
  gramsPerMilliliter: 0.55
  regularPack: { packSize: 250, unit: g, priceOre: 1995 }

- id: strawberries
  name: { da: Jordbær, en: Strawberries }
  foodDbCode: '1' # Strawberry, raw
  per100g: { kcal: 38.458, protein: 0.66, carb: 6.862, fibre: 1.485, addedSugar: 0, fat: 0.6 }
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 400, unit: g, priceOre: 1200 }

- id: mixed-berries
  name: { da: Bærblanding, en: Mixed berries }
  foodDbCode: '1831' # Mixed berries. frozen
  per100g: { kcal: 52.6, protein: 0.906, carb: 8.994, fibre: 3.35, addedSugar: 0, fat: 0.7 }
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 300, unit: g, priceOre: 1995 } # Estimated

- id: breaded-fish
  name: { da: Paneret fisk, en: Breaded fish }
  foodDbCode: '1657' # Fish fingers, breaded, frozen
  per100g: { kcal: 184.938, protein: 12.828, carb: 13.75, fibre: 1.4, addedSugar: 0.79, fat: 8.425 }
  processed: true
  allergens: [fish, gluten, mustard]
  origin: fish
  proteinGroup: fish
  regularPack: { packSize: 450, unit: g, priceOre: 3495 }

- id: chicken-nuggets
  name: { da: Kyllingenuggets, en: Chicken nuggets }
  foodDbCode: '1645' # Chicken nuggets, deepfried, fast food
  per100g: { kcal: 280.212, protein: 14.662, carb: 19.076, fibre: 0, addedSugar: 0.1, fat: 16.14 }
  processed: true
  allergens: [gluten, eggs, celery]
  origin: meat
  proteinGroup: poultry
  regularPack: { packSize: 600, unit: g, priceOre: 3695 }

- id: frozen-pizza
  name: { da: Frysepizza, en: Frozen pizza }
  foodDbCode: '631' # Pizza, frozen, average values
  per100g: { kcal: 189.5, protein: 8.9, carb: 23.8, fibre: 1.9, addedSugar: 4.6, fat: 6.1 }
  processed: true
  allergens: [gluten, milk]
  origin: meat
  gramsPerPiece: 400
  regularPack: { packSize: 468, unit: g, priceOre: 2795 }

- id: ice-cream
  name: { da: Is, en: Ice cream }
  foodDbCode: '1929' # Vanilla ice cream, <50% cream
  per100g: { kcal: 190.28, protein: 2.935, carb: 21.91, fibre: 0.45, addedSugar: 19.25, fat: 10 }
  processed: true
  allergens: [milk, eggs, nuts, soy]
  origin: animal
  gramsPerMilliliter: 0.55
  regularPack: { packSize: 1000, unit: ml, priceOre: 2250 }
