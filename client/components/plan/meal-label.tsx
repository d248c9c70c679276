import type { MealType } from '@sparegryde/domain/schemas/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '../ui/text';

const DOT_CLASSES: Record<MealType, string> = {
  breakfast: 'bg-breakfast',
  lunch: 'bg-lunch',
  snack: 'bg-text-muted',
  dinner: 'bg-dinner',
  dessert: 'bg-primary',
};

export function MealLabel({ meal }: { meal: MealType }): ReactElement {
  const { t } = useTranslation('labels');
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={twMerge('h-2 w-2 rounded-full', DOT_CLASSES[meal])} />
      <Text variant="caption" className="font-medium" maxFontSizeMultiplier={1.5}>
        {t(`meals.${meal}`)}
      </Text>
    </View>
  );
}
