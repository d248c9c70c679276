import { roundOre } from '../money';
import type { Deal } from '../schemas/deal';

const BASE_UNITS_PER_COMPARISON_UNIT = { g: 1000, ml: 1000, pcs: 1 };

/** Returns the price per kilo, litre or piece, or null when the size is unknown. */
export function calculateDealUnitPriceOre({ priceOre, pack }: Deal): number | null {
  return pack && roundOre((priceOre * BASE_UNITS_PER_COMPARISON_UNIT[pack.unit]) / pack.packSize);
}

/** Returns a whole percentage, or 0 when there is no price to compare with. */
export function calculateDiscountPercent({ priceOre, referencePrice }: Deal): number {
  return referencePrice ? Math.round(100 * (1 - priceOre / referencePrice.priceOre)) : 0;
}
