import type { PrepStep } from '@sparegryde/domain/prep/prep-steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishImage } from '../artwork/dish-image';
import { Icon } from '../ui/icon';
import { EQUIPMENT_ICONS } from './equipment-icons';

interface StepImageProps {
  step: PrepStep;
  size: number;
  isRound?: boolean;
}

/** The picture of the step's dish, or an oven for preheating. */
export function StepImage({
  step: { source },
  size,
  isRound = false,
}: StepImageProps): ReactElement {
  const style = { width: size, height: size, borderRadius: size / (isRound ? 2 : 4) };
  if (source) {
    return (
      <DishImage recipeId={source.recipe.id} mealType={source.recipe.mealType} style={style} />
    );
  }
  return (
    <View className="items-center justify-center bg-surface-muted" style={style}>
      <Icon name={EQUIPMENT_ICONS.oven} size={Math.round(size * 0.6)} color="text" />
    </View>
  );
}
