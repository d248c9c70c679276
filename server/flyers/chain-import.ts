import type { ImportAttempt } from '@sparegryde/domain/api/operator';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import { getDateInWeek, SUNDAY_INDEX } from '@sparegryde/domain/week';
import { createFlyerItem, type FlyerItem } from './flyer-item';
import type { FlyerContent, RowError } from './flyer-row';

const MAX_REPORTED_ROW_ERROR_COUNT = 100;

/** What one chain's source gave for a week. `items` is empty when the attempt failed. */
export interface ChainImport {
  attempt: Omit<ImportAttempt, 'outcome' | 'attemptedAt'>;
  items: FlyerItem[];
}

export function selectReportedRowErrors(
  rowErrors: readonly RowError[],
): ImportAttempt['rowErrors'] {
  return rowErrors
    .slice(0, MAX_REPORTED_ROW_ERROR_COUNT)
    .map(({ location, message }) => ({ location, message }));
}

export function createFailedImport(storeId: StoreId, failureMessage: string): ChainImport {
  return {
    attempt: {
      storeId,
      failureMessage,
      importedRowCount: 0,
      otherWeekRowCount: 0,
      duplicateRowCount: 0,
      rejectedRowCount: 0,
      rowErrors: [],
    },
    items: [],
  };
}

/** Parses the rows of `storeId` that are valid on a day of the week or on the Sunday before it. */
export function createChainImport(
  storeId: StoreId,
  content: FlyerContent,
  weekId: string,
): ChainImport {
  const belongsToStore = (entry: { storeId: StoreId | null }): boolean => entry.storeId === storeId;
  const firstDate = getDateInWeek(weekId, -1);
  const lastDate = getDateInWeek(weekId, SUNDAY_INDEX);
  const rows = content.rows.filter(belongsToStore);
  const weekRows = rows.filter((row) => row.validFrom <= lastDate && row.validTo >= firstDate);
  const rowErrors = content.rowErrors.filter(belongsToStore);
  return {
    attempt: {
      storeId,
      failureMessage:
        weekRows.length === 0 ? `The source has no usable offer for ${weekId}.` : null,
      importedRowCount: weekRows.length,
      otherWeekRowCount: rows.length - weekRows.length,
      duplicateRowCount: content.duplicateRows.filter(belongsToStore).length,
      rejectedRowCount: rowErrors.length,
      rowErrors: selectReportedRowErrors(rowErrors),
    },
    items: weekRows.map((row) => createFlyerItem(row, weekId)),
  };
}
