import sumBy from 'lodash/sumBy.js';
import { calculatePlanNeeds, listCookingSessions } from '../pricing/needs';
import { calculatePurchase } from '../pricing/purchase';
import type { PlanDish, WeekPlan } from '../schemas/week-plan';
import { getDateInWeek } from '../week';
import type { FixedFreezerPortions } from './build-plan';
import type { KeptDish } from './search/search-problem';

/** What the household has already bought for the week, by ingredient id. */
export type PurchasedGrams = ReadonlyMap<string, number>;

/** A stored plan, with the dishes that anyone in the household has marked as cooked. */
export interface PlanProgress {
  plan: WeekPlan;
  cookedRecipeIds: readonly string[];
  /** Absent or empty before the household has begun to shop. */
  purchasedGrams?: PurchasedGrams;
}

/** Returns the recipes that were due to be cooked before `todayDate`. */
export function listPastRecipeIds({ weekId, slots }: WeekPlan, todayDate: string): string[] {
  return listCookingSessions(slots)
    .filter(({ day }) => getDateInWeek(weekId, day) < todayDate)
    .map(({ recipeId }) => recipeId);
}

/** Returns what is left to pay at the till for `plan`. */
function calculateRemainingOre(plan: WeekPlan, purchasedGrams?: PurchasedGrams): number {
  if (!purchasedGrams?.size) return plan.totalOre;
  return sumBy(calculatePlanNeeds(plan), ({ ingredient, grams }) => {
    if (ingredient.isStaple) return 0;
    const remainingGrams = Math.max(0, grams - (purchasedGrams.get(ingredient.id) ?? 0));
    const options = plan.priceOptions[ingredient.id] ?? [];
    return calculatePurchase(ingredient, remainingGrams, options).totalOre;
  });
}

/** Returns how much more the household pays when `changedPlan` replaces its plan. */
export function calculateCostChange(
  { plan, purchasedGrams }: PlanProgress,
  changedPlan: WeekPlan,
): number {
  return (
    calculateRemainingOre(changedPlan, purchasedGrams) - calculateRemainingOre(plan, purchasedGrams)
  );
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
