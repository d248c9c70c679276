import { glob, readFile } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY_ROOT } from '@sparegryde/tools/repository-root';

const DEFINITION_PATTERN = /defineCollection\(\s*'(\w+)'/g;

/** Reads the names from the source of server/models, since not every collection is exported. */
export async function listCollectionNames(): Promise<string[]> {
  const names: string[] = [];
  for await (const modulePath of glob(path.join(REPOSITORY_ROOT, 'server/models/*.ts'))) {
    const source = await readFile(modulePath, 'utf8');
    names.push(...[...source.matchAll(DEFINITION_PATTERN)].flatMap(([, name]) => name ?? []));
  }
  return names;
}
