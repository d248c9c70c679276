import type { PlanDish, WeekPlan } from '../schemas/week-plan';
import { findCheapestWeek } from './cheapest-week';
import type { PlanContext } from './plan-context';
import { getFixedFreezerPortions, listKeptDishes, type PlanProgress } from './plan-progress';
import type { Preferences } from './search/preferences';
import { solvePlan } from './solve-plan';
import { WEEK_TEMPLATES } from './week-structure';

function isSwapped({ swapped }: PlanDish): boolean {
  return swapped;
}

/**
 * Returns the default plan, or null when nothing fits. With `previous` it regenerates, and keeps
 * the dishes that are cooked, swapped or no longer eaten.
 */
export function generatePlan(
  context: PlanContext,
  preferences: Preferences,
  previous?: PlanProgress,
): WeekPlan | null {
  const isKept = (dish: PlanDish): boolean => isSwapped(dish) || dish.portions === 0;
  const plan = solvePlan(context, {
    mode: 'balanced',
    preferences,
    keptDishes: previous ? listKeptDishes(previous, isKept) : [],
    ignoredGoals: [],
    purchasedGrams: previous?.purchasedGrams,
    fixedFreezerPortions: previous && getFixedFreezerPortions(previous),
  });
  if (!plan || !context.settings.isStudent || plan.overBudgetOre === 0) return plan;
  // A student's budget is a cap, which outranks likes and last week's dishes.
  const progress = { cookedRecipeIds: [], ...previous, plan };
  return findCheapestWeek(context, progress, preferences, isSwapped) ?? plan;
}

/**
 * Returns the week's first plan for a new tier. The user may have shopped for the dinners of
 * `otherScope`, so the cooked ones stay and the rest count as liked.
 */
export function generatePlanAfterTierChange(
  context: PlanContext,
  preferences: Preferences,
  otherScope: PlanProgress,
): WeekPlan | null {
  const dinners = otherScope.plan.dishes.filter(
    (dish) =>
      !dish.isFromFreezer && WEEK_TEMPLATES.free.some(({ position }) => position === dish.position),
  );
  const weightByRecipeId = new Map(preferences.weightByRecipeId);
  for (const { recipeId } of dinners) {
    weightByRecipeId.set(recipeId, (weightByRecipeId.get(recipeId) ?? 0) + 1);
  }
  const cookedDinners = dinners.filter(({ recipeId }) =>
    otherScope.cookedRecipeIds.includes(recipeId),
  );
  const previous = { ...otherScope, plan: { ...otherScope.plan, dishes: cookedDinners } };
  return generatePlan(context, { ...preferences, weightByRecipeId }, previous);
}
