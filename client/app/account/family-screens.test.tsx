import {
  getInviteEndpoint,
  joinHouseholdEndpoint,
  leaveHouseholdEndpoint,
  removeMemberEndpoint,
  renewInviteEndpoint,
} from '@sparegryde/domain/api/family';
import { updateProfileEndpoint } from '@sparegryde/domain/api/profile';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { profileResource } from '../../stores/profile-store';
import { buildFamilyProfile, TEST_EXPIRY_MS } from '../../testing/account';
import { createFakeServices, type FakeServices } from '../../testing/fake-services';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { fillField, pressButton, pressLastButton } from '../../testing/user-actions';
import { FamilyScreen } from './family-screen';
import { JoinHouseholdScreen } from './join-household-screen';

const INVITE = { code: 'ABCD2345', expiresAt: TEST_EXPIRY_MS };

async function renderOwnerScreen(): Promise<FakeServices> {
  const services = createFakeServices();
  services.api.setHandler(getInviteEndpoint, () => ({ invite: INVITE }));
  await renderScreen(FamilyScreen, { services, profile: buildFamilyProfile('owner') });
  return services;
}

test.each([
  ['See subscriptions', 'Paywall', { tierId: 'family' }],
  ['Join a household', 'JoinHousehold', undefined],
])(
  'FamilyScreen leads from "%s" to %s without the family tier',
  async (label, routeName, params) => {
    const { onNavigate } = await renderScreen(FamilyScreen, {
      profile: buildProfile({ tier: 'pro' }),
    });

    await pressButton(label);

    expect(onNavigate).toHaveBeenCalledWith(routeName, params);
  },
);

test('FamilyScreen passes the invite code to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await renderOwnerScreen();

  await pressButton('Share code');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(INVITE.code) });
});

test('FamilyScreen shows the new code after renewal', async () => {
  const { api } = await renderOwnerScreen();
  api.setHandler(renewInviteEndpoint, () => ({ invite: { ...INVITE, code: 'WXYZ6789' } }));

  await pressButton('Replace with a new code');

  expect(await screen.findByText('WXYZ 6789')).toBeOnTheScreen();
});

test('FamilyScreen drops the member and the invite code after a confirmed removal', async () => {
  const { api } = await renderOwnerScreen();
  api.setHandler(removeMemberEndpoint, () => buildProfile({ tier: 'family' }));

  await pressButton('Remove Jonas');
  await pressLastButton('Remove Jonas');

  expect(api.getRequests(removeMemberEndpoint)).toEqual([{ userId: 'user-2' }]);
  expect(screen.queryByText('Jonas')).toBeNull();
  expect(screen.getByRole('button', { name: 'Create invite code' })).toBeOnTheScreen();
});

test('FamilyScreen shows a member no control to remove or invite', async () => {
  await renderScreen(FamilyScreen, { profile: buildFamilyProfile('member') });

  expect(screen.getByText('Jonas')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Remove|code/ })).toBeNull();
});

test("FamilyScreen tells a member that the owner's subscription has ended", async () => {
  await renderScreen(FamilyScreen, { profile: { ...buildFamilyProfile('member'), tier: 'free' } });

  expect(screen.getByText(/Jonas's Family subscription has ended/)).toBeOnTheScreen();
});

test('FamilyScreen returns a member to their own household after a confirmed leave', async () => {
  const { services } = await renderScreen(FamilyScreen, { profile: buildFamilyProfile('member') });
  services.api.setHandler(leaveHouseholdEndpoint, () => buildProfile());

  await pressButton('Leave household');
  await pressButton('Leave');

  expect(profileResource.getData()?.isHouseholdOwner).toBe(true);
});

test('JoinHouseholdScreen joins with a code typed in lower case with a space', async () => {
  const { services, onGoBack } = await renderScreen(JoinHouseholdScreen);
  services.api.setHandler(joinHouseholdEndpoint, () => buildFamilyProfile('member'));

  await fillField('Invite code', 'abcd 2345');
  await pressButton('Join household');

  expect(services.api.getRequests(joinHouseholdEndpoint)).toEqual([{ inviteCode: INVITE.code }]);
  expect(profileResource.getData()?.householdId).toBe('user-2');
  expect(onGoBack).toHaveBeenCalledTimes(1);
});

test('JoinHouseholdScreen saves a name when the profile has none', async () => {
  const { services } = await renderScreen(JoinHouseholdScreen, {
    profile: buildProfile({ displayName: '', settings: null }),
  });
  services.api.setHandler(updateProfileEndpoint, (request) => buildProfile(request));

  await fillField('Invite code', INVITE.code);
  await fillField('Your name', 'Ida');
  await pressButton('Join household');

  expect(services.api.getRequests(updateProfileEndpoint)).toEqual([{ displayName: 'Ida' }]);
});

test('JoinHouseholdScreen refuses an incomplete code', async () => {
  await renderScreen(JoinHouseholdScreen);

  await fillField('Invite code', 'ABCD');
  await pressButton('Join household');

  expect(await screen.findByRole('alert')).toHaveTextContent('The code has 8 characters.');
});

test('JoinHouseholdScreen shows why the server refused the code', async () => {
  const { services } = await renderScreen(JoinHouseholdScreen);
  services.api.setFailure(joinHouseholdEndpoint, 'household-full');

  await fillField('Invite code', INVITE.code);
  await pressButton('Join household');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has four members/);
});
