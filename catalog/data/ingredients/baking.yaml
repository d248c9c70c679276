- id: wheat-flour
  name: { da: Hvedemel, en: Plain flour }
  foodDbCode: '1301' # Wheat flour
  per100g: { kcal: 343.289, protein: 9.7, carb: 69.657, fibre: 5.975, addedSugar: 0, fat: 1.546 }
  allergens: [gluten]
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 2000, unit: g, priceOre: 995 }

- id: wholemeal-flour
  name: { da: Fuldkornshvedemel, en: Wholemeal flour }
  foodDbCode: '61' # Wheat, flour, wholemeal
  per100g: { kcal: 331.158, protein: 10.611, carb: 59.961, fibre: 13.8, addedSugar: 0, fat: 2.364 }
  allergens: [gluten]
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 1000, unit: g, priceOre: 995 }

- id: cornflour
  name: { da: Majsstivelse, en: Cornflour }
  foodDbCode: '409' # Corn starch
  per100g: { kcal: 361.2, protein: 0.367, carb: 88.333, fibre: 0.5, addedSugar: 0, fat: 0.6 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.55
  regularPack: { packSize: 400, unit: g, priceOre: 1302 }

- id: baking-powder
  name: { da: Bagepulver, en: Baking powder }
  foodDbCode: '1312' # Baking powder
  per100g: { kcal: 172, protein: 5.2, carb: 37.8, fibre: 0, addedSugar: 0, fat: 0 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.8
  regularPack: { packSize: 140, unit: g, priceOre: 524 }

- id: vanilla-powder
  name: { da: Vaniljepulver, en: Vanilla powder }
  foodDbCode: '1096' # Cinnamon stick
  isApproximation: true
  per100g: { kcal: 245.6, protein: 4, carb: 28.06, fibre: 53.1, addedSugar: 0, fat: 1.24 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.4
  regularPack: { packSize: 10, unit: g, priceOre: 2495 } # Estimated

- id: breadcrumbs
  name: { da: Rasp, en: Breadcrumbs }
  foodDbCode: '192' # Bread-crumbs
  per100g: { kcal: 351.3, protein: 10.701, carb: 70.299, fibre: 6.9, addedSugar: 3.99, fat: 1.5 }
  allergens: [gluten]
  isShelfStable: true
  gramsPerMilliliter: 0.55
  regularPack: { packSize: 500, unit: g, priceOre: 750 }

- id: sugar
  name: { da: Sukker, en: Sugar }
  foodDbCode: '77' # Sugar, sucrose, white
  per100g: { kcal: 399.52, protein: 0, carb: 99.88, fibre: 0, addedSugar: 99.9, fat: 0 }
  isSweetener: true
  isShelfStable: true
  gramsPerMilliliter: 0.85
  regularPack: { packSize: 1000, unit: g, priceOre: 750 }

- id: brown-sugar
  name: { da: Brun farin, en: Brown sugar }
  foodDbCode: '876' # Sugar, brown
  per100g: { kcal: 382, protein: 0, carb: 95.5, fibre: 0, addedSugar: 94, fat: 0 }
  isSweetener: true
  isShelfStable: true
  gramsPerMilliliter: 0.75
  regularPack: { packSize: 500, unit: g, priceOre: 1350 }

- id: cocoa-powder
  name: { da: Kakao, en: Cocoa powder }
  foodDbCode: '1256' # Cocoa, powder
  per100g: { kcal: 405.03, protein: 16.457, carb: 23.173, fibre: 24, addedSugar: 0, fat: 21.9 }
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 250, unit: g, priceOre: 3995 }

- id: desiccated-coconut
  name: { da: Kokosmel, en: Desiccated coconut }
  foodDbCode: '704' # Coconut meat, desiccated
  per100g: { kcal: 636, protein: 6.466, carb: 2.259, fibre: 24.7, addedSugar: 0, fat: 61.3 }
  allergens: [sulphites]
  isShelfStable: true
  gramsPerMilliliter: 0.35
  regularPack: { packSize: 200, unit: g, priceOre: 1495 }

- id: almonds
  name: { da: Mandler, en: Almonds }
  foodDbCode: '35' # Almond, raw
  per100g: { kcal: 606.4, protein: 21.238, carb: 7.837, fibre: 10.6, addedSugar: 0, fat: 52.1 }
  allergens: [nuts]
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 150, unit: g, priceOre: 2203 }

- id: walnuts
  name: { da: Valnødder, en: Walnuts }
  foodDbCode: '647' # Walnuts, dried
  per100g: { kcal: 693.003, protein: 14.072, carb: 10.29, fibre: 6.95, addedSugar: 0, fat: 64.629 }
  allergens: [nuts]
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 100, unit: g, priceOre: 1395 }

- id: hazelnuts
  name: { da: Hasselnødder, en: Hazelnuts }
  foodDbCode: '302' # Hazelnut, dried
  per100g: { kcal: 657.12, protein: 13.197, carb: 10.103, fibre: 9.35, addedSugar: 0, fat: 60.58 }
  allergens: [nuts]
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 100, unit: g, priceOre: 1895 }

- id: sunflower-seeds
  name: { da: Solsikkekerner, en: Sunflower seeds }
  foodDbCode: '438' # Sunflower seeds, decorticated, dried
  per100g: { kcal: 620.35, protein: 24.691, carb: 3.134, fibre: 9.95, addedSugar: 0, fat: 54.35 }
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 400, unit: g, priceOre: 1150 }

- id: pumpkin-seeds
  name: { da: Græskarkerner, en: Pumpkin seeds }
  foodDbCode: '1507' # Pumpkin seed, dried
  per100g: { kcal: 567.75, protein: 30.767, carb: 3.308, fibre: 9.4, addedSugar: 0, fat: 45.85 }
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 150, unit: g, priceOre: 1238 }

- id: sesame-seeds
  name: { da: Sesamfrø, en: Sesame seeds }
  foodDbCode: '471' # Sesame seed, decorticated
  per100g: { kcal: 643.17, protein: 22.737, carb: 4.593, fibre: 8.85, addedSugar: 0, fat: 57.35 }
  allergens: [sesame]
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 150, unit: g, priceOre: 1295 }

- id: chia-seeds
  name: { da: Chiafrø, en: Chia seeds }
  foodDbCode: '1728' # Chia seeds
  per100g: { kcal: 461.76, protein: 18.152, carb: 0, fibre: 40.9, addedSugar: 0, fat: 34.15 }
  isShelfStable: true
  gramsPerMilliliter: 0.75
  regularPack: { packSize: 300, unit: g, priceOre: 1995 }

- id: dates
  name: { da: Dadler, en: Dates }
  foodDbCode: '533' # Date, dried
  per100g: { kcal: 309.26, protein: 2, carb: 71.15, fibre: 6.4, addedSugar: 0, fat: 0.5 }
  edibleFraction: 0.9
  isShelfStable: true
  gramsPerPiece: 8
  regularPack: { packSize: 300, unit: g, priceOre: 1702 }

- id: raisins
  name: { da: Rosiner, en: Raisins }
  foodDbCode: '880' # Raisin , seedless
  per100g: { kcal: 333.226, protein: 3.234, carb: 74.73, fibre: 3.6, addedSugar: 0, fat: 1.6 }
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 250, unit: g, priceOre: 1295 }

- id: dried-apricots
  name: { da: Tørrede abrikoser, en: Dried apricots }
  foodDbCode: '458' # Apricot, dried
  per100g: { kcal: 247.633, protein: 3.53, carb: 55.053, fibre: 9.3, addedSugar: 0, fat: 1.7 }
  allergens: [sulphites]
  isShelfStable: true
  gramsPerPiece: 8
  regularPack: { packSize: 100, unit: g, priceOre: 1200 }

- id: prunes
  name: { da: Svesker, en: Prunes }
  foodDbCode: '221' # Prune, dried plum
  per100g: { kcal: 230.34, protein: 2.667, carb: 54.583, fibre: 7.6, addedSugar: 0, fat: 0.7 }
  isShelfStable: true
  gramsPerPiece: 9
  regularPack: { packSize: 200, unit: g, priceOre: 1195 }
