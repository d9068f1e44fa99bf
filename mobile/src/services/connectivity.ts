import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Feeds the network and foreground state to React Query, and returns the function that stops it. */
export function monitorConnectivity(apiUrl: string): () => void {
  // The default URL and Android's native check both probe Google, which says nothing about whether the API is reachable.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no network change to a suspended app.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
