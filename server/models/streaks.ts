import { entityIdSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCollection, type Database, type Transaction } from './collection';

const streakCollection = defineCollection(
  'streaks',
  z.object({
    schemaVersion: z.literal(1),
    userId: entityIdSchema,
    activeWeekIds: z.array(weekIdSchema),
  }),
);

/** Counts `weekId` toward the user's streak. It only writes, and repeating it changes nothing. */
export function recordActiveWeek(
  database: Database,
  userId: string,
  weekId: string,
  transaction: Transaction,
): void {
  transaction.set(
    streakCollection.getDocumentReference(database, userId),
    { schemaVersion: 1, userId, activeWeekIds: FieldValue.arrayUnion(weekId) },
    { merge: true },
  );
}

export async function listActiveWeekIds(database: Database, userId: string): Promise<string[]> {
  return (await streakCollection.find(database, userId))?.activeWeekIds ?? [];
}
