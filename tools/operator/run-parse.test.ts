import { OFFER_FEED_COLUMNS } from '@sparegryde/server/flyers/sources/offer-feed';
import { MAX_ROW_COUNT } from '@sparegryde/server/flyers/tables/table';
import { createFeedCsv } from '@sparegryde/server/flyers/testing/feed-builders';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { runParse } from './run-parse';
import { captureCommand, createTemporaryFile, type CommandResult } from './testing/run-command';

async function parseFile(name: string, content?: string | Buffer): Promise<CommandResult> {
  const filePath = await createTemporaryFile(name, content);
  return captureCommand((output) => runParse([filePath], output));
}

test('runParse prints one JSON line per offer', async () => {
  const { stdout } = await parseFile('feed.csv', createFeedCsv([{}]));
  expect(JSON.parse(stdout)).toMatchObject({
    sourceId: 'a1',
    weekId: '2026-W47',
    ingredientId: 'minced-beef',
    priceOre: 3500,
    packSize: 400,
  });
});

test('runParse prints the same offers for a workbook with a cover sheet and date cells', async () => {
  const dateCells = ['2026-11-14', '2026-11-20'].map((date) => ({
    value: new Date(date),
    format: 'dd-mm-yyyy',
  }));
  const row = ['Netto', 'a1', 'Hakket oksekød', null, 35, null, 400, 400, 'g', 1, ...dateCells];
  const workbook = await writeXlsxFile([
    { sheet: 'Forside', data: [['Tilbud']] },
    { sheet: 'Uge 47', data: [['Uge 47'], [], [...OFFER_FEED_COLUMNS], row] },
  ]).toBuffer();
  expect(await parseFile('feed.xlsx', workbook)).toEqual(
    await parseFile('feed.csv', createFeedCsv([{}])),
  );
});

test('runParse refuses a workbook with more than MAX_ROW_COUNT rows', async () => {
  const workbook = await writeXlsxFile(times(MAX_ROW_COUNT + 100, (index) => [index])).toBuffer();
  const { stderr } = await parseFile('feed.xlsx', workbook);
  expect(stderr).toContain('50,000 rows');
});

test('runParse lists a rejected row on standard error and prints the others', async () => {
  const result = await parseFile('feed.csv', createFeedCsv([{ id: 'a0', price: '' }, {}]));
  expect(result).toMatchObject({ exitCode: 0, stderr: 'row 2: price is empty' });
  expect(result.stdout).toContain('"sourceId":"a1"');
});

test('runParse exits with 1 when the file does not exist', async () => {
  expect(await parseFile('absent.csv')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Cannot read'),
  });
});

test('runParse names the supported formats for an .xls file', async () => {
  const { stderr } = await parseFile('feed.xls', '');
  expect(stderr).toContain('Save the file as .csv, .xlsx or .json');
});
