import { deleteAccountEndpoint, exportAccountEndpoint } from '@sparegryde/domain/api/account';
import { leaveHouseholdEndpoint } from '@sparegryde/domain/api/family';
import { getProfileEndpoint } from '@sparegryde/domain/api/profile';
import { MINUTE_MS } from '@sparegryde/domain/clock';
import { expect, test, vi } from 'vitest';
import { createHouseholdFixture, type HouseholdFixture } from '../endpoints/household-fixture';
import { weekCases } from '../endpoints/week-cases';
import { startScopedBackend } from '../support/scoped-backend';
import type { TestBackend, TestUser } from '../support/test-backend';

/** Returns a family in which both accounts have used every feature of the week. */
async function createActiveFamily(): Promise<HouseholdFixture> {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const fixture = await createHouseholdFixture(backend);
  for (const { endpoint, createInput } of weekCases) {
    await fixture.owner.send(endpoint, await createInput(fixture));
    if (!endpoint.isOwnerOnly) await fixture.member.send(endpoint, await createInput(fixture));
  }
  return fixture;
}

/** Returns the path of every document that has the user's id or address in its path or content. */
async function findReferences({ services }: TestBackend, user: TestUser): Promise<string[]> {
  const collections = await services.database.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const text = document.ref.path + JSON.stringify(document.data());
      return text.includes(user.userId) || text.includes(user.email);
    })
    .map((document) => document.ref.path);
}

test.each(['owner', 'member'] as const)('no document refers to a deleted %s', async (role) => {
  const { backend, [role]: user } = await createActiveFamily();
  expect((await findReferences(backend, user)).length).toBeGreaterThan(5);
  await user.call(deleteAccountEndpoint, {});
  expect(await findReferences(backend, user)).toEqual([]);
});

test('no document refers to a deleted user who left the household earlier', async () => {
  const { backend, member } = await createActiveFamily();
  await member.call(leaveHouseholdEndpoint, {});
  await member.call(deleteAccountEndpoint, {});
  expect(await findReferences(backend, member)).toEqual([]);
});

test('deleteAccount removes the Auth user', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser();
  await user.call(deleteAccountEndpoint, {});
  await expect(backend.services.auth.getUser(user.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('deleteAccount returns the owner’s members to their own households', async () => {
  const backend = await startScopedBackend();
  const owner = await backend.createUser({ tier: 'family' });
  const member = await backend.createUser({
    ownerUserId: owner.userId,
    settings: { postcode: '5000' },
  });
  await owner.call(deleteAccountEndpoint, {});
  expect(await member.call(getProfileEndpoint, {})).toMatchObject({
    householdId: member.userId,
    tier: 'free',
    settings: { postcode: '5000' },
  });
});

test('deleteAccount can be repeated after a failure', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser();
  vi.spyOn(backend.services.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  await expect(user.call(deleteAccountEndpoint, {})).rejects.toMatchObject({ code: 'internal' });
  await user.call(deleteAccountEndpoint, {});
  expect(await findReferences(backend, user)).toEqual([]);
});

test('deleteAccount refuses a sign-in that is older than five minutes', async () => {
  const authClock = { now: () => Date.now() + 6 * MINUTE_MS };
  const user = await (await startScopedBackend({ serviceOverrides: { authClock } })).createUser();
  await expect(user.call(deleteAccountEndpoint, {})).rejects.toMatchObject({
    code: 'recent-sign-in-required',
  });
});

test('exportAccount returns the owner’s documents', async () => {
  const { owner } = await createActiveFamily();
  const { collections } = await owner.call(exportAccountEndpoint, {});
  expect(Object.keys(collections)).toEqual(
    expect.arrayContaining([
      'users',
      'households',
      'plans',
      'shoppingLists',
      'feedback',
      'streaks',
    ]),
  );
});

test('exportAccount gives a member none of the owner’s documents', async () => {
  const { owner, member } = await createActiveFamily();
  const { collections } = await member.call(exportAccountEndpoint, {});
  const ownerIds = Object.values(collections)
    .flat()
    .map(({ userId, id }) => userId ?? id);
  expect(ownerIds).not.toContain(owner.userId);
});
