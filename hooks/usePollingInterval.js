import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const POLLING_INTERVAL_MS = 3000;

/** A `refetchInterval`: 3 s while the screen is focused and the app is in the foreground. */
export function usePollingInterval() {
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return isScreenFocused && isInForeground ? POLLING_INTERVAL_MS : false;
}
