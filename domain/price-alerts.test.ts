import { expect, test } from 'vitest';
import { calculateUnitPriceOre, evaluatePriceAlert } from './price-alerts';
import type { Offer } from './schemas/offer';
import { createTestIngredient, createTestOffer } from './testing/builders';

const ingredient = createTestIngredient({ id: 'broccoli', gramsPerPiece: 400 });

function isTriggered(targetOre: number | null, offerFields: Partial<Offer>): boolean {
  const offer = createTestOffer({
    ingredientId: 'broccoli',
    storeId: 'netto',
    priceOre: 1000,
    packSize: 500,
    unit: 'g',
    validFrom: '2026-11-14',
    validTo: '2026-11-20',
    ...offerFields,
  });
  return evaluatePriceAlert(
    { ingredientId: 'broccoli', targetOre, unit: 'g', lastNotifiedWeek: null },
    ingredient,
    {
      offers: [offer],
      settings: { storeIds: ['netto'], loyaltyStoreIds: [] },
      today: '2026-11-16',
    },
  ).isTriggered;
}

test('calculateUnitPriceOre converts a price per piece to a price per kilogram', () => {
  expect(calculateUnitPriceOre(ingredient, { priceOre: 800, packSize: 1, unit: 'pcs' }, 'g')).toBe(
    2000,
  );
});

test.each([
  [2000, true],
  [1999, false],
  [null, true],
])(
  'evaluatePriceAlert with targetOre %s at 20,00 kr./kg gives isTriggered %s',
  (targetOre, expected) => {
    expect(isTriggered(targetOre, {})).toBe(expected);
  },
);

test('evaluatePriceAlert counts an offer that starts later in the week', () => {
  expect(isTriggered(null, { validFrom: '2026-11-19' })).toBe(true);
});

test.each<[string, Partial<Offer>]>([
  ['in another store', { storeId: 'lidl' }],
  ['that has ended', { validTo: '2026-11-15' }],
  ['that needs review', { needsReview: true }],
  ['in a loyalty app that the household lacks', { loyaltyOnly: true }],
])('evaluatePriceAlert ignores an offer %s', (_description, offerFields) => {
  expect(isTriggered(null, offerFields)).toBe(false);
});
