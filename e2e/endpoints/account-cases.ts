import { randomUUID } from 'node:crypto';
import { encodeFakeReceipt } from '@sparegryde/dev/fake-receipt';
import { SAMPLE_ADULTS, SAMPLE_SETTINGS } from '@sparegryde/dev/server/create-account';
import * as account from '@sparegryde/domain/api/account';
import * as family from '@sparegryde/domain/api/family';
import * as profile from '@sparegryde/domain/api/profile';
import { submitReceiptEndpoint } from '@sparegryde/domain/api/subscription';
import { DAY_MS } from '@sparegryde/domain/clock';
import { readMailedCode } from '../support/read-mailed-code';
import { createEmptyInput, defineCase, type EndpointCase } from './endpoint-case';

function createStudentCodeInput(): { email: string; language: 'en' } {
  return { email: `${randomUUID()}@student.aau.dk`, language: 'en' };
}

export const accountCases: EndpointCase[] = [
  defineCase(profile.getProfileEndpoint, 'signed-in', createEmptyInput),
  defineCase(profile.updateProfileEndpoint, 'signed-in', () => ({ displayName: 'Maja' })),
  defineCase(profile.saveHouseholdEndpoint, 'owner', () => ({
    settings: SAMPLE_SETTINGS,
    persons: SAMPLE_ADULTS,
  })),
  defineCase(account.requestSignInCodeEndpoint, 'anyone', ({ member }) => ({
    email: member.email,
    language: 'en' as const,
  })),
  defineCase(account.issueTokenEndpoint, 'anyone', async ({ backend, owner: { email } }) => {
    await backend.signedOutCaller.call(account.requestSignInCodeEndpoint, {
      email,
      language: 'en',
    });
    return { email, code: readMailedCode(backend, email) };
  }),
  defineCase(account.requestStudentCodeEndpoint, 'signed-in', createStudentCodeInput),
  defineCase(account.verifyStudentEndpoint, 'signed-in', async ({ backend, owner }) => {
    const input = createStudentCodeInput();
    await owner.call(account.requestStudentCodeEndpoint, input);
    return { code: readMailedCode(backend, input.email) };
  }),
  defineCase(submitReceiptEndpoint, 'signed-in', ({ backend }) => ({
    receipt: encodeFakeReceipt({
      subscriptionId: randomUUID(),
      storeAccountId: randomUUID(),
      tier: 'family',
      period: 'monthly',
      expiresAt: backend.services.clock.now() + 30 * DAY_MS,
      isTrial: false,
    }),
  })),
  defineCase(account.exportAccountEndpoint, 'signed-in', createEmptyInput),
  defineCase(family.renewInviteEndpoint, 'family-owner', createEmptyInput),
  defineCase(family.getInviteEndpoint, 'owner', createEmptyInput),
  defineCase(family.removeMemberEndpoint, 'owner', ({ member }) => ({ userId: member.userId })),
  defineCase(family.joinHouseholdEndpoint, 'signed-in', async ({ backend }) => {
    const otherOwner = await backend.createUser({ tier: 'family' });
    return { inviteCode: (await otherOwner.call(family.renewInviteEndpoint, {})).invite.code };
  }),
  defineCase(family.leaveHouseholdEndpoint, 'signed-in', createEmptyInput),
  defineCase(account.deleteAccountEndpoint, 'signed-in', createEmptyInput),
];
