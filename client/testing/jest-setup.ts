import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { toast } from 'sonner-native';
import { loadDeviceStores } from '../stores/device-store';
import { useNetworkStore } from '../stores/network-store';
import { unloadUserStores } from '../stores/user-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: () => () => undefined,
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// No layout pass runs under Jest, so FlashList is given a viewport tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// sonner-native passes dependency arrays to Reanimated's hooks, which logs a warning per toast.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(async () => {
  toast.dismiss();
  unloadUserStores();
  await AsyncStorage.clear();
  await loadDeviceStores();
  useNetworkStore.setState({ isOnline: true });
});
