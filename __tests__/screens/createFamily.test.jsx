import { fireEvent, screen } from '@testing-library/react-native';

import { getDeviceTimeZone } from '../../utils/dates';
import {
  createAccount,
  createErrorResponse,
  failWithTimeout,
  fillField,
  findHeading,
  openTab,
  pickDateTime,
  pressButton,
  renderApp,
} from '../support';

function renderCreateFamily(handlers) {
  return renderApp('/', {
    handlers: {
      'GET /me': createAccount({ role: null, family: null }),
      'GET /time-zones': { timeZones: ['America/New_York', 'Europe/London'] },
      ...handlers,
    },
  });
}

async function submitFamily(server) {
  await fillField('Family name', 'The Patels');
  server.setHandlers({ 'GET /me': createAccount() });
  await pressButton('Create family');
}

test('a family is created with the defaults and leads to Children', async () => {
  const { server } = await renderCreateFamily({ 'POST /family': createAccount() });

  await submitFamily(server);

  await findHeading('Children');
  expect(server.getRequests('POST /family')[0].body).toEqual({
    name: 'The Patels',
    timeZone: getDeviceTimeZone(),
    morningTime: '07:00',
    eveningTime: '19:00',
  });
});

test('the zone and a brief time can be chosen', async () => {
  const { server } = await renderCreateFamily({ 'POST /family': createAccount() });
  await pressButton('Time zone');
  await fireEvent.press(await screen.findByRole('radio', { name: 'New York (America)' }));
  await pickDateTime('Morning brief', '06:30');

  await submitFamily(server);

  await findHeading('Children');
  expect(server.getRequests('POST /family')[0].body).toMatchObject({
    timeZone: 'America/New_York',
    morningTime: '06:30',
  });
});

test('a timeout keeps the input', async () => {
  await renderCreateFamily({ 'POST /family': failWithTimeout });
  await fillField('Family name', 'The Patels');

  await pressButton('Create family');

  await screen.findByText('That took too long. Try again.');
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('The Patels');
});

test('a retry continues when the first attempt had created the family', async () => {
  const { server } = await renderCreateFamily({
    'POST /family': createErrorResponse(409, 'already_in_family'),
  });

  await submitFamily(server);

  expect(await findHeading('Children')).toBeOnTheScreen();
});

test('an invite code joins the family', async () => {
  const memberAccount = createAccount({ role: 'member' });
  const { server } = await renderCreateFamily({ 'POST /family/join': memberAccount });
  await openTab('Join with a code');
  await fillField('Invite code', '7k2m qx9d');
  server.setHandlers({ 'GET /me': memberAccount });

  await pressButton('Join family');

  await screen.findByRole('tab', { name: 'Today' });
  expect(server.getRequests('POST /family/join')[0].body).toEqual({ code: '7k2m qx9d' });
});
