import { CsvError, parse } from 'csv-parse/sync';
import minBy from 'lodash/minBy.js';
import { convertRowsToRecords, findHeader } from './header';
import {
  assertRowCount,
  decodeText,
  MAX_HEADER_ROW_NUMBER,
  MAX_ROW_COUNT,
  normalizeCell,
  type SheetRow,
  type TableRecord,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
/** Allows a title, and a blank row after every data row. */
const MAX_SHEET_ROW_COUNT = 2 * MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER;

/**
 * Splits `content` into at most `maxRowCount` rows. A stray quotation mark would consume the rows
 * after it, so parsing resumes on the line after the start of a row that fails.
 */
function splitRows(content: Buffer, delimiter: string, maxRowCount: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let remainingContent = content;
  while (remainingContent.length > 0 && rows.length < maxRowCount) {
    let parsedByteCount = 0;
    try {
      parse(remainingContent, {
        delimiter,
        record_delimiter: '\n',
        relax_column_count: true,
        ltrim: true,
        rtrim: true,
        to: maxRowCount - rows.length,
        on_record: (cells: string[], { bytes }) => {
          rows.push(cells.map(normalizeCell));
          parsedByteCount = bytes;
          return cells;
        },
      });
      break;
    } catch (error) {
      if (!(error instanceof CsvError)) {
        throw error;
      }
      rows.push({ syntaxError: 'has an unmatched quotation mark' });
      const lineEndIndex = remainingContent.indexOf('\n', parsedByteCount);
      if (lineEndIndex === -1) {
        break;
      }
      remainingContent = remainingContent.subarray(lineEndIndex + 1);
    }
  }
  return rows;
}

/** Returns the delimiter with which the header names the most of `requiredColumns`. */
function findLayout(
  text: string,
  requiredColumns: readonly string[],
): { delimiter: string; columnCount: number } {
  const content = Buffer.from(text);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    header: findHeader(splitRows(content, delimiter, MAX_HEADER_ROW_NUMBER), requiredColumns),
  }));
  const best = minBy(candidates, ({ header }) => header?.missingColumns.length);
  return { delimiter: best?.delimiter ?? ',', columnCount: best?.header?.columnNames.length ?? 1 };
}

export function readCsvTable(bytes: Uint8Array, requiredColumns: readonly string[]): TableRecord[] {
  // Excel can write thousands of rows of bare delimiters below the data.
  const lines = decodeText(bytes).split(/\r\n?|\n/);
  const text = lines.slice(0, lines.findLastIndex((line) => /[^\s,;|]/.test(line)) + 1).join('\n');
  const { delimiter, columnCount } = findLayout(text, requiredColumns);

  // csv-parse is several times slower on rows whose width differs from the first row's, which would
  // be all rows below a title. So it is given a first row as wide as the header.
  const content = Buffer.from(`${delimiter.repeat(columnCount - 1)}\n${text}`);
  const rows = splitRows(content, delimiter, MAX_SHEET_ROW_COUNT + 2).slice(1);
  if (rows.length > MAX_SHEET_ROW_COUNT) {
    assertRowCount(rows.length);
  }
  return convertRowsToRecords(rows, requiredColumns);
}
