import { expect, test } from 'vitest';
import { formatPacks } from './format';

test('formatPacks shows the pack count and size', () => {
  const line = { packs: 2, packSize: 500, purchasedQty: 1000, soldByWeight: false };
  expect(formatPacks({ ...line, unit: 'g' }, 'da')).toBe('2 × 500 g');
});

test('formatPacks shows only the count of goods that are sold by the piece', () => {
  const line = { packs: 26, packSize: 1, purchasedQty: 26, soldByWeight: false };
  expect(formatPacks({ ...line, unit: 'pcs' }, 'da')).toBe('26 stk.');
});

test('formatPacks rounds goods that are sold by weight up to 50 g', () => {
  const line = { packs: 1, packSize: 500, purchasedQty: 1787.5, soldByWeight: true };
  expect(formatPacks({ ...line, unit: 'g' }, 'da')).toBe('1,8 kg');
});
