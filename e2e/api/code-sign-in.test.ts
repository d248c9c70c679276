import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import { issueTokenEndpoint, requestSignInCodeEndpoint } from '@sparegryde/domain/api/account';
import { getProfileEndpoint } from '@sparegryde/domain/api/profile';
import { HOUR_MS, MINUTE_MS } from '@sparegryde/domain/clock';
import { HOURLY_LIMITS } from '@sparegryde/server/middleware/enforce-hourly-limit';
import { readQuery } from '@sparegryde/server/models/collection';
import { verificationCodeCollection } from '@sparegryde/server/models/verification-codes';
import { expect, test } from 'vitest';
import { createApiCaller, type ApiCaller } from '../support/api-caller';
import {
  createUniqueEmail,
  signInWithCustomToken,
  signInWithPassword,
  signUpWithPassword,
} from '../support/auth-emulator';
import { readMailedCode } from '../support/read-mailed-code';
import { startScopedBackend } from '../support/scoped-backend';
import { TEST_START_MS, type TestBackend } from '../support/test-backend';

const INVALID_CODE = { code: 'invalid-code' };

async function requestCode(backend: TestBackend, email: string): Promise<string> {
  await backend.signedOutCaller.call(requestSignInCodeEndpoint, { email, language: 'en' });
  return readMailedCode(backend, email);
}

function redeemCode(
  backend: TestBackend,
  email: string,
  code: string,
): Promise<{ customToken: string }> {
  return backend.signedOutCaller.call(issueTokenEndpoint, { email, code });
}

async function signInWithCode(backend: TestBackend, email: string): Promise<ApiCaller> {
  const { customToken } = await redeemCode(backend, email, await requestCode(backend, email));
  return createApiCaller(backend.baseUrl, await signInWithCustomToken(customToken));
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function readStoredCodes({ services }: TestBackend): Promise<object[]> {
  return readQuery(verificationCodeCollection.getReference(services.database));
}

test('a mailed code signs in to the existing account', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser();
  const caller = await signInWithCode(backend, user.email);
  expect(await caller.call(getProfileEndpoint, {})).toMatchObject({ userId: user.userId });
});

test('a mailed code creates an account for a new address', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  const caller = await signInWithCode(backend, email);
  expect(await caller.call(getProfileEndpoint, {})).toMatchObject({ email, settings: null });
});

test('requestSignInCode replies the same for a known and an unknown address', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser();
  const [knownReply, unknownReply] = await Promise.all(
    [user.email, createUniqueEmail()].map(async (email) => {
      const { status, data } = await backend.signedOutCaller.send(requestSignInCodeEndpoint, {
        email,
        language: 'da',
      });
      return { status, data };
    }),
  );
  expect(knownReply).toEqual(unknownReply);
});

test('a stored code holds neither the code nor the address', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  const code = await requestCode(backend, email);
  const storedValues = (await readStoredCodes(backend)).flatMap(Object.values);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(email);
});

test('a code works only once', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  const code = await requestCode(backend, email);
  await redeemCode(backend, email, code);
  await expect(redeemCode(backend, email, code)).rejects.toMatchObject(INVALID_CODE);
});

test('a code expires after 10 minutes', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  const code = await requestCode(backend, email);
  backend.setTime(backend.services.clock.now() + 10 * MINUTE_MS);
  await expect(redeemCode(backend, email, code)).rejects.toMatchObject(INVALID_CODE);
});

test('twenty simultaneous wrong codes use up exactly 5 attempts', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  const wrongCode = getWrongCode(await requestCode(backend, email));
  await Promise.allSettled(Array.from({ length: 20 }, () => redeemCode(backend, email, wrongCode)));
  expect(await readStoredCodes(backend)).toMatchObject([{ attemptCount: 5 }]);
});

test('the right code is refused after 5 wrong attempts', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  const code = await requestCode(backend, email);
  for (let index = 0; index < 5; index += 1) {
    await backend.signedOutCaller.send(issueTokenEndpoint, { email, code: getWrongCode(code) });
  }
  await expect(redeemCode(backend, email, code)).rejects.toMatchObject(INVALID_CODE);
});

test('requestSignInCode is rate-limited per address until the next hour', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  for (let index = 0; index < HOURLY_LIMITS.codesPerRecipient; index += 1) {
    await requestCode(backend, email);
  }
  await expect(requestCode(backend, email)).rejects.toMatchObject({ code: 'rate-limited' });
  backend.setTime(TEST_START_MS + HOUR_MS);
  await expect(requestCode(backend, email)).resolves.toMatch(/^\d{6}$/);
});

test('requestSignInCode is rate-limited per caller', async () => {
  const backend = await startScopedBackend();
  await Promise.all(
    Array.from({ length: HOURLY_LIMITS.codesPerCaller }, () =>
      requestCode(backend, createUniqueEmail()),
    ),
  );
  await expect(requestCode(backend, createUniqueEmail())).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('requestSignInCode reports mail-unavailable when the SMTP server fails', async () => {
  const mailer = { send: () => Promise.reject(new Error('connection refused')) };
  const backend = await startScopedBackend({ serviceOverrides: { mailer } });
  await expect(requestCode(backend, createUniqueEmail())).rejects.toMatchObject({
    code: 'mail-unavailable',
  });
});

test('the first code sign-in to an unverified account revokes its password', async () => {
  const backend = await startScopedBackend();
  const email = createUniqueEmail();
  await signUpWithPassword(email, TEST_PASSWORD);
  const response = await redeemCode(backend, email, await requestCode(backend, email));
  expect(response).toMatchObject({ isPasswordRevoked: true });
  await expect(signInWithPassword(email, TEST_PASSWORD)).rejects.toMatchObject({ status: 400 });
});

test('the first code sign-in to an unverified account revokes its other sessions', async () => {
  const authClock = { now: () => Date.now() + 2000 };
  const backend = await startScopedBackend({ serviceOverrides: { authClock } });
  const email = createUniqueEmail();
  const earlierSession = createApiCaller(
    backend.baseUrl,
    await signUpWithPassword(email, TEST_PASSWORD),
  );
  await signInWithCode(backend, email);
  await expect(earlierSession.call(getProfileEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a code sign-in to a verified account keeps its password', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser();
  await signInWithCode(backend, user.email);
  await expect(signInWithPassword(user.email, TEST_PASSWORD)).resolves.toBeTypeOf('string');
});
