import type { Deal } from '@sparegryde/domain/schemas/deal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useHasIconSpace } from '../../hooks/use-has-icon-space';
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
  const hasIconSpace = useHasIconSpace();
  const badges = texts.badges.map(({ label, tone }) => (
    <Badge key={label} label={label} tone={tone} />
  ));

  return (
    <View className={twMerge('flex-row gap-3', !isCompact && 'items-center')}>
      {hasIconSpace && (
        <View className="h-[52px] w-[52px] items-center justify-center rounded-xl bg-surface-muted">
          <IngredientIcon
            ingredientId={deal.ingredientIds[0] ?? null}
            category={deal.category}
            size={34}
          />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'subheading' : 'bodyStrong'}
          numberOfLines={isHeading ? undefined : MAX_ROW_NAME_LINE_COUNT}
        >
          {deal.productName}
        </Text>
        <Text variant="caption">{texts.summary}</Text>
        {isCompact && (
          <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
            <PriceTag amountOre={deal.priceOre} />
            <Text variant="caption" isTabular>
              {texts.unitPrice}
            </Text>
          </View>
        )}
        {badges.length > 0 && <View className="flex-row flex-wrap gap-1 pt-0.5">{badges}</View>}
      </View>
      {!isCompact && <PriceTag amountOre={deal.priceOre} caption={texts.unitPrice} />}
    </View>
  );
}
