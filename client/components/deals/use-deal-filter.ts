import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { createDealSearch } from '@sparegryde/domain/deals/search-deals';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import { STORE_IDS, type StoreId } from '@sparegryde/domain/schemas/store';
import sortBy from 'lodash/sortBy';
import { useDeferredValue, useMemo, useState } from 'react';
import { useProfile } from '../../stores/profile-store';
import type { DealContext } from './use-deal-context';

const searchDeals = createDealSearch(ingredientMap);

export interface DealFilter {
  query: string;
  stores: 'household' | 'all' | StoreId;
  category: OfferCategory | null;
}

export interface FilteredDeals {
  filter: DealFilter;
  changeFilter(changes: Partial<DealFilter>): void;
  /** The stores that `filter.stores` stands for. */
  storeIds: readonly StoreId[];
  deals: Deal[];
  /** The number of deals that match the query in any store and category. */
  queryMatchCount: number;
}

export function useHouseholdStoreIds(): readonly StoreId[] {
  return useProfile().settings?.storeIds ?? STORE_IDS;
}

/** Planned deals come first and ended ones last; the server's order holds otherwise. */
export function useDealFilter(
  allDeals: readonly Deal[],
  { today, isPlanned }: DealContext,
): FilteredDeals {
  const [filter, setFilter] = useState<DealFilter>({
    query: '',
    stores: 'household',
    category: null,
  });
  const householdStoreIds = useHouseholdStoreIds();
  const { stores, category } = filter;
  // Typing stays responsive while the list catches up.
  const query = useDeferredValue(filter.query);

  const storeIds = useMemo(() => {
    if (stores === 'household') return householdStoreIds;
    return stores === 'all' ? STORE_IDS : [stores];
  }, [stores, householdStoreIds]);

  const queryMatches = useMemo(() => {
    const plannedFirstDeals = sortBy(allDeals, (deal) => !isPlanned(deal));
    return sortBy(searchDeals(plannedFirstDeals, query), (deal) => deal.validTo < today);
  }, [allDeals, isPlanned, query, today]);

  const deals = useMemo(
    () =>
      queryMatches.filter(
        (deal) =>
          storeIds.includes(deal.storeId) && (category === null || deal.category === category),
      ),
    [queryMatches, storeIds, category],
  );

  return {
    filter,
    changeFilter: (changes) => setFilter((currentFilter) => ({ ...currentFilter, ...changes })),
    storeIds,
    deals,
    queryMatchCount: queryMatches.length,
  };
}
