import type { getDealRecipeEndpoint } from '@sparegryde/domain/api/deals';
import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { UserContext } from '../../request-context';
import { getPlannerCatalog } from '../plans/planner-catalog';

export async function getDealRecipe(
  _context: UserContext,
  { recipeId }: EndpointRequest<typeof getDealRecipeEndpoint>,
): Promise<EndpointResponse<typeof getDealRecipeEndpoint>> {
  const profile = getPlannerCatalog().profileMap.get(recipeId);
  if (!profile) {
    throw new ApiError('not-found', `recipe does not exist (recipeId=${recipeId})`);
  }
  return { recipe: profile.recipe, nutrition: profile.nutrition, allergens: profile.allergens };
}
