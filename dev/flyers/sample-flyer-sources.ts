import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import type { FlyerSource, FlyerSources } from '@sparegryde/server/flyers/flyer-sources';

/** Covers every format that the import reads. */
export const SAMPLE_FORMATS: Record<StoreId, FlyerSource['format']> = {
  netto: 'csv',
  foetex: 'xlsx',
  bilka: 'json',
  'rema-1000': 'rema-1000',
  lidl: 'lidl',
  meny: 'csv',
  superbrugsen: 'xlsx',
  '365discount': 'json',
};

/** Returns the `FLYER_SOURCES` setting for the flyer server at `serverUrl`. */
export function getSampleFlyerSources(serverUrl: string): FlyerSources {
  return Object.fromEntries(
    STORE_IDS.map((storeId) => [
      storeId,
      { format: SAMPLE_FORMATS[storeId], url: `${serverUrl}/${storeId}` },
    ]),
  );
}
