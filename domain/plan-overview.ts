import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { roundOre } from './money';
import type { IngredientCost, WeekPlan } from './schemas/week-plan';

export type CostPair = Pick<IngredientCost, 'costOre' | 'regularCostOre'>;

/** An offer that a plan buys, summed over the dishes that use it. */
export interface PlanDeal extends CostPair {
  ingredientId: string;
  deal: NonNullable<IngredientCost['deal']>;
  recipeIds: string[];
}

/** Returns the mean price of the plan's portions, or 0 when it has none. */
export function calculateAveragePortionPriceOre({ dishes }: WeekPlan): number {
  const portionCount = sumBy(dishes, 'portions');
  if (portionCount === 0) return 0;
  return roundOre(sumBy(dishes, (dish) => dish.pricePerPortionOre * dish.portions) / portionCount);
}

/** Lists the offers that the plan's dishes use, the largest saving first. */
export function listPlanDeals({ dishes }: WeekPlan): PlanDeal[] {
  const dealByIngredientId = new Map<string, PlanDeal>();
  for (const { recipeId, portions, ingredientCosts } of dishes) {
    if (portions === 0) continue;
    for (const { ingredientId, deal, costOre, regularCostOre } of ingredientCosts) {
      if (deal === null) continue;
      const previous = dealByIngredientId.get(ingredientId);
      dealByIngredientId.set(ingredientId, {
        ingredientId,
        deal,
        costOre: costOre + (previous?.costOre ?? 0),
        regularCostOre: regularCostOre + (previous?.regularCostOre ?? 0),
        recipeIds: [...new Set([...(previous?.recipeIds ?? []), recipeId])],
      });
    }
  }
  return sortBy([...dealByIngredientId.values()], (deal) => deal.costOre - deal.regularCostOre);
}

/** Returns how far the cost is below the estimated regular cost, in whole percent; never negative. */
export function calculateSavingPercent({ costOre, regularCostOre }: CostPair): number {
  return regularCostOre > costOre ? Math.round((1 - costOre / regularCostOre) * 100) : 0;
}
