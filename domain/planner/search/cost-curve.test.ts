import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSupply, findCheapestCover } from '../../pricing/pack-cover';
import { createPriceOptions } from '../../pricing/price-options';
import { createTestIngredient } from '../../testing/builders';
import { createOfferArbitrary } from '../../testing/plan-arbitraries';
import { createCostCurve, getCurveCost } from './cost-curve';

test('getCurveCost equals the cheapest cover for needs in any order', async () => {
  const ingredient = createTestIngredient();
  const offersArbitrary = fc.array(createOfferArbitrary([ingredient]), { maxLength: 5 });
  const property = fc.property(offersArbitrary, fc.array(fc.nat(6000)), (offers, needs) => {
    const supply = createSupply(
      ingredient,
      createPriceOptions(ingredient, offers, ['netto', 'lidl', 'meny']),
    );
    const curve = createCostCurve(supply);
    expect(needs.map((grams) => getCurveCost(curve, grams))).toEqual(
      needs.map((grams) => findCheapestCover(supply, grams).costOre),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
