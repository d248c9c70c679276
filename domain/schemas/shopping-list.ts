import { z } from 'zod';
import {
  catalogIdSchema,
  entityIdSchema,
  isoDateSchema,
  localizedTextSchema,
  timestampSchema,
  weekIdSchema,
} from './common';
import { ingredientSchema } from './ingredient';
import { priceOptionSchema } from './price';
import { listEditSchema } from './shopping-change';
import { storeIdSchema } from './store';

export const MAX_OWN_ITEM_COUNT = 100;
/** Counts every key that has been set, including unticked and deleted ones. */
export const MAX_ENTRY_COUNT = 400;

const ingredientAmountSchema = z.object({ ingredientId: catalogIdSchema, grams: z.number() });
export type IngredientAmount = z.infer<typeof ingredientAmountSchema>;

const basisIngredientSchema = z.object({
  ingredient: ingredientSchema,
  options: z.array(priceOptionSchema),
  /** What the plan's dishes use; 0 for an ingredient that only a dinner club uses. */
  grams: z.number(),
  /** The part of `grams` that is used too late to be kept in the fridge. */
  freezeGrams: z.number(),
  recipeIds: z.array(catalogIdSchema),
});
export type BasisIngredient = z.infer<typeof basisIngredientSchema>;

const basisDishSchema = z.object({
  recipeId: catalogIdSchema,
  name: localizedTextSchema,
  portionAmounts: z.array(ingredientAmountSchema),
});
export type BasisDish = z.infer<typeof basisDishSchema>;

/** The part of the plan that the list's lines are calculated from. */
const listBasisSchema = z.object({
  shoppingDate: isoDateSchema,
  storeIds: z.array(storeIdSchema),
  ingredients: z.array(basisIngredientSchema),
  dishes: z.array(basisDishSchema),
});
export type ListBasis = z.infer<typeof listBasisSchema>;

/** The latest edit of one key. */
const listEntrySchema = z.object({
  edit: listEditSchema,
  updatedAt: timestampSchema,
  /** Null once that user's account is deleted. */
  updatedBy: entityIdSchema.nullable(),
});
export type ListEntry = z.infer<typeof listEntrySchema>;

/** What the household's previous list passes on. */
const carryOverSchema = z.object({
  untickedItems: z.array(z.object({ id: entityIdSchema, name: z.string() })),
  leftovers: z.array(ingredientAmountSchema),
});

export const listAddressSchema = z.object({ householdId: entityIdSchema, weekId: weekIdSchema });
export type ListAddress = z.infer<typeof listAddressSchema>;

/** A list stores no lines: `buildListView` derives them from `basis` and `entries`. */
export const shoppingListSchema = listAddressSchema.extend({
  /** Increases with every write. */
  revision: z.int().nonnegative(),
  /** Null until the week has a paid plan. */
  basis: listBasisSchema.nullable(),
  carryOver: carryOverSchema,
  entries: z.array(listEntrySchema),
});
export type ShoppingList = z.infer<typeof shoppingListSchema>;

export const storedShoppingListSchema = shoppingListSchema.extend({
  schemaVersion: z.literal(1),
  /** The most recent change ids, oldest first. */
  appliedChangeIds: z.array(entityIdSchema),
  /** The distinct `updatedBy` values, by which a deleted user's lists are found. */
  editorIds: z.array(entityIdSchema),
});
export type StoredShoppingList = z.infer<typeof storedShoppingListSchema>;

export function getListId({ householdId, weekId }: ListAddress): string {
  return `${householdId}_${weekId}`;
}
