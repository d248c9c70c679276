import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IngredientIcon } from './ingredient-icon';

export function IngredientTile({ ingredientId }: { ingredientId: string }): ReactElement {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-surface-muted">
      <IngredientIcon ingredientId={ingredientId} size={30} />
    </View>
  );
}
