import { isRunningInExpoGo } from 'expo';
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** @typedef {'granted' | 'denied' | 'undetermined' | 'unsupported'} PushPermission */

/** Must equal the expo-notifications plugin's `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'briefs';

/** Android shows no permission prompt until a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Briefs',
    importance: AndroidImportance.HIGH,
  });
}

/** @returns {Promise<PushPermission>} */
async function resolvePermission(readPermission) {
  // Expo Go has no remote push, and on Android its token functions throw.
  if (isRunningInExpoGo()) return 'unsupported';
  await createAndroidChannel();
  const { status } = await readPermission();
  return status;
}

/**
 * Calls `listener` with the device's token, and again when the platform replaces it. Requires the
 * permission "granted". Returns a function that unsubscribes.
 */
function subscribeToToken(listener) {
  let lastToken;
  function emitToken({ type, data }) {
    if (data === lastToken) return;
    lastToken = data;
    listener({ platform: type, token: data });
  }

  const subscription = addPushTokenListener(emitToken);
  // This fails offline and without Google Play services. With no token, briefs come by email.
  getDevicePushTokenAsync().then(emitToken, () => {});
  return () => subscription.remove();
}

/**
 * Calls `listener` with the URL of each tapped notification, including the one that started the
 * app. Returns a function that unsubscribes.
 */
function subscribeToTaps(listener) {
  function emitUrl(response) {
    clearLastNotificationResponse();
    listener(response.notification.request.content.data?.url);
  }

  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) emitUrl(launchResponse);
  const subscription = addNotificationResponseReceivedListener(emitUrl);
  return () => subscription.remove();
}

export const pushNotifications = {
  getPermission: () => resolvePermission(getPermissionsAsync),
  requestPermission: () => resolvePermission(requestPermissionsAsync),
  openSystemSettings: () => Linking.openSettings(),
  subscribeToToken,
  subscribeToTaps,
};
