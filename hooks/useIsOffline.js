import { selectIsOffline, useConnectivityStore } from '../stores/connectivityStore';

/** True while the device has no network or the server is unreachable. */
export function useIsOffline() {
  return useConnectivityStore(selectIsOffline);
}
