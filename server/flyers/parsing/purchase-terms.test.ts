import { expect, test } from 'vitest';
import { parseRow } from '../testing/flyer-row-builder';

test.each([
  ['Ved køb af flere end 6 stk. er prisen 49.95', 6, 4995],
  ['Ved køb af flere end 6 stk. pr. variant pr. dag er prisen op til 49.95 pr. stk.', 6, 4995],
  ['Max. 4 poser pr. kunde pr. dag. Herefter er prisen 48,50 pr. pose.', 4, 4850],
  ['Maks. 3 pk. pr. kunde pr. dag.', 3, null],
  ['MAX. 2 PAKKER TIL DENNE PRIS', 2, null],
])('parseOffers reads the purchase limit in "%s"', (description, maxPackCount, excessPriceOre) => {
  expect(parseRow({ description })).toMatchObject([
    { purchaseLimit: { maxPackCount, excessPriceOre }, isConditional: false, needsReview: false },
  ]);
});

test('parseOffers keeps a former price', () => {
  expect(parseRow({ previousPriceOre: 4995 })).toMatchObject([{ previousPriceOre: 4995 }]);
});

test.each([
  ['the price beyond a limit', 'Ved køb af flere end 6 stk. er prisen 49.95', 4995],
  ['the highest among several variants', 'Normalpris op til 49,95', 4995],
  ['not above the price', '', 3500],
])('parseOffers drops previousPriceOre when it is %s', (_, description, previousPriceOre) => {
  expect(parseRow({ description, previousPriceOre })).toMatchObject([{ previousPriceOre: null }]);
});

test.each([
  'Gælder kun 20. nov. Kuponpris ved køb på min. 200 kr.',
  'Når du handler for 300 kr.',
  'Pris ved køb af 10 rundstykker',
  'Gælder mellem kl. 10-13',
  'Ta’ 3 for 2. Få den billigste gratis.',
])('parseOffers sets isConditional for "%s"', (description) => {
  expect(parseRow({ description })).toMatchObject([{ isConditional: true }]);
});

test('parseOffers does not set isConditional when the required count is the pack', () => {
  expect(parseRow({ description: 'Pris ved køb af 2 pakker', pieceCount: 2 })).toMatchObject([
    { isConditional: false },
  ]);
});
