import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const SHARED_FILES_DIRECTORY = 'SharedFiles';

const UNSAFE_NAME_CHARACTERS = /[^\p{L}\p{N} ._-]|^\.+/gu;
/** A file name has at most 255 bytes, and a character up to 4. */
const MAX_NAME_LENGTH = 60;

/**
 * Streams `url` to a file, then opens the system share sheet for it. `name` may come from a mail.
 *
 * @param {{url: string, headers: Record<string, string>, name: string, mimeType: string}} download
 */
export async function shareDownload({ url, headers, name, mimeType }) {
  const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
  directory.create({ idempotent: true });
  const fileName = name.slice(-MAX_NAME_LENGTH).replace(UNSAFE_NAME_CHARACTERS, '_');
  const destination = new File(directory, fileName);
  const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
