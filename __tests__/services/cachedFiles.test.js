import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { clearCachedFiles } from '../../services/clearCachedFiles';
import { shareDownload } from '../../services/shareDownload';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareTextFile(name) {
  await shareDownload({
    url: 'http://api.gatepost.test/file',
    headers: {},
    name,
    mimeType: 'text/plain',
  });
  const [uri] = shareAsync.mock.lastCall;
  return uri;
}

test('a file name from a mail stays inside the shared files directory', async () => {
  expect(await shareTextFile('../letter.txt')).toMatch(/SharedFiles\/__letter\.txt$/);
});

test('clearCachedFiles removes shared files', async () => {
  const uri = await shareTextFile('letter.txt');
  expect(new File(uri).exists).toBe(true);

  await clearCachedFiles();

  expect(new File(uri).exists).toBe(false);
});

test('clearCachedFiles removes cached images', async () => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');

  await clearCachedFiles();

  expect(clearMemoryCache).toHaveBeenCalled();
});
