import { expect, test } from 'vitest';
import { parsePriceOre, targetTextSchema } from './price-input';

test.each([
  ['24,50', 2450],
  ['24.50', 2450],
  ['24,5', 2450],
  ['24 kr', 2400],
  [' 24,95 Kr. ', 2495],
  ['24,-', 2400],
  ['24,', 2400],
  ['1.245,50', 124550],
])('parsePriceOre reads %j as %i øre', (text, expectedOre) => {
  expect(parsePriceOre(text)).toBe(expectedOre);
});

test.each(['kr', '-5', '24,505', '0.500', '2 4', '1e3', '24,50,1'])(
  'parsePriceOre returns NaN for %j',
  (text) => {
    expect(parsePriceOre(text)).toBeNaN();
  },
);

test('targetTextSchema returns null for blank text', () => {
  expect(targetTextSchema.parse('  ')).toBeNull();
});

test.each(['0', '5000,01', 'cheap'])('targetTextSchema rejects %j', (text) => {
  expect(targetTextSchema.safeParse(text).success).toBe(false);
});
