import { addDays, getDayIndex } from '@sparegryde/domain/week';
import { findNearestDate } from '../find-nearest-date';
import type { RowFacts } from './row-facts';

export interface Validity {
  validFrom: string;
  validTo: string;
}

const MONTH_PREFIXES = 'jan feb mar apr maj jun jul aug sep okt nov dec'.split(' ');
const WEEKDAYS = 'mandag tirsdag onsdag torsdag fredag lørdag søndag'.split(' ');

const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const MONTH = String.raw`(?:\.? ?(?:${MONTH_PREFIXES.join('|')})(?:uar|ruar|ts|il|i|ust|tember|ober|ember)?\b\.?|/\d{1,2}\b|\.\d{1,2}\b\.?)`;
const DAY_PREFIX = String.raw`(?:${WEEKDAY}(?:(?: og | til | ?- ?)${WEEKDAY})? )?(?:d\. ?|den )?`;
const RANGE_SEPARATOR = String.raw` ?(?:[-–]|til og med|t\.o\.m\.|til|og) ?`;
const CUE = String.raw`\b(?:gælder|kun|sælges)(?: kun| først)?(?: kl\. [\d.:]+)?`;

const DATE_RANGE_PATTERN = new RegExp(
  String.raw`(?:${CUE} (?:fra |i perioden )?|\bfra |(?=${WEEKDAY}))${DAY_PREFIX}(\d{1,2})(${MONTH}|\.)?${RANGE_SEPARATOR}${DAY_PREFIX}(\d{1,2})(${MONTH})`,
);
const SINGLE_DATE_PATTERN = new RegExp(
  String.raw`(${CUE} (?:fra (?:og med )?|til (?:og med )?|t\.o\.m\. )?|\bfra (?=${WEEKDAY}))${DAY_PREFIX}(\d{1,2})(${MONTH})(?! ?(?:kr|kg|pr\.))`,
);
const WEEKDAY_PATTERN = new RegExp(
  String.raw`(^|${CUE} (?:fra |til og med |om |på )?)(${WEEKDAY})(?:${RANGE_SEPARATOR}(${WEEKDAY}))?(?:\b|s ?deal)`,
);

/** Returns the date with this day and month that is nearest to `referenceDate`. */
function resolveDate(
  dayText: string,
  monthText: string,
  referenceDate: string,
): string | undefined {
  const month =
    MONTH_PREFIXES.findIndex((prefix) => monthText.includes(prefix)) + 1 ||
    Number(monthText.replace(/\D/g, ''));
  return findNearestDate(dayText, String(month), referenceDate);
}

function findNextWeekday(weekday: string, startDate: string): string {
  return addDays(startDate, (WEEKDAYS.indexOf(weekday) - getDayIndex(startDate) + 7) % 7);
}

/** A cue with "fra" leaves the end open, and one with "til" the start. */
function applyCue(cue: string, date: string | undefined): Partial<Validity> {
  return {
    validFrom: /til|t\.o\.m/.test(cue) ? undefined : date,
    validTo: /fra|først/.test(cue) ? undefined : date,
  };
}

function findStatedValidity(text: string, flyerStartDate: string): Partial<Validity> {
  const rangeMatch = DATE_RANGE_PATTERN.exec(text);
  if (rangeMatch) {
    const [, firstDay = '', firstMonth = '.', lastDay = '', lastMonth = ''] = rangeMatch;
    return {
      validFrom: resolveDate(firstDay, firstMonth === '.' ? lastMonth : firstMonth, flyerStartDate),
      validTo: resolveDate(lastDay, lastMonth, flyerStartDate),
    };
  }
  const dateMatch = SINGLE_DATE_PATTERN.exec(text);
  if (dateMatch) {
    const [, cue = '', day = '', month = ''] = dateMatch;
    return applyCue(cue, resolveDate(day, month, flyerStartDate));
  }
  const weekdayMatch = WEEKDAY_PATTERN.exec(text);
  if (weekdayMatch) {
    const [, cue = '', firstWeekday = '', lastWeekday] = weekdayMatch;
    const firstDate = findNextWeekday(firstWeekday, flyerStartDate);
    return lastWeekday
      ? { validFrom: firstDate, validTo: findNextWeekday(lastWeekday, firstDate) }
      : applyCue(cue, firstDate);
  }
  return {};
}

/** Narrows the row's dates to those in its text. Returns undefined when the two do not overlap. */
export function parseValidity({ row, text }: RowFacts): Validity | undefined {
  const { validFrom: statedFrom = row.validFrom, validTo: statedTo = row.validTo } =
    findStatedValidity(text.toLowerCase(), row.validFrom);
  const validFrom = statedFrom > row.validFrom ? statedFrom : row.validFrom;
  const validTo = statedTo < row.validTo ? statedTo : row.validTo;
  return validFrom <= validTo ? { validFrom, validTo } : undefined;
}
