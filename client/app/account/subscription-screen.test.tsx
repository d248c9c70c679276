import type { Profile } from '@sparegryde/domain/api/profile';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { buildFamilyProfile, buildSubscriberProfile, TEST_EXPIRY_MS } from '../../testing/account';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { SubscriptionScreen } from './subscription-screen';

const LAPSED_PROFILE: Profile = { ...buildSubscriberProfile(), tier: 'free' };
const GRANT_EXPIRY_MS = Date.parse('2027-02-04T00:00:00+01:00');

test.each([
  ['free', 'Three dinners a week', buildProfile()],
  ['paid', 'Paid until 3 February 2027', buildSubscriberProfile()],
  ['trial', 'Trial ends 3 February 2027', buildSubscriberProfile({ trialEndsAt: TEST_EXPIRY_MS })],
  [
    'granted',
    'Yours until 3 February 2027',
    buildSubscriberProfile({ period: null, expiresAt: GRANT_EXPIRY_MS }),
  ],
  ['lapsed', 'Pro ended 3 February 2027', LAPSED_PROFILE],
  ['member', "Through Jonas's subscription", buildFamilyProfile('member')],
])('SubscriptionScreen describes the status %s as "%s"', async (_kind, detail, profile) => {
  await renderScreen(SubscriptionScreen, { profile });

  expect(screen.getByText(detail)).toBeOnTheScreen();
});

test('SubscriptionScreen opens the paywall to renew a lapsed subscription', async () => {
  const { onNavigate } = await renderScreen(SubscriptionScreen, { profile: LAPSED_PROFILE });

  await pressButton('Renew subscription');

  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

test('SubscriptionScreen warns a family member who also pays for a subscription', async () => {
  const { subscription } = buildSubscriberProfile();
  await renderScreen(SubscriptionScreen, {
    profile: { ...buildFamilyProfile('member'), subscription },
  });

  expect(screen.getByText(/also have a subscription of your own/)).toBeOnTheScreen();
});

test("SubscriptionScreen opens the subscriptions page of the phone's store", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const [buttonName, expectedUrl] =
    Platform.OS === 'ios'
      ? ['Manage in the App Store', 'https://apps.apple.com/account/subscriptions']
      : ['Manage in Google Play', 'https://play.google.com/store/account/subscriptions'];
  await renderScreen(SubscriptionScreen, { profile: buildSubscriberProfile() });

  await pressButton(buttonName);

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});
