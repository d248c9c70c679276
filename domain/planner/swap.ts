import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';
import type { SwapAlternative } from '../api/plan';
import type { DishChoice, DishPosition, WeekPlan } from '../schemas/week-plan';
import { buildPlan, getPlanSelection } from './build-plan';
import { isCoveredByStock, type FreezerStock } from './freezer-stock';
import { getMissedGoals } from './notices';
import type { PlanContext } from './plan-context';
import { calculateCostChange, getFixedFreezerPortions, type PlanProgress } from './plan-progress';
import { getRecipeProfile, type RecipeProfile } from './planner-catalog';
import { listPositionProfiles, MAX_DINNERS_PER_MAIN_INGREDIENT } from './search/constraints';
import type { Preferences } from './search/preferences';
import { listPlannedMeals, sumPortions } from './slots';
import { isDinnerPosition, MEAL_TYPE_BY_POSITION } from './week-structure';

const MAX_ALTERNATIVE_COUNT = 30;

export interface SwapContext {
  context: PlanContext;
  progress: PlanProgress;
  preferences: Preferences;
  freezerStock: FreezerStock;
}

export type Swap = Omit<DishChoice, 'swapped'>;

export function canServeFrozenDinner(position: DishPosition): boolean {
  return ['lunch', 'dinner'].includes(MEAL_TYPE_BY_POSITION[position]);
}

/** Returns the swaps that the exclusions, food safety and the freezer stock allow at `position`. */
function listAllowedSwaps(swapContext: SwapContext, position: DishPosition): Swap[] {
  const { context, progress, preferences, freezerStock } = swapContext;
  const { dishes } = progress.plan;
  const meals = listPlannedMeals(context, [...dishes.map((dish) => dish.position), position]);
  const visibleProfiles = context.allowedProfiles.filter(
    ({ recipe }) => !preferences.hiddenRecipeIds.has(recipe.id),
  );
  const portions = sumPortions(meals, position);
  const stockProfiles = visibleProfiles.filter(
    ({ recipe }) =>
      canServeFrozenDinner(position) &&
      portions > 0 &&
      isCoveredByStock(freezerStock, recipe.id, portions),
  );
  const cookedProfiles = listPositionProfiles(visibleProfiles, position, meals, true);
  return [
    ...stockProfiles.map(({ recipe }) => ({ position, recipeId: recipe.id, isFromFreezer: true })),
    ...cookedProfiles.map(({ recipe }) => ({
      position,
      recipeId: recipe.id,
      isFromFreezer: false,
    })),
  ].filter((swap) =>
    dishes.every(
      (dish) =>
        dish.recipeId !== swap.recipeId ||
        (dish.position === position && dish.isFromFreezer !== swap.isFromFreezer),
    ),
  );
}

function buildSwappedPlan({ context, progress }: SwapContext, swap: Swap): WeekPlan | null {
  const selection = getPlanSelection(progress.plan);
  const otherChoices = selection.choices.filter(({ position }) => position !== swap.position);
  const choices = [...otherChoices, { ...swap, swapped: true }];
  const plan = buildPlan(context, { ...selection, choices }, getFixedFreezerPortions(progress));
  return listNewlyMissedGoals(progress.plan, plan).includes('fishTwice') ? null : plan;
}

function listNewlyMissedGoals(
  plan: WeekPlan,
  swappedPlan: WeekPlan,
): SwapAlternative['missedGoals'] {
  return difference(getMissedGoals(swappedPlan), getMissedGoals(plan));
}

/** Returns the plan with `swap` applied, or null when the swap is not allowed. */
export function applySwap(swapContext: SwapContext, swap: Swap): WeekPlan | null {
  const isAllowed = listAllowedSwaps(swapContext, swap.position).some(
    ({ recipeId, isFromFreezer }) =>
      recipeId === swap.recipeId && isFromFreezer === swap.isFromFreezer,
  );
  return isAllowed ? buildSwappedPlan(swapContext, swap) : null;
}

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

/**
 * Returns the best swaps for `position`. Freezer stock comes first, then dishes that keep the
 * week's goals and variety, then liked ones, each by the change to the total. A student sees the
 * lowest price per portion first.
 */
export function listSwapAlternatives(
  swapContext: SwapContext,
  position: DishPosition,
): SwapAlternative[] {
  const { context, progress, preferences } = swapContext;
  const entries = listAllowedSwaps(swapContext, position).flatMap((swap) => {
    const plan = buildSwappedPlan(swapContext, swap);
    const dish = plan?.dishes.find((other) => other.position === position);
    if (!plan || !dish) return [];
    const profile = getRecipeProfile(context.catalog, swap.recipeId);
    const weight = preferences.weightByRecipeId.get(swap.recipeId) ?? 0;
    const alternative: SwapAlternative = {
      recipeId: swap.recipeId,
      name: profile.recipe.name,
      isFromFreezer: swap.isFromFreezer,
      totalChangeOre: calculateCostChange(progress, plan),
      pricePerPortionOre: dish.pricePerPortionOre,
      kcalPerPortion: Math.round(dish.nutrition.kcal),
      dealCount: dish.ingredientCosts.filter(({ deal }) => deal !== null).length,
      isLiked: weight > 0,
      missedGoals: listNewlyMissedGoals(progress.plan, plan),
    };
    return [{ alternative, weight, isMonotonous: lacksVariety(swapContext, position, profile) }];
  });
  return sortBy(entries, [
    ({ alternative }) => (context.settings.isStudent ? alternative.pricePerPortionOre : 0),
    ({ alternative }) => !alternative.isFromFreezer,
    ({ alternative }) => alternative.missedGoals.length,
    ({ isMonotonous }) => isMonotonous,
    ({ weight }) => -weight,
    ({ alternative }) => alternative.totalChangeOre,
  ])
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ alternative }) => alternative);
}
