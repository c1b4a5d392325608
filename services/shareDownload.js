import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED_FILES_DIRECTORY } from './shareFile';

/**
 * Streams `url` to a file, then opens the system share sheet for it.
 *
 * @param {{url: string, headers: Record<string, string>, name: string, mimeType: string}} download
 */
export async function shareDownload({ url, headers, name, mimeType }) {
  const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
  directory.create({ idempotent: true });
  const destination = new File(directory, name);
  const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
