import { getProfileEndpoint, updateProfileEndpoint } from '@sparegryde/domain/api/profile';
import { MAX_REQUESTS_PER_MINUTE } from '@sparegryde/server/middleware/limit-request-rate';
import { updateUser, userCollection } from '@sparegryde/server/models/users';
import { afterAll, expect, test } from 'vitest';
import { createApiCaller } from '../support/api-caller';
import { startTestBackend } from '../support/test-backend';

const backend = await startTestBackend();
const { auth, database } = backend.services;
afterAll(() => backend.stop());

test('a request without a bearer token is unauthenticated', async () => {
  await expect(backend.signedOutCaller.call(getProfileEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a request with a malformed bearer token is unauthenticated', async () => {
  const caller = createApiCaller(backend.baseUrl, 'malformed');
  await expect(caller.call(getProfileEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a token issued before sessionsRevokedAt is unauthenticated', async () => {
  const user = await backend.createUser();
  await database.runTransaction(async (transaction) => {
    updateUser(database, user.userId, { sessionsRevokedAt: Date.now() + 1 }, transaction);
  });
  await expect(user.call(getProfileEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('the token of a deleted account does not recreate its user document', async () => {
  const user = await backend.createUser();
  await auth.deleteUser(user.userId);
  await userCollection.getDocumentReference(database, user.userId).delete();
  await user.send(getProfileEndpoint, {});
  expect(await userCollection.find(database, user.userId)).toBeUndefined();
});

test('an invalid request is refused with the name of the field', async () => {
  const user = await backend.createUser();
  await expect(user.call(updateProfileEndpoint, { displayName: '' })).rejects.toThrow(
    /^displayName:/,
  );
});

test('a body above the size limit is refused', async () => {
  const input = { displayName: 'x'.repeat(300_000) };
  await expect(backend.signedOutCaller.call(updateProfileEndpoint, input)).rejects.toMatchObject({
    code: 'payload-too-large',
  });
});

test('an unknown path returns the shared error shape', async () => {
  const response = await backend.signedOutCaller.send({ ...getProfileEndpoint, path: '/none' }, {});
  expect(response.data).toMatchObject({ error: { code: 'not-found' } });
});

test('a request above the rate limit is refused', async () => {
  const caller = createApiCaller(backend.baseUrl, 'rate-limit-test');
  for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index += 1) {
    await caller.send(getProfileEndpoint, {});
  }
  await expect(caller.call(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'rate-limited' });
});
