import { roundOre } from '../money';
import { calculateSavingPercent } from '../plan-overview';
import { UNIT_PRICE_QUANTITY } from '../price-alerts';
import type { Deal } from '../schemas/deal';

/** Returns the price per kilo, litre or piece, or null when the size is unknown. */
export function calculateDealUnitPriceOre({ priceOre, pack }: Deal): number | null {
  return pack && roundOre((priceOre * UNIT_PRICE_QUANTITY[pack.unit]) / pack.packSize);
}

/** Returns a whole percentage, or 0 when there is no price to compare with. */
export function calculateDiscountPercent({ priceOre, referencePrice }: Deal): number {
  return calculateSavingPercent({
    costOre: priceOre,
    regularCostOre: referencePrice?.priceOre ?? priceOre,
  });
}
