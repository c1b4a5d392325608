import { useEffect } from 'react';

import { startTaskSync } from '../../api/taskSync';

/** Sends queued task updates, whichever screen is open. */
export function TaskSyncHost() {
  useEffect(() => startTaskSync(), []);
  return null;
}
