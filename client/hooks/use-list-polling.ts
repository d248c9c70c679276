import { useFocusEffect } from '@react-navigation/native';
import { POLL_INTERVAL_MS } from '@sparegryde/domain/api/shopping';
import type { ListAddress } from '@sparegryde/domain/schemas/shopping-list';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { pollList } from '../services/shopping/poll-list';
import { useSyncContext } from './use-list-sync';

/** Polls the list while the screen is focused and the app is in the foreground. */
export function useListPolling(address: ListAddress): void {
  const sync = useSyncContext();
  useFocusEffect(
    useCallback(() => {
      function pollInForeground(): void {
        if (AppState.currentState !== 'background') void pollList(sync, address);
      }
      pollInForeground();
      const intervalId = setInterval(pollInForeground, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [address, sync]),
  );
}
