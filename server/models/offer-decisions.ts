import groupBy from 'lodash/groupBy.js';
import { z } from 'zod';
import {
  rememberedDecisionSchema,
  type DecisionChanges,
  type RememberedDecisions,
} from '../flyers/review/remembered-decision';
import { createJsonHash } from '../hash';
import { defineCollection, readQuery, type Database, type Transaction } from './collection';

const REVISION_DOCUMENT_ID = 'current';

/**
 * Decisions are spread over 16 documents by the first digit of their key, so that reading all of
 * them stays cheap. That holds about 100,000. JSON text keeps them out of Firestore's indexes.
 */
const decisionShardCollection = defineCollection(
  'offerDecisions',
  z.object({ schemaVersion: z.literal(1), entriesJson: z.string() }),
);
const entriesSchema = z.array(z.tuple([z.string(), rememberedDecisionSchema]));

const decisionRevisionCollection = defineCollection(
  'offerDecisionRevisions',
  z.object({ schemaVersion: z.literal(1), revision: z.string() }),
);

function getShardId(decisionKey: string): string {
  return decisionKey.charAt(0);
}

export async function findDecisionRevision(
  database: Database,
  transaction?: Transaction,
): Promise<string | undefined> {
  const document = await decisionRevisionCollection.find(
    database,
    REVISION_DOCUMENT_ID,
    transaction,
  );
  return document?.revision;
}

export async function readDecisions(
  database: Database,
  transaction: Transaction,
): Promise<RememberedDecisions> {
  const shards = await readQuery(decisionShardCollection.getReference(database), transaction);
  return new Map(shards.flatMap(({ entriesJson }) => entriesSchema.parse(JSON.parse(entriesJson))));
}

export function updateDecisions(database: Database, changes: DecisionChanges): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const entries = [
      ...new Map([...(await readDecisions(database, transaction)), ...changes]),
    ].filter(([, decision]) => decision !== null);
    const entriesByShardId = groupBy(entries, ([key]) => getShardId(key));
    for (const shardId of new Set([...changes.keys()].map(getShardId))) {
      transaction.set(decisionShardCollection.getDocumentReference(database, shardId), {
        schemaVersion: 1,
        entriesJson: JSON.stringify(entriesByShardId[shardId] ?? []),
      });
    }
    transaction.set(
      decisionRevisionCollection.getDocumentReference(database, REVISION_DOCUMENT_ID),
      {
        schemaVersion: 1,
        revision: createJsonHash(entries),
      },
    );
  });
}
