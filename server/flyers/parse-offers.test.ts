import { offerSchema } from '@sparegryde/domain/schemas/offer';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import { TEST_WEEK_ID } from '@sparegryde/domain/testing/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { FLYER_UNITS, type FlyerRow } from './flyer-row';
import { createOffers, parseOffers } from './parse-offers';
import { createFlyerRow, createSizeFields, parseRow } from './testing/flyer-row-builder';

const PROPERTY_OPTIONS = { seed: 47, numRuns: 200 };
const FRAGMENTS =
  `Hakket|okse-|eller|og|-filet|,|.|/|kylling|æbler|marked|skyr|med|i|af|æg|fløde|laks|0 g|0,5 l|
2 x 400 g|0 x 5 kg|10 stk.|Pr. kg|Kg-pris|pr. kg|Pr. ½ kg|Pr. stk.|0,00|12,50|999999|+ PRIS|Med Lidl Plus|
Pris ikke-medlem|Medlemsrabat|Maks. 0 stk. pr. kunde|Ved køb af flere end 6 stk. er prisen|Gælder kun|
31. feb.|99/99|18. nov.|fredag|til`.split(/\|\s*/);

const textArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 9 },
      { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
    ),
    { maxLength: 12 },
  )
  .map((fragments) => fragments.join(' '));

const rowArbitrary: fc.Arbitrary<FlyerRow> = fc
  .record({
    storeId: fc.constantFrom(...STORE_IDS),
    heading: textArbitrary.filter((heading) => heading.trim() !== ''),
    description: textArbitrary,
    priceOre: fc.integer({ min: 1, max: 50_000 }),
    previousPriceOre: fc.option(fc.integer({ min: 1, max: 50_000 })),
    sizeFrom: fc.constantFrom(0.5, 1, 400),
    sizeTo: fc.constantFrom(1, 400, 900),
    unit: fc.constantFrom(...FLYER_UNITS),
    pieceCount: fc.integer({ min: 1, max: 3 }),
  })
  .map((fields) => createFlyerRow(fields));

test('parseOffers gives at least one schema-valid offer for any row', async () => {
  await fc.assert(
    fc.property(rowArbitrary, (row) => {
      offerSchema.array().min(1).parse(parseRow(row));
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseOffers gives distinct ids to the offers of any row', async () => {
  await fc.assert(
    fc.property(rowArbitrary, (row) => {
      const ids = parseRow(row).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseOffers gives the same offers for a row whatever row precedes it', async () => {
  await fc.assert(
    fc.property(rowArbitrary, rowArbitrary, (firstRow, secondRow) => {
      const expectedOffers = [...parseRow(firstRow), ...parseRow(secondRow)];
      expect(parseOffers([firstRow, secondRow], TEST_WEEK_ID)).toEqual(expectedOffers);
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseOffers fills every field of a plain offer', () => {
  expect(parseRow({ description: '400 g.\nPr. kg 87,50' })).toEqual([
    {
      id: 'netto:a1:minced-beef',
      sourceId: 'a1',
      storeId: 'netto',
      weekId: TEST_WEEK_ID,
      productName: 'Hakket oksekød',
      description: '400 g. Pr. kg 87,50',
      ingredientId: 'minced-beef',
      category: 'meat-fish',
      priceOre: 3500,
      previousPriceOre: null,
      packSize: 400,
      unit: 'g',
      loyaltyOnly: false,
      soldByWeight: false,
      needsReview: false,
      isConditional: false,
      purchaseLimit: null,
      validFrom: '2026-11-14',
      validTo: '2026-11-20',
    },
  ]);
});

test('createOffers sizes the offer for the ingredient that the operator chose', () => {
  const row = createFlyerRow({
    heading: 'Ugens kup',
    description: '500 ml/200 g',
    priceOre: 1400,
    ...createSizeFields(1, 'pcs'),
  });
  expect(createOffers(row, TEST_WEEK_ID, ['butter'])).toMatchObject([
    { ingredientId: 'butter', category: 'dairy', packSize: 200, unit: 'g' },
  ]);
});

test('createOffers gives one unmatched offer when ingredientIds is empty', () => {
  expect(createOffers(createFlyerRow(), TEST_WEEK_ID, [])).toMatchObject([
    { ingredientId: null, category: 'meat-fish' },
  ]);
});
