import type { PackUnit } from '@sparegryde/domain/schemas/common';
import { findMatches, parsePriceOre, PRICE_SOURCE } from './amounts';
import type { Size } from './sizes';

/** A printed comparison price, such as `Pr. kg 62,50`. */
export interface UnitPrice {
  /** The price of one g, ml or piece. */
  rateOre: number;
  unit: PackUnit;
  /** The index of the phrase in the text. */
  index: number;
}

/** Covers rounding in print and cheeses whose stated weight is approximate. */
const RELATIVE_TOLERANCE = 0.03;

const LABEL_FIRST_PATTERN = new RegExp(
  String.raw`(?:pr\.? ?(kg|kilo|liter|ltr|l|stk)\b(?:/(?:kg|l)\b)?|(kg|kilo|liter|stk)\.?[- ]?pris)` +
    String.raw`[.:]? ?(?:ma(?:x|ks)\.? ?)?(?:v/ ?(?:merkøb|\d+ \p{L}+\.?) )?(?:kr\.? )?${PRICE_SOURCE}(?! pr\. (?:kg|liter)\b(?! ?\d| ma))`,
  'giu',
);
const PRICE_FIRST_PATTERN = new RegExp(
  String.raw`(?=\d)(?<!prisen (?:op til )?|op til |plus.? |-)${PRICE_SOURCE}(?: kr\.?)?(?: pr\.? ?|/)(kg|liter|ltr|l|stk)\b`,
  'gi',
);

function createUnitPrice(priceText: string, label: string, index: number): UnitPrice {
  const priceOre = parsePriceOre(priceText);
  if (/^stk/i.test(label)) {
    return { rateOre: priceOre, unit: 'pcs', index };
  }
  return { rateOre: priceOre / 1000, unit: /^k/i.test(label) ? 'g' : 'ml', index };
}

/** Returns the unit prices of `text` in order. A chain puts the label either first or last. */
export function findUnitPrices(text: string): UnitPrice[] {
  const labelFirstPrices = findMatches(text, LABEL_FIRST_PATTERN).map((match) =>
    createUnitPrice(match[3] ?? '', match[1] ?? match[2] ?? '', match.index),
  );
  const unitPrices =
    labelFirstPrices.length > 0
      ? labelFirstPrices
      : findMatches(text, PRICE_FIRST_PATTERN).map((match) =>
          createUnitPrice(match[1] ?? '', match[2] ?? '', match.index),
        );
  return unitPrices.filter(({ rateOre }) => rateOre > 0);
}

/** True when `size` at `unitPrice` costs `priceOre`. */
export function matchesUnitPrice(size: Size, priceOre: number, unitPrice: UnitPrice): boolean {
  const differenceOre = Math.abs(size.amount * unitPrice.rateOre - priceOre);
  return size.unit === unitPrice.unit && differenceOre <= priceOre * RELATIVE_TOLERANCE;
}
