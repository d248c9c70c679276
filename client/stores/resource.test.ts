import { z } from 'zod';
import { createFakeApi } from '../testing/fake-api';
import { createResource } from './resource';
import { unloadUserStores } from './user-store';

const api = createFakeApi();
const load = jest.fn<Promise<string>, []>();
const resource = createResource({
  name: 'text',
  schemaVersion: 1,
  schema: z.string(),
  load,
  maxEntryCount: 2,
});

/** Starts a refresh, and returns a function that completes it with `data`. */
function startRefresh(): (data: string) => Promise<void> {
  let resolveLoad: (data: string) => void;
  load.mockReturnValueOnce(new Promise((resolve) => (resolveLoad = resolve)));
  const refresh = resource.refresh(api);
  return (data) => {
    resolveLoad(data);
    return refresh;
  };
}

test('refresh keeps the cached data when load rejects', async () => {
  resource.setData('cached');
  load.mockRejectedValueOnce(new Error('Test failure'));

  await resource.refresh(api);

  expect(resource.getData()).toBe('cached');
});

test('refresh discards a response that arrives after that of a newer request', async () => {
  const completeOlder = startRefresh();
  const completeNewer = startRefresh();

  await completeNewer('newer');
  await completeOlder('older');

  expect(resource.getData()).toBe('newer');
});

test('refresh discards a response that arrives after setData', async () => {
  const complete = startRefresh();

  resource.setData('mutated');
  await complete('stale');

  expect(resource.getData()).toBe('mutated');
});

test('refresh discards a response that arrives after sign-out', async () => {
  const complete = startRefresh();

  unloadUserStores();
  await complete('previous user');

  expect(resource.getData()).toBeNull();
});

test('setData evicts the oldest entry beyond maxEntryCount', () => {
  const keys = ['first', 'second', 'third'];

  keys.forEach((key) => resource.setData(key, key));

  expect(keys.map((key) => resource.getData(key))).toEqual([null, 'second', 'third']);
});
