import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { saveCache } from '../../api/cachePersistence';
import { createConditionalQuery } from '../../api/conditionalGet';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { QueryState, Screen, Text } from '../../components/ui';
import {
  createErrorResponse,
  createResponse,
  renderComponent,
  setNetworkConnected,
} from '../support';

const DAY_MS = 24 * 60 * 60 * 1000;
const OFFLINE_BAR_TEXT = /^Offline – last updated .*\d\d:\d\d$/;

function BriefScreen() {
  const query = useQuery(createConditionalQuery(['today'], '/today'));
  return (
    <Screen query={query}>
      <QueryState query={query}>{(today) => <Text>{today.text}</Text>}</QueryState>
    </Screen>
  );
}

function respondWithEtag({ headers }) {
  if (headers['If-None-Match'] === '"1"') return createResponse(304);
  return createResponse(200, { text: 'Sports day' }, { etag: '"1"' });
}

async function renderCachedBrief() {
  const app = await renderComponent(<BriefScreen />, {
    handlers: { 'GET /today': respondWithEtag },
  });
  await screen.findByText('Sports day');
  return app;
}

test('a 304 keeps the cached data without writing to storage', async () => {
  const { server } = await renderCachedBrief();
  AsyncStorage.setItem.mockClear();

  await act(refreshQueries);

  expect(server.getRequests('GET /today')[1].headers['If-None-Match']).toBe('"1"');
  expect(screen.getByText('Sports day')).toBeOnTheScreen();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('an offline cold start shows cached data and the offline bar', async () => {
  const { server, restartApp } = await renderCachedBrief();
  server.setReachable(false);

  await restartApp();

  expect(await screen.findByText(OFFLINE_BAR_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Sports day')).toBeOnTheScreen();
});

test('data stays in storage after a failed refetch', async () => {
  const { server, restartApp } = await renderCachedBrief();
  server.setReachable(false);
  await act(refreshQueries);
  await saveCache();

  await restartApp();

  expect(await screen.findByText('Sports day')).toBeOnTheScreen();
});

test.each([
  [13, 'Sports day'],
  [15, 'Can’t reach Gatepost'],
])('an offline cold start after %i days shows "%s"', async (dayCount, expectedText) => {
  const { server, restartApp } = await renderCachedBrief();
  server.setReachable(false);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);

  await restartApp();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an oversized query is left out of storage and the others are kept', async () => {
  const { server, restartApp } = await renderCachedBrief();
  queryClient.setQueryData(['oversized'], 'x'.repeat(2_000_000));
  await saveCache();
  server.setReachable(false);

  await restartApp();

  expect(await screen.findByText('Sports day')).toBeOnTheScreen();
  expect(queryClient.getQueryData(['oversized'])).toBeUndefined();
});

test('data is refetched when the network returns', async () => {
  const { server } = await renderCachedBrief();
  await setNetworkConnected(false);
  await screen.findByText(OFFLINE_BAR_TEXT);

  server.setHandlers({ 'GET /today': { text: 'Museum trip' } });
  await setNetworkConnected(true);

  expect(await screen.findByText('Museum trip')).toBeOnTheScreen();
});

test('data is refetched when an unreachable server returns', async () => {
  const { server } = await renderCachedBrief();
  server.setReachable(false);
  await act(refreshQueries);

  server.setHandlers({ 'GET /today': { text: 'Museum trip' } });
  server.setReachable(true);

  expect(await screen.findByText('Museum trip')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BAR_TEXT)).toBeNull();
});

test('cached data is marked as possibly out of date after a 500', async () => {
  const { server } = await renderCachedBrief();
  server.setHandlers({ 'GET /today': createErrorResponse(500, 'internal_error') });

  await act(refreshQueries);

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  expect(screen.getByText('Sports day')).toBeOnTheScreen();
});

test('cached data is hidden after a 404', async () => {
  const { server } = await renderCachedBrief();
  server.setHandlers({ 'GET /today': createErrorResponse(404, 'not_found') });

  await act(refreshQueries);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  expect(screen.queryByText('Sports day')).toBeNull();
});

test('data that answered 404 does not return after an offline cold start', async () => {
  const { server, restartApp } = await renderCachedBrief();
  server.setHandlers({ 'GET /today': createErrorResponse(404, 'not_found') });
  await act(refreshQueries);
  server.setReachable(false);

  await restartApp();

  expect(await screen.findByText('Can’t reach Gatepost')).toBeOnTheScreen();
});

test('new data is stored after the device’s clock is set back', async () => {
  const { server, restartApp } = await renderCachedBrief();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() - DAY_MS);
  server.setHandlers({ 'GET /today': { text: 'Museum trip' } });
  await act(refreshQueries);
  server.setReachable(false);

  await restartApp();

  expect(await screen.findByText('Museum trip')).toBeOnTheScreen();
});

test('an unreadable cache is replaced by fetched data', async () => {
  const { restartApp } = await renderCachedBrief();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.setItem('gatepost.queryCache', '{"timestamp":');

  await restartApp();

  expect(await screen.findByText('Sports day')).toBeOnTheScreen();
});
