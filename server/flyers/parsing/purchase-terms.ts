import type { PurchaseLimit } from '@sparegryde/domain/schemas/offer';
import { findPriceOre, PRICE_SOURCE } from './amounts';
import type { RowFacts } from './row-facts';

const LIMIT_PATTERN =
  /ved køb af (?:flere|mere) end (\d{1,3})|\b(?:max|maks|højst)\.? (\d{1,3}) (?:\p{L}+\.? ){0,3}?(?:pr\.? (?:kunde|dag|variant|husstand|køb)|til denne pris)/iu;
const EXCESS_PRICE_PATTERN = new RegExp(
  String.raw`(?:er prisen|herefter(?: koster \p{L}+)?) (?:op til )?(?:kr\. )?${PRICE_SOURCE}`,
  'iu',
);
const CONDITION_PATTERN =
  /\bkupon|ved (?:samtidigt? )?køb (?:på|for|over)|ved køb af (?:min|varer|andre|øvrige)|når du (?:køber|handler) for|min(?:imums|\. )køb|(?:gælder|kun) (?:mellem|fra|efter) kl\b|resten af avisens periode|billigste gratis|\bta.? \d for \d\b(?![,.:])/i;
const REQUIRED_COUNT_PATTERN = /pris(?:en gælder)?(?: kun)? ved køb af (\d+)/i;
const NORMAL_PRICE_RANGE_PATTERN = /(?:normal|før-?)pris op til/i;

export function parsePurchaseLimit({ row, text }: RowFacts): PurchaseLimit | null {
  if (row.purchaseLimit) {
    return row.purchaseLimit;
  }
  const match = LIMIT_PATTERN.exec(text);
  const maxPackCount = Number(match?.[1] ?? match?.[2] ?? 0);
  if (maxPackCount === 0) {
    return null;
  }
  return { maxPackCount, excessPriceOre: findPriceOre(text, EXCESS_PRICE_PATTERN) ?? null };
}

/** True when the price needs a coupon, a minimum spend, other goods or a time of day. */
export function hasPriceCondition({ row, text }: RowFacts): boolean {
  const requiredCount = Number(REQUIRED_COUNT_PATTERN.exec(text)?.[1] ?? 0);
  return CONDITION_PATTERN.test(`${row.heading} ${text}`) || requiredCount > row.pieceCount;
}

/**
 * Returns the former price, or null when the field holds something else: the price beyond a
 * purchase limit, or the highest former price among several variants.
 */
export function parsePreviousPriceOre(
  { row, text }: RowFacts,
  purchaseLimit: PurchaseLimit | null,
): number | null {
  const isFormerPrice =
    row.previousPriceOre !== null &&
    row.previousPriceOre > row.priceOre &&
    row.previousPriceOre !== purchaseLimit?.excessPriceOre &&
    !NORMAL_PRICE_RANGE_PATTERN.test(text);
  return isFormerPrice ? row.previousPriceOre : null;
}
