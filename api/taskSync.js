// Sends queued task updates to the server, one at a time and in order.
import { focusManager, matchQuery, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../stores/sessionStore';
import { clearTaskQueue, dequeueTaskUpdate, useTaskQueueStore } from '../stores/taskQueueStore';
import { showToast } from '../stores/toastStore';
import { queryClient } from './queryClient';
import { registerSessionCleanup } from './session';
import { tasksQuery, updateTask } from './tasks';
import { todayQuery } from './today';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

registerSessionCleanup(clearTaskQueue);

/** The delay before the next attempt, after `failureCount` consecutive failures. */
export function getRetryDelay(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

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

async function cacheSavedTask({ queryKey }, savedTask, changes) {
  // A poll that started before the update would restore the old state.
  await queryClient.cancelQueries({ queryKey });
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (data) {
    // The ETag no longer describes the edited body, so the next poll must be unconditional.
    const { etag, ...body } = data;
    const tasks = replaceTask(body.tasks, savedTask, changes);
    queryClient.setQueryData(queryKey, { ...body, tasks }, { updatedAt: dataUpdatedAt });
  } else {
    queryClient.invalidateQueries({ queryKey });
  }
}

/** Resolves when the server has accepted or rejected `update`; rejects if it needs a retry. */
async function sendUpdate(update) {
  const { taskId, taskTitle, changes } = update;
  try {
    const savedTask = await updateTask(taskId, changes);
    await Promise.all(findTaskQueries().map((query) => cacheSavedTask(query, savedTask, changes)));
  } catch (error) {
    const isRejected = error.status >= 400 && error.status < 500;
    if (!isRejected) throw error;
    // After a 401 or 403, the session module has cleared the queue and shown its own notice.
    if (useTaskQueueStore.getState().updates.includes(update)) {
      showToast(`Couldn’t update “${taskTitle}”. ${error.message}`, 'warning');
    }
  }
  dequeueTaskUpdate(update);
}

/** Restores the stored queue and keeps sending it. Returns a function that stops. */
export function startTaskSync() {
  let isStopped = false;
  let isSending = false;
  let retryTimer;

  function getNextUpdate() {
    const isSignedIn = useSessionStore.getState().status === 'signedIn';
    return isSignedIn && !isStopped ? useTaskQueueStore.getState().updates[0] : undefined;
  }

  function scheduleRetry() {
    const failureCount = useTaskQueueStore.getState().failureCount + 1;
    useTaskQueueStore.setState({ failureCount });
    retryTimer = setTimeout(flushQueue, getRetryDelay(failureCount));
  }

  async function flushQueue() {
    if (isSending) return;
    clearTimeout(retryTimer);
    isSending = true;
    try {
      while (getNextUpdate()) await sendUpdate(getNextUpdate());
    } catch {
      if (getNextUpdate()) scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  useTaskQueueStore.persist.rehydrate();
  const unsubscribeCallbacks = [
    useTaskQueueStore,
    useSessionStore,
    onlineManager,
    focusManager,
  ].map((publisher) => publisher.subscribe(flushQueue));

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
