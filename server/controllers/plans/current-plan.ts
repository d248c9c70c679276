import { ApiError } from '@sparegryde/domain/api/errors';
import { getFreezerStock } from '@sparegryde/domain/planner/freezer-stock';
import {
  generatePlan,
  generatePlanAfterTierChange,
} from '@sparegryde/domain/planner/generate-plan';
import { hasNewHardGoal, replaceExcludedDishes } from '@sparegryde/domain/planner/hard-goals';
import type { PlanContext } from '@sparegryde/domain/planner/plan-context';
import { listPastRecipeIds, type PlanProgress } from '@sparegryde/domain/planner/plan-progress';
import type { SwapContext } from '@sparegryde/domain/planner/swap';
import { NO_ADJUSTMENTS, type WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getLocalDate, getShoppingDate } from '@sparegryde/domain/week';
import { createContext, type PlanInputs } from './plan-inputs';

/** Once the household has shopped, a dish whose day has passed counts as cooked, marked or not. */
export function getProgress(inputs: PlanInputs, plan: WeekPlan): PlanProgress {
  const { cookedRecipeIdsByUserId, purchasedGrams, nowMs } = inputs;
  const markedRecipeIds = [...cookedRecipeIdsByUserId.values()].flat();
  const pastRecipeIds = purchasedGrams.size > 0 ? listPastRecipeIds(plan, getLocalDate(nowMs)) : [];
  return { plan, cookedRecipeIds: [...markedRecipeIds, ...pastRecipeIds], purchasedGrams };
}

/** Returns the context of a plan that is made now, for the household as it is now. */
export function createGenerationContext(inputs: PlanInputs): PlanContext {
  const { key, nowMs, household, storedPlan, otherScopePlan } = inputs;
  const { settings, persons } = household;
  return createContext(inputs, {
    ...key,
    createdAt: storedPlan?.createdAt ?? nowMs,
    shoppingDate: getShoppingDate(key.weekId, settings.shoppingDay, getLocalDate(nowMs)),
    settings,
    persons,
    adjustments: (storedPlan ?? otherScopePlan)?.adjustments ?? NO_ADJUSTMENTS,
  });
}

/** Makes or regenerates the plan. Returns null when there are no offers or nothing fits. */
export function generateWeekPlan(inputs: PlanInputs): WeekPlan | null {
  const { storedPlan, otherScopePlan, preferences } = inputs;
  const context = createGenerationContext(inputs);
  if (context.availableStoreIds.length === 0) return null;
  if (otherScopePlan) {
    return generatePlanAfterTierChange(context, preferences, getProgress(inputs, otherScopePlan));
  }
  return generatePlan(context, preferences, storedPlan && getProgress(inputs, storedPlan));
}

/**
 * Returns the stored plan, with the dishes replaced that break a hard goal added since it was made.
 * Returns null when there is no plan, or when no replacement fits.
 */
export function findCompliantPlan(inputs: PlanInputs): WeekPlan | null {
  const { storedPlan, household, preferences } = inputs;
  if (!storedPlan) return null;
  if (!hasNewHardGoal(storedPlan, household.persons)) return storedPlan;
  const context = createContext(inputs, {
    ...storedPlan,
    settings: { ...storedPlan.settings, isStudent: household.settings.isStudent },
    persons: household.persons,
  });
  return replaceExcludedDishes(context, getProgress(inputs, storedPlan), preferences);
}

/** Returns what an edit of the existing plan works with. An edit keeps the plan's shopping date. */
export function createEditContext(inputs: PlanInputs): SwapContext {
  const plan = findCompliantPlan(inputs);
  if (!plan) {
    throw new ApiError('not-found', `plan does not exist (weekId=${inputs.key.weekId})`);
  }
  return {
    context: createContext(inputs, plan),
    progress: getProgress(inputs, plan),
    preferences: inputs.preferences,
    freezerStock: getFreezerStock(inputs.freezerEntries, plan.weekId),
  };
}
