import { freezerEntrySchema, type FreezerEntry } from '@sparegryde/domain/planner/freezer-stock';
import { entityIdSchema } from '@sparegryde/domain/schemas/common';
import { z } from 'zod';
import { defineCollection, type Database, type Transaction } from './collection';

const freezerStockCollection = defineCollection(
  'freezerStock',
  z.object({
    schemaVersion: z.literal(1),
    userId: entityIdSchema,
    entries: z.array(freezerEntrySchema),
  }),
);

export async function getFreezerEntries(
  database: Database,
  userId: string,
  transaction?: Transaction,
): Promise<FreezerEntry[]> {
  const document = await freezerStockCollection.find(database, userId, transaction);
  return document?.entries ?? [];
}

export function setFreezerEntries(
  database: Database,
  userId: string,
  entries: FreezerEntry[],
  transaction: Transaction,
): void {
  const reference = freezerStockCollection.getDocumentReference(database, userId);
  transaction.set(reference, { schemaVersion: 1, userId, entries });
}
