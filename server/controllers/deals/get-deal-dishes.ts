import type { getDealDishesEndpoint } from '@sparegryde/domain/api/deals';
import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { isRecipeAllowed, listExclusions } from '@sparegryde/domain/planner/exclusions';
import { summarizeFeedback } from '@sparegryde/domain/planner/feedback';
import type { RecipeProfile } from '@sparegryde/domain/planner/planner-catalog';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { getFeedbackEntries } from '../../models/feedback';
import { getHousehold } from '../../models/households';
import type { UserContext } from '../../request-context';
import { getPlannerCatalog } from '../plans/planner-catalog';

export async function getDealDishes(
  { services: { database }, user, nowMs }: UserContext,
  { ingredientIds }: EndpointRequest<typeof getDealDishesEndpoint>,
): Promise<EndpointResponse<typeof getDealDishesEndpoint>> {
  const [{ persons }, feedbackEntries] = await Promise.all([
    getHousehold(database, user.householdId),
    getFeedbackEntries(database, user.id),
  ]);
  const exclusions = listExclusions(persons);
  const hiddenRecipeIds = summarizeFeedback(feedbackEntries, nowMs)
    .filter(({ hiddenUntil }) => hiddenUntil !== null)
    .map(({ recipeId }) => recipeId);
  const getUsedGrams = ({ portionIngredients }: RecipeProfile): number =>
    sumBy(portionIngredients, ({ ingredient, grams }) =>
      ingredientIds.includes(ingredient.id) ? grams : 0,
    );

  const profiles = [...getPlannerCatalog().profileMap.values()].filter(
    (profile) =>
      getUsedGrams(profile) > 0 &&
      isRecipeAllowed(profile, exclusions) &&
      !hiddenRecipeIds.includes(profile.recipe.id),
  );
  return {
    dishes: sortBy(profiles, (profile) => -getUsedGrams(profile)).map(({ recipe, nutrition }) => ({
      id: recipe.id,
      name: recipe.name,
      mealType: recipe.mealType,
      kcalPerPortion: Math.round(nutrition.kcal),
    })),
  };
}
