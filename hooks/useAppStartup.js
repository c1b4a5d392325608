import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { startCachePersistence } from '../api/cachePersistence';
import { configureApiClient } from '../api/client';
import { startConnectivityMonitor } from '../api/connectivity';
import { startDismissalSync } from '../api/dismissalSync';
import { startMembershipMonitor } from '../api/membership';
import { restoreSession } from '../api/session';
import { startTaskSync } from '../api/taskSync';
import { useSessionStore } from '../stores/sessionStore';
import { useServices } from './useServices';

const FONTS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_600SemiBold,
  DMSans_700Bold,
  ...MaterialIcons.font,
};

SplashScreen.preventAutoHideAsync();

/** Starts the data layer and loads fonts behind the splash screen. Returns true once ready. */
export function useAppStartup() {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionRestored = useSessionStore((state) => state.status !== 'restoring');
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    configureApiClient(services);
    const stopCallbacks = [
      startMembershipMonitor(),
      startCachePersistence(),
      startConnectivityMonitor(),
      startTaskSync(),
      startDismissalSync(),
    ];
    restoreSession(services);
    return () => stopCallbacks.forEach((stopCallback) => stopCallback());
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
