import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  changeShoppingListEndpoint,
  POLL_INTERVAL_MS,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import { getPlansEndpoint } from '@sparegryde/domain/api/plan';
import { getProfileEndpoint } from '@sparegryde/domain/api/profile';
import { listTickedIngredientIds } from '@sparegryde/domain/shopping/entries';
import { tickIngredient } from '@sparegryde/domain/testing/sample-list';
import { createSamplePlan, createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { getTimestamp } from '@sparegryde/domain/week';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppState, View } from 'react-native';
import { useNetworkStore } from '../../stores/network-store';
import { planWeeksResource } from '../../stores/plan-store';
import { useChangeQueueStore, useListCacheStore } from '../../stores/shopping-stores';
import { deleteUserStores, loadUserStores, unloadUserStores } from '../../stores/user-store';
import { buildProfile, TEST_USER } from '../../testing/profile-builder';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { renderShop, seedListCache, SHOP_LIST, type RenderedShop } from '../../testing/render-shop';
import { ShopScreen } from './shop-screen';

const Tabs = createBottomTabNavigator();
const SUNDAY_MS = getTimestamp('2027-01-17', 10);

function TwoTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Shop" component={ShopScreen} />
      <Tabs.Screen name="Other">{() => <View />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}

function startOffline(): void {
  seedListCache(SHOP_LIST);
  useNetworkStore.setState({ isOnline: false });
}

async function tickRice(): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Rice' }));
}

async function tickRiceOffline(): Promise<RenderedShop> {
  const shop = await renderShop({ configureServices: startOffline });
  await tickRice();
  return shop;
}

test('a free user sees the locked state, and no list is requested', async () => {
  const { services } = await renderShop({ profile: buildProfile() });
  expect(screen.getByRole('button', { name: 'See subscriptions' })).toBeOnTheScreen();
  expect(services.api.getRequests(pollShoppingListEndpoint)).toEqual([]);
});

test('the list locks and keeps its queue when the server reports a lapsed subscription', async () => {
  const { services } = await renderShop();
  services.api.setFailure(changeShoppingListEndpoint, 'paid-tier-required');
  services.api.setHandler(getProfileEndpoint, () => buildProfile({ tier: 'free' }));
  await tickRice();
  expect(await screen.findByText(/Your list and your ticks are saved/)).toBeOnTheScreen();
  expect(useChangeQueueStore.getState().queuedChanges).toHaveLength(1);
});

test('a failed first load can be retried', async () => {
  const { services, server } = await renderShop({
    configureServices: ({ api }) => api.setFailure(pollShoppingListEndpoint, 'internal'),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.connect(services.api, TEST_USER.id);
  await fireEvent.press(retryButton);
  expect(await screen.findByRole('checkbox', { name: 'Rice' })).toBeOnTheScreen();
});

test('an offline tick shows at once, and the banner counts it', async () => {
  await tickRiceOffline();
  expect(screen.getByRole('checkbox', { name: 'Rice' })).toBeChecked();
  expect(screen.getByText("You're offline · 1 change waiting")).toBeOnTheScreen();
});

test('an offline tick is sent on reconnection', async () => {
  const { server } = await tickRiceOffline();
  await setIsOnline(true);
  await waitFor(() => expect(listTickedIngredientIds(server.list)).toEqual(['rice']));
});

test('the list and an offline tick are read back from storage after a restart', async () => {
  await tickRiceOffline();
  await screen.unmount();
  unloadUserStores();
  await renderShop();
  expect(await screen.findByRole('checkbox', { name: 'Rice' })).toBeChecked();
});

test('the next user gets neither the list nor the queued ticks after a sign-out', async () => {
  await tickRiceOffline();
  await screen.unmount();
  await deleteUserStores(TEST_USER.id);
  await loadUserStores('user-2');
  expect(useListCacheStore.getState().lists).toEqual({});
  expect(useChangeQueueStore.getState().queuedChanges).toEqual([]);
});

test('the banner shows a pending change when the request times out', async () => {
  await renderShop({
    configureServices: ({ api }) => api.setFailure(changeShoppingListEndpoint, 'timeout'),
  });
  await tickRice();
  expect(await screen.findByText('No connection · 1 change waiting')).toBeOnTheScreen();
});

test('a change that is refused permanently is reported by name', async () => {
  await renderShop({
    configureServices: ({ api }) => api.setFailure(changeShoppingListEndpoint, 'not-found'),
  });
  await tickRice();
  expect(await screen.findByRole('alert')).toHaveTextContent(/no longer have access.*Rice/s);
});

test('Sunday opens next week’s list and can switch to this week’s', async () => {
  await renderShop({ nowMs: SUNDAY_MS });
  expect(screen.getByRole('radio', { name: 'Next week' })).toBeChecked();
  await fireEvent.press(screen.getByRole('radio', { name: 'This week' }));
  expect(await screen.findByRole('checkbox', { name: 'Rice' })).toBeOnTheScreen();
});

test('Sunday offers no week switch when the first plan is next week’s', async () => {
  const nextWeek = createSamplePlanWeek(createSamplePlan({ weekId: '2027-W03' }));
  await renderShop({
    nowMs: SUNDAY_MS,
    configureServices({ api }) {
      planWeeksResource.setData([nextWeek]);
      api.setHandler(getPlansEndpoint, () => ({ weeks: [nextWeek] }));
    },
  });
  expect(screen.queryByRole('radio', { name: 'This week' })).toBeNull();
});

test('Sunday opens this week’s list offline when next week’s is not cached', async () => {
  await renderShop({ nowMs: SUNDAY_MS, configureServices: startOffline });
  expect(screen.getByRole('radio', { name: 'This week' })).toBeChecked();
});

describe('with fake timers', () => {
  const initialAppState = AppState.currentState;
  const advanceTime = (durationMs: number): Promise<void> =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.useRealTimers();
    AppState.currentState = initialAppState;
  });

  test('another member’s tick shows after one poll interval', async () => {
    const { server } = await renderShop();
    server.list = tickIngredient(server.list, 'rice');
    await advanceTime(POLL_INTERVAL_MS);
    expect(screen.getByRole('checkbox', { name: 'Rice' })).toBeChecked();
  });

  test('no poll is sent while the app is in the background', async () => {
    const { services } = await renderShop();
    const pollCount = services.api.getRequests(pollShoppingListEndpoint).length;
    AppState.currentState = 'background';
    await advanceTime(3 * POLL_INTERVAL_MS);
    expect(services.api.getRequests(pollShoppingListEndpoint)).toHaveLength(pollCount);
  });

  test('no poll is sent while another tab is focused', async () => {
    const { services } = await renderScreen(TwoTabs, { profile: buildProfile({ tier: 'pro' }) });
    await fireEvent.press(screen.getByText('Other'));
    await advanceTime(3 * POLL_INTERVAL_MS);
    expect(services.api.getRequests(pollShoppingListEndpoint)).toHaveLength(1);
  });

  test('the banner shows syncing while a request is slow', async () => {
    await renderShop({
      configureServices: ({ api }) =>
        api.setHandler(changeShoppingListEndpoint, () => new Promise(() => undefined)),
    });
    await tickRice();
    await advanceTime(1000);
    expect(screen.getByText('Syncing · 1 change waiting')).toBeOnTheScreen();
  });

  test('a change whose request failed is sent again with no user action', async () => {
    const { services, server } = await renderShop({
      configureServices: ({ api }) => api.setFailure(changeShoppingListEndpoint, 'timeout'),
    });
    await tickRice();
    server.connect(services.api, TEST_USER.id);
    await advanceTime(POLL_INTERVAL_MS);
    expect(listTickedIngredientIds(server.list)).toEqual(['rice']);
  });
});
