import type { FlyerRow } from '../flyer-row';
import { createSize, findSizes, type Size } from './sizes';
import { findUnitPrices, type UnitPrice } from './unit-prices';

/** The sizes and unit prices of a row, read once for every later step. */
export interface RowFacts {
  row: FlyerRow;
  /** The description on one line. */
  text: string;
  /** The description up to its first unit price, with line breaks. Advertising prose follows it. */
  productText: string;
  /** The size that the fields state: `pieceCount` times the lower bound. */
  fieldSize: Size;
  textSizes: Size[];
  unitPrices: UnitPrice[];
}

const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S \n]/g;

export function readRowFacts(row: FlyerRow): RowFacts {
  const lines = row.description
    .trim()
    .replace(IRREGULAR_SPACE_PATTERN, (space) => (space.includes('\n') ? '\n' : ' '));
  const text = lines.replaceAll('\n', ' ');
  const unitPrices = findUnitPrices(text);
  return {
    row,
    text,
    productText: lines.slice(0, unitPrices[0]?.index),
    fieldSize: createSize(row.pieceCount * Math.min(row.sizeFrom, row.sizeTo), row.unit),
    textSizes: [...findSizes(text), ...findSizes(row.heading)],
    unitPrices,
  };
}

/** Returns every size that the row could mean, the most literal reading first. */
export function listCandidateSizes({ row, fieldSize, textSizes }: RowFacts): Size[] {
  return [
    fieldSize,
    ...textSizes,
    createSize(row.sizeFrom, row.unit),
    ...textSizes.map((size) => ({ ...size, amount: size.amount * row.pieceCount })),
  ];
}
