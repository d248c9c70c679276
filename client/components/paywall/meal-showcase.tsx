import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishImage } from '../artwork/dish-image';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

const DISHES = [
  { mealType: 'breakfast', recipeId: 'skyr-blueberry-bowl' },
  { mealType: 'lunch', recipeId: 'halloumi-couscous-box' },
  { mealType: 'dinner', recipeId: 'baked-salmon-with-potatoes' },
] as const;

export function MealShowcase(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <Card className="p-0">
      <View className="flex-row">
        {DISHES.map((dish) => (
          <DishImage key={dish.recipeId} {...dish} className="aspect-square flex-1" />
        ))}
      </View>
      <Text variant="bodyStrong" className="px-4 py-3">
        {t('pitch')}
      </Text>
    </Card>
  );
}
