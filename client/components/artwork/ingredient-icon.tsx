import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_ICONS, INGREDIENT_ICONS } from '../../assets/ingredients/ingredient-icons';

interface IngredientIconProps {
  ingredientId: string | null;
  /** Selects the icon when `ingredientId` is null or has no bundled icon. */
  category?: OfferCategory;
  /** Width and height in points. The bundled icons are sharp up to 44. */
  size: number;
}

export function IngredientIcon({
  ingredientId,
  category = 'other',
  size,
}: IngredientIconProps): ReactElement {
  const ingredientIcon = ingredientId === null ? undefined : INGREDIENT_ICONS.get(ingredientId);
  return (
    <View aria-hidden>
      <Image
        source={ingredientIcon ?? CATEGORY_ICONS[category]}
        recyclingKey={ingredientId ?? category}
        contentFit="contain"
        accessibilityLabel=""
        style={{ width: size, height: size }}
      />
    </View>
  );
}
