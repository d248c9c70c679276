import { unzipSync } from 'fflate';
import sum from 'lodash/sum.js';
import readXlsxFile from 'read-excel-file/node';
import { FlyerSourceError } from '../flyer-row';
import { convertRowsToRecords, findHeader } from './header';
import {
  assertRowCount,
  MAX_HEADER_ROW_NUMBER,
  normalizeCell,
  type Cell,
  type TableRecord,
} from './table';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
/** The end of a worksheet row whose last cell has a value. */
const FILLED_ROW_END_PATTERN = /<\/c><\/row>/g;

interface Sheet {
  name: string;
  rows: Cell[][];
}

/** Refuses an oversized workbook from its archive, because parsing it would take many seconds. */
function assertWorkbookSize(bytes: Uint8Array): void {
  let unpackedByteCount = 0;
  const worksheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTES) {
        throw new FlyerSourceError('The workbook unpacks to more than the limit of 100 MB.');
      }
      return name.startsWith('xl/worksheets/');
    },
  });
  const rowCounts = Object.values(worksheets).map(
    (xml) => Buffer.from(xml).toString('latin1').match(FILLED_ROW_END_PATTERN)?.length ?? 0,
  );
  assertRowCount(sum(rowCounts) - MAX_HEADER_ROW_NUMBER);
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertWorkbookSize(bytes);
    const sheets = await readXlsxFile(Buffer.from(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(normalizeCell)),
    }));
  } catch (error) {
    if (error instanceof FlyerSourceError) {
      throw error;
    }
    throw new FlyerSourceError(
      'The file is not a readable .xlsx workbook. Save it again from Excel, without a password.',
      { cause: error },
    );
  }
}

/** Reads every sheet that has most of `requiredColumns`, which skips cover sheets and notes. */
export async function readXlsxTable(
  bytes: Uint8Array,
  requiredColumns: readonly string[],
): Promise<TableRecord[]> {
  const sheets = await readSheets(bytes);
  const dataSheets = sheets.filter(({ rows }) => {
    const header = findHeader(rows, requiredColumns);
    return header && header.missingColumns.length < requiredColumns.length / 2;
  });
  if (dataSheets.length <= 1) {
    return convertRowsToRecords((dataSheets[0] ?? sheets[0])?.rows ?? [], requiredColumns);
  }
  return dataSheets.flatMap(({ name, rows }) =>
    convertRowsToRecords(rows, requiredColumns).map((record) => ({
      ...record,
      location: `sheet "${name}", ${record.location}`,
    })),
  );
}
