import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { cheapestWeekEndpoint } from '@sparegryde/domain/api/plan';
import { getPlanSelection } from '@sparegryde/domain/planner/build-plan';
import { findCheapestWeek } from '@sparegryde/domain/planner/cheapest-week';
import { calculateCostChange } from '@sparegryde/domain/planner/plan-progress';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { createEditContext, getProgress } from './current-plan';
import { describeWeek } from './describe-week';
import { getOpenPlanKey } from './plan-inputs';

export async function planCheapestWeek(
  context: UserContext,
  { weekId }: EndpointRequest<typeof cheapestWeekEndpoint>,
): Promise<EndpointResponse<typeof cheapestWeekEndpoint>> {
  const change = await changePlan(context, getOpenPlanKey(context, weekId), (inputs) => {
    const { context: planContext, progress, preferences } = createEditContext(inputs);
    const cheapestPlan = findCheapestWeek(planContext, progress, preferences);
    return cheapestPlan
      ? { ...cheapestPlan, undoState: getPlanSelection(progress.plan) }
      : progress.plan;
  });
  const { inputs, plan } = change;
  const savedOre =
    inputs.storedPlan && plan
      ? -calculateCostChange(getProgress(inputs, inputs.storedPlan), plan)
      : 0;
  return { week: describeWeek(context, change), savedOre: Math.max(0, savedOre) };
}
