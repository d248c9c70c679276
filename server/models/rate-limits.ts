import { HOUR_MS } from '@sparegryde/domain/clock';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hashText } from '../hash';
import { defineCollection, deleteAtSchema, type Database } from './collection';

const WINDOW_MS = HOUR_MS;

const rateLimitCollection = defineCollection(
  'rateLimits',
  z.object({ schemaVersion: z.literal(1), count: z.int(), deleteAt: deleteAtSchema }),
);

/**
 * Counts one event for `key` in the current hour, and returns the count. The atomic increment takes
 * no lock; under concurrency the result can be too high, but never too low.
 */
export async function incrementHourlyCount(
  database: Database,
  key: string,
  nowMs: number,
): Promise<number> {
  const windowIndex = Math.floor(nowMs / WINDOW_MS);
  const documentId = hashText(`${key}:${windowIndex}`);
  await rateLimitCollection.getDocumentReference(database, documentId).set(
    {
      schemaVersion: 1,
      count: FieldValue.increment(1),
      deleteAt: new Date((windowIndex + 1) * WINDOW_MS),
    },
    { merge: true },
  );
  return (await rateLimitCollection.find(database, documentId))?.count ?? 1;
}
