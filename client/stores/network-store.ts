import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}

export function getIsOnline(): boolean {
  return useNetworkStore.getState().isOnline;
}

/** Keeps the store in step with NetInfo. Returns a function that unsubscribes. */
export function synchronizeNetworkState(): () => void {
  // By default NetInfo polls a Google URL on iOS for `isInternetReachable`, which is not used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null until the first reading; a request is worth attempting until then.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    useNetworkStore.setState({ isOnline: isConnected !== false }),
  );
  // iOS reports no changes to a background app, and a stale `isOnline: false` blocks every request.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
