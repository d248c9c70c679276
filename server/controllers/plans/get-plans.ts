import type { PlansResponse, PlanWeek } from '@sparegryde/domain/api/plan';
import { hasNewHardGoal } from '@sparegryde/domain/planner/hard-goals';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getCurrentWeekId, getPlanningWeekId } from '@sparegryde/domain/week';
import { getCookedRecipeIds } from '../../models/cooked-marks';
import { findPlan } from '../../models/plans';
import { loadFlyerStatus } from '../../models/week-offers';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { findCompliantPlan, generateWeekPlan } from './current-plan';
import { describePlannedWeek, describeWeek } from './describe-week';
import { getOtherScope, getPlanKey, loadPlanningHousehold } from './plan-inputs';

async function hasMissingFlyerArrived({ services }: UserContext, plan: WeekPlan): Promise<boolean> {
  const notice = plan.notices.find((entry) => entry.kind === 'stores-missing');
  if (!notice) return false;
  const { availableStoreIds } = await loadFlyerStatus(services.database, plan.weekId);
  return notice.storeIds.some((storeId) => availableStoreIds.includes(storeId));
}

/** Returns the week for the caller's tier, and first makes or repairs its plan where needed. */
export async function loadWeek(context: UserContext, weekId: string): Promise<PlanWeek> {
  const { database } = context.services;
  const key = getPlanKey(context, weekId);
  const [household, plan, cookedRecipeIds] = await Promise.all([
    loadPlanningHousehold(context),
    findPlan(database, key),
    getCookedRecipeIds(database, { userId: context.user.id, weekId }),
  ]);
  if (plan && !hasNewHardGoal(plan, household.persons)) {
    const week = describePlannedWeek(context, plan, household, cookedRecipeIds);
    return {
      ...week,
      isOutdated: week.isOutdated || (await hasMissingFlyerArrived(context, plan)),
    };
  }
  const change = await changePlan(context, key, (inputs) =>
    inputs.storedPlan ? findCompliantPlan(inputs) : generateWeekPlan(inputs),
  );
  return describeWeek(context, change);
}

async function loadOpenWeeks(context: UserContext): Promise<PlanWeek[]> {
  const currentWeekId = getCurrentWeekId(context.nowMs);
  const planningWeekId = getPlanningWeekId(context.nowMs);
  if (planningWeekId === currentWeekId) return [await loadWeek(context, currentWeekId)];

  // On Sunday the ending week is shown only to a household that already has a plan for it.
  const key = getPlanKey(context, currentWeekId);
  const endingPlan =
    (await findPlan(context.services.database, key)) ??
    (await findPlan(context.services.database, { ...key, scope: getOtherScope(key.scope) }));
  const endingWeeks = endingPlan ? [await loadWeek(context, currentWeekId)] : [];
  return [...endingWeeks, await loadWeek(context, planningWeekId)];
}

export async function getPlans(context: UserContext): Promise<PlansResponse> {
  return { weeks: await loadOpenWeeks(context) };
}
