import {
  getListId,
  storedShoppingListSchema,
  type ListAddress,
  type StoredShoppingList,
} from '@sparegryde/domain/schemas/shopping-list';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { applyPlan } from '@sparegryde/domain/shopping/basis';
import { applyCarryOver } from '@sparegryde/domain/shopping/carry-over';
import { createEmptyList, removeEditor } from '@sparegryde/domain/shopping/merge';
import { addWeeks } from '@sparegryde/domain/week';
import sortBy from 'lodash/sortBy.js';
import { defineCollection, readQuery, type Database, type Transaction } from './collection';

export const shoppingListCollection = defineCollection('shoppingLists', storedShoppingListSchema);

export function findShoppingList(
  database: Database,
  address: ListAddress,
  transaction?: Transaction,
): Promise<StoredShoppingList | undefined> {
  return shoppingListCollection.find(database, getListId(address), transaction);
}

/** Returns the household's lists, oldest week first. */
export async function listShoppingLists(
  database: Database,
  householdId: string,
): Promise<StoredShoppingList[]> {
  return sortBy(
    await shoppingListCollection.findAllBy(database, 'householdId', householdId),
    'weekId',
  );
}

/** Only last week's list is still in use, so older ones are searched outside the transaction. */
async function findPreviousList(
  database: Database,
  { householdId, weekId }: ListAddress,
  transaction: Transaction,
): Promise<StoredShoppingList | undefined> {
  const lastWeekAddress = { householdId, weekId: addWeeks(weekId, -1) };
  const lastWeekList = await findShoppingList(database, lastWeekAddress, transaction);
  if (lastWeekList) return lastWeekList;
  const lists = await listShoppingLists(database, householdId);
  return lists.findLast((list) => list.weekId < weekId);
}

/** Returns an unsaved list that holds what the household's latest earlier list passes on. */
export async function createShoppingList(
  database: Database,
  address: ListAddress,
  transaction: Transaction,
): Promise<StoredShoppingList> {
  const previousList = await findPreviousList(database, address, transaction);
  const list = { ...createEmptyList(address), revision: 1 };
  return previousList ? applyCarryOver(list, previousList) : list;
}

export function saveShoppingList(
  database: Database,
  list: StoredShoppingList,
  transaction: Transaction,
): void {
  const editorIds = [...new Set(list.entries.flatMap(({ updatedBy }) => updatedBy ?? []))];
  const reference = shoppingListCollection.getDocumentReference(database, getListId(list));
  transaction.set(reference, { ...list, editorIds });
}

/** Reads the plan's list, and returns the function that makes it follow `plan`. */
export async function prepareShoppingListUpdate(
  database: Database,
  plan: WeekPlan,
  transaction: Transaction,
): Promise<() => void> {
  const address = { householdId: plan.userId, weekId: plan.weekId };
  const list =
    (await findShoppingList(database, address, transaction)) ??
    (await createShoppingList(database, address, transaction));
  return () => saveShoppingList(database, applyPlan(list, plan), transaction);
}

/** Removes the user's id from the lists of every household that the user has been a member of. */
export function removeUserFromShoppingLists(database: Database, userId: string): Promise<void> {
  const query = shoppingListCollection
    .getReference(database)
    .where('editorIds', 'array-contains', userId);
  return database.runTransaction(async (transaction) => {
    for (const list of await readQuery(query, transaction)) {
      saveShoppingList(database, removeEditor(list, userId), transaction);
    }
  });
}
