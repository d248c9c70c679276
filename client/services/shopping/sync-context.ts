import type { Clock } from '@sparegryde/domain/clock';
import {
  getListId,
  type ListAddress,
  type ShoppingList,
} from '@sparegryde/domain/schemas/shopping-list';
import { overlayChanges } from '@sparegryde/domain/shopping/merge';
import clamp from 'lodash/clamp';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import type { ApiClient } from '../api/api-client';
import type { ChangeQueue, ListCache, QueuedChange, SyncStatus } from './sync-state';

const MAX_CACHED_LIST_COUNT = 2;

interface StateStore<State> {
  getState(): State;
  setState(changes: Partial<State>): void;
}

/** Everything that the list's queue and polling use. Nothing in it depends on React. */
export interface SyncContext {
  api: ApiClient;
  clock: Clock;
  userId: string;
  createId(): string;
  cacheStore: StateStore<ListCache>;
  queueStore: StateStore<ChangeQueue>;
  statusStore: StateStore<SyncStatus>;
}

export function estimateServerTime({ clock, queueStore }: SyncContext): number {
  return clock.now() + queueStore.getState().clockOffsetMs;
}

export function findCachedList(
  { cacheStore }: SyncContext,
  address: ListAddress,
): ShoppingList | undefined {
  return cacheStore.getState().lists[getListId(address)];
}

export function listQueuedChanges(
  { queueStore }: SyncContext,
  address: ListAddress,
): QueuedChange[] {
  const { queuedChanges } = queueStore.getState();
  return queuedChanges.filter((queued) => getListId(queued.address) === getListId(address));
}

/** Returns `list` with the changes that are queued for it on top. */
export function overlayQueue(context: SyncContext, list: ShoppingList): ShoppingList {
  const changes = listQueuedChanges(context, list).map(({ change }) => change);
  return overlayChanges(list, changes, context.userId);
}

/** Ignores a list that is older than the cached one, as a slow response can be. */
function cacheList(context: SyncContext, list: ShoppingList): void {
  const cachedList = findCachedList(context, list);
  if (cachedList && cachedList.revision >= list.revision) return;
  const lists = Object.values({ ...context.cacheStore.getState().lists, [getListId(list)]: list });
  const householdLists = lists.filter(({ householdId }) => householdId === list.householdId);
  const newestLists = orderBy(householdLists, 'weekId', 'desc').slice(0, MAX_CACHED_LIST_COUNT);
  context.cacheStore.setState({ lists: keyBy(newestLists, getListId) });
}

/**
 * The server read its clock between `sentAtMs` and now, which bounds the offset. Moving the offset
 * only as far as those bounds keeps a slow request from spoiling a good estimate.
 */
function updateClockOffset(
  { clock, queueStore }: SyncContext,
  serverTime: number,
  sentAtMs: number,
): void {
  const currentOffsetMs = queueStore.getState().clockOffsetMs;
  const clockOffsetMs = clamp(currentOffsetMs, serverTime - clock.now(), serverTime - sentAtMs);
  if (clockOffsetMs !== currentOffsetMs) queueStore.setState({ clockOffsetMs });
}

/** Stores the list and the time from the response to a request that was sent at `sentAtMs`. */
export function storeResponse(
  context: SyncContext,
  { list, serverTime }: { list: ShoppingList | null; serverTime: number },
  sentAtMs: number,
): void {
  updateClockOffset(context, serverTime, sentAtMs);
  if (list) cacheList(context, list);
}
