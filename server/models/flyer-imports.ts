import { ApiError } from '@sparegryde/domain/api/errors';
import { importAttemptSchema, type ImportAttempt } from '@sparegryde/domain/api/operator';
import { timestampSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import { storeIdSchema } from '@sparegryde/domain/schemas/store';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import type { ChainImport } from '../flyers/chain-import';
import { createJsonHash } from '../hash';
import { defineCollection, type Database } from './collection';
import { encodeChunks, replaceChunks } from './offer-chunks';

/** Leaves room below Firestore's limit of 10 MiB per transaction. */
const MAX_IMPORT_BYTES = 8_000_000;

const flyerImportSchema = z.object({
  schemaVersion: z.literal(1),
  weekId: weekIdSchema,
  /** A chain that is absent here is missing for the week. */
  chains: z.partialRecord(
    storeIdSchema,
    z.object({
      /** A hash of the chain's items. */
      revision: z.string(),
      chunkCount: z.int().positive(),
      importedAt: timestampSchema,
    }),
  ),
});
export type FlyerImport = z.infer<typeof flyerImportSchema>;

/** One small document per week, which every request for offers reads. */
export const flyerImportCollection = defineCollection('flyerImports', flyerImportSchema);

/** The latest attempt per week and chain, which only operators read. */
export const importAttemptCollection = defineCollection(
  'importAttempts',
  importAttemptSchema.extend({ schemaVersion: z.literal(1), weekId: weekIdSchema }),
);

function getOutcome(
  { failureMessage }: ChainImport['attempt'],
  isUnchanged: boolean,
): ImportAttempt['outcome'] {
  if (failureMessage !== null) {
    return 'failed';
  }
  return isUnchanged ? 'unchanged' : 'imported';
}

/**
 * Replaces the offers of every chain that succeeded, in one transaction, so that a reader sees all
 * of the import or none of it. A chain that failed keeps its earlier offers.
 */
export async function saveChainImports(
  database: Database,
  weekId: string,
  chainImports: readonly ChainImport[],
  nowMs: number,
): Promise<ImportAttempt[]> {
  const encodedImports = chainImports.map(({ attempt, items }) => ({
    attempt,
    revision: createJsonHash(items),
    chunks: encodeChunks(items),
  }));
  const byteCount = sumBy(encodedImports, ({ chunks }) => sumBy(chunks, 'length'));
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ApiError(
      'payload-too-large',
      `compressed offers must be at most ${MAX_IMPORT_BYTES} bytes, received ${byteCount}; import fewer chains at once`,
    );
  }

  return database.runTransaction(async (transaction) => {
    const chains = { ...(await flyerImportCollection.find(database, weekId, transaction))?.chains };
    const attempts: ImportAttempt[] = [];
    for (const { attempt, revision, chunks } of encodedImports) {
      const { storeId } = attempt;
      const outcome = getOutcome(attempt, chains[storeId]?.revision === revision);
      if (outcome === 'imported') {
        const previousChunkCount = chains[storeId]?.chunkCount ?? 0;
        replaceChunks(database, { weekId, storeId }, chunks, previousChunkCount, transaction);
        chains[storeId] = { revision, chunkCount: chunks.length, importedAt: nowMs };
      }
      const completedAttempt = { ...attempt, outcome, attemptedAt: nowMs };
      transaction.set(
        importAttemptCollection.getDocumentReference(database, `${weekId}_${storeId}`),
        { schemaVersion: 1, weekId, ...completedAttempt },
      );
      attempts.push(completedAttempt);
    }
    transaction.set(flyerImportCollection.getDocumentReference(database, weekId), {
      schemaVersion: 1,
      weekId,
      chains,
    });
    return attempts;
  });
}
