import { readFile, writeFile } from 'node:fs/promises';
import { getAuthEmulatorUrl, LOOPBACK_HOST } from '@sparegryde/dev/addresses';
import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import { getReviewQueueEndpoint } from '@sparegryde/domain/api/operator';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import { addWeeks } from '@sparegryde/domain/week';
import { createFeedCsv, type FeedCells } from '@sparegryde/server/flyers/testing/feed-builders';
import { loadWeekOffers } from '@sparegryde/server/models/week-offers';
import { runOperator } from '@sparegryde/tools/operator/run-operator';
import {
  captureCommand,
  createTemporaryFile,
  type CommandResult,
} from '@sparegryde/tools/operator/testing/run-command';
import { expect, test } from 'vitest';
import { startScopedBackend } from '../support/scoped-backend';
import { TEST_WEEK_ID, type TestBackend } from '../support/test-backend';

const VALIDITY = { valid_from: '09-01-2027', valid_to: '22-01-2027' };
const UNMATCHED_ROW = { heading: 'Mormors favorit' };

interface BackOffice {
  backend: TestBackend;
  run(...commandArguments: string[]): Promise<CommandResult>;
  importRows(rows: Partial<FeedCells>[], ...options: string[]): Promise<CommandResult>;
  getFirstItemId(): Promise<string>;
  loadOffers(weekId?: string): Promise<readonly Offer[]>;
}

async function startBackOffice(isOperator = true, password = TEST_PASSWORD): Promise<BackOffice> {
  const backend = await startScopedBackend();
  const user = await backend.createUser({ isOperator, settings: null });
  const environment = {
    FUNCTIONS_BASE_URL: backend.baseUrl,
    AUTH_BASE_URL: `${getAuthEmulatorUrl(LOOPBACK_HOST)}/identitytoolkit.googleapis.com`,
    FIREBASE_API_KEY: 'emulator',
    OPERATOR_EMAIL: user.email,
    OPERATOR_PASSWORD: password,
  };
  const run: BackOffice['run'] = (...commandArguments) =>
    captureCommand((output) => runOperator(commandArguments, environment, output));
  return {
    backend,
    run,
    async importRows(rows, ...options) {
      const csv = createFeedCsv(
        rows.map((row) => ({ ...VALIDITY, ...row })),
        ';',
      );
      return run('import', await createTemporaryFile('feed.csv', csv), ...options);
    },
    getFirstItemId: async () => (await user.call(getReviewQueueEndpoint, {})).items[0]?.id ?? '',
    loadOffers: async (weekId = TEST_WEEK_ID) =>
      (await loadWeekOffers(backend.services.database, weekId)).offers,
  };
}

test('operator exits with 4 when the password is wrong', async () => {
  const { run } = await startBackOffice(true, 'wrong-password');
  expect(await run('status')).toMatchObject({
    exitCode: 4,
    stderr: expect.stringContaining('sign-in'),
  });
});

test('operator exits with 4 when the account lacks the role', async () => {
  const { run } = await startBackOffice(false);
  expect(await run('status')).toMatchObject({
    exitCode: 4,
    stderr: expect.stringContaining('operator claim'),
  });
});

test('operator status shows a missing chain and the cause', async () => {
  const { backend, run } = await startBackOffice();
  await backend.importFlyers(['meny']);
  const { stdout } = await run('status');
  expect(stdout).toMatch(/meny\s+│ MISSING/);
  expect(stdout).toMatch(/meny: .* answered HTTP 404/);
});

test('operator fetch imports only the given chain', async () => {
  const { run, loadOffers } = await startBackOffice();
  expect((await run('fetch', '--chain', 'lidl')).exitCode).toBe(0);
  expect(new Set((await loadOffers()).map(({ storeId }) => storeId))).toEqual(new Set(['lidl']));
});

test("operator import replaces the offers of the file's chain", async () => {
  const { importRows, loadOffers } = await startBackOffice();
  await importRows([{ id: 'old' }]);
  expect((await importRows([{ id: 'new', price: '29,95' }])).exitCode).toBe(0);
  expect(await loadOffers()).toMatchObject([{ sourceId: 'new', priceOre: 2995 }]);
});

test('operator import names a bad row, saves the others and exits with 3', async () => {
  const { importRows, loadOffers } = await startBackOffice();
  const { exitCode, stderr } = await importRows([{}, { id: 'a2', price: 'billig' }]);
  expect(exitCode).toBe(3);
  expect(stderr).toContain('netto: row 3: price "billig" must be a number above 0');
  expect(await loadOffers()).toHaveLength(1);
});

test("operator import keeps the earlier offers when the file is another week's", async () => {
  const { importRows, loadOffers } = await startBackOffice();
  await importRows([{ id: 'current' }]);
  const result = await importRows([{ valid_from: '01-01-2026', valid_to: '07-01-2026' }]);
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('pass --week') });
  expect(await loadOffers()).toMatchObject([{ sourceId: 'current' }]);
});

test('operator import names the cause for a file with only a header row', async () => {
  const { importRows } = await startBackOffice();
  expect(await importRows([])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('no offer rows'),
  });
});

test('operator import reports why the server cannot read a file', async () => {
  const { run } = await startBackOffice();
  const result = await run('import', await createTemporaryFile('feed.json', '[{'));
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('JSON is malformed'),
  });
});

test("operator map changes the current week's offer at once", async () => {
  const { run, importRows, getFirstItemId, loadOffers } = await startBackOffice();
  await importRows([UNMATCHED_ROW]);
  await run('map', await getFirstItemId(), 'minced-beef');
  expect(await loadOffers()).toMatchObject([{ ingredientId: 'minced-beef' }]);
});

test('operator map is remembered for a later week', async () => {
  const { run, importRows, getFirstItemId, loadOffers } = await startBackOffice();
  const nextWeekId = addWeeks(TEST_WEEK_ID, 1);
  await importRows([UNMATCHED_ROW]);
  await run('map', await getFirstItemId(), 'minced-beef');
  await importRows([{ ...UNMATCHED_ROW, id: 'b1', price: '32' }], '--week', nextWeekId);
  expect(await loadOffers(nextWeekId)).toMatchObject([{ ingredientId: 'minced-beef' }]);
});

test('operator correct makes an offer without a size usable', async () => {
  const { run, importRows, getFirstItemId, loadOffers } = await startBackOffice();
  await importRows([{ size_from: '', size_to: '', unit: '' }]);
  await run('correct', await getFirstItemId(), '--size', '450', '--unit', 'g');
  expect(await loadOffers()).toMatchObject([{ packSize: 450, unit: 'g', needsReview: false }]);
});

test('operator ignore removes an item from the queue', async () => {
  const { run, importRows, getFirstItemId } = await startBackOffice();
  await importRows([UNMATCHED_ROW]);
  expect((await run('review')).stdout).toContain('Mormors favorit');
  await run('ignore', await getFirstItemId());
  expect((await run('review')).stdout).toContain('nothing to review');
});

test('operator apply saves the decisions of an edited export', async () => {
  const { run, importRows, loadOffers } = await startBackOffice();
  await importRows([UNMATCHED_ROW]);
  const filePath = await createTemporaryFile('queue.csv');
  await run('export', filePath);
  const exportedCsv = await readFile(filePath, 'utf8');
  await writeFile(filePath, exportedCsv.replace(/;;;;\n$/, ';minced-pork;;;\n'));

  expect((await run('apply', filePath)).exitCode).toBe(0);
  expect(await loadOffers()).toMatchObject([{ ingredientId: 'minced-pork' }]);
});

test('operator export does not overwrite a file without --force', async () => {
  const { run } = await startBackOffice();
  const filePath = await createTemporaryFile('queue.csv', 'edited');
  expect((await run('export', filePath)).exitCode).toBe(1);
  expect(await readFile(filePath, 'utf8')).toBe('edited');
});
