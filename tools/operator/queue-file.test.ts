import type { ReviewItem } from '@sparegryde/domain/api/operator';
import { readTable } from '@sparegryde/server/flyers/tables/read-table';
import { expect, test } from 'vitest';
import { readQueueFile, type QueueFileContent } from './read-queue-file';
import { writeQueueFile } from './write-queue-file';

const WEEK_ID = '2026-W47';
const ITEM: ReviewItem = {
  id: 'x1',
  reason: 'unmatched',
  storeId: 'netto',
  productName: '=1+1',
  description: '+ PRIS 20:-; "Klasse 1"\nDanmark',
  category: 'produce',
  priceOre: 1295,
  packSize: 500,
  unit: 'g',
  ingredientIds: [],
};

/** Each line gives action, new_ingredients, new_pack_size, new_unit and new_price. */
function readDecisionLines(...lines: string[]): Promise<QueueFileContent> {
  const header = 'item_id;week;action;new_ingredients;new_pack_size;new_unit;new_price';
  const rows = lines.map((line) => `x1;${WEEK_ID};${line}`);
  return readQueueFile(Buffer.from([header, ...rows].join('\r\n')), 'csv');
}

test('writeQueueFile escapes CSV text that a spreadsheet would evaluate', async () => {
  const [record] = await readTable(await writeQueueFile([ITEM], WEEK_ID, 'csv'), 'csv', [
    'item_id',
  ]);
  expect(record?.cells).toMatchObject({ heading: "'=1+1", description: `'${ITEM.description}` });
});

test('writeQueueFile stores a formula-like heading as text in XLSX', async () => {
  const bytes = await writeQueueFile([ITEM], WEEK_ID, 'xlsx');
  const [record] = await readTable(bytes, 'xlsx', ['item_id']);
  expect(record?.cells.heading).toBe('=1+1');
});

test.each(['csv', 'xlsx'] as const)(
  'readQueueFile finds nothing in an unedited %s export',
  async (format) => {
    const content = await readQueueFile(await writeQueueFile([ITEM], WEEK_ID, format), format);
    expect(content).toEqual({ decisions: [], rowErrors: [] });
  },
);

test.each([
  ['Ignore;;;;', [{ action: 'ignore' }]],
  ['confirm;;;;', [{ action: 'correct' }]],
  [';Apple, pear;;;', [{ action: 'map', ingredientIds: ['apple', 'pear'] }]],
  [
    ';apple;1500;G;12,95',
    [{ action: 'map' }, { action: 'correct', packSize: 1500, unit: 'g', priceOre: 1295 }],
  ],
])('readQueueFile reads the decision cells "%s"', async (line, expectedDecisions) => {
  const { decisions } = await readDecisionLines(line);
  expect(decisions.map(({ decision }) => decision)).toMatchObject(expectedDecisions);
});

test.each([
  ['slet;;;;', 'action "slet" must be one of'],
  [';æble;;;', 'must list catalog ids'],
  [';;500;;', 'must be given together'],
  [';;2000000;g;', 'packSize'],
  ['ignore;apple;;;', 'cannot be combined'],
])('readQueueFile reports the row for "%s" and keeps the others', async (line, expectedMessage) => {
  const { decisions, rowErrors } = await readDecisionLines(line, 'ignore;;;;');
  expect(rowErrors).toEqual([
    { location: 'row 2', message: expect.stringContaining(expectedMessage) },
  ]);
  expect(decisions).toHaveLength(1);
});
