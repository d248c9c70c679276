import type { PlanDish, WeekPlan } from '../schemas/week-plan';
import type { FixedFreezerPortions } from './build-plan';
import type { KeptDish } from './search/search-problem';

/** A stored plan, with the dishes that anyone in the household has marked as cooked. */
export interface PlanProgress {
  plan: WeekPlan;
  cookedRecipeIds: readonly string[];
}

/** Returns the cooked dishes, and the others for which `isKept` returns true. */
export function listKeptDishes(
  { plan, cookedRecipeIds }: PlanProgress,
  isKept: (dish: PlanDish) => boolean,
): KeptDish[] {
  return plan.dishes.flatMap((dish) => {
    const { position, recipeId, swapped, isFromFreezer } = dish;
    const isCooked = cookedRecipeIds.includes(recipeId);
    return isCooked || isKept(dish)
      ? [{ position, recipeId, swapped, isFromFreezer, isCooked }]
      : [];
  });
}

export function getFixedFreezerPortions({
  plan,
  cookedRecipeIds,
}: PlanProgress): FixedFreezerPortions {
  const cookedDishes = plan.dishes.filter(({ recipeId }) => cookedRecipeIds.includes(recipeId));
  return new Map(cookedDishes.map(({ recipeId, freezerPortions }) => [recipeId, freezerPortions]));
}
