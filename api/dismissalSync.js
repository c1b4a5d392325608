import { clearQueue } from '../stores/createQueueStore';
import { useDismissalQueueStore } from '../stores/dismissalQueueStore';
import { updateCachedBody } from './conditionalGet';
import { dismissNotice } from './notices';
import { startQueueSync } from './queueSync';
import { registerSessionCleanup } from './session';
import { applyDismissal, todayQuery } from './today';
import { dismissWeatherNote } from './weather';

registerSessionCleanup(() => clearQueue(useDismissalQueueStore));

async function sendDismissal(dismissal) {
  if (dismissal.noticeId) await dismissNotice(dismissal.noticeId);
  else await dismissWeatherNote(dismissal.weatherDate);
  await updateCachedBody(todayQuery.queryKey, (day) => applyDismissal(day, dismissal));
}

/** Sends queued dismissals of notices and weather cards. Returns a function that stops. */
export function startDismissalSync() {
  return startQueueSync({
    queueStore: useDismissalQueueStore,
    sendUpdate: sendDismissal,
    describeRejection: () => 'Couldn’t close that.',
  });
}
