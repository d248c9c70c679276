import type { MealType } from '@sparegryde/domain/schemas/recipe';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DISH_IMAGES, FALLBACK_DISH_IMAGES } from '../../assets/dishes/dish-images';

interface DishImageProps extends Pick<ViewProps, 'className' | 'style' | 'testID'> {
  recipeId: string;
  mealType: MealType;
}

/**
 * The illustration of a recipe, sized by `className` or `style`. The vessel stays whole at any
 * aspect ratio from 1:1 to 2.2:1. A recipe without bundled artwork shows its meal type's fallback.
 */
export function DishImage({
  recipeId,
  mealType,
  style,
  ...viewProps
}: DishImageProps): ReactElement {
  return (
    <View {...viewProps} aria-hidden style={[styles.frame, style]}>
      <Image
        source={DISH_IMAGES.get(recipeId) ?? FALLBACK_DISH_IMAGES[mealType]}
        recyclingKey={recipeId}
        contentFit="cover"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
