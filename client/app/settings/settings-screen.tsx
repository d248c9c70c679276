import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPlanNotice } from '../../components/settings/new-plan-notice';
import { PlanningMenuGroup } from '../../components/settings/planning-menu-group';
import { MenuGroup } from '../../components/ui/menu-group';
import { MenuRow } from '../../components/ui/menu-row';
import { Screen } from '../../components/ui/screen';
import { Section } from '../../components/ui/section';
import { SegmentedControl } from '../../components/ui/segmented-control';
import {
  LANGUAGE_PREFERENCES,
  THEME_PREFERENCES,
  usePreferencesStore,
} from '../../stores/preferences-store';
import type { ScreenProps } from '../navigation/root-stack';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'about']);
  const preferences = usePreferencesStore();

  return (
    <Screen title={t('title')} hasBackButton>
      <NewPlanNotice />
      <PlanningMenuGroup hasPersonsRow />
      <Section title={t('language.title')}>
        <SegmentedControl
          label={t('language.title')}
          options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={preferences.language}
          onChange={(language) => usePreferencesStore.setState({ language })}
        />
      </Section>
      <Section title={t('theme.title')}>
        <SegmentedControl
          label={t('theme.title')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => usePreferencesStore.setState({ theme })}
        />
      </Section>
      <MenuGroup className="pt-2">
        <MenuRow
          icon="bell-outline"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <MenuRow
          icon="information-outline"
          title={t('about:title')}
          onPress={() => navigation.navigate('About')}
        />
      </MenuGroup>
    </Screen>
  );
}
