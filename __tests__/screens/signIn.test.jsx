import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createAccount,
  createErrorResponse,
  createResponse,
  failWithNetworkError,
  failWithTimeout,
  fillField,
  findHeading,
  pressButton,
  renderApp,
} from '../support';

const EMAIL = 'priya@example.com';
const PASSWORD = 'correct horse';

function renderSignedOutApp(handlers, location = '/') {
  return renderApp(location, {
    token: null,
    handlers: {
      'GET /me': createAccount({ role: null, family: null }),
      'POST /auth/login': { token: 'new-token' },
      'POST /auth/signup': createResponse(204),
      'POST /auth/link/request': createResponse(204),
      'POST /auth/link/verify': { token: 'new-token' },
      ...handlers,
    },
  });
}

function getLastBody(server, route) {
  return server.getRequests(route).at(-1).body;
}

async function submitPassword() {
  await pressButton('Sign in');
  await fillField('Email', EMAIL);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

async function submitSignUp(password = PASSWORD) {
  await pressButton('Create account');
  await fillField('Your name', 'Priya');
  await fillField('Email', EMAIL);
  await fillField('Password', password);
  await pressButton('Create account');
}

async function requestLink() {
  await pressButton('Sign in');
  await fillField('Email', EMAIL);
  await pressButton('Email me a sign-in link');
  await pressButton('Send link');
  await findHeading('Check your email');
}

test('a password signs in and stores the token', async () => {
  const { services } = await renderSignedOutApp();

  await submitPassword();

  await findHeading('Set up your family');
  expect(await services.tokenStorage.getToken()).toBe('new-token');
});

test('a wrong password is explained', async () => {
  const fields = { password: 'That email and password don’t match.' };
  await renderSignedOutApp({
    'POST /auth/login': createErrorResponse(422, 'invalid_input', 'Invalid', fields),
  });

  await submitPassword();

  expect(await screen.findByText(fields.password)).toBeOnTheScreen();
});

test.each([
  ['slow', failWithTimeout, /took too long/],
  ['unreachable', failWithNetworkError, /Can’t reach Gatepost/],
])('a server that is %s offers Try again with the same input', async (_, handler, message) => {
  const { server } = await renderSignedOutApp({ 'POST /auth/login': handler });
  await submitPassword();
  await screen.findByText(message);

  server.setHandlers({ 'POST /auth/login': { token: 'new-token' } });
  await pressButton('Try again');

  await findHeading('Set up your family');
  expect(getLastBody(server, 'POST /auth/login')).toEqual({ email: EMAIL, password: PASSWORD });
});

test('a short password is refused before any request', async () => {
  const { server } = await renderSignedOutApp();

  await submitSignUp('short');

  await screen.findByText('Use at least 8 characters.');
  expect(server.getRequests('POST /auth/signup')).toEqual([]);
});

test('a complete code is submitted with the nonce of the sign-up', async () => {
  const { server } = await renderSignedOutApp();
  await submitSignUp();

  await fillField('Code', '123 456');

  await findHeading('Set up your family');
  const { nonce } = getLastBody(server, 'POST /auth/signup');
  expect(getLastBody(server, 'POST /auth/link/verify')).toEqual({ code: '123 456', nonce });
});

test('the password is not stored while the code is awaited', async () => {
  await renderSignedOutApp();

  await submitSignUp();

  await findHeading('Check your email');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain(PASSWORD);
});

test('the emailed link signs in while the app is open', async () => {
  await renderSignedOutApp();
  await requestLink();

  await act(() => router.navigate('/sign-in?code=123456'));

  expect(await findHeading('Set up your family')).toBeOnTheScreen();
});

test('the emailed link signs in after a restart', async () => {
  const { server, restartApp } = await renderSignedOutApp();
  await requestLink();

  await restartApp('/sign-in?code=012345');

  await findHeading('Set up your family');
  const { nonce } = getLastBody(server, 'POST /auth/link/request');
  expect(getLastBody(server, 'POST /auth/link/verify')).toEqual({ code: '012345', nonce });
});

test('a link opened on another phone is explained', async () => {
  await renderSignedOutApp({}, '/sign-in?code=123456');

  expect(await screen.findByText('That link can’t be used here')).toBeOnTheScreen();
});

test('a resent code is verified with its own nonce', async () => {
  const { server } = await renderSignedOutApp();
  await requestLink();
  await pressButton('Send a new code');
  await screen.findByText('New code sent');

  await fillField('Code', '123456');

  await findHeading('Set up your family');
  const [, resendRequest] = server.getRequests('POST /auth/link/request');
  expect(getLastBody(server, 'POST /auth/link/verify').nonce).toBe(resendRequest.body.nonce);
});

test('Back from the code keeps the form, so that the address can be corrected', async () => {
  await renderSignedOutApp();
  await submitSignUp();
  await findHeading('Check your email');

  await pressButton('Back');

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('a password reset sends the new password with the code request', async () => {
  const { server } = await renderSignedOutApp();
  await pressButton('Sign in');
  await pressButton('Forgot password?');
  await fillField('Email', EMAIL);
  await fillField('New password', PASSWORD);

  await pressButton('Send code');

  await findHeading('Check your email');
  expect(getLastBody(server, 'POST /auth/link/request').newPassword).toBe(PASSWORD);
});
