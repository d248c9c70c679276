import isEqual from 'lodash/isEqual.js';
import type { IngredientAmount, ShoppingList, StoredShoppingList } from '../schemas/shopping-list';
import { addWeeks } from '../week';
import { listOwnItems } from './entries';
import { listNeeds } from './needs';

/** Less than this is not worth offering as "already have". */
const MIN_LEFTOVER_GRAMS = 20;

/** Returns what remains of the dry goods that were ticked or at home, once the week is cooked. */
function listLeftovers(list: ShoppingList): IngredientAmount[] {
  return listNeeds(list)
    .filter(({ ingredient }) => ingredient.isShelfStable && !ingredient.isStaple)
    .map(({ ingredient, grams, atHomeGrams, tickedGrams }) => ({
      ingredientId: ingredient.id,
      grams: Math.round(tickedGrams + atHomeGrams - grams),
    }))
    .filter(({ grams }) => grams >= MIN_LEFTOVER_GRAMS);
}

/**
 * Passes on the unticked own items of `previousList` and, when it is last week's, its leftovers.
 * Returns the same object when `list` has them already.
 */
export function applyCarryOver(
  list: StoredShoppingList,
  previousList: ShoppingList,
): StoredShoppingList {
  const carryOver = {
    untickedItems: listOwnItems(previousList)
      .filter(({ isTicked }) => !isTicked)
      .map(({ id, name }) => ({ id, name })),
    leftovers: addWeeks(previousList.weekId, 1) === list.weekId ? listLeftovers(previousList) : [],
  };
  if (isEqual(carryOver, list.carryOver)) return list;
  return { ...list, revision: list.revision + 1, carryOver };
}
