import type { PersonNutrition, WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuGroup } from '../ui/menu-group';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';

/** A bar is green from this share of its target, which matches the planner's energy tolerance. */
const MIN_MET_SHARE = 0.9;

const METERS = [
  { name: 'energy', valueField: 'kcal', targetField: 'kcalTarget', unit: 'kcal' },
  { name: 'protein', valueField: 'proteinG', targetField: 'proteinTargetG', unit: 'g' },
  { name: 'fibre', valueField: 'fibreG', targetField: 'fibreTargetG', unit: 'g' },
] as const;

function PersonMeters({
  name,
  nutrition,
}: {
  name?: string;
  nutrition: PersonNutrition;
}): ReactElement {
  const { t } = useTranslation('reasons');
  const plannedPercent = Math.round(nutrition.plannedShare * 100);
  return (
    <View className="gap-2.5 p-4">
      <Text variant="bodyStrong">{name}</Text>
      {METERS.map(({ name: meterName, valueField, targetField, unit }) => {
        const value = nutrition[valueField];
        const target = nutrition[targetField];
        const progress = target > 0 ? value / target : 0;
        return (
          <View key={meterName} className="gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="secondary">{t(`persons.${meterName}`)}</Text>
              <Text variant="label" isTabular>
                {t('persons.value', { value, target, unit })}
              </Text>
            </View>
            <ProgressBar
              label={t(`persons.${meterName}`)}
              progress={progress}
              color={progress >= MIN_MET_SHARE ? 'success' : 'warning'}
              className="h-1.5"
            />
          </View>
        );
      })}
      {plannedPercent < 100 && (
        <Text variant="caption">{t('persons.plannedShare', { percent: plannedPercent })}</Text>
      )}
    </View>
  );
}

export function PersonTargets({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation(['reasons', 'common']);
  return (
    <MenuGroup title={t('persons.title')} footnote={t('common:notMedicalAdvice')}>
      {plan.personNutrition.map((nutrition) => (
        <PersonMeters
          key={nutrition.personId}
          name={plan.persons.find(({ id }) => id === nutrition.personId)?.name}
          nutrition={nutrition}
        />
      ))}
    </MenuGroup>
  );
}
