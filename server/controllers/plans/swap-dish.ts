import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { swapDishEndpoint } from '@sparegryde/domain/api/plan';
import { getPlanSelection } from '@sparegryde/domain/planner/build-plan';
import { applySwap } from '@sparegryde/domain/planner/swap';
import isMatch from 'lodash/isMatch.js';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { createEditContext } from './current-plan';
import { describeWeek } from './describe-week';
import { getOpenPlanKey } from './plan-inputs';

export async function swapDish(
  context: UserContext,
  { weekId, ...swap }: EndpointRequest<typeof swapDishEndpoint>,
): Promise<EndpointResponse<typeof swapDishEndpoint>> {
  const change = await changePlan(context, getOpenPlanKey(context, weekId), (inputs) => {
    const editContext = createEditContext(inputs);
    const { plan } = editContext.progress;
    const isAlreadyApplied = plan.dishes.some((dish) => isMatch(dish, swap));
    if (isAlreadyApplied) return plan;
    const swappedPlan = applySwap(editContext, swap);
    if (!swappedPlan) {
      throw new ApiError(
        'conflict',
        `recipeId=${swap.recipeId} is not allowed at position=${swap.position}`,
      );
    }
    return { ...swappedPlan, undoState: getPlanSelection(plan) };
  });
  return { week: describeWeek(context, change) };
}
