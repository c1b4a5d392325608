import { TextInput } from 'react-native';

import { previewBriefServices } from './previewBriefServices';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewFileServices } from './previewFileServices';
import { previewShareServices } from './previewShareServices';

const TOKEN_KEY = 'gatepost.previewToken';

/** Browser stand-ins for the device services that need a phone. */
export const previewServices = {
  tokenStorage: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  DateTimePicker: PreviewDateTimePicker,
  ...previewBriefServices,
  ...previewFileServices,
  ...previewShareServices,
};

export function installPreviewPolyfills() {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

  // Fields draw their own focus border; phones have no focus ring.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
