import { expect, test } from 'vitest';
import type { Label, PrepDish } from '../schemas/prep-session';
import { TEST_WEEK_ID } from '../testing/builders';
import { createPlanSession, createTestDish, finishTestSession } from '../testing/prep-builders';
import { createSamplePlan } from '../testing/sample-plan';
import { getTimestamp } from '../week';
import { createLabels, expiresBeforeMeal, findPreparedStorage } from './labels';

const MONDAY = '2026-11-16';

function createDish(day: number | null, isFreezable = true): PrepDish {
  const dish = createTestDish('stew', [{ id: 'cook' }], {
    boxes: [{ day, meal: 'dinner', personName: 'Anna', portions: 1 }],
  });
  return { ...dish, recipe: { ...dish.recipe, freezable: isFreezable } };
}

function createWeekLabels(dish: PrepDish, cookedDate = MONDAY): Label[] {
  return createLabels(dish, TEST_WEEK_ID, cookedDate);
}

test('createLabels puts a box in the fridge on the last day of its fridge life', () => {
  expect(createWeekLabels(createDish(2))).toMatchObject([
    { storage: 'fridge', eatByDate: '2026-11-18' },
  ]);
});

test('createLabels puts a box in the freezer one day beyond its fridge life', () => {
  expect(createWeekLabels(createDish(3))).toMatchObject([
    { storage: 'freezer', eatByDate: '2027-02-14' },
  ]);
});

test('createLabels counts the fridge life from the date of cooking', () => {
  expect(createWeekLabels(createDish(3), '2026-11-17')).toMatchObject([
    { storage: 'fridge', cookedDate: '2026-11-17', eatByDate: '2026-11-19' },
  ]);
});

test('createLabels turns a box for a day before cooking into a spare portion', () => {
  expect(createWeekLabels(createDish(0), '2026-11-17')).toMatchObject([
    { day: null, personName: null, storage: 'freezer' },
  ]);
});

test('createLabels never sends a dish that is not freezable to the freezer', () => {
  expect(createWeekLabels(createDish(5, false))).toMatchObject([
    { storage: 'fridge', eatByDate: '2026-11-18' },
  ]);
});

test('createLabels sends a dish that is served frozen to the freezer within its fridge life', () => {
  const dish = createDish(1);
  expect(
    createWeekLabels({ ...dish, recipe: { ...dish.recipe, servedFrozen: true } }),
  ).toMatchObject([{ storage: 'freezer' }]);
});

test('expiresBeforeMeal flags a dish that is not freezable and was cooked too early', () => {
  const labels = createWeekLabels(createDish(5, false));
  expect(labels.map((label) => expiresBeforeMeal(label, TEST_WEEK_ID))).toEqual([true]);
});

const SESSIONS = [
  finishTestSession(createPlanSession(createSamplePlan(), 1), getTimestamp(MONDAY, 17)),
];

test.each([
  ['the fridge for the next day', 1, 'beef-bolognese', 'fridge'],
  ['the freezer beyond the fridge life', 3, 'chicken-curry', 'freezer'],
  ['null for a dish that was swapped in afterwards', 1, 'beef-hash', null],
  ['null for a dish of the other night', 5, 'lentil-stew', null],
])('findPreparedStorage returns %s', (_, day, recipeId, expected) => {
  const slot = { day, recipeId, meal: 'dinner', role: 'leftover' } as const;
  expect(findPreparedStorage(SESSIONS, TEST_WEEK_ID, slot)).toBe(expected);
});
