import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const CLOCK_CHECK_INTERVAL_MS = 5000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, CLOCK_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The result of `getValue`, which reads the clock. Renders again when that result changes. */
export function useClockValue(getValue) {
  return useSyncExternalStore(subscribeToClock, getValue);
}
