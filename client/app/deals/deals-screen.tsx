import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DealBrowser } from '../../components/deals/deal-browser';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { Screen } from '../../components/ui/screen';
import { useResource } from '../../hooks/use-resource';
import { dealsResource } from '../../stores/deals-store';

export function DealsScreen(): ReactElement {
  const { t } = useTranslation('deals');
  const { data, error, isLoading, isRefreshing, refresh } = useResource(dealsResource);

  if (data !== null && data.deals.length > 0) {
    return (
      <DealBrowser
        weekDeals={data}
        hasRefreshFailed={error !== null}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    );
  }

  return (
    <Screen title={t('title')} onRefresh={refresh} isRefreshing={isRefreshing}>
      {isLoading && <ListSkeleton rowCount={8} />}
      {error !== null && <ErrorState error={error} onRetry={refresh} />}
      {data !== null && error === null && (
        <EmptyState
          icon="tag-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: 'refresh', onPress: refresh }}
        />
      )}
    </Screen>
  );
}
