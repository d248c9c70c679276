import { isHouseholdOwner } from '@sparegryde/domain/access';
import type { PlanWeek } from '@sparegryde/domain/api/plan';
import { listBlockingRestrictions } from '@sparegryde/domain/planner/hard-goals';
import { getPlanStatus, isStartDayUndecided } from '@sparegryde/domain/planner/plan-status';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import isEqual from 'lodash/isEqual.js';
import type { UserContext } from '../../request-context';
import type { PlanChange } from './change-plan';
import { createGenerationContext } from './current-plan';
import type { PlanningHousehold } from './plan-inputs';

function isOutdated(plan: WeekPlan, { settings, persons }: PlanningHousehold): boolean {
  const planSettings = { ...plan.settings, postcode: settings.postcode };
  return !isEqual(planSettings, settings) || !isEqual(plan.persons, persons);
}

export function describePlannedWeek(
  { user, nowMs }: UserContext,
  plan: WeekPlan,
  household: PlanningHousehold,
  cookedRecipeIds: readonly string[],
): PlanWeek {
  return {
    weekId: plan.weekId,
    status: getPlanStatus(plan, nowMs),
    state: 'planned',
    // The shopping list is a paid feature.
    plan: plan.scope === 'free' ? { ...plan, items: [] } : plan,
    blockingRestrictions: [],
    cookedRecipeIds: cookedRecipeIds.filter((id) =>
      plan.dishes.some(({ recipeId }) => recipeId === id),
    ),
    isOutdated: isOutdated(plan, household),
    shouldAskStartDay: isHouseholdOwner(user) && isStartDayUndecided(plan),
  };
}

/** Returns the week as the caller sees it after `change`. */
export function describeWeek(context: UserContext, { inputs, plan }: PlanChange): PlanWeek {
  if (plan) {
    const cookedRecipeIds = inputs.cookedRecipeIdsByUserId.get(context.user.id) ?? [];
    return describePlannedWeek(context, plan, inputs.household, cookedRecipeIds);
  }
  const planContext = createGenerationContext(inputs);
  const hasOffers = planContext.availableStoreIds.length > 0;
  return {
    weekId: inputs.key.weekId,
    status: getPlanStatus(null, context.nowMs),
    state: hasOffers ? 'no-feasible-plan' : 'no-offers',
    plan: null,
    blockingRestrictions: hasOffers
      ? listBlockingRestrictions(planContext, inputs.preferences)
      : [],
    cookedRecipeIds: [],
    isOutdated: false,
    shouldAskStartDay: false,
  };
}
