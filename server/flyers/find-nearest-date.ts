import { isoDateSchema } from '@sparegryde/domain/schemas/common';
import { countDaysBetween } from '@sparegryde/domain/week';
import minBy from 'lodash/minBy.js';

/** Flyers omit the year, so this returns the date of `day` and `month` nearest `referenceDate`. */
export function findNearestDate(
  day: string,
  month: string,
  referenceDate: string,
): string | undefined {
  const referenceYear = Number(referenceDate.slice(0, 4));
  const candidates = [referenceYear - 1, referenceYear, referenceYear + 1]
    .map((year) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .filter((date) => isoDateSchema.safeParse(date).success);
  return minBy(candidates, (date) => Math.abs(countDaysBetween(referenceDate, date)));
}
