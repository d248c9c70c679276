import { expect, test } from 'vitest';
import type { Deal } from '../schemas/deal';
import type { AlertOffer } from '../schemas/price-alert';
import { createTestIngredient } from '../testing/builders';
import { createTestDeal } from '../testing/deal-builder';
import { findBestDeal } from './best-deal';

const carrot = createTestIngredient({
  id: 'carrot',
  regularPack: { packSize: 1000, unit: 'g', priceOre: 1500 },
});

function findBestCarrotDeal(...overrides: Partial<Deal>[]): AlertOffer | null {
  const deals = overrides.map((deal) => createTestDeal({ ingredientIds: ['carrot'], ...deal }));
  return findBestDeal(deals, carrot, {
    settings: { storeIds: ['netto', 'lidl'], loyaltyStoreIds: [] },
    today: '2027-01-11',
  });
}

test('findBestDeal returns the lowest unit price, not the lowest pack price', () => {
  const bestDeal = findBestCarrotDeal(
    { priceOre: 600, pack: { packSize: 500, unit: 'g' } },
    { priceOre: 2000, pack: { packSize: 2000, unit: 'g' }, storeId: 'lidl' },
  );

  expect(bestDeal).toMatchObject({ storeId: 'lidl', unitPriceOre: 1000 });
});

test.each<[string, Partial<Deal>]>([
  ['is for another ingredient', { ingredientIds: ['leek'] }],
  ['is in another store', { storeId: 'meny' }],
  ['needs a loyalty app that the household lacks', { loyaltyOnly: true }],
  ['has conditions', { isConditional: true }],
  ['has ended', { validTo: '2027-01-10' }],
  ['has no size', { pack: null }],
])('findBestDeal ignores a deal that %s', (_description, deal) => {
  expect(findBestCarrotDeal(deal)).toBeNull();
});
