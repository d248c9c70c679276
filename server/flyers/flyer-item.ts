import { offerSchema } from '@sparegryde/domain/schemas/offer';
import { z } from 'zod';
import { createJsonHash } from '../hash';
import { flyerRowSchema, type FlyerRow } from './flyer-row';
import { parseOffers } from './parse-offers';

const ITEM_ID_HASH_LENGTH = 10;

/** A flyer row with the offers that were parsed from it. This is what an import stores. */
export const flyerItemSchema = z.object({
  /** Unique within a week, and short enough for an operator to type. */
  id: z.string(),
  row: flyerRowSchema,
  offers: z.tuple([offerSchema], offerSchema),
});
export type FlyerItem = z.infer<typeof flyerItemSchema>;

export function createFlyerItem(row: FlyerRow, weekId: string): FlyerItem {
  return flyerItemSchema.parse({
    // The prefix keeps a spreadsheet from reading the id as a number.
    id: `x${createJsonHash([weekId, row.storeId, row.sourceId], ITEM_ID_HASH_LENGTH)}`,
    row,
    offers: parseOffers([row], weekId),
  });
}
