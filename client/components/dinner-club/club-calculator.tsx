import type { DinnerClubQuote } from '@sparegryde/domain/dinner-club';
import { formatPrice } from '@sparegryde/domain/money';
import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import {
  MAX_DINNER_CLUB_SIZE,
  MIN_DINNER_CLUB_SIZE,
} from '@sparegryde/domain/schemas/shopping-change';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { DishImage } from '../artwork/dish-image';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { Text } from '../ui/text';
import { PersonCountField } from './person-count-field';

interface ClubCalculatorProps {
  recipe: Recipe;
  quote: DinnerClubQuote;
  onChangePersonCount: (personCount: number) => void;
}

export function ClubCalculator({
  recipe,
  quote,
  onChangePersonCount,
}: ClubCalculatorProps): ReactElement {
  const { t } = useTranslation('shop');
  const isCompact = useIsCompact();
  return (
    <Card className="p-0">
      <View className="flex-row items-center gap-4 p-4">
        {!isCompact && (
          <DishImage
            recipeId={recipe.id}
            mealType={recipe.mealType}
            className="h-28 w-28 rounded-xl"
          />
        )}
        <View
          aria-live="polite"
          className={isCompact ? 'flex-1 items-center gap-1' : 'flex-1 gap-1'}
        >
          <View
            className="rounded-xl bg-price-tag px-3 py-1"
            style={{ alignSelf: isCompact ? 'center' : 'flex-start' }}
          >
            <Text testID="price-per-person" variant="display" color="on-price-tag" isTabular>
              {formatPrice(quote.pricePerPersonOre)}
            </Text>
          </View>
          <Text variant="bodyStrong">{t('club.perPerson')}</Text>
          <Text variant="secondary" isTabular className={isCompact ? 'text-center' : undefined}>
            {t('club.total', { amount: formatPrice(quote.totalOre) })}
          </Text>
        </View>
      </View>
      <Divider />
      <View className={isCompact ? 'items-center gap-3 p-4' : 'flex-row items-center gap-3 p-4'}>
        <View className={isCompact ? 'items-center' : 'flex-1'}>
          <Text variant="bodyStrong">{t('club.people')}</Text>
          <Text variant="secondary">
            {t('club.range', { min: MIN_DINNER_CLUB_SIZE, max: MAX_DINNER_CLUB_SIZE })}
          </Text>
        </View>
        <PersonCountField personCount={quote.personCount} onChange={onChangePersonCount} />
      </View>
    </Card>
  );
}
