import {
  changeQueueSchema,
  INITIAL_CHANGE_QUEUE,
  INITIAL_LIST_CACHE,
  INITIAL_SYNC_STATUS,
  listCacheSchema,
} from '../services/shopping/sync-state';
import { createTransientUserStore, createUserStore } from './user-store';

export const useListCacheStore = createUserStore({
  name: 'shopping-lists',
  schemaVersion: 1,
  schema: listCacheSchema,
  initialState: INITIAL_LIST_CACHE,
});

/** Stored apart from the lists, so that a tick writes little and outlasts a discarded cache. */
export const useChangeQueueStore = createUserStore({
  name: 'shopping-queue',
  schemaVersion: 1,
  schema: changeQueueSchema,
  initialState: INITIAL_CHANGE_QUEUE,
});

export const useSyncStatusStore = createTransientUserStore(INITIAL_SYNC_STATUS);
