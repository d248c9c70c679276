import difference from 'lodash/difference.js';
import minBy from 'lodash/minBy.js';
import { FlyerSourceError } from '../flyer-row';
import {
  isBlankRow,
  MAX_HEADER_ROW_NUMBER,
  normalizeColumnName,
  type SheetRow,
  type TableRecord,
} from './table';

export interface Header {
  rowIndex: number;
  columnNames: string[];
  missingColumns: string[];
}

/** Returns the row that names the most of `requiredColumns`, or undefined when none names any. */
export function findHeader(
  rows: readonly SheetRow[],
  requiredColumns: readonly string[],
): Header | undefined {
  const candidates = rows.slice(0, MAX_HEADER_ROW_NUMBER).map((row, rowIndex) => {
    const columnNames = Array.isArray(row) ? row.map(normalizeColumnName) : [];
    return { rowIndex, columnNames, missingColumns: difference(requiredColumns, columnNames) };
  });
  return minBy(
    candidates.filter(({ missingColumns }) => missingColumns.length < requiredColumns.length),
    ({ missingColumns }) => missingColumns.length,
  );
}

function getValidHeader(rows: readonly SheetRow[], requiredColumns: readonly string[]): Header {
  const header = findHeader(rows, requiredColumns);
  if (!header) {
    throw new FlyerSourceError(
      `The file has no header row. Expected the columns ${requiredColumns.join(', ')}.`,
    );
  }
  const { rowIndex, columnNames, missingColumns } = header;
  if (missingColumns.length > 0) {
    throw new FlyerSourceError(
      `The header in row ${rowIndex + 1} lacks these columns: ${missingColumns.join(', ')}.`,
    );
  }
  const repeatedColumn = requiredColumns.find(
    (name) => columnNames.indexOf(name) !== columnNames.lastIndexOf(name),
  );
  if (repeatedColumn) {
    throw new FlyerSourceError(
      `The header in row ${rowIndex + 1} has the column ${repeatedColumn} more than once.`,
    );
  }
  return header;
}

/** Returns a record for each non-blank row below the header. */
export function convertRowsToRecords(
  rows: readonly SheetRow[],
  requiredColumns: readonly string[],
): TableRecord[] {
  const { rowIndex: headerIndex, columnNames } = getValidHeader(rows, requiredColumns);
  return rows.flatMap((row, rowIndex): TableRecord[] => {
    if (rowIndex <= headerIndex || isBlankRow(row)) {
      return [];
    }
    const location = `row ${rowIndex + 1}`;
    if (!Array.isArray(row)) {
      return [{ location, cells: {}, syntaxError: row.syntaxError }];
    }
    const cells = Object.fromEntries(columnNames.map((name, index) => [name, row[index] ?? '']));
    if (!isBlankRow(row.slice(columnNames.length))) {
      const syntaxError = `has ${row.length} cells, but the header has ${columnNames.length}; put quotation marks around a value that contains the delimiter`;
      return [{ location, cells, syntaxError }];
    }
    return [{ location, cells }];
  });
}
