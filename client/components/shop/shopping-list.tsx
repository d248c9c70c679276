import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { OwnItem } from '@sparegryde/domain/shopping/entries';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncContext } from '../../hooks/use-list-sync';
import { sendQueuedChanges } from '../../services/shopping/change-queue';
import { pollList } from '../../services/shopping/poll-list';
import { RefreshControl } from '../ui/refresh-control';
import { EmptyList } from './empty-list';
import { AisleHeader, OwnItemsHeader, StoreHeader } from './group-headers';
import { LeftoverSuggestion } from './leftover-suggestion';
import { LineRow } from './line-row';
import { LineSheet } from './line-sheet';
import { useListView, useOpenList } from './list-context';
import { createListRows, type ListRow } from './list-rows';
import { ListSections } from './list-sections';
import { OwnItemRow } from './own-item-row';
import { AddItemSheet, EditItemSheet } from './own-item-sheets';
import { RefusalNotice } from './refusal-notice';
import { StapleCheck } from './staple-check';
import { SyncBanner } from './sync-banner';
import { TotalsFooter } from './totals-footer';

/** Near the top, a new own item scrolls into view; further down, the visible rows stay in place. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 10 };

/** What is settled at home, before the stores. */
function ListHeader(): ReactElement {
  return (
    <View className="gap-3 px-4">
      <LeftoverSuggestion />
      <StapleCheck />
    </View>
  );
}

function ListFooter(): ReactElement {
  return (
    <>
      <EmptyList />
      <ListSections />
    </>
  );
}

export function ShoppingList(): ReactElement {
  const sync = useSyncContext();
  const { address } = useOpenList();
  const rows = useListView(createListRows);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [detailedLineId, setDetailedLineId] = useState<string | null>(null);
  const [editedItem, setEditedItem] = useState<OwnItem | null>(null);
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | null>(null);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([sendQueuedChanges(sync), pollList(sync, address)]);
    setIsRefreshing(false);
  }

  const renderRow = useCallback(({ item: row }: ListRenderItemInfo<ListRow>): ReactElement => {
    function editItem(item: OwnItem): void {
      setEditedItem(item);
      setOpenSheet('edit');
    }
    switch (row.type) {
      case 'own-header':
        return <OwnItemsHeader />;
      case 'store-header':
        return <StoreHeader storeId={row.storeId} />;
      case 'aisle-header':
        return <AisleHeader aisle={row.aisle} />;
      case 'own-item':
        return <OwnItemRow itemId={row.id} position={row.position} onEdit={editItem} />;
      case 'line':
        return (
          <LineRow lineId={row.id} position={row.position} onOpenDetails={setDetailedLineId} />
        );
    }
  }, []);

  return (
    <>
      <View className="flex-1">
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          ListHeaderComponent={ListHeader}
          ListFooterComponent={ListFooter}
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshList} />}
        />
        {/* These float over the list, so that no row moves when they appear. */}
        <View pointerEvents="box-none" className="absolute inset-x-4 bottom-2 gap-2">
          <RefusalNotice />
          <SyncBanner />
        </View>
      </View>
      <TotalsFooter onAddItem={() => setOpenSheet('add')} />
      <AddItemSheet isVisible={openSheet === 'add'} onClose={() => setOpenSheet(null)} />
      {editedItem && (
        <EditItemSheet
          key={`${editedItem.id}/${editedItem.name}`}
          item={editedItem}
          isVisible={openSheet === 'edit'}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {detailedLineId !== null && (
        <LineSheet lineId={detailedLineId} onClose={() => setDetailedLineId(null)} />
      )}
    </>
  );
}
