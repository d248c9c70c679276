import { expect, test } from 'vitest';
import {
  findPlanMeal,
  getCookingPortions,
  getOpeningDay,
  listDaysToFreeze,
  listPlanDays,
} from './plan-days';
import { NO_ADJUSTMENTS } from './schemas/week-plan';
import { createTestPerson } from './testing/builders';
import { createSamplePlan } from './testing/sample-plan';

const fullPlan = createSamplePlan();
const freeDays = listPlanDays(createSamplePlan({ scope: 'free' }));

test("listPlanDays puts dinner before the day's other meals", () => {
  const meals = listPlanDays(fullPlan)[4]?.meals.map(({ slot }) => slot.meal);
  expect(meals).toEqual(['dinner', 'breakfast', 'lunch', 'snack', 'dessert']);
});

test('listPlanDays locks the meals that a free plan lacks', () => {
  expect(freeDays[1]?.lockedMealTypes).toEqual(['breakfast', 'lunch', 'snack', 'dinner']);
});

test('listPlanDays marks the days before startDay and the away days', () => {
  const plan = createSamplePlan({ adjustments: { ...NO_ADJUSTMENTS, startDay: 1, awayDays: [2] } });
  const states = listPlanDays(plan).map(({ state }) => state);
  expect(states.slice(0, 3)).toEqual(['before-start', 'planned', 'away']);
});

test('listPlanDays reports a meal that every person eats elsewhere', () => {
  const persons = [createTestPerson({ externalMeals: [{ day: 0, meal: 'lunch' }] })];
  expect(listPlanDays(createSamplePlan({ persons }))[0]?.externalMealTypes).toEqual(['lunch']);
});

test('findPlanMeal returns the cooking session of the requested day', () => {
  expect(findPlanMeal(fullPlan, 'oats-with-milk', 4)?.session?.day).toBe(4);
});

test("getCookingPortions returns one morning's portions for a breakfast that is made daily", () => {
  const meal = findPlanMeal(fullPlan, 'oats-with-milk');
  expect(meal && getCookingPortions(fullPlan, meal)).toBe(2);
});

test('listDaysToFreeze returns Thursday for a dish that is cooked Tuesday and keeps 1 day', () => {
  const meal = findPlanMeal(fullPlan, 'banana-pancakes', 1);
  expect(meal && listDaysToFreeze({ ...meal, dish: { ...meal.dish, fridgeLifeDays: 1 } })).toEqual([
    3,
  ]);
});

test.each([
  ['a day with a meal', '2026-11-18', 2],
  ['a day between two meals', '2026-11-19', 4],
  ['a day after the last meal', '2026-11-22', 4],
  ['a day in another week', '2026-11-15', 0],
])('getOpeningDay for %s (%s) returns %i', (_condition, todayDate, expectedDay) => {
  expect(getOpeningDay(freeDays, todayDate)).toBe(expectedDay);
});
