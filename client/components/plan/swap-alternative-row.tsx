import type { SwapAlternative } from '@sparegryde/domain/api/plan';
import { formatPrice } from '@sparegryde/domain/money';
import type { MealType } from '@sparegryde/domain/schemas/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalizedText } from '../../hooks/use-language';
import { useColors } from '../../hooks/use-theme';
import { formatList } from '../../locales/list-format';
import { DishImage } from '../artwork/dish-image';
import { Badge } from '../ui/badge';
import { Text } from '../ui/text';
import { PriceChangeBadge } from './price-change-badge';
import { useGoalName } from './use-notice-text';

interface SwapAlternativeRowProps {
  alternative: SwapAlternative;
  mealType: MealType;
  isLoading: boolean;
  onPress: () => void;
}

export function SwapAlternativeRow({
  alternative,
  mealType,
  isLoading,
  onPress,
}: SwapAlternativeRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const colors = useColors();
  const isCompact = useIsCompact();
  const localize = useLocalizedText();
  const getGoalName = useGoalName();
  const { recipeId, name, dealCount, isLiked, missedGoals } = alternative;
  const priceChange = isLoading ? (
    <ActivityIndicator color={colors.primary} />
  ) : (
    <PriceChangeBadge changeOre={alternative.totalChangeOre} />
  );

  return (
    <Pressable
      role="button"
      testID="swap-alternative"
      aria-busy={isLoading}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 p-2 pr-3 active:bg-surface-muted"
    >
      <DishImage recipeId={recipeId} mealType={mealType} className="h-[72px] w-[72px] rounded-xl" />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.6}>
          {localize(name)}
        </Text>
        <Text variant="caption" isTabular>
          {t('swap.perPortion', { price: formatPrice(alternative.pricePerPortionOre) })} ·{' '}
          {t('card.kcal', { kcal: Math.round(alternative.kcalPerPortion) })}
        </Text>
        <View className={twMerge('flex-row flex-wrap items-center gap-1', isCompact && 'pt-0.5')}>
          {isCompact && priceChange}
          {dealCount > 0 && (
            <Badge
              icon="tag-outline"
              label={t('swap.deals', { count: dealCount })}
              className="self-center"
            />
          )}
          {isLiked && (
            <Badge tone="primary" icon="heart" label={t('swap.liked')} className="self-center" />
          )}
          {missedGoals.length > 0 && (
            <Badge
              tone="warning"
              label={t('swap.misses', { goals: formatList(missedGoals.map(getGoalName)) })}
            />
          )}
        </View>
      </View>
      {!isCompact && priceChange}
    </Pressable>
  );
}
