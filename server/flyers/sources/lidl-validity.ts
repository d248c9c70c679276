import { isoDateSchema } from '@sparegryde/domain/schemas/common';
import { addDays, countDaysBetween, getDayIndex } from '@sparegryde/domain/week';
import minBy from 'lodash/minBy.js';
import type { FlyerRow } from '../flyer-row';

const DAY_AND_MONTH_PATTERN = /(\d{1,2})\.(\d{1,2})\b/g;
const SATURDAY_INDEX = 5;

/** Lidl's dates have no year, so this takes the year that puts the date nearest `referenceDate`. */
function resolveDate(day: string, month: string, referenceDate: string): string | undefined {
  const referenceYear = Number(referenceDate.slice(0, 4));
  const candidates = [referenceYear - 1, referenceYear, referenceYear + 1]
    .map((year) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .filter((date) => isoDateSchema.safeParse(date).success);
  return minBy(candidates, (date) => Math.abs(countDaysBetween(referenceDate, date)));
}

/** An offer without an end date lasts until its leaflet ends, on the first Saturday after it starts. */
function getLeafletEndDate(startDate: string): string {
  return addDays(startDate, (SATURDAY_INDEX - getDayIndex(startDate) + 7) % 7 || 7);
}

/** Reads `02.01. - 09.01.`, `fra 07.01.` or `08.01.`. Returns undefined for other text. */
export function parseLidlValidity(
  text: string,
  referenceDate: string,
): Pick<FlyerRow, 'validFrom' | 'validTo'> | undefined {
  const dates = [...text.matchAll(DAY_AND_MONTH_PATTERN)].map(([, day = '', month = '']) =>
    resolveDate(day, month, referenceDate),
  );
  const [validFrom] = dates;
  if (!validFrom) {
    return undefined;
  }
  const isOpenEnded = dates.length === 1 && /\bfra\b/i.test(text);
  const validTo = isOpenEnded ? getLeafletEndDate(validFrom) : dates.at(-1);
  return validTo && validTo >= validFrom ? { validFrom, validTo } : undefined;
}
