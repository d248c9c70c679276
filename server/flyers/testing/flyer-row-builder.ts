import type { Offer } from '@sparegryde/domain/schemas/offer';
import { TEST_WEEK_ID } from '@sparegryde/domain/testing/builders';
import type { FlyerRow, FlyerUnit } from '../flyer-row';
import { parseOffers } from '../parse-offers';

/** Returns a row that is valid from Saturday 14 to Friday 20 November 2026. */
export function createFlyerRow(overrides: Partial<FlyerRow> = {}): FlyerRow {
  return {
    storeId: 'netto',
    sourceId: 'a1',
    heading: 'Hakket oksekød',
    description: '',
    priceOre: 3500,
    previousPriceOre: null,
    ...createSizeFields(400, 'g'),
    pieceCount: 1,
    validFrom: '2026-11-14',
    validTo: '2026-11-20',
    ...overrides,
  };
}

export function createSizeFields(
  sizeFrom: number,
  unit: FlyerUnit,
  sizeTo = sizeFrom,
): Pick<FlyerRow, 'sizeFrom' | 'sizeTo' | 'unit'> {
  return { sizeFrom, sizeTo, unit };
}

export function parseRow(overrides: Partial<FlyerRow>): Offer[] {
  return parseOffers([createFlyerRow(overrides)], TEST_WEEK_ID);
}
