import { expect, test } from 'vitest';
import type { FlyerRow } from '../flyer-row';
import { createSizeFields, parseRow } from '../testing/flyer-row-builder';

const SKYR = { heading: 'Skyr', ...createSizeFields(500, 'g') };

/** Each row has an ordinary price of 25,00 and a loyalty price of 20,00. */
const TWO_PRICE_ROWS: [string, Partial<FlyerRow>][] = [
  ['Pr. kg 50,00. + PRIS 20:- Gælder kun med Netto+ appen', { priceOre: 2500 }],
  ['Pr. kg 50,00 Pr. kg 40,00 Gælder kun med Netto+ appen', { priceOre: 2500 }],
  ['500 g. PLUS PRIS FRIT VALG 20.- GÆLDER KUN MED BILKA PLUS APPEN', { priceOre: 2500 }],
  ['Pr. kg 50.- Gælder kun med føtex Plus appen Pr. kg 40.-', { priceOre: 2500 }],
  ['Kg-pris 40,00. Pris ikke-medlem 25,-', { priceOre: 2500 }],
  ['Kg-pris 40,00. Pris ikke-medlem 25,-', { priceOre: 2000 }],
  ['Medlemsrabat 5,-', { priceOre: 2500 }],
  ['Pris ikke-medlem 25,00. Medlemspris 20,00', { priceOre: 2500 }],
  ['PR. STK. 25.- MEDLEMSPRIS* PR. STK. 20.-', { priceOre: 2500, storeId: 'meny' }],
  ['Kg pris 40,00 Max. 4 Stk. pr. kunde', { priceOre: 2500, storeId: 'meny' }],
  ['500 g. Pr. kg 50,00 Pr. kg 40,00', { priceOre: 2500 }],
  ['Pr. kg 40,00 Med Lidl Plus³ -20 % 25,00', { priceOre: 2000 }],
  ['Med Lidl Plus³ 20.-', { priceOre: 2500 }],
  ['Pris uden Lidl Plus 12,50 pr. stk.', { priceOre: 2000, pieceCount: 2 }],
  ['500 g. Pr. kg 40,00', { priceOre: 2500, loyaltyPriceOre: 2000 }],
];

test.each(TWO_PRICE_ROWS)(
  'parseOffers gives an ordinary and a loyalty offer for "%s" (%o)',
  (description, overrides) => {
    expect(parseRow({ ...SKYR, description, ...overrides })).toMatchObject([
      { priceOre: 2500, loyaltyOnly: false, needsReview: false },
      { priceOre: 2000, loyaltyOnly: true, needsReview: false, previousPriceOre: 2500 },
    ]);
  },
);

test.each(TWO_PRICE_ROWS)(
  'parseOffers keeps the loyalty price out of the ordinary offer for "%s" (%o)',
  (description, overrides) => {
    const [ordinaryOffer] = parseRow({
      ...SKYR,
      description,
      previousPriceOre: 2000,
      ...overrides,
    });
    expect(`${ordinaryOffer?.description} ${ordinaryOffer?.previousPriceOre}`).not.toMatch(
      /20|40|rabat|plus|medlem|\+/i,
    );
  },
);

test.each(['Med Lidl Plus', 'Pr. kg 24,00. Gælder kun med Netto+ appen', 'Kun for medlemmer'])(
  'parseOffers gives one loyalty offer for "%s"',
  (description) => {
    expect(parseRow({ ...SKYR, description, priceOre: 1200 })).toMatchObject([
      { priceOre: 1200, loyaltyOnly: true },
    ]);
  },
);

test('parseOffers gives one loyalty offer when the source sets loyaltyOnly', () => {
  expect(parseRow({ loyaltyOnly: true })).toMatchObject([{ priceOre: 3500, loyaltyOnly: true }]);
});

test.each([
  'Et medlemskab koster 200 kr.',
  'Med timer og app-styring',
  '400 g/500 g. Pr. kg 87,50/pr. kg 70,00',
])('parseOffers gives one ordinary offer for "%s"', (description) => {
  expect(parseRow({ description })).toMatchObject([{ loyaltyOnly: false }]);
});

test('parseOffers charges the ordinary price beyond the limit of a loyalty price', () => {
  const offers = parseRow({
    ...SKYR,
    priceOre: 2500,
    description: 'Medlemspris 20,- Max. 4 stk. pr. kunde',
  });
  expect(offers).toMatchObject([
    { purchaseLimit: null },
    { purchaseLimit: { maxPackCount: 4, excessPriceOre: 2500 } },
  ]);
});

test('parseOffers multiplies a loyalty price per piece by the pieces in the pack', () => {
  const description = '3 stk. Pr. stk. 8,00 Med Lidl Plus Pr. stk. 6,00';
  expect(
    parseRow({ heading: 'Kiwi', description, priceOre: 2400, ...createSizeFields(3, 'pcs') }),
  ).toMatchObject([
    { priceOre: 2400, loyaltyOnly: false },
    { priceOre: 1800, loyaltyOnly: true },
  ]);
});
