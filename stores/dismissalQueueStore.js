import { createQueueStore, enqueueUpdate } from './createQueueStore';

/** @typedef {{noticeId: string} | {weatherDate: string}} Dismissal */

export const useDismissalQueueStore = createQueueStore('gatepost.dismissalQueue');

/** @param {Dismissal} dismissal */
export function enqueueDismissal(dismissal) {
  enqueueUpdate(useDismissalQueueStore, dismissal);
}
