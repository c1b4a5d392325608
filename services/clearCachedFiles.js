import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { SHARED_FILES_DIRECTORY } from './shareDownload';

/** Each of the first three is where the Expo module of that name writes its results. */
const CACHE_DIRECTORIES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  SHARED_FILES_DIRECTORY,
];

/** Removes the app's copies of a family's photos and documents from the device. */
export async function clearCachedFiles() {
  for (const directoryName of CACHE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
  await Image.clearMemoryCache();
}
