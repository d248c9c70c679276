import type { Deal } from '@sparegryde/domain/schemas/deal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { IngredientIcon } from '../artwork/ingredient-icon';
import { Badge } from '../ui/badge';
import { PriceTag } from '../ui/price-tag';
import { Text } from '../ui/text';
import type { DealTexts } from './use-deal-texts';

const MAX_ROW_NAME_LINE_COUNT = 3;

interface DealSummaryProps {
  deal: Deal;
  texts: DealTexts;
  /** True at the top of the deal's own screen, where the name is a heading and is never cut. */
  isHeading?: boolean;
}

/** A deal's icon, name, badges and price. On a narrow screen the price moves under the name. */
export function DealSummary({ deal, texts, isHeading = false }: DealSummaryProps): ReactElement {
  const isCompact = useIsCompact();
  const priceTag = <PriceTag amountOre={deal.priceOre} caption={texts.unitPrice} />;
  const badges = (
    <View className="shrink flex-row flex-wrap gap-1">
      {texts.badges.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </View>
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="h-[52px] w-[52px] items-center justify-center rounded-xl bg-surface-muted">
          <IngredientIcon
            ingredientId={deal.ingredientIds[0] ?? null}
            category={deal.category}
            size={34}
          />
        </View>
        <View className="flex-1 gap-0.5">
          <Text
            role={isHeading ? 'heading' : undefined}
            variant={isHeading ? 'subheading' : 'bodyStrong'}
            numberOfLines={isHeading ? undefined : MAX_ROW_NAME_LINE_COUNT}
          >
            {deal.productName}
          </Text>
          <Text variant="caption">{texts.summary}</Text>
          {!isCompact && texts.badges.length > 0 && <View className="pt-0.5">{badges}</View>}
        </View>
        {!isCompact && priceTag}
      </View>
      {isCompact && (
        <View className="flex-row items-start justify-between gap-3">
          {badges}
          {priceTag}
        </View>
      )}
    </View>
  );
}
