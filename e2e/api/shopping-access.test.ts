import { deleteAccountEndpoint } from '@sparegryde/domain/api/account';
import { leaveHouseholdEndpoint } from '@sparegryde/domain/api/family';
import {
  changeShoppingListEndpoint,
  MAX_CHANGES_PER_REQUEST,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import { MAX_ITEM_NAME_LENGTH } from '@sparegryde/domain/schemas/shopping-change';
import { createChange } from '@sparegryde/domain/testing/sample-list';
import { listShoppingLists } from '@sparegryde/server/models/shopping-lists';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { startScopedBackend } from '../support/scoped-backend';
import { createFamily, getList, sendEdits } from '../support/shopping';
import { TEST_START_MS, TEST_WEEK_ID, type TestUser } from '../support/test-backend';

const ITEM_EDIT = { kind: 'own-item', key: 'item', value: 'bleer' } as const;
const MEMBERSHIP_REQUIRED = { code: 'membership-required' };
const PAID_TIER_REQUIRED = { code: 'paid-tier-required' };

function pollList(user: TestUser, householdId: string): Promise<unknown> {
  return user.call(pollShoppingListEndpoint, { householdId, weekId: TEST_WEEK_ID, revision: 0 });
}

function addItem(user: TestUser, householdId: string): Promise<unknown> {
  const changes = [createChange(ITEM_EDIT)];
  return user.call(changeShoppingListEndpoint, { householdId, weekId: TEST_WEEK_ID, changes });
}

test.each([
  ['pollShoppingList', pollList],
  ['changeShoppingList', addItem],
])('%s refuses a free user', async (_name, sendRequest) => {
  const user = await (await startScopedBackend()).createUser();
  await expect(sendRequest(user, user.userId)).rejects.toMatchObject(PAID_TIER_REQUIRED);
});

test.each([
  ['pollShoppingList', pollList],
  ['changeShoppingList', addItem],
])('%s refuses a paid user of another household', async (_name, sendRequest) => {
  const backend = await startScopedBackend();
  const owner = await backend.createUser({ tier: 'family' });
  const otherUser = await backend.createUser({ tier: 'pro' });
  await expect(sendRequest(otherUser, owner.userId)).rejects.toMatchObject(MEMBERSHIP_REQUIRED);
});

test('changeShoppingList refuses a member once the owner’s tier has lapsed', async () => {
  const backend = await startScopedBackend();
  const owner = await backend.createUser({
    tier: 'family',
    tierExpiresAt: TEST_START_MS + 600_000,
  });
  const member = await backend.createUser({ ownerUserId: owner.userId });
  backend.setTime(TEST_START_MS + 700_000);
  await expect(addItem(member, owner.userId)).rejects.toMatchObject(PAID_TIER_REQUIRED);
});

test('changeShoppingList refuses a change that was queued before the member left', async () => {
  const backend = await startScopedBackend();
  const owner = await backend.createUser({ tier: 'family' });
  const member = await backend.createUser({ tier: 'pro', ownerUserId: owner.userId });
  await member.call(leaveHouseholdEndpoint, {});
  await expect(addItem(member, owner.userId)).rejects.toMatchObject(MEMBERSHIP_REQUIRED);
});

test.each([
  ['an empty name', [createChange({ ...ITEM_EDIT, value: '  ' })]],
  [
    'a name that is too long',
    [createChange({ ...ITEM_EDIT, value: 'a'.repeat(MAX_ITEM_NAME_LENGTH + 1) })],
  ],
  ['a dinner club of 41', [createChange({ kind: 'dinner-club', key: 'dish', value: 41 })]],
  ['a change that names its author', [{ ...createChange(ITEM_EDIT), updatedBy: 'other-user' }]],
  ['too many changes', times(MAX_CHANGES_PER_REQUEST + 1, () => createChange(ITEM_EDIT))],
])('changeShoppingList refuses %s', async (_description, changes) => {
  const user = await (await startScopedBackend()).createUser({ tier: 'pro' });
  const request = { householdId: user.userId, weekId: TEST_WEEK_ID, changes };
  await expect(user.call(changeShoppingListEndpoint, request)).rejects.toMatchObject({
    code: 'invalid-request',
  });
});

test('changeShoppingList refuses a week that cannot be shopped for yet', async () => {
  const user = await (await startScopedBackend()).createUser({ tier: 'pro' });
  await expect(sendEdits(user, [ITEM_EDIT], '2027-W09')).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('deleteAccount removes the user’s id from the list of a household that the user left', async () => {
  const backend = await startScopedBackend();
  const { owner, member } = await createFamily(backend);
  await sendEdits(member, [ITEM_EDIT]);
  await member.call(leaveHouseholdEndpoint, {});
  await member.call(deleteAccountEndpoint, {});
  expect(
    JSON.stringify(await listShoppingLists(backend.services.database, owner.userId)),
  ).not.toContain(member.userId);
  expect((await getList(owner)).entries).toMatchObject([{ edit: ITEM_EDIT }]);
});
