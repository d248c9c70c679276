import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import type { StoreComparison } from '../api/plan';
import type { WeekPlan } from '../schemas/week-plan';
import { buildPlan, getPlanSelection } from './build-plan';
import type { PlanContext } from './plan-context';
import { listStoreSets } from './search/store-search';

/** Prices the plan's dishes and amounts in the best set of one fewer and of one more store. */
export function compareStoreCounts(context: PlanContext, plan: WeekPlan): StoreComparison {
  const selection = getPlanSelection(plan);
  const freezerPortions = new Map(plan.dishes.map((dish) => [dish.recipeId, dish.freezerPortions]));

  function findBestStoreSet(storeCount: number): StoreComparison['oneMore'] {
    if (storeCount < 1) return null;
    const options = listStoreSets(context.availableStoreIds, storeCount).map((storeIds) => {
      const { totalOre } = buildPlan(context, { ...selection, storeIds }, freezerPortions);
      return { storeIds, totalOre, totalChangeOre: totalOre - plan.totalOre };
    });
    return minBy(options, 'totalOre') ?? null;
  }

  const storeCount = Math.max(1, uniq(plan.items.map(({ storeId }) => storeId)).length);
  return { oneFewer: findBestStoreSet(storeCount - 1), oneMore: findBestStoreSet(storeCount + 1) };
}
