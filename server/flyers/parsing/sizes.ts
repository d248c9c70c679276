import type { PackUnit } from '@sparegryde/domain/schemas/common';

import { findMatches, NUMBER_SOURCE, parseNumber } from './amounts';

export interface Size {
  amount: number;
  unit: PackUnit;
}

const UNIT_SIZES: Record<string, Size> = {
  g: { amount: 1, unit: 'g' },
  gr: { amount: 1, unit: 'g' },
  gram: { amount: 1, unit: 'g' },
  kg: { amount: 1000, unit: 'g' },
  ml: { amount: 1, unit: 'ml' },
  cl: { amount: 10, unit: 'ml' },
  dl: { amount: 100, unit: 'ml' },
  l: { amount: 1000, unit: 'ml' },
  ltr: { amount: 1000, unit: 'ml' },
  liter: { amount: 1000, unit: 'ml' },
};
const PIECE_SIZE: Size = { amount: 1, unit: 'pcs' };

/** Rounding to this precision removes binary error: 1.1 kg is 1100 g, not 1100.0000000000002. */
const PRECISION = 1e6;

const SIZE_PATTERN = new RegExp(
  String.raw`(?=[\d½])(?<!\d[.,/]?|flere end |ma(?:x|ks)\.? )(?:(\d{1,2})(?:-\d+)? ?[x×] ?)?` +
    String.raw`(½|1/2|${NUMBER_SOURCE})(?: ?[-–/] ?${NUMBER_SOURCE})? ?` +
    String.raw`(${Object.keys(UNIT_SIZES).join('|')}|stk)(?![a-zæøåé])(?!.?.?pris| protein)`,
  'gi',
);

/** Converts `amount` of `unitName` to g or ml. Any other unit counts pieces. */
export function createSize(amount: number, unitName: string): Size {
  const unitSize = UNIT_SIZES[unitName.toLowerCase()] ?? PIECE_SIZE;
  return {
    amount: Math.round(amount * unitSize.amount * PRECISION) / PRECISION,
    unit: unitSize.unit,
  };
}

/** Returns the sizes that `text` states: the lower bound of a range, the total of a multipack. */
export function findSizes(text: string): Size[] {
  return findMatches(text, SIZE_PATTERN)
    .map(([, countText = '1', amountText = '', unitName = '']) => {
      const amount = ['½', '1/2'].includes(amountText) ? 0.5 : parseNumber(amountText);
      return createSize(Number(countText) * amount, unitName);
    })
    .filter((size) => size.amount > 0 && !isSinglePiece(size));
}

/** Flyers give `1 pcs` both for one piece and for an unknown size. */
function isSinglePiece(size: Size): boolean {
  return size.unit === 'pcs' && size.amount === 1;
}
