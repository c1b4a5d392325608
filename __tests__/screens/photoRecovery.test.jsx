import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';

import { signOut, startSession } from '../../api/session';
import { findHeading, pressButton, renderApp } from '../support';
import { createBrief } from '../support/briefFactories';
import { createSource } from '../support/sourceFactories';
import { createToday } from '../support/todayFactories';

jest.mock('expo-image-picker');

function createPickerResult(uri) {
  return { canceled: false, assets: [{ uri }] };
}

function renderAt(location) {
  return renderApp(location, {
    handlers: {
      'GET /today': createToday(),
      'GET /briefs/brief-1': createBrief(),
      'POST /sources': createSource(),
    },
    services: { resizePhoto: async (uri) => `${uri}.resized`, appendFilePart: jest.fn() },
  });
}

async function takePhoto(uri) {
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult(uri));
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Add message', disabled: false });
}

/** Opens the camera, which then never returns its result to this instance of the screen. */
async function openCamera() {
  ImagePicker.launchCameraAsync.mockReset().mockReturnValue(new Promise(() => {}));
  await pressButton('Take photo');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
}

async function uploadPhotos({ appendFilePart }) {
  await screen.findByRole('button', { name: 'Add message', disabled: false });
  await pressButton('Add message');
  await waitFor(() => expect(appendFilePart).toHaveBeenCalled());
  return appendFilePart.mock.calls.map(([, , file]) => file.uri);
}

beforeEach(() => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult('pending'));
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test('a photo taken while the app was killed opens on the Photo tab', async () => {
  const { restartApp } = await renderAt('/add?tab=photo');
  await openCamera();

  await restartApp('/');

  expect(await screen.findByText(/^1 of 5 photos/)).toBeVisible();
});

test('the recovered photo follows the pages taken before it', async () => {
  const { restartApp, services } = await renderAt('/add?tab=photo');
  await takePhoto('first');
  await openCamera();

  await restartApp('/');

  expect(await uploadPhotos(services)).toEqual(['first.resized', 'pending.resized']);
});

test('the recovered photo can be submitted if only the activity was destroyed', async () => {
  await renderAt('/add?tab=photo');
  await openCamera();

  await screen.unmount();
  const { services } = await renderAt('/');

  expect(await uploadPhotos(services)).toEqual(['pending.resized']);
});

test.each([
  ['no result', async () => null],
  ['an error result', async () => ({ code: 'E_FAILED', message: 'Camera failed' })],
  ['a rejection', () => Promise.reject(new Error('File not found'))],
])('earlier pages are kept if the picker has %s', async (_name, getPendingResult) => {
  ImagePicker.getPendingResultAsync.mockImplementation(getPendingResult);
  const { restartApp, services } = await renderAt('/add?tab=photo');
  await takePhoto('first');
  await openCamera();

  await restartApp('/');

  expect(await uploadPhotos(services)).toEqual(['first.resized']);
});

test('a recovered photo opens after the brief that started the app', async () => {
  const { restartApp } = await renderAt('/add?tab=photo');
  await openCamera();
  const content = { data: { url: '/briefs/brief-1' } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });

  await restartApp('/');
  await findHeading('Morning brief');
  await pressButton('Back');

  expect(await screen.findByText(/^1 of 5 photos/)).toBeVisible();
});

test('nothing is recovered after the camera returned normally', async () => {
  const { restartApp } = await renderAt('/add?tab=photo');
  await takePhoto('first');

  await restartApp('/');

  expect(await findHeading('Your brief')).toBeVisible();
  expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
});

test('the next account does not recover a photo', async () => {
  const { restartApp } = await renderAt('/add?tab=photo');
  await openCamera();
  await act(signOut);
  await act(() => startSession('next-account-token'));

  await restartApp('/');

  expect(await findHeading('Your brief')).toBeVisible();
  expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
});
