import difference from 'lodash/difference.js';
import type { PlanDish, WeekPlan } from '../schemas/week-plan';
import { getMissedGoals } from './notices';
import type { PlanContext } from './plan-context';
import {
  calculateCostChange,
  getFixedFreezerPortions,
  listKeptDishes,
  type PlanProgress,
} from './plan-progress';
import type { Preferences } from './search/preferences';
import { solvePlan } from './solve-plan';

/**
 * Returns the week that leaves the least to pay, or null when the search finds none cheaper than
 * the current plan. It keeps every goal that the plan meets, the cooked dishes, and the dishes for
 * which `isKept` returns true.
 */
export function findCheapestWeek(
  context: PlanContext,
  progress: PlanProgress,
  preferences: Preferences,
  isKept: (dish: PlanDish) => boolean = (dish) => dish.isFromFreezer,
): WeekPlan | null {
  const missedGoals = getMissedGoals(progress.plan);
  const cheapestPlan = solvePlan(context, {
    mode: 'cheapest',
    preferences,
    keptDishes: listKeptDishes(progress, (dish) => isKept(dish) || dish.portions === 0),
    ignoredGoals: missedGoals.filter((goal) => goal !== 'energy' && goal !== 'fishTwice'),
    purchasedGrams: progress.purchasedGrams,
    fixedFreezerPortions: getFixedFreezerPortions(progress),
  });
  if (!cheapestPlan || calculateCostChange(progress, cheapestPlan) >= 0) return null;
  return difference(getMissedGoals(cheapestPlan), missedGoals).length === 0 ? cheapestPlan : null;
}
