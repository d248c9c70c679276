import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateStreak } from './streak';
import { addWeeks } from './week';

const THREE_WEEKS = ['2026-W52', '2026-W53', '2027-W01'];

test('calculateStreak returns 0 when no week is active', () => {
  expect(calculateStreak([], '2027-W01')).toMatchObject({ current: 0, best: 0, lastWeekId: null });
});

test('calculateStreak continues across week 53', () => {
  expect(calculateStreak(THREE_WEEKS, '2027-W01').current).toBe(3);
});

test('calculateStreak keeps the streak during a week with no activity yet', () => {
  expect(calculateStreak(THREE_WEEKS, '2027-W02')).toMatchObject({
    current: 3,
    isCurrentWeekCounted: false,
  });
});

test('calculateStreak resets current and keeps best after a missed week', () => {
  expect(calculateStreak(THREE_WEEKS, '2027-W03')).toMatchObject({ current: 0, best: 3 });
});

test('calculateStreak counts a Sunday tick on next week’s list', () => {
  expect(calculateStreak([...THREE_WEEKS, '2027-W02'], '2027-W01').current).toBe(4);
});

test('calculateStreak does not depend on the order in which weeks were recorded', async () => {
  const weekIdsArbitrary = fc.array(fc.nat(20).map((weekCount) => addWeeks('2026-W40', weekCount)));
  await fc.assert(
    fc.property(weekIdsArbitrary, (weekIds) => {
      expect(calculateStreak([...weekIds].reverse(), '2027-W07')).toEqual(
        calculateStreak(weekIds, '2027-W07'),
      );
    }),
    { seed: 1 },
  );
});
