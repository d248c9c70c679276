import type { PackUnit } from '../schemas/common';
import type { Ingredient } from '../schemas/ingredient';
import { createTestIngredient } from './builders';

type IngredientRow = [
  id: string,
  danishName: string,
  englishName: string,
  per100g: [kcal: number, protein: number, carb: number, fibre: number],
  regularPack: [packSize: number, unit: PackUnit, priceOre: number],
  fields: Partial<Ingredient>,
];

// prettier-ignore
const INGREDIENT_ROWS: IngredientRow[] = [
  ['minced-beef', 'Hakket oksekød', 'Minced beef', [190, 20, 0, 0], [400, 'g', 5000], { aisle: 'meat-fish', origin: 'meat', rawCategory: 'mince', proteinGroup: 'beef' }],
  ['chicken-breast', 'Kyllingebryst', 'Chicken breast', [110, 23, 0, 0], [450, 'g', 4500], { aisle: 'meat-fish', origin: 'meat', rawCategory: 'meat', proteinGroup: 'poultry' }],
  ['salmon', 'Laks', 'Salmon', [210, 20, 0, 0], [225, 'g', 4500], { aisle: 'meat-fish', origin: 'fish', rawCategory: 'fish', proteinGroup: 'fish', allergens: ['fish'] }],
  ['cod', 'Torsk', 'Cod', [80, 18, 0, 0], [400, 'g', 6000], { aisle: 'frozen', origin: 'fish', proteinGroup: 'fish', allergens: ['fish'] }],
  ['egg', 'Æg', 'Eggs', [140, 12, 1, 0], [10, 'pcs', 3000], { aisle: 'dairy', origin: 'animal', proteinGroup: 'egg', allergens: ['eggs'], gramsPerPiece: 55 }],
  ['milk', 'Mælk', 'Milk', [45, 3.5, 5, 0], [1000, 'ml', 1200], { aisle: 'dairy', origin: 'animal', allergens: ['milk'], gramsPerMilliliter: 1 }],
  ['skyr', 'Skyr', 'Skyr', [60, 11, 4, 0], [1000, 'g', 3000], { aisle: 'dairy', origin: 'animal', allergens: ['milk'] }],
  ['firm-cheese', 'Ost', 'Cheese', [340, 25, 0, 0], [400, 'g', 4000], { aisle: 'dairy', origin: 'animal', proteinGroup: 'cheese', allergens: ['milk'] }],
  ['lentils', 'Linser', 'Lentils', [330, 24, 50, 12], [500, 'g', 1800], { aisle: 'dry-goods', proteinGroup: 'legume', isShelfStable: true }],
  ['chickpeas', 'Kikærter', 'Chickpeas', [120, 7, 16, 6], [400, 'g', 800], { aisle: 'canned', proteinGroup: 'legume' }],
  ['pasta', 'Pasta', 'Pasta', [360, 12, 72, 3], [500, 'g', 900], { aisle: 'dry-goods', starchGroup: 'pasta', allergens: ['gluten'], isShelfStable: true }],
  ['rice', 'Ris', 'Rice', [355, 8, 78, 1], [1000, 'g', 1600], { aisle: 'dry-goods', starchGroup: 'rice', isShelfStable: true }],
  ['oats', 'Havregryn', 'Oats', [370, 13, 58, 10], [1000, 'g', 1200], { aisle: 'dry-goods', starchGroup: 'grain', allergens: ['gluten'], isShelfStable: true }],
  ['rye-bread', 'Rugbrød', 'Rye bread', [220, 6, 38, 9], [1000, 'g', 1800], { aisle: 'bread', starchGroup: 'bread', allergens: ['gluten'] }],
  ['potato', 'Kartofler', 'Potatoes', [75, 2, 16, 1.5], [2000, 'g', 2000], { starchGroup: 'potato' }],
  ['carrot', 'Gulerødder', 'Carrots', [36, 1, 7, 3], [1000, 'g', 1200], { gramsPerPiece: 80 }],
  ['onion', 'Løg', 'Onions', [40, 1, 8, 2], [1000, 'g', 1200], { gramsPerPiece: 100 }],
  ['apple', 'Æbler', 'Apples', [55, 0, 12, 2], [1000, 'g', 2200], { gramsPerPiece: 150 }],
  ['banana', 'Bananer', 'Bananas', [90, 1, 20, 2], [1, 'pcs', 300], { gramsPerPiece: 120 }],
  ['canned-tomatoes', 'Hakkede tomater', 'Chopped tomatoes', [22, 1, 4, 1], [400, 'g', 600], { aisle: 'canned' }],
  ['pesto', 'Pesto', 'Pesto', [450, 5, 6, 2], [190, 'g', 900], { aisle: 'condiments', origin: 'animal', allergens: ['nuts', 'milk'] }],
  ['almonds', 'Mandler', 'Almonds', [600, 21, 7, 10], [200, 'g', 2500], { aisle: 'snacks', allergens: ['nuts'] }],
  ['sugar', 'Sukker', 'Sugar', [400, 0, 100, 0], [1000, 'g', 1200], { aisle: 'baking', isSweetener: true }],
  ['rapeseed-oil', 'Rapsolie', 'Rapeseed oil', [900, 0, 0, 0], [1000, 'ml', 2000], { aisle: 'condiments', isStaple: true, gramsPerMilliliter: 0.92 }],
];

/** A small catalog with invented figures, for tests that must not depend on the real one. */
export const SAMPLE_INGREDIENTS: Ingredient[] = INGREDIENT_ROWS.map(
  ([id, da, en, [kcal, protein, carb, fibre], [packSize, unit, priceOre], fields]) => {
    const fat = Math.max(0, (kcal - 4 * (protein + carb)) / 9);
    const addedSugar = fields.isSweetener ? carb : 0;
    return createTestIngredient({
      id,
      name: { da, en },
      per100g: { kcal, protein, carb, fibre, addedSugar, fat },
      regularPack: { packSize, unit, priceOre },
      ...fields,
    });
  },
);
