import { z } from 'zod';
import { FlyerSourceError } from '../flyer-row';
import {
  assertRowCount,
  normalizeCell,
  normalizeColumnName,
  parseJson,
  type TableRecord,
} from './table';

const itemListSchema = z.union([
  z.array(z.unknown()),
  z.object({ offers: z.array(z.unknown()) }).transform(({ offers }) => offers),
]);

export function readJsonTable(bytes: Uint8Array): TableRecord[] {
  const { data: items } = itemListSchema.safeParse(parseJson(bytes));
  if (!items) {
    throw new FlyerSourceError('The JSON must be an array, or an object with an "offers" array.');
  }
  assertRowCount(items.length);
  return items.map((item, index) => {
    const location = `item ${index + 1}`;
    if (typeof item !== 'object' || item === null) {
      return { location, cells: {}, syntaxError: 'is not a JSON object' };
    }
    const entries = Object.entries(item).map(([name, value]) => [
      normalizeColumnName(name),
      normalizeCell(value),
    ]);
    return { location, cells: Object.fromEntries(entries) };
  });
}
