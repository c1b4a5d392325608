import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { fillField, openTab, pressButton } from '../../__tests__/support';
import {
  appendFilePart,
  createHttpClient,
  createOwner,
  getFixturePath,
  httpAdapter,
  MAYA,
  openApp,
  sendMail,
  setTime,
  setUpServer,
  waitUntil,
} from './support';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, [MAYA]);
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: getFixturePath('disco.jpg') }],
  });
});

async function openAddTab(name, services) {
  await openApp(owner, '/add', { appendFilePart, resizePhoto: async (uri) => uri, ...services });
  await openTab(name);
}

async function pressSubmit() {
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Add message', disabled: false }),
  );
}

test('acceptance check 3: a mail to the forwarding address appears in the Inbox', async () => {
  const { data: forwarding } = await owner.http.get('/forwarding');
  await openApp(owner, '/inbox');
  await screen.findByText('No messages yet');

  await sendMail(server, forwarding.address, 'trip.eml');

  await screen.findByText('Done');
  expect(
    screen.getByLabelText(/^Year 4 museum trip, Email, Done, 1 item · Oak Primary/),
  ).toBeOnTheScreen();
});

test('acceptance check 8: with the camera denied, Photo offers the library and explains', async () => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await openAddTab('Photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await pressButton('Choose from library');
  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('acceptance check 10: submit shows "Reading…" and ignores taps until the upload ends', async () => {
  const { promise: uploadReleased, resolve: releaseUpload } = Promise.withResolvers();
  let uploadCount = 0;
  async function delayUploads(config) {
    if (config.method === 'post' && config.url === '/sources') {
      uploadCount += 1;
      await uploadReleased;
    }
    return httpAdapter(config);
  }
  await openAddTab('Paste', { httpAdapter: delayUploads });
  await fillField('Message text', 'Year 4 disco on 20 May');

  await pressSubmit();
  await pressButton('Reading…');
  await pressButton('Reading…');
  expect(screen.getByRole('button', { name: 'Reading…' })).toBeDisabled();
  releaseUpload();

  await screen.findByText('Done');
  expect(uploadCount).toBe(1);
});

test('a photo is uploaded, read and turned into an item', async () => {
  await openAddTab('Photo');

  await pressButton('Choose from library');
  await pressSubmit();

  await screen.findByText('Done');
  expect(await screen.findByRole('button', { name: /disco.*20 May/i })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View Photo 1' })).toBeOnTheScreen();
});

test('a PDF is uploaded, turned into an item and downloaded unchanged', async () => {
  const pdf = { uri: getFixturePath('sports-day.pdf'), name: 'June.pdf', type: 'application/pdf' };
  const shareDownload = jest.fn();
  await openAddTab('PDF', { choosePdf: async () => pdf, shareDownload });

  await pressButton('Choose a PDF');
  await pressSubmit();

  expect(await screen.findByRole('button', { name: /sports day.*12 Jun/i })).toBeOnTheScreen();
  await pressButton('Open Original PDF');
  const [{ url, headers }] = await waitUntil(() => shareDownload.mock.lastCall);
  const { data } = await createHttpClient(server).get(url, {
    headers,
    responseType: 'arraybuffer',
  });
  expect(Buffer.from(data)).toEqual(readFileSync(pdf.uri));
});

test('the test mail travels over SMTP and adds nothing to the Inbox', async () => {
  await openApp(owner, '/forwarding-help');

  await pressButton('Send a test email');

  await screen.findByText('The test came through');
  expect((await owner.http.get('/sources')).data.results).toEqual([]);
});

test('after the trial, a new message is refused with an upgrade notice and its text is kept', async () => {
  await openAddTab('Paste');
  await fillField('Message text', 'Year 4 disco on 20 May');
  await setTime(server, '2027-03-16T10:00:00+00:00');

  await pressSubmit();

  expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message text')).toHaveDisplayValue('Year 4 disco on 20 May');
});
