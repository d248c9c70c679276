import { z } from 'zod';
import {
  catalogIdSchema,
  dayIndexSchema,
  entityIdSchema,
  isoDateSchema,
  oreSchema,
  timestampSchema,
  weekIdSchema,
} from './common';
import { allergenSchema, ingredientSchema, nutritionSchema } from './ingredient';
import { personSchema } from './person';
import { planNoticeSchema } from './plan-notice';
import { planningSettingsSchema } from './planning-settings';
import { offerReferenceSchema, priceOptionTableSchema, purchaseLineSchema } from './price';
import { mealTypeSchema, recipeSchema } from './recipe';
import { storeIdSchema } from './store';

/** A `packedLunch` position exists only after that packed lunch has been swapped. */
export const DISH_POSITIONS = [
  'dinnerA',
  'dinnerB',
  'dinnerC',
  'dinnerD',
  'breakfastA',
  'breakfastB',
  'lunchA',
  'lunchB',
  'snackA',
  'snackB',
  'dessert',
  'packedLunchA',
  'packedLunchB',
] as const;
export const dishPositionSchema = z.enum(DISH_POSITIONS);
export type DishPosition = z.infer<typeof dishPositionSchema>;

export const MAX_GUEST_COUNT = 20;

/** `free` is three dinners; `full` is the paid week. */
export const planScopeSchema = z.enum(['free', 'full']);
export type PlanScope = z.infer<typeof planScopeSchema>;

const planModeSchema = z.enum(['balanced', 'cheapest']);
export type PlanMode = z.infer<typeof planModeSchema>;

export const planStatusSchema = z.enum(['generating', 'ready', 'active', 'archived']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

const slotSchema = z.object({
  day: dayIndexSchema,
  meal: mealTypeSchema,
  /** The dish that fills the slot. */
  position: dishPositionSchema,
  recipeId: catalogIdSchema,
  /** `lunch` is a packed lunch. `freezer` is not a meal: it holds a cook day's extra portions. */
  role: z.enum(['cook', 'leftover', 'lunch', 'freezer']),
  /** Standard portions; 0 when nobody eats the meal at home. */
  portions: z.number().nonnegative(),
  swapped: z.boolean(),
  /** True when the portions come from an earlier week's freezer stock. */
  isFromFreezer: z.boolean(),
  personIds: z.array(entityIdSchema),
  guestCount: z.int().nonnegative(),
});
export type Slot = z.infer<typeof slotSchema>;

const dishChoiceSchema = z.object({
  position: dishPositionSchema,
  recipeId: catalogIdSchema,
  swapped: z.boolean(),
  /** True when the whole dish comes from freezer stock, so nothing is bought or cooked for it. */
  isFromFreezer: z.boolean(),
});
export type DishChoice = z.infer<typeof dishChoiceSchema>;

const ingredientCostSchema = z.object({
  ingredientId: catalogIdSchema,
  /** The share of the packs that one standard portion uses. */
  portionCostOre: oreSchema,
  /** The share of the packs that all of the dish's portions use. */
  costOre: oreSchema,
  /** `costOre` at the regular price. */
  regularCostOre: oreSchema,
  /** Null at the regular price, which is an estimate. */
  deal: offerReferenceSchema.extend({ storeId: storeIdSchema }).nullable(),
});
export type IngredientCost = z.infer<typeof ingredientCostSchema>;

const planDishSchema = dishChoiceSchema.extend({
  /** Standard portions in all of the dish's slots, including `freezerPortions`. */
  portions: z.number().nonnegative(),
  freezerPortions: z.int().nonnegative(),
  pricePerPortionOre: oreSchema,
  /** Per standard portion. */
  nutrition: nutritionSchema,
  allergens: z.array(allergenSchema),
  fridgeLifeDays: z.int().positive(),
  ingredientCosts: z.array(ingredientCostSchema),
});
export type PlanDish = z.infer<typeof planDishSchema>;

export const weekAdjustmentsSchema = z.object({
  /** Earlier days get no portions. Null until the user has chosen, which counts as Monday. */
  startDay: dayIndexSchema.nullable(),
  awayDays: z.array(dayIndexSchema).max(7),
  /** Guests at a day's dinner, who eat one standard portion each. */
  guests: z
    .array(z.object({ day: dayIndexSchema, count: z.int().min(1).max(MAX_GUEST_COUNT) }))
    .max(7)
    .refine((guests) => new Set(guests.map(({ day }) => day)).size === guests.length, {
      error: 'guest days must be unique',
    }),
});
export type WeekAdjustments = z.infer<typeof weekAdjustmentsSchema>;

export const NO_ADJUSTMENTS: WeekAdjustments = { startDay: null, awayDays: [], guests: [] };

/** A person's average day at home. The targets are scaled by `plannedShare`. */
const personNutritionSchema = z.object({
  personId: entityIdSchema,
  portionFactor: z.number(),
  /** The share of a day's energy that the planned meals stand for; 1 when all are eaten at home. */
  plannedShare: z.number(),
  kcal: z.number(),
  proteinG: z.number(),
  fibreG: z.number(),
  kcalTarget: z.number(),
  proteinTargetG: z.number(),
  fibreTargetG: z.number(),
});
export type PersonNutrition = z.infer<typeof personNutritionSchema>;

/** The state before the last swap or cheapest week. */
const undoStateSchema = z.object({
  mode: planModeSchema,
  storeIds: z.array(storeIdSchema),
  choices: z.array(dishChoiceSchema),
});
export type UndoState = z.infer<typeof undoStateSchema>;

/** A plan stores no status: `getPlanStatus` derives it from the clock. */
export const weekPlanSchema = z.object({
  schemaVersion: z.literal(1),
  /** `${userId}_${weekId}` */
  id: z.string(),
  /** The household's owner, whose id is also the household's id. */
  userId: entityIdSchema,
  weekId: weekIdSchema,
  scope: planScopeSchema,
  mode: planModeSchema,
  /** Increases with every write. */
  revision: z.int().positive(),
  createdAt: timestampSchema,
  shoppingDate: isoDateSchema,
  /** The stores to visit. Goods at the regular price are bought in the first one. */
  storeIds: z.array(storeIdSchema).min(1),
  adjustments: weekAdjustmentsSchema,
  slots: z.array(slotSchema),
  dishes: z.array(planDishSchema),
  /** Excludes staples. Empty in a response to a free user. */
  items: z.array(purchaseLineSchema),
  /** The ingredients under "Check that you have". */
  stapleIds: z.array(catalogIdSchema),
  totalOre: oreSchema,
  baselineOre: oreSchema,
  /** How far `totalOre` exceeds `settings.weeklyBudgetOre`, or 0. */
  overBudgetOre: oreSchema,
  personNutrition: z.array(personNutritionSchema),
  notices: z.array(planNoticeSchema),
  /** Null when there is nothing to undo. */
  undoState: undoStateSchema.nullable(),
  /** The dishes that consecutive requests for a different plan have replaced, oldest first. */
  rejectedRecipeIds: z.array(catalogIdSchema).optional(),

  // A snapshot of the inputs, so that later catalog and household changes do not affect the plan.
  settings: planningSettingsSchema,
  persons: z.array(personSchema),
  recipes: z.array(recipeSchema),
  ingredients: z.array(ingredientSchema),
  priceOptions: priceOptionTableSchema,
});
export type WeekPlan = z.infer<typeof weekPlanSchema>;

export function getPlanId(userId: string, weekId: string): string {
  return `${userId}_${weekId}`;
}
