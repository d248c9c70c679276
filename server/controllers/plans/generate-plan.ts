import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { generatePlanEndpoint } from '@sparegryde/domain/api/plan';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { findCompliantPlan, generateWeekPlan } from './current-plan';
import { describeWeek } from './describe-week';
import { getOpenPlanKey, type PlanInputs } from './plan-inputs';

/** Three full plans. Avoiding more would leave only dear dishes. */
const MAX_REJECTED_RECIPE_COUNT = 33;

function listRecipeIds({ dishes }: WeekPlan): string[] {
  return dishes.map(({ recipeId }) => recipeId);
}

/** Avoids the dishes of the stored plan, and of those rejected before it, like last week's. */
function generateDifferentPlan(inputs: PlanInputs, rejectedRevision: number): WeekPlan | null {
  const { storedPlan, preferences } = inputs;
  if (!storedPlan) return generateWeekPlan(inputs);
  if (storedPlan.revision !== rejectedRevision) return findCompliantPlan(inputs);
  const rejectedIds = union(storedPlan.rejectedRecipeIds, listRecipeIds(storedPlan));
  const lastWeekRecipeIds = new Set([...preferences.lastWeekRecipeIds, ...rejectedIds]);
  const plan = generateWeekPlan({ ...inputs, preferences: { ...preferences, lastWeekRecipeIds } });
  if (!plan) return null;
  const replacedIds = difference(rejectedIds, listRecipeIds(plan));
  if (replacedIds.length === 0) return plan;
  return { ...plan, rejectedRecipeIds: replacedIds.slice(-MAX_REJECTED_RECIPE_COUNT) };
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
