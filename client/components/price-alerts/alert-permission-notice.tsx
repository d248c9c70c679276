import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useNotificationPermissions } from '../../hooks/use-notification-permissions';
import { setNotificationEnabled, usePreferencesStore } from '../../stores/preferences-store';
import { Notice } from '../ui/notice';

/** Renders nothing while alerts can reach the phone as notifications. */
export function AlertPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('me');
  const { permissions, requestPermission } = useNotificationPermissions();
  const isEnabled = usePreferencesStore(({ notifications }) => notifications.priceAlerts);
  const enableNotifications = useAction(async () => {
    setNotificationEnabled('priceAlerts', true);
    if (permissions?.status === 'undetermined') await requestPermission();
    if (permissions?.status === 'denied') await Linking.openSettings();
  });

  if (permissions === null || (isEnabled && permissions.status === 'granted')) return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t('alerts.notificationsOff')}
      action={{ label: t('alerts.turnOn'), onPress: enableNotifications.run }}
    />
  );
}
