import { z } from 'zod';
import type { ApiClient } from '../services/api/api-client';
import { createTransientUserStore, createUserStore } from './user-store';

const DEFAULT_KEY = 'default';
const DEFAULT_MAX_ENTRY_COUNT = 12;

interface ResourceOptions<Data> {
  name: string;
  /** Cached data of another version is discarded and loaded again. */
  schemaVersion: number;
  schema: z.ZodType<Data>;
  load: (api: ApiClient, key: string) => Promise<NoInfer<Data>>;
  /** The number of keys to keep; the entry written longest ago is evicted first. */
  maxEntryCount?: number;
}

interface RequestState {
  /** Identifies the one request whose result may still be stored. */
  pendingRequest: symbol | null;
  error: unknown;
}

const IDLE_REQUEST_STATE: RequestState = { pendingRequest: null, error: null };

/** Server data that is cached for the signed-in user. `key` selects among variants, such as weeks. */
export interface Resource<Data> {
  useData(key?: string): Data | null;
  /** Returns the error of the latest request, or null. */
  useError(key?: string): unknown;
  getData(key?: string): Data | null;
  getIsLoading(key?: string): boolean;
  /** Stores the result of a mutation and discards the response of any pending request. */
  setData(data: Data, key?: string): void;
  /** Deletes the data of every key and discards the responses of pending requests. */
  clear(): void;
  /** Never rejects: a failure is reported by `useError`, and the cached data is kept. */
  refresh(api: ApiClient, key?: string): Promise<void>;
}

export function createResource<Data>(options: ResourceOptions<Data>): Resource<Data> {
  const { name, schemaVersion, schema, load, maxEntryCount = DEFAULT_MAX_ENTRY_COUNT } = options;
  const useCacheStore = createUserStore<{ entries: { key: string; data: Data }[] }>({
    name,
    schemaVersion,
    schema: z.object({ entries: z.array(z.object({ key: z.string(), data: schema })) }),
    initialState: { entries: [] },
  });
  const useRequestStore = createTransientUserStore<Record<string, RequestState>>({});

  function selectData(state: ReturnType<typeof useCacheStore.getState>, key: string): Data | null {
    return state.entries.find((entry) => entry.key === key)?.data ?? null;
  }

  function getPendingRequest(key: string): symbol | null {
    return useRequestStore.getState()[key]?.pendingRequest ?? null;
  }

  function setData(data: Data, key = DEFAULT_KEY): void {
    const cache = useCacheStore.getState();
    // `load` may return the cached object to report that nothing changed, which saves a disk write.
    if (data !== selectData(cache, key)) {
      const otherEntries = cache.entries.filter((entry) => entry.key !== key);
      useCacheStore.setState({ entries: [{ key, data }, ...otherEntries].slice(0, maxEntryCount) });
    }
    useRequestStore.setState({ [key]: IDLE_REQUEST_STATE });
  }

  async function refresh(api: ApiClient, key = DEFAULT_KEY): Promise<void> {
    const request = Symbol(name);
    useRequestStore.setState({ [key]: { pendingRequest: request, error: null } });
    try {
      const data = await load(api, key);
      if (getPendingRequest(key) === request) setData(data, key);
    } catch (error) {
      if (getPendingRequest(key) === request) {
        useRequestStore.setState({ [key]: { pendingRequest: null, error } });
      }
    }
  }

  return {
    useData: (key = DEFAULT_KEY) => useCacheStore((state) => selectData(state, key)),
    useError: (key = DEFAULT_KEY) => useRequestStore((state) => state[key]?.error ?? null),
    getData: (key = DEFAULT_KEY) => selectData(useCacheStore.getState(), key),
    getIsLoading: (key = DEFAULT_KEY) => getPendingRequest(key) !== null,
    setData,
    clear() {
      useCacheStore.setState({ entries: [] });
      useRequestStore.setState({}, true);
    },
    refresh,
  };
}
