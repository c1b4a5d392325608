import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  createFamily,
  findHeading,
  pressButton,
  renderApp,
  setAppState,
} from '../support';
import { setDeviceTime } from '../support/deviceTime';
import { LEO, MAYA } from '../support/sampleChildren';
import { createAgendaItem, createListedTask, createToday } from '../support/todayFactories';

async function renderToday(overrides) {
  const app = await renderApp('/', { handlers: { 'GET /today': createToday(overrides) } });
  await findHeading('Your brief');
  return app;
}

function createOccurrence(date, overrides) {
  return { date, item: createAgendaItem({ id: date, date, ...overrides }) };
}

test.each([
  [{ children: [], hasSources: false }, 'Start with your children'],
  [{ hasSources: false }, 'Add your first school message'],
  [{}, 'A clear week ahead'],
])('an empty day with %j says "%s"', async (overrides, expectedText) => {
  await renderToday(overrides);

  expect(screen.getByText('Nothing needs you today.')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('unresolved messages replace the empty state with a link to them', async () => {
  await renderToday({ unresolvedSourceCount: 2 });
  expect(screen.queryByText('A clear week ahead')).toBeNull();

  await pressButton('Check 2 messages');

  expect(await screen.findByRole('radio', { name: 'To check' })).toBeChecked();
});

test('closures come before the items of each child', async () => {
  const childIds = [MAYA.id, LEO.id];
  await renderToday({
    items: [
      createAgendaItem({ id: '1', childIds, isChildUncertain: true }),
      createAgendaItem({ id: '2', childIds }),
      createAgendaItem({ id: '3', childIds: [LEO.id] }),
      createAgendaItem({ id: '4', isClosure: true }),
    ],
  });

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Today',
    'Your brief',
    'Closed today',
    'Leo',
    'Everyone',
    'Which child?',
  ]);
});

test('an item shows its time, cost and change', async () => {
  const changes = [{ field: 'date', oldValue: '2027-03-05', newValue: '2027-03-01' }];
  await renderToday({
    items: [createAgendaItem({ startTime: '09:15', costMinor: 800, currency: 'GBP', changes })],
  });

  expect(screen.getByRole('button', { name: /Museum trip/ })).toHaveTextContent(
    /9:15am.*Museum trip.*£8.*Changed.*5 Mar.*1 Mar/,
  );
});

test.each([
  [{ status: 'cancelled' }, 'Cancelled'],
  [{ status: 'postponed' }, 'Postponed'],
  [{ isDateUncertain: true }, 'Check date'],
  [{ costMinor: 0 }, 'Free'],
  [{ date: '2027-02-28', endDate: '2027-03-02' }, 'Day 2 of 3'],
])('an item with %j shows "%s"', async (overrides, expectedText) => {
  await renderToday({ items: [createAgendaItem(overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a distant item shows "Check child"', async () => {
  await renderToday({ toCheck: [createOccurrence('2027-07-09', { isChildUncertain: true })] });

  expect(screen.getByText('Check child')).toBeOnTheScreen();
});

test('Coming up shows five items until it is expanded', async () => {
  const comingUp = [2, 3, 4, 5, 6, 7, 8].map((day) => createOccurrence(`2027-03-0${day}`));
  await renderToday({ comingUp });
  expect(screen.getAllByText('Museum trip')).toHaveLength(5);

  await pressButton('Show 2 more');

  expect(screen.getAllByText('Museum trip')).toHaveLength(7);
});

test('a poll shows a change without user action', async () => {
  const { server } = await renderToday();

  server.setHandlers({ 'GET /today': createToday({ summary: 'School is closed.' }) });

  expect(await screen.findByText('School is closed.')).toBeOnTheScreen();
});

test('pulling down refreshes the day', async () => {
  const { server } = await renderToday();
  await setAppState('background');
  server.setHandlers({ 'GET /today': createToday({ summary: 'School is closed.' }) });

  await act(screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh);

  expect(await screen.findByText('School is closed.')).toBeOnTheScreen();
});

test('a device clock that is days ahead does not hide a fresh response', async () => {
  setDeviceTime('2027-03-05T09:00:00Z');

  await renderToday({ dayEndsAt: '2027-03-02T00:00:00Z' });

  expect(screen.getByText('Monday 1 March')).toBeOnTheScreen();
});

test('Today opens in a time zone that the phone does not know', async () => {
  const family = createFamily({ timeZone: 'Europe/Unknown' });

  await renderApp('/', {
    handlers: { 'GET /me': createAccount({ family }), 'GET /today': createToday() },
  });

  expect(await screen.findByText('Monday 1 March')).toBeOnTheScreen();
});

describe('offline, with a copy cached on 1 March', () => {
  let restartApp;

  beforeEach(async () => {
    setDeviceTime('2027-03-01T20:00:00Z');
    const app = await renderToday({
      dayEndsAt: '2027-03-02T00:00:00Z',
      summary: 'Maya has swimming.',
      items: [createAgendaItem({ title: 'Swimming' })],
      tasks: [createListedTask(), createListedTask({ id: '2', type: 'bring', title: 'Swim kit' })],
      comingUp: [createOccurrence('2027-03-02', { title: 'School photos' })],
    });
    app.server.setReachable(false);
    restartApp = app.restartApp;
  });

  test('a cold start on that day shows the brief and the offline bar', async () => {
    await restartApp();

    expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Maya has swimming.')).toBeOnTheScreen();
  });

  test('a cold start on the next day shows only what still applies', async () => {
    setDeviceTime('2027-03-02T07:00:00Z');

    await restartApp();

    await screen.findByText(/what Gatepost knew on Monday 1 March/);
    expect(screen.queryByText(/swim/i)).toBeNull();
    expect(screen.getByText('Tuesday 2 March')).toBeOnTheScreen();
    expect(screen.getByText('School photos')).toBeOnTheScreen();
    expect(screen.getByText('Was due yesterday')).toBeOnTheScreen();
  });

  test('returning to the foreground on the next day hides the brief', async () => {
    await setAppState('background');
    setDeviceTime('2027-03-02T07:00:00Z');

    await setAppState('active');

    await waitFor(() => expect(screen.queryByText('Maya has swimming.')).toBeNull());
  });
});
