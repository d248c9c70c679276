import { convertToGrams, findGramsPerUnit } from '@sparegryde/domain/quantity';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import type { Size } from './sizes';

/** Bounds for the offer's price per gram, as multiples of the regular price per gram. */
const MIN_PRICE_RATIO = 0.2;
const MAX_PRICE_RATIO = 10;
/** Loss leaders and frozen vegetables are far cheaper, and their unit price proves it. */
const MIN_CONFIRMED_PRICE_RATIO = 0.08;

/** False when `size` has no weight for `ingredient`, or `priceOre` is far from the regular price. */
export function isPlausiblePrice(
  ingredient: Ingredient,
  size: Size,
  priceOre: number,
  hasUnitPrice: boolean,
): boolean {
  const gramsPerUnit = findGramsPerUnit(ingredient, size.unit);
  if (gramsPerUnit === undefined) {
    return false;
  }
  const { regularPack } = ingredient;
  const regularRateOre =
    regularPack.priceOre / convertToGrams(ingredient, regularPack.packSize, regularPack.unit);
  const priceRatio = priceOre / (size.amount * gramsPerUnit) / regularRateOre;
  const minPriceRatio = hasUnitPrice ? MIN_CONFIRMED_PRICE_RATIO : MIN_PRICE_RATIO;
  return priceRatio >= minPriceRatio && priceRatio <= MAX_PRICE_RATIO;
}
