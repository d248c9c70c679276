import { filterUsableOffers } from '@sparegryde/domain/pricing/price-options';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import { DAY_INDEXES, getDateInWeek, getTimestamp } from '@sparegryde/domain/week';
import type { ChainImport } from '@sparegryde/server/flyers/chain-import';
import { fetchChainImport } from '@sparegryde/server/flyers/fetch-chain-import';
import { parseOffers } from '@sparegryde/server/flyers/parse-offers';
import { createTemporaryFile } from '@sparegryde/tools/operator/testing/run-command';
import { expect, onTestFinished, test } from 'vitest';
import { startFlyerServer, type FlyerServerOptions } from './flyer-server';
import { writeOfferFeed } from './offer-feed-writer';
import { getSampleFlyerSources } from './sample-flyer-sources';
import { getPublishedSampleRows, getSampleRows } from './sample-rows';

const WEEK_ID = '2026-W53';
const clock = { now: () => getTimestamp(getDateInWeek(WEEK_ID, 0), 9) };

async function fetchChain(
  storeId: StoreId,
  options: Partial<FlyerServerOptions> = {},
): Promise<ChainImport> {
  const server = await startFlyerServer({ port: 0, clock, ...options });
  onTestFinished(server.stop);
  return fetchChainImport(storeId, getSampleFlyerSources(server.url)[storeId], WEEK_ID);
}

test.each(STORE_IDS)(
  'startFlyerServer serves at least 60 readable rows for %s',
  async (storeId) => {
    const { attempt } = await fetchChain(storeId);
    expect(attempt.rowErrors).toEqual([]);
    expect(attempt.importedRowCount).toBeGreaterThanOrEqual(60);
  },
);

test('startFlyerServer makes a chain fail on demand', async () => {
  const { attempt } = await fetchChain('lidl', { getFailingStoreIds: () => ['lidl'] });
  expect(attempt.failureMessage).toContain('HTTP 404');
});

test('startFlyerServer serves no offers for a chain that the feed file lacks', async () => {
  const nettoRows = getSampleRows(WEEK_ID).filter(({ storeId }) => storeId === 'netto');
  const flyerFilePath = await createTemporaryFile(
    'netto.csv',
    await writeOfferFeed(nettoRows, 'csv'),
  );

  expect((await fetchChain('netto', { flyerFilePath })).items).toHaveLength(nettoRows.length);
  expect((await fetchChain('bilka', { flyerFilePath })).items).toEqual([]);
});

test('getSampleRows advertises other products in another week', () => {
  const getHeadings = (weekId: string): string[] => getSampleRows(weekId).map((row) => row.heading);
  expect(getHeadings('2027-W01')).not.toEqual(getHeadings(WEEK_ID));
});

test.each(DAY_INDEXES)(
  'getPublishedSampleRows gives every chain usable offers on day %i',
  (dayIndex) => {
    const date = getDateInWeek(WEEK_ID, dayIndex);
    const offers = filterUsableOffers(parseOffers(getPublishedSampleRows(date), WEEK_ID), date, []);
    expect(new Set(offers.map(({ storeId }) => storeId)).size).toBe(STORE_IDS.length);
  },
);
