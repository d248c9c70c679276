import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermissions } from '../../hooks/use-notification-permissions';
import { usePreferencesStore } from '../../stores/preferences-store';
import { Notice } from '../ui/notice';

/** Offers the permission that thaw reminders need, until the user has granted or denied it. */
export function ThawReminderOffer(): ReactElement | null {
  const { t } = useTranslation('prep');
  const { permissions, requestPermission } = useNotificationPermissions();
  const isEnabled = usePreferencesStore(({ notifications }) => notifications.thawReminders);

  if (!isEnabled || permissions?.status !== 'undetermined') return null;
  return (
    <Notice
      icon="bell-outline"
      message={t('thaw.offer')}
      action={{ label: t('thaw.accept'), onPress: requestPermission }}
    />
  );
}
