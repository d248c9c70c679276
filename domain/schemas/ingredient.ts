import { z } from 'zod';
import { catalogIdSchema, localizedTextSchema, oreSchema, packUnitSchema } from './common';
import { aisleSchema } from './store';

/** The 14 allergens of Regulation (EU) No 1169/2011, Annex II. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export const allergenSchema = z.enum(ALLERGENS);
export type Allergen = z.infer<typeof allergenSchema>;

/** Energy in kcal; every other field in grams. */
export const nutritionSchema = z.strictObject({
  kcal: z.number().nonnegative(),
  protein: z.number().nonnegative(),
  carb: z.number().nonnegative(),
  fibre: z.number().nonnegative(),
  addedSugar: z.number().nonnegative(),
  fat: z.number().nonnegative(),
});
export type Nutrition = z.infer<typeof nutritionSchema>;

export const ingredientSchema = z.object({
  id: catalogIdSchema,
  name: localizedTextSchema,
  /** The `food_id` of the Frida record that `per100g` comes from. */
  foodDbCode: z.string().min(1),
  /** True when Frida lacks this food and `foodDbCode` names the nearest one. */
  isApproximation: z.boolean().default(false),
  /** Per 100 g of the edible part. */
  per100g: nutritionSchema,
  /** Quantities are as purchased; this share is left after peeling, boning or draining. */
  edibleFraction: z.number().positive().max(1).default(1),
  aisle: aisleSchema,
  processed: z.boolean().default(false),
  allergens: z.array(allergenSchema).default([]),
  /** `animal` is dairy, egg and honey, which a vegetarian diet allows. */
  origin: z.enum(['plant', 'animal', 'meat', 'fish', 'shellfish']).default('plant'),
  isSweetener: z.boolean().default(false),
  /** Salt, spices, oil, vinegar and flour: listed for checking, outside the week's total. */
  isStaple: z.boolean().default(false),
  /** True when an opened pack keeps until a later week. */
  isShelfStable: z.boolean().default(false),
  /** Set for raw fish and meat; selects the limit for refrigerated storage before cooking. */
  rawCategory: z.enum(['fish', 'mince', 'meat']).optional(),
  proteinGroup: z
    .enum(['beef', 'pork', 'poultry', 'fish', 'shellfish', 'egg', 'cheese', 'legume', 'tofu'])
    .optional(),
  starchGroup: z.enum(['potato', 'pasta', 'rice', 'noodles', 'grain', 'bread']).optional(),
  gramsPerPiece: z.number().positive().optional(),
  gramsPerSlice: z.number().positive().optional(),
  gramsPerMilliliter: z.number().positive().optional(),
  /** The smallest realistic purchase when the ingredient is sold by weight as a whole cut. */
  minimumWeightG: z.number().positive().optional(),
  /** An estimate that is valid in every store. */
  regularPack: z.strictObject({
    packSize: z.number().positive(),
    unit: packUnitSchema,
    priceOre: oreSchema,
  }),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

export type IngredientMap = ReadonlyMap<string, Ingredient>;
