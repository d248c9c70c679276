import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncContext } from '../../hooks/use-list-sync';
import { usePlanWeeksResource } from '../../hooks/use-plan-weeks-resource';
import { reloadList } from '../../services/shopping/poll-list';
import { EmptyState } from '../ui/empty-state';
import { ErrorState } from '../ui/error-state';
import { ListSkeleton } from '../ui/list-skeleton';
import { useListView, useOpenList } from './list-context';

/** Loading the plans makes any that is missing, and the server then fills in the list. */
function MissingPlan(): ReactElement {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const sync = useSyncContext();
  const { address } = useOpenList();
  const { data: weeks, error, isLoading, refresh } = usePlanWeeksResource();
  const state = weeks?.find(({ weekId }) => weekId === address.weekId)?.state;

  useEffect(() => {
    if (state === 'planned') void reloadList(sync, address);
  }, [address, state, sync]);

  if (error !== null) return <ErrorState error={error} onRetry={refresh} />;
  if (isLoading || state === 'planned') return <ListSkeleton rowCount={7} />;
  return (
    <EmptyState
      icon="calendar-clock-outline"
      title={t('empty.noPlanTitle')}
      message={t(state === 'no-offers' ? 'empty.noOffers' : 'empty.noPlan')}
      action={{
        variant: 'tonal',
        label: t('empty.openPlan'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
      }}
    />
  );
}

/** Says why the list has no lines from the plan. Renders nothing when it has some. */
export function EmptyList(): ReactElement | null {
  const { t } = useTranslation('shop');
  const hasPlan = useListView(({ shoppingDate }) => shoppingDate !== null);
  const hasLines = useListView(({ lines }) => lines.length > 0);
  if (hasLines) return null;
  return (
    <View className="px-4 pt-4">
      {hasPlan ? (
        <EmptyState
          icon="basket-check-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <MissingPlan />
      )}
    </View>
  );
}
