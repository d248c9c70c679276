import * as fc from 'fast-check';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import { expect, test } from 'vitest';
import { roundOre } from '../money';
import type { Ingredient } from '../schemas/ingredient';
import type { Offer } from '../schemas/offer';
import { createTestIngredient, createTestOffer } from '../testing/builders';
import { createOfferArbitrary } from '../testing/plan-arbitraries';
import { createPriceOptions } from './price-options';
import { calculatePurchase, type Purchase } from './purchase';

const MINIMUM_WEIGHT_G = 1000;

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
    minimumWeightG: MINIMUM_WEIGHT_G,
  });
  expect(lines).toMatchObject([{ needQty: 600, purchasedQty: 1000, lineOre: 4000 }]);
});

test('calculatePurchase takes a pack when the minimum weight costs more despite a lower rate', () => {
  const { lines } = priceNeed(400, [{ priceOre: 2000, soldByWeight: true }], {
    minimumWeightG: MINIMUM_WEIGHT_G,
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

test('calculatePurchase buys regular packs beyond the purchase limit of goods sold by weight', () => {
  const purchaseLimit = { maxPackCount: 2, excessPriceOre: null };
  const { lines } = priceNeed(3400, [{ priceOre: 700, soldByWeight: true, purchaseLimit }], {
    gramsPerPiece: 1200,
  });
  expect(lines).toMatchObject([
    { offer: null, packs: 2 },
    { soldByWeight: true, purchasedQty: 2400 },
  ]);
});

/** Returns the price of `grams` at the lowest rate, or Infinity above that offer's limit. */
function calculateWeighedTotal(grams: number, weighedOffers: readonly Offer[]): number {
  const offer = minBy(weighedOffers, ({ priceOre, packSize }) => priceOre / packSize);
  if (!offer) return Infinity;
  const weightGrams = Math.max(grams, MINIMUM_WEIGHT_G);
  const cutCount = weightGrams / Math.max(offer.packSize, MINIMUM_WEIGHT_G);
  if (cutCount > (offer.purchaseLimit?.maxPackCount ?? Infinity)) return Infinity;
  return roundOre((weightGrams * offer.priceOre) / offer.packSize);
}

/** Tries every pack count of every pack offer, and weighs what is left. */
function searchExhaustively(
  grams: number,
  offers: readonly Offer[],
  weighedOffers: readonly Offer[],
): number {
  if (grams <= 0) return 0;
  const [offer, ...otherOffers] = offers;
  if (!offer) return calculateWeighedTotal(grams, weighedOffers);
  const maxCount = Math.min(
    Math.ceil(grams / offer.packSize),
    offer.purchaseLimit?.maxPackCount ?? Infinity,
  );
  const getTotal = (count: number): number =>
    count * offer.priceOre +
    searchExhaustively(grams - count * offer.packSize, otherOffers, weighedOffers);
  return Math.min(...range(maxCount + 1).map(getTotal));
}

test('calculatePurchase finds the same total as an exhaustive search', async () => {
  const offersArbitrary = fc.array(createOfferArbitrary([createTestIngredient()]), {
    maxLength: 4,
  });
  const property = fc.property(
    fc.integer({ min: 1, max: 4000 }),
    offersArbitrary,
    (needGrams, randomOffers) => {
      const offers = randomOffers.map((offer): Offer => ({ ...offer, storeId: 'netto' }));
      const [weighedOffers, packOffers] = partition(offers, 'soldByWeight');
      const regularPack = createTestOffer({ packSize: 500, priceOre: 3000 });
      expect(priceNeed(needGrams, offers, { minimumWeightG: MINIMUM_WEIGHT_G }).totalOre).toBe(
        searchExhaustively(needGrams, [...packOffers, regularPack], weighedOffers),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
