import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../hooks/useServices';
import { EMAIL_FALLBACK_TITLE, getEmailFallbackCause } from '../../utils/briefs';
import { Banner } from '../ui';

const MESSAGE_BY_CAUSE = {
  denied: 'Notifications are turned off for Gatepost on this phone.',
  unsupported: 'This copy of Gatepost can’t receive notifications.',
  unavailable: 'This Gatepost service doesn’t send notifications.',
};

/** @param {{settings: import('../../api/briefSettings').BriefSettings}} props */
export function EmailFallbackBanner({ settings }) {
  const { pushNotifications } = useServices();
  const { permission } = usePushPermission();
  const cause = getEmailFallbackCause(settings, permission);
  if (!cause) return null;

  return (
    <Banner
      icon="mail"
      title={EMAIL_FALLBACK_TITLE}
      message={MESSAGE_BY_CAUSE[cause]}
      actionLabel={cause === 'denied' ? 'Open phone settings' : undefined}
      onAction={pushNotifications.openSystemSettings}
    />
  );
}
