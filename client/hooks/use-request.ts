import { useEffect, useState } from 'react';

interface RequestResult<Data> {
  data: Data | null;
  error: unknown;
}

const PENDING_RESULT = { data: null, error: null };

/**
 * Loads data that is too short-lived to cache, on mount and whenever `load` changes. `data` and
 * `error` are both null while the request is pending.
 */
export function useRequest<Data>(
  load: () => Promise<Data>,
): RequestResult<Data> & { retry: () => void } {
  const [result, setResult] = useState<RequestResult<Data>>(PENDING_RESULT);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    setResult(PENDING_RESULT);
    load().then(
      (data) => isCurrent && setResult({ data, error: null }),
      (error: unknown) => isCurrent && setResult({ data: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return { ...result, retry: () => setAttemptCount((count) => count + 1) };
}
