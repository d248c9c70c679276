import {
  changeShoppingListEndpoint,
  MAX_CHANGES_PER_REQUEST,
} from '@sparegryde/domain/api/shopping';
import {
  listChangeSchema,
  type ListChange,
  type ListEdit,
} from '@sparegryde/domain/schemas/shopping-change';
import type { ListAddress } from '@sparegryde/domain/schemas/shopping-list';
import { findEntry } from '@sparegryde/domain/shopping/entries';
import { createEmptyList } from '@sparegryde/domain/shopping/merge';
import { getErrorCode, type AppErrorCode } from '../app-error';
import {
  estimateServerTime,
  findCachedList,
  listQueuedChanges,
  overlayQueue,
  storeResponse,
  type SyncContext,
} from './sync-context';
import type { RefusedEdit } from './sync-state';

/** After any other failure, a lapsed subscription included, the changes stay queued. */
const REASON_BY_PERMANENT_ERROR: Partial<Record<AppErrorCode, RefusedEdit['reason']>> = {
  'membership-required': 'list-unavailable',
  'not-found': 'list-unavailable',
  'invalid-request': 'invalid',
  'payload-too-large': 'invalid',
};

/** Removes only the changes that were sent, so that one queued in the meantime stays. */
function dequeueChanges(
  { queueStore }: SyncContext,
  changes: readonly ListChange[],
  newRefusedEdits: RefusedEdit[],
): void {
  const { queuedChanges, refusedEdits } = queueStore.getState();
  const changeIds = new Set(changes.map(({ id }) => id));
  queueStore.setState({
    queuedChanges: queuedChanges.filter(({ change }) => !changeIds.has(change.id)),
    refusedEdits: [...refusedEdits, ...newRefusedEdits],
  });
}

function enqueueEdit(context: SyncContext, address: ListAddress, edit: ListEdit): void {
  const list = overlayQueue(context, findCachedList(context, address) ?? createEmptyList(address));
  // An edit must replace the state that the user saw, even when the clock estimate is behind.
  const seenUpdatedAt = findEntry(list.entries, edit)?.updatedAt ?? 0;
  const updatedAt = Math.max(Math.round(estimateServerTime(context)), seenUpdatedAt);
  // An invalid change would make the whole stored queue fail validation at the next start.
  const change = listChangeSchema.parse({ id: context.createId(), edit, updatedAt });
  const { queuedChanges } = context.queueStore.getState();
  context.queueStore.setState({ queuedChanges: [...queuedChanges, { address, change }] });
}

/** Rejects when the changes are to be sent again later. */
async function sendBatch(
  context: SyncContext,
  address: ListAddress,
  changes: ListChange[],
): Promise<void> {
  try {
    const sentAtMs = context.clock.now();
    const response = await context.api.call(changeShoppingListEndpoint, { ...address, changes });
    // The list is stored before the queue shrinks, so that no change is ever missing from both.
    storeResponse(context, response, sentAtMs);
    const refusedEdits = changes.flatMap(({ id, edit }) => {
      const refusal = response.refusals.find(({ changeId }) => changeId === id);
      return refusal ? [{ edit, reason: refusal.reason }] : [];
    });
    dequeueChanges(context, changes, refusedEdits);
  } catch (error) {
    const reason = REASON_BY_PERMANENT_ERROR[getErrorCode(error)];
    if (reason === undefined) throw error;
    if (reason === 'invalid' && changes.length > 1) {
      // Sending them one by one keeps the valid changes.
      for (const change of changes) await sendBatch(context, address, [change]);
    } else {
      dequeueChanges(
        context,
        changes,
        changes.map(({ edit }) => ({ edit, reason })),
      );
    }
  }
}

/** Sends the queue, oldest first, one request at a time. A failure is stored in `sendError`. */
export async function sendQueuedChanges(context: SyncContext): Promise<void> {
  const { queueStore, statusStore } = context;
  const findNextAddress = (): ListAddress | undefined =>
    queueStore.getState().queuedChanges[0]?.address;
  if (statusStore.getState().isSending || !findNextAddress()) return;

  statusStore.setState({ isSending: true });
  try {
    for (let address = findNextAddress(); address; address = findNextAddress()) {
      const changes = listQueuedChanges(context, address).map(({ change }) => change);
      await sendBatch(context, address, changes.slice(0, MAX_CHANGES_PER_REQUEST));
    }
    statusStore.setState({ isSending: false, sendError: null });
  } catch (error) {
    statusStore.setState({ isSending: false, sendError: error });
  }
}

/** Queues the edits, which shows them at once, and starts sending. */
export function submitEdits(
  context: SyncContext,
  address: ListAddress,
  edits: readonly ListEdit[],
): void {
  for (const edit of edits) enqueueEdit(context, address, edit);
  void sendQueuedChanges(context);
}
