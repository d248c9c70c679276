import { stores } from '@sparegryde/catalog/stores';
import type { ListEdit } from '@sparegryde/domain/schemas/shopping-change';
import type { ListAddress, ShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { buildListView, type ListView } from '@sparegryde/domain/shopping/list-view';
import { createEmptyList } from '@sparegryde/domain/shopping/merge';
import isEqual from 'lodash/isEqual';
import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useSyncContext } from '../../hooks/use-list-sync';
import { submitEdits } from '../../services/shopping/change-queue';
import {
  findCachedList,
  overlayQueue,
  type SyncContext,
} from '../../services/shopping/sync-context';
import type { QueuedChange } from '../../services/shopping/sync-state';
import { useChangeQueueStore, useListCacheStore } from '../../stores/shopping-stores';

interface OpenList {
  address: ListAddress;
  /** Returns the server's list with the queued changes on top. */
  getList(): ShoppingList;
  getView(): ListView;
  editList(...edits: ListEdit[]): void;
}

const ListContext = createContext<OpenList | null>(null);

function openList(sync: SyncContext, address: ListAddress): OpenList {
  const emptyList = createEmptyList(address);
  let snapshot: {
    serverList: ShoppingList;
    queuedChanges: QueuedChange[];
    list: ShoppingList;
    view: ListView;
  } | null = null;

  /** Builds the view once per change, however many rows read it. */
  function getSnapshot(): { list: ShoppingList; view: ListView } {
    const serverList = findCachedList(sync, address) ?? emptyList;
    const { queuedChanges } = sync.queueStore.getState();
    if (snapshot?.serverList !== serverList || snapshot.queuedChanges !== queuedChanges) {
      const list = overlayQueue(sync, serverList);
      snapshot = { serverList, queuedChanges, list, view: buildListView(list, stores) };
    }
    return snapshot;
  }

  return {
    address,
    getList: () => getSnapshot().list,
    getView: () => getSnapshot().view,
    editList: (...edits) => submitEdits(sync, address, edits),
  };
}

function subscribeToList(onChange: () => void): () => void {
  const unsubscribeFromCache = useListCacheStore.subscribe(onChange);
  const unsubscribeFromQueue = useChangeQueueStore.subscribe(onChange);
  return () => {
    unsubscribeFromCache();
    unsubscribeFromQueue();
  };
}

export function ListProvider({
  address,
  children,
}: PropsWithChildren<{ address: ListAddress }>): ReactElement {
  const sync = useSyncContext();
  const list = useMemo(() => openList(sync, address), [sync, address]);
  return <ListContext value={list}>{children}</ListContext>;
}

export function useOpenList(): OpenList {
  const list = useContext(ListContext);
  if (list === null) throw new Error('useOpenList requires a ListProvider');
  return list;
}

/** Renders again only when the selection differs by value, so a tick leaves other rows alone. */
export function useListView<Selection>(
  select: (view: ListView, list: ShoppingList) => Selection,
): Selection {
  const { getView, getList } = useOpenList();
  const previousRef = useRef<{ selection: Selection } | null>(null);
  return useSyncExternalStore(subscribeToList, () => {
    const selection = select(getView(), getList());
    if (previousRef.current === null || !isEqual(previousRef.current.selection, selection)) {
      previousRef.current = { selection };
    }
    return previousRef.current.selection;
  });
}
