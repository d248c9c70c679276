import type { FileFormat } from '@sparegryde/domain/api/operator';
import type { FlyerRow } from '@sparegryde/server/flyers/flyer-row';
import { OFFER_FEED_COLUMNS } from '@sparegryde/server/flyers/sources/offer-feed';
import { stringify } from 'csv-stringify/sync';
import zipObject from 'lodash/zipObject.js';
import writeXlsxFile from 'write-excel-file/node';

/** Returns the values in the order of `OFFER_FEED_COLUMNS`. */
function getCells(row: FlyerRow): (string | number | null)[] {
  return [
    row.storeId,
    row.sourceId,
    row.heading,
    row.description,
    row.priceOre / 100,
    row.previousPriceOre && row.previousPriceOre / 100,
    row.sizeFrom,
    row.sizeTo,
    row.unit,
    row.pieceCount,
    row.validFrom,
    row.validTo,
  ];
}

export async function writeOfferFeed(
  rows: readonly FlyerRow[],
  format: FileFormat,
): Promise<Buffer> {
  const table = [[...OFFER_FEED_COLUMNS], ...rows.map(getCells)];
  switch (format) {
    case 'csv':
      return Buffer.from(stringify(table));
    case 'xlsx':
      return writeXlsxFile(table).toBuffer();
    case 'json':
      return Buffer.from(
        JSON.stringify(rows.map((row) => zipObject(OFFER_FEED_COLUMNS, getCells(row)))),
      );
  }
}
