import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import type { PrepDish } from '../schemas/prep-session';
import { createTestDish } from '../testing/prep-builders';
import { scaleActiveMin } from './prep-steps';
import { calculateSequentialMin, scheduleBatches } from './schedule';

function getStartMins(dishes: PrepDish[]): Record<string, number> {
  const { timeline } = scheduleBatches(dishes);
  return Object.fromEntries(timeline.map(({ stepId, startMin }) => [stepId, startMin]));
}

function createOvenDish(id: string, ovenTemperatureC: number): PrepDish {
  return createTestDish(id, [{ id: 'bake', equipment: 'oven', ovenTemperatureC, passiveMin: 30 }]);
}

const STEW = createTestDish('stew', [{ id: 'simmer', equipment: 'pot', passiveMin: 30 }]);
const SALAD = createTestDish('salad', [{ id: 'chop', activeMin: 20 }]);

test('scheduleBatches starts a hands-off pot step before other work', () => {
  expect(getStartMins([SALAD, STEW])).toEqual({ 'stew/simmer': 0, 'salad/chop': 2 });
});

test('scheduleBatches has the oven hot when the hands-on part of an oven step ends', () => {
  expect(getStartMins([createOvenDish('pie', 200)])).toEqual({ 'oven/200-0': 0, 'pie/bake': 9 });
});

test('scheduleBatches shares the oven between dishes at the same temperature', () => {
  const dishes = [createOvenDish('pie', 200), createOvenDish('gratin', 200)];
  expect(scheduleBatches(dishes).durationMin).toBe(11 + 2 + 30);
});

test('scheduleBatches preheats again after the last dish at another temperature', () => {
  const dishes = [createOvenDish('pie', 200), createOvenDish('cake', 180)];
  expect(scheduleBatches(dishes).durationMin).toBe(2 * (11 + 30));
});

test('scheduleBatches handles dishes that need two temperatures in opposite order', () => {
  const createTwoStageDish = (id: string, firstC: number, secondC: number): PrepDish =>
    createTestDish(id, [
      { id: 'first', equipment: 'oven', ovenTemperatureC: firstC, passiveMin: 10 },
      { id: 'second', equipment: 'oven', ovenTemperatureC: secondC, dependsOn: ['first'] },
    ]);
  const dishes = [createTwoStageDish('roast', 180, 220), createTwoStageDish('bread', 220, 180)];
  expect(Object.keys(getStartMins(dishes))).toEqual(
    expect.arrayContaining(['roast/second', 'bread/second']),
  );
});

test('scheduleBatches makes a fifth pot wait for a free burner', () => {
  const dishes = times(5, (index) =>
    createTestDish(`stew-${index}`, [{ id: 'simmer', equipment: 'pot', passiveMin: 30 }]),
  );
  expect(Object.values(getStartMins(dishes))).toEqual([0, 2, 4, 6, 32]);
});

test('scheduleBatches keeps a burner for a pot that waits for its next step', () => {
  const dishes = times(5, (index) =>
    createTestDish(`stew-${index}`, [
      { id: 'simmer', equipment: 'pot', passiveMin: 10 },
      { id: 'marinate', passiveMin: 60 },
      { id: 'combine', equipment: 'pot', dependsOn: ['simmer', 'marinate'] },
    ]),
  );
  const stepIds = Object.keys(getStartMins(dishes));
  const stepsBeforeFirstCombine = stepIds.slice(
    0,
    stepIds.findIndex((id) => id.endsWith('combine')),
  );
  expect(stepsBeforeFirstCombine.filter((id) => id.endsWith('simmer'))).toHaveLength(4);
});

test('scheduleBatches delays long work that would leave a finished pot unattended', () => {
  const pasta = createTestDish('pasta', [
    { id: 'boil', equipment: 'pot', passiveMin: 10 },
    { id: 'drain', dependsOn: ['boil'] },
  ]);
  expect(getStartMins([pasta, SALAD])).toEqual({
    'pasta/boil': 0,
    'pasta/drain': 12,
    'salad/chop': 14,
  });
});

test('scheduleBatches names a step that depends on itself', () => {
  const dish = createTestDish('loop', [{ id: 'stir', dependsOn: ['stir'] }]);
  expect(() => scheduleBatches([dish])).toThrow('stepId=loop/stir');
});

test.each([
  [2, 8],
  [4, 10],
  [12, 20],
])('scaleActiveMin scales 10 minutes for 4 portions to %i portions as %i', (portions, expected) => {
  expect(scaleActiveMin(10, { ...SALAD, portions })).toBe(expected);
});

test("calculateSequentialMin lets a dish's own steps overlap", () => {
  const dish = createTestDish('curry', [
    { id: 'boil-rice', equipment: 'pot', passiveMin: 20 },
    { id: 'fry', activeMin: 15 },
  ]);
  expect(calculateSequentialMin([dish, SALAD])).toBe(22 + 20);
});

test('calculateSequentialMin preheats once for two dishes at the same temperature', () => {
  const dishes = [createOvenDish('pie', 200), createOvenDish('gratin', 200)];
  expect(calculateSequentialMin(dishes)).toBe(11 + 30 + 2 + 30);
});
