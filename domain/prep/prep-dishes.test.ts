import { expect, test } from 'vitest';
import type { PrepDish } from '../schemas/prep-session';
import { NO_ADJUSTMENTS } from '../schemas/week-plan';
import { createTestPerson } from '../testing/builders';
import { createSamplePlan } from '../testing/sample-plan';
import { listPrepDishes } from './prep-dishes';

const PLAN = createSamplePlan();

function listRecipeIds(dishes: PrepDish[]): string[] {
  return dishes.map(({ recipe }) => recipe.id);
}

test('listPrepDishes gives night 1 two dinners, followed by what can be made ahead', () => {
  expect(listRecipeIds(listPrepDishes(PLAN, 1))).toEqual([
    'beef-bolognese',
    'chicken-curry',
    'banana-pancakes',
    'oat-bars',
    'lentil-soup',
  ]);
});

test('listPrepDishes leaves out a dish that is already cooked', () => {
  expect(listRecipeIds(listPrepDishes(PLAN, 1, ['beef-bolognese']))).not.toContain(
    'beef-bolognese',
  );
});

test('listPrepDishes keeps the second batch of a dish that night 1 has marked cooked', () => {
  expect(listRecipeIds(listPrepDishes(PLAN, 2, ['banana-pancakes']))).toContain('banana-pancakes');
});

test("listPrepDishes sizes a child's box by the child's portion", () => {
  const plan = createSamplePlan({ persons: [createTestPerson({ name: 'Emil', age: 5 })] });
  expect(listPrepDishes(plan, 1)[0]?.boxes[0]).toEqual({
    day: 0,
    meal: 'dinner',
    personName: 'Emil',
    portions: 0.5,
  });
});

test('listPrepDishes gives each guest a box', () => {
  const plan = createSamplePlan({
    adjustments: { ...NO_ADJUSTMENTS, guests: [{ day: 1, count: 3 }] },
  });
  const boxes = listPrepDishes(plan, 1).flatMap((dish) => dish.boxes);
  expect(boxes.filter(({ day, personName }) => day === 1 && personName === null)).toHaveLength(3);
});
