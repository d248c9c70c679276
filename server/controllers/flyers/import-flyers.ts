import type { ImportReport } from '@sparegryde/domain/api/operator';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import { getPlanningWeekId } from '@sparegryde/domain/week';
import * as logger from 'firebase-functions/logger';
import { createChainImport, type ChainImport } from '../../flyers/chain-import';
import { fetchChainImport } from '../../flyers/fetch-chain-import';
import type { FlyerContent } from '../../flyers/flyer-row';
import { saveChainImports } from '../../models/flyer-imports';
import type { Services } from '../../services/services';

async function saveImports(
  { database, clock }: Services,
  weekId: string,
  chainImports: readonly ChainImport[],
): Promise<ImportReport> {
  const attempts = await saveChainImports(database, weekId, chainImports, clock.now());
  for (const { storeId, failureMessage } of attempts) {
    if (failureMessage !== null) {
      logger.warn('flyer import failed', { weekId, storeId, failureMessage });
    }
  }
  return { weekId, attempts };
}

/** Downloads and stores the chains' flyers. A chain that fails is reported, not thrown. */
export async function importFlyers(
  services: Services,
  weekId = getPlanningWeekId(services.clock.now()),
  storeIds: readonly StoreId[] = STORE_IDS,
): Promise<ImportReport> {
  const chainImports = await Promise.all(
    storeIds.map((storeId) => fetchChainImport(storeId, services.flyerSources[storeId], weekId)),
  );
  return saveImports(services, weekId, chainImports);
}

/** Stores rows that have already been read, such as those of an operator's file. */
export function importFlyerContent(
  services: Services,
  weekId: string,
  content: FlyerContent,
  storeIds: readonly StoreId[],
): Promise<ImportReport> {
  const chainImports = storeIds.map((storeId) => createChainImport(storeId, content, weekId));
  return saveImports(services, weekId, chainImports);
}
