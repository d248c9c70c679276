import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { IconName } from '../../components/ui/icon';
import { MenuGroup } from '../../components/ui/menu-group';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { SwitchRow } from '../../components/ui/switch-row';
import { useAction } from '../../hooks/use-action';
import { useNotificationPermissions } from '../../hooks/use-notification-permissions';
import {
  NOTIFICATION_KINDS,
  setNotificationEnabled,
  usePreferencesStore,
  type NotificationKind,
} from '../../stores/preferences-store';
import { useIsPaid } from '../../stores/profile-store';

const ICONS: Record<NotificationKind, IconName> = {
  timers: 'timer-outline',
  thawReminders: 'snowflake',
  priceAlerts: 'bell-ring-outline',
};

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { permissions, requestPermission } = useNotificationPermissions();
  const isPaid = useIsPaid();
  const notifications = usePreferencesStore((state) => state.notifications);
  const openPhoneSettings = useAction(async () => Linking.openSettings());

  function changePreference(kind: NotificationKind, isEnabled: boolean): void {
    setNotificationEnabled(kind, isEnabled);
    if (isEnabled) void requestPermission();
  }

  return (
    <Screen title={t('notifications.title')} hasBackButton>
      {permissions?.status === 'undetermined' && (
        <Notice
          icon="bell-outline"
          message={t('notifications.undetermined')}
          action={{ label: t('notifications.allow'), onPress: requestPermission }}
        />
      )}
      {permissions?.status === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={t('notifications.blocked')}
          action={{ label: t('notifications.openSettings'), onPress: openPhoneSettings.run }}
        />
      )}
      <MenuGroup footnote={t(isPaid ? 'notifications.hint' : 'notifications.freeHint')}>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`notifications.${kind}.title`)}
            subtitle={t(`notifications.${kind}.message`)}
            value={notifications[kind]}
            onChange={(isEnabled) => changePreference(kind, isEnabled)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
