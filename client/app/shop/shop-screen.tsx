import { getListId } from '@sparegryde/domain/schemas/shopping-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { formatListText } from '../../components/shop/format-list-text';
import { ListProvider, useListView, useOpenList } from '../../components/shop/list-context';
import { ShoppingList } from '../../components/shop/shopping-list';
import { ErrorState } from '../../components/ui/error-state';
import { IconButton } from '../../components/ui/icon-button';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { LockedState } from '../../components/ui/locked-state';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { showErrorToast } from '../../components/ui/toast';
import { useDateFormat } from '../../hooks/use-date-format';
import { useFocusedKeepAwake } from '../../hooks/use-focused-keep-awake';
import { useLanguage } from '../../hooks/use-language';
import { useListPolling } from '../../hooks/use-list-polling';
import { useListAddress, useShoppingWeeks, useSyncContext } from '../../hooks/use-list-sync';
import { useResource } from '../../hooks/use-resource';
import { pollList } from '../../services/shopping/poll-list';
import { useIsOnline } from '../../stores/network-store';
import { usePlanWeeks } from '../../stores/plan-store';
import { profileResource, useIsPaid } from '../../stores/profile-store';
import { useListCacheStore, useSyncStatusStore } from '../../stores/shopping-stores';

function LockedShop(): ReactElement {
  const { t } = useTranslation('shop');
  const hasKeptList = useListCacheStore(({ lists }) => Object.keys(lists).length > 0);
  return (
    <Screen title={t('title')}>
      <LockedState
        icon="basket-outline"
        title={t('locked.title')}
        message={t(hasKeptList ? 'locked.keptMessage' : 'locked.message')}
        benefits={[t('locked.packs'), t('locked.live'), t('locked.offline')]}
      />
    </Screen>
  );
}

function useIsListCached(weekId: string): boolean {
  const listId = getListId(useListAddress(weekId));
  return useListCacheStore(({ lists }) => listId in lists);
}

function UnloadedList(): ReactElement {
  const sync = useSyncContext();
  const { address } = useOpenList();
  const error = useSyncStatusStore(({ pollErrors }) => pollErrors[getListId(address)]);
  if (!error) return <ListSkeleton rowCount={7} />;
  return <ErrorState error={error} onRetry={() => void pollList(sync, address)} />;
}

function ListScreen({ weekSwitch }: { weekSwitch: ReactNode }): ReactElement {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const { formatDateWithWeekday, formatWeekRange } = useDateFormat();
  const { address, getView } = useOpenList();
  const isCached = useIsListCached(address.weekId);
  const shoppingDate = useListView((view) => view.shoppingDate);
  const hasItems = useListView(({ totals }) => totals.itemCount > 0);
  useListPolling(address);

  function shareList(): void {
    Share.share({ message: formatListText(getView(), language) }).catch(showErrorToast);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={
        shoppingDate === null
          ? formatWeekRange(address.weekId)
          : t('pricesFor', { date: formatDateWithWeekday(shoppingDate) })
      }
      actions={
        hasItems && (
          <IconButton icon="share-variant-outline" label={t('share')} onPress={shareList} />
        )
      }
      toolbar={weekSwitch}
      isScrollable={!isCached}
    >
      {isCached ? <ShoppingList key={getListId(address)} /> : <UnloadedList />}
    </Screen>
  );
}

function PaidShop(): ReactElement {
  const { t } = useTranslation('shop');
  const { currentWeekId, planningWeekId } = useShoppingWeeks();
  const [chosenWeekId, setChosenWeekId] = useState<string | null>(null);
  const isOnline = useIsOnline();
  const canOpenPlanningWeek = useIsListCached(planningWeekId) || isOnline;
  const defaultWeekId = canOpenPlanningWeek ? planningWeekId : currentWeekId;
  const weekId = [currentWeekId, planningWeekId].find((id) => id === chosenWeekId) ?? defaultWeekId;
  useFocusedKeepAwake();
  // The profile names the members who tick, and one may have joined since it was loaded.
  useResource(profileResource);

  // A household whose first plan is next week's has no list for the week that is ending.
  const hasCurrentWeek = usePlanWeeks()?.some((week) => week.weekId === currentWeekId) ?? true;
  const weekSwitch = currentWeekId !== planningWeekId && hasCurrentWeek && (
    <SegmentedControl
      label={t('week.label')}
      options={[
        { value: currentWeekId, label: t('week.current') },
        { value: planningWeekId, label: t('week.next') },
      ]}
      value={weekId}
      onChange={setChosenWeekId}
    />
  );
  return (
    <ListProvider address={useListAddress(weekId)}>
      <ListScreen weekSwitch={weekSwitch} />
    </ListProvider>
  );
}

export function ShopScreen(): ReactElement {
  return useIsPaid() ? <PaidShop /> : <LockedShop />;
}
