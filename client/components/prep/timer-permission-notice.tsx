import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useNotificationPermissions } from '../../hooks/use-notification-permissions';
import { usePreferencesStore } from '../../stores/preferences-store';
import type { ButtonProps } from '../ui/button';
import { Notice } from '../ui/notice';

/** Says why timers will not ring on time on a locked phone, and leads to the fix. */
export function TimerPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('prep');
  const navigation = useNavigation();
  const { permissions, requestPermission, requestExactAlarms } = useNotificationPermissions();
  const areTimersEnabled = usePreferencesStore(({ notifications }) => notifications.timers);
  const { run: openSystemSettings } = useAction(() => Linking.openSettings());

  function findFix(): Pick<ButtonProps, 'label' | 'onPress'> | null {
    const label = t('permission.openSettings');
    if (!areTimersEnabled) {
      return { label, onPress: () => navigation.navigate('NotificationSettings') };
    }
    if (permissions?.status === 'denied') return { label, onPress: openSystemSettings };
    if (permissions?.status === 'undetermined') {
      return { label: t('permission.allow'), onPress: requestPermission };
    }
    return null;
  }

  const fix = findFix();
  if (fix) {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message={t('permission.denied')}
        action={fix}
      />
    );
  }
  if (permissions === null || permissions.areExactAlarmsAllowed) return null;
  return (
    <Notice
      tone="warning"
      icon="alarm"
      title={t('permission.exactAlarmsTitle')}
      message={t('permission.exactAlarms')}
      action={{ label: t('permission.allowExactAlarms'), onPress: requestExactAlarms }}
    />
  );
}
