import { showToast } from '../stores/toastStore';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

const TOKEN_KEY = 'gatepost.previewToken';
/** Set this key to "denied" in localStorage to preview a denial. */
const PUSH_PERMISSION_KEY = 'gatepost.previewPushPermission';

async function getPushPermission() {
  return localStorage.getItem(PUSH_PERMISSION_KEY) ?? 'granted';
}

/** Browser stand-ins for the device services that need a phone. */
export const previewServices = {
  tokenStorage: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },

  DateTimePicker: PreviewDateTimePicker,

  pushNotifications: {
    getPermission: getPushPermission,
    requestPermission: getPushPermission,
    openSystemSettings: async () => localStorage.removeItem(PUSH_PERMISSION_KEY),
    subscribeToToken(listener) {
      listener({ platform: 'ios', token: 'preview-push-token' });
      return () => {};
    },
    subscribeToTaps: () => () => {},
  },

  locateWeatherArea: async () => ({ latitude: 51.5, longitude: -0.1 }),

  async appendFilePart(formData, fieldName, { uri, name }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },

  async shareDownload({ url, headers, name }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download failed: status=${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = name;
    link.click();
  },

  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied. A phone opens its share sheet here.', 'info');
  },

  // The browser holds picked files in memory only.
  async clearCachedFiles() {},
};
