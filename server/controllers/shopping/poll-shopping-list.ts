import type { pollShoppingListEndpoint } from '@sparegryde/domain/api/shopping';
import type { ListAddress, StoredShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { listShoppingWeekIds } from '@sparegryde/domain/shopping/weeks';
import type { Database } from '../../models/collection';
import {
  createShoppingList,
  findShoppingList,
  saveShoppingList,
} from '../../models/shopping-lists';
import type { Controller } from '../../routes/route';
import { assertMembership } from './list-access';

function ensureShoppingList(database: Database, address: ListAddress): Promise<StoredShoppingList> {
  return database.runTransaction(async (transaction) => {
    const existingList = await findShoppingList(database, address, transaction);
    if (existingList) return existingList;

    const list = await createShoppingList(database, address, transaction);
    saveShoppingList(database, list, transaction);
    return list;
  });
}

export const pollShoppingList: Controller<typeof pollShoppingListEndpoint> = async (
  { services: { database }, user, nowMs },
  { revision, ...address },
) => {
  assertMembership(user, address);
  let list = await findShoppingList(database, address);
  if (!list && listShoppingWeekIds(nowMs).includes(address.weekId)) {
    list = await ensureShoppingList(database, address);
  }
  return { serverTime: nowMs, list: list && list.revision !== revision ? list : null };
};
