- id: rye-bread
  name: { da: Rugbrød, en: Rye bread }
  foodDbCode: '379' # Rye bread, dark, wholemeal, imported
  per100g: { kcal: 200.22, protein: 5.655, carb: 36.375, fibre: 8.4, addedSugar: 0, fat: 1.7 }
  allergens: [gluten]
  starchGroup: bread
  gramsPerPiece: 1000
  gramsPerSlice: 45
  regularPack: { packSize: 1120, unit: g, priceOre: 1800 }

- id: wholemeal-bread
  name: { da: Groft brød, en: Wholemeal bread }
  foodDbCode: '1523' # Wheat bread, with coarse meal, industrially produced
  per100g: { kcal: 253.291, protein: 8.927, carb: 43.895, fibre: 4.678, addedSugar: 0, fat: 3.627 }
  allergens: [gluten, sesame]
  starchGroup: bread
  gramsPerPiece: 600
  gramsPerSlice: 40
  regularPack: { packSize: 500, unit: g, priceOre: 960 }

- id: burger-bun
  name: { da: Burgerboller, en: Burger buns }
  foodDbCode: '838' # Rolls, white, industrially produced
  per100g: { kcal: 270.424, protein: 8.628, carb: 50.991, fibre: 2.788, addedSugar: 0, fat: 2.93 }
  allergens: [gluten, sesame]
  starchGroup: bread
  gramsPerPiece: 55
  regularPack: { packSize: 330, unit: g, priceOre: 1500 }

- id: tortilla
  name: { da: Tortillas, en: Tortillas }
  foodDbCode: '1704' # Wheat bread, pita, white
  isApproximation: true
  per100g: { kcal: 250.5, protein: 7.562, carb: 50.288, fibre: 2.5, addedSugar: 1.8, fat: 1.567 }
  allergens: [gluten]
  starchGroup: bread
  gramsPerPiece: 61.5
  regularPack: { packSize: 370, unit: g, priceOre: 1070 }

- id: pita
  name: { da: Pitabrød, en: Pitta bread }
  foodDbCode: '1705' # Wheat bread, pita, with coarse meal
  per100g: { kcal: 250.233, protein: 8.493, carb: 47.84, fibre: 4.2, addedSugar: 1.8, fat: 1.833 }
  allergens: [gluten]
  starchGroup: bread
  gramsPerPiece: 62.5
  regularPack: { packSize: 375, unit: g, priceOre: 1295 }

- id: crispbread
  name: { da: Knækbrød, en: Crispbread }
  foodDbCode: '375' # Crispbread, knackebrot, rye, coarse
  per100g: { kcal: 343.364, protein: 9.309, carb: 64.438, fibre: 15.3, addedSugar: 0, fat: 1.975 }
  allergens: [gluten, sesame]
  isShelfStable: true
  starchGroup: bread
  gramsPerPiece: 13
  regularPack: { packSize: 450, unit: g, priceOre: 1650 }
