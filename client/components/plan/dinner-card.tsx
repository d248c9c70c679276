import type { PlanMeal } from '@sparegryde/domain/plan-days';
import { calculateRecipeDurationMin } from '@sparegryde/domain/recipe-duration';
import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDayNames } from '../../hooks/use-day-names';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalizedText } from '../../hooks/use-language';
import { DishImage } from '../artwork/dish-image';
import { useDishFormat } from '../dish/use-dish-format';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { PriceTag } from '../ui/price-tag';
import { Text } from '../ui/text';
import { MealLabel } from './meal-label';
import { RoleBadge, type PreparedStorage } from './role-badge';

const IMAGE_STYLE = { aspectRatio: 2.2 };

export interface MealCardProps {
  meal: PlanMeal;
  onPress: () => void;
  preparedStorage?: PreparedStorage;
  /** Shown at the bottom of the card. */
  controls?: ReactNode;
}

export function DinnerCard({
  meal,
  onPress,
  preparedStorage = null,
  controls,
}: MealCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const localize = useLocalizedText();
  // A compact card has its price on the picture, which leaves the full width for the name.
  const isCompact = useIsCompact();
  const { getDayName } = useDayNames();
  const { formatDuration } = useDishFormat();
  const { slot, dish, recipe, session } = meal;
  const isCookSlot = slot.role === 'cook';
  const lunchSlot = session?.slots.find((other) => other.meal === 'lunch' && other.day > slot.day);
  const freezerText =
    isCookSlot &&
    dish.freezerPortions > 0 &&
    t('card.freezerPortions', { count: dish.freezerPortions });
  const details = compact([
    t('card.kcal', { kcal: Math.round(dish.nutrition.kcal) }),
    isCookSlot && !preparedStorage && formatDuration(calculateRecipeDurationMin(recipe)),
    !isCookSlot &&
      !preparedStorage &&
      session &&
      t('card.cookedOn', { day: getDayName(session.day) }),
    lunchSlot && t('card.alsoLunch', { day: getDayName(lunchSlot.day) }),
    isCompact && freezerText,
  ]);

  return (
    <Card className="p-0" testID="dinner-card">
      <Pressable role="button" onPress={() => onPress()} className="active:opacity-80">
        <View>
          <DishImage recipeId={recipe.id} mealType={recipe.mealType} style={IMAGE_STYLE} />
          {isCompact && (
            <View className="absolute -bottom-2 right-4">
              <PriceTag amountOre={dish.pricePerPortionOre} />
            </View>
          )}
        </View>
        <View className="flex-row items-start gap-3 px-4 py-3">
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <MealLabel meal={slot.meal} />
              {isCompact && (
                <Text variant="caption" maxFontSizeMultiplier={1.5}>
                  {t('card.perPortion')}
                </Text>
              )}
            </View>
            <Text
              testID="dish-name"
              variant="subheading"
              color="primary"
              className="font-medium"
              maxFontSizeMultiplier={1.6}
            >
              {localize(recipe.name)}
            </Text>
            <Text variant="secondary">{details.join(' · ')}</Text>
          </View>
          {!isCompact && (
            <PriceTag amountOre={dish.pricePerPortionOre} caption={t('card.perPortion')} />
          )}
        </View>
        <View className="absolute inset-x-3 top-3 flex-row flex-wrap justify-between gap-1">
          <RoleBadge meal={meal} preparedStorage={preparedStorage} />
          {freezerText && !isCompact && <Badge icon="snowflake" label={freezerText} />}
        </View>
      </Pressable>
      {controls}
    </Card>
  );
}
