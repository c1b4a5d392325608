import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut, startSession } from '../../api/session';
import { useDismissalQueueStore } from '../../stores/dismissalQueueStore';
import {
  createErrorResponse,
  createResponse,
  findHeading,
  pressButton,
  renderApp,
} from '../support';
import { setDeviceTime } from '../support/deviceTime';
import { createToday } from '../support/todayFactories';

const WEATHER = { date: '2027-03-01', summary: 'You may want to pack a raincoat.' };
const NOTICES = [
  {
    id: 'notice-1',
    title: 'A new school year',
    body: 'Move your children up a year.',
    actionLabel: 'Update year groups',
    actionRoute: '/children',
  },
  { id: 'notice-2', title: 'Maintenance', body: 'Tonight.', actionLabel: null, actionRoute: null },
];

function renderToday(handlers) {
  const today = createToday({ weather: WEATHER, notices: NOTICES });
  return renderApp('/', { handlers: { 'GET /today': today, ...handlers } });
}

function waitForEmptyQueue() {
  return waitFor(() => expect(useDismissalQueueStore.getState().updates).toEqual([]));
}

test('the weather card is labelled and attributed', async () => {
  await renderToday();

  expect(await findHeading('Suggestion')).toBeVisible();
  expect(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeVisible();
});

test('the weather card returns if the server refuses to close it', async () => {
  await renderToday({
    'POST /weather/dismissals': createErrorResponse(422, 'invalid', 'Too old.'),
  });

  await pressButton('Close suggestion');

  expect(await screen.findByText('Couldn’t close that. Too old.')).toBeOnTheScreen();
  expect(await screen.findByText(WEATHER.summary)).toBeVisible();
});

describe.each([
  ['the weather card', 'Close suggestion', WEATHER.summary, 'POST /weather/dismissals'],
  ['a notice', 'Dismiss notice', NOTICES[0].title, 'PUT /notices/notice-1/dismissal'],
])('closing %s offline', (_name, buttonName, text, route) => {
  let app;

  beforeEach(async () => {
    app = await renderToday({ [route]: createResponse(204) });
    await screen.findByText(text);
    app.server.setReachable(false);
    await pressButton(buttonName);
  });

  test('hides it after a restart', async () => {
    await app.restartApp();

    await findHeading('Your brief');
    expect(screen.queryByText(text)).toBeNull();
  });

  test('is sent when the server returns', async () => {
    app.server.setReachable(true);

    await waitForEmptyQueue();
    expect(app.server.getRequests(route)).toHaveLength(1);
  });

  test('does not hide it from the next account', async () => {
    await act(signOut);
    app.server.setReachable(true);

    await act(() => startSession('next-account-token'));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

test('a dismissal sent on the next day does not make the cached brief current', async () => {
  setDeviceTime('2027-03-01T20:00:00Z');
  const { server, restartApp } = await renderToday({
    'POST /weather/dismissals': createResponse(204),
  });
  await screen.findByText(WEATHER.summary);
  server.setReachable(false);
  await pressButton('Close suggestion');
  setDeviceTime('2027-03-02T07:00:00Z');
  server.setHandlers({ 'GET /today': new Promise(() => {}) });

  await restartApp();
  server.setReachable(true);
  await waitForEmptyQueue();

  expect(await screen.findByText('Tuesday 2 March')).toBeOnTheScreen();
});

test('dismissing a notice shows the next before the server answers', async () => {
  await renderToday({ 'PUT /notices/notice-1/dismissal': new Promise(() => {}) });

  await pressButton('Dismiss notice');

  expect(screen.getByText('Maintenance')).toBeVisible();
  expect(screen.queryByText('A new school year')).toBeNull();
});

test('the action of a notice opens its route', async () => {
  await renderToday();

  await pressButton('Update year groups');

  expect(await findHeading('Children')).toBeVisible();
});
