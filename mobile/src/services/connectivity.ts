import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the network and foreground state to React Query, and returns the function that stops it. */
export function monitorConnectivity(apiUrl: string): () => void {
  // The default reachability URL belongs to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
