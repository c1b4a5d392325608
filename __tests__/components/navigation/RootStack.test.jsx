import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';

import { refreshAccount } from '../../../api/account';
import { apiClient } from '../../../api/client';
import { clearFamily } from '../../../api/membership';
import { signOut, startSession } from '../../../api/session';
import RootLayout from '../../../app/_layout';
import TabsLayout from '../../../app/(tabs)/_layout';
import NotFoundScreen from '../../../app/+not-found';
import { LostFamilyBanner } from '../../../components/navigation/LostFamilyBanner';
import { Header, Screen, Text } from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import {
  createAccount,
  createErrorResponse,
  failWithNetworkError,
  findHeading,
  listRouteNames,
  pressButton,
  renderRoutes,
} from '../../support';

const NO_FAMILY_HANDLERS = { 'GET /me': createAccount({ role: null, family: null }) };
const SCREEN_NAMES = listRouteNames().filter((name) => !/_layout|\+/.test(name));

function createScreen(name) {
  return function NamedScreen() {
    const { unsaved, setup } = useLocalSearchParams();
    useDiscardGuard(Boolean(unsaved));
    return (
      <Screen header={<Header title={name} backHref="/inbox" />}>
        <LostFamilyBanner />
        {setup && <Text>Setup</Text>}
      </Screen>
    );
  };
}

/** Renders the real layouts, with each screen replaced by one that shows its route name. */
function renderNavigator(location, options) {
  const routes = {
    ...Object.fromEntries(SCREEN_NAMES.map((name) => [name, createScreen(name)])),
    _layout: RootLayout,
    '(tabs)/_layout': TabsLayout,
    '+not-found': NotFoundScreen,
  };
  return renderRoutes(routes, location, options);
}

test.each(SCREEN_NAMES)('%s leads to sign-in while signed out', async (name) => {
  const location = `/${name.replace('[id]', '1').replace(/\/index$/, '')}`;
  await renderNavigator(location, { token: null });

  expect(await findHeading('sign-in')).toBeOnTheScreen();
});

test('an account with no family is led to create-family', async () => {
  await renderNavigator('/tasks', { handlers: NO_FAMILY_HANDLERS });

  expect(await findHeading('create-family')).toBeOnTheScreen();
  expect(screen.queryByText('Not in this family')).toBeNull();
});

test('an account with no family can open account', async () => {
  await renderNavigator('/account', { handlers: NO_FAMILY_HANDLERS });

  expect(await findHeading('account')).toBeOnTheScreen();
});

test('signing in leads to Today', async () => {
  await renderNavigator('/', { token: null });

  await act(() => startSession('new-token'));

  expect(await findHeading('(tabs)/index')).toBeOnTheScreen();
});

test('creating a family leads to children in setup mode', async () => {
  const { server } = await renderNavigator('/', { handlers: NO_FAMILY_HANDLERS });
  await findHeading('create-family');

  server.setHandlers({ 'GET /me': createAccount({ role: 'owner' }) });
  await act(refreshAccount);

  expect(await findHeading('children')).toBeOnTheScreen();
  expect(screen.getByText('Setup')).toBeOnTheScreen();
});

test('joining a family leads to Today', async () => {
  const { server } = await renderNavigator('/', { handlers: NO_FAMILY_HANDLERS });
  await findHeading('create-family');

  server.setHandlers({ 'GET /me': createAccount({ role: 'member' }) });
  await act(refreshAccount);

  expect(await findHeading('(tabs)/index')).toBeOnTheScreen();
});

test('a not_in_family response leads to create-family with an explanation', async () => {
  await renderNavigator('/tasks', {
    handlers: { 'GET /tasks': createErrorResponse(403, 'not_in_family') },
  });
  await findHeading('(tabs)/tasks');

  await act(() => apiClient.get('/tasks').catch(() => {}));

  expect(await findHeading('create-family')).toBeOnTheScreen();
  expect(screen.getByText('Not in this family')).toBeOnTheScreen();
});

test('leaving a family leads to create-family with no explanation', async () => {
  await renderNavigator('/members');
  await findHeading('members');

  await act(clearFamily);

  expect(await findHeading('create-family')).toBeOnTheScreen();
  expect(screen.queryByText('Not in this family')).toBeNull();
});

test('an account that fails to load can be retried', async () => {
  const { server } = await renderNavigator('/', { handlers: { 'GET /me': failWithNetworkError } });
  await screen.findByText('Can’t reach Gatepost');

  server.setHandlers({ 'GET /me': createAccount() });
  await pressButton('Try again');

  expect(await findHeading('(tabs)/index')).toBeOnTheScreen();
});

test('pressing a tab selects it', async () => {
  await renderNavigator('/');

  await fireEvent.press(await screen.findByRole('tab', { name: 'Inbox' }));

  expect(await findHeading('(tabs)/inbox')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
});

test('Back leads to backHref after a cold deep link', async () => {
  await renderNavigator('/sources/1');
  await findHeading('sources/[id]');

  await pressButton('Back');

  expect(await findHeading('(tabs)/inbox')).toBeOnTheScreen();
});

test('an unknown link offers a way to Today', async () => {
  await renderNavigator('/unknown');

  await pressButton('Go to Today');

  expect(await findHeading('(tabs)/index')).toBeOnTheScreen();
});

describe('a screen with unsaved changes', () => {
  beforeEach(async () => {
    await renderNavigator('/');
    await findHeading('(tabs)/index');
    await act(() => router.push('/items/1?unsaved=true'));
    await findHeading('items/[id]');
  });

  test('stays open after Keep editing', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await findHeading('items/[id]')).toBeOnTheScreen();
  });

  test('closes after Discard', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(await findHeading('(tabs)/index')).toBeOnTheScreen();
  });

  test('does not block sign-out or stay in the history', async () => {
    await act(signOut);

    expect(await findHeading('sign-in')).toBeOnTheScreen();
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(router.canGoBack()).toBe(false);
  });
});
