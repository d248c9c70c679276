import { randomUUID } from 'node:crypto';
import { encodeFakeReceipt, type FakeReceipt } from '@sparegryde/dev/fake-receipt';
import {
  deleteAccountEndpoint,
  requestStudentCodeEndpoint,
  verifyStudentEndpoint,
} from '@sparegryde/domain/api/account';
import { getProfileEndpoint, type Profile } from '@sparegryde/domain/api/profile';
import { grantTierEndpoint, submitReceiptEndpoint } from '@sparegryde/domain/api/subscription';
import { DAY_MS } from '@sparegryde/domain/clock';
import { rejectingReceiptVerifier } from '@sparegryde/server/services/receipt-verifier';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { readMailedCode } from '../support/read-mailed-code';
import { startScopedBackend } from '../support/scoped-backend';
import { startTestBackend, TEST_START_MS, type TestUser } from '../support/test-backend';

const backend = await startTestBackend();
beforeEach(() => backend.setTime(TEST_START_MS));
afterAll(() => backend.stop());

function getDayMs(dayCount: number): number {
  return TEST_START_MS + dayCount * DAY_MS;
}

function createReceipt(fields: Partial<FakeReceipt> = {}): FakeReceipt {
  return {
    subscriptionId: randomUUID(),
    storeAccountId: randomUUID(),
    tier: 'pro',
    period: 'monthly',
    expiresAt: getDayMs(30),
    isTrial: false,
    ...fields,
  };
}

function submitReceipt(user: TestUser, receipt: FakeReceipt): Promise<Profile> {
  return user.call(submitReceiptEndpoint, { receipt: encodeFakeReceipt(receipt) });
}

async function getTier(user: TestUser): Promise<string> {
  return (await user.call(getProfileEndpoint, {})).tier;
}

test('a verified receipt grants its tier', async () => {
  const user = await backend.createUser();
  expect(await submitReceipt(user, createReceipt())).toMatchObject({ tier: 'pro' });
});

test('the production verifier rejects a fake receipt', async () => {
  const serviceOverrides = { receiptVerifier: rejectingReceiptVerifier };
  const user = await (await startScopedBackend({ serviceOverrides })).createUser();
  await expect(submitReceipt(user, createReceipt())).rejects.toMatchObject({
    code: 'invalid-receipt',
  });
});

test('a receipt serves only one account', async () => {
  const [user, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
  const receipt = createReceipt();
  await submitReceipt(user, receipt);
  await expect(submitReceipt(otherUser, receipt)).rejects.toMatchObject({ code: 'receipt-in-use' });
});

test('a user is free on the first request after expiry', async () => {
  const user = await backend.createUser();
  await submitReceipt(user, createReceipt());
  backend.setTime(getDayMs(30));
  expect(await getTier(user)).toBe('free');
});

test('a renewed receipt restores the tier', async () => {
  const user = await backend.createUser();
  const receipt = createReceipt();
  await submitReceipt(user, receipt);
  backend.setTime(getDayMs(31));
  expect(await submitReceipt(user, { ...receipt, expiresAt: getDayMs(60) })).toMatchObject({
    tier: 'pro',
  });
});

test('a lapsed receipt ends its subscription early', async () => {
  const user = await backend.createUser();
  const receipt = createReceipt();
  await submitReceipt(user, receipt);
  expect(await submitReceipt(user, { ...receipt, expiresAt: getDayMs(-1) })).toMatchObject({
    tier: 'free',
  });
});

test('an expired receipt leaves another subscription in effect', async () => {
  const user = await backend.createUser();
  await submitReceipt(user, createReceipt());
  expect(await submitReceipt(user, createReceipt({ expiresAt: getDayMs(-1) }))).toMatchObject({
    tier: 'pro',
  });
});

test('a trial lasts at most 7 days', async () => {
  const user = await backend.createUser();
  await submitReceipt(user, createReceipt({ isTrial: true }));
  backend.setTime(getDayMs(7.01));
  expect(await getTier(user)).toBe('free');
});

test('a store account gets no second trial after account deletion', async () => {
  const [user, newUser] = await Promise.all([backend.createUser(), backend.createUser()]);
  const trial = createReceipt({ isTrial: true, expiresAt: getDayMs(7) });
  await submitReceipt(user, trial);
  await user.call(deleteAccountEndpoint, {});
  backend.setTime(getDayMs(8));
  const secondTrial = { ...trial, subscriptionId: randomUUID(), expiresAt: getDayMs(15) };
  await expect(submitReceipt(newUser, secondTrial)).rejects.toMatchObject({
    code: 'trial-already-used',
  });
});

test('a member loses paid access when the owner changes from the family tier', async () => {
  const owner = await backend.createUser({ tier: 'family' });
  const member = await backend.createUser({ ownerUserId: owner.userId });
  await submitReceipt(owner, createReceipt({ tier: 'pro' }));
  expect(await getTier(member)).toBe('free');
});

test('a member regains paid access when the owner renews the family tier', async () => {
  const owner = await backend.createUser({ tier: 'family', tierExpiresAt: getDayMs(-1) });
  const member = await backend.createUser({ ownerUserId: owner.userId });
  await submitReceipt(owner, createReceipt({ tier: 'family' }));
  expect(await getTier(member)).toBe('family');
});

test('the student tier is refused without verification', async () => {
  const user = await backend.createUser();
  await expect(submitReceipt(user, createReceipt({ tier: 'student' }))).rejects.toMatchObject({
    code: 'student-verification-required',
  });
});

test('a code mailed to a university address unlocks the student tier', async () => {
  const user = await backend.createUser();
  const email = 'test@student.aau.dk';
  await user.call(requestStudentCodeEndpoint, { email, language: 'da' });
  await user.call(verifyStudentEndpoint, { code: readMailedCode(backend, email) });
  expect(await submitReceipt(user, createReceipt({ tier: 'student' }))).toMatchObject({
    tier: 'student',
  });
});

test('requestStudentCode refuses an address outside the listed domains', async () => {
  const user = await backend.createUser();
  await expect(
    user.call(requestStudentCodeEndpoint, { email: user.email, language: 'da' }),
  ).rejects.toMatchObject({ code: 'not-student-address' });
});

test('an operator’s grant lasts through lastDate', async () => {
  const operator = await backend.createUser({ isOperator: true });
  const user = await backend.createUser();
  await operator.call(grantTierEndpoint, {
    email: user.email,
    grant: { tier: 'pro', lastDate: '2027-01-11' },
  });
  expect(await getTier(user)).toBe('pro');
  backend.setTime(getDayMs(1));
  expect(await getTier(user)).toBe('free');
});

async function createSubscriberWithGrant(receipt: FakeReceipt): Promise<TestUser> {
  const operator = await backend.createUser({ isOperator: true });
  const user = await backend.createUser();
  await submitReceipt(user, receipt);
  const grant = { tier: 'student', lastDate: '2027-01-20' } as const;
  await operator.call(grantTierEndpoint, { email: user.email, grant });
  return user;
}

test('a resubmitted receipt does not replace an operator’s grant', async () => {
  const receipt = createReceipt();
  const user = await createSubscriberWithGrant(receipt);
  expect(await submitReceipt(user, receipt)).toMatchObject({ tier: 'student' });
});

test('a purchase of another tier replaces an operator’s grant', async () => {
  const receipt = createReceipt();
  const user = await createSubscriberWithGrant(receipt);
  expect(await submitReceipt(user, { ...receipt, tier: 'family' })).toMatchObject({
    tier: 'family',
  });
});
