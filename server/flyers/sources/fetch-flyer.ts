import { getDateInWeek } from '@sparegryde/domain/week';
import type { FlyerContent } from '../flyer-row';
import type { FlyerSource } from '../flyer-sources';
import { createDownload, type DownloadOptions } from './download';
import { fetchLidlFeed } from './lidl-feed';
import { readOfferFeed } from './offer-feed';
import { fetchRemaFeed } from './rema-feed';

/** Downloads and reads one source. Throws `FlyerSourceError` when the source fails. */
export async function fetchFlyer(
  { format, url }: FlyerSource,
  weekId: string,
  options: DownloadOptions,
): Promise<FlyerContent> {
  const download = createDownload(options);
  switch (format) {
    case 'rema-1000':
      return fetchRemaFeed(url, download);
    case 'lidl':
      return fetchLidlFeed(url, download, getDateInWeek(weekId, 0));
    default:
      return readOfferFeed(await download(url), format);
  }
}
