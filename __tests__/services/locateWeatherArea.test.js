import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { locateWeatherArea } from '../../services/locateWeatherArea';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test('the position is rounded on the device', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.5074, longitude: -0.1678 } });

  expect(await locateWeatherArea()).toEqual({ latitude: 51.5, longitude: -0.2 });
});

test('a denied permission gives null', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locateWeatherArea()).toBeNull();
});
