import { expect, test } from 'vitest';
import { parseLeadingSize, UNKNOWN_SIZE } from './flyer-size';

test.each([
  ['350 GR. / MÆRKE', { sizeFrom: 350, sizeTo: 350, unit: 'g', pieceCount: 1 }],
  ['1.25 LTR.', { sizeFrom: 1.25, sizeTo: 1.25, unit: 'l', pieceCount: 1 }],
  ['1.000 g', { sizeFrom: 1000, sizeTo: 1000, unit: 'g', pieceCount: 1 }],
  ['6 x 33 cl', { sizeFrom: 33, sizeTo: 33, unit: 'cl', pieceCount: 6 }],
  ['120-180 g', { sizeFrom: 120, sizeTo: 180, unit: 'g', pieceCount: 1 }],
  ['1/2 kg', { sizeFrom: 0.5, sizeTo: 0.5, unit: 'kg', pieceCount: 1 }],
  ['150/300 g', { sizeFrom: 150, sizeTo: 150, unit: 'g', pieceCount: 1 }],
])('parseLeadingSize reads "%s"', (text, expectedSize) => {
  expect(parseLeadingSize(text)).toEqual(expectedSize);
});

test.each(['', 'Stk.', '40 vaske', '0 g'])(
  'parseLeadingSize gives UNKNOWN_SIZE for "%s"',
  (text) => {
    expect(parseLeadingSize(text)).toEqual(UNKNOWN_SIZE);
  },
);
