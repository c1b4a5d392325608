import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function selectIsOffline({ isDeviceConnected, isServerReachable }) {
  return !isDeviceConnected || !isServerReachable;
}
