import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  addWeeks,
  countWeeksBetween,
  DAY_INDEXES,
  getCurrentWeekId,
  getDateInWeek,
  getDayIndex,
  getLocalDate,
  getPlanningWeekId,
  getShoppingDate,
  getTimestamp,
  getWeekId,
} from './week';

const dateArbitrary = fc.nat(3650).map((dayCount) => addDays('2024-01-01', dayCount));

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'getCurrentWeekId returns 2027-W01 at 2027-01-03T23:30Z when the device zone is %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(getCurrentWeekId(Date.parse('2027-01-03T23:30Z'))).toBe('2027-W01');
  },
);

test('addWeeks returns 2026-W53 for the week before 2027-W01', () => {
  expect(addWeeks('2027-W01', -1)).toBe('2026-W53');
});

test('countWeeksBetween counts week 53', () => {
  expect(countWeeksBetween('2026-W52', '2027-W01')).toBe(2);
});

test('getDateInWeek returns seven distinct dates in the week when summer time ends', () => {
  const dates = DAY_INDEXES.map((dayIndex) => getDateInWeek(getWeekId('2026-10-25'), dayIndex));
  expect(new Set(dates).size).toBe(7);
});

test('getDateInWeek inverts getWeekId and getDayIndex', async () => {
  await fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(getDateInWeek(getWeekId(date), getDayIndex(date))).toBe(date);
    }),
    { seed: 1 },
  );
});

test('getLocalDate inverts getTimestamp at every hour', async () => {
  await fc.assert(
    fc.property(dateArbitrary, fc.nat(23), (date, hour) => {
      expect(getLocalDate(getTimestamp(date, hour))).toBe(date);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2026-10-24', '2026-10-24T18:00Z'],
  ['2026-10-25', '2026-10-25T19:00Z'],
])('getTimestamp returns 20:00 Danish time on %s', (date, expected) => {
  expect(getTimestamp(date, 20)).toBe(Date.parse(expected));
});

test.each([
  ['Saturday', '2027-01-09', '2027-W01'],
  ['Sunday', '2027-01-10', '2027-W02'],
])('getPlanningWeekId on %s %s returns %s', (_dayName, date, expected) => {
  expect(getPlanningWeekId(getTimestamp(date, 12))).toBe(expected);
});

test.each([
  ['sunday', '2027-01-10', '2027-01-10'],
  ['monday', '2027-01-10', '2027-01-11'],
  ['sunday', '2027-01-13', '2027-01-13'],
] as const)('getShoppingDate for %s on %s returns %s', (shoppingDay, today, expected) => {
  expect(getShoppingDate('2027-W02', shoppingDay, today)).toBe(expected);
});
