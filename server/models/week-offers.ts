import type { FlyerStatus } from '@sparegryde/domain/api/flyers';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import partition from 'lodash/partition.js';
import { applyDecisions, type DecidedItem } from '../flyers/review/apply-decisions';
import { createJsonHash } from '../hash';
import type { Database } from './collection';
import { flyerImportCollection, type FlyerImport } from './flyer-imports';
import { readItems } from './offer-chunks';
import { findDecisionRevision, readDecisions } from './offer-decisions';

const MAX_CACHED_WEEK_COUNT = 4;

/** A week's offers with the operators' decisions applied. Callers share it and must not change it. */
export interface WeekOffers extends FlyerStatus {
  /** Changes whenever an import or a decision changes. */
  revision: string;
  /** Includes loyalty prices, and offers that plans must skip. */
  offers: readonly Offer[];
  /** The same offers, grouped by flyer row. */
  items: readonly DecidedItem[];
}

/** Promises are cached, so that concurrent requests share one read. */
const weekOffersByRevision = new Map<string, Promise<WeekOffers>>();

function getRevision(
  weekId: string,
  flyerImport: FlyerImport | undefined,
  decisionRevision: string | undefined,
): string {
  const chainRevisions = STORE_IDS.map((storeId) => flyerImport?.chains[storeId]?.revision);
  return createJsonHash([weekId, chainRevisions, decisionRevision]);
}

function createFlyerStatus(weekId: string, flyerImport: FlyerImport | undefined): FlyerStatus {
  const [availableStoreIds, missingStoreIds] = partition(
    STORE_IDS,
    (storeId) => flyerImport?.chains[storeId] !== undefined,
  );
  return { weekId, availableStoreIds, missingStoreIds };
}

/** Reads from one snapshot, so that an import that commits meanwhile is not seen in part. */
function readWeekOffers(database: Database, weekId: string): Promise<WeekOffers> {
  return database.runTransaction(
    async (transaction) => {
      const flyerImport = await flyerImportCollection.find(database, weekId, transaction);
      const [decisionRevision, decisions, ...itemLists] = await Promise.all([
        findDecisionRevision(database, transaction),
        readDecisions(database, transaction),
        ...STORE_IDS.map((storeId) => {
          const chain = flyerImport?.chains[storeId];
          return chain
            ? readItems(database, { weekId, storeId }, chain.chunkCount, transaction)
            : [];
        }),
      ]);
      const items = itemLists.flat().map((item) => applyDecisions(item, decisions));
      return {
        ...createFlyerStatus(weekId, flyerImport),
        revision: getRevision(weekId, flyerImport, decisionRevision),
        offers: items.flatMap((item) => item.offers),
        items,
      };
    },
    { readOnly: true },
  );
}

/** Costs one document read. Every chain is missing in a week that has not been imported. */
export async function loadFlyerStatus(database: Database, weekId: string): Promise<FlyerStatus> {
  return createFlyerStatus(weekId, await flyerImportCollection.find(database, weekId));
}

/** Costs two document reads while this instance has the current revision. */
export async function loadWeekOffers(database: Database, weekId: string): Promise<WeekOffers> {
  const [flyerImport, decisionRevision] = await Promise.all([
    flyerImportCollection.find(database, weekId),
    findDecisionRevision(database),
  ]);
  const revision = getRevision(weekId, flyerImport, decisionRevision);
  const pendingOffers = weekOffersByRevision.get(revision) ?? readWeekOffers(database, weekId);

  // A Map iterates in insertion order, so its first key is the least recently used.
  weekOffersByRevision.delete(revision);
  weekOffersByRevision.set(revision, pendingOffers);
  const [oldestRevision = ''] = weekOffersByRevision.keys();
  if (weekOffersByRevision.size > MAX_CACHED_WEEK_COUNT) {
    weekOffersByRevision.delete(oldestRevision);
  }

  try {
    const weekOffers = await pendingOffers;
    if (weekOffers.revision !== revision) {
      weekOffersByRevision.delete(revision);
    }
    return weekOffers;
  } catch (error) {
    weekOffersByRevision.delete(revision);
    throw error;
  }
}
