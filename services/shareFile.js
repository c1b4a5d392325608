import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const SHARED_FILES_DIRECTORY = 'SharedFiles';

const UNSAFE_NAME_CHARACTERS = /[^\p{L}\p{N} ._-]|^\.+/gu;
/** A file name has at most 255 bytes, and a character up to 4. */
const MAX_NAME_LENGTH = 60;

/**
 * Opens the system share sheet for `content`.
 *
 * @param {{name: string, content: string | Uint8Array, mimeType: string}} file
 */
export async function shareFile({ name, content, mimeType }) {
  const fileName = name.slice(-MAX_NAME_LENGTH).replace(UNSAFE_NAME_CHARACTERS, '_');
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
