import { formatWholeAmount, formatWholePrice } from '@sparegryde/domain/money';
import { MIN_CHART_MONTH_COUNT, type ChartMonth } from '@sparegryde/domain/savings-chart';
import capitalize from 'lodash/capitalize';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useDateFormat } from '../../hooks/use-date-format';
import { Text } from '../ui/text';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
/** Half a column shows that a longer chart scrolls. */
const MAX_VISIBLE_COLUMN_COUNT = MIN_CHART_MONTH_COUNT + 0.5;

/** One bar per month, opened at the newest. A screen reader reads each month with its amount. */
export function SavingsChart({ months }: { months: readonly ChartMonth[] }): ReactElement {
  const { t } = useTranslation('me');
  const { formatMonth, formatShortMonth } = useDateFormat();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [chartWidth, setChartWidth] = useState(0);
  const columnWidth = chartWidth / Math.min(months.length, MAX_VISIBLE_COLUMN_COUNT);
  const maxSavedOre = Math.max(1, ...months.map(({ savedOre }) => savedOre));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-end"
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {months.map(({ month, savedOre }, index) => {
        const isNewest = index === months.length - 1;
        const textClassName = twMerge('text-center', isNewest && 'font-bold text-text');
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={t('savings.month', {
              month: formatMonth(month),
              amount: formatWholePrice(savedOre),
            })}
            className="gap-1 px-1.5"
            style={{ minWidth: columnWidth }}
          >
            <Text variant="caption" isTabular className={textClassName}>
              {formatWholeAmount(savedOre)}
            </Text>
            <View
              className={twMerge(
                'rounded-lg bg-success',
                !isNewest && 'opacity-30',
                savedOre === 0 && 'bg-surface-muted opacity-100',
              )}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * savedOre) / maxSavedOre),
              }}
            />
            <Text variant="caption" className={textClassName}>
              {capitalize(formatShortMonth(month))}
            </Text>
          </View>
        );
      })}
    </ScrollView>
  );
}
