import { recipeMap } from '@sparegryde/catalog/recipes';
import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { setFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import { applyFeedbackChange, summarizeFeedback } from '@sparegryde/domain/planner/feedback';
import type { Feedback } from '@sparegryde/domain/schemas/feedback';
import { getFeedbackEntries, setFeedbackEntries } from '../../models/feedback';
import type { UserContext } from '../../request-context';

type FeedbackResponse = EndpointResponse<typeof setFeedbackEndpoint>;

function describeFeedback(entries: readonly Feedback[], nowMs: number): FeedbackResponse {
  const feedback = summarizeFeedback(entries, nowMs).flatMap((dishFeedback) => {
    const recipe = recipeMap.get(dishFeedback.recipeId);
    return recipe ? [{ ...dishFeedback, name: recipe.name }] : [];
  });
  return { feedback };
}

export async function getFeedback({
  services,
  user,
  nowMs,
}: UserContext): Promise<FeedbackResponse> {
  return describeFeedback(await getFeedbackEntries(services.database, user.id), nowMs);
}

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
