import { formatKitchenAmount, formatPackSize } from '../kitchen-amount';
import { convertFromGrams } from '../quantity';
import type { Language } from '../schemas/common';
import type { PurchaseLine } from '../schemas/price';
import type { IngredientWeight } from './list-view';

type Packs = Pick<PurchaseLine, 'packs' | 'packSize' | 'unit' | 'purchasedQty' | 'soldByWeight'>;

/** Formats `2 × 500 g`, or only the weight of goods that are sold by weight. */
export function formatPacks(line: Packs, language: Language): string {
  if (line.soldByWeight) return formatPackSize(line.purchasedQty, line.unit, language);
  return `${line.packs} × ${formatPackSize(line.packSize, line.unit, language)}`;
}

/** Formats a weight in the unit that the ingredient is sold in: 275 g of eggs as `5 pcs`. */
export function formatWeight({ ingredient, grams }: IngredientWeight, language: Language): string {
  const { unit } = ingredient.regularPack;
  return formatKitchenAmount(convertFromGrams(ingredient, grams, unit), unit, language);
}
