import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DishImage } from '../artwork/dish-image';

/** Below this height the sign-in form needs the space. */
const MIN_WINDOW_HEIGHT = 780;

const DISHES = [
  { recipeId: 'baked-salmon-with-potatoes', rotate: '-6deg', translateY: 8 },
  { recipeId: 'mild-chicken-curry', rotate: '0deg', translateY: 0 },
  { recipeId: 'greek-salad', rotate: '6deg', translateY: 8 },
];

export function DishShowcase(): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <View className="flex-row justify-center gap-3 pb-9">
      {DISHES.map(({ recipeId, rotate, translateY }) => (
        <DishImage
          key={recipeId}
          recipeId={recipeId}
          mealType="dinner"
          className="h-[100px] w-[100px] rounded-2xl"
          style={{ transform: [{ translateY }, { rotate }] }}
        />
      ))}
    </View>
  );
}
