import { useEffect } from 'react';
import type { NotificationPermissions } from '../services/notifier/notifier';
import { useServices } from '../services/services';
import {
  refreshNotificationPermissions,
  useNotificationPermissionStore,
} from '../stores/notification-permission-store';
import { useAction } from './use-action';
import { useResumeEffect } from './use-resume-effect';

interface NotificationPermissionState {
  /** Null until they have been read. */
  permissions: NotificationPermissions | null;
  requestPermission: () => Promise<void>;
  requestExactAlarms: () => Promise<void>;
}

/** Reads the permissions again on every return to the app, since Settings can change them. */
export function useNotificationPermissions(): NotificationPermissionState {
  const { notifier } = useServices();
  const permissions = useNotificationPermissionStore((state) => state.permissions);
  const { run: runRequest } = useAction(async (request: () => Promise<unknown>) => {
    await request();
    await refreshNotificationPermissions(notifier);
  });

  useEffect(() => void refreshNotificationPermissions(notifier), [notifier]);
  useResumeEffect(() => void refreshNotificationPermissions(notifier));

  return {
    permissions,
    requestPermission: () => runRequest(() => notifier.requestPermission()),
    requestExactAlarms: () => runRequest(() => notifier.requestExactAlarms()),
  };
}
