import { useState } from 'react';
import { useAction } from './use-action';

export interface OptimisticToggle {
  value: boolean;
  toggle: () => void;
}

/** Shows the new value while `save` is pending, and `savedValue` again when it has settled. */
export function useOptimisticToggle(
  savedValue: boolean,
  save: (value: boolean) => Promise<void>,
): OptimisticToggle {
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const { run } = useAction(async () => {
    setPendingValue(!savedValue);
    await save(!savedValue).finally(() => setPendingValue(null));
  });
  return { value: pendingValue ?? savedValue, toggle: run };
}
