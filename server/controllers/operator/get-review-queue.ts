import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { getReviewQueueEndpoint } from '@sparegryde/domain/api/operator';
import { getPlanningWeekId } from '@sparegryde/domain/week';
import { createReviewQueue } from '../../flyers/review/review-queue';
import { loadWeekOffers } from '../../models/week-offers';
import type { UserContext } from '../../request-context';

export async function getReviewQueue(
  { services, nowMs }: UserContext,
  { weekId = getPlanningWeekId(nowMs) }: EndpointRequest<typeof getReviewQueueEndpoint>,
): Promise<EndpointResponse<typeof getReviewQueueEndpoint>> {
  const { items } = await loadWeekOffers(services.database, weekId);
  return { weekId, items: createReviewQueue(items) };
}
