import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../__tests__/support';
import { createFakePhotoPicker } from '../../__tests__/support/sourceFactories';
import { createOwner, httpAdapter, openApp, setUpServer, waitUntil } from './support';
import { appendFilePart, getFixturePath, sendMail } from './support/uploads';

const SERVER_WAIT = { timeout: 120_000 };

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, [{ name: 'Maya', yearGroup: 'Year 4' }]);
});

function findTextFromServer(text) {
  return screen.findByText(text, {}, SERVER_WAIT);
}

async function openAddTab(name, services) {
  await openApp(owner, '/add', { appendFilePart, resizePhoto: async (uri) => uri, ...services });
  await fireEvent.press(await screen.findByRole('tab', { name }));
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

  await findTextFromServer('Done');
  expect(screen.getByLabelText(/^Year 4 museum trip, Email, Done, Oak Primary/)).toBeOnTheScreen();
});

test('acceptance check 8: with the camera denied, Photo offers the library and explains', async () => {
  const photoPicker = {
    ...createFakePhotoPicker({ libraryUris: [getFixturePath('disco.jpg')] }),
    isCameraDenied: async () => true,
  };

  await openAddTab('Photo', { photoPicker });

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

  await findTextFromServer('Done');
  expect(uploadCount).toBe(1);
});

test('a photo is uploaded, read and turned into an item', async () => {
  const photoPicker = createFakePhotoPicker({ libraryUris: [getFixturePath('disco.jpg')] });
  await openAddTab('Photo', { photoPicker });

  await pressButton('Choose from library');
  await pressSubmit();

  await findTextFromServer('Done');
  expect(await screen.findByText(/^(Year 4 )?disco$/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View Photo 1' })).toBeOnTheScreen();
});

test('a PDF is uploaded, turned into an item and downloaded unchanged', async () => {
  const pdf = { uri: getFixturePath('sports-day.pdf'), name: 'June.pdf', type: 'application/pdf' };
  const shareFile = jest.fn();
  await openAddTab('PDF', { choosePdf: async () => pdf, shareFile });

  await pressButton('Choose a PDF');
  await pressSubmit();

  expect(await findTextFromServer(/^Sports day$/i)).toBeOnTheScreen();
  await pressButton('Open June.pdf');
  const [{ content }] = await waitUntil(() => shareFile.mock.lastCall);
  expect(Buffer.from(content)).toEqual(readFileSync(pdf.uri));
});

test('the test mail travels over SMTP and adds nothing to the Inbox', async () => {
  await openApp(owner, '/forwarding-help');

  await pressButton('Send a test email');

  await findTextFromServer('The test came through');
  expect((await owner.http.get('/sources')).data.results).toEqual([]);
});
