import { formatPrice } from '@sparegryde/domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalizedText } from '../../hooks/use-language';
import { DishImage } from '../artwork/dish-image';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import type { MealCardProps } from './dinner-card';
import { MealLabel } from './meal-label';
import { RoleBadge } from './role-badge';

/** Its `controls` are collapsed until the user asks for them. */
export function CompactMealCard({
  meal,
  onPress,
  preparedStorage = null,
  controls,
}: MealCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const isCompact = useIsCompact();
  const [isExpanded, setIsExpanded] = useState(false);
  const { slot, dish, recipe } = meal;
  const name = useLocalizedText()(recipe.name);

  return (
    <Card className="p-0" testID={`${slot.meal}-card`}>
      <View className="flex-row">
        <Pressable
          role="button"
          onPress={() => onPress()}
          className="flex-1 flex-row items-center gap-3 p-2 pr-0 active:opacity-70"
        >
          <DishImage
            recipeId={recipe.id}
            mealType={recipe.mealType}
            className={twMerge('rounded-xl', isCompact ? 'h-16 w-16' : 'h-20 w-20')}
          />
          <View className={twMerge('flex-1 gap-0.5', !controls && 'pr-3')}>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <MealLabel meal={slot.meal} />
              <RoleBadge meal={meal} preparedStorage={preparedStorage} />
            </View>
            <Text
              testID="dish-name"
              variant="bodyStrong"
              color="primary"
              maxFontSizeMultiplier={1.6}
            >
              {name}
            </Text>
            <Text variant="secondary" isTabular>
              {formatPrice(dish.pricePerPortionOre)} ·{' '}
              {t('card.kcal', { kcal: Math.round(dish.nutrition.kcal) })}
            </Text>
          </View>
        </Pressable>
        {controls && (
          <Pressable
            role="button"
            aria-label={t('card.actions', { name })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="w-11 items-center justify-center active:opacity-60"
          >
            <Icon name={isExpanded ? 'chevron-up' : 'dots-vertical'} color="text-muted" />
          </Pressable>
        )}
      </View>
      {isExpanded && controls}
    </Card>
  );
}
