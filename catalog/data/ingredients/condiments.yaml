- id: water
  name: { da: Vand, en: Water }
  foodDbCode: '1860' # Water, tap water
  per100g: { kcal: 0, protein: 0, carb: 0, fibre: 0, addedSugar: 0, fat: 0 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 1
  regularPack: { packSize: 1000, unit: ml, priceOre: 0 }

- id: salt
  name: { da: Salt, en: Salt }
  foodDbCode: '417' # Salt, table
  per100g: { kcal: 0, protein: 0, carb: 0, fibre: 0, addedSugar: 0, fat: 0 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 1.2
  regularPack: { packSize: 800, unit: g, priceOre: 440 }

- id: black-pepper
  name: { da: Sort peber, en: Black pepper }
  foodDbCode: '236' # Pepper, black
  per100g: { kcal: 303.94, protein: 10.95, carb: 44.45, fibre: 26.5, addedSugar: 0, fat: 3.26 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 50, unit: g, priceOre: 1067 }

- id: paprika
  name: { da: Paprika, en: Paprika }
  foodDbCode: '657' # Curry powder
  isApproximation: true
  per100g: { kcal: 302.77, protein: 12.7, carb: 5.42, fibre: 53, addedSugar: 0, fat: 13.81 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 60, unit: g, priceOre: 1275 }

- id: smoked-paprika
  name: { da: Røget paprika, en: Smoked paprika }
  foodDbCode: '657' # Curry powder
  isApproximation: true
  per100g: { kcal: 302.77, protein: 12.7, carb: 5.42, fibre: 53, addedSugar: 0, fat: 13.81 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 65, unit: g, priceOre: 1100 }

- id: cumin
  name: { da: Spidskommen, en: Ground cumin }
  foodDbCode: '1698' # Cumin seeds, raw
  per100g: { kcal: 427.63, protein: 17.808, carb: 33.742, fibre: 10.5, addedSugar: 0, fat: 22.27 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 55, unit: g, priceOre: 1155 }

- id: ground-coriander
  name: { da: Stødt koriander, en: Ground coriander }
  foodDbCode: '775' # Coriander seed
  per100g: { kcal: 371.09, protein: 12.369, carb: 25.861, fibre: 29.12, addedSugar: 0, fat: 17.77 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.4
  regularPack: { packSize: 40, unit: g, priceOre: 1195 } # Estimated

- id: curry-powder
  name: { da: Karry, en: Curry powder }
  foodDbCode: '657' # Curry powder
  per100g: { kcal: 302.77, protein: 12.7, carb: 5.42, fibre: 53, addedSugar: 0, fat: 13.81 }
  allergens: [mustard, celery]
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 80, unit: g, priceOre: 525 }

- id: garam-masala
  name: { da: Garam masala, en: Garam masala }
  foodDbCode: '657' # Curry powder
  isApproximation: true
  per100g: { kcal: 302.77, protein: 12.7, carb: 5.42, fibre: 53, addedSugar: 0, fat: 13.81 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 40, unit: g, priceOre: 1295 } # Estimated

- id: turmeric
  name: { da: Gurkemeje, en: Turmeric }
  foodDbCode: '657' # Curry powder
  isApproximation: true
  per100g: { kcal: 302.77, protein: 12.7, carb: 5.42, fibre: 53, addedSugar: 0, fat: 13.81 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.55
  regularPack: { packSize: 70, unit: g, priceOre: 1050 }

- id: chili-flakes
  name: { da: Chiliflager, en: Chilli flakes }
  foodDbCode: '657' # Curry powder
  isApproximation: true
  per100g: { kcal: 302.77, protein: 12.7, carb: 5.42, fibre: 53, addedSugar: 0, fat: 13.81 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.4
  regularPack: { packSize: 55, unit: g, priceOre: 1000 }

- id: cinnamon
  name: { da: Kanel, en: Ground cinnamon }
  foodDbCode: '1096' # Cinnamon stick
  per100g: { kcal: 245.6, protein: 4, carb: 28.06, fibre: 53.1, addedSugar: 0, fat: 1.24 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.5
  regularPack: { packSize: 55, unit: g, priceOre: 675 }

- id: cardamom
  name: { da: Kardemomme, en: Ground cardamom }
  foodDbCode: '775' # Coriander seed
  isApproximation: true
  per100g: { kcal: 371.09, protein: 12.369, carb: 25.861, fibre: 29.12, addedSugar: 0, fat: 17.77 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.4
  regularPack: { packSize: 55, unit: g, priceOre: 2495 }

- id: nutmeg
  name: { da: Muskatnød, en: Nutmeg }
  foodDbCode: '1157' # Nutmeg, whole
  per100g: { kcal: 506.59, protein: 6, carb: 28.55, fibre: 20.8, addedSugar: 0, fat: 36.31 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.45
  regularPack: { packSize: 40, unit: g, priceOre: 1000 }

- id: allspice
  name: { da: Allehånde, en: Ground allspice }
  foodDbCode: '236' # Pepper, black
  isApproximation: true
  per100g: { kcal: 303.94, protein: 10.95, carb: 44.45, fibre: 26.5, addedSugar: 0, fat: 3.26 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.4
  regularPack: { packSize: 20, unit: g, priceOre: 1195 }

- id: dried-oregano
  name: { da: Tørret oregano, en: Dried oregano }
  foodDbCode: '765' # Dill weed, dried
  isApproximation: true
  per100g: { kcal: 318.5, protein: 19.962, carb: 43.888, fibre: 11.93, addedSugar: 0, fat: 4.36 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.2
  regularPack: { packSize: 15, unit: g, priceOre: 400 }

- id: dried-thyme
  name: { da: Tørret timian, en: Dried thyme }
  foodDbCode: '765' # Dill weed, dried
  isApproximation: true
  per100g: { kcal: 318.5, protein: 19.962, carb: 43.888, fibre: 11.93, addedSugar: 0, fat: 4.36 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.2
  regularPack: { packSize: 40, unit: g, priceOre: 975 }

- id: dried-rosemary
  name: { da: Tørret rosmarin, en: Dried rosemary }
  foodDbCode: '765' # Dill weed, dried
  isApproximation: true
  per100g: { kcal: 318.5, protein: 19.962, carb: 43.888, fibre: 11.93, addedSugar: 0, fat: 4.36 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.25
  regularPack: { packSize: 40, unit: g, priceOre: 1200 }

- id: dried-basil
  name: { da: Tørret basilikum, en: Dried basil }
  foodDbCode: '765' # Dill weed, dried
  isApproximation: true
  per100g: { kcal: 318.5, protein: 19.962, carb: 43.888, fibre: 11.93, addedSugar: 0, fat: 4.36 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.2
  regularPack: { packSize: 25, unit: g, priceOre: 495 }

- id: bay-leaf
  name: { da: Laurbærblade, en: Bay leaves }
  foodDbCode: '765' # Dill weed, dried
  isApproximation: true
  per100g: { kcal: 318.5, protein: 19.962, carb: 43.888, fibre: 11.93, addedSugar: 0, fat: 4.36 }
  isStaple: true
  isShelfStable: true
  gramsPerPiece: 0.2
  regularPack: { packSize: 8, unit: g, priceOre: 795 } # Estimated

- id: vegetable-stock-cube
  name: { da: Grøntsagsbouillon, en: Vegetable stock cubes }
  foodDbCode: '1253' # Bouillon, beef, concentrated, cube
  isApproximation: true
  per100g: { kcal: 160, protein: 17, carb: 15.8, fibre: 0, addedSugar: 3.95, fat: 3.2 }
  allergens: [celery]
  isStaple: true
  isShelfStable: true
  gramsPerPiece: 10
  regularPack: { packSize: 10, unit: pcs, priceOre: 550 }

- id: olive-oil
  name: { da: Olivenolie, en: Olive oil }
  foodDbCode: '1467' # Olive oil
  per100g: { kcal: 900, protein: 0, carb: 0, fibre: 0, addedSugar: 0, fat: 100 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.92
  regularPack: { packSize: 750, unit: ml, priceOre: 4995 }

- id: rapeseed-oil
  name: { da: Rapsolie, en: Rapeseed oil }
  foodDbCode: '1483' # Oil, rape seed (no eruca acid)
  per100g: { kcal: 900, protein: 0, carb: 0, fibre: 0, addedSugar: 0, fat: 100 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.92
  regularPack: { packSize: 1000, unit: ml, priceOre: 1909 }

- id: sesame-oil
  name: { da: Sesamolie, en: Sesame oil }
  foodDbCode: '1412' # Oil, sesame
  per100g: { kcal: 900, protein: 0, carb: 0, fibre: 0, addedSugar: 0, fat: 100 }
  allergens: [sesame]
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 0.92
  regularPack: { packSize: 250, unit: ml, priceOre: 3042 }

- id: vinegar
  name: { da: Eddike, en: Vinegar }
  foodDbCode: '226' # Vinegar
  per100g: { kcal: 19.6, protein: 0.4, carb: 0.4, fibre: 0, addedSugar: 0.6, fat: 0 }
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 1
  regularPack: { packSize: 1000, unit: ml, priceOre: 750 }

- id: balsamic-vinegar
  name: { da: Balsamico, en: Balsamic vinegar }
  foodDbCode: '226' # Vinegar
  isApproximation: true
  per100g: { kcal: 19.6, protein: 0.4, carb: 0.4, fibre: 0, addedSugar: 0.6, fat: 0 }
  allergens: [sulphites]
  isStaple: true
  isShelfStable: true
  gramsPerMilliliter: 1.06
  regularPack: { packSize: 250, unit: ml, priceOre: 895 }

- id: honey
  name: { da: Honning, en: Honey }
  foodDbCode: '1176' # Honey
  per100g: { kcal: 327.2, protein: 0.3, carb: 81.5, fibre: 0, addedSugar: 75.1, fat: 0 }
  origin: animal
  isSweetener: true
  isShelfStable: true
  gramsPerMilliliter: 1.4
  regularPack: { packSize: 425, unit: g, priceOre: 1909 }

- id: peanut-butter
  name: { da: Peanutbutter, en: Peanut butter }
  foodDbCode: '1162' # Peanut butter
  per100g: { kcal: 636.9, protein: 22.598, carb: 12.002, fibre: 7.6, addedSugar: 6.38, fat: 53.7 }
  allergens: [peanuts]
  isShelfStable: true
  gramsPerMilliliter: 1.05
  regularPack: { packSize: 300, unit: g, priceOre: 2595 }

- id: tahini
  name: { da: Tahin, en: Tahini }
  foodDbCode: '1699' # Tahini
  per100g: { kcal: 618, protein: 17.013, carb: 11.877, fibre: 9.3, addedSugar: 0, fat: 53.76 }
  allergens: [sesame]
  isShelfStable: true
  gramsPerMilliliter: 1
  regularPack: { packSize: 300, unit: g, priceOre: 2495 }

- id: pesto
  name: { da: Grøn pesto, en: Green pesto }
  foodDbCode: '1156' # Salad dressing, oil and vinegar
  isApproximation: true
  per100g: { kcal: 350.3, protein: 0.562, carb: 9.838, fibre: 0, addedSugar: 7.5, fat: 34.3 }
  allergens: [milk, nuts, eggs]
  origin: animal
  gramsPerMilliliter: 1
  regularPack: { packSize: 130, unit: g, priceOre: 716 }

- id: curry-paste
  name: { da: Rød karrypasta, en: Red curry paste }
  foodDbCode: '470' # Pepper, hot chili, canned
  isApproximation: true
  per100g: { kcal: 26.5, protein: 0.9, carb: 4.9, fibre: 1.2, addedSugar: 0, fat: 0.1 }
  allergens: [crustaceans, fish, soy] # Many brands contain shrimp paste, fish sauce or soy.
  isShelfStable: true
  gramsPerMilliliter: 1.05
  regularPack: { packSize: 110, unit: g, priceOre: 1191 }

- id: soy-sauce
  name: { da: Sojasauce, en: Soy sauce }
  foodDbCode: '92' # Soya sauce
  per100g: { kcal: 55.88, protein: 6.886, carb: 6.994, fibre: 0, addedSugar: 1.6, fat: 0.04 }
  allergens: [gluten, soy]
  isShelfStable: true
  gramsPerMilliliter: 1.15
  regularPack: { packSize: 250, unit: ml, priceOre: 1050 }

- id: mustard
  name: { da: Sennep, en: Mustard }
  foodDbCode: '204' # Mustard, brown, ready made
  per100g: { kcal: 145.59, protein: 5, carb: 14.43, fibre: 3.2, addedSugar: 3, fat: 6.83 }
  allergens: [mustard, sulphites]
  isShelfStable: true
  gramsPerMilliliter: 1.05
  regularPack: { packSize: 370, unit: g, priceOre: 1295 }

- id: mayonnaise
  name: { da: Mayonnaise, en: Mayonnaise }
  foodDbCode: '1009' # Mayonnaise
  per100g: { kcal: 729.975, protein: 1.1, carb: 1.405, fibre: 0, addedSugar: 0.1, fat: 79.995 }
  allergens: [eggs, mustard]
  origin: animal
  isShelfStable: true
  gramsPerMilliliter: 0.95
  regularPack: { packSize: 400, unit: g, priceOre: 1212 }

- id: olives
  name: { da: Oliven, en: Olives }
  foodDbCode: '251' # Olives, black, without stones, in brine
  per100g: { kcal: 171.2, protein: 1, carb: 0, fibre: 6.2, addedSugar: 0, fat: 17.2 }
  isShelfStable: true
  gramsPerPiece: 3
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 140, unit: g, priceOre: 1216 }

- id: capers
  name: { da: Kapers, en: Capers }
  foodDbCode: '371' # Olives, green, pickled, canned
  isApproximation: true
  per100g: { kcal: 134.1, protein: 1.133, carb: 4.867, fibre: 2.4, addedSugar: 0, fat: 11.7 }
  isShelfStable: true
  gramsPerMilliliter: 0.6
  regularPack: { packSize: 60, unit: g, priceOre: 789 }

- id: pickled-gherkins
  name: { da: Syltede agurker, en: Pickled gherkins }
  foodDbCode: '404' # Gherkin, pickled
  per100g: { kcal: 58.3, protein: 0.331, carb: 11.769, fibre: 1.8, addedSugar: 10, fat: 0.7 }
  allergens: [mustard]
  isShelfStable: true
  gramsPerPiece: 35
  regularPack: { packSize: 400, unit: g, priceOre: 1485 }

- id: pickled-beetroot
  name: { da: Syltede rødbeder, en: Pickled beetroot }
  foodDbCode: '621' # Beet, red, canned
  per100g: { kcal: 60.3, protein: 1, carb: 12.4, fibre: 2, addedSugar: 11.9, fat: 0.3 }
  isShelfStable: true
  regularPack: { packSize: 480, unit: g, priceOre: 1450 }
