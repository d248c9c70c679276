import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertKronerToOre, formatPrice, formatWholePrice, roundOre } from './money';

test.each([
  [100.4, 100],
  [100.5, 101],
  [1.005 * 100, 101],
])('roundOre rounds %d half up to %d', (amountOre, expected) => {
  expect(roundOre(amountOre)).toBe(expected);
});

test('convertKronerToOre is exact for every amount with two decimals', async () => {
  await fc.assert(
    fc.property(fc.nat(10_000_000), (amountOre) => {
      expect(convertKronerToOre(amountOre / 100)).toBe(amountOre);
    }),
    { seed: 1 },
  );
});

test.each([
  [2450, '24,50 kr.'],
  [5, '0,05 kr.'],
  [124_550, '1.245,50 kr.'],
  [-1200, '−12,00 kr.'],
])('formatPrice formats %d as %s', (amountOre, expected) => {
  expect(formatPrice(amountOre)).toBe(expected);
});

test.each([
  [84_250, '843 kr.'],
  [341_200, '3.412 kr.'],
  [-20, '0 kr.'],
])('formatWholePrice formats %d as %s', (amountOre, expected) => {
  expect(formatWholePrice(amountOre)).toBe(expected);
});
