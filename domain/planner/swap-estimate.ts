import sumBy from 'lodash/sumBy.js';
import type { DishPosition } from '../schemas/week-plan';
import { addPortions, calculateAddedCost, listIngredientCosts, type Basket } from './basket';
import type { PlanContext } from './plan-context';
import type { PlanProgress } from './plan-progress';
import { getRecipeProfile, type RecipeProfile } from './planner-catalog';
import { listPlannedMeals, sumPortions } from './slots';

export interface SwapEstimate {
  pricePerPortionOre: number;
  addedCostOre: number;
}

/**
 * Returns a function that prices a recipe at `position` without building the week. It is an estimate
 * because it leaves the other dishes' freezer portions as they are.
 */
export function createSwapEstimator(
  context: PlanContext,
  { plan, purchasedGrams = new Map() }: PlanProgress,
  position: DishPosition,
): (profile: RecipeProfile) => SwapEstimate {
  const prices = context.getPriceBook(plan.storeIds);
  const emptyBasket: Basket = { gramsByIngredientId: new Map(), prices };
  // What is already bought is a negative need, which the dishes use up at no cost.
  const boughtNeeds = [...purchasedGrams].map(([id, grams]) => [id, -grams] as const);
  const basket: Basket = { gramsByIngredientId: new Map(boughtNeeds), prices };
  for (const dish of plan.dishes) {
    if (dish.position === position || dish.isFromFreezer) continue;
    addPortions(basket, getRecipeProfile(context.catalog, dish.recipeId), dish.portions);
  }
  const meals = listPlannedMeals(context, [...plan.dishes.map((dish) => dish.position), position]);
  const portions = sumPortions(meals, position);

  return (profile) => ({
    pricePerPortionOre: sumBy(listIngredientCosts(emptyBasket, profile, 1), 'portionCostOre'),
    addedCostOre: calculateAddedCost(basket, profile, portions),
  });
}
