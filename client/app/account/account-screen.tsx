import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { NameSheet } from '../../components/account/name-sheet';
import { SignOutButton } from '../../components/account/sign-out-button';
import { Avatar } from '../../components/ui/avatar';
import { Card } from '../../components/ui/card';
import { MenuGroup } from '../../components/ui/menu-group';
import { MenuRow } from '../../components/ui/menu-row';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useAction } from '../../hooks/use-action';
import { useColors } from '../../hooks/use-theme';
import { shareAccountExport } from '../../services/account-export';
import { useServices } from '../../services/services';
import { setPasswordPrompt } from '../../stores/password-prompt-store';
import { useProfile } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const colors = useColors();
  const { displayName, email } = useProfile();
  const [isEditingName, setIsEditingName] = useState(false);
  const accountExport = useAction(() => shareAccountExport(api));

  return (
    <Screen title={t('title')} hasBackButton>
      <OfflineBanner message={t('offline')} />
      <Card className="flex-row items-center gap-3">
        <Avatar name={displayName || (email ?? '')} size="large" />
        <View className="flex-1">
          {displayName !== '' && <Text variant="subheading">{displayName}</Text>}
          <Text variant={displayName === '' ? 'bodyStrong' : 'secondary'} selectable>
            {email}
          </Text>
        </View>
      </Card>
      <MenuGroup>
        <MenuRow
          icon="account-edit-outline"
          title={t('name.title')}
          onPress={() => setIsEditingName(true)}
        />
        <MenuRow
          icon="key-outline"
          title={t('password.change')}
          onPress={() => setPasswordPrompt('requested')}
        />
      </MenuGroup>
      <MenuGroup title={t('dataTitle')}>
        <MenuRow
          icon="tray-arrow-down"
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          trailing={
            accountExport.isPending ? <ActivityIndicator color={colors.primary} /> : undefined
          }
          onPress={accountExport.run}
        />
        <MenuRow
          icon="trash-can-outline"
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
      <SignOutButton />
      <NameSheet isVisible={isEditingName} onClose={() => setIsEditingName(false)} />
    </Screen>
  );
}
