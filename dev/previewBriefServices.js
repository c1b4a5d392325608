const PERMISSION_KEY = 'gatepost.previewPushPermission';

/** Set PERMISSION_KEY to "denied" in localStorage to preview a denial. */
async function getPermission() {
  return localStorage.getItem(PERMISSION_KEY) ?? 'granted';
}

/** Browser stand-ins for notifications and location. */
export const previewBriefServices = {
  pushNotifications: {
    getPermission,
    requestPermission: getPermission,
    openSystemSettings: async () => localStorage.removeItem(PERMISSION_KEY),
    subscribeToToken(listener) {
      listener({ platform: 'ios', token: 'preview-push-token' });
      return () => {};
    },
    subscribeToTaps: () => () => {},
  },
  locateWeatherArea: async () => ({ latitude: 51.5, longitude: -0.1 }),
};
