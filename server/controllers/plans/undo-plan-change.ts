import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { undoPlanChangeEndpoint } from '@sparegryde/domain/api/plan';
import { buildPlan } from '@sparegryde/domain/planner/build-plan';
import { getFixedFreezerPortions } from '@sparegryde/domain/planner/plan-progress';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { createEditContext } from './current-plan';
import { describeWeek } from './describe-week';
import { getOpenPlanKey } from './plan-inputs';

export async function undoPlanChange(
  context: UserContext,
  { weekId, revision }: EndpointRequest<typeof undoPlanChangeEndpoint>,
): Promise<EndpointResponse<typeof undoPlanChangeEndpoint>> {
  const change = await changePlan(context, getOpenPlanKey(context, weekId), (inputs) => {
    const { context: planContext, progress } = createEditContext(inputs);
    const { plan } = progress;
    if (!plan.undoState) return plan;
    if (plan.revision !== revision) {
      throw new ApiError('conflict', `revision=${revision} is not the stored ${plan.revision}`);
    }
    if (
      !plan.undoState.choices.every(({ recipeId }) => planContext.catalog.profileMap.has(recipeId))
    ) {
      throw new ApiError(
        'conflict',
        `undoState has a recipe that is not in the catalog (weekId=${weekId})`,
      );
    }
    return buildPlan(planContext, plan.undoState, getFixedFreezerPortions(progress));
  });
  return { week: describeWeek(context, change) };
}
