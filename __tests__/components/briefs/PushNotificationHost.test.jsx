import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushNotifications } from '../../../services/pushNotifications';
import { findHeading, pressButton, renderApp, setAppState } from '../../support';
import { createBrief, createBriefSettingsHandlers } from '../../support/briefFactories';
import { createToday } from '../../support/todayFactories';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

function setPermission(status, { canAskAgain = true } = {}) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

function createTap(url) {
  return { notification: { request: { content: { data: { url } } } } };
}

function renderWithChannel(location, channel) {
  return renderApp(location, {
    handlers: {
      ...createBriefSettingsHandlers({ channel }),
      'GET /today': createToday(),
      'GET /briefs/brief-1': createBrief(),
    },
  });
}

function findChannel(name, checked) {
  return screen.findByRole('radio', { name, checked });
}

function listRegisteredTokens(server) {
  return server.getRequests('PUT /push-token').map(({ body }) => body);
}

beforeEach(() => {
  setPermission('granted');
  isRunningInExpoGo.mockReturnValue(false);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test('choosing notifications registers the device', async () => {
  const { server } = await renderWithChannel('/brief-settings', 'email');

  await fireEvent.press(await findChannel('Notification'));

  await waitFor(() =>
    expect(listRegisteredTokens(server)).toEqual([
      { platform: Platform.OS, token: 'test-push-token' },
    ]),
  );
});

test('a token that the platform replaces is registered', async () => {
  const { server } = await renderWithChannel('/', 'notify');
  await waitFor(() => expect(listRegisteredTokens(server)).toHaveLength(1));
  const [listener] = Notifications.addPushTokenListener.mock.lastCall;

  await act(() => listener({ type: Platform.OS, data: 'new-token' }));

  await waitFor(() => expect(listRegisteredTokens(server).at(-1).token).toBe('new-token'));
});

test('a denied prompt selects email', async () => {
  setPermission('denied');
  await renderWithChannel('/brief-settings', 'off');

  await fireEvent.press(await findChannel('Notification'));

  expect(await findChannel('Email', true)).toBeVisible();
  expect(screen.getByText('Briefs will come by email')).toBeVisible();
});

test('"denied" before the first prompt is not shown as a refusal', async () => {
  setPermission('denied');

  await renderWithChannel('/settings', 'email');

  expect(await screen.findByText('07:00 and 19:00 · Email')).toBeVisible();
  await expect(pushNotifications.getPermission()).resolves.toBe('undetermined');
});

test('a denied prompt is still shown as a refusal after a restart', async () => {
  setPermission('denied');
  const { restartApp } = await renderWithChannel('/brief-settings', 'off');
  await fireEvent.press(await findChannel('Notification'));
  await findChannel('Email', true);

  await restartApp('/settings');

  expect(await screen.findByText('Briefs will come by email')).toBeVisible();
});

test('"denied" with no prompt left is shown as a refusal', async () => {
  setPermission('denied', { canAskAgain: false });

  await renderWithChannel('/settings', 'email');

  expect(await screen.findByText('Briefs will come by email')).toBeVisible();
});

test('permission revoked in the background switches the channel on return', async () => {
  const { server } = await renderWithChannel('/settings', 'notify');
  await screen.findByText('07:00 and 19:00 · Notification');

  await setAppState('background');
  setPermission('denied');
  await setAppState('active');

  expect(await screen.findByText('Briefs will come by email')).toBeVisible();
  expect(server.getRequests('DELETE /push-token')).toHaveLength(1);
});

test('Expo Go falls back to email without calling the token functions', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  await renderWithChannel('/brief-settings', 'notify');

  expect(await findChannel('Email', true)).toBeVisible();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
});

test('a tap that starts the app opens its brief above Today', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createTap('/briefs/brief-1'));
  await renderWithChannel('/', 'notify');
  expect(await findHeading('Morning brief')).toBeVisible();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a tap that is reported twice opens its brief once', async () => {
  const tap = createTap('/briefs/brief-1');
  Notifications.getLastNotificationResponse.mockReturnValue(tap);
  await renderWithChannel('/', 'notify');
  await findHeading('Morning brief');
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  await act(() => listener(tap));
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test.each([
  ['/briefs/brief-1', 'Morning brief'],
  ['/account', 'Brief settings'],
  [undefined, 'Brief settings'],
])('a tap with url=%s in the running app shows "%s"', async (url, expectedHeading) => {
  await renderWithChannel('/brief-settings', 'notify');
  await findChannel('Notification', true);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  await act(() => listener(createTap(url)));

  expect(await findHeading(expectedHeading)).toBeVisible();
});
