import { recipeMap } from '@sparegryde/catalog/recipes';
import type { EndpointRequest } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { setFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import { applyFeedbackChange } from '@sparegryde/domain/planner/feedback';
import { getFeedbackEntries, setFeedbackEntries } from '../../models/feedback';
import type { UserContext } from '../../request-context';
import { describeFeedback, type FeedbackResponse } from './describe-feedback';

export async function setFeedback(
  { services: { database }, user, nowMs }: UserContext,
  change: EndpointRequest<typeof setFeedbackEndpoint>,
): Promise<FeedbackResponse> {
  if (!recipeMap.has(change.recipeId)) {
    throw new ApiError('not-found', `recipe does not exist (recipeId=${change.recipeId})`);
  }
  return database.runTransaction(async (transaction) => {
    const storedEntries = await getFeedbackEntries(database, user.id, transaction);
    const entries = applyFeedbackChange(storedEntries, change, nowMs);
    setFeedbackEntries(database, user.id, entries, transaction);
    return describeFeedback(entries, nowMs);
  });
}
