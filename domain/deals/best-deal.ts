import minBy from 'lodash/minBy.js';
import { calculateUnitPriceOre, type AlertConditions } from '../price-alerts';
import { findGramsPerUnit } from '../quantity';
import type { Deal } from '../schemas/deal';
import type { Ingredient } from '../schemas/ingredient';
import type { AlertOffer } from '../schemas/price-alert';

/** Previews the `bestOffer` of an alert that does not exist yet, from the deals on the phone. */
export function findBestDeal(
  deals: readonly Deal[],
  ingredient: Ingredient,
  { settings, today }: Omit<AlertConditions, 'offers'>,
): AlertOffer | null {
  const usableDeals = deals.filter(
    (deal) =>
      deal.ingredientIds.includes(ingredient.id) &&
      settings.storeIds.includes(deal.storeId) &&
      (!deal.loyaltyOnly || settings.loyaltyStoreIds.includes(deal.storeId)) &&
      !deal.isConditional &&
      deal.validTo >= today,
  );
  const offers = usableDeals.flatMap(({ pack, ...deal }) => {
    if (pack === null || findGramsPerUnit(ingredient, pack.unit) === undefined) return [];
    const offer = { ...deal, ...pack };
    const unitPriceOre = calculateUnitPriceOre(ingredient, offer, ingredient.regularPack.unit);
    return { ...offer, unitPriceOre };
  });
  return minBy(offers, 'unitPriceOre') ?? null;
}
