import { recipeMap } from '@sparegryde/catalog/recipes';
import type { EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { setFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import { summarizeFeedback } from '@sparegryde/domain/planner/feedback';
import type { Feedback } from '@sparegryde/domain/schemas/feedback';

export type FeedbackResponse = EndpointResponse<typeof setFeedbackEndpoint>;

export function describeFeedback(entries: readonly Feedback[], nowMs: number): FeedbackResponse {
  const feedback = summarizeFeedback(entries, nowMs).flatMap((dishFeedback) => {
    const recipe = recipeMap.get(dishFeedback.recipeId);
    return recipe ? [{ ...dishFeedback, name: recipe.name }] : [];
  });
  return { feedback };
}
