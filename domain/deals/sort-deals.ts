import sortBy from 'lodash/sortBy.js';
import type { Deal } from '../schemas/deal';
import type { IngredientMap } from '../schemas/ingredient';
import { OFFER_CATEGORIES } from '../schemas/offer';
import { calculateDiscountPercent } from './deal-prices';

/** Puts cooking ingredients first, by discount, and then the other deals by category. */
export function sortDeals(deals: readonly Deal[], ingredientMap: IngredientMap): Deal[] {
  const isCookingIngredient = (deal: Deal): boolean =>
    deal.ingredientIds.some((id) => ingredientMap.get(id)?.processed === false);
  return sortBy(deals, [
    (deal) => (isCookingIngredient(deal) ? -1 : OFFER_CATEGORIES.indexOf(deal.category)),
    (deal) => deal.isConditional,
    (deal) => -calculateDiscountPercent(deal),
    (deal) => deal.productName.toLowerCase(),
  ]);
}
