import { pollShoppingListEndpoint } from '@sparegryde/domain/api/shopping';
import { getListId, type ListAddress } from '@sparegryde/domain/schemas/shopping-list';
import omit from 'lodash/omit';
import { findCachedList, storeResponse, type SyncContext } from './sync-context';

async function requestList(context: SyncContext, address: ListAddress): Promise<void> {
  const revision = findCachedList(context, address)?.revision ?? 0;
  const sentAtMs = context.clock.now();
  const response = await context.api.call(pollShoppingListEndpoint, { ...address, revision });
  storeResponse(context, response, sentAtMs);
}

/**
 * Loads the list if it has changed, or joins the poll that is in flight. Never rejects: a failure
 * is stored in `pollErrors`, and the cached list stays.
 */
export function pollList(context: SyncContext, address: ListAddress): Promise<void> {
  const { statusStore } = context;
  const listId = getListId(address);
  const pendingPoll = statusStore.getState().pendingPolls[listId];
  if (pendingPoll) return pendingPoll;

  function finishPoll(error: unknown): void {
    const { pendingPolls, pollErrors } = statusStore.getState();
    statusStore.setState({
      pendingPolls: omit(pendingPolls, listId),
      pollErrors: { ...pollErrors, [listId]: error },
    });
  }

  const poll = requestList(context, address).then(() => finishPoll(null), finishPoll);
  statusStore.setState({
    pendingPolls: { ...statusStore.getState().pendingPolls, [listId]: poll },
  });
  return poll;
}

/** Polls after any poll in flight, whose response may predate the change that prompted this call. */
export async function reloadList(context: SyncContext, address: ListAddress): Promise<void> {
  await context.statusStore.getState().pendingPolls[getListId(address)];
  await pollList(context, address);
}
