import type { PurchasedGrams } from '../planner/plan-progress';
import type { ShoppingList } from '../schemas/shopping-list';
import { listNeeds } from './needs';

/**
 * Returns what the household has for its plan: the ticked packs and what was at home, less what the
 * dinner clubs need. Empty until a line is ticked.
 */
export function getPurchasedGrams(list: ShoppingList): PurchasedGrams {
  const needs = listNeeds(list);
  if (needs.every(({ tickedGrams }) => tickedGrams === 0)) return new Map();
  return new Map(
    needs.map(({ ingredient, tickedGrams, atHomeGrams, clubGrams }) => [
      ingredient.id,
      Math.max(0, tickedGrams + atHomeGrams - clubGrams),
    ]),
  );
}
