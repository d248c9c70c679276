import sumBy from 'lodash/sumBy.js';
import { expect, test } from 'vitest';
import { createPerson, getPortionFactor } from './portions';
import type { Person } from './schemas/person';

function createPersonOfAge(age: number): Person {
  return createPerson({ id: `age-${age}`, name: 'Test', isChild: age < 18, age });
}

test.each([
  [6, 0.5],
  [7, 0.75],
  [12, 0.75],
  [13, 1],
])('getPortionFactor at age %d returns %d', (age, expected) => {
  expect(getPortionFactor(createPersonOfAge(age))).toBe(expected);
});

test('getPortionFactor scales an adult by kcalTarget', () => {
  expect(getPortionFactor({ ...createPersonOfAge(30), kcalTarget: 2500 })).toBe(1.25);
});

test('getPortionFactor prefers portionFactorOverride to the age rule', () => {
  expect(getPortionFactor({ ...createPersonOfAge(5), portionFactorOverride: 0.8 })).toBe(0.8);
});

test('two adults and children aged 5 and 9 eat 3.25 portions', () => {
  expect(sumBy([35, 35, 5, 9].map(createPersonOfAge), getPortionFactor)).toBe(3.25);
});
