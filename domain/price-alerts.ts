import minBy from 'lodash/minBy.js';
import { roundOre } from './money';
import { filterUsableOffers } from './pricing/price-options';
import { convertToGrams, findGramsPerUnit } from './quantity';
import type { PackUnit } from './schemas/common';
import type { Ingredient } from './schemas/ingredient';
import type { Offer } from './schemas/offer';
import type { PlanningSettings } from './schemas/planning-settings';
import type { PriceAlert, PriceAlertStatus } from './schemas/price-alert';

export const UNIT_PRICE_QUANTITY: Record<PackUnit, number> = { g: 1000, ml: 1000, pcs: 1 };

export interface AlertConditions {
  offers: readonly Offer[];
  settings: Pick<PlanningSettings, 'storeIds' | 'loyaltyStoreIds'>;
  today: string;
}

/** Returns the price of `pack` per kilogram, litre or piece, as `unit` selects. */
export function calculateUnitPriceOre(
  ingredient: Ingredient,
  pack: Ingredient['regularPack'],
  unit: PackUnit,
): number {
  const unitGrams = convertToGrams(ingredient, UNIT_PRICE_QUANTITY[unit], unit);
  return roundOre(
    (pack.priceOre * unitGrams) / convertToGrams(ingredient, pack.packSize, pack.unit),
  );
}

/** Returns the estimated regular price in the unit that the ingredient's alert uses. */
export function calculateRegularUnitPriceOre(ingredient: Ingredient): number {
  return calculateUnitPriceOre(ingredient, ingredient.regularPack, ingredient.regularPack.unit);
}

export function evaluatePriceAlert(
  alert: PriceAlert,
  ingredient: Ingredient,
  { offers, settings, today }: AlertConditions,
): PriceAlertStatus {
  const alertOffers = offers
    .filter(
      (offer) =>
        offer.ingredientId === ingredient.id &&
        settings.storeIds.includes(offer.storeId) &&
        findGramsPerUnit(ingredient, offer.unit) !== undefined,
    )
    // An offer that starts later in the week is worth an alert too.
    .flatMap((offer) =>
      filterUsableOffers(
        [offer],
        offer.validFrom > today ? offer.validFrom : today,
        settings.loyaltyStoreIds,
      ),
    )
    .map((offer) => ({
      ...offer,
      unitPriceOre: calculateUnitPriceOre(ingredient, offer, alert.unit),
    }));

  const bestOffer = minBy(alertOffers, 'unitPriceOre') ?? null;
  const isTriggered = bestOffer !== null && bestOffer.unitPriceOre <= (alert.targetOre ?? Infinity);
  return { ...alert, bestOffer, isTriggered };
}
