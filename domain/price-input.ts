import { z } from 'zod';
import { convertKronerToOre } from './money';
import { priceAlertSchema } from './schemas/price-alert';

/** Whole kroner with optional thousands separators, then decimals or `,-`, then an optional `kr.`. */
const PRICE_PATTERN = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:[.,](\d{1,2})|[.,]-?)?\s*(?:kr\.?)?$/i;

/** Reads `24,50`, `24.50`, `24 kr` or `1.245,-` as øre. Returns NaN for any other text. */
export function parsePriceOre(text: string): number {
  const [, kroner, decimals = '0'] = PRICE_PATTERN.exec(text.trim()) ?? [];
  if (kroner === undefined) return NaN;
  return convertKronerToOre(Number(`${kroner.replaceAll('.', '')}.${decimals}`));
}

/** Converts a typed target price to an alert's `targetOre`. Blank text means no target. */
export const targetTextSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : parsePriceOre(text)))
  .pipe(priceAlertSchema.shape.targetOre);
