import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshAccount } from '../../api/account';
import { apiClient } from '../../api/client';
import { registerSessionCleanup, signOut, startSession } from '../../api/session';
import { Text } from '../../components/ui';
import { useChildren } from '../../hooks/useChildren';
import { createAccount, createChild, createErrorResponse, renderComponent } from '../support';

function ChildNames() {
  const { children } = useChildren();
  return children.map((child) => <Text key={child.id}>{child.name}</Text>);
}

async function renderSignedIn(handlers) {
  const app = await renderComponent(<ChildNames />, {
    handlers: { 'GET /children': [createChild()], ...handlers },
  });
  await screen.findByText('Maya');
  await waitFor(async () => expect(await readStorage()).toContain('Maya'));
  return app;
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('sign-out revokes the stored token on the server', async () => {
  const { server } = await renderSignedIn();

  await act(signOut);

  const [request] = server.getRequests('POST /auth/logout');
  expect(request.headers.Authorization).toBe('Bearer test-token');
});

describe('sign-out while offline', () => {
  async function signOutOffline() {
    const app = await renderSignedIn();
    app.server.setReachable(false);
    await act(signOut);
    return app;
  }

  test('deletes the token', async () => {
    const { services } = await signOutOffline();

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test('clears the cache in storage and in memory', async () => {
    await signOutOffline();

    expect(await readStorage()).not.toMatch(/Maya|Priya/);
    expect(screen.queryByText('Maya')).toBeNull();
  });

  test('clears registered stores', async () => {
    const clearStore = jest.fn();
    registerSessionCleanup(clearStore);

    await signOutOffline();

    expect(clearStore).toHaveBeenCalled();
  });
});

test('requests carry no token after sign-out', async () => {
  const { server } = await renderSignedIn({ 'POST /auth/login': {} });
  await act(signOut);

  await apiClient.post('/auth/login');

  expect(server.getRequests('POST /auth/login')[0].headers).not.toHaveProperty('Authorization');
});

test('a 401 signs out', async () => {
  const { services } = await renderSignedIn({
    'GET /tasks': createErrorResponse(401, 'unauthorized'),
  });

  await act(() => apiClient.get('/tasks').catch(() => {}));

  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('losing the family removes its data from storage', async () => {
  const { server } = await renderSignedIn();

  server.setHandlers({ 'GET /me': createAccount({ role: null, family: null }) });
  await act(refreshAccount);

  await waitFor(async () => expect(await readStorage()).not.toMatch(/Maya|Patels/));
});

describe('a response to the previous account’s request', () => {
  async function respondAfterAccountSwitch(response) {
    const { promise, resolve } = Promise.withResolvers();
    const { services } = await renderSignedIn({ 'GET /tasks': promise });
    const outcome = apiClient.get('/tasks').catch((error) => error);
    await act(signOut);
    await act(() => startSession('second-token'));
    resolve(response);
    return { services, outcome: await outcome };
  }

  test('is discarded', async () => {
    const { outcome } = await respondAfterAccountSwitch({ results: [] });

    expect(outcome.code).toBe('cancelled');
  });

  test('does not sign out the current account', async () => {
    const { services } = await respondAfterAccountSwitch(createErrorResponse(401, 'unauthorized'));

    expect(await services.tokenStorage.getToken()).toBe('second-token');
  });
});
