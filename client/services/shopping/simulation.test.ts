import { HOUR_MS } from '@sparegryde/domain/clock';
import type { ListEdit } from '@sparegryde/domain/schemas/shopping-change';
import type { ShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { applyPlan } from '@sparegryde/domain/shopping/basis';
import { createSampleList, listLines } from '@sparegryde/domain/testing/sample-list';
import { createSamplePlan } from '@sparegryde/domain/testing/sample-plan';
import keyBy from 'lodash/keyBy';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { createListServer } from '../../testing/list-server';
import {
  createDevice,
  flushPromises,
  getVisibleList,
  restartDevice,
} from '../../testing/sync-device';
import { createUnreliableNetwork } from '../../testing/unreliable-network';
import { sendQueuedChanges, submitEdits } from './change-queue';
import { pollList } from './poll-list';

const OPERATION_COUNT = 1000;
const CLOCK_SKEWS_MS = [0, 2 * HOUR_MS, -3 * HOUR_MS, 47_000];
const PLANS = [
  createSamplePlan(),
  createSamplePlan({
    offers: [],
    recipeIds: { dinnerA: 'lentil-stew', dinnerD: 'beef-bolognese' },
  }),
];
const INITIAL_LIST = createSampleList(PLANS[0]);
const ADDRESS = { householdId: INITIAL_LIST.householdId, weekId: INITIAL_LIST.weekId };

interface SimulationResult {
  /** In the order in which the users made them. */
  edits: ListEdit[];
  changeIds: string[];
  appliedChangeIds: string[];
  serverList: ShoppingList;
  deviceLists: ShoppingList[];
}

function mapLastEdits(edits: ListEdit[]): Record<string, ListEdit> {
  return keyBy(edits, ({ kind, key }) => `${kind}/${key}`);
}

async function runSimulation(seed: number, hasClockJumps: boolean): Promise<SimulationResult> {
  const generator = xoroshiro128plus(seed);
  const drawIndex = (count: number): number => uniformInt(generator, 0, count - 1);
  const drawChance = (percentage: number): boolean => drawIndex(100) < percentage;
  const drawElement = <T>(elements: readonly T[]): T => elements[drawIndex(elements.length)] as T;

  let nowMs = Date.parse('2026-11-16T09:00:00Z');
  const server = createListServer(INITIAL_LIST, { now: () => nowMs });
  const network = createUnreliableNetwork(server);
  const edits: ListEdit[] = [];
  const changeIds: string[] = [];
  function createChangeId(): string {
    const changeId = `change-${changeIds.length}`;
    changeIds.push(changeId);
    return changeId;
  }
  const phones = CLOCK_SKEWS_MS.map((skewMs, index) => {
    const userId = `user-${index}`;
    const clock = { skewMs, now: (): number => nowMs + clock.skewMs };
    const device = createDevice({ api: network.createApi(userId), clock, userId });
    return { clock, device: { ...device, createId: createChangeId } };
  });

  function drawEdit(list: ShoppingList): ListEdit {
    const { id, product, isTicked } = drawElement(listLines(list));
    const itemId = `item-${drawIndex(30)}`;
    const tick: ListEdit = { kind: 'tick', key: id, value: isTicked ? null : product };
    const otherEdit = drawElement<ListEdit>([
      { kind: 'own-item', key: itemId, value: drawChance(25) ? null : `name ${drawIndex(1000)}` },
      { kind: 'own-item-tick', key: itemId, value: drawChance(50) || null },
      {
        kind: 'at-home',
        key: product.ingredientId,
        value: drawChance(50) ? null : 1 + drawIndex(200),
      },
      { kind: 'staple', key: 'rapeseed-oil', value: drawChance(50) || null },
      {
        kind: 'dinner-club',
        key: 'chicken-curry',
        value: drawChance(50) ? null : 4 + drawIndex(37),
      },
    ]);
    return drawChance(50) ? tick : otherEdit;
  }

  /** Handles one packet, chosen at random. A packet that is put back arrives again later. */
  async function movePacket(): Promise<void> {
    const [packet] = network.packets.splice(drawIndex(network.packets.length), 1);
    if (drawChance(25)) packet?.drop();
    else packet?.deliver();
    if (packet && drawChance(20)) network.packets.push(packet);
    await flushPromises();
  }

  async function deliverAllPackets(): Promise<void> {
    while (network.packets.length > 0) {
      network.packets.shift()?.deliver();
      await flushPromises();
    }
  }

  async function synchronizeReliably(): Promise<void> {
    await deliverAllPackets();
    for (const { device } of phones) void sendQueuedChanges(device);
    await deliverAllPackets();
    for (const { device } of phones) void pollList(device, ADDRESS);
    await deliverAllPackets();
  }

  await synchronizeReliably();
  while (edits.length < OPERATION_COUNT) {
    nowMs += 1 + drawIndex(5000);
    const phone = drawElement(phones);
    const edit = drawEdit(getVisibleList(phone.device, ADDRESS));
    edits.push(edit);
    submitEdits(phone.device, ADDRESS, [edit]);

    if (drawChance(40)) void pollList(drawElement(phones).device, ADDRESS);
    if (drawChance(4)) {
      const stoppedDevice = phone.device;
      phone.device = restartDevice(stoppedDevice);
      // A process that has ended sends nothing more, though its last request may still arrive.
      stoppedDevice.queueStore.setState({ queuedChanges: [] });
    }
    if (drawChance(2)) server.list = applyPlan(server.list, drawElement(PLANS));
    if (hasClockJumps && drawChance(3)) phone.clock.skewMs = drawIndex(8 * HOUR_MS) - 4 * HOUR_MS;
    for (let moveCount = drawIndex(6); moveCount > 0 && network.packets.length > 0; moveCount--) {
      await movePacket();
    }
  }
  await synchronizeReliably();

  const { appliedChangeIds } = server.list;
  const deviceLists = phones.map(({ device }) => getVisibleList(device, ADDRESS));
  return { edits, changeIds, appliedChangeIds, serverList: server.list, deviceLists };
}

describe.each([
  { seed: 1, hasClockJumps: false },
  { seed: 2, hasClockJumps: false },
  { seed: 3, hasClockJumps: true },
])(
  '4 phones and 1,000 operations with seed=$seed, hasClockJumps=$hasClockJumps',
  ({ seed, hasClockJumps }) => {
    let result: SimulationResult;
    beforeAll(async () => {
      result = await runSimulation(seed, hasClockJumps);
    });

    test('every phone ends with the server’s list', () => {
      for (const list of result.deviceLists) expect(result.serverList).toMatchObject(list);
    });

    test('the server applies every change exactly once', () => {
      expect([...result.appliedChangeIds].sort()).toEqual([...result.changeIds].sort());
    });

    // After a clock jump, a phone's estimate of the server's time is wrong until its next response.
    if (!hasClockJumps) {
      test('every key ends with the edit that was made last', () => {
        expect(mapLastEdits(result.serverList.entries.map(({ edit }) => edit))).toEqual(
          mapLastEdits(result.edits),
        );
      });
    }
  },
);
