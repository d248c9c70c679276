import { glob } from 'node:fs/promises';
import path from 'node:path';
import type { Collection } from '@sparegryde/server/models/collection';
import { REPOSITORY_ROOT } from '@sparegryde/tools/repository-root';

function isCollection(value: unknown): value is Collection<object> {
  return typeof value === 'object' && value !== null && 'getDocumentReference' in value;
}

/** Returns every collection that a module in server/models exports. */
export async function listCollections(): Promise<Collection<object>[]> {
  const collections: Collection<object>[] = [];
  for await (const modulePath of glob(path.join(REPOSITORY_ROOT, 'server/models/**/*.ts'))) {
    if (modulePath.endsWith('.test.ts')) continue;
    const moduleExports = (await import(modulePath)) as object;
    collections.push(...Object.values(moduleExports).filter(isCollection));
  }
  return collections;
}
