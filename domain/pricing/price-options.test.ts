import { expect, test } from 'vitest';
import type { Offer } from '../schemas/offer';
import { createTestIngredient, createTestOffer } from '../testing/builders';
import { createPriceOptions, filterUsableOffers } from './price-options';

const WEDNESDAY = '2026-11-18';

test.each<[string, Partial<Offer>]>([
  ['ended on Tuesday', { validTo: '2026-11-17' }],
  ['starts on Thursday', { validFrom: '2026-11-19' }],
  ['needs review', { needsReview: true }],
  ['is conditional', { isConditional: true }],
  ['has no ingredient', { ingredientId: null }],
  ['needs an app that the household lacks', { loyaltyOnly: true, storeId: 'lidl' }],
])('filterUsableOffers drops an offer that %s', (_description, fields) => {
  expect(filterUsableOffers([createTestOffer(fields)], WEDNESDAY, ['netto'])).toEqual([]);
});

test('filterUsableOffers keeps a loyalty offer on its last day when the household has the app', () => {
  const offers = [createTestOffer({ loyaltyOnly: true, validTo: WEDNESDAY })];
  expect(filterUsableOffers(offers, WEDNESDAY, ['netto'])).toEqual(offers);
});

test.each<[string, Partial<Offer>]>([
  ['in another store', { storeId: 'meny' }],
  ['in a unit that the ingredient cannot be converted to', { unit: 'pcs' }],
])(
  'createPriceOptions gives only the regular pack when the offer is %s',
  (_description, fields) => {
    const options = createPriceOptions(
      createTestIngredient(),
      [createTestOffer(fields)],
      ['lidl', 'netto'],
    );
    expect(options).toMatchObject([{ storeId: 'lidl', offer: null }]);
  },
);
