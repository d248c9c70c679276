import { expect, test } from 'vitest';
import { suggestWeeklyBudgetOre } from './budget';
import { createTestPerson } from './testing/builders';

test.each([
  [[34], 45_000],
  [[34, 36], 90_000],
  [[34, 36, 5, 9], 145_000],
])('suggestWeeklyBudgetOre for ages %j returns %i', (ages, expectedOre) => {
  expect(suggestWeeklyBudgetOre(ages.map((age) => createTestPerson({ age })))).toBe(expectedOre);
});
