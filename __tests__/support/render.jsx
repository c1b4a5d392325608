import { render, screen } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '../../components/AppProviders';
import { ServicesContext } from '../../hooks/useServices';
import { deviceServices } from '../../services';
import { createMemoryTokenStorage, resetMemoryState } from './device';
import { createFakeServer } from './fakeServer';

/**
 * @typedef {object} RenderOptions
 * @property {object} [handlers] See `createFakeServer`.
 * @property {string | null} [token] The stored session token; null starts signed out.
 * @property {Partial<import('../../services').Services>} [services]
 */

/** Renders `routes`, a directory or a map from route names to components, at `location`. */
export async function renderRoutes(
  routes,
  location,
  { handlers, token = 'test-token', services: serviceOverrides } = {},
) {
  const context = getMockContext(routes);
  const server = createFakeServer(handlers);
  const services = {
    ...deviceServices,
    apiUrl: 'http://api.gatepost.test',
    httpAdapter: server.adapter,
    tokenStorage: createMemoryTokenStorage(token),
    ...serviceOverrides,
  };

  async function startApp(startLocation) {
    await render(
      <ServicesContext value={services}>
        <ExpoRoot context={context} location={startLocation} />
      </ServicesContext>,
    );
  }

  /** Simulates a cold start: the token and AsyncStorage survive, and memory does not. */
  async function restartApp(startLocation = location) {
    await screen.unmount();
    resetMemoryState();
    await startApp(startLocation);
  }

  await startApp(location);
  return { server, services, restartApp };
}

/**
 * Renders the whole app at `location`.
 *
 * @param {string} location
 * @param {RenderOptions} [options]
 */
export function renderApp(location, options) {
  return renderRoutes('./app', location, options);
}

/** The name of every file under app/, such as "sources/[id]". */
export function listRouteNames() {
  return getMockContext('./app')
    .keys()
    .map((path) => path.replace(/^\.\/|\.jsx?$/g, ''));
}

function UnguardedLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

/**
 * Renders `element` as the route "/" inside the app's providers, with no route guards.
 *
 * @param {import('react').ReactElement} element
 * @param {RenderOptions & {routes?: Record<string, import('react').ComponentType>}} [options]
 */
export function renderComponent(element, { routes, ...options } = {}) {
  return renderRoutes({ _layout: UnguardedLayout, index: () => element, ...routes }, '/', options);
}
