import type { NightOverview } from '@sparegryde/domain/prep/night-overview';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useDishFormat } from '../dish/use-dish-format';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface DurationBarProps {
  label: string;
  durationMin: number;
  maxMin: number;
  className: string;
}

function DurationBar({ label, durationMin, maxMin, className }: DurationBarProps): ReactElement {
  const { formatDuration } = useDishFormat();
  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary">{label}</Text>
        <Text variant="label" isTabular>
          {formatDuration(durationMin)}
        </Text>
      </View>
      <View
        className={twMerge('h-2.5 rounded-full', className)}
        style={{ width: `${(100 * durationMin) / maxMin}%` }}
      />
    </View>
  );
}

/** The evening's length, against cooking the dishes one by one. */
export function DurationCard({ overview }: { overview: NightOverview }): ReactElement {
  const { t } = useTranslation('prep');
  const { formatDuration } = useDishFormat();
  const { dishes, durationMin, sequentialMin } = overview;
  const savedMin = sequentialMin - durationMin;
  const boxCount = sumBy(dishes, ({ boxes }) => boxes.length);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="shrink">
          <Text variant="display" isTabular>
            {formatDuration(durationMin)}
          </Text>
          <Text variant="secondary">
            {`${t('overview.dishCount', { count: dishes.length })} · ${t('boxes', { count: boxCount })}`}
          </Text>
        </View>
        {savedMin > 0 && (
          <Badge
            tone="success"
            size="large"
            className="mt-1"
            label={t('overview.saving', { duration: formatDuration(savedMin) })}
          />
        )}
      </View>
      {savedMin > 0 && (
        <>
          <DurationBar
            label={t('overview.together')}
            durationMin={durationMin}
            maxMin={sequentialMin}
            className="bg-primary"
          />
          <DurationBar
            label={t('overview.oneByOne')}
            durationMin={sequentialMin}
            maxMin={sequentialMin}
            className="bg-outline"
          />
        </>
      )}
    </Card>
  );
}
