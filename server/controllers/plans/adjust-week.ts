import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { adjustWeekEndpoint } from '@sparegryde/domain/api/plan';
import { buildPlan, getPlanSelection } from '@sparegryde/domain/planner/build-plan';
import { getFixedFreezerPortions } from '@sparegryde/domain/planner/plan-progress';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { createEditContext } from './current-plan';
import { describeWeek } from './describe-week';
import { getOpenPlanKey } from './plan-inputs';

export async function adjustWeek(
  context: UserContext,
  { weekId, adjustments }: EndpointRequest<typeof adjustWeekEndpoint>,
): Promise<EndpointResponse<typeof adjustWeekEndpoint>> {
  const change = await changePlan(context, getOpenPlanKey(context, weekId), (inputs) => {
    const { context: planContext, progress } = createEditContext(inputs);
    const plan = buildPlan(
      { ...planContext, adjustments },
      getPlanSelection(progress.plan),
      getFixedFreezerPortions(progress),
    );
    return { ...plan, undoState: progress.plan.undoState };
  });
  return { week: describeWeek(context, change) };
}
