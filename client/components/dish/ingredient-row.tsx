import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useHasIconSpace } from '../../hooks/use-has-icon-space';
import { IngredientTile } from '../artwork/ingredient-tile';
import { Text } from '../ui/text';

interface IngredientRowProps extends PropsWithChildren {
  ingredientId: string;
  title: string;
  subtitle?: string;
  /** An amount or a price, shown at the end of the row. */
  value?: string;
}

/** `children` are badges, shown under the texts. */
export function IngredientRow({
  ingredientId,
  title,
  subtitle,
  value,
  children,
}: IngredientRowProps): ReactElement {
  const hasIconSpace = useHasIconSpace();
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
      {hasIconSpace && <IngredientTile ingredientId={ingredientId} />}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </View>
      {value !== undefined && (
        <Text color="text-muted" isTabular maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      )}
    </View>
  );
}
