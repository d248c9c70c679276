import { entityIdSchema, timestampSchema } from '@sparegryde/domain/schemas/common';
import { paidTierSchema, type PaidTier } from '@sparegryde/domain/schemas/user';
import { z } from 'zod';
import { defineCollection, type Database, type Transaction } from './collection';

/** Binds a store subscription to one account. The id is a hash of the subscription id. */
export const receiptCollection = defineCollection(
  'receipts',
  z.object({ schemaVersion: z.literal(1), userId: entityIdSchema, tier: paidTierSchema }),
);

/**
 * Records the one trial of a store account. The id is a hash of the store account id; the document
 * names no user, so it outlasts account deletion.
 */
export const trialCollection = defineCollection(
  'trials',
  z.object({ schemaVersion: z.literal(1), endsAt: timestampSchema }),
);

export function saveReceiptOwner(
  database: Database,
  receiptId: string,
  { userId, tier }: { userId: string; tier: PaidTier },
  transaction: Transaction,
): void {
  transaction.set(receiptCollection.getDocumentReference(database, receiptId), {
    schemaVersion: 1,
    userId,
    tier,
  });
}

export function saveTrial(
  database: Database,
  trialId: string,
  endsAt: number,
  transaction: Transaction,
): void {
  transaction.set(trialCollection.getDocumentReference(database, trialId), {
    schemaVersion: 1,
    endsAt,
  });
}
