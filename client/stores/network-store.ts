import NetInfo from '@react-native-community/netinfo';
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
  // `isConnected` is null until the first reading; a request is worth attempting until then.
  return NetInfo.addEventListener(({ isConnected }) =>
    useNetworkStore.setState({ isOnline: isConnected !== false }),
  );
}
