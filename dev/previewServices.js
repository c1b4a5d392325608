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
