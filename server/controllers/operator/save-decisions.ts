import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { saveDecisionsEndpoint } from '@sparegryde/domain/api/operator';
import { getPlanningWeekId } from '@sparegryde/domain/week';
import { recordDecisions } from '../../flyers/review/record-decisions';
import { updateDecisions } from '../../models/offer-decisions';
import { loadWeekOffers } from '../../models/week-offers';
import type { UserContext } from '../../request-context';

export async function saveDecisions(
  { services, user, nowMs }: UserContext,
  { weekId = getPlanningWeekId(nowMs), decisions }: EndpointRequest<typeof saveDecisionsEndpoint>,
): Promise<EndpointResponse<typeof saveDecisionsEndpoint>> {
  const { items } = await loadWeekOffers(services.database, weekId);
  const { changes, rejections } = recordDecisions(items, decisions, user.id);
  if (changes.size > 0) {
    await updateDecisions(services.database, changes);
  }
  return { savedCount: decisions.length - rejections.length, rejections };
}
