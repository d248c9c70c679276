- id: oats
  name: { da: Havregryn, en: Rolled oats }
  foodDbCode: '59' # Oats, rolled, average values
  per100g: { kcal: 366.448, protein: 12.882, carb: 58.311, fibre: 9.879, addedSugar: 0, fat: 6.88 }
  allergens: [gluten]
  isShelfStable: true
  starchGroup: grain
  gramsPerMilliliter: 0.35
  regularPack: { packSize: 1000, unit: g, priceOre: 795 }

- id: rye-flakes
  name: { da: Rugflager, en: Rye flakes }
  foodDbCode: '143' # Rye kernels, whole/cracked
  isApproximation: true
  per100g: { kcal: 332.14, protein: 9.045, carb: 61.415, fibre: 14.8, addedSugar: 0, fat: 2.3 }
  allergens: [gluten]
  isShelfStable: true
  starchGroup: grain
  gramsPerMilliliter: 0.35
  regularPack: { packSize: 750, unit: g, priceOre: 1695 } # Estimated

- id: pasta
  name: { da: Pasta, en: Pasta }
  foodDbCode: '305' # Pasta, raw
  per100g: { kcal: 361.4, protein: 12.326, carb: 72.374, fibre: 3.2, addedSugar: 0, fat: 1.8 }
  allergens: [gluten]
  isShelfStable: true
  starchGroup: pasta
  regularPack: { packSize: 500, unit: g, priceOre: 595 }

- id: lasagne-sheets
  name: { da: Lasagneplader, en: Lasagne sheets }
  foodDbCode: '305' # Pasta, raw
  per100g: { kcal: 361.4, protein: 12.326, carb: 72.374, fibre: 3.2, addedSugar: 0, fat: 1.8 }
  allergens: [gluten, eggs]
  origin: animal
  isShelfStable: true
  starchGroup: pasta
  gramsPerPiece: 18
  regularPack: { packSize: 500, unit: g, priceOre: 995 }

- id: noodles
  name: { da: Nudler, en: Noodles }
  foodDbCode: '305' # Pasta, raw
  isApproximation: true
  per100g: { kcal: 361.4, protein: 12.326, carb: 72.374, fibre: 3.2, addedSugar: 0, fat: 1.8 }
  allergens: [gluten, eggs]
  origin: animal
  isShelfStable: true
  starchGroup: noodles
  regularPack: { packSize: 250, unit: g, priceOre: 707 }

- id: rice
  name: { da: Ris, en: Rice }
  foodDbCode: '1271' # Rice, parboiled, raw
  per100g: { kcal: 357.622, protein: 7.8, carb: 78.455, fibre: 0.9, addedSugar: 0, fat: 1.2 }
  isShelfStable: true
  starchGroup: rice
  gramsPerMilliliter: 0.85
  regularPack: { packSize: 1000, unit: g, priceOre: 1195 }

- id: pudding-rice
  name: { da: Grødris, en: Pudding rice }
  foodDbCode: '1225' # Rice groats, raw
  per100g: { kcal: 359.9, protein: 6.497, carb: 80.303, fibre: 0.5, addedSugar: 0, fat: 1.3 }
  isShelfStable: true
  starchGroup: rice
  gramsPerMilliliter: 0.85
  regularPack: { packSize: 1000, unit: g, priceOre: 1308 }

- id: bulgur
  name: { da: Bulgur, en: Bulgur wheat }
  foodDbCode: '283' # Bulgur, parboiled, raw
  per100g: { kcal: 341.52, protein: 10.794, carb: 65.386, fibre: 9.85, addedSugar: 0, fat: 1.9 }
  allergens: [gluten]
  isShelfStable: true
  starchGroup: grain
  gramsPerMilliliter: 0.8
  regularPack: { packSize: 400, unit: g, priceOre: 1516 }

- id: couscous
  name: { da: Couscous, en: Couscous }
  foodDbCode: '305' # Pasta, raw
  isApproximation: true
  per100g: { kcal: 361.4, protein: 12.326, carb: 72.374, fibre: 3.2, addedSugar: 0, fat: 1.8 }
  allergens: [gluten]
  isShelfStable: true
  starchGroup: grain
  gramsPerMilliliter: 0.75
  regularPack: { packSize: 400, unit: g, priceOre: 1516 }

- id: quinoa
  name: { da: Quinoa, en: Quinoa }
  foodDbCode: '1724' # Quinoa, white, raw
  per100g: { kcal: 361.69, protein: 11.715, carb: 59.82, fibre: 8.3, addedSugar: 0, fat: 6.55 }
  isShelfStable: true
  starchGroup: grain
  gramsPerMilliliter: 0.8
  regularPack: { packSize: 400, unit: g, priceOre: 1895 }

- id: pearl-barley
  name: { da: Perlebyg, en: Pearl barley }
  foodDbCode: '1730' # Pearled barley
  per100g: { kcal: 334.58, protein: 8.483, carb: 63.962, fibre: 13.4, addedSugar: 0, fat: 2 }
  allergens: [gluten]
  isShelfStable: true
  starchGroup: grain
  gramsPerMilliliter: 0.8
  regularPack: { packSize: 500, unit: g, priceOre: 1495 } # Estimated

- id: lentils
  name: { da: Linser, en: Lentils }
  foodDbCode: '681' # Lentils, dried
  per100g: { kcal: 346.7, protein: 26.2, carb: 50.5, fibre: 8.7, addedSugar: 0, fat: 2.5 }
  isShelfStable: true
  proteinGroup: legume
  gramsPerMilliliter: 0.85
  regularPack: { packSize: 400, unit: g, priceOre: 1695 }

- id: yellow-split-peas
  name: { da: Gule flækærter, en: Yellow split peas }
  foodDbCode: '592' # Split peas, dry, raw
  per100g: { kcal: 347.3, protein: 22, carb: 56.4, fibre: 7.4, addedSugar: 0, fat: 2.1 }
  isShelfStable: true
  proteinGroup: legume
  gramsPerMilliliter: 0.85
  regularPack: { packSize: 450, unit: g, priceOre: 1821 }
