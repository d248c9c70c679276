- id: minced-beef
  name: { da: Hakket oksekød, en: Minced beef }
  foodDbCode: '1739' # Beef, mince, 8-12% fat, raw
  per100g: { kcal: 172.98, protein: 19.995, carb: 0, fibre: 0, addedSugar: 0, fat: 10.333 }
  origin: meat
  rawCategory: mince
  proteinGroup: beef
  regularPack: { packSize: 400, unit: g, priceOre: 3995 }

- id: minced-pork
  name: { da: Hakket grisekød, en: Minced pork }
  foodDbCode: '1612' # Pork, mince, 10-15% fat, raw
  per100g: { kcal: 168.929, protein: 18.853, carb: 0, fibre: 0, addedSugar: 0, fat: 10.391 }
  origin: meat
  rawCategory: mince
  proteinGroup: pork
  regularPack: { packSize: 500, unit: g, priceOre: 2495 }

- id: minced-pork-veal
  name: { da: Hakket gris og kalv, en: Minced pork and veal }
  foodDbCode: '1612' # Pork, mince, 10-15% fat, raw
  isApproximation: true # The pork and veal record (1070) has 15-20% fat; packs are leaner.
  per100g: { kcal: 168.929, protein: 18.853, carb: 0, fibre: 0, addedSugar: 0, fat: 10.391 }
  origin: meat
  rawCategory: mince
  proteinGroup: pork
  regularPack: { packSize: 500, unit: g, priceOre: 2995 }

- id: minced-chicken
  name: { da: Hakket kylling, en: Minced chicken }
  foodDbCode: '1740' # Chicken, mince, 3-10% fat, raw
  per100g: { kcal: 137.22, protein: 16.98, carb: 0, fibre: 0, addedSugar: 0, fat: 7.7 }
  origin: meat
  rawCategory: mince
  proteinGroup: poultry
  regularPack: { packSize: 400, unit: g, priceOre: 2995 }

- id: chicken-breast
  name: { da: Kyllingebrystfilet, en: Chicken breast }
  foodDbCode: '795' # Chicken, flesh only, raw
  isApproximation: true # The only raw breast record (907) includes the skin.
  per100g: { kcal: 127.907, protein: 19.299, carb: 0, fibre: 0, addedSugar: 0, fat: 5.635 }
  origin: meat
  rawCategory: meat
  proteinGroup: poultry
  gramsPerPiece: 150
  regularPack: { packSize: 450, unit: g, priceOre: 3495 }

- id: chicken-thigh
  name: { da: Kyllingelår, en: Chicken thighs }
  foodDbCode: '886' # Chicken, drumstick, flesh and skin, raw
  per100g: { kcal: 154.9, protein: 18.7, carb: 0, fibre: 0, addedSugar: 0, fat: 8.9 }
  edibleFraction: 0.75
  origin: meat
  rawCategory: meat
  proteinGroup: poultry
  gramsPerPiece: 160
  regularPack: { packSize: 800, unit: g, priceOre: 2995 }

- id: whole-chicken
  name: { da: Hel kylling, en: Whole chicken }
  foodDbCode: '959' # Chicken, flesh and skin, raw
  per100g: { kcal: 174.098, protein: 18.031, carb: 0, fibre: 0, addedSugar: 0, fat: 11.331 }
  edibleFraction: 0.68
  origin: meat
  rawCategory: meat
  proteinGroup: poultry
  gramsPerPiece: 1350
  minimumWeightG: 1200
  regularPack: { packSize: 1350, unit: g, priceOre: 4995 }

- id: turkey-breast
  name: { da: Kalkunbryst, en: Turkey breast }
  foodDbCode: '732' # Turkey, flesh only, raw
  per100g: { kcal: 105.162, protein: 21.267, carb: 0, fibre: 0, addedSugar: 0, fat: 2.232 }
  origin: meat
  rawCategory: meat
  proteinGroup: poultry
  regularPack: { packSize: 400, unit: g, priceOre: 4495 } # Estimated

- id: duck-breast
  name: { da: Andebryst, en: Duck breast }
  foodDbCode: '1037' # Chicken, hen, flesh and skin, raw
  isApproximation: true # Duck records are skinless (738) or the whole bird with 39% fat (101).
  per100g: { kcal: 213.65, protein: 17.137, carb: 0.613, fibre: 0, addedSugar: 0, fat: 15.85 }
  origin: meat
  rawCategory: meat
  proteinGroup: poultry
  gramsPerPiece: 300
  minimumWeightG: 300
  regularPack: { packSize: 600, unit: g, priceOre: 5995 }

- id: duck-leg
  name: { da: Andelår, en: Duck legs }
  foodDbCode: '1037' # Chicken, hen, flesh and skin, raw
  isApproximation: true # Duck records are skinless (728) or the whole bird with 39% fat (101).
  per100g: { kcal: 213.65, protein: 17.137, carb: 0.613, fibre: 0, addedSugar: 0, fat: 15.85 }
  edibleFraction: 0.7
  origin: meat
  rawCategory: meat
  proteinGroup: poultry
  gramsPerPiece: 180
  regularPack: { packSize: 180, unit: g, priceOre: 2295 }

- id: pork-tenderloin
  name: { da: Svinemørbrad, en: Pork tenderloin }
  foodDbCode: '771' # Pork, tenderloin, trimmed, raw
  per100g: { kcal: 114.859, protein: 21.228, carb: 0.081, fibre: 0, addedSugar: 0, fat: 3.291 }
  edibleFraction: 0.94
  origin: meat
  rawCategory: meat
  proteinGroup: pork
  gramsPerPiece: 600
  minimumWeightG: 500
  regularPack: { packSize: 600, unit: g, priceOre: 4794 }

- id: pork-chop
  name: { da: Koteletter, en: Pork chops }
  foodDbCode: '1003' # Pork, loin, defatted (approx. 3 mm fat), raw
  per100g: { kcal: 195.642, protein: 19.244, carb: 0.049, fibre: 0, addedSugar: 0, fat: 13.163 }
  origin: meat
  rawCategory: meat
  proteinGroup: pork
  gramsPerPiece: 100
  regularPack: { packSize: 400, unit: g, priceOre: 2995 }

- id: pork-roast
  name: { da: Flæskesteg, en: Pork roasting joint }
  foodDbCode: '1117' # Pork, loin with rind, raw
  per100g: { kcal: 268.439, protein: 18.256, carb: 0.128, fibre: 0, addedSugar: 0, fat: 21.656 }
  origin: meat
  rawCategory: meat
  proteinGroup: pork
  gramsPerPiece: 1200
  minimumWeightG: 900
  regularPack: { packSize: 900, unit: g, priceOre: 7900 }

- id: pork-belly-sliced
  name: { da: Stegeflæsk, en: Sliced pork belly }
  foodDbCode: '1249' # Pork, thick belly with rind, raw
  per100g: { kcal: 357.566, protein: 14.995, carb: 0, fibre: 0, addedSugar: 0, fat: 33.065 }
  origin: meat
  rawCategory: meat
  proteinGroup: pork
  gramsPerSlice: 40
  regularPack: { packSize: 400, unit: g, priceOre: 2995 }

- id: diced-pork
  name: { da: Skinketern, en: Diced pork }
  foodDbCode: '1686' # Pork, thick flank, completely trimmed, raw
  per100g: { kcal: 100.49, protein: 20.848, carb: 0, fibre: 0, addedSugar: 0, fat: 1.9 }
  origin: meat
  rawCategory: meat
  proteinGroup: pork
  regularPack: { packSize: 300, unit: g, priceOre: 3295 }

- id: diced-beef
  name: { da: Oksekød i tern, en: Diced beef }
  foodDbCode: '980' # Beef, shoulder, ventral part
  per100g: { kcal: 182.2, protein: 19.9, carb: 0, fibre: 0, addedSugar: 0, fat: 11.4 }
  origin: meat
  rawCategory: meat
  proteinGroup: beef
  regularPack: { packSize: 300, unit: g, priceOre: 4495 }

- id: beef-steak
  name: { da: Oksebøffer, en: Beef steaks }
  foodDbCode: '805' # Beef, rumpsteak, cap off, raw
  per100g: { kcal: 123.17, protein: 21.305, carb: 0, fibre: 0, addedSugar: 0, fat: 4.217 }
  origin: meat
  rawCategory: meat
  proteinGroup: beef
  gramsPerPiece: 150
  regularPack: { packSize: 300, unit: g, priceOre: 5995 }

- id: beef-roast
  name: { da: Oksesteg, en: Beef roasting joint }
  foodDbCode: '1758' # Beef, bottom round, raw
  per100g: { kcal: 222.767, protein: 19.01, carb: 0.456, fibre: 0, addedSugar: 0, fat: 16.1 }
  origin: meat
  rawCategory: meat
  proteinGroup: beef
  gramsPerPiece: 1050
  minimumWeightG: 800
  regularPack: { packSize: 1050, unit: g, priceOre: 16790 }

- id: salmon
  name: { da: Laks, en: Salmon }
  foodDbCode: '1658' # Salmon, atlantic, aquaculture, raw
  per100g: { kcal: 228.317, protein: 15.848, carb: 0, fibre: 0, addedSugar: 0, fat: 18.325 }
  allergens: [fish]
  origin: fish
  rawCategory: fish
  proteinGroup: fish
  gramsPerPiece: 125
  minimumWeightG: 600 # A small side; portions are sold in packs.
  regularPack: { packSize: 400, unit: g, priceOre: 6396 }

- id: white-fish
  name: { da: Hvid fisk, en: White fish }
  foodDbCode: '72' # Cod, fillet, raw
  per100g: { kcal: 75.271, protein: 17.514, carb: 0, fibre: 0, addedSugar: 0, fat: 0.58 }
  allergens: [fish]
  origin: fish
  rawCategory: fish
  proteinGroup: fish
  gramsPerPiece: 125
  regularPack: { packSize: 225, unit: g, priceOre: 4295 }

- id: mussels
  name: { da: Blåmuslinger, en: Mussels }
  foodDbCode: '387' # Mussel, raw
  per100g: { kcal: 82.52, protein: 11.9, carb: 3.69, fibre: 0, addedSugar: 0, fat: 2.24 }
  edibleFraction: 0.25
  allergens: [molluscs]
  origin: shellfish
  rawCategory: fish
  proteinGroup: shellfish
  regularPack: { packSize: 1000, unit: g, priceOre: 3995 } # Estimated

- id: medister
  name: { da: Medister, en: Medister sausage }
  foodDbCode: '982' # Pork, sausage, Danish, raw
  per100g: { kcal: 218.632, protein: 12.241, carb: 3.199, fibre: 0.2, addedSugar: 0, fat: 17.386 }
  processed: true
  origin: meat
  rawCategory: mince
  proteinGroup: pork
  regularPack: { packSize: 500, unit: g, priceOre: 2495 }
