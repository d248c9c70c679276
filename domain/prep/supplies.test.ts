import { expect, test } from 'vitest';
import { createTestDish } from '../testing/prep-builders';
import { scheduleBatches } from './schedule';
import { calculateEquipmentNeeds, listNightIngredients, listStepAmounts } from './supplies';

const SOUP = createTestDish(
  'soup',
  [
    { id: 'fry', equipment: 'pot', ingredientIds: ['carrot'], ingredientShares: { carrot: 0.25 } },
    { id: 'simmer', equipment: 'pot', passiveMin: 20, dependsOn: ['fry'] },
  ],
  { portions: 6 },
);

test("listStepAmounts scales by the dish's portions and the step's share", () => {
  expect(SOUP.recipe.steps.flatMap((step) => listStepAmounts(SOUP, step))).toMatchObject([
    { ingredientId: 'carrot', qty: 225, unit: 'g' },
  ]);
});

test('listNightIngredients sums an ingredient across dishes', () => {
  const salad = createTestDish('salad', [{ id: 'grate' }]);
  expect(listNightIngredients([SOUP, salad])).toMatchObject([
    { amounts: [{ qty: 1500, unit: 'g' }] },
  ]);
});

test('listNightIngredients keeps one entry for an ingredient in two units', () => {
  const salad = createTestDish('salad', [{ id: 'grate' }]);
  salad.recipe.ingredients = [{ ingredientId: 'carrot', qty: 2, unit: 'pcs' }];
  expect(listNightIngredients([SOUP, salad])).toMatchObject([
    {
      amounts: [
        { qty: 900, unit: 'g' },
        { qty: 2, unit: 'pcs' },
      ],
    },
  ]);
});

test('calculateEquipmentNeeds counts one pot for consecutive steps and one for a parallel dish', () => {
  const dishes = [SOUP, createTestDish('rice', [{ id: 'boil', equipment: 'pot', passiveMin: 18 }])];
  expect(calculateEquipmentNeeds(dishes, scheduleBatches(dishes).timeline)).toEqual({
    potCount: 2,
    panCount: 0,
    ovenTemperaturesC: [],
  });
});
