import { getHistoryEndpoint, getStreakEndpoint } from '@sparegryde/domain/api/history';
import { getPriceAlertsEndpoint } from '@sparegryde/domain/api/price-alerts';
import type { Streak } from '@sparegryde/domain/streak';
import { fireEvent, screen } from '@testing-library/react-native';
import { historyResource } from '../../stores/history-resources';
import { useNetworkStore } from '../../stores/network-store';
import { createFakeServices, type FakeServices } from '../../testing/fake-services';
import { buildAlert, LAPSED_PROFILE, PRO_PROFILE } from '../../testing/me-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { MeScreen } from './me-screen';

const HISTORY = {
  months: [
    { month: '2026-11', savedOre: 61_000, totalOre: 300_000, weekCount: 4 },
    { month: '2027-01', savedOre: 37_600, totalOre: 160_000, weekCount: 2 },
  ],
  weeks: [],
};

function createServices(streak: Partial<Streak> = {}): FakeServices {
  const services = createFakeServices();
  services.api.setHandler(getStreakEndpoint, () => ({
    current: 4,
    best: 9,
    lastWeekId: '2027-W01',
    isCurrentWeekCounted: false,
    ...streak,
  }));
  services.api.setHandler(getHistoryEndpoint, () => HISTORY);
  services.api.setHandler(getPriceAlertsEndpoint, () => ({ alerts: [] }));
  return services;
}

test('MeScreen shows a free user the current and the best streak', async () => {
  await renderScreen(MeScreen, { services: createServices() });

  expect(await screen.findByLabelText('Streak: 4 weeks, best 9 weeks')).toBeOnTheScreen();
});

test.each([
  [{ current: 4 }, 'Mark a dish as cooked this week to keep your streak.'],
  [{ current: 0 }, 'Mark a dish as cooked this week to start a streak.'],
  [
    { lastWeekId: '2027-W03' },
    'Next week already counts. Cook a dish today to count this week too.',
  ],
  [{ isCurrentWeekCounted: true }, 'This week counts towards your streak.'],
])('MeScreen explains the streak %j', async (streak, expectedText) => {
  await renderScreen(MeScreen, { services: createServices(streak) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('MeScreen sums the savings since the first month', async () => {
  await renderScreen(MeScreen, { services: createServices(), profile: PRO_PROFILE });

  expect(await screen.findByText('Saved with deals since November')).toBeOnTheScreen();
  expect(screen.getByText('986 kr.')).toBeOnTheScreen();
});

test('MeScreen labels a month without a plan as 0 kr. for screen readers', async () => {
  await renderScreen(MeScreen, { services: createServices(), profile: PRO_PROFILE });

  expect(await screen.findByLabelText('December: saved about 0 kr.')).toBeOnTheScreen();
});

test('MeScreen shows the empty savings card when no month has savings', async () => {
  const services = createServices();
  services.api.setHandler(getHistoryEndpoint, () => ({ months: [], weeks: [] }));
  await renderScreen(MeScreen, { services, profile: PRO_PROFILE });

  expect(await screen.findByText('Your savings start here')).toBeOnTheScreen();
});

test('MeScreen loads the savings on retry after a failure', async () => {
  const services = createServices();
  services.api.setFailure(getHistoryEndpoint, 'internal');
  await renderScreen(MeScreen, { services, profile: PRO_PROFILE });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  services.api.setHandler(getHistoryEndpoint, () => HISTORY);
  await fireEvent.press(retryButton);

  expect(await screen.findByText('986 kr.')).toBeOnTheScreen();
});

test('MeScreen shows the cached savings while offline', async () => {
  useNetworkStore.setState({ isOnline: false });
  await renderScreen(MeScreen, {
    profile: PRO_PROFILE,
    seedStores: () => historyResource.setData(HISTORY),
  });

  expect(await screen.findByText('986 kr.')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('MeScreen locks the cached savings of a lapsed user', async () => {
  await renderScreen(MeScreen, {
    services: createServices(),
    profile: LAPSED_PROFILE,
    seedStores: () => historyResource.setData(HISTORY),
  });

  expect(await screen.findByText(/Your savings are kept/)).toBeOnTheScreen();
  expect(screen.queryByText('986 kr.')).not.toBeOnTheScreen();
});

test('MeScreen lists only the triggered alerts', async () => {
  const services = createServices();
  services.api.setHandler(getPriceAlertsEndpoint, () => ({
    alerts: [buildAlert(), buildAlert({ ingredientId: 'salmon', isTriggered: false })],
  }));
  await renderScreen(MeScreen, { services, profile: PRO_PROFILE });

  expect(await screen.findByText('Carrots')).toBeOnTheScreen();
  expect(screen.queryByText('Salmon')).not.toBeOnTheScreen();
});

test('MeScreen opens Subscription, not Paywall, for a user who has subscribed', async () => {
  const { onNavigate } = await renderScreen(MeScreen, {
    services: createServices(),
    profile: LAPSED_PROFILE,
  });

  await pressButton('Subscription');

  expect(onNavigate).toHaveBeenCalledWith('Subscription', undefined);
});

test.each([
  ['See subscriptions', 'Paywall'],
  ['Plan history', 'PlanHistory'],
  ['Price alerts', 'PriceAlerts'],
  ['Your dishes', 'DishPreferences'],
  ['Household', 'HouseholdSettings'],
  ['Family invites', 'Family'],
  ['Subscription', 'Paywall'],
  ['Student price', 'StudentVerification'],
  ['Notifications', 'NotificationSettings'],
  ['Settings', 'Settings'],
  ['Account', 'Account'],
  [/^About/, 'About'],
])('MeScreen button %s opens the route %s', async (name, expectedRoute) => {
  const { onNavigate } = await renderScreen(MeScreen, { services: createServices() });

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});
