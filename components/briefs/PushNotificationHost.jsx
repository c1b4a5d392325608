import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import {
  briefSettingsQuery,
  registerPushToken,
  unregisterPushToken,
} from '../../api/briefSettings';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../hooks/useServices';
import { isPushChannel } from '../../utils/briefs';

const BRIEF_URL_PATTERN = /^\/briefs\/[\w-]+$/;

function openBrief(url) {
  // Unlike push, navigate opens no second copy of a brief that is already shown.
  if (BRIEF_URL_PATTERN.test(url)) router.navigate(url);
}

/** A failed request is repeated on reconnection and at the next start. */
function usePushRegistration() {
  const { pushNotifications } = useServices();
  const { data: settings } = useQuery(briefSettingsQuery);
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();
  const isPushSelected = Boolean(settings?.isPushAvailable) && isPushChannel(settings.channel);

  useEffect(() => {
    if (!isPushSelected || !permission || isOffline) return undefined;
    if (permission !== 'granted') {
      unregisterPushToken().catch(() => {});
      return undefined;
    }
    return pushNotifications.subscribeToToken((token) => registerPushToken(token).catch(() => {}));
  }, [isPushSelected, permission, isOffline, pushNotifications]);
}

function MemberPushEffects() {
  const { pushNotifications } = useServices();
  usePushRegistration();
  useEffect(() => pushNotifications.subscribeToTaps(openBrief), [pushNotifications]);
  return null;
}

/** While the user is in a family: keeps the device's token current, and opens tapped briefs. */
export function PushNotificationHost() {
  const { family } = useAccount();
  return family && <MemberPushEffects key={family.id} />;
}
