import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createResponse,
  failWithNetworkError,
  pressButton,
  renderApp,
  setAppState,
  setNetworkConnected,
} from '../support';
import { createBrief } from '../support/briefFactories';
import { createSource } from '../support/sourceFactories';
import { createListedTask, createTaskList, createToday } from '../support/todayFactories';

const WEATHER = { date: '2027-03-01', summary: 'You may want to pack a raincoat.' };

function renderToday(handlers) {
  const { sections, ...briefSummary } = createBrief();
  return renderApp('/', {
    handlers: {
      'GET /today': createResponse(200, createToday({ weather: WEATHER }), { etag: '"1"' }),
      'POST /weather/dismissals': createResponse(204),
      'GET /tasks': createTaskList([createListedTask()]),
      'GET /sources': { results: [createSource({ title: 'Disco letter' })], nextCursor: null },
      'GET /briefs': { results: [briefSummary], nextCursor: null },
      'GET /briefs/brief-1': createBrief({ isReceived: false }),
      ...handlers,
    },
  });
}

function waitUntilStored(text) {
  return waitFor(async () =>
    expect(await AsyncStorage.getItem('gatepost.queryCache')).toContain(text),
  );
}

test.each([
  ['/tasks', 'Return consent form'],
  ['/inbox', 'Disco letter'],
  ['/briefs', 'Today: Museum trip'],
  ['/briefs/brief-1', '9am · £8'],
])('%s opens offline although only Today was visited', async (location, expectedText) => {
  const { server, restartApp } = await renderToday();
  await waitUntilStored(expectedText);
  server.setReachable(false);

  await restartApp(location);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a brief sent while the app was in the background is stored on return', async () => {
  const { server } = await renderToday();
  await waitUntilStored('9am · £8');
  await setAppState('background');
  const results = [createBrief({ id: 'brief-2', headline: 'Tomorrow: Disco' })];
  server.setHandlers({ 'GET /briefs': { results, nextCursor: null } });

  await setAppState('active');

  await waitUntilStored('Tomorrow: Disco');
});

test('a brief that could not be fetched offline is stored on reconnection', async () => {
  const { server } = await renderToday();
  await waitUntilStored('9am · £8');
  await setNetworkConnected(false);
  const results = [createBrief({ id: 'brief-2', headline: 'Tomorrow: Disco' })];
  server.setHandlers({ 'GET /briefs': { results, nextCursor: null } });

  await setNetworkConnected(true);

  await waitUntilStored('Tomorrow: Disco');
});

test('an Inbox that could not be fetched is stored on reconnection', async () => {
  const { server } = await renderToday({ 'GET /sources': failWithNetworkError });
  await waitFor(() => expect(server.getRequests('GET /sources')).not.toEqual([]));
  await setNetworkConnected(false);
  const results = [createSource({ title: 'Swimming letter' })];
  server.setHandlers({ 'GET /sources': { results, nextCursor: null } });

  await setNetworkConnected(true);

  await waitUntilStored('Swimming letter');
});

test('a write to Today does not fetch the briefs again', async () => {
  const { server } = await renderToday();
  await waitUntilStored('9am · £8');
  server.setHandlers({ 'GET /today': createResponse(200, createToday(), { etag: '"2"' }) });

  await pressButton('Close suggestion');
  await waitFor(() => expect(server.getRequests('GET /tasks')).toHaveLength(2));

  expect(server.getRequests('GET /briefs')).toHaveLength(1);
});

test('a brief that is only stored is not marked as received', async () => {
  const { server } = await renderToday();

  await waitUntilStored('9am · £8');

  expect(server.getRequests('PUT /briefs/brief-1/receipt')).toEqual([]);
});
