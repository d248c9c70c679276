import {
  getInviteEndpoint,
  joinHouseholdEndpoint,
  leaveHouseholdEndpoint,
  removeMemberEndpoint,
  renewInviteEndpoint,
} from '@sparegryde/domain/api/family';
import { getProfileEndpoint } from '@sparegryde/domain/api/profile';
import { DAY_MS } from '@sparegryde/domain/clock';
import { HOURLY_LIMITS } from '@sparegryde/server/middleware/enforce-hourly-limit';
import { expect, test } from 'vitest';
import { startScopedBackend } from '../support/scoped-backend';
import type { TestBackend, TestUser } from '../support/test-backend';

const INVALID_INVITE_CODE = { code: 'invalid-invite-code' };

interface Family {
  backend: TestBackend;
  owner: TestUser;
  /** Has not joined. */
  guest: TestUser;
  inviteCode: string;
}

async function createFamily(): Promise<Family> {
  const backend = await startScopedBackend();
  const owner = await backend.createUser({ tier: 'family' });
  const guest = await backend.createUser({ settings: { postcode: '5000' } });
  const { invite } = await owner.call(renewInviteEndpoint, {});
  return { backend, owner, guest, inviteCode: invite.code };
}

test('joinHousehold gives the member the owner’s household and tier', async () => {
  const { owner, guest, inviteCode } = await createFamily();
  const profile = await guest.call(joinHouseholdEndpoint, { inviteCode: inviteCode.toLowerCase() });
  expect(profile).toMatchObject({ householdId: owner.userId, tier: 'family' });
});

test('joinHousehold adds a member once when it is repeated', async () => {
  const { guest, inviteCode } = await createFamily();
  await guest.call(joinHouseholdEndpoint, { inviteCode });
  expect((await guest.call(joinHouseholdEndpoint, { inviteCode })).members).toHaveLength(2);
});

test('ten simultaneous joins leave exactly 4 members', async () => {
  const { backend, owner, inviteCode } = await createFamily();
  const guests = await Promise.all(Array.from({ length: 10 }, () => backend.createUser()));
  const responses = await Promise.all(
    guests.map((guest) => guest.send(joinHouseholdEndpoint, { inviteCode })),
  );
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
  expect((await owner.call(getProfileEndpoint, {})).members).toHaveLength(4);
});

test('an invite code expires after 7 days', async () => {
  const { backend, owner, guest, inviteCode } = await createFamily();
  backend.setTime(backend.services.clock.now() + 7 * DAY_MS);
  await expect(guest.call(joinHouseholdEndpoint, { inviteCode })).rejects.toMatchObject(
    INVALID_INVITE_CODE,
  );
  expect(await owner.call(getInviteEndpoint, {})).toEqual({ invite: null });
});

test('renewInvite ends the earlier code', async () => {
  const { owner, guest, inviteCode } = await createFamily();
  await owner.call(renewInviteEndpoint, {});
  await expect(guest.call(joinHouseholdEndpoint, { inviteCode })).rejects.toMatchObject(
    INVALID_INVITE_CODE,
  );
});

test('renewInvite refuses a paid tier other than family', async () => {
  const user = await (await startScopedBackend()).createUser({ tier: 'pro' });
  await expect(user.call(renewInviteEndpoint, {})).rejects.toMatchObject({
    code: 'family-tier-required',
  });
});

test('joinHousehold is rate-limited after repeated wrong codes', async () => {
  const { guest, inviteCode } = await createFamily();
  for (let index = 0; index < HOURLY_LIMITS.joinAttemptsPerUser; index += 1) {
    await guest.send(joinHouseholdEndpoint, { inviteCode: '00000000' });
  }
  await expect(guest.call(joinHouseholdEndpoint, { inviteCode })).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('joinHousehold refuses the owner of a household that has members', async () => {
  const { backend, guest, inviteCode } = await createFamily();
  await backend.createUser({ ownerUserId: guest.userId });
  await expect(guest.call(joinHouseholdEndpoint, { inviteCode })).rejects.toMatchObject({
    code: 'household-has-members',
  });
});

test('leaveHousehold restores the member’s own profile', async () => {
  const { guest, inviteCode } = await createFamily();
  const profileBefore = await guest.call(getProfileEndpoint, {});
  await guest.call(joinHouseholdEndpoint, { inviteCode });
  expect(await guest.call(leaveHouseholdEndpoint, {})).toEqual(profileBefore);
});

test('removeMember returns the member to their own household and tier', async () => {
  const { owner, guest, inviteCode } = await createFamily();
  await guest.call(joinHouseholdEndpoint, { inviteCode });
  await owner.call(removeMemberEndpoint, { userId: guest.userId });
  expect(await guest.call(getProfileEndpoint, {})).toMatchObject({
    householdId: guest.userId,
    tier: 'free',
  });
});

test('a removed member cannot rejoin with the old code', async () => {
  const { owner, guest, inviteCode } = await createFamily();
  await guest.call(joinHouseholdEndpoint, { inviteCode });
  await owner.call(removeMemberEndpoint, { userId: guest.userId });
  await expect(guest.call(joinHouseholdEndpoint, { inviteCode })).rejects.toMatchObject(
    INVALID_INVITE_CODE,
  );
});

test('removeMember does not affect a member of another household', async () => {
  const { backend, owner, guest, inviteCode } = await createFamily();
  await guest.call(joinHouseholdEndpoint, { inviteCode });
  const unrelatedOwner = await backend.createUser({ tier: 'family' });
  await unrelatedOwner.call(removeMemberEndpoint, { userId: guest.userId });
  expect(await guest.call(getProfileEndpoint, {})).toMatchObject({ householdId: owner.userId });
});
