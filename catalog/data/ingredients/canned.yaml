- id: canned-tomatoes
  name: { da: Hakkede tomater, en: Chopped tomatoes }
  foodDbCode: '596' # Tomato, peeled, canned
  per100g: { kcal: 21.3, protein: 1.133, carb: 3.067, fibre: 0.9, addedSugar: 0, fat: 0.3 }
  gramsPerPiece: 400
  gramsPerMilliliter: 1
  regularPack: { packSize: 400, unit: g, priceOre: 637 }

- id: tomato-paste
  name: { da: Tomatpuré, en: Tomato purée }
  foodDbCode: '1216' # Tomato paste, concentrated
  per100g: { kcal: 88.95, protein: 4.319, carb: 14.811, fibre: 4.1, addedSugar: 0, fat: 0.47 }
  gramsPerPiece: 140
  gramsPerMilliliter: 1.1
  regularPack: { packSize: 140, unit: g, priceOre: 610 }

- id: coconut-milk
  name: { da: Kokosmælk, en: Coconut milk }
  foodDbCode: '662' # Cream, 18 % fat
  isApproximation: true
  per100g: { kcal: 190, protein: 2.699, carb: 4.301, fibre: 0, addedSugar: 0, fat: 18 }
  gramsPerPiece: 400
  gramsPerMilliliter: 1
  regularPack: { packSize: 400, unit: ml, priceOre: 895 }

- id: chickpeas
  name: { da: Kikærter på dåse, en: Tinned chickpeas }
  foodDbCode: '1812' # Chickpeas, boiled, canned
  per100g: { kcal: 113.1, protein: 6.237, carb: 12.963, fibre: 7.8, addedSugar: 0, fat: 2.3 }
  edibleFraction: 0.6
  proteinGroup: legume
  gramsPerPiece: 400
  regularPack: { packSize: 400, unit: g, priceOre: 786 }

- id: kidney-beans
  name: { da: Kidneybønner på dåse, en: Tinned kidney beans }
  foodDbCode: '1810' # Beans, red kidney, boiled, canned
  per100g: { kcal: 94.56, protein: 6.072, carb: 11.638, fibre: 8.035, addedSugar: 0, fat: 0.85 }
  edibleFraction: 0.6
  proteinGroup: legume
  gramsPerPiece: 400
  regularPack: { packSize: 400, unit: g, priceOre: 715 }

- id: black-beans
  name: { da: Sorte bønner på dåse, en: Tinned black beans }
  foodDbCode: '1814' # Beans, black, boiled, canned
  per100g: { kcal: 106.89, protein: 6.626, carb: 13.354, fibre: 8.76, addedSugar: 0, fat: 1.05 }
  edibleFraction: 0.6
  proteinGroup: legume
  gramsPerPiece: 400
  regularPack: { packSize: 400, unit: g, priceOre: 778 }

- id: white-beans
  name: { da: Hvide bønner på dåse, en: Tinned white beans }
  foodDbCode: '1810' # Beans, red kidney, boiled, canned
  isApproximation: true
  per100g: { kcal: 94.56, protein: 6.072, carb: 11.638, fibre: 8.035, addedSugar: 0, fat: 0.85 }
  edibleFraction: 0.6
  proteinGroup: legume
  gramsPerPiece: 400
  regularPack: { packSize: 420, unit: g, priceOre: 715 }

- id: sweetcorn
  name: { da: Majs, en: Sweetcorn }
  foodDbCode: '1164' # Sweetcorn, kernels, canned
  per100g: { kcal: 101.3, protein: 3.06, carb: 18.54, fibre: 2.5, addedSugar: 7.325, fat: 1.1 }
  edibleFraction: 0.84
  gramsPerPiece: 340
  regularPack: { packSize: 340, unit: g, priceOre: 791 }

- id: canned-tuna
  name: { da: Tun på dåse, en: Tinned tuna }
  foodDbCode: '825' # Tuna, in water, canned
  per100g: { kcal: 106.563, protein: 23.941, carb: 0, fibre: 0, addedSugar: 0, fat: 1.2 }
  edibleFraction: 0.72
  allergens: [fish]
  origin: fish
  proteinGroup: fish
  gramsPerPiece: 140
  regularPack: { packSize: 140, unit: g, priceOre: 995 }

- id: canned-mackerel
  name: { da: Makrel i tomat, en: Mackerel in tomato sauce }
  foodDbCode: '960' # Mackerel, in tomato sauce, canned
  per100g: { kcal: 153.663, protein: 11.703, carb: 3.698, fibre: 0, addedSugar: 0.5, fat: 10.229 }
  allergens: [fish]
  origin: fish
  proteinGroup: fish
  gramsPerPiece: 125
  regularPack: { packSize: 125, unit: g, priceOre: 1495 }

- id: cod-roe
  name: { da: Torskerogn, en: Cod roe }
  foodDbCode: '525' # Cod, roe, canned
  per100g: { kcal: 99.1, protein: 16.35, carb: 0.1, fibre: 0, addedSugar: 0.2, fat: 3.7 }
  allergens: [fish]
  origin: fish
  proteinGroup: fish
  gramsPerPiece: 200
  regularPack: { packSize: 200, unit: g, priceOre: 1795 }
