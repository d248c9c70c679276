import sortBy from 'lodash/sortBy.js';
import type { SwapAlternative } from '../api/plan';
import type { DishPosition } from '../schemas/week-plan';
import { calculateCostChange } from './plan-progress';
import { getRecipeProfile, type RecipeProfile } from './planner-catalog';
import { MAX_DINNERS_PER_MAIN_INGREDIENT } from './search/constraints';
import {
  buildSwappedPlan,
  listAllowedSwaps,
  listNewlyMissedGoals,
  type Swap,
  type SwapContext,
} from './swap';
import { createSwapEstimator } from './swap-estimate';
import { isDinnerPosition } from './week-structure';

const MAX_ALTERNATIVE_COUNT = 30;

function lacksVariety(
  { context, progress }: SwapContext,
  position: DishPosition,
  profile: RecipeProfile,
): boolean {
  if (!isDinnerPosition(position)) return false;
  const otherDinners = progress.plan.dishes
    .filter((dish) => isDinnerPosition(dish.position) && dish.position !== position)
    .map(({ recipeId }) => getRecipeProfile(context.catalog, recipeId));
  const { dishFamily } = profile.recipe;
  if (dishFamily && otherDinners.some(({ recipe }) => recipe.dishFamily === dishFamily))
    return true;
  return (['mainProtein', 'mainStarch'] as const).some((key) => {
    const similarDinners = otherDinners.filter((other) => other[key] === profile[key]);
    return profile[key] !== undefined && similarDinners.length >= MAX_DINNERS_PER_MAIN_INGREDIENT;
  });
}

/** What a swap is ranked by: first as an estimate, then exactly. */
interface SwapRank {
  pricePerPortionOre: number;
  isFromFreezer: boolean;
  missedGoalCount: number;
  isMonotonous: boolean;
  weight: number;
  costOre: number;
}

function sortByRank<T extends { rank: SwapRank }>(entries: T[], isStudent: boolean): T[] {
  return sortBy(entries, [
    ({ rank }) => (isStudent ? rank.pricePerPortionOre : 0),
    ({ rank }) => !rank.isFromFreezer,
    ({ rank }) => rank.missedGoalCount,
    ({ rank }) => rank.isMonotonous,
    ({ rank }) => -rank.weight,
    ({ rank }) => rank.costOre,
  ]);
}

function listEstimatedSwaps(
  swapContext: SwapContext,
  position: DishPosition,
): { swap: Swap; rank: SwapRank }[] {
  const { context, progress, preferences } = swapContext;
  const estimateSwap = createSwapEstimator(context, progress, position);
  const entries = listAllowedSwaps(swapContext, position).map((swap) => {
    const profile = getRecipeProfile(context.catalog, swap.recipeId);
    const { pricePerPortionOre, addedCostOre } = estimateSwap(profile);
    const rank: SwapRank = {
      pricePerPortionOre: swap.isFromFreezer ? 0 : pricePerPortionOre,
      isFromFreezer: swap.isFromFreezer,
      missedGoalCount: 0,
      isMonotonous: lacksVariety(swapContext, position, profile),
      weight: preferences.weightByRecipeId.get(swap.recipeId) ?? 0,
      costOre: addedCostOre,
    };
    return { swap, rank };
  });
  return sortByRank(entries, context.settings.isStudent);
}

function createAlternative(
  swapContext: SwapContext,
  swap: Swap,
  isLiked: boolean,
): SwapAlternative | null {
  const { context, progress } = swapContext;
  const plan = buildSwappedPlan(swapContext, swap);
  const dish = plan?.dishes.find(({ position }) => position === swap.position);
  if (!plan || !dish) return null;
  return {
    recipeId: swap.recipeId,
    name: getRecipeProfile(context.catalog, swap.recipeId).recipe.name,
    isFromFreezer: swap.isFromFreezer,
    totalChangeOre: calculateCostChange(progress, plan),
    pricePerPortionOre: dish.pricePerPortionOre,
    kcalPerPortion: Math.round(dish.nutrition.kcal),
    dealCount: dish.ingredientCosts.filter(({ deal }) => deal !== null).length,
    isLiked,
    missedGoals: listNewlyMissedGoals(progress.plan, plan),
  };
}

/**
 * Returns the best swaps for `position`. Freezer stock comes first, then dishes that keep the
 * week's goals and variety, then liked ones, each by the change to the total. A student sees the
 * lowest price per portion first. Building a week is slow, so the swaps are built in their estimated
 * order until enough of them keep the goals; the returned figures are exact.
 */
export function listSwapAlternatives(
  swapContext: SwapContext,
  position: DishPosition,
): SwapAlternative[] {
  const entries: { alternative: SwapAlternative; rank: SwapRank }[] = [];
  for (const { swap, rank } of listEstimatedSwaps(swapContext, position)) {
    const alternative = createAlternative(swapContext, swap, rank.weight > 0);
    if (!alternative) continue;
    const { pricePerPortionOre, missedGoals, totalChangeOre } = alternative;
    entries.push({
      alternative,
      rank: {
        ...rank,
        pricePerPortionOre,
        missedGoalCount: missedGoals.length,
        costOre: totalChangeOre,
      },
    });
    const goalKeepingCount = entries.filter((entry) => entry.rank.missedGoalCount === 0).length;
    if (goalKeepingCount === MAX_ALTERNATIVE_COUNT) break;
  }
  return sortByRank(entries, swapContext.context.settings.isStudent)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ alternative }) => alternative);
}
