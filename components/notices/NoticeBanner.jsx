import { router } from 'expo-router';

import { dismissNotice } from '../../api/notices';
import { useDismissal } from '../../hooks/useDismissal';
import { Banner } from '../ui';

/**
 * The first of `notices`. Dismissing it reveals the next.
 *
 * @param {{notices: import('../../api/notices').Notice[]}} props
 */
export function NoticeBanner({ notices }) {
  const { dismissedKeys, dismissKey } = useDismissal(dismissNotice);
  const notice = notices.find(({ id }) => !dismissedKeys.includes(id));
  if (!notice) return null;

  return (
    <Banner
      tone="accent"
      icon="campaign"
      title={notice.title}
      message={notice.body}
      actionLabel={notice.actionLabel}
      onAction={() => router.push(notice.actionRoute)}
      closeLabel="Dismiss notice"
      onClose={() => dismissKey(notice.id)}
    />
  );
}
