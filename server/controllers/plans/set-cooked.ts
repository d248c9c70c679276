import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { setCookedEndpoint } from '@sparegryde/domain/api/plan';
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import union from 'lodash/union.js';
import { getCookedRecipeIds, setCookedRecipeIds } from '../../models/cooked-marks';
import { findPlan } from '../../models/plans';
import { recordActiveWeek } from '../../models/streaks';
import type { UserContext } from '../../request-context';
import { getOpenPlanKey } from './plan-inputs';

export async function setCooked(
  context: UserContext,
  { weekId, recipeIds, isCooked }: EndpointRequest<typeof setCookedEndpoint>,
): Promise<EndpointResponse<typeof setCookedEndpoint>> {
  const { database } = context.services;
  const plan = await findPlan(database, getOpenPlanKey(context, weekId));
  const plannedRecipeIds = plan?.dishes.map(({ recipeId }) => recipeId) ?? [];
  const [unplannedRecipeId] = difference(recipeIds, plannedRecipeIds);
  if (isCooked && unplannedRecipeId) {
    throw new ApiError(
      'not-found',
      `recipeId=${unplannedRecipeId} is not planned in weekId=${weekId}`,
    );
  }
  const key = { userId: context.user.id, weekId };
  return database.runTransaction(async (transaction) => {
    const storedIds = await getCookedRecipeIds(database, key, transaction);
    const cookedIds = isCooked ? union(storedIds, recipeIds) : difference(storedIds, recipeIds);
    setCookedRecipeIds(database, key, cookedIds, transaction);
    if (isCooked) recordActiveWeek(database, key.userId, weekId, transaction);
    return { cookedRecipeIds: intersection(cookedIds, plannedRecipeIds) };
  });
}
