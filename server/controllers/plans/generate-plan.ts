import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { generatePlanEndpoint } from '@sparegryde/domain/api/plan';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { findCompliantPlan, generateWeekPlan } from './current-plan';
import { describeWeek } from './describe-week';
import { getOpenPlanKey, type PlanInputs } from './plan-inputs';

/** Avoids the stored plan's dishes in the same way as last week's. */
function generateDifferentPlan(inputs: PlanInputs, rejectedRevision: number): WeekPlan | null {
  const { storedPlan, preferences } = inputs;
  if (!storedPlan) return generateWeekPlan(inputs);
  if (storedPlan.revision !== rejectedRevision) return findCompliantPlan(inputs);
  const rejectedIds = storedPlan.dishes.map(({ recipeId }) => recipeId);
  const lastWeekRecipeIds = new Set([...preferences.lastWeekRecipeIds, ...rejectedIds]);
  return generateWeekPlan({ ...inputs, preferences: { ...preferences, lastWeekRecipeIds } });
}

export async function generatePlan(
  context: UserContext,
  { weekId, rejectedRevision }: EndpointRequest<typeof generatePlanEndpoint>,
): Promise<EndpointResponse<typeof generatePlanEndpoint>> {
  const change = await changePlan(context, getOpenPlanKey(context, weekId), (inputs) =>
    rejectedRevision === undefined
      ? generateWeekPlan(inputs)
      : generateDifferentPlan(inputs, rejectedRevision),
  );
  const week = describeWeek(context, change);
  if (week.state !== 'planned') {
    throw new ApiError(week.state, `no plan can be made (weekId=${weekId}, state=${week.state})`);
  }
  return { week, isChanged: change.isChanged };
}
