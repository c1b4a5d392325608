import { matchQuery } from '@tanstack/react-query';

import { clearQueue } from '../stores/createQueueStore';
import { useTaskQueueStore } from '../stores/taskQueueStore';
import { updateCachedBody } from './conditionalGet';
import { queryClient } from './queryClient';
import { startQueueSync } from './queueSync';
import { registerSessionCleanup } from './session';
import { tasksQuery, updateTask } from './tasks';
import { todayQuery } from './today';

registerSessionCleanup(() => clearQueue(useTaskQueueStore));

/** Today and Tasks, even while they first load, and any other cached response that lists tasks. */
function findTaskQueries() {
  return queryClient.getQueryCache().findAll({
    predicate: (query) =>
      Array.isArray(query.state.data?.tasks) ||
      [todayQuery, tasksQuery].some(({ queryKey }) => matchQuery({ queryKey }, query)),
  });
}

function replaceTask(tasks, savedTask, { dismissed }) {
  if (dismissed) return tasks.filter((task) => task.id !== savedTask.id);
  return tasks.map((task) => (task.id === savedTask.id ? savedTask : task));
}

async function sendTaskUpdate({ taskId, changes }) {
  const savedTask = await updateTask(taskId, changes);
  const updateBody = (body) => ({ ...body, tasks: replaceTask(body.tasks, savedTask, changes) });
  await Promise.all(
    findTaskQueries().map(({ queryKey }) => updateCachedBody(queryKey, updateBody)),
  );
}

/** Sends queued ticks and task dismissals. Returns a function that stops. */
export function startTaskSync() {
  return startQueueSync({
    queueStore: useTaskQueueStore,
    sendUpdate: sendTaskUpdate,
    describeRejection: ({ taskTitle }) => `Couldn’t update “${taskTitle}”.`,
  });
}
