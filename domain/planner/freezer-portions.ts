import sumBy from 'lodash/sumBy.js';
import { calculateAddedCost, listIngredientCosts, type Basket } from './basket';
import type { RecipeProfile } from './planner-catalog';

const MAX_FREEZER_PORTIONS = 4;
const MAX_PRICE_SHARE = 0.5;

/**
 * Returns the most extra portions of a dinner that each cost at most half its price per portion,
 * given the packs in `basket`. With `isFreeOnly` they must add nothing to the total.
 */
export function countFreezerPortions(
  basket: Basket,
  profile: RecipeProfile,
  isFreeOnly: boolean,
): number {
  if (!profile.recipe.freezable) return 0;
  const pricePerPortionOre = sumBy(listIngredientCosts(basket, profile, 1), 'portionCostOre');
  const maxPortionCostOre = isFreeOnly ? 0 : pricePerPortionOre * MAX_PRICE_SHARE;
  for (let portions = MAX_FREEZER_PORTIONS; portions > 0; portions--) {
    if (calculateAddedCost(basket, profile, portions) <= maxPortionCostOre * portions) {
      return portions;
    }
  }
  return 0;
}
