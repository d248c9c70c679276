import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDraftSettings, useOnboardingStore } from '../../stores/onboarding-store';
import { BudgetFields } from '../household/budget-fields';
import { PersonList } from '../household/person-list';
import { ShoppingFields } from '../household/shopping-fields';
import { StorePicker } from '../household/store-picker';
import { EmptyState } from '../ui/empty-state';

export function OnboardingStepContent(): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { step, settings, persons } = useOnboardingStore();

  function editPerson(personId?: string): void {
    navigation.navigate('OnboardingPerson', { personId });
  }

  switch (step) {
    case 'stores':
      return <StorePicker settings={settings} onChange={updateDraftSettings} />;
    case 'shopping':
      return <ShoppingFields settings={settings} onChange={updateDraftSettings} />;
    case 'persons':
      return persons.length > 0 ? (
        <PersonList persons={persons} onEdit={editPerson} />
      ) : (
        <EmptyState
          icon="account-heart-outline"
          title={t('firstPerson.title')}
          message={t('firstPerson.message')}
          action={{ label: t('firstPerson.action'), icon: 'plus', onPress: editPerson }}
        />
      );
    case 'budget':
      return <BudgetFields settings={settings} persons={persons} onChange={updateDraftSettings} />;
  }
}
