import type { WeekSummary } from '@sparegryde/domain/history';
import { formatWholePrice } from '@sparegryde/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/badge';
import { Text, type TextVariant } from '../ui/text';

interface WeekTotalsProps {
  week: Pick<WeekSummary, 'totalOre' | 'baselineOre'>;
  variant: TextVariant;
}

export function WeekTotals({ week, variant }: WeekTotalsProps): ReactElement {
  const { t } = useTranslation('me');
  const savedOre = week.baselineOre - week.totalOre;
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
      <Text variant={variant} isTabular>
        {formatWholePrice(week.totalOre)}
      </Text>
      {savedOre > 0 && (
        <Badge
          tone="success"
          label={t('history.saved', { amount: formatWholePrice(savedOre) })}
          className="self-center"
        />
      )}
    </View>
  );
}
