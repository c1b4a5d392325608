import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { refreshAccount } from '../../api/account';
import { enqueueDismissal } from '../../stores/dismissalQueueStore';
import { enqueueTaskUpdate } from '../../stores/taskQueueStore';
import {
  createAccount,
  createErrorResponse,
  createResponse,
  fillField,
  findHeading,
  pressButton,
  renderApp,
} from '../support';
import { createListedTask } from '../support/todayFactories';

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function confirmDialog(name) {
  await fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await confirmDialog('Sign out');
}

async function confirmDeletion(title) {
  await act(() => router.push('/account'));
  await findHeading('Account');
  await pressButton(new RegExp(title));
  await fillField('Type DELETE to confirm', 'DELETE');
  await confirmDialog(title);
}

async function receiveAccount(server, response) {
  server.setHandlers({ 'GET /me': response });
  await act(refreshAccount);
}

test.each([
  ['sign-out', confirmSignOut],
  ['Delete account', () => confirmDeletion('Delete account')],
  ['Delete everything', () => confirmDeletion('Delete everything')],
  ['a 401', (server) => receiveAccount(server, createErrorResponse(401, 'unauthorized'))],
  [
    'losing the family',
    (server) => receiveAccount(server, createAccount({ role: null, family: null })),
  ],
])('%s removes both queues from storage', async (_name, endAccess) => {
  // The fake server answers the queued updates with 501, so they stay queued.
  const { server } = await renderApp('/settings', {
    handlers: { 'DELETE /me': createResponse(204), 'DELETE /family': createResponse(204) },
  });
  await findHeading('Settings');
  enqueueTaskUpdate(createListedTask({ id: 'queued-task' }), { done: true });
  enqueueDismissal({ noticeId: 'queued-notice' });
  await waitFor(async () => expect(await readStorage()).toContain('queued-notice'));

  await endAccess(server);

  await waitFor(async () => expect(await readStorage()).not.toMatch(/queued-(task|notice)/));
});
