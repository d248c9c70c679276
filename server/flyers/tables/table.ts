import { FlyerSourceError } from '../flyer-row';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
/** The header must be among this many first rows, which leaves room for titles and notes. */
export const MAX_HEADER_ROW_NUMBER = 50;

/** Text cells are trimmed; a blank cell is the empty string. */
export type Cell = string | number;

/** A row as the file holds it, or the reason why it could not be split into cells. */
export type SheetRow = Cell[] | { syntaxError: string };

export interface TableRecord {
  /** The row number as a spreadsheet shows it, such as `row 12`. */
  location: string;
  /** Keyed by normalized column name. */
  cells: Partial<Record<string, Cell>>;
  /** Set when `cells` cannot be trusted. */
  syntaxError?: string;
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FlyerSourceError('The file is larger than the limit of 20 MB. Split it by chain.');
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new FlyerSourceError(
      'The file has more than the limit of 50,000 rows. Split it by chain.',
    );
  }
}

export function normalizeCell(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  if (value instanceof Date) {
    // Spreadsheet dates have no time zone, and read-excel-file returns them as UTC.
    return value.toJSON()?.slice(0, 10) ?? String(value);
  }
  const text = typeof value === 'object' && value ? JSON.stringify(value) : String(value ?? '');
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Turns `Valid From`, `valid-from` and `validFrom` into `valid_from`. */
export function normalizeColumnName(cell: Cell): string {
  return String(cell)
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .toLowerCase()
    .replace(/[\s_-]+/g, '_');
}

export function isBlankRow(row: SheetRow): boolean {
  return Array.isArray(row) && row.every((cell) => cell === '');
}

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new FlyerSourceError(
      'The file is not UTF-8 text. In Excel, save it as "CSV UTF-8" or as an .xlsx workbook.',
      { cause: error },
    );
  }
}

export function parseJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FlyerSourceError(`The JSON is malformed: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
