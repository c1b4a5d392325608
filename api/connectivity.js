import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { selectIsOffline, useConnectivityStore } from '../stores/connectivityStore';
import { apiClient } from './client';

const PROBE_INTERVAL_MS = 5000;

/** Any response, a 401 included, makes the client's interceptor mark the server as reachable. */
function probeUnreachableServer() {
  if (useConnectivityStore.getState().isServerReachable || !focusManager.isFocused()) return;
  apiClient.get('/me').catch(() => {});
}

function handleNetworkChange({ isConnected }) {
  // isConnected is null while the state is unknown.
  useConnectivityStore.setState({ isDeviceConnected: isConnected !== false });
  probeUnreachableServer();
}

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === 'active');
  // iOS delivers no network events to an app in the background.
  if (appState === 'active') refresh();
}

/** Reports connectivity and foreground state to TanStack Query. Returns a function that stops. */
export function startConnectivityMonitor() {
  // By default NetInfo polls a Google URL on iOS. Only the reachability of our server matters.
  configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromStore = useConnectivityStore.subscribe((state) =>
    onlineManager.setOnline(!selectIsOffline(state)),
  );
  const unsubscribeFromNetwork = addEventListener(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const probeTimer = setInterval(probeUnreachableServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
