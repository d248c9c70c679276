import { pollShoppingListEndpoint } from '@sparegryde/domain/api/shopping';
import { getListId, type ListAddress } from '@sparegryde/domain/schemas/shopping-list';
import without from 'lodash/without';
import { findCachedList, storeResponse, type SyncContext } from './sync-context';

/**
 * Loads the list if it has changed, unless a poll of it is in flight. Never rejects: a failure is
 * stored in `pollErrors`, and the cached list stays.
 */
export async function pollList(context: SyncContext, address: ListAddress): Promise<void> {
  const { api, clock, statusStore } = context;
  const listId = getListId(address);
  if (statusStore.getState().pollingListIds.includes(listId)) return;
  statusStore.setState({ pollingListIds: [...statusStore.getState().pollingListIds, listId] });

  let pollError: unknown = null;
  try {
    const revision = findCachedList(context, address)?.revision ?? 0;
    const sentAtMs = clock.now();
    const response = await api.call(pollShoppingListEndpoint, { ...address, revision });
    storeResponse(context, response, sentAtMs);
  } catch (error) {
    pollError = error;
  }
  const { pollingListIds, pollErrors } = statusStore.getState();
  statusStore.setState({
    pollingListIds: without(pollingListIds, listId),
    pollErrors: { ...pollErrors, [listId]: pollError },
  });
}
