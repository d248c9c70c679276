import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/empty-state';
import type { FilteredDeals } from './use-deal-filter';

/** Offers the smallest change of filter that gives results. */
export function NoDealsFound({ filteredDeals }: { filteredDeals: FilteredDeals }): ReactElement {
  const { t } = useTranslation('deals');
  const { filter, changeFilter, queryMatchCount } = filteredDeals;
  const hasOtherMatches = filter.query.trim() !== '' && queryMatchCount > 0;
  return (
    <EmptyState
      icon="tag-search-outline"
      title={t('noResults.title')}
      message={
        hasOtherMatches
          ? t('noResults.otherMatches', { count: queryMatchCount })
          : t('noResults.message')
      }
      action={{
        label: t(hasOtherMatches ? 'noResults.searchEverywhere' : 'noResults.showAll'),
        variant: 'tonal',
        onPress: () =>
          changeFilter({
            stores: 'all',
            category: null,
            query: hasOtherMatches ? filter.query : '',
          }),
      }}
    />
  );
}
