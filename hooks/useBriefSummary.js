import { useQuery } from '@tanstack/react-query';

import { briefSettingsQuery } from '../api/briefSettings';
import { BRIEF_CHANNELS, EMAIL_FALLBACK_TITLE, getEmailFallbackCause } from '../utils/briefs';
import { usePushPermission } from './usePushPermission';

/** One line that says when and how briefs arrive; undefined until the settings have loaded. */
export function useBriefSummary() {
  const { data: settings } = useQuery(briefSettingsQuery);
  const { permission } = usePushPermission();
  if (!settings) return undefined;
  if (getEmailFallbackCause(settings, permission)) return EMAIL_FALLBACK_TITLE;

  const { label } = BRIEF_CHANNELS[settings.channel];
  if (settings.channel === 'off') return label;
  return `${settings.morningTime} and ${settings.eveningTime} · ${label}`;
}
