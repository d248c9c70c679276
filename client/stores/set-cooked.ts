import { setCookedEndpoint } from '@sparegryde/domain/api/plan';
import type { ApiClient } from '../services/api/api-client';
import { updatePlanWeek } from './plan-store';
import { streakResource } from './streak-resource';

/** Saves the user's cooked marks, and updates the cached week and the streak that they count for. */
export async function setCooked(
  api: ApiClient,
  request: { weekId: string; recipeIds: string[]; isCooked: boolean },
): Promise<void> {
  const { cookedRecipeIds } = await api.call(setCookedEndpoint, request);
  updatePlanWeek(request.weekId, { cookedRecipeIds });
  void streakResource.refresh(api);
}
