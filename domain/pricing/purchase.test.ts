import * as fc from 'fast-check';
import min from 'lodash/min.js';
import { expect, test } from 'vitest';
import type { Ingredient } from '../schemas/ingredient';
import type { Offer } from '../schemas/offer';
import { createTestIngredient, createTestOffer } from '../testing/builders';
import { createPriceOptions } from './price-options';
import { calculatePurchase, type Purchase } from './purchase';

/** The regular pack is 500 g for 30,00 kr. */
function priceNeed(
  needGrams: number,
  offers: Partial<Offer>[],
  fields: Partial<Ingredient> = {},
): Purchase {
  const ingredient = createTestIngredient(fields);
  const options = createPriceOptions(
    ingredient,
    offers.map((offer) => createTestOffer(offer)),
    ['netto'],
  );
  return calculatePurchase(ingredient, needGrams, options);
}

test('calculatePurchase buys 2 packs for 40,00 when 600 g is needed of 500 g packs at 20,00', () => {
  expect(priceNeed(600, [{ packSize: 500, priceOre: 2000 }]).lines).toMatchObject([
    { needQty: 600, packs: 2, lineOre: 4000 },
  ]);
});

test('calculatePurchase prices the baseline in regular packs', () => {
  expect(priceNeed(600, [{ packSize: 1000, priceOre: 2000 }]).baselineOre).toBe(6000);
});

test('calculatePurchase buys no pack for floating-point noise', () => {
  const offer = { packSize: 600, unit: 'ml' } as const;
  const { lines } = priceNeed((0.2 + 0.2 + 0.2) * 1000, [offer], { gramsPerMilliliter: 1 });
  expect(lines).toMatchObject([{ needQty: 600, packs: 1 }]);
});

test('calculatePurchase returns no line when nothing is needed', () => {
  expect(priceNeed(0, [])).toEqual({ lines: [], purchasedGrams: 0, totalOre: 0, baselineOre: 0 });
});

test('calculatePurchase takes the regular pack when a larger offer has only the lower unit price', () => {
  expect(priceNeed(400, [{ packSize: 2000, priceOre: 6000 }]).lines).toMatchObject([
    { offer: null, lineOre: 3000 },
  ]);
});

test('calculatePurchase mixes pack sizes when that is cheapest', () => {
  expect(priceNeed(2400, [{ packSize: 2000, priceOre: 6000 }]).lines).toMatchObject([
    { packSize: 2000, packs: 1, needQty: 2000 },
    { packSize: 500, packs: 1, needQty: 400 },
  ]);
});

test('calculatePurchase charges the excess price beyond a purchase limit', () => {
  const purchaseLimit = { maxPackCount: 2, excessPriceOre: 2500 };
  expect(priceNeed(1500, [{ priceOre: 2000, purchaseLimit }]).lines).toMatchObject([
    { packs: 2, packPriceOre: 2000, isAboveLimit: false },
    { packs: 1, packPriceOre: 2500, isAboveLimit: true },
  ]);
});

test('calculatePurchase buys regular packs beyond a limit that has no excess price', () => {
  const purchaseLimit = { maxPackCount: 2, excessPriceOre: null };
  expect(priceNeed(1500, [{ priceOre: 2000, purchaseLimit }]).totalOre).toBe(7000);
});

test('calculatePurchase charges goods sold by weight for the weight needed', () => {
  expect(priceNeed(600, [{ priceOre: 2000, soldByWeight: true }]).lines).toMatchObject([
    { purchasedQty: 600, lineOre: 2400 },
  ]);
});

test('calculatePurchase buys at least minimumWeightG of goods sold by weight', () => {
  const { lines } = priceNeed(600, [{ priceOre: 2000, soldByWeight: true }], {
    minimumWeightG: 1000,
  });
  expect(lines).toMatchObject([{ needQty: 600, purchasedQty: 1000, lineOre: 4000 }]);
});

test('calculatePurchase takes a pack when the minimum weight costs more despite a lower rate', () => {
  const { lines } = priceNeed(400, [{ priceOre: 2000, soldByWeight: true }], {
    minimumWeightG: 1000,
  });
  expect(lines).toMatchObject([{ offer: null, lineOre: 3000 }]);
});

test('calculatePurchase adds weighed goods to a cheaper pack', () => {
  const offers = [
    { id: 'weighed', priceOre: 2000, soldByWeight: true },
    { id: 'pack', priceOre: 1500 },
  ];
  expect(priceNeed(600, offers).lines).toMatchObject([
    { lineOre: 1500 },
    { purchasedQty: 100, lineOre: 400 },
  ]);
});

test('calculatePurchase finds the same total as an exhaustive search', async () => {
  const packArbitrary = fc.record({
    packSize: fc.integer({ min: 200, max: 1500 }),
    priceOre: fc.integer({ min: 500, max: 9000 }),
  });
  function searchExhaustively(
    grams: number,
    packs: { packSize: number; priceOre: number }[],
  ): number {
    if (grams <= 0) return 0;
    const totals = packs.map(
      (pack, index) =>
        pack.priceOre + searchExhaustively(grams - pack.packSize, packs.slice(index)),
    );
    return min(totals) ?? Infinity;
  }
  const property = fc.property(
    fc.integer({ min: 1, max: 3000 }),
    fc.array(packArbitrary, { maxLength: 3 }),
    (needGrams, packs) => {
      const expectedOre = searchExhaustively(needGrams, [
        ...packs,
        { packSize: 500, priceOre: 3000 },
      ]);
      expect(priceNeed(needGrams, packs).totalOre).toBe(expectedOre);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
