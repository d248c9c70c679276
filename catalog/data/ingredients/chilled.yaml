- id: prawns
  name: { da: Rejer, en: Prawns }
  foodDbCode: '1654' # Shrimp, boiled, in brine
  per100g: { kcal: 71.184, protein: 15.453, carb: 0.318, fibre: 0, addedSugar: 0, fat: 0.9 }
  allergens: [crustaceans, sulphites]
  origin: shellfish
  proteinGroup: shellfish
  regularPack: { packSize: 200, unit: g, priceOre: 2995 }

- id: tofu
  name: { da: Tofu, en: Tofu }
  foodDbCode: '272' # Tofu, soy bean curd
  per100g: { kcal: 125.67, protein: 13.312, carb: 0, fibre: 2.46, addedSugar: 0, fat: 7.5 }
  allergens: [soy]
  proteinGroup: tofu
  regularPack: { packSize: 200, unit: g, priceOre: 1695 }

- id: bacon
  name: { da: Bacon, en: Bacon }
  foodDbCode: '1137' # Bacon, sliced, raw
  per100g: { kcal: 262.521, protein: 15.9, carb: 0.568, fibre: 0, addedSugar: 0, fat: 21.85 }
  processed: true
  origin: meat
  proteinGroup: pork
  gramsPerSlice: 15
  regularPack: { packSize: 150, unit: g, priceOre: 997 }

- id: sausages
  name: { da: Pølser, en: Sausages }
  foodDbCode: '1161' # Pork sausage, Thüringer bratwurst
  per100g: { kcal: 282.9, protein: 14.4, carb: 1.1, fibre: 0.2, addedSugar: 0, fat: 24.5 }
  processed: true
  allergens: [mustard, milk]
  origin: meat
  proteinGroup: pork
  gramsPerPiece: 60
  regularPack: { packSize: 500, unit: g, priceOre: 2495 }

- id: ham
  name: { da: Skinke, en: Ham }
  foodDbCode: '693' # Pork, ham, boiled, sliced
  per100g: { kcal: 109.17, protein: 17.9, carb: 0.219, fibre: 0, addedSugar: 0, fat: 4.077 }
  processed: true
  origin: meat
  proteinGroup: pork
  gramsPerSlice: 15
  regularPack: { packSize: 140, unit: g, priceOre: 1213 }

- id: salami
  name: { da: Spegepølse, en: Salami }
  foodDbCode: '358' # Sausage, salami
  per100g: { kcal: 454.774, protein: 14.766, carb: 0, fibre: 0, addedSugar: 0, fat: 43.968 }
  processed: true
  allergens: [mustard, milk]
  origin: meat
  proteinGroup: pork
  gramsPerSlice: 7
  regularPack: { packSize: 200, unit: g, priceOre: 1495 }

- id: liver-pate
  name: { da: Leverpostej, en: Liver pâté }
  foodDbCode: '1010' # Liver pâté, pork, Danish
  per100g: { kcal: 238.455, protein: 11.267, carb: 4.947, fibre: 0.4, addedSugar: 1.01, fat: 19.2 }
  processed: true
  allergens: [gluten, milk]
  origin: meat
  proteinGroup: pork
  regularPack: { packSize: 500, unit: g, priceOre: 1395 }

- id: smoked-salmon
  name: { da: Røget laks, en: Smoked salmon }
  foodDbCode: '1552' # Salmon, Atlantic, aquaculture, cold smoked
  per100g: { kcal: 169.875, protein: 20.856, carb: 1.588, fibre: 0, addedSugar: 0, fat: 8.9 }
  processed: true
  allergens: [fish]
  origin: fish
  proteinGroup: fish
  regularPack: { packSize: 100, unit: g, priceOre: 2995 }

- id: pickled-herring
  name: { da: Marinerede sild, en: Pickled herring }
  foodDbCode: '47' # Herring, pickled, canned
  per100g: { kcal: 271.555, protein: 11.927, carb: 19.9, fibre: 0, addedSugar: 20.9, fat: 16.027 }
  processed: true
  allergens: [fish, mustard]
  origin: fish
  proteinGroup: fish
  regularPack: { packSize: 400, unit: g, priceOre: 3195 }
