import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonList } from '../../components/household/person-list';
import { NewPlanNotice } from '../../components/settings/new-plan-notice';
import { PlanningMenuGroup } from '../../components/settings/planning-menu-group';
import { ReadOnlyNotice } from '../../components/settings/read-only-notice';
import { Notice } from '../../components/ui/notice';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { useHousehold } from '../../hooks/use-household';
import type { ScreenProps } from '../navigation/root-stack';

export function HouseholdSettingsScreen({
  navigation,
}: ScreenProps<'HouseholdSettings'>): ReactElement {
  const { t } = useTranslation(['settings', 'household']);
  const { settings, persons, isReadOnly } = useHousehold();
  const [firstPerson] = persons;

  function editPerson(personId?: string): void {
    navigation.navigate('PersonSettings', { personId });
  }

  return (
    <Screen title={t('household')} hasBackButton>
      {!isReadOnly && <OfflineBanner message={t('offline')} />}
      <ReadOnlyNotice />
      <NewPlanNotice />
      {settings.isStudent && firstPerson && persons.length > 1 && (
        <Notice
          tone="warning"
          message={t('household:student.onePerson', { name: firstPerson.name })}
        />
      )}
      <PersonList persons={persons} onEdit={isReadOnly ? undefined : editPerson} />
      <PlanningMenuGroup hasPersonsRow={false} />
    </Screen>
  );
}
