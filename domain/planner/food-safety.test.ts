import { expect, test } from 'vitest';
import {
  createTestIngredient,
  createTestRecipe,
  TEST_SHOPPING_DATE,
  TEST_WEEK_ID,
} from '../testing/builders';
import { findPrepNight, isSafeToStore, listUsesToFreeze } from './food-safety';

const batchRecipe = createTestRecipe({ freezable: false });

test.each([
  [0, 'lunch', null],
  [0, 'dinner', 1],
  [4, 'breakfast', 1],
  [4, 'dessert', 2],
  [6, 'lunch', 2],
] as const)('findPrepNight gives day %d’s %s the night %s', (day, meal, expected) => {
  expect(findPrepNight({ day, meal }, batchRecipe)).toBe(expected);
});

test('findPrepNight returns null for an assembled recipe', () => {
  expect(
    findPrepNight({ day: 3, meal: 'lunch' }, createTestRecipe({ preparation: 'assemble' })),
  ).toBeNull();
});

test.each([
  [1, false],
  [2, true],
])(
  'isSafeToStore for Sunday’s dinner with a fridge life of %d days returns %s',
  (fridgeLifeDays, expected) => {
    expect(isSafeToStore([{ day: 6, meal: 'dinner' }], batchRecipe, fridgeLifeDays)).toBe(expected);
  },
);

test.each([
  ['fish', [1, 2]],
  ['mince', [1, 2]],
  ['meat', [2]],
  [undefined, []],
] as const)(
  'listUsesToFreeze for rawCategory %s bought on Sunday returns days %j',
  (rawCategory, expected) => {
    const uses = [0, 1, 2].map((day) => ({ recipeId: 'stew', day, grams: 100 }));
    const need = { ingredient: createTestIngredient({ rawCategory }), uses };
    const plan = { weekId: TEST_WEEK_ID, shoppingDate: TEST_SHOPPING_DATE };
    expect(listUsesToFreeze(need, plan).map(({ day }) => day)).toEqual(expected);
  },
);
