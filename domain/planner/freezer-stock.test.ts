import { expect, test } from 'vitest';
import { createSamplePlan } from '../testing/sample-plan';
import { getFreezerStock, recordFreezerEntries } from './freezer-stock';

const frozen = { weekId: '2026-W40', recipeId: 'beef-hash', portions: 4 };

test.each([
  ['2026-W40', undefined],
  ['2026-W41', 4],
  ['2026-W48', 4],
  ['2026-W49', undefined],
])('getFreezerStock in %s has %s of the portions frozen in 2026-W40', (weekId, expected) => {
  expect(getFreezerStock([frozen], weekId).get('beef-hash')).toBe(expected);
});

test('getFreezerStock subtracts the portions that a later week has reserved', () => {
  const entries = [frozen, { ...frozen, weekId: '2026-W42', portions: -3 }];
  expect(getFreezerStock(entries, '2026-W41').get('beef-hash')).toBe(1);
});

test('recordFreezerEntries replaces the earlier entries of the plan’s week only', () => {
  const plan = createSamplePlan();
  const dishes = plan.dishes.slice(0, 1).map((dish) => ({ ...dish, freezerPortions: 2 }));
  const entries = [frozen, { ...frozen, weekId: plan.weekId }];
  expect(recordFreezerEntries(entries, { ...plan, dishes })).toEqual([
    frozen,
    { weekId: plan.weekId, recipeId: 'beef-bolognese', portions: 2 },
  ]);
});
