import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { createFakeServices } from '../testing/fake-services';
import { TEST_USER } from '../testing/profile-builder';
import { registerSignOutCleanup, synchronizeSession, useSessionStore } from './session-store';
import { createUserStore, loadUserStores, unloadUserStores } from './user-store';

const STORAGE_KEY = `user/${TEST_USER.id}/counter`;

const useCounterStore = createUserStore({
  name: 'counter',
  schemaVersion: 2,
  schema: z.object({ count: z.int() }),
  initialState: { count: 0 },
  migrations: { 1: (state) => ({ count: Reflect.get(Object(state), 'total') }) },
});

async function signInAndOut(): Promise<void> {
  const services = createFakeServices();
  const unsubscribe = synchronizeSession(services);
  await waitFor(() => expect(useSessionStore.getState().user).toEqual(TEST_USER));
  useCounterStore.setState({ count: 3 });
  await services.auth.signOut();
  await waitFor(() => expect(useCounterStore.getState().count).toBe(0));
  unsubscribe();
}

test('createUserStore restores the state of the same user', async () => {
  await loadUserStores(TEST_USER.id);
  useCounterStore.setState({ count: 3 });
  unloadUserStores();

  await loadUserStores(TEST_USER.id);

  expect(useCounterStore.getState()).toEqual({ count: 3 });
});

test('createUserStore gives another user the initial state', async () => {
  await loadUserStores(TEST_USER.id);
  useCounterStore.setState({ count: 3 });

  await loadUserStores('another-user');

  expect(useCounterStore.getState()).toEqual({ count: 0 });
});

test('createUserStore migrates the state of an older schemaVersion', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, state: { total: 7 } }));

  await loadUserStores(TEST_USER.id);

  expect(useCounterStore.getState()).toEqual({ count: 7 });
});

test.each([
  ['fails the schema', JSON.stringify({ version: 2, state: { count: 'seven' } })],
  ['has no migration', JSON.stringify({ version: 0, state: { count: 7 } })],
  ['is not JSON', '{"version":'],
])('createUserStore discards stored state that %s', async (_condition, storedValue) => {
  await AsyncStorage.setItem(STORAGE_KEY, storedValue);

  await loadUserStores(TEST_USER.id);

  expect(useCounterStore.getState()).toEqual({ count: 0 });
});

test('synchronizeSession deletes the stored state on sign-out', async () => {
  await signInAndOut();

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

test('synchronizeSession runs a cleanup before it resets the stores', async () => {
  const recordCount = jest.fn();
  registerSignOutCleanup(async () => recordCount(useCounterStore.getState().count));

  await signInAndOut();

  expect(recordCount).toHaveBeenCalledWith(3);
});
