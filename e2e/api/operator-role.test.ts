import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import { getImportStatusEndpoint } from '@sparegryde/domain/api/operator';
import { updateProfileEndpoint } from '@sparegryde/domain/api/profile';
import { operatorRoutes } from '@sparegryde/server/routes/operator-routes';
import { setOperatorRole } from '@sparegryde/tools/operator/operator-role';
import { afterAll, expect, test } from 'vitest';
import { createApiCaller } from '../support/api-caller';
import {
  createUniqueEmail,
  signInWithPassword,
  signUpWithPassword,
} from '../support/auth-emulator';
import { startTestBackend } from '../support/test-backend';

const backend = await startTestBackend();
const { auth } = backend.services;
afterAll(() => backend.stop());

/** Signs in again, because a claim appears only in a new token. */
async function getStatusCode(email: string): Promise<number> {
  const caller = createApiCaller(backend.baseUrl, await signInWithPassword(email, TEST_PASSWORD));
  return (await caller.send(getImportStatusEndpoint, {})).status;
}

test.each(operatorRoutes.map(({ endpoint }) => endpoint))(
  '$path refuses a paid user without the operator role',
  async (endpoint) => {
    const user = await backend.createUser({ tier: 'pro' });
    expect((await user.send(endpoint, {})).data).toMatchObject({
      error: { code: 'operator-required' },
    });
  },
);

test('updateProfile does not let a request body set the operator role', async () => {
  const user = await backend.createUser();
  await user.send(updateProfileEndpoint, { displayName: 'Ida', operator: true });
  expect(await getStatusCode(user.email)).toBe(403);
});

test('setOperatorRole grants access to the operator endpoints', async () => {
  const { email } = await backend.createUser();
  await setOperatorRole(auth, email, true);
  expect(await getStatusCode(email)).toBe(200);
});

test('setOperatorRole revokes access to the operator endpoints', async () => {
  const { email } = await backend.createUser({ isOperator: true });
  await setOperatorRole(auth, email, false);
  expect(await getStatusCode(email)).toBe(403);
});

test('setOperatorRole refuses to grant the role to an unverified address', async () => {
  const email = createUniqueEmail();
  await signUpWithPassword(email, TEST_PASSWORD);
  await expect(setOperatorRole(auth, email, true)).rejects.toThrow('is not verified');
});
