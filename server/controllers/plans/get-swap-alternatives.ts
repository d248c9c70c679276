import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { getSwapAlternativesEndpoint } from '@sparegryde/domain/api/plan';
import { listSwapAlternatives } from '@sparegryde/domain/planner/swap-alternatives';
import { describeSwapLimits } from '@sparegryde/domain/planner/swap-limits';
import type { UserContext } from '../../request-context';
import { createEditContext } from './current-plan';
import { getOpenPlanKey, loadPlanInputs } from './plan-inputs';

export async function getSwapAlternatives(
  context: UserContext,
  { weekId, position }: EndpointRequest<typeof getSwapAlternativesEndpoint>,
): Promise<EndpointResponse<typeof getSwapAlternativesEndpoint>> {
  const inputs = await loadPlanInputs(context, getOpenPlanKey(context, weekId));
  const swapContext = createEditContext(inputs);
  const alternatives = listSwapAlternatives(swapContext, position);
  return { alternatives, ...describeSwapLimits(swapContext, position, alternatives) };
}
