import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(isoWeek);

export const TIME_ZONE = 'Europe/Copenhagen';
export const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;
export const SUNDAY_INDEX = 6;

const DATE_FORMAT = 'YYYY-MM-DD';

// Intl is used directly: the dayjs timezone plugin parses `toLocaleString` output, whose format
// differs between JavaScript engines.
const localTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Returns the wall-clock time in Copenhagen at `timestampMs`, as a dayjs value in UTC mode. */
export function getLocalTime(timestampMs: number): dayjs.Dayjs {
  const parts = Object.fromEntries(
    localTimeFormat.formatToParts(timestampMs).map(({ type, value }) => [type, value]),
  );
  return dayjs.utc(`${parts.year}-${parts.month}-${parts.day}T${parts.hour}:${parts.minute}`);
}

/** Returns the calendar date in Copenhagen at `timestampMs`. */
export function getLocalDate(timestampMs: number): string {
  return getLocalTime(timestampMs).format(DATE_FORMAT);
}

/** Returns the instant at which clocks in Copenhagen show `hour` on `date`. */
export function getTimestamp(date: string, hour: number): number {
  const wallClockMs = dayjs.utc(date).hour(hour).valueOf();
  const getOffsetMs = (timestampMs: number): number =>
    getLocalTime(timestampMs).valueOf() - timestampMs;
  // The second lookup corrects the first one when a daylight-saving change lies between them.
  return wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(wallClockMs));
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getDayIndex(date: string): number {
  return dayjs.utc(date).isoWeekday() - 1;
}

export function getWeekId(date: string): string {
  const day = dayjs.utc(date);
  return `${day.isoWeekYear()}-W${String(day.isoWeek()).padStart(2, '0')}`;
}

export function getWeekNumber(weekId: string): number {
  return Number(weekId.split('-W')[1]);
}

export function getCurrentWeekId(nowMs: number): string {
  return getWeekId(getLocalDate(nowMs));
}

/** Returns the newest week that can be planned: next week on Sunday, otherwise the current week. */
export function getPlanningWeekId(nowMs: number): string {
  return getWeekId(addDays(getLocalDate(nowMs), 1));
}

/** Returns the date of `dayIndex` in the week. An index of -1 gives the Sunday before. */
export function getDateInWeek(weekId: string, dayIndex: number): string {
  const [year, weekNumber] = weekId.split('-W');
  // 4 January is always in ISO week 1.
  return dayjs
    .utc(`${year}-01-04`)
    .startOf('isoWeek')
    .add((Number(weekNumber) - 1) * 7 + dayIndex, 'day')
    .format(DATE_FORMAT);
}

export function addWeeks(weekId: string, weekCount: number): string {
  return getWeekId(getDateInWeek(weekId, weekCount * 7));
}

export function countWeeksBetween(startWeekId: string, endWeekId: string): number {
  return countDaysBetween(getDateInWeek(startWeekId, 0), getDateInWeek(endWeekId, 0)) / 7;
}

/** Returns the household's shopping day for the week, or `today` when that day has passed. */
export function getShoppingDate(
  weekId: string,
  shoppingDay: 'sunday' | 'monday',
  today: string,
): string {
  const preferredDate = getDateInWeek(weekId, shoppingDay === 'sunday' ? -1 : 0);
  return today > preferredDate ? today : preferredDate;
}
