import { ALLERGENS } from '@sparegryde/domain/schemas/ingredient';
import type { Goal } from '@sparegryde/domain/schemas/person';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../ui/chip';
import type { IconName } from '../ui/icon';
import { Section } from '../ui/section';
import { getAvailableGoals, toggleGoal, type PersonFieldsProps } from './person-form';

const GOAL_ICONS: Record<Goal, IconName> = {
  highProtein: 'arm-flex-outline',
  highFibre: 'barley',
  noAddedSugar: 'candy-off-outline',
  lowCarb: 'egg-outline',
  highCarb: 'pasta',
  moderateKcal: 'scale-balance',
  vegetarian: 'leaf',
  fishTwice: 'fish',
};

export function DietFields({ control }: PersonFieldsProps): ReactElement {
  const { t } = useTranslation(['household', 'labels', 'common']);
  const [isChild, age] = useWatch({ control, name: ['isChild', 'age'] });
  const { field: goalsField } = useController({ control, name: 'goals' });
  const { field: allergensField } = useController({ control, name: 'allergens' });

  return (
    <>
      <Section title={t('person.goals')}>
        <ChipGroup>
          {getAvailableGoals({ isChild, age }).map((goal) => (
            <Chip
              key={goal}
              icon={GOAL_ICONS[goal]}
              label={t(`labels:goals.${goal}`)}
              isSelected={goalsField.value.includes(goal)}
              onPress={() => goalsField.onChange(toggleGoal(goalsField.value, goal))}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section
        title={t('person.allergens')}
        footnote={`${t('person.allergensHint')} ${t('common:checkThePack')}.`}
      >
        <ChipGroup>
          {ALLERGENS.map((allergen) => (
            <Chip
              key={allergen}
              label={t(`labels:allergens.${allergen}`)}
              isSelected={allergensField.value.includes(allergen)}
              onPress={() => allergensField.onChange(xor(allergensField.value, [allergen]))}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}
