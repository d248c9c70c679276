import { useState } from 'react';
import { getErrorCode } from '../../services/app-error';

type Action = () => Promise<void>;

interface RecentSignIn {
  /** Runs `action`, and keeps it as `blockedAction` when it is refused for a sign-in that is too old. */
  runAction: (action: Action) => Promise<void>;
  blockedAction: Action | null;
}

export function useRecentSignIn(): RecentSignIn {
  const [blocked, setBlocked] = useState<{ action: Action } | null>(null);

  async function runAction(action: Action): Promise<void> {
    try {
      await action();
    } catch (error) {
      if (getErrorCode(error) !== 'recent-sign-in-required') throw error;
      setBlocked({ action });
    }
  }

  return { runAction, blockedAction: blocked?.action ?? null };
}
