import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistedStoreOptions,
} from './persisted-store';

const loaders: (() => Promise<void> | void)[] = [];
const resetters: (() => void)[] = [];
let activeUserId: string | null = null;

function getKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

/** Creates a store that is persisted for the signed-in user and deleted on sign-out. */
export function createUserStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createPersistedStore(options, (name) =>
    activeUserId === null ? null : getKeyPrefix(activeUserId) + name,
  );
  loaders.push(store.persist.rehydrate);
  resetters.push(() => store.setState(options.initialState, true));
  return store;
}

/** Creates a store that is kept in memory only and reset on sign-out. */
export function createTransientUserStore<State extends object>(
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetters.push(() => store.setState(initialState, true));
  return store;
}

/** Reads every user store from storage. Later changes are written under `userId`. */
export async function loadUserStores(userId: string): Promise<void> {
  activeUserId = userId;
  await Promise.all(loaders.map((loadStore) => loadStore()));
}

/** Resets every user store in memory and leaves storage unchanged. */
export function unloadUserStores(): void {
  activeUserId = null;
  resetters.forEach((resetStore) => resetStore());
}

export async function deleteUserStores(userId: string): Promise<void> {
  unloadUserStores();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
