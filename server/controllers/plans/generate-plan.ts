import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { generatePlanEndpoint } from '@sparegryde/domain/api/plan';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { makePlan } from './current-plan';
import { describeWeek } from './describe-week';
import { getOpenPlanKey } from './plan-inputs';

export async function generatePlan(
  context: UserContext,
  { weekId }: EndpointRequest<typeof generatePlanEndpoint>,
): Promise<EndpointResponse<typeof generatePlanEndpoint>> {
  const change = await changePlan(context, getOpenPlanKey(context, weekId), makePlan);
  const week = describeWeek(context, change);
  if (week.state !== 'planned') {
    throw new ApiError(week.state, `no plan can be made (weekId=${weekId}, state=${week.state})`);
  }
  return { week, isChanged: change.isChanged };
}
