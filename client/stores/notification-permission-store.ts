import isEqual from 'lodash/isEqual';
import type { NotificationPermissions, Notifier } from '../services/notifier/notifier';
import { createTransientUserStore } from './user-store';

export const useNotificationPermissionStore = createTransientUserStore<{
  /** Null until they have been read. */
  permissions: NotificationPermissions | null;
}>({ permissions: null });

/** Never rejects: after a failure the permissions keep their last known value. */
export async function refreshNotificationPermissions(notifier: Notifier): Promise<void> {
  try {
    const permissions = await notifier.getPermissions();
    if (!isEqual(permissions, useNotificationPermissionStore.getState().permissions)) {
      useNotificationPermissionStore.setState({ permissions });
    }
  } catch (error) {
    console.warn('Reading the notification permissions failed', error);
  }
}
