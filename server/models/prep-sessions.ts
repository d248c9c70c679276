import { DAY_MS } from '@sparegryde/domain/clock';
import { entityIdSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import {
  getPrepSessionId,
  prepSessionSchema,
  type PrepSession,
} from '@sparegryde/domain/schemas/prep-session';
import { z } from 'zod';
import { defineCollection, deleteAtSchema, type Database, type Transaction } from './collection';

const RETENTION_MS = 28 * DAY_MS;

/** No query uses a session's recipes and labels, so it is stored as one unindexed string. */
const prepSessionCollection = defineCollection(
  'prepSessions',
  z.object({
    schemaVersion: z.literal(1),
    userId: entityIdSchema,
    householdId: entityIdSchema,
    weekId: weekIdSchema,
    sessionJson: z.string(),
    deleteAt: deleteAtSchema,
  }),
);

export async function findPrepSession(
  database: Database,
  key: Pick<PrepSession, 'userId' | 'weekId' | 'night'>,
  transaction?: Transaction,
): Promise<PrepSession | undefined> {
  const document = await prepSessionCollection.find(database, getPrepSessionId(key), transaction);
  return document && prepSessionSchema.parse(JSON.parse(document.sessionJson));
}

export function setPrepSession(
  database: Database,
  session: PrepSession,
  nowMs: number,
  transaction: Transaction,
): void {
  const { userId, householdId, weekId } = session;
  transaction.set(prepSessionCollection.getDocumentReference(database, getPrepSessionId(session)), {
    schemaVersion: 1,
    userId,
    householdId,
    weekId,
    sessionJson: JSON.stringify(session),
    deleteAt: new Date(nowMs + RETENTION_MS),
  });
}
