import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  createAccount,
  createResponse,
  failWithTimeout,
  fillField,
  pressButton,
  renderApp,
} from '../support';

const TRIAL = { state: 'trial', isBillingAvailable: true, trialEndDate: '2027-10-12' };
const ACTIVE = { ...TRIAL, state: 'active', renewalDate: '2027-11-01' };

function renderAccount(handlers, services) {
  return renderApp('/account', { handlers: { 'GET /subscription': TRIAL, ...handlers }, services });
}

function getDialogButton(name) {
  return within(screen.getByTestId('dialog')).getByRole('button', { name });
}

async function confirmAccountDeletion() {
  await pressButton(/Delete account/);
  await fillField('Type DELETE to confirm', 'delete ');
  await fireEvent.press(getDialogButton('Delete account'));
}

test('a trial shows its end date and the note about the store', async () => {
  await renderAccount();

  expect(await screen.findByText('Free trial until 12 Oct')).toBeOnTheScreen();
  expect(screen.getByText(/does not cancel your store subscription/)).toBeOnTheScreen();
});

test('the owner subscribes', async () => {
  const { server } = await renderAccount({ 'POST /subscription/purchase': ACTIVE });
  await screen.findByText('Free trial until 12 Oct');
  server.setHandlers({ 'GET /subscription': ACTIVE });

  await pressButton('Subscribe');

  expect(await screen.findByText('Renews on 1 Nov.')).toBeOnTheScreen();
});

test('a member can neither subscribe nor delete everything', async () => {
  await renderAccount({ 'GET /me': createAccount({ role: 'member' }) });

  await screen.findByText('The family’s owner manages the subscription.');

  expect(screen.queryByRole('button', { name: /Subscribe|Delete everything/ })).toBeNull();
});

test('the purchase button goes when the server has no billing', async () => {
  const { server } = await renderAccount();
  await screen.findByRole('button', { name: 'Subscribe' });
  server.setHandlers({ 'GET /subscription': { state: 'none', isBillingAvailable: false } });

  await screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh();

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull());
});

test('the name is changed', async () => {
  const { server } = await renderAccount({ 'PATCH /me': createAccount() });
  await pressButton(/Name/);
  await fillField('Your name', 'Pri');

  await pressButton('Save');

  await screen.findByText('Name saved');
  expect(server.getRequests('PATCH /me')[0].body).toEqual({ displayName: 'Pri' });
});

test('the password is changed', async () => {
  const { server } = await renderAccount({ 'PUT /me/password': createResponse(204) });
  await pressButton('Change password');
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');

  await pressButton('Save');

  await screen.findByText('Password changed');
  expect(server.getRequests('PUT /me/password')[0].body).toEqual({
    currentPassword: 'old password',
    newPassword: 'new password',
  });
});

test('the export is downloaded with the session token and shared', async () => {
  const shareDownload = jest.fn(async () => {});
  await renderAccount({}, { shareDownload });

  await pressButton(/Export data/);

  await waitFor(() => expect(shareDownload).toHaveBeenCalled());
  expect(shareDownload.mock.lastCall[0]).toMatchObject({
    url: 'http://api.gatepost.test/family/export',
    headers: { Authorization: 'Bearer test-token' },
  });
});

test('a failed export is reported', async () => {
  await renderAccount({}, { shareDownload: () => Promise.reject(new Error('status=500')) });

  await pressButton(/Export data/);

  expect(await screen.findByText(/Couldn’t download your data/)).toBeOnTheScreen();
});

test('deletion is disabled until the confirmation is typed', async () => {
  await renderAccount();
  await pressButton(/Delete everything/);

  await fillField('Type DELETE to confirm', 'yes');

  expect(getDialogButton('Delete everything')).toBeDisabled();
});

test('deleting the account signs out', async () => {
  const { services } = await renderAccount({ 'DELETE /me': createResponse(204) });

  await confirmAccountDeletion();

  await screen.findByText('Your account has been deleted');
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('a failed deletion is shown in the dialog', async () => {
  await renderAccount({ 'DELETE /me': failWithTimeout });

  await confirmAccountDeletion();

  const dialog = within(screen.getByTestId('dialog'));
  expect(await dialog.findByText('That took too long. Try again.')).toBeOnTheScreen();
});
