import AsyncStorage from '@react-native-async-storage/async-storage';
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
/** Set once the permission was requested or granted. Like the permission, it outlasts sign-out. */
const DECISION_STORAGE_KEY = 'gatepost.isPushPermissionDecided';

/** Android shows no permission prompt until a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Briefs',
    importance: AndroidImportance.HIGH,
  });
}

/** If storage is full, a later refusal reads as "undetermined", and briefs still come by email. */
async function recordDecision() {
  await AsyncStorage.setItem(DECISION_STORAGE_KEY, 'true').catch(() => {});
}

/** @returns {Promise<PushPermission>} */
async function getPermission() {
  // Expo Go has no remote push, and on Android its token functions throw.
  if (isRunningInExpoGo()) return 'unsupported';
  await createAndroidChannel();
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') await recordDecision();
  if (status !== 'denied' || !canAskAgain) return status;

  // Android 13+ gives this same response before the first prompt, after one refusal, and after
  // the permission is revoked in the system settings.
  const isDecided = (await AsyncStorage.getItem(DECISION_STORAGE_KEY)) !== null;
  return isDecided ? 'denied' : 'undetermined';
}

/** @returns {Promise<PushPermission>} */
async function requestPermission() {
  if (isRunningInExpoGo()) return 'unsupported';
  await createAndroidChannel();
  // Recorded first, because closing the prompt foregrounds the app, which calls getPermission.
  await recordDecision();
  const { status } = await requestPermissionsAsync();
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
  getPermission,
  requestPermission,
  openSystemSettings: () => Linking.openSettings(),
  subscribeToToken,
  subscribeToTaps,
};
