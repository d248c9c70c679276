import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import without from 'lodash/without';
import { z } from 'zod';
import type {
  NotificationOptions,
  NotificationPermissions,
  NotificationText,
} from '../services/notifier/notifier';
import type { Services } from '../services/services';
import { registerSignOutCleanup } from './session-store';
import { createTransientUserStore, createUserStore } from './user-store';

export interface ScheduledNotification {
  id: string;
  atMs: number;
  text: NotificationText;
  options: NotificationOptions;
}

/** Persisted, so that a notification can be cancelled after the app has been restarted. */
const useScheduledIdStore = createUserStore({
  name: 'scheduled-notifications',
  schemaVersion: 1,
  schema: z.object({ ids: z.array(z.string()) }),
  initialState: { ids: [] },
});

/**
 * What this process has scheduled, by id. A restart or a change of permissions therefore schedules
 * everything again, which replaces alarms that Android has dropped or made inexact.
 */
const useAppliedStore = createTransientUserStore<Record<string, unknown>>({});

/** Calls to the `Notifier` run in order, so that a slow `schedule` cannot outlive its `cancel`. */
let pendingUpdate = Promise.resolve();

function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  pendingUpdate = pendingUpdate
    .then(update)
    .catch((error: unknown) => console.warn('Updating the notifications failed', error));
  return pendingUpdate;
}

/** Makes `notifications` the only timers and reminders that are scheduled. Never rejects. */
export function synchronizeNotifications(
  { notifier, clock }: Pick<Services, 'notifier' | 'clock'>,
  notifications: readonly ScheduledNotification[],
  permissions: NotificationPermissions,
): Promise<void> {
  return enqueueUpdate(async () => {
    const expectedIds = notifications.map(({ id }) => id);
    for (const id of without(useScheduledIdStore.getState().ids, ...expectedIds)) {
      await notifier.cancel(id);
      useScheduledIdStore.setState(({ ids }) => ({ ids: without(ids, id) }));
      useAppliedStore.setState({ [id]: null });
    }
    for (const notification of notifications) {
      const { id, atMs, text, options } = notification;
      const applied = { notification, permissions };
      if (atMs <= clock.now() || isEqual(applied, useAppliedStore.getState()[id])) continue;
      useScheduledIdStore.setState(({ ids }) => ({ ids: union(ids, [id]) }));
      await notifier.schedule(id, atMs, text, options);
      useAppliedStore.setState({ [id]: applied });
    }
  });
}

registerSignOutCleanup(({ notifier }) => enqueueUpdate(() => notifier.cancelAll()));
