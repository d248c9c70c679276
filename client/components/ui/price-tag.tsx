import { formatAmount, formatPrice } from '@sparegryde/domain/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface PriceTagProps {
  amountOre: number;
  /** Shown under the tag, such as `kr./portion`. */
  caption?: string;
}

export function PriceTag({ amountOre, caption }: PriceTagProps): ReactElement {
  return (
    <View className="items-end gap-1">
      <View className="rounded-lg bg-price-tag px-2 py-0.5">
        <Text
          variant="subheading"
          color="on-price-tag"
          isTabular
          aria-label={formatPrice(amountOre)}
          maxFontSizeMultiplier={1.5}
        >
          {formatAmount(amountOre)}
        </Text>
      </View>
      {caption !== undefined && (
        <Text variant="caption" isTabular maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
      )}
    </View>
  );
}
