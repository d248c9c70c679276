import { entityIdSchema } from '@sparegryde/domain/schemas/common';
import { feedbackSchema, type Feedback } from '@sparegryde/domain/schemas/feedback';
import { z } from 'zod';
import { defineCollection, type Database, type Transaction } from './collection';

const feedbackCollection = defineCollection(
  'feedback',
  z.object({
    schemaVersion: z.literal(1),
    userId: entityIdSchema,
    entries: z.array(feedbackSchema),
  }),
);

export async function getFeedbackEntries(
  database: Database,
  userId: string,
  transaction?: Transaction,
): Promise<Feedback[]> {
  const document = await feedbackCollection.find(database, userId, transaction);
  return document?.entries ?? [];
}

export function setFeedbackEntries(
  database: Database,
  userId: string,
  entries: Feedback[],
  transaction: Transaction,
): void {
  const reference = feedbackCollection.getDocumentReference(database, userId);
  transaction.set(reference, { schemaVersion: 1, userId, entries });
}
