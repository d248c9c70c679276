import { getPlansEndpoint } from '@sparegryde/domain/api/plan';
import { getProfileEndpoint } from '@sparegryde/domain/api/profile';
import {
  changeShoppingListEndpoint,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import type { ListEdit } from '@sparegryde/domain/schemas/shopping-change';
import type { ShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ShoppingLine } from '@sparegryde/domain/shopping/lines';
import { createChange, createTickEdit, listLines } from '@sparegryde/domain/testing/sample-list';
import { prepareShoppingListUpdate } from '@sparegryde/server/models/shopping-lists';
import { TEST_START_MS, TEST_WEEK_ID, type TestBackend, type TestUser } from './test-backend';

export interface TestFamily {
  owner: TestUser;
  member: TestUser;
}

export async function createFamily(backend: TestBackend): Promise<TestFamily> {
  const owner = await backend.createUser({ tier: 'family', displayName: 'Ida' });
  const member = await backend.createUser({ ownerUserId: owner.userId, displayName: 'Jonas' });
  return { owner, member };
}

/** Updates the list as a write of `plan` does, for tests that need fixed dishes. */
export function applyPlanToList(
  { services: { database } }: TestBackend,
  plan: WeekPlan,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const writeList = await prepareShoppingListUpdate(database, plan, transaction);
    writeList();
  });
}

export async function getList(user: TestUser, weekId = TEST_WEEK_ID): Promise<ShoppingList> {
  const { householdId } = await user.call(getProfileEndpoint, {});
  const { list } = await user.call(pollShoppingListEndpoint, { householdId, weekId, revision: 0 });
  if (!list) throw new Error(`no list exists for weekId=${weekId}`);
  return list;
}

/** Makes the week's plan if it is missing, and returns the lines of its list. */
export async function getLines(user: TestUser, weekId = TEST_WEEK_ID): Promise<ShoppingLine[]> {
  await user.call(getPlansEndpoint, {});
  return listLines(await getList(user, weekId));
}

export async function sendEdits(
  user: TestUser,
  edits: ListEdit[],
  weekId = TEST_WEEK_ID,
): Promise<ShoppingList> {
  const { householdId } = await user.call(getProfileEndpoint, {});
  const changes = edits.map((edit) => createChange(edit, TEST_START_MS));
  return (await user.call(changeShoppingListEndpoint, { householdId, weekId, changes })).list;
}

export function tickLine(
  user: TestUser,
  line: ShoppingLine,
  weekId = TEST_WEEK_ID,
): Promise<ShoppingList> {
  return sendEdits(user, [createTickEdit(line)], weekId);
}
