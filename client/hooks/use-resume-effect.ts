import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useNetworkStore } from '../stores/network-store';

/** Calls `onResume` when the app returns to the foreground and when the connection returns. */
export function useResumeEffect(onResume: () => void): void {
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleResume();
    });
    const unsubscribeFromNetwork = useNetworkStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) handleResume();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, []);
}
