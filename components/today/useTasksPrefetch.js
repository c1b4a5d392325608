import { useEffect } from 'react';

import { queryClient } from '../../api/queryClient';
import { tasksQuery } from '../../api/tasks';

/** Caches the task list whenever Today changes, so that Tasks is as current offline as Today. */
export function useTasksPrefetch(todayEtag) {
  useEffect(() => {
    if (todayEtag) queryClient.prefetchQuery(tasksQuery);
  }, [todayEtag]);
}
