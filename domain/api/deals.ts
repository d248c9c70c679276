import { z } from 'zod';
import { catalogIdSchema } from '../schemas/common';
import { dealSchema } from '../schemas/deal';
import { allergenSchema, nutritionSchema } from '../schemas/ingredient';
import { recipeSchema } from '../schemas/recipe';
import { storeIdSchema } from '../schemas/store';
import { defineEndpoint } from './endpoint';
import { flyerStatusSchema } from './flyers';

export const weekDealsSchema = flyerStatusSchema.extend({
  /** Identifies the week, its import and whether loyalty prices are included. */
  revision: z.string(),
  /** The number of loyalty prices, by store, that a free user does not receive. */
  lockedPriceCounts: z.partialRecord(storeIdSchema, z.int().positive()),
  deals: z.array(dealSchema),
});
export type WeekDeals = z.infer<typeof weekDealsSchema>;

/** Returns the newest imported week. `weekDeals` is null when `revision` is still current. */
export const getDealsEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/deals',
  access: 'user',
  requestSchema: z.strictObject({ revision: z.string().max(64).optional() }),
  responseSchema: z.object({ weekDeals: weekDealsSchema.nullable() }),
});

const dishSummarySchema = recipeSchema.pick({ id: true, name: true, mealType: true }).extend({
  kcalPerPortion: z.number(),
});
export type DishSummary = z.infer<typeof dishSummarySchema>;

/** Returns the dishes that the household may eat, those that use the most of the ingredients first. */
export const getDealDishesEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/deals/dishes',
  access: 'user',
  requestSchema: z.strictObject({
    /** Catalog ids, separated by commas. */
    ingredientIds: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(catalogIdSchema).max(50)),
  }),
  responseSchema: z.object({ dishes: z.array(dishSummarySchema) }),
});

/** Returns a dish from the catalog, for reading one that is not in the plan. */
export const getDealRecipeEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/deals/recipe',
  access: 'user',
  requestSchema: z.strictObject({ recipeId: catalogIdSchema }),
  responseSchema: z.object({
    recipe: recipeSchema,
    /** Per standard portion. */
    nutrition: nutritionSchema,
    allergens: z.array(allergenSchema),
  }),
});
