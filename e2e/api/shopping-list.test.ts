import { getStreakEndpoint } from '@sparegryde/domain/api/history';
import {
  getPlansEndpoint,
  getSwapAlternativesEndpoint,
  swapDishEndpoint,
} from '@sparegryde/domain/api/plan';
import {
  changeShoppingListEndpoint,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import { listOwnItems } from '@sparegryde/domain/shopping/entries';
import {
  createChange,
  createTickEdit,
  getLine,
  listLines,
} from '@sparegryde/domain/testing/sample-list';
import { createSamplePlan } from '@sparegryde/domain/testing/sample-plan';
import { getTimestamp } from '@sparegryde/domain/week';
import { listActiveWeekIds } from '@sparegryde/server/models/streaks';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { expect, onTestFinished, test } from 'vitest';
import { startCountingBackend } from '../benchmarks/count-reads';
import { startScopedBackend } from '../support/scoped-backend';
import {
  applyPlanToList,
  createFamily,
  getLines,
  getList,
  sendEdits,
  tickLine,
} from '../support/shopping';
import { TEST_START_MS, TEST_WEEK_ID } from '../support/test-backend';

const NEXT_WEEK_ID = '2027-W03';
const SUNDAY_MS = getTimestamp('2027-01-17', 10);
const NEXT_TUESDAY_MS = getTimestamp('2027-01-19', 10);
const ITEM_EDIT = { kind: 'own-item', key: 'item', value: 'bleer' } as const;
const ITEM_TICK = { kind: 'own-item-tick', key: 'item', value: true } as const;

test('pollShoppingList returns an empty list before a plan exists', async () => {
  const user = await (await startScopedBackend()).createUser({ tier: 'pro' });
  expect(await getList(user)).toMatchObject({ basis: null, entries: [] });
});

test('pollShoppingList returns no list and costs two reads when the revision is current', async () => {
  const backend = await startCountingBackend();
  onTestFinished(() => backend.stop());
  const user = await backend.createUser({ tier: 'pro' });
  const { householdId, weekId, revision } = await getList(user);
  const previousReadCount = backend.getReadCount();
  const { list } = await user.call(pollShoppingListEndpoint, { householdId, weekId, revision });
  expect({ list, readCount: backend.getReadCount() - previousReadCount }).toEqual({
    list: null,
    readCount: 2,
  });
});

test('pollShoppingList gives the server’s time to a phone that asks for a wrong week', async () => {
  const user = await (await startScopedBackend()).createUser({ tier: 'pro' });
  const request = { householdId: user.userId, weekId: '2031-W20', revision: 0 };
  const { list, serverTime } = await user.call(pollShoppingListEndpoint, request);
  expect(list).toBeNull();
  expect(serverTime).toBeGreaterThanOrEqual(TEST_START_MS);
});

test('a new plan gives a list with the plan’s total', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const { weeks } = await user.call(getPlansEndpoint, {});
  expect(sumBy(listLines(await getList(user)), 'product.lineOre')).toBe(weeks[0]?.plan?.totalOre);
});

test('swapDish keeps every ticked line and its price', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const lines = (await getLines(user)).slice(0, 30);
  await sendEdits(user, lines.map(createTickEdit));
  const slot = { weekId: TEST_WEEK_ID, position: 'dinnerA' } as const;
  const { alternatives } = await user.call(getSwapAlternativesEndpoint, slot);
  await user.call(swapDishEndpoint, { ...slot, recipeId: alternatives[0]?.recipeId ?? '' });

  const tickedLines = (await getLines(user)).filter(({ isTicked }) => isTicked);
  expect(sortBy(tickedLines, 'id').map(createTickEdit)).toEqual(
    sortBy(lines, 'id').map(createTickEdit),
  );
});

test('changeShoppingList records which member ticked', async () => {
  const backend = await startScopedBackend();
  const { owner, member } = await createFamily(backend);
  await applyPlanToList(backend, createSamplePlan({ userId: owner.userId, weekId: TEST_WEEK_ID }));
  await tickLine(member, getLine(await getList(member), 'rice'));
  expect(getLine(await getList(owner), 'rice')).toMatchObject({
    isTicked: true,
    tickedBy: member.userId,
  });
});

test('changeShoppingList applies a repeated request once', async () => {
  const user = await (await startScopedBackend()).createUser({ tier: 'pro' });
  const request = {
    householdId: user.userId,
    weekId: TEST_WEEK_ID,
    changes: [createChange(ITEM_EDIT)],
  };
  const { list } = await user.call(changeShoppingListEndpoint, request);
  expect((await user.call(changeShoppingListEndpoint, request)).list).toEqual(list);
});

test('changeShoppingList keeps every change of simultaneous requests', async () => {
  const { owner, member } = await createFamily(await startScopedBackend());
  await getList(owner);
  await Promise.all(
    times(4, (index) =>
      sendEdits(index % 2 ? owner : member, [{ ...ITEM_EDIT, key: `item-${index}` }]),
    ),
  );
  expect(listOwnItems(await getList(owner))).toHaveLength(4);
});

test('a tick counts toward the streak of the member who ticked and no other', async () => {
  const { owner, member } = await createFamily(await startScopedBackend());
  await sendEdits(owner, [ITEM_EDIT]);
  await sendEdits(member, [ITEM_TICK]);
  expect(
    await Promise.all([member, owner].map((user) => user.call(getStreakEndpoint, {}))),
  ).toMatchObject([{ current: 1 }, { current: 0 }]);
});

test('a tick that syncs in the next week counts toward the list’s week', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser({ tier: 'pro' });
  await sendEdits(user, [ITEM_EDIT]);
  backend.setTime(NEXT_TUESDAY_MS);
  await sendEdits(user, [ITEM_TICK]);
  expect(await listActiveWeekIds(backend.services.database, user.userId)).toEqual([TEST_WEEK_ID]);
});

test('a new week’s list has the unticked own items of the previous list', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser({ tier: 'pro' });
  await sendEdits(user, [ITEM_EDIT]);
  backend.setTime(NEXT_TUESDAY_MS);
  expect(listOwnItems(await getList(user, NEXT_WEEK_ID))).toMatchObject([{ name: 'bleer' }]);
});

test('an own item that is added to the ending week reaches the next week’s existing list', async () => {
  const user = await (await startScopedBackend({ nowMs: SUNDAY_MS })).createUser({ tier: 'pro' });
  await getList(user, NEXT_WEEK_ID);
  await sendEdits(user, [ITEM_EDIT]);
  expect(listOwnItems(await getList(user, NEXT_WEEK_ID))).toMatchObject([{ name: 'bleer' }]);
});

test('a new week’s list has the leftovers of last week’s ticked dry goods', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser({ tier: 'pro' });
  await applyPlanToList(backend, createSamplePlan({ userId: user.userId, weekId: TEST_WEEK_ID }));
  await tickLine(user, getLine(await getList(user), 'rice'));
  await applyPlanToList(backend, createSamplePlan({ userId: user.userId, weekId: NEXT_WEEK_ID }));
  expect((await getList(user, NEXT_WEEK_ID)).carryOver.leftovers).toMatchObject([
    { ingredientId: 'rice' },
  ]);
});
