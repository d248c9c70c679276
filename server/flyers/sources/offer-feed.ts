import type { FileFormat } from '@sparegryde/domain/api/operator';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import { collectRows, type RowResult } from '../collect-rows';
import { FLYER_UNITS, type FlyerContent, type FlyerRow, type FlyerUnit } from '../flyer-row';
import { findFlyerUnit, UNKNOWN_SIZE, type FlyerSize } from '../flyer-size';
import { hasDayFirstSlashDates, parseDate } from '../tables/date-cell';
import {
  findDecimalSeparator,
  parsePositiveNumber,
  parsePriceOre,
  type DecimalSeparator,
} from '../tables/number-cell';
import { CellError, readOptionalCell, readRequiredCell } from '../tables/read-cell';
import { readTable } from '../tables/read-table';
import type { Cell, TableRecord } from '../tables/table';

export const OFFER_FEED_COLUMNS = [
  'chain',
  'id',
  'heading',
  'description',
  'price',
  'previous_price',
  'size_from',
  'size_to',
  'unit',
  'piece_count',
  'valid_from',
  'valid_to',
] as const;

const NUMBER_COLUMNS = ['price', 'previous_price', 'size_from', 'size_to'];
const DATE_COLUMNS = ['valid_from', 'valid_to'];
const NO_AMOUNT_PATTERN = /^(0([.,]0+)?|-)$/;
const MAX_ID_LENGTH = 200;
const MAX_HEADING_LENGTH = 500;
const MAX_DESCRIPTION_LENGTH = 5000;

/** How the file as a whole writes numbers and dates. */
interface Notation {
  decimalSeparator: DecimalSeparator;
  isSlashDateDayFirst: boolean;
}

function normalizeChainName(name: string): string {
  return name
    .toLowerCase()
    .replace('ø', 'oe')
    .replace(/[\s_-]/g, '');
}

const STORE_ID_BY_CHAIN_NAME = new Map<string, StoreId>([
  ...STORE_IDS.map((storeId) => [normalizeChainName(storeId), storeId] as const),
  ['kvickly', 'superbrugsen'],
]);

function findStoreId(cell: Cell = ''): StoreId | null {
  return STORE_ID_BY_CHAIN_NAME.get(normalizeChainName(String(cell))) ?? null;
}

function parseStoreId(cell: Cell): StoreId {
  const storeId = findStoreId(cell);
  if (!storeId) {
    throw new CellError(`must be one of ${STORE_IDS.join(', ')}`);
  }
  return storeId;
}

function parseUnit(cell: Cell): FlyerUnit {
  const unit = findFlyerUnit(String(cell));
  if (!unit) {
    throw new CellError(`must be one of ${FLYER_UNITS.join(', ')}`);
  }
  return unit;
}

function parseText(cell: Cell, maxLength: number): string {
  const text = String(cell);
  if (text.length > maxLength) {
    throw new CellError(`is longer than ${maxLength} characters`);
  }
  return text;
}

/** Spreadsheets and feeds write 0 or a dash for an amount that they do not know. */
function readOptionalAmount(
  record: TableRecord,
  columnName: string,
  parseCell: (cell: Cell) => number,
): number | null {
  return readOptionalCell(record, columnName, (cell) =>
    NO_AMOUNT_PATTERN.test(String(cell)) ? null : parseCell(cell),
  );
}

function readSize(record: TableRecord, { decimalSeparator }: Notation): FlyerSize {
  const parseNumber = (cell: Cell): number => parsePositiveNumber(cell, decimalSeparator);
  const pieceCount = readOptionalAmount(record, 'piece_count', parseNumber) ?? 1;
  if (!Number.isInteger(pieceCount)) {
    throw new CellError(`piece_count ${pieceCount} must be a whole number`);
  }
  const sizes = ['size_from', 'size_to'].flatMap(
    (columnName) => readOptionalAmount(record, columnName, parseNumber) ?? [],
  );
  if (sizes.length === 0) {
    return { ...UNKNOWN_SIZE, pieceCount };
  }
  const unit = readRequiredCell(record, 'unit', parseUnit);
  return { sizeFrom: Math.min(...sizes), sizeTo: Math.max(...sizes), unit, pieceCount };
}

function readRow(record: TableRecord, notation: Notation): FlyerRow {
  if (record.syntaxError) {
    throw new CellError(record.syntaxError);
  }
  const parsePrice = (cell: Cell): number => parsePriceOre(cell, notation.decimalSeparator);
  const parseDateCell = (cell: Cell): string => parseDate(cell, notation.isSlashDateDayFirst);
  const row = {
    storeId: readRequiredCell(record, 'chain', parseStoreId),
    sourceId: readRequiredCell(record, 'id', (cell) => parseText(cell, MAX_ID_LENGTH)),
    heading: readRequiredCell(record, 'heading', (cell) => parseText(cell, MAX_HEADING_LENGTH)),
    description:
      readOptionalCell(record, 'description', (cell) => parseText(cell, MAX_DESCRIPTION_LENGTH)) ??
      '',
    priceOre: readRequiredCell(record, 'price', parsePrice),
    previousPriceOre: readOptionalAmount(record, 'previous_price', parsePrice),
    ...readSize(record, notation),
    validFrom: readRequiredCell(record, 'valid_from', parseDateCell),
    validTo: readRequiredCell(record, 'valid_to', parseDateCell),
  };
  if (row.validTo < row.validFrom) {
    throw new CellError(`valid_to ${row.validTo} is before valid_from ${row.validFrom}`);
  }
  return row;
}

function readRowResult(record: TableRecord, notation: Notation): RowResult {
  const { location, cells } = record;
  try {
    return { location, row: readRow(record, notation) };
  } catch (error) {
    if (error instanceof CellError) {
      return { location, storeId: findStoreId(cells.chain), message: error.message };
    }
    throw error;
  }
}

/** Reads a file in the offer feed format. Throws `FlyerSourceError` when no row can be read. */
export async function readOfferFeed(bytes: Uint8Array, format: FileFormat): Promise<FlyerContent> {
  const records = await readTable(bytes, format, OFFER_FEED_COLUMNS);
  const getCells = (columnNames: string[]): (Cell | undefined)[] =>
    records.flatMap(({ cells }) => columnNames.map((name) => cells[name]));
  const notation = {
    decimalSeparator: findDecimalSeparator(getCells(NUMBER_COLUMNS)),
    isSlashDateDayFirst: hasDayFirstSlashDates(getCells(DATE_COLUMNS)),
  };
  return collectRows(records.map((record) => readRowResult(record, notation)));
}
