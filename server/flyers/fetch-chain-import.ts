import type { StoreId } from '@sparegryde/domain/schemas/store';
import * as logger from 'firebase-functions/logger';
import { createChainImport, createFailedImport, type ChainImport } from './chain-import';
import { FlyerSourceError } from './flyer-row';
import type { FlyerSource } from './flyer-sources';
import { DEFAULT_DOWNLOAD_OPTIONS } from './sources/download';
import { fetchFlyer } from './sources/fetch-flyer';

/** Never rejects: the failure of one chain must not stop the others. */
export async function fetchChainImport(
  storeId: StoreId,
  source: FlyerSource | undefined,
  weekId: string,
  downloadOptions = DEFAULT_DOWNLOAD_OPTIONS,
): Promise<ChainImport> {
  if (!source) {
    return createFailedImport(storeId, 'No source is configured. Import a file for this chain.');
  }
  try {
    const content = await fetchFlyer(source, weekId, downloadOptions);
    // The source is this chain's, so a row that names no chain is reported here.
    const rowErrors = content.rowErrors.map((error) => ({
      ...error,
      storeId: error.storeId ?? storeId,
    }));
    return createChainImport(storeId, { ...content, rowErrors }, weekId);
  } catch (error) {
    if (error instanceof FlyerSourceError) {
      return createFailedImport(storeId, error.message);
    }
    logger.error(`flyer import failed (storeId=${storeId}, weekId=${weekId})`, error);
    return createFailedImport(storeId, 'An internal error occurred. See the server log.');
  }
}
