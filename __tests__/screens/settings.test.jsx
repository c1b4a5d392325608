import { fireEvent, screen, within } from '@testing-library/react-native';

import { useTaskQueueStore } from '../../stores/taskQueueStore';
import {
  createAccount,
  createFamily,
  fillField,
  findHeading,
  pressButton,
  renderApp,
  setNetworkConnected,
} from '../support';

test('the family is renamed', async () => {
  const { server } = await renderApp('/settings', {
    handlers: { 'PATCH /family': createAccount() },
  });
  await pressButton(/Family details/);
  await fillField('Family name', 'Patel-Reid');

  await pressButton('Save');

  await screen.findByText('Family saved');
  expect(server.getRequests('PATCH /family')[0].body.name).toBe('Patel-Reid');
});

test('the owner replaces the forwarding address after confirmation', async () => {
  const account = createAccount({ family: createFamily({ forwardAddress: 'new@example.com' }) });
  const { server } = await renderApp('/settings');
  await pressButton(/Replace address/);
  server.setHandlers({ 'POST /family/forward-address': account, 'GET /me': account });

  await pressButton('Replace');

  expect(await screen.findByLabelText('new@example.com')).toBeOnTheScreen();
});

test('a member is offered none of the owner’s actions', async () => {
  await renderApp('/settings', { handlers: { 'GET /me': createAccount({ role: 'member' }) } });

  await screen.findByText('Forwarding help');

  expect(screen.queryByText(/Replace address|Delete everything/)).toBeNull();
});

test('signing out ends the session on the server', async () => {
  const { server } = await renderApp('/settings');
  await findHeading('Settings');
  await pressButton('Sign out');

  await fireEvent.press(within(await screen.findByTestId('dialog')).getByText('Sign out'));

  await screen.findByRole('button', { name: 'Create account' });
  expect(server.getRequests('POST /auth/logout')[0].headers.Authorization).toBe(
    'Bearer test-token',
  );
});

test('signing out warns about ticks that have not synced', async () => {
  await renderApp('/settings');
  await findHeading('Settings');
  await setNetworkConnected(false);
  useTaskQueueStore.setState({ updates: [{ taskId: 'task-1', changes: { done: true } }] });

  await pressButton('Sign out');

  expect(await screen.findByText(/Ticks that haven’t synced yet will be lost/)).toBeOnTheScreen();
});
