import { expect, test } from 'vitest';
import { calculateDinnerClub, clampPersonCount } from './dinner-club';
import { createTestRecipe } from './testing/builders';
import { createSamplePlan } from './testing/sample-plan';

// The sample plan buys minced beef in 400 g packs at 35,00.
const PLAN = createSamplePlan();
const RECIPE = createTestRecipe({
  servingsBase: 4,
  ingredients: [
    { ingredientId: 'minced-beef', qty: 500, unit: 'g' },
    { ingredientId: 'rapeseed-oil', qty: 1, unit: 'tbsp' },
  ],
});

test.each([
  [3, 4],
  [-1, 4],
  [NaN, 4],
  [12.4, 12],
  [40, 40],
  [50, 40],
])('clampPersonCount turns %d into %d', (personCount, expected) => {
  expect(clampPersonCount(personCount)).toBe(expected);
});

test('calculateDinnerClub scales the amounts to one portion per person', () => {
  expect(
    calculateDinnerClub(PLAN, RECIPE, 10).ingredients.map(({ amounts }) => amounts[0]?.qty),
  ).toEqual([1250, 2.5]);
});

test('calculateDinnerClub totals whole packs and leaves staples out', () => {
  expect(calculateDinnerClub(PLAN, RECIPE, 10).totalOre).toBe(4 * 3500);
});

test('calculateDinnerClub divides the total by 40 and rounds half up when 50 people are requested', () => {
  expect(calculateDinnerClub(PLAN, RECIPE, 50)).toMatchObject({
    personCount: 40,
    totalOre: 13 * 3500,
    pricePerPersonOre: 1138,
  });
});
