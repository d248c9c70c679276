import AsyncStorage from '@react-native-async-storage/async-storage';
import range from 'lodash/range';
import type { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export interface PersistedStoreOptions<State> {
  /** Unique among the stores; part of the storage key. */
  name: string;
  schemaVersion: number;
  /** Stored state that fails this schema is replaced by `initialState`. */
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** `migrations[n]` converts the state of version n to version n + 1. */
  migrations?: Record<number, (state: unknown) => unknown>;
}

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

/** Returns the storage key of a store, or null while the store must not be read or written. */
type StorageKeyResolver = (name: string) => string | null;

function createStorage(getStorageKey: StorageKeyResolver): StateStorage {
  return {
    getItem(name) {
      const key = getStorageKey(name);
      return key === null ? null : AsyncStorage.getItem(key);
    },
    async setItem(name, value) {
      const key = getStorageKey(name);
      if (key === null) return;
      // The state in memory stays usable when the disk is full.
      await AsyncStorage.setItem(key, value).catch((error: unknown) =>
        console.warn(`Writing to AsyncStorage failed (key=${key})`, error),
      );
    },
    async removeItem(name) {
      const key = getStorageKey(name);
      if (key !== null) await AsyncStorage.removeItem(key);
    },
  };
}

/** Creates a store that holds `initialState` until `store.persist.rehydrate()` is called. */
export function createPersistedStore<State extends object>(
  { name, schemaVersion, schema, initialState, migrations = {} }: PersistedStoreOptions<State>,
  getStorageKey: StorageKeyResolver,
): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name,
      version: schemaVersion,
      storage: createJSONStorage(() => createStorage(getStorageKey)),
      skipHydration: true,
      // A missing migration yields undefined, which discards the stored state.
      migrate: (storedState, storedVersion) =>
        range(storedVersion, schemaVersion).reduce(
          (state, version) => migrations[version]?.(state),
          storedState,
        ),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
}
