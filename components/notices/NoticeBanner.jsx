import { router } from 'expo-router';

import { enqueueDismissal } from '../../stores/dismissalQueueStore';
import { Banner } from '../ui';

/**
 * The first of `notices`. Dismissing it reveals the next.
 *
 * @param {{notices: import('../../api/notices').Notice[]}} props
 */
export function NoticeBanner({ notices }) {
  const [notice] = notices;
  if (!notice) return null;

  return (
    <Banner
      tone="accent"
      title={notice.title}
      message={notice.body}
      actionLabel={notice.actionLabel}
      onAction={() => router.push(notice.actionRoute)}
      closeLabel="Dismiss notice"
      onClose={() => enqueueDismissal({ noticeId: notice.id })}
    />
  );
}
