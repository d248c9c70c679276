import { formatKitchenAmount, formatPackSize } from '../kitchen-amount';
import { convertFromGrams } from '../quantity';
import type { Language } from '../schemas/common';
import type { PurchaseLine } from '../schemas/price';
import type { IngredientWeight } from './list-view';

type Packs = Pick<PurchaseLine, 'packs' | 'packSize' | 'unit' | 'purchasedQty' | 'soldByWeight'>;

/** A cut cannot be picked to the gram. */
const WEIGHT_STEP_G = 50;

/** Formats `2 × 500 g`, or only the amount of goods that are sold by weight or by the piece. */
export function formatPacks(line: Packs, language: Language): string {
  if (line.soldByWeight) {
    const roundedQty = Math.ceil(line.purchasedQty / WEIGHT_STEP_G) * WEIGHT_STEP_G;
    return formatPackSize(roundedQty, line.unit, language);
  }
  if (line.unit === 'pcs' && line.packSize === 1)
    return formatPackSize(line.packs, 'pcs', language);
  return `${line.packs} × ${formatPackSize(line.packSize, line.unit, language)}`;
}

/** Formats a weight in the unit that the ingredient is sold in: 275 g of eggs as `5 pcs`. */
export function formatWeight({ ingredient, grams }: IngredientWeight, language: Language): string {
  const { unit } = ingredient.regularPack;
  return formatKitchenAmount(convertFromGrams(ingredient, grams, unit), unit, language);
}
