import { screen } from '@testing-library/react-native';

import { redirectSystemPath } from '../../app/+native-intent';
import { createAccount, pressButton, renderApp } from '../support';

const NO_FAMILY_HANDLERS = { 'GET /me': createAccount({ role: null, family: null }) };

function openInviteLink(options) {
  return renderApp(redirectSystemPath({ path: 'gatepost://join?code=7K2M-QX9D' }), options);
}

test('an invite link joins the family without typing', async () => {
  const { server } = await openInviteLink({ handlers: NO_FAMILY_HANDLERS });
  await screen.findByLabelText('Invite code');
  const account = createAccount({ role: 'member' });
  server.setHandlers({ 'POST /family/join': account, 'GET /me': account });

  await pressButton('Join family');

  await screen.findByRole('tab', { name: 'Today' });
  expect(server.getRequests('POST /family/join')[0].body).toEqual({ code: '7K2M-QX9D' });
  expect(screen.queryByText(/already in a family/)).toBeNull();
});

test('a signed-out recipient is told to create an account', async () => {
  await openInviteLink({ token: null });

  expect(await screen.findByText('You’ve been invited to a family')).toBeOnTheScreen();
});

test('a recipient who has a family is told that the invite was not used', async () => {
  await openInviteLink();

  expect(await screen.findByText(/already in a family/)).toBeOnTheScreen();
});

test('other links are not rewritten', () => {
  const path = 'gatepost://sign-in?code=123456';

  expect(redirectSystemPath({ path })).toBe(path);
});
