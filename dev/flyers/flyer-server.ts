import type { Clock } from '@sparegryde/domain/clock';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import { getLocalDate } from '@sparegryde/domain/week';
import type { FlyerRow } from '@sparegryde/server/flyers/flyer-row';
import { readFlyerFile } from '@sparegryde/server/flyers/read-flyer-file';
import express, { Router } from 'express';
import memoize from 'lodash/memoize.js';
import { startLocalServer, type LocalServer } from '../local-server';
import { createLidlCampaigns, createRemaPage } from './chain-feed-writer';
import { writeOfferFeed } from './offer-feed-writer';
import { SAMPLE_FORMATS } from './sample-flyer-sources';
import { getPublishedSampleRows } from './sample-rows';

export interface FlyerServerOptions {
  /** 0 takes a free port. */
  port: number;
  /** Dates the sample flyers. */
  clock: Clock;
  /** An offer feed file to serve in place of the samples. */
  flyerFilePath?: string;
  /** Asked on every request. These chains answer 404, which the import does not retry. */
  getFailingStoreIds?: () => readonly StoreId[];
}

function createChainRouter(storeId: StoreId, getRows: () => FlyerRow[]): Router {
  const router = Router();
  const format = SAMPLE_FORMATS[storeId];
  if (format === 'rema-1000') {
    router.get('/api/v3/products', (request, response) => {
      response.json(createRemaPage(getRows(), Number(request.query.page ?? 1)));
    });
  } else if (format === 'lidl') {
    router.get('/api/v1/DK/campaignGroups', (_request, response) => {
      const campaigns = createLidlCampaigns(getRows()).map(({ id, title }) => ({ id, title }));
      response.json({ groups: [{ title: 'Denne uge', campaigns }] });
    });
    router.get('/api/v1/DK/campaigns/:id', (request, response) => {
      response.json(createLidlCampaigns(getRows()).find(({ id }) => id === request.params.id));
    });
  } else {
    router.get('/', async (_request, response) => {
      response.type(format).send(await writeOfferFeed(getRows(), format));
    });
  }
  return router;
}

/** Serves the eight chains' flyers on loopback, at the addresses of `getSampleFlyerSources`. */
export async function startFlyerServer(options: FlyerServerOptions): Promise<LocalServer> {
  const { port, clock, flyerFilePath, getFailingStoreIds } = options;
  const fileRows = flyerFilePath ? (await readFlyerFile(flyerFilePath)).rows : undefined;
  const getRowsForDate = memoize(getPublishedSampleRows);

  const app = express();
  for (const storeId of STORE_IDS) {
    const getRows = (): FlyerRow[] =>
      (fileRows ?? getRowsForDate(getLocalDate(clock.now()))).filter(
        (row) => row.storeId === storeId,
      );
    app.use(`/${storeId}`, (_request, response, next) =>
      getFailingStoreIds?.().includes(storeId) ? response.sendStatus(404) : next(),
    );
    app.use(`/${storeId}`, createChainRouter(storeId, getRows));
  }

  return startLocalServer(app, port);
}
