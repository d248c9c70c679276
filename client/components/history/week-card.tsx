import { useNavigation } from '@react-navigation/native';
import type { WeekSummary } from '@sparegryde/domain/history';
import { getWeekNumber } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/use-date-format';
import { useLocalizedText } from '../../hooks/use-language';
import { DishImage } from '../artwork/dish-image';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { WeekTotals } from './week-totals';

export function WeekCard({ week }: { week: WeekSummary }): ReactElement {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const localize = useLocalizedText();
  const { formatWeekRange } = useDateFormat();
  const { weekId, dinners } = week;

  return (
    <Card className="p-0" onPress={() => navigation.navigate('ArchivedWeek', { weekId })}>
      <View className="flex-row gap-0.5">
        {dinners.map(({ recipeId }) => (
          <DishImage
            key={recipeId}
            recipeId={recipeId}
            mealType="dinner"
            className="aspect-square flex-1"
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2 py-3 pl-4 pr-3">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="subheading" color="primary">
              {t('history.week', { number: getWeekNumber(weekId) })}
            </Text>
            <Text variant="secondary">{formatWeekRange(weekId)}</Text>
          </View>
          <Text variant="secondary" numberOfLines={2}>
            {dinners.map(({ name }) => localize(name)).join(' · ')}
          </Text>
          <WeekTotals week={week} variant="bodyStrong" />
        </View>
        <Icon name="chevron-right" color="text-muted" />
      </View>
    </Card>
  );
}
