import { convertKronerToOre } from '@sparegryde/domain/money';

/** Regular-expression source for `12`, `12,50`, `12.50` and `1.249,50`. */
export const NUMBER_SOURCE = String.raw`(?:[1-9]\d{0,2}\.\d{3}(?:,\d{1,2})?(?!\d)|\d{1,6}(?:[.,]\d{1,3})?(?!\d))`;

/** Regular-expression source that captures a number unless it is a size, a count or a percentage. */
export const PRICE_SOURCE = String.raw`(?<![\d.,])(${NUMBER_SOURCE})(?![.,/]\d|(?:-[\d.,]+)? ?(?:%|x ?\d|(?:k?g|[mcd]?l|liter|stk|pk|pakker?|poser?)(?![a-zæøå])(?!.?.?pris)))`;

/** Parses a match of `NUMBER_SOURCE`. A period before three digits is a thousands separator. */
export function parseNumber(text: string): number {
  return Number(text.replace(/^([1-9]\d*)\.(\d{3})/, '$1$2').replace(',', '.'));
}

export function parsePriceOre(text: string): number {
  return convertKronerToOre(parseNumber(text));
}

/** Returns the price that the first group of `pattern` captures in `text`. */
export function findPriceOre(text: string, pattern: RegExp): number | undefined {
  const priceText = pattern.exec(text)?.[1];
  return priceText === undefined ? undefined : parsePriceOre(priceText);
}

/** Returns every match of the global `pattern`. `matchAll` would copy the pattern on each call. */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}
