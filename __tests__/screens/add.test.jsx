import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  createErrorResponse,
  fillField,
  findHeading,
  pressButton,
  renderApp,
  setNetworkConnected,
} from '../support';
import { createSource } from '../support/sourceFactories';

const SOURCE = createSource({ status: 'processing' });
const SERVER_ERROR = createErrorResponse(500, 'internal_server_error', 'Something went wrong.');
const PDF = { uri: 'file:///terms.pdf', name: 'Terms.pdf', type: 'application/pdf', size: 2048 };

/** The user answers the camera prompt with `isCameraGranted`, and picks all of `libraryUris`. */
function createFakePhotoPicker({
  wasCameraDenied = false,
  isCameraGranted = true,
  libraryUris = [],
} = {}) {
  let isCameraDenied = wasCameraDenied;
  return {
    isCameraDenied: async () => isCameraDenied,
    takePhoto: async () => {
      isCameraDenied = !isCameraGranted;
      return isCameraGranted ? ['file:///camera.jpg'] : [];
    },
    choosePhotos: async () => libraryUris,
  };
}

function renderAdd(tab, { response = SOURCE, ...services } = {}) {
  return renderApp(`/add?tab=${tab}`, {
    handlers: { 'POST /sources': response, 'GET /sources/source-1': SOURCE },
    services: {
      photoPicker: createFakePhotoPicker(),
      resizePhoto: async (uri) => `${uri}.resized`,
      choosePdf: async () => PDF,
      appendFilePart: jest.fn(),
      ...services,
    },
  });
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Add message' });
}

async function submitInput() {
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  await fireEvent.press(getSubmitButton());
}

async function submitText(text) {
  await fillField('Message text', text);
  await submitInput();
}

function listUploadedUris({ appendFilePart }) {
  return appendFilePart.mock.calls.map(([, , file]) => file.uri);
}

describe('Paste', () => {
  test('a submitted text opens its source', async () => {
    const { server } = await renderAdd('paste');

    await submitText('Disco on Friday');

    await screen.findByText('Processing');
    expect(server.getRequests('POST /sources')[0].body.text).toBe('Disco on Friday');
  });

  test('the field is empty after a submission', async () => {
    await renderAdd('paste');
    await submitText('Disco on Friday');
    await screen.findByText('Processing');

    await pressButton('Back');

    expect(await screen.findByLabelText('Message text')).toHaveDisplayValue('');
  });

  test('the clipboard is added below typed text', async () => {
    await Clipboard.setStringAsync('Bring £2');
    await renderAdd('paste');
    await fillField('Message text', 'Disco');

    await pressButton('Paste from clipboard');

    expect(await screen.findByDisplayValue('Disco\n\nBring £2')).toBeOnTheScreen();
  });

  test('an empty clipboard is reported', async () => {
    await Clipboard.setStringAsync('');
    await renderAdd('paste');

    await pressButton('Paste from clipboard');

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test('the counter counts an emoji once', async () => {
    await renderAdd('paste');

    await fillField('Message text', 'Hi🎉');

    expect(screen.getByText('3 of 20,000 characters')).toBeOnTheScreen();
  });

  test('text over the limit is kept whole and cannot be submitted', async () => {
    await renderAdd('paste');

    await fillField('Message text', 'a'.repeat(20_001));

    expect(screen.getByText(/Too long: 20,001 of 20,000/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message text')).not.toHaveProp('maxLength');
    expect(getSubmitButton()).toBeDisabled();
  });

  test('text survives a visit to another tab', async () => {
    await renderAdd('paste');
    await fillField('Message text', 'Disco');

    await fireEvent.press(screen.getByRole('tab', { name: 'PDF' }));
    await screen.findByText('Choose a PDF');
    await fireEvent.press(screen.getByRole('tab', { name: 'Paste' }));

    expect(await screen.findByLabelText('Message text')).toHaveDisplayValue('Disco');
  });
});

describe('submission', () => {
  test('a retry after a failure sends the same text and idempotency key', async () => {
    const { server } = await renderAdd('paste', { response: SERVER_ERROR });
    await submitText('Disco');
    await screen.findByText('Something went wrong.');

    server.setHandlers({ 'POST /sources': SOURCE });
    await submitInput();
    await screen.findByText('Processing');

    const [first, second] = server.getRequests('POST /sources');
    expect(first.body).toEqual({ text: 'Disco', idempotencyKey: expect.any(String) });
    expect(second.body).toEqual(first.body);
  });

  test('offline, submit is disabled with the reason', async () => {
    await renderAdd('paste');
    await fillField('Message text', 'Disco');

    await setNetworkConnected(false);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('an expired subscription is shown before anything is typed', async () => {
    await renderApp('/add', { handlers: { 'GET /subscription': { state: 'expired' } } });

    expect(await screen.findByText(/needs a subscription/)).toBeOnTheScreen();
  });

  test('a 402 response shows an upgrade notice that opens Account', async () => {
    await renderAdd('paste', { response: createErrorResponse(402, 'subscription_expired') });
    await submitText('Disco');

    await pressButton('Upgrade');

    expect(await findHeading('Account')).toBeOnTheScreen();
  });
});

describe('Photo', () => {
  test('the remaining photos are uploaded resized and in order', async () => {
    const photoPicker = createFakePhotoPicker({ libraryUris: ['a', 'b', 'c'] });
    const { services } = await renderAdd('photo', { photoPicker });
    await pressButton('Choose from library');
    await waitFor(() => expect(screen.getByLabelText('Remove photo 2')).toBeEnabled());

    await pressButton('Remove photo 2');
    await submitInput();
    await screen.findByText('Processing');

    expect(listUploadedUris(services)).toEqual(['a.resized', 'c.resized']);
  });

  test('a sixth photo is left out with a warning', async () => {
    await renderAdd('photo', {
      photoPicker: createFakePhotoPicker({ libraryUris: [...'abcdef'] }),
    });

    await pressButton('Choose from library');

    expect(await screen.findByText(/^5 of 5 photos/)).toBeOnTheScreen();
    expect(screen.getByText(/Only 5 photos fit/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('refusing the camera prompt shows the note', async () => {
    await renderAdd('photo', { photoPicker: createFakePhotoPicker({ isCameraGranted: false }) });

    await pressButton('Take photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  test('the camera can be requested again after a one-time grant has expired', async () => {
    const photoPicker = createFakePhotoPicker({ wasCameraDenied: true });
    await renderAdd('photo', { photoPicker });
    await screen.findByText('Camera access is off');

    await pressButton('Take photo');

    expect(await screen.findByText(/^1 of 5 photos/)).toBeOnTheScreen();
  });

  test('a photo that cannot be decoded is reported, and the photos before it are kept', async () => {
    await renderAdd('photo', {
      photoPicker: createFakePhotoPicker({ libraryUris: ['a', 'b'] }),
      resizePhoto: jest
        .fn()
        .mockResolvedValueOnce('a')
        .mockRejectedValue(new Error('decode failed')),
    });

    await pressButton('Choose from library');

    expect(await screen.findByText(/Couldn’t open that photo/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 of 5 photos/)).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  test('a failed upload keeps the file', async () => {
    const { services } = await renderAdd('pdf', { response: SERVER_ERROR });
    await pressButton('Choose a PDF');

    await submitInput();
    await screen.findByText('Something went wrong.');

    expect(listUploadedUris(services)).toEqual([PDF.uri]);
    expect(screen.getByText('Terms.pdf')).toBeOnTheScreen();
  });

  test('an oversized file is refused with its size and the limit', async () => {
    await renderAdd('pdf', { choosePdf: async () => ({ ...PDF, size: 10 * 1024 * 1024 + 1 }) });

    await pressButton('Choose a PDF');

    expect(await screen.findByText(/is 10.1 MB, and the limit is 10 MB/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });
});
