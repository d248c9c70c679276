import {
  createPersistedStore,
  type PersistedStore,
  type PersistedStoreOptions,
} from './persisted-store';

const loaders: (() => Promise<void> | void)[] = [];

/** Creates a store that belongs to the installation and outlasts a sign-out. */
export function createDeviceStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createPersistedStore(options, (name) => `device/${name}`);
  loaders.push(store.persist.rehydrate);
  return store;
}

export async function loadDeviceStores(): Promise<void> {
  await Promise.all(loaders.map((loadStore) => loadStore()));
}
