import { isoDateSchema } from '@sparegryde/domain/schemas/common';
import { addDays, getLocalDate } from '@sparegryde/domain/week';
import { CellError } from './read-cell';
import type { Cell } from './table';

const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}[:.]\d{2}([:.]\d{2}(\.\d+)?)?$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T[\d:.]+(Z|[+-]\d{2}:?\d{2})$/;
const YEAR_FIRST_PATTERN = /^(?<year>\d{4})[-./](?<month>\d{1,2})[-./](?<day>\d{1,2})$/;
const DAY_FIRST_PATTERN = /^(?<day>\d{1,2})[-./](?<month>\d{1,2})[-./](?<year>\d{4})$/;
const SLASH_DATE_PATTERN = /^(\d{1,2})\/(\d{1,2})\//;
/** Excel shows an unformatted date as its day number. These are the years 2009 to 2091. */
const SERIAL_NUMBER_PATTERN = /^[456]\d{4}$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const MONTH_COUNT = 12;

/** Returns true when `cells` prove that dates such as 03/11/2026 start with the day. */
export function hasDayFirstSlashDates(cells: readonly (Cell | undefined)[]): boolean {
  const matches = cells.map((cell) => SLASH_DATE_PATTERN.exec(String(cell)));
  return (
    matches.some((match) => Number(match?.[1]) > MONTH_COUNT) &&
    !matches.some((match) => Number(match?.[2]) > MONTH_COUNT)
  );
}

/** Returns the date as `YYYY-MM-DD`. */
export function parseDate(cell: Cell, isSlashDateDayFirst: boolean): string {
  const text = String(cell);
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return addDays(SERIAL_NUMBER_EPOCH, Number(text));
  }
  if (INSTANT_PATTERN.test(text) && !Number.isNaN(Date.parse(text))) {
    return getLocalDate(Date.parse(text));
  }
  if (SLASH_DATE_PATTERN.test(text) && !isSlashDateDayFirst) {
    throw new CellError('may start with the month: write it as YYYY-MM-DD or DD-MM-YYYY');
  }
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  const parts = (YEAR_FIRST_PATTERN.exec(dateText) ?? DAY_FIRST_PATTERN.exec(dateText))?.groups;
  const date = `${parts?.year}-${parts?.month?.padStart(2, '0')}-${parts?.day?.padStart(2, '0')}`;
  if (!isoDateSchema.safeParse(date).success) {
    throw new CellError('must be a date written as YYYY-MM-DD or DD-MM-YYYY');
  }
  return date;
}
