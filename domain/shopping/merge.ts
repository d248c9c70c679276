import type { ListChange, ListEdit, Refusal } from '../schemas/shopping-change';
import {
  MAX_ENTRY_COUNT,
  MAX_OWN_ITEM_COUNT,
  type ListAddress,
  type ListEntry,
  type ShoppingList,
  type StoredShoppingList,
} from '../schemas/shopping-list';
import { findEntry, listOwnItems } from './entries';

/** An older change that is sent again is still decided by its `updatedAt`. */
const MAX_APPLIED_CHANGE_ID_COUNT = 1000;

export interface MergeResult {
  /** Keeps its revision when no change was new. */
  list: StoredShoppingList;
  refusals: Refusal[];
}

export function createEmptyList({ householdId, weekId }: ListAddress): StoredShoppingList {
  return {
    schemaVersion: 1,
    householdId,
    weekId,
    revision: 0,
    basis: null,
    carryOver: { untickedItems: [], leftovers: [] },
    entries: [],
    appliedChangeIds: [],
    editorIds: [],
  };
}

/** Last write wins. At equal times `entry` wins, which keeps one device's changes in order. */
function mergeEntry(entries: ListEntry[], entry: ListEntry): ListEntry[] {
  const currentEntry = findEntry(entries, entry.edit);
  if (!currentEntry) return [...entries, entry];
  if (currentEntry.updatedAt > entry.updatedAt) return entries;
  return entries.map((otherEntry) => (otherEntry === currentEntry ? entry : otherEntry));
}

export function findRefusalReason(list: ShoppingList, edit: ListEdit): Refusal['reason'] | null {
  if (list.entries.length >= MAX_ENTRY_COUNT && !findEntry(list.entries, edit)) return 'list-full';
  if (edit.value === null) return null;
  if (edit.kind === 'own-item') {
    const otherItems = listOwnItems(list).filter(({ id }) => id !== edit.key);
    return otherItems.length >= MAX_OWN_ITEM_COUNT ? 'list-full' : null;
  }
  if (edit.kind === 'dinner-club') {
    const hasDish = list.basis?.dishes.some(({ recipeId }) => recipeId === edit.key);
    return hasDish ? null : 'dish-removed';
  }
  return null;
}

/** Returns the list as the device shows it: the server's copy with the unsent changes on top. */
export function overlayChanges(
  list: ShoppingList,
  changes: readonly ListChange[],
  userId: string,
): ShoppingList {
  const entries = changes.reduce(
    (mergedEntries, { edit, updatedAt }) =>
      mergeEntry(mergedEntries, { edit, updatedAt, updatedBy: userId }),
    list.entries,
  );
  return { ...list, entries };
}

/** The server's merge: applies each change once, in order, and never with a time after `nowMs`. */
export function mergeChanges(
  storedList: StoredShoppingList,
  changes: readonly ListChange[],
  userId: string,
  nowMs: number,
): MergeResult {
  let list = storedList;
  const refusals: Refusal[] = [];
  for (const { id, edit, updatedAt } of changes) {
    if (list.appliedChangeIds.includes(id)) continue;
    const reason = findRefusalReason(list, edit);
    if (reason !== null) {
      refusals.push({ changeId: id, reason });
      continue;
    }
    const entry = { edit, updatedAt: Math.min(updatedAt, nowMs), updatedBy: userId };
    list = {
      ...list,
      revision: storedList.revision + 1,
      entries: mergeEntry(list.entries, entry),
      appliedChangeIds: [...list.appliedChangeIds, id].slice(-MAX_APPLIED_CHANGE_ID_COUNT),
    };
  }
  return { list, refusals };
}

/** Keeps the user's ticks and items, but not who made them. */
export function removeEditor(list: StoredShoppingList, userId: string): StoredShoppingList {
  const entries = list.entries.map((entry) =>
    entry.updatedBy === userId ? { ...entry, updatedBy: null } : entry,
  );
  return { ...list, revision: list.revision + 1, entries };
}
