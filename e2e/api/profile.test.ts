import { SAMPLE_ADULTS, SAMPLE_SETTINGS } from '@sparegryde/dev/server/create-account';
import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import {
  getProfileEndpoint,
  saveHouseholdEndpoint,
  updateProfileEndpoint,
} from '@sparegryde/domain/api/profile';
import { afterAll, expect, test } from 'vitest';
import { createApiCaller } from '../support/api-caller';
import { createUniqueEmail, signUpWithPassword } from '../support/auth-emulator';
import { startTestBackend, TEST_START_MS } from '../support/test-backend';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const household = { settings: SAMPLE_SETTINGS, persons: SAMPLE_ADULTS };

test('getProfile returns a free profile without settings for a new account', async () => {
  const idToken = await signUpWithPassword(createUniqueEmail(), TEST_PASSWORD);
  const profile = await createApiCaller(backend.baseUrl, idToken).call(getProfileEndpoint, {});
  expect(profile).toMatchObject({ tier: 'free', settings: null, persons: [] });
});

test('getProfile returns the free tier when the subscription has expired', async () => {
  const user = await backend.createUser({ tier: 'pro', tierExpiresAt: TEST_START_MS - 1 });
  const profile = await user.call(getProfileEndpoint, {});
  expect(profile).toMatchObject({ tier: 'free', subscription: { tier: 'pro' } });
});

test('getProfile returns the owner’s settings and tier to a family member', async () => {
  const owner = await backend.createUser({ tier: 'family', settings: { postcode: '5000' } });
  const member = await backend.createUser({ ownerUserId: owner.userId, settings: null });
  const profile = await member.call(getProfileEndpoint, {});
  expect(profile).toMatchObject({ tier: 'family', settings: { postcode: '5000' } });
});

test('saveHousehold stores the settings and persons', async () => {
  const user = await backend.createUser({ settings: null });
  await user.call(saveHouseholdEndpoint, household);
  expect(await user.call(getProfileEndpoint, {})).toMatchObject(household);
});

test('saveHousehold names the account after its first person', async () => {
  const user = await backend.createUser({ settings: null });
  expect(await user.call(saveHouseholdEndpoint, household)).toMatchObject({ displayName: 'Ida' });
});

test('saveHousehold leaves another user’s household unchanged', async () => {
  const [user, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
  const profileBefore = await otherUser.call(getProfileEndpoint, {});
  await user.call(saveHouseholdEndpoint, {
    ...household,
    settings: { ...SAMPLE_SETTINGS, postcode: '9000' },
  });
  expect(await otherUser.call(getProfileEndpoint, {})).toEqual(profileBefore);
});

test.each([
  ['an empty storeIds', { ...household, settings: { ...SAMPLE_SETTINGS, storeIds: [] } }],
  ['a tier in settings', { ...household, settings: { ...SAMPLE_SETTINGS, tier: 'pro' } }],
  ['a householdId', { ...household, householdId: 'another-household' }],
  [
    'an unknown excluded ingredient',
    { ...household, persons: [{ ...SAMPLE_ADULTS[0], excludedIngredientIds: ['unknown'] }] },
  ],
])('saveHousehold refuses %s', async (_description, input) => {
  const user = await backend.createUser();
  const response = await user.send(saveHouseholdEndpoint, input);
  expect(response.data).toMatchObject({ error: { code: 'invalid-request' } });
});

test('updateProfile changes displayName', async () => {
  const user = await backend.createUser();
  const profile = await user.call(updateProfileEndpoint, { displayName: ' Maja ' });
  expect(profile.displayName).toBe('Maja');
});

test('updateProfile does not let a user set their own tier', async () => {
  const user = await backend.createUser();
  await user.send(updateProfileEndpoint, { displayName: 'Ida', tier: 'pro', tierExpiresAt: 9e12 });
  expect(await user.call(getProfileEndpoint, {})).toMatchObject({ tier: 'free' });
});
