import type { FileFormat, ReviewItem } from '@sparegryde/domain/api/operator';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile from 'write-excel-file/node';

const ITEM_COLUMNS = [
  'reason',
  'chain',
  'heading',
  'description',
  'category',
  'price',
  'pack_size',
  'unit',
  'ingredients',
];
/** The columns that an operator fills in. */
export const DECISION_COLUMNS = [
  'action',
  'new_ingredients',
  'new_pack_size',
  'new_unit',
  'new_price',
];
export const KEY_COLUMNS = ['item_id', 'week'];
const ALL_COLUMNS = [...KEY_COLUMNS, ...ITEM_COLUMNS, ...DECISION_COLUMNS];
const WIDE_COLUMNS = ['heading', 'description'];

function getCells(item: ReviewItem, weekId: string): (string | number | null)[] {
  return [
    item.id,
    weekId,
    item.reason,
    item.storeId,
    item.productName,
    item.description,
    item.category,
    item.priceOre / 100,
    item.packSize,
    item.unit,
    item.ingredientIds.join(' '),
    ...DECISION_COLUMNS.map(() => null),
  ];
}

/** No cell can become a formula: XLSX stores text as text, and CSV gets a leading apostrophe. */
export async function writeQueueFile(
  items: readonly ReviewItem[],
  weekId: string,
  format: Exclude<FileFormat, 'json'>,
): Promise<Buffer> {
  const table = [ALL_COLUMNS, ...items.map((item) => getCells(item, weekId))];
  if (format === 'xlsx') {
    const columns = ALL_COLUMNS.map((name) => ({ width: WIDE_COLUMNS.includes(name) ? 45 : 16 }));
    return writeXlsxFile(table, { columns, stickyRowsCount: 1 }).toBuffer();
  }
  // These are the conventions of Danish Excel. Quoting keeps text in one cell in other locales.
  const csvText = stringify(table, {
    bom: true,
    delimiter: ';',
    escape_formulas: true,
    quoted_string: true,
    cast: { number: (value) => String(value).replace('.', ',') },
  });
  return Buffer.from(csvText);
}
