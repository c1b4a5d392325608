import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { signOut } from '../../api/session';
import { createChild, fillField, findHeading, pressButton, renderApp } from '../support';
import { createBrief, createBriefSettingsHandlers } from '../support/briefFactories';
import { createSource } from '../support/sourceFactories';

const INBOX_LINE = { text: '1 message needs a look', detail: null, route: '/inbox' };
const BRIEF = createBrief({
  sections: [{ kind: 'review', heading: 'Check', lines: [INBOX_LINE] }],
});
const PHOTO = { id: 'file-1', fileName: 'Photo.jpg', contentType: 'image/jpeg', byteCount: 2048 };
const PREVIEW = { id: 'preview-1', originalId: PHOTO.id, width: 900, height: 1200 };

function renderScreen(location) {
  return renderApp(location, {
    handlers: {
      ...createBriefSettingsHandlers(),
      'GET /briefs/brief-1': BRIEF,
      'GET /children': [createChild()],
      'GET /sources/source-1': createSource({
        kind: 'photo',
        originals: [PHOTO],
        previews: [PREVIEW],
      }),
    },
  });
}

async function tapBriefNotification() {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  const content = { data: { url: '/briefs/brief-1' } };
  await act(() => listener({ notification: { request: { content } } }));
  await screen.findByText(BRIEF.text, { includeHiddenElements: true });
}

/** A Modal is drawn above every screen, even while the screen that renders it is hidden. */
function listVisibleModals() {
  return screen.container.queryAll(
    ({ type, props }) => type === 'Modal' && props.visible !== false,
  );
}

describe('a brief opened from a notification', () => {
  test('is not covered by a sheet', async () => {
    await renderScreen('/children');
    await pressButton('Add a child');
    await pressButton('Year group');

    await tapBriefNotification();

    expect(screen.getByRole('heading', { name: 'Morning brief' })).toBeVisible();
  });

  test.each([
    ['a dialog', '/account', /Delete account/],
    ['a confirmation', '/settings', /Replace/],
    ['the page viewer', '/sources/source-1', /^View /],
  ])('is not covered by %s', async (_name, location, buttonName) => {
    await renderScreen(location);
    await pressButton(buttonName);
    await waitFor(() => expect(listVisibleModals()).toHaveLength(1));

    await tapBriefNotification();

    expect(listVisibleModals()).toHaveLength(0);
  });

  test('is not covered by the time picker', async () => {
    await renderScreen('/brief-settings');
    await fireEvent.press(await screen.findByLabelText('Evening brief'));

    await tapBriefNotification();

    if (Platform.OS === 'android') expect(DateTimePickerAndroid.dismiss).toHaveBeenCalled();
    else expect(listVisibleModals()).toHaveLength(0);
  });
});

describe('text typed in a sheet before a brief opened', () => {
  beforeEach(async () => {
    await renderScreen('/settings');
    await pressButton(/Children/);
    await pressButton('Add a child');
    await fillField('Name', 'Ravi');
    await tapBriefNotification();
  });

  test('is shown again after Back', async () => {
    await pressButton('Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  test('is still unsaved after Back, so closing the sheet asks', async () => {
    await pressButton('Back');

    await pressButton('Close');

    expect(await findHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('causes a question when the brief leads to Inbox', async () => {
    await pressButton(/1 message needs a look/);

    expect(await findHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('can be discarded to reach Inbox', async () => {
    await pressButton(/1 message needs a look/);

    await pressButton('Discard');

    expect(await screen.findByRole('tab', { name: 'Inbox', selected: true })).toBeOnTheScreen();
  });
});

test('unsaved text in a sheet does not block the end of the session', async () => {
  await renderScreen('/children');
  await pressButton('Add a child');
  await fillField('Name', 'Ravi');

  await act(signOut);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
