import type { getAlertSuggestionsEndpoint } from '@sparegryde/domain/api/price-alerts';
import { listTickedIngredientIds } from '@sparegryde/domain/shopping/entries';
import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import { listShoppingLists } from '../../models/shopping-lists';
import type { Controller } from '../../routes/route';

const MAX_SUGGESTION_COUNT = 20;

export const getAlertSuggestions: Controller<typeof getAlertSuggestionsEndpoint> = async ({
  services,
  user,
}) => {
  const lists = await listShoppingLists(services.database, user.householdId);
  const listCounts = countBy(lists.flatMap(listTickedIngredientIds));
  const ingredientIds = orderBy(Object.keys(listCounts), (id) => listCounts[id], 'desc');
  return { ingredientIds: ingredientIds.slice(0, MAX_SUGGESTION_COUNT) };
};
