import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { LOOPBACK_HOST, PORTS } from '@sparegryde/dev/addresses';
import { REPOSITORY_ROOT } from '@sparegryde/tools/repository-root';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, describe, expect, test } from 'vitest';
import { listCollectionNames } from '../support/list-collection-names';

const OWNER_ID = 'owner';
const PERMISSION_DENIED = { code: 'permission-denied' };

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: `demo-${randomUUID().slice(0, 18)}`,
  firestore: {
    host: LOOPBACK_HOST,
    port: PORTS.firestore,
    rules: await readFile(path.join(REPOSITORY_ROOT, 'firestore.rules'), 'utf8'),
  },
});
afterAll(() => environment.cleanup());

const collectionNames = await listCollectionNames();
await environment.withSecurityRulesDisabled(async (context) => {
  const database = context.firestore();
  for (const name of collectionNames) {
    await database.doc(`${name}/${OWNER_ID}`).set({ userId: OWNER_ID });
  }
});

test('listCollectionNames finds exported and unexported collections', () => {
  expect(collectionNames).toEqual(expect.arrayContaining(['users', 'streaks']));
});

describe.each([
  ['a signed-out client', environment.unauthenticatedContext().firestore()],
  ['the owner', environment.authenticatedContext(OWNER_ID).firestore()],
  ['another user', environment.authenticatedContext('other').firestore()],
  ['an operator', environment.authenticatedContext('operator', { operator: true }).firestore()],
])('the rules deny %s', (_description, database) => {
  test.each(collectionNames)('every read of %s', async (name) => {
    await expect(database.doc(`${name}/${OWNER_ID}`).get()).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
    await expect(database.collection(name).get()).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(collectionNames)('every write to %s', async (name) => {
    const document = database.doc(`${name}/${OWNER_ID}`);
    await expect(database.collection(name).add({})).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(document.update({ tier: 'pro' })).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(document.delete()).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
