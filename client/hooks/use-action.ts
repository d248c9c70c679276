import { useRef, useState } from 'react';
import { showErrorToast } from '../components/ui/toast';

interface Action<Args extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
}

/** Wraps a request that the user starts: tracks its progress and reports a failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Args> {
  const [isPending, setIsPending] = useState(false);
  // State lags one render behind, which would let a double tap through.
  const isPendingRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
