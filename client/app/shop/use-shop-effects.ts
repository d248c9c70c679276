import { POLL_INTERVAL_MS } from '@sparegryde/domain/api/shopping';
import { listShoppingWeekIds } from '@sparegryde/domain/shopping/weeks';
import difference from 'lodash/difference';
import { useCallback, useEffect } from 'react';
import { useSyncContext } from '../../hooks/use-list-sync';
import { useResumeEffect } from '../../hooks/use-resume-effect';
import { getErrorCode, type AppErrorCode } from '../../services/app-error';
import { sendQueuedChanges } from '../../services/shopping/change-queue';
import { reloadList } from '../../services/shopping/poll-list';
import { estimateServerTime } from '../../services/shopping/sync-context';
import type { SyncStatus } from '../../services/shopping/sync-state';
import { usePlanWeeks } from '../../stores/plan-store';
import { profileResource, useIsPaid, useProfile } from '../../stores/profile-store';
import { useSyncStatusStore } from '../../stores/shopping-stores';

const OUTDATED_PROFILE_CODES: AppErrorCode[] = ['paid-tier-required', 'membership-required'];

function listErrors({ sendError, pollErrors }: SyncStatus): unknown[] {
  return [sendError, ...Object.values(pollErrors)];
}

/** Sends queued changes from any screen, and caches the lists while the device is online. */
export function useShopEffects(): void {
  const sync = useSyncContext();
  const isPaid = useIsPaid();
  const { householdId } = useProfile();
  const planRevisions = usePlanWeeks()
    ?.map(({ weekId, plan }) => `${weekId}:${plan?.revision}`)
    .join();

  const synchronizeLists = useCallback(() => {
    if (!isPaid) return;
    void sendQueuedChanges(sync);
    for (const weekId of listShoppingWeekIds(estimateServerTime(sync))) {
      void reloadList(sync, { householdId, weekId });
    }
  }, [householdId, isPaid, sync]);

  useEffect(synchronizeLists, [synchronizeLists, planRevisions]);
  useResumeEffect(synchronizeLists);

  useEffect(() => {
    if (!isPaid) return;
    const intervalId = setInterval(() => void sendQueuedChanges(sync), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPaid, sync]);

  // The subscription or the membership can end while the list is open.
  useEffect(
    () =>
      useSyncStatusStore.subscribe((status, previousStatus) => {
        const newErrors = difference(listErrors(status), listErrors(previousStatus));
        if (newErrors.some((error) => OUTDATED_PROFILE_CODES.includes(getErrorCode(error)))) {
          void profileResource.refresh(sync.api);
        }
      }),
    [sync],
  );
}
