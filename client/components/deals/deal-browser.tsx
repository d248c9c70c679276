import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { getStore } from '@sparegryde/catalog/stores';
import type { WeekDeals } from '@sparegryde/domain/api/deals';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import { getWeekNumber } from '@sparegryde/domain/week';
import intersection from 'lodash/intersection';
import sumBy from 'lodash/sumBy';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshControl } from '../ui/refresh-control';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';
import { DealFilterChips } from './deal-filter-chips';
import { DealNotices } from './deal-notices';
import { DealRow } from './deal-row';
import { NoDealsFound } from './no-deals-found';
import { useDealContext } from './use-deal-context';
import { useDealFilter } from './use-deal-filter';

/** A new filter should show its first result, not keep the old rows in view. */
const VISIBLE_CONTENT_POSITION = { disabled: true };

interface DealBrowserProps {
  weekDeals: WeekDeals;
  hasRefreshFailed: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The Deals tab once there are deals: search, filters, notices and the list. */
export function DealBrowser(props: DealBrowserProps): ReactElement {
  const { weekDeals, hasRefreshFailed, isRefreshing, onRefresh } = props;
  const { t } = useTranslation('deals');
  const context = useDealContext(weekDeals.weekId);
  const filteredDeals = useDealFilter(weekDeals.deals, context);
  const { filter, changeFilter, storeIds, deals } = filteredDeals;
  const listRef = useRef<FlashListRef<Deal>>(null);
  useScrollToTop(listRef);

  function changeQuery(query: string): void {
    changeFilter({ query });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const countText =
    filter.stores === 'household' || filter.stores === 'all'
      ? t(`count.${filter.stores}`, { count: deals.length })
      : t('count.store', { count: deals.length, store: getStore(filter.stores).name });
  const lockedPriceCount = sumBy(storeIds, (storeId) => weekDeals.lockedPriceCounts[storeId] ?? 0);
  const isBrowsingAll = filter.query === '' && filter.category === null;
  const weekText = t('week', { number: getWeekNumber(weekDeals.weekId) });

  return (
    <Screen
      title={t('title')}
      subtitle={`${weekText} · ${countText}`}
      isScrollable={false}
      toolbar={<SearchField label={t('search')} value={filter.query} onChangeText={changeQuery} />}
    >
      <FlashList
        ref={listRef}
        data={deals}
        keyExtractor={(deal) => deal.id}
        renderItem={({ item, index }) => (
          <DealRow
            deal={item}
            today={context.today}
            isPlanned={context.isPlanned(item)}
            isFirst={index === 0}
            isLast={index === deals.length - 1}
          />
        )}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        ListHeaderComponent={
          <View>
            <View className="pb-2">
              <DealFilterChips filter={filter} onChange={changeFilter} />
            </View>
            <DealNotices
              missingStoreIds={intersection(storeIds, weekDeals.missingStoreIds)}
              lockedPriceCount={isBrowsingAll ? lockedPriceCount : 0}
              hasRefreshFailed={hasRefreshFailed}
              onRetry={onRefresh}
            />
          </View>
        }
        ListEmptyComponent={<NoDealsFound filteredDeals={filteredDeals} />}
        ListFooterComponent={
          deals.length > 0 ? (
            <Text variant="caption" className="px-8 py-5 text-center">
              {t('disclaimer')}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}
