import { addDays, getDayIndex } from '@sparegryde/domain/week';
import { findNearestDate } from '../find-nearest-date';
import type { FlyerRow } from '../flyer-row';

const DAY_AND_MONTH_PATTERN = /(\d{1,2})\.(\d{1,2})\b/g;
const SATURDAY_INDEX = 5;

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
    findNearestDate(day, month, referenceDate),
  );
  const [validFrom] = dates;
  if (!validFrom) {
    return undefined;
  }
  const isOpenEnded = dates.length === 1 && /\bfra\b/i.test(text);
  const validTo = isOpenEnded ? getLeafletEndDate(validFrom) : dates.at(-1);
  return validTo && validTo >= validFrom ? { validFrom, validTo } : undefined;
}
