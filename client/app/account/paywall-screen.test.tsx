import { submitReceiptEndpoint } from '@sparegryde/domain/api/subscription';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../services/app-error';
import { BILLING_OFFERS } from '../../services/billing/unconnected-billing';
import { profileResource } from '../../stores/profile-store';
import { buildSubscriberProfile, createBillingMock, TEST_ENTITLEMENT } from '../../testing/account';
import { createFakeServices, type FakeServices } from '../../testing/fake-services';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import type { Billing } from '../../services/billing/billing';
import { pressButton } from '../../testing/user-actions';
import { PaywallScreen } from './paywall-screen';

const TRIAL_LABEL = 'Start 7-day free trial';

function createStoreServices(billingOverrides: Partial<Billing> = {}): FakeServices {
  const services = createFakeServices({ billing: createBillingMock(billingOverrides) });
  services.api.setHandler(submitReceiptEndpoint, () => buildSubscriberProfile());
  return services;
}

async function listTierLabels(): Promise<string[]> {
  const tierCards = await screen.findAllByRole('radio', { name: / kr\. / });
  return tierCards.map((card) => card.props.accessibilityLabel);
}

test('PaywallScreen lists the three tiers with their monthly prices', async () => {
  await renderScreen(PaywallScreen);

  expect(await listTierLabels()).toEqual([
    'Pro, 49 kr. a month',
    'Student, 29 kr. a month',
    'Family, 69 kr. a month',
  ]);
});

test('PaywallScreen shows the billed yearly amounts when Yearly is selected', async () => {
  await renderScreen(PaywallScreen);

  await fireEvent.press(screen.getByRole('radio', { name: 'Yearly' }));

  expect(await listTierLabels()).toEqual([
    'Pro, 490 kr. a year',
    'Student, 290 kr. a year',
    'Family, 690 kr. a year',
  ]);
});

test('PaywallScreen states the price after the trial for the tier in its params', async () => {
  await renderScreen(PaywallScreen, { params: { tierId: 'family' } });

  expect(await screen.findByText('7 days free, then 69 kr. a month')).toBeOnTheScreen();
});

test('PaywallScreen offers no trial when the store account has used it', async () => {
  const offers = BILLING_OFFERS.map((offer) => ({ ...offer, trialDayCount: 0 }));
  await renderScreen(PaywallScreen, {
    services: createStoreServices({ getOffers: async () => offers }),
  });

  expect(await screen.findByRole('button', { name: 'Subscribe to Pro' })).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

test('PaywallScreen shows a spinner while the offers load', async () => {
  await renderScreen(PaywallScreen, {
    services: createStoreServices({ getOffers: () => new Promise(() => undefined) }),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('PaywallScreen loads the offers again after a failure', async () => {
  const getOffers = jest
    .fn()
    .mockRejectedValueOnce(new AppError('unavailable', 'Test'))
    .mockResolvedValue(BILLING_OFFERS);
  await renderScreen(PaywallScreen, { services: createStoreServices({ getOffers }) });

  await pressButton('Try again');

  expect(await listTierLabels()).toHaveLength(3);
});

test('PaywallScreen stores the tier from the server and closes after a purchase', async () => {
  const { services, onGoBack } = await renderScreen(PaywallScreen, {
    services: createStoreServices(),
  });

  await pressButton(TRIAL_LABEL);

  expect(services.billing.purchase).toHaveBeenCalledWith('pro', 'monthly');
  expect(profileResource.getData()?.tier).toBe('pro');
  expect(onGoBack).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', /purchase was cancelled/],
  ['unavailable', /Purchases are unavailable/],
] as const)(
  'PaywallScreen keeps the user free when the store rejects with %s',
  async (code, message) => {
    await renderScreen(PaywallScreen, {
      services: createStoreServices({ purchase: () => Promise.reject(new AppError(code, 'Test')) }),
    });

    await pressButton(TRIAL_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(profileResource.getData()?.tier).toBe('free');
  },
);

test('PaywallScreen starts no purchase while offline', async () => {
  const { services } = await renderScreen(PaywallScreen, { services: createStoreServices() });
  await setIsOnline(false);

  await pressButton(TRIAL_LABEL);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(services.billing.purchase).not.toHaveBeenCalled();
});

test('PaywallScreen resends a receipt that did not reach the server without a second purchase', async () => {
  const services = createStoreServices();
  services.api.setFailure(submitReceiptEndpoint, 'timeout');
  await renderScreen(PaywallScreen, { services });
  await pressButton(TRIAL_LABEL);
  services.api.setHandler(submitReceiptEndpoint, () => buildSubscriberProfile());

  await pressButton('Activate my subscription');

  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  expect(profileResource.getData()?.tier).toBe('pro');
});

test('PaywallScreen opens verification instead of a purchase for an unverified student', async () => {
  const { onNavigate } = await renderScreen(PaywallScreen, { params: { tierId: 'student' } });

  await pressButton('Verify that you are a student');

  expect(onNavigate).toHaveBeenCalledWith('StudentVerification', undefined);
  expect(screen.queryByRole('button', { name: TRIAL_LABEL })).toBeNull();
});

test('PaywallScreen marks the current plan and does not sell it again', async () => {
  await renderScreen(PaywallScreen, { profile: buildSubscriberProfile() });

  expect(await listTierLabels()).toContain('Pro, 49 kr. a month, Current');
  expect(screen.getByRole('button', { name: 'Your current subscription' })).toBeDisabled();
});

test('PaywallScreen restores the subscription of the store account', async () => {
  await renderScreen(PaywallScreen, {
    services: createStoreServices({ restore: async () => TEST_ENTITLEMENT }),
  });

  await pressButton('Restore purchases');

  expect(profileResource.getData()?.tier).toBe('pro');
});

test('PaywallScreen stays open when there is nothing to restore', async () => {
  const { onGoBack } = await renderScreen(PaywallScreen);

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
  expect(onGoBack).not.toHaveBeenCalled();
});
