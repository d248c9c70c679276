import { z } from 'zod';
import { catalogIdSchema, localizedTextSchema } from './common';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack', 'dessert'] as const;
export const mealTypeSchema = z.enum(MEAL_TYPES);
export type MealType = z.infer<typeof mealTypeSchema>;

const recipeUnitSchema = z.enum(['g', 'ml', 'pcs', 'tbsp', 'tsp', 'clove', 'slice']);
export type RecipeUnit = z.infer<typeof recipeUnitSchema>;

const recipeIngredientSchema = z.strictObject({
  ingredientId: catalogIdSchema,
  /** The quantity as purchased, for `servingsBase` standard portions. */
  qty: z.number().positive(),
  unit: recipeUnitSchema,
  /** A preferred variety, such as "red" for lentils. */
  note: localizedTextSchema.optional(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

const equipmentSchema = z.enum(['oven', 'pot', 'pan', 'none']);
export type Equipment = z.infer<typeof equipmentSchema>;

/** A step is `activeMin` of hands-on work followed by `passiveMin` of unattended time. */
export const stepSchema = z.strictObject({
  /** Unique within its recipe. */
  id: catalogIdSchema,
  text: localizedTextSchema,
  activeMin: z.int().positive(),
  passiveMin: z.int().nonnegative().default(0),
  equipment: equipmentSchema.default('none'),
  /** Conventional oven. Required when `equipment` is `oven`; preheating is not a step. */
  ovenTemperatureC: z.int().min(50).max(275).optional(),
  dependsOn: z.array(catalogIdSchema).default([]),
  ingredientIds: z.array(catalogIdSchema).default([]),
  /** The share of an ingredient that this step uses, where the recipe divides it. Default 1. */
  ingredientShares: z.record(catalogIdSchema, z.number().positive().max(1)).default({}),
});
export type Step = z.infer<typeof stepSchema>;

export const recipeSchema = z.strictObject({
  id: catalogIdSchema,
  name: localizedTextSchema,
  description: localizedTextSchema,
  mealType: mealTypeSchema,
  /** Shared by variants of one dinner, such as two pea soups. The planner picks one a week. */
  dishFamily: catalogIdSchema.optional(),
  servingsBase: z.int().positive(),
  /** `batch` is cooked once and stored; `assemble` takes at most 10 minutes and no cooking. */
  preparation: z.enum(['batch', 'assemble']),
  freezable: z.boolean(),
  /** Every portion is kept in the freezer and eaten without thawing. Requires `freezable`. */
  servedFrozen: z.boolean().optional(),
  vegetarian: z.boolean(),
  fish: z.boolean(),
  childFriendly: z.boolean().default(false),
  ingredients: z.array(recipeIngredientSchema).min(1),
  steps: z.array(stepSchema).min(1),
  /** How to reheat or serve a stored portion. */
  reheating: localizedTextSchema,
});
export type Recipe = z.infer<typeof recipeSchema>;
