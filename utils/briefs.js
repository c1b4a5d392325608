/** @typedef {import('../api/briefSettings').BriefSettings} BriefSettings */
/** @typedef {import('../services/pushNotifications').PushPermission} PushPermission */

export const EMAIL_FALLBACK_TITLE = 'Briefs will come by email';

export const BRIEF_SLOTS = {
  morning: { label: 'Morning brief', icon: 'wb-sunny', tone: 'warning' },
  evening: { label: 'Evening brief', icon: 'bedtime', tone: 'accent' },
  urgent_alert: { label: 'Just in', icon: 'notifications-active', tone: 'error' },
};

export const BRIEF_CHANNELS = {
  notify: { label: 'Notification', icon: 'notifications' },
  email: { label: 'Email', icon: 'mail' },
  both: { label: 'Notification and email', icon: 'mark-email-unread' },
  off: { label: 'Off', icon: 'notifications-off' },
};

export function isPushChannel(channel) {
  return channel === 'notify' || channel === 'both';
}

/**
 * Why briefs cannot come as notifications, or null if they can or are off.
 *
 * @param {BriefSettings} settings
 * @param {PushPermission | undefined} permission
 * @returns {'unavailable' | 'denied' | 'unsupported' | null}
 */
export function getEmailFallbackCause(settings, permission) {
  if (settings.channel === 'off') return null;
  if (!settings.isPushAvailable) return 'unavailable';
  const isAnyDeviceNotified = isPushChannel(settings.channel) && settings.hasPushDevice;
  const isBlocked = permission === 'denied' || permission === 'unsupported';
  return isBlocked && !isAnyDeviceNotified ? permission : null;
}
