import { useServices } from '../services/services';
import { refreshNotificationPermissions } from '../stores/notification-permission-store';
import { usePreferencesStore } from '../stores/preferences-store';
import { useAction } from './use-action';

/** Returns a function that asks for permission to notify, unless the user has turned timers off. */
export function useTimerPermissionRequest(): () => void {
  const { notifier } = useServices();
  const { run } = useAction(async () => {
    if (!usePreferencesStore.getState().notifications.timers) return;
    await notifier.requestPermission();
    await refreshNotificationPermissions(notifier);
  });
  return () => void run();
}
