import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { failWithNetworkError, pressButton, renderApp } from '../support';

const STATUS = {
  address: 'k3v9x2m7qa@in.gatepost.test',
  lastReceivedDate: null,
  lastReceivedTime: null,
  confirmationUrl: null,
  testStatus: 'none',
};

function renderHelp(overrides) {
  return renderApp('/forwarding-help', {
    handlers: { 'GET /forwarding': { ...STATUS, ...overrides } },
  });
}

test('the address can be copied', async () => {
  await renderHelp();

  await pressButton('Copy address');

  expect(await Clipboard.getStringAsync()).toBe(STATUS.address);
});

test('the page says who sees forwarded mail', async () => {
  await renderHelp();

  expect(
    await screen.findByText(/Everyone in your family sees what you forward/),
  ).toBeOnTheScreen();
});

test('choosing a provider shows its steps', async () => {
  await renderHelp();

  await fireEvent.press(await screen.findByRole('radio', { name: 'iCloud' }));

  expect(screen.getByText(/At icloud.com\/mail/)).toBeOnTheScreen();
});

test('the time of the last mail is shown', async () => {
  await renderHelp({ lastReceivedDate: '2020-03-02', lastReceivedTime: '15:40' });

  expect(await screen.findByText('Mon 2 Mar 2020, 15:40')).toBeOnTheScreen();
});

test('the Gmail confirmation opens its link', async () => {
  const confirmationUrl = 'https://mail-settings.google.com/mail/vf-token';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderHelp({ confirmationUrl });

  await pressButton('Confirm with Gmail');

  expect(openUrl).toHaveBeenCalledWith(confirmationUrl);
});

test('a test send waits until the mail has arrived', async () => {
  const { server } = await renderHelp();
  await screen.findByText('None forwarded yet');
  const waiting = { ...STATUS, testStatus: 'waiting' };
  server.setHandlers({ 'POST /forwarding/test': waiting, 'GET /forwarding': waiting });

  await pressButton('Send a test email');
  await screen.findByText('Waiting for it to arrive…');
  server.setHandlers({ 'GET /forwarding': { ...STATUS, testStatus: 'received' } });

  expect(await screen.findByText('The test came through')).toBeOnTheScreen();
});

test('the address and the steps do not depend on the forwarding status', async () => {
  await renderApp('/forwarding-help', { handlers: { 'GET /forwarding': failWithNetworkError } });

  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.getByLabelText(STATUS.address)).toBeOnTheScreen();
  expect(screen.getByText(/open Gmail’s settings/)).toBeOnTheScreen();
});
