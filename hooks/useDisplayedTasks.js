import { useMemo } from 'react';

import { useTaskQueueStore } from '../stores/taskQueueStore';
import { useAccount } from './useAccount';

/** @typedef {import('../api/tasks').ListedTask & {isQueued?: boolean}} DisplayedTask */

function applyQueuedUpdates(tasks, updates, user) {
  const changesByTaskId = new Map();
  for (const { taskId, changes } of updates) {
    changesByTaskId.set(taskId, { ...changesByTaskId.get(taskId), ...changes });
  }

  return tasks.flatMap((task) => {
    const { done, dismissed } = changesByTaskId.get(task.id) ?? {};
    if (dismissed) return [];
    if (done === undefined) return task;
    return {
      ...task,
      done,
      doneBy: done ? user.id : null,
      doneByName: done ? user.displayName : null,
      isQueued: true,
    };
  });
}

/**
 * Returns `tasks` as they will be once the server has applied the queued updates, so that no poll
 * reverts a tick.
 *
 * @param {import('../api/tasks').ListedTask[]} tasks
 * @returns {DisplayedTask[]}
 */
export function useDisplayedTasks(tasks) {
  const { user } = useAccount();
  const updates = useTaskQueueStore((state) => state.updates);
  return useMemo(
    () => (user ? applyQueuedUpdates(tasks, updates, user) : []),
    [tasks, updates, user],
  );
}
