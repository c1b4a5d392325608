import { useState } from 'react';

import { useTheme } from './useTheme';

/**
 * Props for a RefreshControl whose spinner shows for a pull, and never for a background poll.
 *
 * @param {() => Promise<unknown>} refetch
 */
export function usePullToRefresh(refetch) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.raisedSurface,
  };
}
