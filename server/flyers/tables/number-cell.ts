import { convertKronerToOre } from '@sparegryde/domain/money';
import uniq from 'lodash/uniq.js';
import { CellError } from './read-cell';
import type { Cell } from './table';

/** Null when the file's numbers are ambiguous. */
export type DecimalSeparator = '.' | ',' | null;

const CURRENCY_PATTERN = /^(kr\.?|dkk)|([.,:]-)?(kr\.?|dkk)?$/gi;
/** `1.250` and `1,250` are 1250 or 1.25, depending on the writer's locale. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PATTERN_BY_SEPARATOR = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
};
const SEPARATORS = ['.', ','] as const;
const MAX_PRICE_KRONER = 1_000_000;

function stripDecoration(text: string): string {
  // A space or apostrophe between digits is a thousands separator only before three digits.
  return text
    .replace(/(?<=\d)[\s'’](?=\d{3}(\D|$))/g, '')
    .replace(/(?<!\d)\s|\s(?!\d)/g, '')
    .replace(CURRENCY_PATTERN, '');
}

function findValidSeparators(text: string): ('.' | ',')[] {
  return SEPARATORS.filter((separator) => PATTERN_BY_SEPARATOR[separator].test(text));
}

/** Returns the decimal separator that the unambiguous numbers among `cells` agree on. */
export function findDecimalSeparator(cells: readonly (Cell | undefined)[]): DecimalSeparator {
  const separators = uniq(
    uniq(cells)
      .filter((cell) => typeof cell === 'string')
      .map((text) => findValidSeparators(stripDecoration(text)))
      .filter((validSeparators) => validSeparators.length === 1)
      .flat(),
  );
  return separators.length === 1 ? (separators[0] ?? null) : null;
}

export function parsePositiveNumber(cell: Cell, decimalSeparator: DecimalSeparator): number {
  const value = typeof cell === 'number' ? cell : parseNumberText(cell, decimalSeparator);
  if (!Number.isFinite(value) || value <= 0) {
    throw new CellError('must be a number above 0');
  }
  return value;
}

function parseNumberText(cell: string, decimalSeparator: DecimalSeparator): number {
  const text = stripDecoration(cell);
  if (AMBIGUOUS_PATTERN.test(text) && decimalSeparator === null) {
    throw new CellError(
      `is ambiguous: write ${text.replace(/[.,]/, '')} for a whole number, or ${text}0 for a decimal`,
    );
  }
  const separator = AMBIGUOUS_PATTERN.test(text) ? decimalSeparator : findValidSeparators(text)[0];
  if (!separator) {
    return NaN;
  }
  return Number(
    separator === ',' ? text.replaceAll('.', '').replace(',', '.') : text.replaceAll(',', ''),
  );
}

/** Reads an amount in kroner. */
export function parsePriceOre(cell: Cell, decimalSeparator: DecimalSeparator): number {
  const priceKroner = parsePositiveNumber(cell, decimalSeparator);
  const priceOre = convertKronerToOre(priceKroner);
  if (Math.abs(priceKroner * 100 - priceOre) > 0.001 || priceKroner > MAX_PRICE_KRONER) {
    throw new CellError('must have at most two decimals and be at most 1,000,000 kroner');
  }
  return priceOre;
}
