import { getSampleRows } from '@sparegryde/dev/flyers/sample-rows';
import { getFlyerStatusEndpoint } from '@sparegryde/domain/api/flyers';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import { addWeeks, getDateInWeek, getTimestamp, SUNDAY_INDEX } from '@sparegryde/domain/week';
import {
  importFlyerContent,
  importFlyers,
} from '@sparegryde/server/controllers/flyers/import-flyers';
import type { FlyerRow } from '@sparegryde/server/flyers/flyer-row';
import { createJsonHash } from '@sparegryde/server/hash';
import { offerChunkCollection } from '@sparegryde/server/models/offer-chunks';
import { loadWeekOffers, type WeekOffers } from '@sparegryde/server/models/week-offers';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { startScopedBackend } from '../support/scoped-backend';
import { TEST_WEEK_ID, type TestBackend } from '../support/test-backend';

const SUNDAY_MORNING_MS = getTimestamp(getDateInWeek(TEST_WEEK_ID, SUNDAY_INDEX), 5);

function loadOffers({ services }: TestBackend): Promise<WeekOffers> {
  return loadWeekOffers(services.database, TEST_WEEK_ID);
}

async function importRows({ services }: TestBackend, rows: FlyerRow[]): Promise<void> {
  const content = { rows, rowErrors: [], duplicateRows: [] };
  await importFlyerContent(services, TEST_WEEK_ID, content, STORE_IDS);
}

/** Returns Netto rows with text that does not compress, so that they need several documents. */
function createLargeFlyer(): FlyerRow[] {
  const nettoRows = getSampleRows(TEST_WEEK_ID).filter(({ storeId }) => storeId === 'netto');
  return times(10).flatMap((copyIndex) =>
    nettoRows.map((row) => ({
      ...row,
      sourceId: `${row.sourceId}-${copyIndex}`,
      department: times(50, (index) => createJsonHash([row.sourceId, copyIndex, index], 64)).join(),
    })),
  );
}

async function countChunks({ services }: TestBackend): Promise<number> {
  return (await offerChunkCollection.getReference(services.database).listDocuments()).length;
}

test('importFlyers stores the offers of all eight chains', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const { offers } = await loadOffers(backend);
  expect(new Set(offers.map(({ storeId }) => storeId))).toEqual(new Set(STORE_IDS));
});

test('importFlyers marks a failing chain as missing and imports the others', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers(['lidl']);
  const user = await backend.createUser({ settings: null });
  expect(await user.call(getFlyerStatusEndpoint, {})).toEqual({
    weekId: TEST_WEEK_ID,
    availableStoreIds: STORE_IDS.filter((storeId) => storeId !== 'lidl'),
    missingStoreIds: ['lidl'],
  });
});

test('importFlyers changes nothing when it is repeated', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const { revision } = await loadOffers(backend);
  const { attempts } = await importFlyers(backend.services);
  expect(attempts.map(({ outcome }) => outcome)).toEqual(STORE_IDS.map(() => 'unchanged'));
  expect((await loadOffers(backend)).revision).toBe(revision);
});

test('importFlyers keeps the earlier offers when a re-import fails', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const earlierOffers = await loadOffers(backend);
  await backend.importFlyers([...STORE_IDS]);
  expect(await loadOffers(backend)).toEqual(earlierOffers);
});

test('getFlyerStatus moves to next week on Sunday only after its import', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  backend.setTime(SUNDAY_MORNING_MS);
  const user = await backend.createUser({ settings: null });
  expect((await user.call(getFlyerStatusEndpoint, {})).weekId).toBe(TEST_WEEK_ID);
  await backend.importFlyers();
  expect((await user.call(getFlyerStatusEndpoint, {})).weekId).toBe(addWeeks(TEST_WEEK_ID, 1));
});

test('loadWeekOffers returns one import as a whole while another is being saved', async () => {
  const backend = await startScopedBackend();
  const createRows = (priceOre: number): FlyerRow[] =>
    getSampleRows(TEST_WEEK_ID).map((row) => ({ ...row, description: '', priceOre }));
  await importRows(backend, createRows(1000));

  let isImporting = true;
  const pendingImport = importRows(backend, createRows(2000)).finally(() => (isImporting = false));
  do {
    const { offers } = await loadOffers(backend);
    expect(new Set(offers.map(({ priceOre }) => priceOre)).size).toBe(1);
  } while (isImporting);
  await pendingImport;
});

test('loadWeekOffers reads a flyer that spans several documents', async () => {
  const backend = await startScopedBackend();
  const rows = createLargeFlyer();
  await importRows(backend, rows);
  expect(await countChunks(backend)).toBeGreaterThan(1);
  expect((await loadOffers(backend)).items).toHaveLength(rows.length);
});

test('importFlyerContent deletes the documents that a smaller re-import does not need', async () => {
  const backend = await startScopedBackend();
  const rows = createLargeFlyer();
  await importRows(backend, rows);
  await importRows(backend, rows.slice(0, 1));
  expect(await countChunks(backend)).toBe(1);
});
