import { ApiError } from '@sparegryde/domain/api/errors';
import type { changeShoppingListEndpoint } from '@sparegryde/domain/api/shopping';
import type { ListAddress, StoredShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { applyCarryOver } from '@sparegryde/domain/shopping/carry-over';
import { isTick } from '@sparegryde/domain/shopping/entries';
import { mergeChanges } from '@sparegryde/domain/shopping/merge';
import { listShoppingWeekIds } from '@sparegryde/domain/shopping/weeks';
import { addWeeks, countWeeksBetween, getPlanningWeekId } from '@sparegryde/domain/week';
import type { Transaction } from '../../models/collection';
import {
  createShoppingList,
  findShoppingList,
  saveShoppingList,
} from '../../models/shopping-lists';
import { recordActiveWeek } from '../../models/streaks';
import type { UserContext } from '../../request-context';
import type { Controller } from '../../routes/route';
import { assertMembership } from './list-access';

async function loadList(
  { services: { database }, nowMs }: UserContext,
  address: ListAddress,
  transaction: Transaction,
): Promise<StoredShoppingList> {
  const list = await findShoppingList(database, address, transaction);
  if (list) return list;
  if (!listShoppingWeekIds(nowMs).includes(address.weekId)) {
    throw new ApiError('not-found', `shopping list does not exist (weekId=${address.weekId})`);
  }
  return createShoppingList(database, address, transaction);
}

/** A change on a Sunday, or one that syncs late, alters what is passed on to the later lists. */
async function listUpdatedLaterLists(
  { services: { database }, nowMs }: UserContext,
  changedList: StoredShoppingList,
  transaction: Transaction,
): Promise<StoredShoppingList[]> {
  const { householdId } = changedList;
  const laterWeekCount = countWeeksBetween(changedList.weekId, getPlanningWeekId(nowMs));
  const updatedLists: StoredShoppingList[] = [];
  for (let weekOffset = 1; weekOffset <= laterWeekCount; weekOffset += 1) {
    const weekId = addWeeks(changedList.weekId, weekOffset);
    const list = await findShoppingList(database, { householdId, weekId }, transaction);
    if (!list) continue;
    const updatedList = applyCarryOver(list, updatedLists.at(-1) ?? changedList);
    if (updatedList === list) break;
    updatedLists.push(updatedList);
  }
  return updatedLists;
}

export const changeShoppingList: Controller<typeof changeShoppingListEndpoint> = async (
  context,
  { changes, ...address },
) => {
  const { services, user, nowMs } = context;
  const { database, clock } = services;
  assertMembership(user, address);

  const result = await database.runTransaction(async (transaction) => {
    const storedList = await loadList(context, address, transaction);
    // The clock is read after the list, so that the limit is not before any stored `updatedAt`.
    const { list, refusals } = mergeChanges(storedList, changes, user.id, clock.now());
    const laterLists = await listUpdatedLaterLists(context, list, transaction);
    for (const updatedList of [list, ...laterLists]) {
      saveShoppingList(database, updatedList, transaction);
    }
    if (changes.some(({ edit }) => isTick(edit))) {
      recordActiveWeek(database, user.id, address.weekId, transaction);
    }
    return { list, refusals };
  });
  return { ...result, serverTime: nowMs };
};
