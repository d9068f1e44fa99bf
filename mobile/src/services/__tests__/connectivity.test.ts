import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { monitorConnectivity } from '../connectivity';

beforeEach(() => {
  jest.clearAllMocks();
  monitorConnectivity('https://api.kerteriz.example');
});

it.each([
  { isConnected: true, isInternetReachable: null, isOnline: true },
  { isConnected: true, isInternetReachable: false, isOnline: false },
  { isConnected: false, isInternetReachable: null, isOnline: false },
])('derives the online state %j', ({ isOnline, ...networkState }) => {
  const [reportNetworkState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  reportNetworkState(networkState);

  expect(onlineManager.isOnline()).toBe(isOnline);
});

it('reads the network state again on return to the foreground', () => {
  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  reportAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
