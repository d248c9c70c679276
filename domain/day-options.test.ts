import { expect, test } from 'vitest';
import { applyDayOptions, type DayOptions } from './day-options';
import { NO_ADJUSTMENTS } from './schemas/week-plan';

const DEFAULT_OPTIONS: DayOptions = { isAway: false, guestCount: 0, isStartDay: false };

test("applyDayOptions replaces the day's guests and keeps those of other days", () => {
  const adjustments = {
    ...NO_ADJUSTMENTS,
    guests: [
      { day: 1, count: 2 },
      { day: 4, count: 1 },
    ],
  };
  expect(applyDayOptions(adjustments, 4, { ...DEFAULT_OPTIONS, guestCount: 3 }).guests).toEqual([
    { day: 1, count: 2 },
    { day: 4, count: 3 },
  ]);
});

test('applyDayOptions drops the guests of an away day', () => {
  expect(
    applyDayOptions(NO_ADJUSTMENTS, 4, { ...DEFAULT_OPTIONS, isAway: true, guestCount: 3 }),
  ).toEqual({
    startDay: null,
    awayDays: [4],
    guests: [],
  });
});

test('applyDayOptions moves startDay to Monday when the start day is cleared', () => {
  expect(applyDayOptions({ ...NO_ADJUSTMENTS, startDay: 2 }, 2, DEFAULT_OPTIONS).startDay).toBe(0);
});

test('applyDayOptions keeps startDay when another day is edited', () => {
  expect(applyDayOptions({ ...NO_ADJUSTMENTS, startDay: 2 }, 5, DEFAULT_OPTIONS).startDay).toBe(2);
});
