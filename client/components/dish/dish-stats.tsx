import { formatPrice } from '@sparegryde/domain/money';
import type { PlanMeal } from '@sparegryde/domain/plan-days';
import { calculateRecipeDurationMin } from '@sparegryde/domain/recipe-duration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { useDishFormat } from './use-dish-format';

export function DishStats({ meal: { dish, recipe } }: { meal: PlanMeal }): ReactElement {
  const { t } = useTranslation('dish');
  const { formatDuration } = useDishFormat();
  const stats = [
    { label: t('stats.perPortion'), value: formatPrice(dish.pricePerPortionOre) },
    { label: 'kcal', value: String(Math.round(dish.nutrition.kcal)) },
    { label: t('stats.protein'), value: `${Math.round(dish.nutrition.protein)} g` },
    { label: t('stats.duration'), value: formatDuration(calculateRecipeDurationMin(recipe)) },
  ];
  return (
    <Card className="flex-row flex-wrap gap-y-3 px-1 py-3">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="grow items-center px-1.5">
          <Text variant="subheading" isTabular>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}
