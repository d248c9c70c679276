import { externalMealSchema, type ExternalMeal } from '@sparegryde/domain/schemas/person';
import isEqual from 'lodash/isEqual';
import xorWith from 'lodash/xorWith';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { MenuRow } from '../ui/menu-row';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { DayToggleRow } from './day-toggle-row';
import type { PersonFieldsProps } from './person-form';

export function ExternalMealsRow({ control }: PersonFieldsProps): ReactElement {
  const { t } = useTranslation(['household', 'labels', 'common']);
  const { field } = useController({ control, name: 'externalMeals' });
  const [isOpen, setIsOpen] = useState(false);
  const mealCount = field.value.length;

  function toggleMeal(externalMeal: ExternalMeal): void {
    field.onChange(xorWith(field.value, [externalMeal], isEqual));
  }

  return (
    <>
      <MenuRow
        icon="briefcase-outline"
        title={t('externalMeals.title')}
        subtitle={
          mealCount === 0 ? t('externalMeals.none') : t('externalMeals.count', { count: mealCount })
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('externalMeals.title')}
        subtitle={t('externalMeals.hint')}
        footer={<Button label={t('common:done')} onPress={() => setIsOpen(false)} />}
      >
        {externalMealSchema.shape.meal.options.map((meal) => (
          <Section key={meal} title={t(`labels:meals.${meal}`)}>
            <DayToggleRow
              label={t(`labels:meals.${meal}`)}
              selectedDays={field.value
                .filter((entry) => entry.meal === meal)
                .map((entry) => entry.day)}
              onToggle={(day) => toggleMeal({ day, meal })}
            />
          </Section>
        ))}
      </Sheet>
    </>
  );
}
