import { focusManager, onlineManager } from '@tanstack/react-query';

import { dequeueUpdate } from '../stores/createQueueStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The delay before the next attempt, after `failureCount` consecutive failures. */
export function getRetryDelay(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/**
 * Restores `queueStore` and keeps sending its updates, one at a time and in order. A 4xx drops the
 * update with a toast, and any other failure is retried. Returns a function that stops.
 *
 * @param {object} options
 * @param {ReturnType<typeof import('../stores/createQueueStore').createQueueStore>} options.queueStore
 * @param {(update: object) => Promise<void>} options.sendUpdate
 * @param {(update: object) => string} options.describeRejection Precedes the server's message.
 */
export function startQueueSync({ queueStore, sendUpdate, describeRejection }) {
  let isStopped = false;
  let isSending = false;
  let retryTimer;

  function getNextUpdate() {
    const isSignedIn = useSessionStore.getState().status === 'signedIn';
    return isSignedIn && !isStopped ? queueStore.getState().updates[0] : undefined;
  }

  /** Resolves when the server has accepted or rejected `update`; rejects if it needs a retry. */
  async function processUpdate(update) {
    try {
      await sendUpdate(update);
    } catch (error) {
      const isRejected = error.status >= 400 && error.status < 500;
      if (!isRejected) throw error;
      // After a 401 or 403, the session module has cleared the queue and shown its own notice.
      if (queueStore.getState().updates.includes(update)) {
        showToast(`${describeRejection(update)} ${error.message}`, 'warning');
      }
    }
    dequeueUpdate(queueStore, update);
  }

  function scheduleRetry() {
    const failureCount = queueStore.getState().failureCount + 1;
    queueStore.setState({ failureCount });
    retryTimer = setTimeout(flushQueue, getRetryDelay(failureCount));
  }

  async function flushQueue() {
    if (isSending) return;
    clearTimeout(retryTimer);
    isSending = true;
    try {
      while (getNextUpdate()) await processUpdate(getNextUpdate());
    } catch {
      if (getNextUpdate()) scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  queueStore.persist.rehydrate();
  const unsubscribeCallbacks = [queueStore, useSessionStore, onlineManager, focusManager].map(
    (publisher) => publisher.subscribe(flushQueue),
  );

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}
