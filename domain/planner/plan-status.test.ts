import { expect, test } from 'vitest';
import { getPlanStatus } from './plan-status';

test.each([
  ['2027-01-03T22:59Z', 'ready'],
  ['2027-01-03T23:00Z', 'active'],
  ['2027-01-10T23:00Z', 'archived'],
])('getPlanStatus for 2027-W01 at %s returns %s', (instant, expected) => {
  expect(getPlanStatus({ weekId: '2027-W01' }, Date.parse(instant))).toBe(expected);
});
