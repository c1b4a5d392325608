import { useMemo } from 'react';

import { applyDismissal } from '../../api/today';
import { useDismissalQueueStore } from '../../stores/dismissalQueueStore';

/**
 * Returns `day` as it will be once the server has applied the queued dismissals.
 *
 * @param {import('../../api/today').Today | undefined} day
 */
export function useDisplayedDay(day) {
  const dismissals = useDismissalQueueStore((state) => state.updates);
  return useMemo(() => day && dismissals.reduce(applyDismissal, day), [day, dismissals]);
}
