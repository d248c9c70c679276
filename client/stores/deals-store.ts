import {
  getDealDishesEndpoint,
  getDealRecipeEndpoint,
  getDealsEndpoint,
  weekDealsSchema,
  type WeekDeals,
} from '@sparegryde/domain/api/deals';
import { listExclusions } from '@sparegryde/domain/planner/exclusions';
import type { Person } from '@sparegryde/domain/schemas/person';
import type { ApiClient } from '../services/api/api-client';
import { createResource, type Resource } from './resource';

async function loadDeals(api: ApiClient): Promise<WeekDeals> {
  const cachedDeals = dealsResource.getData();
  const { weekDeals } = await api.call(getDealsEndpoint, { revision: cachedDeals?.revision });
  const currentDeals = weekDeals ?? cachedDeals;
  if (currentDeals === null) {
    throw new Error('weekDeals must not be null in the response to a request without a revision');
  }
  return currentDeals;
}

export const dealsResource: Resource<WeekDeals> = createResource({
  name: 'deals',
  schemaVersion: 1,
  schema: weekDealsSchema,
  load: loadDeals,
});

/** Deletes the cached loyalty prices. The blank revision makes the next load fetch all deals. */
export function removeLoyaltyDeals(): void {
  const weekDeals = dealsResource.getData();
  if (weekDeals?.deals.some((deal) => deal.loyaltyOnly)) {
    const deals = weekDeals.deals.filter((deal) => !deal.loyaltyOnly);
    dealsResource.setData({ ...weekDeals, revision: '', deals });
  }
}

/** Includes the exclusions, so that a list from before a new allergy is never shown from the cache. */
export function getDealDishesKey(
  ingredientIds: readonly string[],
  persons: readonly Person[],
): string {
  return `${ingredientIds.join(',')} ${JSON.stringify(listExclusions(persons))}`;
}

/** The key comes from `getDealDishesKey`. */
export const dealDishesResource = createResource({
  name: 'deal-dishes',
  schemaVersion: 1,
  schema: getDealDishesEndpoint.responseSchema,
  load: (api, key) =>
    api.call(getDealDishesEndpoint, { ingredientIds: key.slice(0, key.indexOf(' ')) }),
});

/** The key is a recipe id. */
export const dealRecipeResource = createResource({
  name: 'deal-recipes',
  schemaVersion: 1,
  schema: getDealRecipeEndpoint.responseSchema,
  load: (api, recipeId) => api.call(getDealRecipeEndpoint, { recipeId }),
});
