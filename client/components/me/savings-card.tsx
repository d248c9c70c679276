import { useNavigation } from '@react-navigation/native';
import type { MonthlySavings } from '@sparegryde/domain/history';
import { formatWholePrice } from '@sparegryde/domain/money';
import { listChartMonths } from '@sparegryde/domain/savings-chart';
import { getLocalDate } from '@sparegryde/domain/week';
import sumBy from 'lodash/sumBy';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/use-date-format';
import { useIsLapsed } from '../../hooks/use-is-lapsed';
import type { ResourceState } from '../../hooks/use-resource';
import { useServices } from '../../services/services';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { Text } from '../ui/text';
import { SavingsChart } from './savings-chart';

const ILLUSTRATION_BAR_HEIGHTS = [18, 30, 24, 40, 34, 52];

interface SavingsMessageProps extends PropsWithChildren {
  title?: string;
  message: string;
}

/** Takes the chart's position when there are no figures to show. */
function SavingsMessage({ title, message, children }: SavingsMessageProps): ReactElement {
  return (
    <Card className="gap-3">
      <View aria-hidden className="flex-row items-end gap-3">
        {ILLUSTRATION_BAR_HEIGHTS.map((height) => (
          <View
            key={height}
            className="flex-1 rounded-lg bg-success-container"
            style={{ height }}
          />
        ))}
      </View>
      <View className="gap-0.5">
        {title !== undefined && (
          <Text role="heading" variant="subheading">
            {title}
          </Text>
        )}
        <Text variant="secondary">{message}</Text>
      </View>
      {children}
    </Card>
  );
}

export function LockedSavingsCard(): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const navigation = useNavigation();
  const isLapsed = useIsLapsed();
  return (
    <SavingsMessage
      title={t('savings.lockedTitle')}
      message={t(isLapsed ? 'savings.lapsedMessage' : 'savings.lockedMessage')}
    >
      <Button
        variant="tonal"
        icon="lock-outline"
        label={t('common:locked.action')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </SavingsMessage>
  );
}

interface SavingsCardProps {
  history: ResourceState<{ months: MonthlySavings[] }>;
}

export function SavingsCard({ history }: SavingsCardProps): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const { clock } = useServices();
  const { formatMonth } = useDateFormat();

  if (history.isLoading) {
    return (
      <Card>
        <SkeletonGroup>
          <Skeleton className="w-3/5" />
          <Skeleton className="h-7 w-2/5" />
          <Skeleton className="h-36 rounded-xl" />
        </SkeletonGroup>
      </Card>
    );
  }
  if (history.data === null) {
    return (
      <SavingsMessage message={t('savings.failed')}>
        <Button
          variant="tonal"
          icon="refresh"
          label={t('common:retry')}
          onPress={history.refresh}
        />
      </SavingsMessage>
    );
  }

  const months = listChartMonths(history.data.months, getLocalDate(clock.now()));
  const firstSavingMonth = months.find(({ savedOre }) => savedOre > 0);
  if (firstSavingMonth === undefined) {
    return <SavingsMessage title={t('savings.emptyTitle')} message={t('savings.emptyMessage')} />;
  }
  return (
    <Card className="gap-2">
      <View accessible>
        <Text variant="secondary">
          {t('savings.since', { month: formatMonth(firstSavingMonth.month) })}
        </Text>
        <Text variant="title" color="success" isTabular>
          {formatWholePrice(sumBy(months, 'savedOre'))}
        </Text>
      </View>
      <SavingsChart months={months} />
      <Text variant="caption">{t('savings.estimate')}</Text>
    </Card>
  );
}
