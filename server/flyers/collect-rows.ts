import isEqual from 'lodash/isEqual.js';
import type { FlyerContent, FlyerRow, RowError } from './flyer-row';

/** The outcome of reading one item of a source. */
export type RowResult = { location: string; row: FlyerRow } | RowError;

/** A chain can list one item in several departments. */
function isSameItem(firstRow: FlyerRow, secondRow: FlyerRow): boolean {
  return isEqual({ ...firstRow, department: '' }, { ...secondRow, department: '' });
}

/** Sorts results into rows and errors. Of the items that share an id, the first is kept. */
export function collectRows(results: readonly RowResult[]): FlyerContent {
  const content: FlyerContent = { rows: [], rowErrors: [], duplicateRows: [] };
  const resultsById = new Map<string, { location: string; row: FlyerRow }>();
  for (const result of results) {
    if (!('row' in result)) {
      content.rowErrors.push(result);
      continue;
    }
    const { location, row } = result;
    const id = `${row.storeId}/${row.sourceId}`;
    const earlierResult = resultsById.get(id);
    if (!earlierResult) {
      resultsById.set(id, result);
      content.rows.push(row);
    } else if (isSameItem(earlierResult.row, row)) {
      content.duplicateRows.push(row);
    } else {
      const message = `id "${row.sourceId}" is already used by ${earlierResult.location}, with other values`;
      content.rowErrors.push({ location, storeId: row.storeId, message });
    }
  }
  return content;
}
