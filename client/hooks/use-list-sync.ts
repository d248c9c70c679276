import { MINUTE_MS } from '@sparegryde/domain/clock';
import type { ListAddress } from '@sparegryde/domain/schemas/shopping-list';
import { getCurrentWeekId, getPlanningWeekId } from '@sparegryde/domain/week';
import { randomUUID } from 'expo-crypto';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/services';
import { estimateServerTime, type SyncContext } from '../services/shopping/sync-context';
import { useProfile } from '../stores/profile-store';
import {
  useChangeQueueStore,
  useListCacheStore,
  useSyncStatusStore,
} from '../stores/shopping-stores';

const WEEK_CHECK_INTERVAL_MS = MINUTE_MS;

export function useSyncContext(): SyncContext {
  const { api, clock } = useServices();
  const { userId } = useProfile();
  return useMemo(
    () => ({
      api,
      clock,
      userId,
      createId: randomUUID,
      cacheStore: useListCacheStore,
      queueStore: useChangeQueueStore,
      statusStore: useSyncStatusStore,
    }),
    [api, clock, userId],
  );
}

export function useListAddress(weekId: string): ListAddress {
  const { householdId } = useProfile();
  return useMemo(() => ({ householdId, weekId }), [householdId, weekId]);
}

function subscribeToServerTime(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, WEEK_CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  const unsubscribeFromOffset = useChangeQueueStore.subscribe(onChange);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
    unsubscribeFromOffset();
  };
}

/** Returns the current week and the week being shopped for, which differ on Sunday. */
export function useShoppingWeeks(): { currentWeekId: string; planningWeekId: string } {
  const sync = useSyncContext();
  return {
    currentWeekId: useSyncExternalStore(subscribeToServerTime, () =>
      getCurrentWeekId(estimateServerTime(sync)),
    ),
    planningWeekId: useSyncExternalStore(subscribeToServerTime, () =>
      getPlanningWeekId(estimateServerTime(sync)),
    ),
  };
}
