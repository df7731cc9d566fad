import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells react-query when the backend is reachable and when the app is in the foreground. */
export function startConnectivityMonitor(baseUrl: string): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3000,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // isInternetReachable is null while a probe is in flight.
    if (isConnected === false) onlineManager.setOnline(false);
    else if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** Probes the backend now instead of at the next interval. */
export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
