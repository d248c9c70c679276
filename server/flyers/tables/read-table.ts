import type { FileFormat } from '@sparegryde/domain/api/operator';
import { readCsvTable } from './csv-table';
import { readJsonTable } from './json-table';
import { assertFileSize, assertRowCount, type TableRecord } from './table';
import { readXlsxTable } from './xlsx-table';

const TABLE_READERS = { csv: readCsvTable, xlsx: readXlsxTable, json: readJsonTable };

/** Reads the rows of a file. Throws `FlyerSourceError` when the file as a whole is unusable. */
export async function readTable(
  bytes: Uint8Array,
  format: FileFormat,
  requiredColumns: readonly string[],
): Promise<TableRecord[]> {
  assertFileSize(bytes.byteLength);
  const records = await TABLE_READERS[format](bytes, requiredColumns);
  assertRowCount(records.length);
  return records;
}
