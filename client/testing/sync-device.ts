import type { ListAddress, ShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { findCachedList, overlayQueue, type SyncContext } from '../services/shopping/sync-context';
import {
  changeQueueSchema,
  INITIAL_CHANGE_QUEUE,
  INITIAL_LIST_CACHE,
  INITIAL_SYNC_STATUS,
  listCacheSchema,
} from '../services/shopping/sync-state';

/** Returns the sync context of a phone with empty storage. */
export function createDevice(fields: Pick<SyncContext, 'api' | 'clock' | 'userId'>): SyncContext {
  return {
    ...fields,
    createId: randomUUID,
    cacheStore: createStore(() => INITIAL_LIST_CACHE),
    queueStore: createStore(() => INITIAL_CHANGE_QUEUE),
    statusStore: createStore(() => INITIAL_SYNC_STATUS),
  };
}

/** Keeps only what the phone has stored. Requests in flight can no longer affect the result. */
export function restartDevice(device: SyncContext): SyncContext {
  const readStoredState = (state: object): unknown => JSON.parse(JSON.stringify(state));
  return {
    ...device,
    cacheStore: createStore(() =>
      listCacheSchema.parse(readStoredState(device.cacheStore.getState())),
    ),
    queueStore: createStore(() =>
      changeQueueSchema.parse(readStoredState(device.queueStore.getState())),
    ),
    statusStore: createStore(() => INITIAL_SYNC_STATUS),
  };
}

export function getVisibleList(device: SyncContext, address: ListAddress): ShoppingList {
  const list = findCachedList(device, address);
  if (!list) throw new Error(`device has no cached list (userId=${device.userId})`);
  return overlayQueue(device, list);
}

/** Resolves once every promise that can settle has done so. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
