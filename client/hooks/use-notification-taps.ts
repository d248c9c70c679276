import { useEffect, useEffectEvent } from 'react';
import type { NotificationData } from '../services/notifier/notifier';
import { useServices } from '../services/services';
import type { NotificationKind } from '../stores/preferences-store';

/** Calls `onTap` for each tap on a notification of `kind`, including the one that launched the app. */
export function useNotificationTaps(
  kind: NotificationKind,
  onTap: (data: NotificationData) => void,
): void {
  const { notifier } = useServices();
  const handleTap = useEffectEvent(onTap);

  useEffect(() => notifier.subscribeToTaps(kind, (data) => handleTap(data)), [kind, notifier]);
}
