import { expect, test } from 'vitest';
import { createIngredientMap } from '../quantity';
import type { Deal } from '../schemas/deal';
import type { Offer } from '../schemas/offer';
import { createTestIngredient, createTestOffer } from '../testing/builders';
import { createTestDeal } from '../testing/deal-builder';
import { createDeal } from './create-deal';
import { calculateDealUnitPriceOre, calculateDiscountPercent } from './deal-prices';
import { sortDeals } from './sort-deals';

const ingredientMap = createIngredientMap([
  createTestIngredient({ id: 'skyr', regularPack: { packSize: 1000, unit: 'g', priceOre: 3000 } }),
  createTestIngredient({ id: 'bacon', processed: true }),
]);

function mergeOffers(...overrides: Partial<Offer>[]): Deal | null {
  const offers = overrides.map((fields) =>
    createTestOffer({ ingredientId: 'skyr', packSize: 500, unit: 'g', priceOre: 1200, ...fields }),
  );
  return createDeal('x1', offers, ingredientMap);
}

test("createDeal lists the ingredients of all of a row's offers", () => {
  expect(mergeOffers({}, { ingredientId: 'bacon' })?.ingredientIds).toEqual(['skyr', 'bacon']);
});

test('createDeal leads with the loyalty price and keeps the ordinary one', () => {
  const deal = mergeOffers({}, { loyaltyOnly: true, priceOre: 1000 });
  expect(deal).toMatchObject({ priceOre: 1000, loyaltyOnly: true, ordinaryPriceOre: 1200 });
});

test("createDeal counts the discount from the flyer's previous price", () => {
  const deal = mergeOffers({ previousPriceOre: 2000 });
  expect(deal?.referencePrice).toEqual({ priceOre: 2000, isEstimate: false });
});

test('createDeal estimates the reference price from the regular pack otherwise', () => {
  expect(mergeOffers({})?.referencePrice).toEqual({ priceOre: 1500, isEstimate: true });
});

test.each([1450, 1600, 200])('createDeal estimates no discount for priceOre %i', (priceOre) => {
  expect(mergeOffers({ priceOre })?.referencePrice).toBeNull();
});

test.each<[string, Partial<Offer>[]]>([
  ['is in doubt', [{ needsReview: true }]],
  ['differs between products', [{}, { packSize: 200 }]],
  ['is 1 pcs of an unmatched product', [{ ingredientId: null, packSize: 1, unit: 'pcs' }]],
])('createDeal gives no pack when the size %s', (_condition, overrides) => {
  expect(mergeOffers(...overrides)?.pack).toBeNull();
});

test('createDeal writes a heading in capitals in sentence case', () => {
  expect(mergeOffers({ productName: 'ØKO. SKYR' })?.productName).toBe('Øko. skyr');
});

test('createDeal returns null when there are no offers', () => {
  expect(mergeOffers()).toBeNull();
});

test('calculateDealUnitPriceOre returns the price per kilogram, rounded half up', () => {
  const deal = createTestDeal({ priceOre: 6900, pack: { packSize: 900, unit: 'g' } });
  expect(calculateDealUnitPriceOre(deal)).toBe(7667);
});

test('calculateDiscountPercent returns 38 for 8 kr. against 13 kr.', () => {
  const deal = createTestDeal({
    priceOre: 800,
    referencePrice: { priceOre: 1300, isEstimate: false },
  });
  expect(calculateDiscountPercent(deal)).toBe(38);
});

test('sortDeals puts cooking ingredients first and non-food last', () => {
  const deals = [
    createTestDeal({ id: 'socks', category: 'other' }),
    createTestDeal({ id: 'bacon', category: 'cold-cuts', ingredientIds: ['bacon'] }),
    createTestDeal({ id: 'skyr', category: 'dairy', ingredientIds: ['skyr'] }),
  ];
  expect(sortDeals(deals, ingredientMap).map(({ id }) => id)).toEqual(['skyr', 'bacon', 'socks']);
});
