import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { synchronizeNetworkState } from './network-store';

beforeEach(() => jest.clearAllMocks());

test("synchronizeNetworkState disables NetInfo's reachability requests", () => {
  synchronizeNetworkState();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test('synchronizeNetworkState refreshes NetInfo when the app becomes active', () => {
  synchronizeNetworkState();
  const handleAppStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  handleAppStateChange?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
