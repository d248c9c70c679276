import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { getSwapAlternativesEndpoint } from '@sparegryde/domain/api/plan';
import { listSwapAlternatives } from '@sparegryde/domain/planner/swap';
import type { UserContext } from '../../request-context';
import { createEditContext } from './current-plan';
import { getOpenPlanKey, loadPlanInputs } from './plan-inputs';

export async function getSwapAlternatives(
  context: UserContext,
  { weekId, position }: EndpointRequest<typeof getSwapAlternativesEndpoint>,
): Promise<EndpointResponse<typeof getSwapAlternativesEndpoint>> {
  const inputs = await loadPlanInputs(context, getOpenPlanKey(context, weekId));
  return { alternatives: listSwapAlternatives(createEditContext(inputs), position) };
}
