import { gunzipSync, gzipSync } from 'node:zlib';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import range from 'lodash/range.js';
import { z } from 'zod';
import { flyerItemSchema, type FlyerItem } from '../flyers/flyer-item';
import { defineCollection, type Database, type Transaction } from './collection';

/** Leaves room below Firestore's limit of 1 MiB per document. */
const MAX_CHUNK_BYTES = 900_000;

/**
 * A part of one chain's items for one week, as gzipped JSON. Compression lets a whole import fit
 * into one transaction, and keeps the offers' fields out of Firestore's indexes.
 */
export const offerChunkCollection = defineCollection(
  'offerChunks',
  z.object({ schemaVersion: z.literal(1), content: z.instanceof(Uint8Array) }),
);

export interface ChunkOwner {
  weekId: string;
  storeId: StoreId;
}

function getChunkId({ weekId, storeId }: ChunkOwner, chunkIndex: number): string {
  return `${weekId}_${storeId}_${chunkIndex}`;
}

export function encodeChunks(items: readonly FlyerItem[]): Buffer<ArrayBuffer>[] {
  const content = gzipSync(JSON.stringify(items));
  return range(0, content.length, MAX_CHUNK_BYTES).map((offset) =>
    content.subarray(offset, offset + MAX_CHUNK_BYTES),
  );
}

export function replaceChunks(
  database: Database,
  owner: ChunkOwner,
  chunks: readonly Buffer<ArrayBuffer>[],
  previousChunkCount: number,
  transaction: Transaction,
): void {
  for (const chunkIndex of range(Math.max(chunks.length, previousChunkCount))) {
    const chunkId = getChunkId(owner, chunkIndex);
    const reference = offerChunkCollection.getDocumentReference(database, chunkId);
    const content = chunks[chunkIndex];
    if (content) {
      transaction.set(reference, { schemaVersion: 1, content });
    } else {
      transaction.delete(reference);
    }
  }
}

export async function readItems(
  database: Database,
  owner: ChunkOwner,
  chunkCount: number,
  transaction: Transaction,
): Promise<FlyerItem[]> {
  const chunks = await Promise.all(
    range(chunkCount).map(async (chunkIndex) => {
      const chunkId = getChunkId(owner, chunkIndex);
      const chunk = await offerChunkCollection.find(database, chunkId, transaction);
      if (!chunk) {
        throw new Error(`offer chunk does not exist (chunkId=${chunkId})`);
      }
      return chunk.content;
    }),
  );
  return z.array(flyerItemSchema).parse(JSON.parse(gunzipSync(Buffer.concat(chunks)).toString()));
}
