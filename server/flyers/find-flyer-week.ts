import { addDays, getWeekId } from '@sparegryde/domain/week';
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import { FlyerSourceError, type FlyerRow } from './flyer-row';

/** Flyers start from Thursday to Sunday and serve the following week. */
const DAYS_FROM_THURSDAY_TO_MONDAY = 4;

/** Returns the week that most of `rows` are advertised for. */
export function findFlyerWeekId(rows: readonly FlyerRow[]): string {
  const getServedWeekId = memoize((validFrom: string) =>
    getWeekId(addDays(validFrom, DAYS_FROM_THURSDAY_TO_MONDAY)),
  );
  const rowCounts = countBy(rows, ({ validFrom }) => getServedWeekId(validFrom));
  const weekId = maxBy(Object.keys(rowCounts), (candidateId) => rowCounts[candidateId]);
  if (!weekId) {
    throw new FlyerSourceError('The file has no readable rows.');
  }
  return weekId;
}
