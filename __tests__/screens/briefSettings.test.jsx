import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, pickDateTime, pressButton, renderApp } from '../support';
import { createBriefSettingsHandlers } from '../support/briefFactories';

const LONDON = { latitude: 51.5, longitude: -0.1 };

async function renderSettings(settings, services) {
  const handlers = createBriefSettingsHandlers(settings);
  const { server } = await renderApp('/brief-settings', { handlers, services });
  await screen.findByRole('radio', { name: 'Email' });
  return server;
}

test('a picked time is saved', async () => {
  await renderSettings();

  await pickDateTime('Morning brief', '06:30');

  expect(await screen.findByText('06:30')).toBeVisible();
});

test('a refused time shows the reason', async () => {
  const server = await renderSettings();
  const message = 'Choose a time before 12:00.';
  server.setHandlers({
    'PATCH /brief-settings': createErrorResponse(422, 'invalid_input', message),
  });

  await pickDateTime('Morning brief', '18:30');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('own times can be reset to those of the family', async () => {
  const server = await renderSettings({ eveningTime: '20:30' });

  await pressButton(/Use the family’s times/);

  await waitFor(() =>
    expect(server.getRequests('PATCH /brief-settings')).toMatchObject([
      { body: { morningTime: null, eveningTime: null } },
    ]),
  );
});

test('a server without push offers no notifications, and says so', async () => {
  await renderSettings({ isPushAvailable: false, channel: 'notify' });

  expect(screen.getByText('Briefs will come by email')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Email' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Notification' })).toBeNull();
});

test('a server without weather has no weather setting', async () => {
  await renderSettings({ isWeatherAvailable: false });

  expect(screen.queryByText('Use my location')).toBeNull();
});

test('the location becomes the weather area', async () => {
  await renderSettings({}, { locateWeatherArea: async () => LONDON });

  await pressButton(/Use my location/);

  expect(await screen.findByText(/51.5° N, 0.1° W/)).toBeVisible();
});

test.each([
  [/Allow location for Gatepost/, async () => null],
  [/Check that location is on/, () => Promise.reject(new Error('Location unavailable'))],
])('a failure to locate shows %s', async (expectedMessage, locateWeatherArea) => {
  await renderSettings({}, { locateWeatherArea });

  await pressButton(/Use my location/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the weather area can be removed', async () => {
  await renderSettings({ weatherArea: LONDON });

  await pressButton(/Remove area/);

  expect(await screen.findByText('Use my location')).toBeVisible();
});
