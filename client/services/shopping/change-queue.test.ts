import {
  changeShoppingListEndpoint,
  MAX_CHANGES_PER_REQUEST,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import { HOUR_MS } from '@sparegryde/domain/clock';
import type { ListEdit } from '@sparegryde/domain/schemas/shopping-change';
import { listOwnItems, listTickedIngredientIds } from '@sparegryde/domain/shopping/entries';
import {
  applyEdits,
  createSampleList,
  createTickEdit,
  getLine,
} from '@sparegryde/domain/testing/sample-list';
import times from 'lodash/times';
import { createFakeApi, type FakeApi } from '../../testing/fake-api';
import { createListServer, type ListServer } from '../../testing/list-server';
import {
  createDevice,
  flushPromises,
  getVisibleList,
  restartDevice,
} from '../../testing/sync-device';
import { AppError } from '../app-error';
import { sendQueuedChanges, submitEdits } from './change-queue';
import { pollList, reloadList } from './poll-list';
import type { SyncContext } from './sync-context';

const LIST = createSampleList();
const ADDRESS = { householdId: LIST.householdId, weekId: LIST.weekId };
const ITEM_EDIT = { kind: 'own-item', key: 'item', value: 'bleer' } as const;

type Phone = SyncContext & { api: FakeApi };

let nowMs: number;
let server: ListServer;

beforeEach(() => {
  nowMs = Date.parse('2026-11-16T09:00:00Z');
  server = createListServer(LIST, { now: () => nowMs });
});

/** Returns a phone that has loaded the list. */
async function createPhone(userId = 'ida', skewMs = 0): Promise<Phone> {
  const api = createFakeApi();
  server.connect(api, userId);
  const phone = { ...createDevice({ api, userId, clock: { now: () => nowMs + skewMs } }), api };
  await pollList(phone, ADDRESS);
  return phone;
}

function createTick(ingredientId: string): ListEdit {
  return createTickEdit(getLine(LIST, ingredientId));
}

function createUntick(ingredientId: string): ListEdit {
  return { ...createTick(ingredientId), value: null };
}

async function editList(phone: SyncContext, ...edits: ListEdit[]): Promise<void> {
  nowMs += 1000;
  submitEdits(phone, ADDRESS, edits);
  await flushPromises();
}

function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  const deferred = { promise: Promise.resolve(), resolve: (): void => undefined };
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

test('three ticks stay ticked when the reply to an earlier poll arrives after them', async () => {
  const phone = await createPhone();
  server.list = applyEdits(server.list, ITEM_EDIT);
  const responseDelay = createDeferred();
  phone.api.setHandler(pollShoppingListEndpoint, async (request) => {
    const staleResponse = server.handlePoll(request);
    await responseDelay.promise;
    return staleResponse;
  });
  const poll = pollList(phone, ADDRESS);
  for (const ingredientId of ['rice', 'oats', 'onion'])
    await editList(phone, createTick(ingredientId));
  responseDelay.resolve();
  await poll;
  expect(listTickedIngredientIds(getVisibleList(phone, ADDRESS))).toEqual([
    'rice',
    'oats',
    'onion',
  ]);
});

test('pollList sends no request while one is in flight', async () => {
  const phone = await createPhone();
  await Promise.all([pollList(phone, ADDRESS), pollList(phone, ADDRESS)]);
  expect(phone.api.getRequests(pollShoppingListEndpoint).map(({ revision }) => revision)).toEqual([
    0, 1,
  ]);
});

test('reloadList gets a change that was made after the poll in flight was answered', async () => {
  const phone = await createPhone();
  void pollList(phone, ADDRESS);
  server.list = applyEdits(server.list, ITEM_EDIT);
  await reloadList(phone, ADDRESS);
  expect(listOwnItems(getVisibleList(phone, ADDRESS))).toHaveLength(1);
});

test('pollList keeps the cached list when the request times out', async () => {
  const phone = await createPhone();
  phone.api.setFailure(pollShoppingListEndpoint, 'timeout');
  await pollList(phone, ADDRESS);
  expect(getVisibleList(phone, ADDRESS).basis).toEqual(LIST.basis);
});

test('a pending tick stays on top of a newer list from a poll', async () => {
  const phone = await createPhone();
  phone.api.setFailure(changeShoppingListEndpoint, 'timeout');
  await editList(phone, createTick('rice'));
  await editList(await createPhone('bo'), createTick('oats'));
  await pollList(phone, ADDRESS);
  expect(listTickedIngredientIds(getVisibleList(phone, ADDRESS))).toEqual(['oats', 'rice']);
});

test('an offline untick outlasts a restart and syncs as unticked', async () => {
  const phone = await createPhone();
  await editList(phone, createTick('rice'));
  phone.api.setFailure(changeShoppingListEndpoint, 'offline');
  await editList(phone, createUntick('rice'));

  const restartedPhone = restartDevice(phone);
  expect(listTickedIngredientIds(getVisibleList(restartedPhone, ADDRESS))).toEqual([]);
  server.connect(phone.api, phone.userId);
  await sendQueuedChanges(restartedPhone);
  expect(listTickedIngredientIds(server.list)).toEqual([]);
});

test('a tick that is made while the queue is being sent reaches the server', async () => {
  const phone = await createPhone();
  const responseDelay = createDeferred();
  phone.api.setHandler(changeShoppingListEndpoint, async (request) => {
    await responseDelay.promise;
    return server.handleChanges(request, phone.userId);
  });
  await editList(phone, createTick('rice'));
  await editList(phone, createTick('oats'));
  responseDelay.resolve();
  await flushPromises();
  expect(listTickedIngredientIds(server.list)).toEqual(['rice', 'oats']);
});

test('an item whose request is retried after a restart is one row on both phones', async () => {
  const [phone, otherPhone] = [await createPhone(), await createPhone('bo')];
  phone.api.setHandler(changeShoppingListEndpoint, (request) => {
    server.handleChanges(request, phone.userId);
    throw new AppError('timeout', 'The response was lost');
  });
  await editList(phone, ITEM_EDIT);

  const restartedPhone = restartDevice(phone);
  server.connect(phone.api, phone.userId);
  await sendQueuedChanges(restartedPhone);
  await pollList(otherPhone, ADDRESS);
  expect(
    [restartedPhone, otherPhone].map(
      (device) => listOwnItems(getVisibleList(device, ADDRESS)).length,
    ),
  ).toEqual([1, 1]);
});

test('the later edit wins over an earlier one from a phone whose clock is two hours fast', async () => {
  const fastPhone = await createPhone('ida', 2 * HOUR_MS);
  fastPhone.api.setFailure(changeShoppingListEndpoint, 'offline');
  await editList(fastPhone, createTick('rice'), createUntick('rice'));
  await editList(await createPhone('bo'), createTick('rice'));

  nowMs += 1000;
  server.connect(fastPhone.api, fastPhone.userId);
  await sendQueuedChanges(fastPhone);
  expect(listTickedIngredientIds(server.list)).toEqual(['rice']);
});

test('an untick replaces the tick that the user saw when the phone’s time estimate is behind', async () => {
  await editList(await createPhone('bo'), createTick('rice'));
  const phone = await createPhone();
  phone.queueStore.setState({ clockOffsetMs: -HOUR_MS });
  await editList(phone, createUntick('rice'));
  expect(listTickedIngredientIds(server.list)).toEqual([]);
});

test('sendQueuedChanges splits a long queue into requests within the limit', async () => {
  const phone = await createPhone();
  await editList(
    phone,
    ...times(MAX_CHANGES_PER_REQUEST + 1, (index) => ({ ...ITEM_EDIT, key: `item-${index}` })),
  );
  expect(listOwnItems(server.list)).toHaveLength(MAX_CHANGES_PER_REQUEST + 1);
});

test('sendQueuedChanges reports an invalid change and sends the others', async () => {
  const phone = await createPhone();
  phone.api.setHandler(changeShoppingListEndpoint, (request) => {
    if (request.changes.some(({ edit }) => edit.kind === 'own-item')) {
      throw new AppError('invalid-request', 'The edit is not accepted');
    }
    return server.handleChanges(request, phone.userId);
  });
  await editList(phone, ITEM_EDIT, createTick('rice'));
  expect(phone.queueStore.getState().refusedEdits).toEqual([
    { edit: ITEM_EDIT, reason: 'invalid' },
  ]);
  expect(listTickedIngredientIds(server.list)).toEqual(['rice']);
});

test('sendQueuedChanges never moves a change for a former household to the current list', async () => {
  const phone = await createPhone();
  phone.api.setHandler(changeShoppingListEndpoint, (request) => {
    if (request.householdId !== ADDRESS.householdId) {
      throw new AppError('membership-required', 'The user has left the household');
    }
    return server.handleChanges(request, phone.userId);
  });
  submitEdits(phone, { ...ADDRESS, householdId: 'former-household' }, [createTick('oats')]);
  await editList(phone, createTick('rice'));
  expect(phone.queueStore.getState().refusedEdits).toMatchObject([{ reason: 'list-unavailable' }]);
  expect(listTickedIngredientIds(server.list)).toEqual(['rice']);
});

test.each(['paid-tier-required', 'internal', 'rate-limited', 'unauthenticated'] as const)(
  'sendQueuedChanges keeps the queue after the error %s',
  async (code) => {
    const phone = await createPhone();
    phone.api.setFailure(changeShoppingListEndpoint, code);
    await editList(phone, createTick('rice'));
    expect(phone.queueStore.getState().queuedChanges).toHaveLength(1);
  },
);
