import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createResponse, renderApp, setAppState } from '../support';
import { createBrief } from '../support/briefFactories';
import { createSource } from '../support/sourceFactories';
import { createListedTask, createTaskList, createToday } from '../support/todayFactories';

function renderToday() {
  const { sections, ...briefSummary } = createBrief();
  return renderApp('/', {
    handlers: {
      'GET /today': createResponse(200, createToday(), { etag: '"1"' }),
      'GET /tasks': createTaskList([createListedTask()]),
      'GET /sources': { results: [createSource({ title: 'Disco letter' })], nextCursor: null },
      'GET /briefs': { results: [briefSummary], nextCursor: null },
      'GET /briefs/brief-1': createBrief({ isReceived: false }),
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

test('a brief that is only stored is not marked as received', async () => {
  const { server } = await renderToday();

  await waitUntilStored('9am · £8');

  expect(server.getRequests('PUT /briefs/brief-1/receipt')).toEqual([]);
});
