import { useNavigation } from '@react-navigation/native';
import { suggestWeeklyBudgetOre } from '@sparegryde/domain/budget';
import type { Person } from '@sparegryde/domain/schemas/person';
import { DEFAULT_STUDENT_BUDGET_ORE } from '@sparegryde/domain/schemas/planning-settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/profile-store';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Notice } from '../ui/notice';
import { SwitchRow } from '../ui/switch-row';
import { BudgetSlider } from './budget-slider';
import type { SettingsFieldsProps } from './settings-fields';

interface BudgetFieldsProps extends SettingsFieldsProps {
  persons: readonly Person[];
}

export function BudgetFields({
  settings,
  persons,
  onChange,
  isDisabled,
}: BudgetFieldsProps): ReactElement {
  const { t } = useTranslation('household');
  const navigation = useNavigation();
  const { isStudentVerified } = useProfile();
  const { isStudent, weeklyBudgetOre } = settings;
  const [firstPerson] = persons;

  function setStudentMode(isEnabled: boolean): void {
    if (isEnabled) {
      onChange({ isStudent: true, weeklyBudgetOre: DEFAULT_STUDENT_BUDGET_ORE });
    } else if (weeklyBudgetOre === DEFAULT_STUDENT_BUDGET_ORE) {
      onChange({ isStudent: false, weeklyBudgetOre: suggestWeeklyBudgetOre(persons) });
    } else {
      onChange({ isStudent: false });
    }
  }

  return (
    <>
      <BudgetSlider
        budgetOre={weeklyBudgetOre}
        personCount={isStudent ? 1 : Math.max(persons.length, 1)}
        isDisabled={isDisabled}
        onChange={(budgetOre) => onChange({ weeklyBudgetOre: budgetOre })}
      />
      <MenuGroup footnote={t('student.hint')}>
        <SwitchRow
          icon="school-outline"
          title={t('student.title')}
          value={isStudent}
          isDisabled={isDisabled}
          onChange={setStudentMode}
        />
        {isStudent && !isStudentVerified && !isDisabled && (
          <MenuRow
            icon="card-account-details-outline"
            title={t('student.verify')}
            subtitle={t('student.verifyHint')}
            onPress={() => navigation.navigate('StudentVerification')}
          />
        )}
      </MenuGroup>
      {isStudent && isStudentVerified && <Notice tone="success" message={t('student.verified')} />}
      {isStudent && firstPerson && persons.length > 1 && (
        <Notice tone="warning" message={t('student.onePerson', { name: firstPerson.name })} />
      )}
    </>
  );
}
