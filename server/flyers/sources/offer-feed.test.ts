import { describe, expect, test } from 'vitest';
import type { FlyerContent } from '../flyer-row';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../tables/table';
import { createFeedCells, createFeedCsv } from '../testing/feed-builders';
import { readOfferFeed } from './offer-feed';

function readCsv(text: string): Promise<FlyerContent> {
  return readOfferFeed(Buffer.from(text), 'csv');
}

const CLEAN_CSV = createFeedCsv([
  { chain: 'foetex', price: '34.95', size_from: '1.5', size_to: '1.5', unit: 'kg' },
  { id: 'a2', heading: 'Æbler', description: '"Klasse 1\nDanmark"', price: '1299' },
]);

describe('readOfferFeed gives the same rows as for the clean file', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'a thousands separator',
      CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',').replace('1299', '1.299'),
    ],
    ['a currency', CLEAN_CSV.replace('34.95', '34.95 kr.').replace('1299', '"1299,-"')],
    ['a title row', `Tilbud uge 47;;\n\n${CLEAN_CSV}`],
    ['blank rows', `${CLEAN_CSV.replace('\nnetto', '\n\n,,,,\nnetto')}\n,,,,\n\n`],
    ['day-first dates', CLEAN_CSV.replace(/2026-11-(\d\d)/g, '$1-11-2026')],
    ['dates with slashes', CLEAN_CSV.replace(/2026-11-(\d\d)/g, '$1/11/2026')],
    [
      'other letter case',
      CLEAN_CSV.replace('valid_from', 'Valid From')
        .replace('foetex', 'Føtex')
        .replace(',kg,', ',KG,'),
    ],
    ['decomposed letters', CLEAN_CSV.normalize('NFD')],
  ])('with %s', async (_variant, text) => {
    const expectedContent = await readCsv(CLEAN_CSV);
    expect(expectedContent.rows).toHaveLength(2);
    expect(await readCsv(text)).toEqual(expectedContent);
  });
});

test('readOfferFeed reads JSON objects with numbers as it reads CSV', async () => {
  const json = JSON.stringify({
    offers: [{ ...createFeedCells(), price: 35, previous_price: null }],
  });
  expect(await readOfferFeed(Buffer.from(json), 'json')).toEqual(
    await readCsv(createFeedCsv([{}])),
  );
});

test('readOfferFeed gives 1 pcs when the size is blank', async () => {
  const { rows } = await readCsv(createFeedCsv([{ size_from: '', size_to: '', unit: '' }]));
  expect(rows[0]).toMatchObject({ sizeFrom: 1, unit: 'pcs' });
});

test('readOfferFeed counts an identical row as a duplicate', async () => {
  const { duplicateRows } = await readCsv(createFeedCsv([{}, {}]));
  expect(duplicateRows).toHaveLength(1);
});

describe('readOfferFeed reports the row and cause, and keeps the other rows', () => {
  test.each([
    [{ price: 'gratis' }, 'price "gratis" must be a number above 0'],
    [{ price: '-5' }, 'price "-5" must be a number above 0'],
    [{ price: '' }, 'price is empty'],
    [{ price: '12.3456' }, 'at most two decimals'],
    [{ price: '34,95' }, 'has 13 cells, but the header has 12'],
    [{ size_from: '1.250' }, 'is ambiguous: write 1250'],
    [{ chain: 'irma' }, 'chain "irma" must be one of'],
    [{ unit: 'pund' }, 'unit "pund" must be one of'],
    [{ piece_count: '1.5' }, 'must be a whole number'],
    [{ valid_to: '31-11-2026' }, 'valid_to "31-11-2026" must be a date'],
    [{ valid_to: '11/20/2026' }, 'may start with the month'],
    [{ valid_to: '2026-11-13' }, 'is before valid_from'],
    [{ heading: '"Pizza' }, 'unmatched quotation mark'],
    [{ id: 'first', price: '20' }, 'already used by row 2'],
  ])('for %j', async (badCells, expectedMessage) => {
    const csv = createFeedCsv([{ id: 'first' }, badCells, { id: 'last', heading: '"Smør"' }]);
    const { rows, rowErrors } = await readCsv(csv);
    expect(rows.map(({ sourceId }) => sourceId)).toEqual(['first', 'last']);
    expect(rowErrors).toMatchObject([
      { location: 'row 3', message: expect.stringContaining(expectedMessage) },
    ]);
  });
});

test('readOfferFeed refuses a file that is not UTF-8, and names the fix', async () => {
  const bytes = Buffer.from(CLEAN_CSV, 'latin1');
  await expect(readOfferFeed(bytes, 'csv')).rejects.toThrow('save it as "CSV UTF-8"');
});

test('readOfferFeed refuses a header that lacks a column', async () => {
  await expect(readCsv(CLEAN_CSV.replace('size_from', 'size'))).rejects.toThrow(
    'The header in row 1 lacks these columns: size_from.',
  );
});

test('readOfferFeed refuses a file that is not a workbook as xlsx', async () => {
  await expect(readOfferFeed(Buffer.from(CLEAN_CSV), 'xlsx')).rejects.toThrow(
    'not a readable .xlsx',
  );
});

test('readOfferFeed refuses more than MAX_FILE_BYTES', async () => {
  await expect(readOfferFeed(Buffer.alloc(MAX_FILE_BYTES + 1), 'csv')).rejects.toThrow('20 MB');
});

test('readOfferFeed refuses more than MAX_ROW_COUNT rows', async () => {
  const csv = createFeedCsv(Array(MAX_ROW_COUNT + 1).fill({}));
  await expect(readCsv(csv)).rejects.toThrow('50,000 rows');
});
