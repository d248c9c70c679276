import { useState } from 'react';
import { useAction } from './use-action';

interface Submission<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  /** The failure of the latest attempt, or null. */
  error: unknown;
  clearError: () => void;
}

/** Like `useAction`, for a form or a sheet that shows a failure in place instead of as a toast. */
export function useSubmission<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Submission<Args> {
  const [error, setError] = useState<unknown>(null);
  const { run, isPending } = useAction((...args: Args) => {
    setError(null);
    return action(...args);
  }, setError);
  return { run, isPending, error, clearError: () => setError(null) };
}
