import { screen } from '@testing-library/react-native';

import {
  createAccount,
  createErrorResponse,
  createResponse,
  fillField,
  findHeading,
  pressButton,
  renderApp,
} from '../support';

const MEMBERS = [
  { userId: 'user-1', displayName: 'Priya', email: 'priya@example.com', role: 'owner' },
  { userId: 'user-2', displayName: 'Tom', email: 'tom@example.com', role: 'member' },
];
const INVITE = { id: 'invite-1', email: null, createdBy: 'user-1', expiryDate: '2027-03-08' };
const MEMBER_ACCOUNT = createAccount({ role: 'member', user: { id: 'user-2' } });

function renderMembers(handlers) {
  return renderApp('/members', {
    services: { shareText: jest.fn(async () => {}) },
    handlers: {
      'GET /family/members': MEMBERS,
      'GET /family/invites': [INVITE],
      'POST /family/invites': ({ body }) => ({ ...INVITE, ...body, code: '7K2M-QX9D' }),
      ...handlers,
    },
  });
}

test('an invite code is shared from the phone', async () => {
  const { services } = await renderMembers();
  await pressButton('Invite someone');
  await pressButton('Get a code');

  await pressButton('Share code');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('7K2M-QX9D'));
});

test('an invite is mailed to the given address', async () => {
  await renderMembers();
  await pressButton('Invite someone');
  await fillField('Their email (optional)', 'gran@example.com ');

  await pressButton('Email invite');

  expect(await screen.findByText(/We’ve emailed it to gran@example.com\./)).toBeOnTheScreen();
});

test('a refused invite is explained', async () => {
  const message = 'A family can have at most 6 members.';
  await renderMembers({
    'POST /family/invites': createErrorResponse(409, 'member_limit', message),
  });
  await pressButton('Invite someone');

  await pressButton('Get a code');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the owner revokes an invite', async () => {
  await renderMembers({ 'DELETE /family/invites/invite-1': createResponse(204) });

  await pressButton('Revoke shared code');
  await pressButton('Revoke');

  expect(await screen.findByText('Invite revoked')).toBeOnTheScreen();
});

test('the owner removes a member', async () => {
  await renderMembers({ 'DELETE /family/members/user-2': createResponse(204) });

  await pressButton('Remove Tom');
  await pressButton('Remove');

  expect(await screen.findByText('Tom removed')).toBeOnTheScreen();
});

test('a member is offered none of the owner’s actions', async () => {
  await renderMembers({ 'GET /me': MEMBER_ACCOUNT });

  await screen.findByText('Tom (you)');

  expect(screen.queryByRole('button', { name: /Remove|Revoke/ })).toBeNull();
});

test('a member leaves the family', async () => {
  const { server } = await renderMembers({
    'GET /me': MEMBER_ACCOUNT,
    'POST /family/leave': createResponse(204),
  });
  await pressButton('Leave family');
  server.setHandlers({ 'GET /me': { ...MEMBER_ACCOUNT, role: null, family: null } });

  await pressButton('Leave');

  expect(await findHeading('Set up your family')).toBeOnTheScreen();
});
