import { apiClient, configureApiClient } from '../../api/client';
import { useConnectivityStore } from '../../stores/connectivityStore';
import {
  createErrorResponse,
  createFakeServer,
  createResponse,
  failWithNetworkError,
  failWithTimeout,
} from '../support/fakeServer';

function getError(handler) {
  configureApiClient({ httpAdapter: createFakeServer({ 'GET /tasks': handler }).adapter });
  return apiClient.get('/tasks').catch((error) => error);
}

test('a server error keeps its status, code, message and fields', async () => {
  const fields = { email: 'Enter an email' };

  const error = await getError(createErrorResponse(422, 'invalid', 'Check the form', fields));

  expect(error).toMatchObject({ status: 422, code: 'invalid', message: 'Check the form', fields });
});

test.each([
  ['a timeout', failWithTimeout, 'That took too long. Try again.'],
  ['a network error', failWithNetworkError, 'Can’t reach Gatepost. Check your connection.'],
  [
    'a proxy error page',
    createResponse(500, '<html>'),
    'Something went wrong on our side. Try again.',
  ],
])('%s has a message for the user', async (_description, handler, expectedMessage) => {
  expect((await getError(handler)).message).toBe(expectedMessage);
});

test.each([
  ['a timeout', failWithTimeout, false],
  ['a network error', failWithNetworkError, false],
  ['a gateway error page', createResponse(502, '<html>'), false],
  ['the server’s own 503', createErrorResponse(503, 'mail_unavailable'), true],
  ['a 404', createErrorResponse(404, 'not_found'), true],
])('%s sets isServerReachable', async (_description, handler, expected) => {
  await getError(handler);

  expect(useConnectivityStore.getState().isServerReachable).toBe(expected);
});
