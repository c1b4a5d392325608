import { appendFilePart } from './appendFilePart';
import { choosePdf } from './choosePdf';
import { clearCachedFiles } from './clearCachedFiles';
import { DateTimePicker } from './DateTimePicker';
import { photoPicker } from './photoPicker';
import { resizePhoto } from './resizePhoto';
import { shareFile } from './shareFile';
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
 * @property {import('react').ComponentType} [CodeAccessory] Rendered below the code field.
 */

export const deviceServices = {
  tokenStorage,
  DateTimePicker,
  photoPicker,
  resizePhoto,
  choosePdf,
  appendFilePart,
  shareFile,
  clearCachedFiles,
};
