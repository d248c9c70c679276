import difference from 'lodash/difference.js';
import type { SwapAlternative } from '../api/plan';
import type { DishChoice, DishPosition, WeekPlan } from '../schemas/week-plan';
import { buildPlan, getPlanSelection } from './build-plan';
import { isCoveredByStock, type FreezerStock } from './freezer-stock';
import { getMissedGoals } from './notices';
import type { PlanContext } from './plan-context';
import { getFixedFreezerPortions, type PlanProgress } from './plan-progress';
import { listPositionProfiles } from './search/constraints';
import type { Preferences } from './search/preferences';
import { listPlannedMeals, sumPortions } from './slots';
import { MEAL_TYPE_BY_POSITION } from './week-structure';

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
export function listAllowedSwaps(swapContext: SwapContext, position: DishPosition): Swap[] {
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

export function buildSwappedPlan({ context, progress }: SwapContext, swap: Swap): WeekPlan | null {
  const selection = getPlanSelection(progress.plan);
  const otherChoices = selection.choices.filter(({ position }) => position !== swap.position);
  const choices = [...otherChoices, { ...swap, swapped: true }];
  const plan = buildPlan(context, { ...selection, choices }, getFixedFreezerPortions(progress));
  return listNewlyMissedGoals(progress.plan, plan).includes('fishTwice') ? null : plan;
}

export function listNewlyMissedGoals(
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
