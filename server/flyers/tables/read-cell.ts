import type { Cell, TableRecord } from './table';

const MAX_QUOTED_LENGTH = 60;

/** A fault in one row. It never stops the other rows from being read. */
export class CellError extends Error {
  override name = 'CellError';
}

/** Parses a cell, or returns null when it is blank. A `CellError` names the column and value. */
export function readOptionalCell<T>(
  record: TableRecord,
  columnName: string,
  parseCell: (cell: Cell) => T,
): T | null {
  const cell = record.cells[columnName] ?? '';
  if (cell === '') {
    return null;
  }
  try {
    return parseCell(cell);
  } catch (error) {
    if (error instanceof CellError) {
      const quotedValue = JSON.stringify(String(cell).slice(0, MAX_QUOTED_LENGTH));
      throw new CellError(`${columnName} ${quotedValue} ${error.message}`);
    }
    throw error;
  }
}

export function readRequiredCell<T>(
  record: TableRecord,
  columnName: string,
  parseCell: (cell: Cell) => T,
): T {
  const value = readOptionalCell(record, columnName, parseCell);
  if (value === null) {
    throw new CellError(`${columnName} is empty`);
  }
  return value;
}
