import { expect, test } from 'vitest';
import {
  calculateAveragePortionPriceOre,
  calculateSavingPercent,
  listPlanDeals,
} from './plan-overview';
import { createSamplePlan } from './testing/sample-plan';

const plan = createSamplePlan({ scope: 'free' });

test('calculateAveragePortionPriceOre weights each price by its portions', () => {
  const dishes = plan.dishes.slice(0, 2).map((dish, index) => ({
    ...dish,
    ...(index === 0
      ? { portions: 3, pricePerPortionOre: 1000 }
      : { portions: 1, pricePerPortionOre: 2000 }),
  }));
  expect(calculateAveragePortionPriceOre({ ...plan, dishes })).toBe(1250);
});

test('calculateAveragePortionPriceOre returns 0 for a plan with no portions', () => {
  expect(calculateAveragePortionPriceOre({ ...plan, dishes: [] })).toBe(0);
});

test('listPlanDeals lists an offer once, with every dish that uses it', () => {
  const carrotDeals = listPlanDeals(plan).filter(({ ingredientId }) => ingredientId === 'carrot');
  expect(carrotDeals.map(({ recipeIds }) => recipeIds)).toEqual([
    ['chicken-curry', 'baked-salmon'],
  ]);
});

test.each([
  [690, 1000, 31],
  [1200, 1000, 0],
  [0, 0, 0],
])(
  'calculateSavingPercent of %i against %i returns %i',
  (costOre, regularCostOre, expectedPercent) => {
    expect(calculateSavingPercent({ costOre, regularCostOre })).toBe(expectedPercent);
  },
);
