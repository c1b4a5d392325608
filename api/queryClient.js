import { QueryClient } from '@tanstack/react-query';

// networkMode 'always' makes an offline request fail at once instead of pausing. A failed query
// runs again on reconnection, on focus, on the next poll or from "Try again".
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: 'always',
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: Infinity },
  },
});

/**
 * Refetches the mounted queries and marks the rest stale. One write can change Today, Tasks,
 * Inbox and several details, so no mutation keeps its own list of affected keys.
 */
export function refreshQueries() {
  return queryClient.invalidateQueries();
}
