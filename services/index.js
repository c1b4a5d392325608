import { appendFilePart } from './appendFilePart';
import { choosePdf } from './choosePdf';
import { clearCachedFiles } from './clearCachedFiles';
import { DateTimePicker } from './DateTimePicker';
import { locateWeatherArea } from './locateWeatherArea';
import { photoPicker } from './photoPicker';
import { pushNotifications } from './pushNotifications';
import { resizePhoto } from './resizePhoto';
import { shareDownload } from './shareDownload';
import { shareText } from './shareText';
import { tokenStorage } from './tokenStorage';

/**
 * What an entry point passes to the app.
 *
 * @typedef {typeof deviceServices & EntryServices} Services
 *
 * @typedef {object} EntryServices
 * @property {string} apiUrl
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces the default HTTP transport.
 * @property {import('react').ComponentType} [SignInAccessory] Rendered below the sign-in form.
 * @property {import('react').ComponentType<{email: string, purpose: 'signIn' | 'join'}>}
 *   [CodeAccessory] Rendered below a code field.
 */

export const deviceServices = {
  tokenStorage,
  DateTimePicker,
  pushNotifications,
  locateWeatherArea,
  photoPicker,
  resizePhoto,
  choosePdf,
  appendFilePart,
  shareDownload,
  shareText,
  clearCachedFiles,
};
