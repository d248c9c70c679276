import { stores } from '@sparegryde/catalog/stores';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WordMark } from '../../components/auth/word-mark';
import { LinkRow } from '../../components/settings/link-row';
import { Card } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { MenuGroup } from '../../components/ui/menu-group';
import { MenuRow } from '../../components/ui/menu-row';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useServices } from '../../services/services';
import type { ScreenProps } from '../navigation/root-stack';

/** DTU prescribes this wording, so it is not translated. */
const FRIDA_CREDIT = '© Fødevaredata (http://frida.fooddata.dk), version 5.4, Maj 2025.';

const STATEMENTS = [
  { name: 'independent', icon: 'storefront-outline' },
  { name: 'prices', icon: 'tag-outline' },
  { name: 'health', icon: 'heart-pulse' },
  { name: 'nutrition', icon: 'food-apple-outline' },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['about', 'common']);
  const { legalUrls } = useServices();

  return (
    <Screen title={t('title')} hasBackButton>
      <View className="py-2">
        <WordMark />
      </View>
      <Card className="gap-4">
        {STATEMENTS.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-3">
            <Icon name={icon} color="primary" />
            <View className="flex-1 gap-0.5">
              <Text variant="bodyStrong">{t(`${name}.title`)}</Text>
              <Text variant="secondary">{t(`${name}.message`)}</Text>
              {name === 'nutrition' && <Text variant="secondary">{FRIDA_CREDIT}</Text>}
            </View>
          </View>
        ))}
      </Card>
      <MenuGroup>
        <LinkRow
          icon="file-document-outline"
          title={t('common:legal.terms')}
          url={legalUrls.terms}
        />
        <LinkRow
          icon="shield-lock-outline"
          title={t('common:legal.privacy')}
          url={legalUrls.privacy}
        />
        <MenuRow
          icon="license"
          title={t('licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </MenuGroup>
      <MenuGroup title={t('storeLinks')}>
        {stores.map((store) => (
          <LinkRow key={store.id} title={store.name} url={store.websiteUrl} />
        ))}
      </MenuGroup>
      <Text variant="caption" className="text-center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
